// The learner's words and phrases as rows of text, for Anki and spreadsheets.
import { LANGUAGE_NAMES } from '../language';
import { live, type Library } from '../records/library';

export const WORD_TABLE_COLUMNS = ['Word', 'Meaning', 'Line', 'Translation', 'Part of speech', 'Status', 'Language'];

/** By language, the commonest first. */
export function wordTable({ items }: Library): string[][] {
    const rank = (freqRank: number | null) => freqRank ?? Number.MAX_SAFE_INTEGER;
    return [...items.values()]
        .filter(live)
        .sort((a, b) => (a.lang === b.lang ? rank(a.freqRank) - rank(b.freqRank) : a.lang < b.lang ? -1 : 1))
        .map(({ text, meaning, line, pos, status, lang }) => [
            text,
            meaning ?? '',
            line.text,
            line.translation,
            pos ?? 'PHRASE',
            status,
            LANGUAGE_NAMES[lang].english,
        ]);
}
