// Reads pages, and folds changes into them. A page is never overwritten: its successor gets a new key.
import type { Change, Table } from '@song/core/records/change';
import { encodeChange } from '@song/core/records/codec';
import { RefusedEditError } from '@song/core/vocabulary/edits';

import type { KeyValueStore, Write } from './key-value-store';
import { decodeValue, type Manifest, MANIFEST_KEY, MAX_VALUE_LENGTH, pageKey, splitByShelf } from './layout';

type Row = { id: string };

const PAGES_PER_READ = 4;
const ENVELOPE_LENGTH = 100;

/** A few pages at a time, so the screen gets its turn between them. */
export async function readPages(store: KeyValueStore, keys: readonly string[]): Promise<Change[]> {
    const pages: Change[] = [];
    for (let start = 0; start < keys.length; start += PAGES_PER_READ) {
        const batch = keys.slice(start, start + PAGES_PER_READ);
        const texts = await store.read(batch);
        pages.push(...batch.map((key, index) => decodeValue(key, texts[index])));
    }
    return pages;
}

function paginate(table: Table, rows: readonly Row[]): string[] {
    const pages: Row[][] = [];
    let room = 0;
    for (const row of rows) {
        const length = JSON.stringify(row).length + 1;
        if (length > MAX_VALUE_LENGTH - ENVELOPE_LENGTH) {
            throw new RefusedEditError('That is too large to save.');
        }
        if (length > room) {
            pages.push([]);
            room = MAX_VALUE_LENGTH - ENVELOPE_LENGTH;
        }
        pages[pages.length - 1].push(row);
        room -= length;
    }
    return pages.map((page) => encodeChange({ [table]: page }));
}

/** The next manifest, and the entries that store it: the pages that `change` touches, then the manifest itself. */
export async function foldIntoPages(
    store: KeyValueStore,
    current: Manifest,
    change: Change,
): Promise<{ manifest: Manifest; set: Write['set'] }> {
    const manifest: Manifest = { generation: current.generation + 1, pages: { ...current.pages } };
    const set: Write['set'] = [];
    for (const { shelf, table, records } of splitByShelf(change)) {
        const oldKeys = current.pages[shelf] ?? [];
        const pending = new Map(records.map((record) => [record.id, record]));
        const keys: string[] = [];
        const rewrite = (rows: Row[]) => {
            for (const text of paginate(table, rows)) {
                keys.push(pageKey(manifest.generation, shelf, keys.length));
                set.push([keys[keys.length - 1], text]);
            }
        };
        for (const [index, page] of (await readPages(store, oldKeys)).entries()) {
            const stored: Row[] = page[table] ?? [];
            const rows = stored.map((row) => pending.get(row.id) ?? row);
            const isTouched = stored.filter((row) => pending.delete(row.id)).length > 0;
            const added = index === oldKeys.length - 1 ? [...pending.values()] : [];
            if (isTouched || added.length > 0) {
                rewrite([...rows, ...added]);
            } else {
                keys.push(oldKeys[index]);
            }
        }
        if (oldKeys.length === 0) {
            rewrite(records);
        }
        manifest.pages[shelf] = keys;
    }
    set.push([MANIFEST_KEY, JSON.stringify(manifest)]);
    return { manifest, set };
}
