// The question on a card's front, and the answer on its back.
import type { VocabItem } from '@song/core/records/schema';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MEANING_NOTES } from '@/components/word/Meaning';
import { PartOfSpeechLabel } from '@/components/word/PartOfSpeechLabel';
import { QuotedLine } from '@/components/word/QuotedLine';

/** Longer text takes the next size down, so that it stays on the card. */
const LONG_TEXT = 16;

function Headword({ item }: { item: VocabItem }) {
    return (
        <Text
            testID="card-word"
            variant={item.text.length > LONG_TEXT ? 'figure' : 'display'}
            lang={item.lang}
            className="max-w-full text-center"
        >
            {item.text}
        </Text>
    );
}

export function CardFront({
    item,
    listening,
    onReveal,
}: {
    item: VocabItem;
    listening: boolean;
    onReveal: () => void;
}) {
    return (
        <Touchable onPress={onReveal} className="grow items-center justify-center gap-4 p-6">
            {listening ? (
                <QuotedLine blank variant="lyric" line={item.line} lang={item.lang} className="text-center" />
            ) : (
                <Headword item={item} />
            )}
            {listening && (
                <Text variant="row" className="text-center">
                    {item.meaning ?? item.line.translation}
                </Text>
            )}
            <Text variant="caption" tone="muted" className="mt-2 text-center">
                Tap to reveal
            </Text>
        </Touchable>
    );
}

function Meaning({ item: { meaning, meaningKind, phraseText } }: { item: VocabItem }) {
    if (meaning === null) {
        return phraseText ? null : <Text tone="muted">No meaning yet. Add yours with Edit.</Text>;
    }
    return (
        <>
            <Text testID="card-meaning" variant="meaning" className="text-center">
                {meaning}
            </Text>
            {MEANING_NOTES[meaningKind] && (
                <Text variant="caption" tone="muted">
                    {MEANING_NOTES[meaningKind]}
                </Text>
            )}
        </>
    );
}

export function CardBack({ item }: { item: VocabItem }) {
    const { translation } = item.line;
    return (
        <View aria-live="polite" className="grow items-center justify-center gap-3 px-5">
            <View className="max-w-full items-center gap-1.5">
                <Headword item={item} />
                <PartOfSpeechLabel pos={item.pos} />
                <Meaning item={item} />
            </View>
            <View className="h-px w-12 bg-border" />
            <View className="max-w-full items-center gap-1.5">
                <QuotedLine line={item.line} lang={item.lang} className="text-center" />
                {translation ? (
                    <Text tone="muted" className="text-center">
                        {item.phraseText ? `Whole line: ${translation}` : translation}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}
