// The level of the lyrics being typed, worked out on the device.
import { estimateLevel } from '@song/core/lexicon/level';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/use-debounced';
import { useLexicon } from '@/hooks/use-lexicon';

const TYPING_MS = 500;

export function LyricsLevel({ lyrics }: { lyrics: string }) {
    const { lexicon, progress, error, retry } = useLexicon();
    const settled = useDebounced(lyrics, TYPING_MS);
    const level = useMemo(() => lexicon && estimateLevel(settled, lexicon)?.level, [settled, lexicon]);

    if (error) {
        return <Notice message={`The level can’t be shown. ${error}`} action={{ label: 'Retry', onPress: retry }} />;
    }
    return (
        <View testID="lyrics-level" role="status" className="min-h-6 flex-row items-center gap-2">
            <Text variant="label">Estimated level</Text>
            {level ? (
                <Badge kind="filled" label={level} />
            ) : (
                <Text variant="caption" tone="muted" className="flex-1">
                    {progress === null
                        ? 'Appears as you type'
                        : `Downloading the dictionary… ${Math.round(progress * 100)}%`}
                </Text>
            )}
        </View>
    );
}
