// What the written content says about one language's lemmas.
import type { Language } from '@song/core/language';
import { tableKey } from '@song/core/lexicon/pack';
import { headwordsOf, sensePartOfSpeech, type SenseTable } from '@song/core/lexicon/senses';
import { type CoreEntry, type Gloss, parseCore, parseMeanings } from '@song/core/lexicon/written';
import { normalise } from '@song/core/text/fold';

import { coreFile, expressionsFile, meaningsFile, readContent } from './content';

export interface Written {
    core: CoreEntry[];
    /** Every written lemma, in order of precedence: the core, the meanings file, then the sense table. */
    glosses: Gloss[];
    expressions: Gloss[];
}

/** The sense table read backwards. A word's likeliest sense is one it heads, and one with no qualifier. */
function glossesFromSenses(lang: Language, senses: SenseTable): Gloss[] {
    const found = [...senses.values()].flatMap(({ id, line, words }) =>
        headwordsOf(words[lang]).map((word, place) => ({
            order: place * 2 + Number(id.includes(':')),
            gloss: { line, lemma: normalise(word, lang), pos: sensePartOfSpeech(id), meanings: [id] },
        })),
    );
    const glosses = new Map<string, Gloss>();
    for (const { gloss } of found.sort((a, b) => a.order - b.order)) {
        const key = `${gloss.pos} ${gloss.lemma}`;
        const meanings = [...(glosses.get(key)?.meanings ?? []), ...gloss.meanings];
        glosses.set(key, { ...gloss, meanings });
    }
    return [...glosses.values()];
}

/** A noun, verb or adjective that one file spells with ё has it in all, so that it makes one card. */
function restoreDots(glosses: Gloss[]): void {
    const open = glosses.filter(({ pos }) => ['NOUN', 'VERB', 'ADJ'].includes(pos));
    const keyOf = ({ lemma, pos }: Gloss) => `${pos} ${tableKey(lemma, 'ru')}`;
    const dotted = new Map(open.filter(({ lemma }) => lemma.includes('ё')).map((gloss) => [keyOf(gloss), gloss.lemma]));
    open.forEach((gloss) => (gloss.lemma = dotted.get(keyOf(gloss)) ?? gloss.lemma));
}

export function loadWritten(lang: Language, senses: SenseTable): Written {
    const core = parseCore(readContent(coreFile(lang)), lang).entries;
    const meanings = parseMeanings(readContent(meaningsFile(lang)), lang).entries;
    const expressions = parseMeanings(readContent(expressionsFile(lang)), lang).entries;
    const glosses = [...core, ...meanings, ...glossesFromSenses(lang, senses)];
    if (lang === 'ru') {
        restoreDots(glosses);
    }
    return { core, glosses, expressions };
}
