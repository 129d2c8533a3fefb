// Puts meanings into the native language: by shared sense, by dictionary pair, by pivot, or else in English.
import type { Language } from '@song/core/language';
import { encodePos } from '@song/core/lexicon/pack';
import { headwordsOf, isSenseId, type SenseTable } from '@song/core/lexicon/senses';
import { findItems, type Table } from '@song/core/lexicon/sorted-table';
import { broadClass } from '@song/core/lexicon/tables';
import type { Entry } from '@song/core/lexicon/types';
import type { Gloss } from '@song/core/lexicon/written';
import type { PartOfSpeech } from '@song/core/song/schema';

import { readCompiled } from './compiled';
import { loadWritten } from './written';

export type Meaning = Pick<Entry, 'meaning' | 'meaningKind'>;

/** What the dictionaries hold for a lemma, besides its English meaning. */
export interface Links {
    sense: string;
    direct: string;
}

export interface Translator {
    written(gloss: Gloss, compiled?: Entry & Links): Meaning;
    compiled(entry: Entry & Links): Meaning;
}

const MOST_SENSES = 2;

export function englishKey(pos: PartOfSpeech, word: string): string {
    return encodePos(broadClass(pos)) + word.toLowerCase();
}

/** A second sense is dropped where it would repeat the first. */
function joinSenses(meanings: string[]): string {
    const firstWords = meanings.map((meaning) => headwordsOf(meaning)[0] ?? meaning);
    return meanings
        .filter((_, index) => firstWords.indexOf(firstWords[index]) === index)
        .slice(0, MOST_SENSES)
        .join('; ');
}

function writtenByEnglish(native: Language, senses: SenseTable): Map<string, string> {
    const words = new Map<string, string>();
    const add = (pos: PartOfSpeech, english: string, word: string) => {
        const key = englishKey(pos, headwordsOf(english)[0] ?? '');
        words.set(key, words.get(key) ?? word);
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

export function createTranslator(lang: Language, native: Language, senses: SenseTable): Translator {
    const tables = native === 'en' ? null : readCompiled(native);
    const byEnglish = native === 'en' ? null : writtenByEnglish(native, senses);
    const find = (table: Table | undefined, key: string): string | undefined => table && findItems(table, key)[0]?.[0];

    function pivot(pos: PartOfSpeech, english: string): string | undefined {
        const keys = headwordsOf(english).map((word) => englishKey(pos, word));
        return keys.map((key) => byEnglish?.get(key) ?? find(tables?.byEnglish, key)).find(Boolean);
    }

    /** An English word is no meaning for itself, but its synonym is. */
    function inEnglish(lemma: string, english: string | null): Meaning {
        const meaning = english
            ?.split('; ')
            .filter((word) => lang !== 'en' || word !== lemma)
            .join('; ');
        return meaning ? { meaning, meaningKind: 'english' } : { meaning: null, meaningKind: 'exact' };
    }

    function compiled({ lemma, pos, meaning, meaningKind, sense, direct }: Entry & Links): Meaning {
        if (native === 'en') {
            return { meaning, meaningKind };
        }
        if (direct) {
            return { meaning: direct, meaningKind: 'exact' };
        }
        const written = byEnglish?.get(englishKey(pos, headwordsOf(meaning ?? '')[0] ?? ''));
        const word = written ?? find(tables?.bySense, sense) ?? pivot(pos, meaning ?? '');
        return word ? { meaning: word, meaningKind: 'approximate' } : inEnglish(lemma, meaning);
    }

    function written({ lemma, pos, meanings }: Gloss, known?: Entry & Links): Meaning {
        const usable = meanings.filter((meaning) => senses.has(meaning) || !isSenseId(meaning));
        const shared = usable.flatMap((id) => senses.get(id)?.words[native] ?? []);
        const english = usable.map((id) => senses.get(id)?.words.en ?? id);
        if (usable.length === 0) {
            return known ? compiled(known) : inEnglish(lemma, null);
        }
        if (native === 'en' || senses.has(usable[0])) {
            return { meaning: joinSenses(native === 'en' ? english : shared), meaningKind: 'exact' };
        }
        if (known?.direct) {
            return { meaning: joinSenses([known.direct, ...shared]), meaningKind: 'exact' };
        }
        const agrees = known?.meaning?.split('; ').some((word) => english.includes(word));
        const bySense = agrees ? find(tables?.bySense, known?.sense ?? '') : undefined;
        const first = byEnglish?.get(englishKey(pos, english[0])) ?? bySense ?? pivot(pos, english.join(';'));
        const words = [...(first ? [first] : []), ...shared];
        if (words.length > 0) {
            return { meaning: joinSenses(words), meaningKind: 'approximate' };
        }
        const fallback = known && compiled(known);
        return fallback?.meaning && fallback.meaningKind !== 'english'
            ? fallback
            : inEnglish(lemma, joinSenses(english));
    }

    return { written, compiled };
}
