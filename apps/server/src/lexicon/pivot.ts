// Finds the native language's word for an English one, where no shared sense or dictionary pair links two words.
import type { Language } from '@song/core/language';
import { encodePos } from '@song/core/lexicon/pack';
import { headwordsOf, type SenseTable } from '@song/core/lexicon/senses';
import { findItems, type Table } from '@song/core/lexicon/sorted-table';
import { broadClass } from '@song/core/lexicon/tables';
import type { PartOfSpeech } from '@song/core/song/schema';

import { readCompiled } from './compiled';
import { loadWritten } from './written';

export interface Pivot {
    /** The word for a WordNet sense. */
    bySense(sense: string): string | undefined;
    /** The word that the written content has for the first English word. */
    written(pos: PartOfSpeech, english: string): string | undefined;
    /** The word for any of the English words, in the same class. */
    alike(pos: PartOfSpeech, english: string): string | undefined;
    /** The word for one that an English word comes from: "summer" for the adjective, "select" for "selected". */
    related(pos: PartOfSpeech, english: string): string | undefined;
}

type Relation = [pattern: RegExp, replacement: string, pos: PartOfSpeech];

const AS_WRITTEN = /^/;
const FROM_PARTICIPLE: Relation[] = [
    [/ied$/, 'y', 'VERB'],
    [/(ed|ing)$/, 'e', 'VERB'],
    [/(ed|ing)$/, '', 'VERB'],
    [/(.)\1(ed|ing)$/, '$1', 'VERB'],
];
/** Tried in order, by the class of the word whose meaning the English is. */
const RELATIONS: Partial<Record<PartOfSpeech, Relation[]>> = {
    ADJ: [
        [AS_WRITTEN, '', 'NOUN'],
        [/^of /, '', 'PROPN'],
        [/^of (the |an? )?/, '', 'NOUN'],
        [/^(more|most) /, '', 'ADJ'],
        [/i(er|est)$/, 'y', 'ADJ'],
        [/(r|st)$/, '', 'ADJ'],
        [/(.)\1?(er|est)$/, '$1', 'ADJ'],
        [AS_WRITTEN, '', 'ADV'],
        ...FROM_PARTICIPLE,
        [/(al|'s)$/, '', 'NOUN'],
    ],
    ADV: [
        [/ily$/, 'y', 'ADJ'],
        [/ly$/, '', 'ADJ'],
        [/(ally|ly)$/, '', 'ADJ'],
        [/ly$/, 'le', 'ADJ'],
        [AS_WRITTEN, '', 'ADJ'],
        [AS_WRITTEN, '', 'ADP'],
        [AS_WRITTEN, '', 'CCONJ'],
    ],
    NOUN: [[AS_WRITTEN, '', 'ADJ'], [/s$/, '', 'NOUN'], [/ness$/, '', 'ADJ'], ...FROM_PARTICIPLE],
    VERB: [
        [/ (oneself|each other)$/, '', 'VERB'],
        [/^(be|become|get) /, '', 'ADJ'],
        [/^(be|get) (\w+)ed$/, '$2e', 'VERB'],
        [/^(be|get) (\w+)ed$/, '$2', 'VERB'],
    ],
    ADP: [[AS_WRITTEN, '', 'ADV']],
    CCONJ: [[AS_WRITTEN, '', 'ADV']],
    PART: [[AS_WRITTEN, '', 'ADV']],
    INTJ: [[AS_WRITTEN, '', 'ADV']],
    DET: [
        [AS_WRITTEN, '', 'PRON'],
        [AS_WRITTEN, '', 'ADJ'],
    ],
    PRON: [[AS_WRITTEN, '', 'DET']],
};

export function englishKey(pos: PartOfSpeech, word: string): string {
    return encodePos(broadClass(pos)) + word.toLowerCase();
}

function writtenByEnglish(native: Language, senses: SenseTable): Map<string, string> {
    const words = new Map<string, string>();
    const add = (pos: PartOfSpeech, english: string, word: string) => {
        // A cell that only explains, such as an auxiliary's, has no headword.
        for (const key of headwordsOf(english)
            .slice(0, 1)
            .map((headword) => englishKey(pos, headword))) {
            words.set(key, words.get(key) ?? word);
        }
    };
    const { glosses } = loadWritten(native, senses);
    for (const { pos, meanings } of glosses) {
        meanings
            .flatMap((id) => (id.includes(':') ? [] : (senses.get(id) ?? [])))
            .forEach(({ words: cells }) => add(pos, cells.en, cells[native]));
    }
    for (const place of [0, 1]) {
        for (const { pos, lemma, meanings } of glosses.filter((gloss) => place < gloss.meanings.length)) {
            add(pos, senses.get(meanings[place])?.words.en ?? meanings[place], lemma);
        }
    }
    return words;
}

export function createPivot(native: Language, senses: SenseTable): Pivot {
    const { bySense, byEnglish } = readCompiled(native);
    const written = writtenByEnglish(native, senses);
    const find = (table: Table, key: string): string | undefined => findItems(table, key)[0]?.[0];
    const wordFor = (key: string) => written.get(key) ?? find(byEnglish, key);
    const firstOf = (keys: string[]) => keys.map(wordFor).find(Boolean);

    return {
        bySense: (sense) => find(bySense, sense),
        written: (pos, english) => written.get(englishKey(pos, headwordsOf(english)[0] ?? '')),
        alike: (pos, english) => firstOf(headwordsOf(english).map((word) => englishKey(pos, word))),
        related: (pos, english) =>
            firstOf(
                headwordsOf(english).flatMap((word) =>
                    (RELATIONS[broadClass(pos)] ?? [])
                        .filter(([pattern]) => pattern.test(word))
                        .map(([pattern, replacement, from]) => englishKey(from, word.replace(pattern, replacement))),
                ),
            ),
    };
}
