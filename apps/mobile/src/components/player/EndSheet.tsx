// At the song's end: the new words that were heard, to rate in place, and the way into Review.
import type { Undo } from '@song/core/records/undo';
import type { SungWord } from '@song/core/vocabulary/items';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { PlayerSession } from '@/components/player/session';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RatingRow } from '@/components/word/RatingRow';
import type { RootState } from '@/store';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { undo } from '@/store/library-thunks';
import { selectDueCount, selectStatus } from '@/store/selectors';
import { rateWord, rateWords } from '@/store/vocabulary-thunks';
import { figure, plural } from '@/utils/format';

const PAGE = 20;

function unrated(state: RootState, words: SungWord[]): SungWord[] {
    return words.filter(({ lemma }) => (selectStatus(state, lemma.id) ?? 'seen') === 'seen');
}

function NewWord({ word }: { word: SungWord }) {
    const dispatch = useAppDispatch();
    const { lemma, token, native } = word;
    const status = useAppSelector((state) => selectStatus(state, lemma.id));
    return (
        <View className="gap-1.5">
            <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Text variant="headword" lang={lemma.lang}>
                    {lemma.text}
                </Text>
                <Text tone="muted" lang={native} className="shrink">
                    {token.meaning ?? 'No meaning yet'}
                </Text>
            </View>
            <RatingRow
                compact
                label={`Rate ${lemma.text}`}
                status={status}
                onRate={(rating) => dispatch(rateWord(word, rating))}
            />
        </View>
    );
}

export function EndSheet({ session, onClose }: { session: PlayerSession; onClose: () => void }) {
    const dispatch = useAppDispatch();
    const store = useAppStore();
    // A word stays in the list once it is rated, so that nothing moves under the finger.
    const [words] = useState(() => unrated(store.getState(), [...session.heard.values()]));
    const [shown, setShown] = useState(PAGE);
    const [marked, setMarked] = useState<{ count: number; step: Undo } | null>(null);
    const left = useAppSelector((state) => unrated(state, words).length);
    const due = useAppSelector(selectDueCount);

    async function knowTheRest() {
        const step = await dispatch(rateWords(unrated(store.getState(), words), 'known'));
        setMarked(step && { count: left, step });
    }

    async function takeBack() {
        if (marked && (await dispatch(undo(marked.step)))) {
            setMarked(null);
        }
    }

    function review() {
        onClose();
        router.dismissTo('/review');
    }

    const footer = (
        <>
            {marked && (
                <Notice
                    icon="check"
                    message={`${plural(marked.count, 'word')} marked Known`}
                    action={{ label: 'Undo', onPress: takeBack }}
                />
            )}
            <View className="flex-row gap-2.5">
                {left > 0 ? (
                    <Button grow kind="secondary" label="Know the rest" onPress={knowTheRest} />
                ) : (
                    <Button grow kind="secondary" label="Play again" onPress={session.playback.play} />
                )}
                <Button grow label={due > 0 ? `Review ${figure(due)}` : 'Go to Review'} onPress={review} />
            </View>
        </>
    );
    return (
        <Sheet
            open
            title={words.length > 0 ? `${plural(words.length, 'new word')} heard` : 'End of the song'}
            footer={footer}
            onClose={onClose}
        >
            <Text tone="muted">
                {words.length > 0
                    ? 'Rate the ones you want as cards, from 1 (new) to 4 (learned).'
                    : 'You heard no unrated words this time.'}
            </Text>
            {words.slice(0, shown).map((word) => (
                <NewWord key={word.lemma.id} word={word} />
            ))}
            {words.length > shown && (
                <TextButton label={`Show more (${words.length - shown})`} onPress={() => setShown(shown + 2 * PAGE)} />
            )}
        </Sheet>
    );
}
