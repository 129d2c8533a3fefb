// The Word sheet of a saved word or phrase, with a way to delete it that needs no swipe.
import { View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { useDeleteWord } from '@/components/vocabulary/use-delete-word';
import { WordSheet } from '@/components/word/WordSheet';
import { useShownItem } from '@/hooks/use-native-language';

export function SavedWordSheet({ id, onClose }: { id: string; onClose: () => void }) {
    const item = useShownItem(id);
    const deleteWord = useDeleteWord();
    if (!item) {
        return null;
    }
    return (
        <WordSheet item={item} onClose={onClose}>
            <View className="-mt-2 items-center pb-2">
                <TextButton
                    icon="trash"
                    tone="error"
                    label="Delete from vocabulary"
                    onPress={() => {
                        onClose();
                        void deleteWord(item);
                    }}
                />
            </View>
        </WordSheet>
    );
}
