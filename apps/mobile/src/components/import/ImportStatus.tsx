// The running import's progress, or why the last one failed.
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { importEnded, selectImport } from '@/store/import-slice';
import { cancelImport } from '@/store/import-thunks';

export function ImportStatus() {
    const dispatch = useAppDispatch();
    const { progress, error } = useAppSelector(selectImport);
    if (error) {
        return (
            <Notice
                kind="error"
                message={error}
                action={{ label: 'Dismiss', onPress: () => dispatch(importEnded(null)) }}
            />
        );
    }
    return (
        progress && (
            <Card className="gap-2 pt-1">
                <View className="flex-row items-center gap-3">
                    <Text variant="title" numberOfLines={1} className="flex-1">
                        {progress.title}
                    </Text>
                    <TextButton label="Cancel" onPress={() => cancelImport()} />
                </View>
                <ProgressBar label={progress.step} share={progress.share} />
                <Text variant="caption" tone="muted">
                    {progress.step} · {Math.floor(progress.share * 100)}%
                </Text>
            </Card>
        )
    );
}
