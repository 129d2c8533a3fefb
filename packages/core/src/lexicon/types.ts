// What a lookup answers.
import type { Language } from '../language';
import type { MeaningKind, PartOfSpeech } from '../song/schema';

export interface Entry {
    lemma: string;
    pos: PartOfSpeech;
    rank: number | null;
    /** At most two senses, in the native language unless `meaningKind` is `english`. */
    meaning: string | null;
    meaningKind: MeaningKind;
}

/** One tap target in a line. */
export interface Word extends Entry {
    surface: string;
    /** Where `surface` starts in the line, in UTF-16 units. */
    offset: number;
}

export interface Lexicon {
    lang: Language;
    native: Language;
    lookUpLine(line: string): Word[];
    /** The entry of a headword, or null if the pack lacks it. */
    lookUpLemma(lemma: string): Entry | null;
    /** A Turkish verb's stem, or the root of a derived Indonesian word; otherwise null. */
    rootOf(entry: Pick<Entry, 'lemma' | 'pos'>): string | null;
}
