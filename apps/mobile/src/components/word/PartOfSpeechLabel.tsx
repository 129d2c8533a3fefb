import type { PartOfSpeech } from '@song/core/song/schema';

import { Text, type Tone } from '@/components/ui/Text';

const LABELS: Record<PartOfSpeech, [string, Tone]> = {
    NOUN: ['Noun', 'blue'],
    PROPN: ['Name', 'blue'],
    VERB: ['Verb', 'green'],
    AUX: ['Verb', 'green'],
    ADJ: ['Adjective', 'amber'],
    ADV: ['Adverb', 'purple'],
    PRON: ['Pronoun', 'muted'],
    DET: ['Determiner', 'muted'],
    ADP: ['Preposition', 'muted'],
    CCONJ: ['Conjunction', 'muted'],
    SCONJ: ['Conjunction', 'muted'],
    NUM: ['Number', 'muted'],
    PART: ['Particle', 'muted'],
    INTJ: ['Interjection', 'muted'],
    X: ['Word', 'muted'],
};

/** A phrase has no part of speech. */
export function PartOfSpeechLabel({ pos }: { pos: PartOfSpeech | null }) {
    const [label, tone] = pos ? LABELS[pos] : (['Phrase', 'muted'] as const);
    return (
        <Text variant="label" tone={tone} className="italic">
            {label}
        </Text>
    );
}
