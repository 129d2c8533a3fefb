// Offers to save the selected words. It lies over the dock, so that the lyrics don't move under the finger.
import { phraseItem } from '@song/core/vocabulary/items';
import { View } from 'react-native';

import type { PlayerSession, Selection } from '@/components/player/session';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAppDispatch } from '@/store/hooks';
import { savePhrase } from '@/store/vocabulary-thunks';

export function PhraseBar({ session, selection }: { session: PlayerSession; selection: Selection }) {
    const dispatch = useAppDispatch();
    const phrase = session.phraseOf(selection);
    const item = phraseItem(phrase, 0);
    const oneWord = selection.from === selection.to;

    async function save() {
        if (!(await dispatch(savePhrase(phrase)))) {
            return;
        }
        session.clearSelection();
        showToast({
            message: `“${item.text}” saved`,
            above: session.dockHeight.get(),
            action: { label: 'Add meaning', onPress: () => session.openLookup({ item, target: item.id }) },
        });
    }

    return (
        <View className="absolute inset-0 justify-between gap-2 bg-page px-4 pb-2 pt-3">
            <View aria-live="polite" className="flex-1 justify-center gap-0.5">
                <Text testID="phrase" variant="title" lang={item.lang} numberOfLines={2}>
                    {item.text}
                </Text>
                <Text variant="caption" tone="muted">
                    {oneWord
                        ? 'Drag to the phrase’s other end, or tap it.'
                        : 'Tap another word to change where it ends.'}
                </Text>
            </View>
            <View className="flex-row gap-2.5">
                <Button grow kind="secondary" label="Cancel" onPress={session.clearSelection} />
                <Button grow label="Save phrase" disabled={oneWord} onPress={save} />
            </View>
        </View>
    );
}
