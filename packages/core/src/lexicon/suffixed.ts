// Keeps the Turkish suffixes that make a new word, which the tables strip as if they were endings.
import type { Pack } from './pack';
import { withCompoundMeaning } from './related';
import { TURKISH_INFINITIVE } from './roots';
import { findItems } from './sorted-table';
import { bareEntry, entriesAt, listedReadings, type Reading } from './tables';
import type { Entry } from './types';

const SHORTEST_STEM = 2;
/** -sız "without", -lık "-ness" and -lı "with". In `özlüyor` and `yapılır` the vowel belongs to the verb's ending. */
const SUFFIX = /s[ıiuü]z|l[ıiuü][kğ]|l[ıiuü](?!yor|[rpş])/g;
const ENDS_IN_SUFFIX = new RegExp(`(${SUFFIX.source})$`);
/** The headwords that say what -sız and -lı mean. */
const WITHOUT = 'olmadan';
const WITH = 'ile';

function isMeant({ meaning, pos }: Entry): boolean {
    return meaning !== null && pos !== 'PROPN';
}

/** `yıldızsız` is in no dictionary, and means "without + star". */
function fromParts(pack: Pack, stem: string, suffix: string): Entry | undefined {
    const negates = suffix[0] === 's';
    if (!negates && suffix.length > 2) {
        return undefined;
    }
    const listed = listedReadings(pack, stem).map(({ entry }) => entry);
    const last = negates
        ? [...entriesAt(pack, stem), ...listed].find(isMeant)
        : listed.find((entry) => isMeant(entry) && entry.pos === 'NOUN' && entry.lemma === stem);
    const first = entriesAt(pack, negates ? WITHOUT : WITH).find(({ pos }) => pos === 'ADP');
    if (!last || !first || (!negates && listed[0].pos === 'VERB')) {
        return undefined;
    }
    return withCompoundMeaning({ ...bareEntry(stem + suffix, 'ADJ'), rank: last.rank }, { front: stem, first, last });
}

/** Where the likeliest reading has lost a suffix, the longest word that keeps it is read instead. */
export function withSuffixKept(pack: Pack, form: string, readings: Reading[]): Reading[] {
    const { lemma, pos, meaning } = readings[0].entry;
    const covered = meaning === null ? 0 : (pos === 'VERB' ? lemma.replace(TURKISH_INFINITIVE, '') : lemma).length;
    const lost = [...form.matchAll(SUFFIX)].filter(({ index }) => index >= Math.max(SHORTEST_STEM, covered));
    const kept = meaning !== null && ENDS_IN_SUFFIX.test(lemma);
    if ((lost.length === 0 && !kept) || findItems(pack.core, form).length > 0) {
        return readings;
    }
    for (const { 0: suffix, index } of lost.reverse()) {
        const stem = form.slice(0, index);
        const entry = entriesAt(pack, stem + suffix.replace('ğ', 'k')).find(isMeant) ?? fromParts(pack, stem, suffix);
        if (entry) {
            return [{ entry, weight: 1 }];
        }
    }
    const isStem = (entry: Entry) => entry.lemma !== lemma && lemma.startsWith(entry.lemma);
    return kept ? readings.filter(({ entry }) => !isStem(entry)) : readings;
}
