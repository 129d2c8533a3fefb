// Puts meanings into the native language: by shared sense, by dictionary pair, by pivot, or else in English.
import type { Language } from '@song/core/language';
import { headwordsOf, isSenseId, type SenseTable } from '@song/core/lexicon/senses';
import type { Entry } from '@song/core/lexicon/types';
import type { Gloss } from '@song/core/lexicon/written';

import { createPivot } from './pivot';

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

/** A second sense is dropped where it would repeat the first. One with a note of its own is no repeat. */
function joinSenses(meanings: (string | undefined)[]): string {
    const seen = new Set<string>();
    const kept: string[] = [];
    for (const meaning of meanings.filter((each): each is string => Boolean(each))) {
        const words = [...headwordsOf(meaning), meaning];
        if (!seen.has(meaning.includes('(') ? meaning : words[0])) {
            kept.push(meaning);
        }
        words.forEach((word) => seen.add(word));
    }
    return kept.slice(0, MOST_SENSES).join('; ');
}

function approximate(meaning: string | undefined): Meaning | undefined {
    return meaning ? { meaning, meaningKind: 'approximate' } : undefined;
}

export function createTranslator(lang: Language, native: Language, senses: SenseTable): Translator {
    const pivot = native === 'en' ? null : createPivot(native, senses);

    /** An English word is no meaning for itself, but its synonym is. */
    function inEnglish(lemma: string, english: string | null): Meaning {
        const meaning = english
            ?.split('; ')
            .filter((word) => lang !== 'en' || word !== lemma)
            .join('; ');
        return meaning ? { meaning, meaningKind: 'english' } : { meaning: null, meaningKind: 'exact' };
    }

    function compiled({ lemma, pos, meaning, meaningKind, sense, direct }: Entry & Links): Meaning {
        if (!pivot) {
            return { meaning, meaningKind };
        }
        if (direct) {
            return { meaning: direct, meaningKind: 'exact' };
        }
        const english = meaning ?? '';
        const word =
            pivot.written(pos, english) ??
            pivot.bySense(sense) ??
            pivot.alike(pos, english) ??
            pivot.related(pos, english);
        return approximate(word) ?? inEnglish(lemma, meaning);
    }

    function written({ lemma, pos, meanings }: Gloss, known?: Entry & Links): Meaning {
        const usable = meanings.filter((meaning) => senses.has(meaning) || !isSenseId(meaning));
        if (usable.length === 0) {
            return known ? compiled(known) : inEnglish(lemma, null);
        }
        const english = usable.map((id) => senses.get(id)?.words.en ?? id);
        if (!pivot) {
            return { meaning: joinSenses(english), meaningKind: 'exact' };
        }
        const shared = usable.map((id) => senses.get(id)?.words[native]);
        const pivoted = english.map((word, at) => shared[at] ?? pivot.alike(pos, word));
        if (shared[0]) {
            const meaning = joinSenses(pivoted);
            return { meaning, meaningKind: meaning === joinSenses(shared) ? 'exact' : 'approximate' };
        }
        if (known?.direct) {
            return {
                meaning: joinSenses([known.direct, ...shared, pivot.written(pos, english[0])]),
                meaningKind: 'exact',
            };
        }
        const agrees = known?.meaning?.split('; ').some((word) => english.includes(word));
        const first = pivot.written(pos, english[0]) ?? (known && agrees ? pivot.bySense(known.sense) : undefined);
        const fallback = known && compiled(known);
        return (
            approximate(joinSenses([first ?? pivoted[0], ...pivoted.slice(1)])) ??
            approximate(pivot.related(pos, english.join(';'))) ??
            (fallback?.meaning && fallback.meaningKind !== 'english' ? fallback : inEnglish(lemma, joinSenses(english)))
        );
    }

    return { written, compiled };
}
