// The root under a headword, in the two languages whose grammars and treebanks cite words by it.
import type { Language } from '../language';
import { type Pack, tableKey } from './pack';
import { findItems } from './sorted-table';
import { broadClass } from './tables';
import type { Entry } from './types';

export const TURKISH_INFINITIVE = /m[ae]k$/;

export function hasRoots(lang: Language): boolean {
    return lang === 'tr' || lang === 'id';
}

/** `gel` for gelmek, `tinggal` for meninggalkan. Null for a headword that is its own root. */
export function rootOf(pack: Pack, { lemma, pos }: Pick<Entry, 'lemma' | 'pos'>): string | null {
    if (pack.lang === 'tr') {
        const stem = lemma.replace(TURKISH_INFINITIVE, '');
        return broadClass(pos) === 'VERB' && stem !== lemma && stem !== '' ? stem : null;
    }
    return findItems(pack.roots, tableKey(lemma, pack.lang))[0]?.[0] ?? null;
}
