// The two ways to start again from new pages: keeping all that can be read, or keeping nothing.
import { type Change, combineChanges } from '@song/core/records/change';
import { salvageChange } from '@song/core/records/codec';
import { standingOf } from '@song/core/vocabulary/standings';
import { newCard } from '@song/core/scheduling/scheduler';
import type { Moment } from '@song/core/progress/calendar';

import { DamagedDataError } from './errors';
import type { KeyValueStore, Write } from './key-value-store';
import { decodeValue, MANIFEST_KEY, placeOfKey, PREFIX, SET_ASIDE_PREFIX } from './layout';
import { foldIntoPages } from './pages';

/** Every page and journal key, oldest first. The manifest isn't asked, as it may be what is damaged. */
function inWrittenOrder(keys: readonly string[]): { key: string; generation: number }[] {
    return keys
        .flatMap((key) => {
            const place = placeOfKey(key);
            return place ? [{ key, ...place }] : [];
        })
        .sort((a, b) => a.generation - b.generation || Number(a.isJournal) - Number(b.isJournal) || a.index - b.index);
}

async function replaceAll(store: KeyValueStore, keys: readonly string[], records: Change): Promise<Write> {
    const generation = inWrittenOrder(keys).at(-1)?.generation ?? 0;
    const { set } = await foldIntoPages(store, { generation, pages: {} }, records);
    return { expect: [], set, remove: keys.filter((key) => key.startsWith(PREFIX) && key !== MANIFEST_KEY) };
}

/** A rated word whose card was lost gets a new one, which any surviving copy beats in a merge. */
function madeWhole(records: Change, { today }: Moment): Change {
    const items = records.items ?? [];
    const cards = new Map(records.cards?.map((card) => [card.id, card]));
    for (const { id, status } of items) {
        if (status !== 'seen' && !cards.has(id)) {
            cards.set(id, newCard(id, { today, now: 0 }));
        }
    }
    const standings = items.map((item) => standingOf(item, cards.get(item.id)));
    return { ...records, cards: [...cards.values()], standings };
}

/** Damaged values are set aside under their own keys, not destroyed. */
export async function planRepair(store: KeyValueStore, moment: Moment): Promise<Write> {
    const keys = (await store.keys()).filter((key) => !key.startsWith(SET_ASIDE_PREFIX));
    const changes: Change[] = [];
    const setAside: Write['set'] = [];
    for (const { key } of inWrittenOrder(keys)) {
        const [text] = await store.read([key]);
        try {
            changes.push(decodeValue(key, text));
        } catch (error) {
            if (!(error instanceof DamagedDataError)) {
                throw error;
            }
            changes.push(salvageChange(text ?? ''));
            setAside.push([`${SET_ASIDE_PREFIX}${moment.now}/${key}`, text ?? '']);
        }
    }
    const write = await replaceAll(store, keys, madeWhole(combineChanges(changes), moment));
    return { ...write, set: [...setAside, ...write.set] };
}

export async function planErase(store: KeyValueStore): Promise<Write> {
    return replaceAll(store, await store.keys(), {});
}
