// Builds a pack's table of fixed expressions.
import { createLexicon } from '@song/core/lexicon/create-lexicon';
import { encodeEntry, type Pack } from '@song/core/lexicon/pack';
import { buildTable, type Item, type Table } from '@song/core/lexicon/sorted-table';
import type { Gloss } from '@song/core/lexicon/written';
import { foldForm } from '@song/core/text/fold';

import type { Translator } from './translate';

/** People type `après midi` for après-midi. */
export function unhyphenated(glosses: Gloss[]): Gloss[] {
    return glosses
        .filter(({ lemma }) => /^\p{L}+(-\p{L}+)+$/u.test(lemma))
        .map((gloss) => ({ ...gloss, lemma: gloss.lemma.replaceAll('-', ' ') }));
}

/** Takes a pack that is whole but for this table, and splits each expression as that pack splits a line. */
export function expressionTable(pack: Pack, expressions: Gloss[], translator: Translator): Table {
    const lexicon = createLexicon(pack);
    const runs = expressions.map((gloss) => ({ gloss, words: lexicon.lookUpLine(gloss.lemma) }));
    const rows = new Map<string, Item[]>();
    for (const { gloss, words } of runs.sort((a, b) => b.words.length - a.words.length)) {
        const [first, ...rest] = words.map(({ surface }) => foldForm(surface, pack.lang));
        const entry = { lemma: gloss.lemma, pos: gloss.pos, rank: null, ...translator.written(gloss) };
        if (rest.length > 0 && entry.meaning) {
            rows.set(first, [...(rows.get(first) ?? []), [...encodeEntry(first, entry), rest.join(' ')]]);
        }
    }
    return buildTable(rows);
}
