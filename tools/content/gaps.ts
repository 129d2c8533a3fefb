// Lists the common lemmas that the written content does not cover yet.
import type { Language } from '@song/core/language';
import { decodeEntry, tableKey } from '@song/core/lexicon/pack';
import { readTable } from '@song/core/lexicon/sorted-table';

import { readCompiled } from '../../apps/server/src/lexicon/compiled';
import { loadSenses } from '../../apps/server/src/lexicon/content';
import { loadWritten } from '../../apps/server/src/lexicon/written';

/** With `unmeant`, a lemma that the dictionaries give a meaning is covered too. */
export function findGaps(lang: Language, top: number, unmeant: boolean): string[] {
    const { core, glosses } = loadWritten(lang, loadSenses());
    const written = [...glosses.map(({ lemma }) => lemma), ...core.flatMap(({ forms }) => forms)];
    const covered = new Set(written.map((word) => tableKey(word, lang)));
    return [...readTable(readCompiled(lang).lemmas)]
        .filter(([key]) => !covered.has(key))
        .map(([key, items]) => decodeEntry(key, items[0]))
        .filter(({ rank, pos, meaning }) => rank !== null && rank <= top && pos !== 'PROPN' && !(unmeant && meaning))
        .sort((a, b) => (a.rank ?? 0) - (b.rank ?? 0))
        .map(({ lemma }) => lemma);
}
