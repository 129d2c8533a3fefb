// Makes every written headword open as itself, whatever lemma the compiled form table gives it.
import type { Language } from '@song/core/language';
import { editBetween, encodeInflection, type Pack, tableKey } from '@song/core/lexicon/pack';
import { type Item, replaceRows, type Table } from '@song/core/lexicon/sorted-table';
import { broadClass, entriesAt, listedReadings, type Reading } from '@song/core/lexicon/tables';
import type { Entry } from '@song/core/lexicon/types';
import type { Gloss } from '@song/core/lexicon/written';

/** Here the form table strips derivations too, so even a written stem gives way to the longer headword. */
const STRIPS_DERIVATIONS: Language[] = ['tr', 'id'];
const OUTWEIGHED = 1 / 64;
/** What a written lemma keeps of a form that the table never took for a headword. */
const SHARED = 1 / 2;

function classKey(key: string, { pos }: Pick<Entry, 'pos'>): string {
    return `${broadClass(pos)} ${key}`;
}

/** Null where no other lemma claims the form. */
function reweighed(pack: Pack, key: string, isWritten: (entry: Entry) => boolean): Reading[] | null {
    const listed = listedReadings(pack, key);
    const own = listed.filter(({ entry }) => tableKey(entry.lemma, pack.lang) === key);
    const headwords = entriesAt(pack, key).filter((entry) => isWritten(entry) && entry.pos !== 'PROPN');
    const rivals = listed.filter((reading) => !own.includes(reading));
    if (rivals.length === 0 || headwords.length === 0) {
        return null;
    }
    const stands = ({ entry }: Reading) => isWritten(entry) && !STRIPS_DERIVATIONS.includes(pack.lang);
    const known = own.filter(({ entry }) => isWritten(entry));
    const contested = known.length > 0 && rivals.some(stands);
    const first = known.length > 0 ? known : headwords.map((entry, index) => ({ entry, weight: 2 ** -index }));
    const scale = contested ? 1 : 1 / first[0].weight;
    const rivalShare = (rival: Reading) => (!stands(rival) ? OUTWEIGHED : contested ? 1 : SHARED);
    return [
        ...first.map(({ entry, weight }) => ({ entry, weight: weight * scale })),
        ...own.filter((reading) => !known.includes(reading) && reading.entry.meaning),
        ...rivals
            .filter(({ entry }) => entry.meaning)
            .map((rival) => ({ entry: rival.entry, weight: rival.weight * rivalShare(rival) })),
    ].sort((a, b) => b.weight - a.weight);
}

/** Takes a pack that has its lemmas and no core yet, and gives its form table. */
export function formsWithHeadwords(pack: Pack, glosses: Gloss[]): Table {
    const keyOf = ({ lemma }: Pick<Entry, 'lemma'>) => tableKey(lemma, pack.lang);
    const written = new Set(glosses.map((gloss) => classKey(keyOf(gloss), gloss)));
    const isWritten = (entry: Entry) => entry.meaning !== null && written.has(classKey(keyOf(entry), entry));
    const rows = new Map<string, Item[]>();
    for (const key of new Set(glosses.map(keyOf))) {
        const items = reweighed(pack, key, isWritten)?.map(({ entry, weight }) =>
            encodeInflection({ ...editBetween(key, keyOf(entry)), pos: entry.pos, weight }),
        );
        if (items) {
            rows.set(key, items);
        }
    }
    return replaceRows(pack.forms, rows);
}
