// One word: headword, part of speech, meaning and status.
import type { Status, VocabItem } from '@song/core/records/schema';
import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PartOfSpeechLabel } from '@/components/word/PartOfSpeechLabel';

const DELETE_ACTION = [{ name: 'delete', label: 'Delete' }];

function StatusBadge({ status }: { status: Status }) {
    if (status === 'seen' || status === 'known') {
        return status === 'seen' ? <Badge label="Seen" /> : <Badge label="Known" kind="filled" />;
    }
    return <Badge label={`Level ${status}`} kind="accent" />;
}

interface WordRowProps {
    item: VocabItem;
    onOpen: (id: string) => void;
    onDelete: (item: VocabItem) => void;
}

export const WordRow = memo(function WordRow({ item, onOpen, onDelete }: WordRowProps) {
    const { translation } = item.line;
    return (
        <Touchable
            testID="word-row"
            onPress={() => onOpen(item.id)}
            accessibilityActions={DELETE_ACTION}
            onAccessibilityAction={() => onDelete(item)}
            className="flex-1 flex-row items-center gap-3 rounded-card bg-card px-3.5 web:touch-pan-y"
        >
            <View className="flex-1 gap-0.5">
                <View className="flex-row items-baseline gap-2">
                    <Text testID="row-word" variant="headword" lang={item.lang} numberOfLines={1} className="shrink">
                        {item.text}
                    </Text>
                    <PartOfSpeechLabel pos={item.pos} />
                </View>
                <Text tone="muted" numberOfLines={1}>
                    {item.meaning ?? (translation ? `Whole line: ${translation}` : 'No meaning yet')}
                </Text>
            </View>
            <StatusBadge status={item.status} />
        </Touchable>
    );
});
