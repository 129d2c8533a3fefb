// One consistent view of the stored records, and how it is read and brought up to date.
import { type Change, combineChanges } from '@song/core/records/change';
import { applyChange, EMPTY_LIBRARY, type Library } from '@song/core/records/library';

import { DamagedDataError } from './errors';
import type { KeyValueStore } from './key-value-store';
import {
    decodeManifest,
    decodeValue,
    journalKey,
    journalPrefix,
    type Manifest,
    MANIFEST_KEY,
    placeOfKey,
    type Shelf,
} from './layout';
import { readPages } from './pages';

export interface Snapshot {
    /** As stored, to tell whether another tab has replaced it. */
    manifestText: string | null;
    manifest: Manifest;
    journal: readonly Change[];
    /** The shelves that `library` holds in full. */
    shelves: ReadonlySet<Shelf>;
    library: Library;
}

export function nextJournalKey({ manifest, journal }: Snapshot): string {
    return journalKey(manifest.generation, journal.length);
}

export function withEntry(snapshot: Snapshot, change: Change): Snapshot {
    return { ...snapshot, journal: [...snapshot.journal, change], library: applyChange(snapshot.library, change) };
}

async function readJournal(store: KeyValueStore, manifestText: string | null): Promise<Snapshot> {
    const manifest = decodeManifest(manifestText);
    const stored = await store.keys();
    // Only the first compaction, cut short, leaves pages without a manifest, and then the first journal is still there.
    if (manifestText === null && !stored.includes(journalKey(0, 0)) && stored.some(placeOfKey)) {
        throw new DamagedDataError(MANIFEST_KEY);
    }
    const keys = stored
        .filter((key) => key.startsWith(journalPrefix(manifest.generation)))
        .map((_key, index) => journalKey(manifest.generation, index));
    const texts = await store.read(keys);
    const journal = keys.map((key, index) => decodeValue(key, texts[index]));
    return { manifestText, manifest, journal, shelves: new Set(), library: EMPTY_LIBRARY };
}

async function withShelves(store: KeyValueStore, snapshot: Snapshot, wanted: readonly Shelf[]): Promise<Snapshot> {
    const missing = [...new Set(wanted)].filter((shelf) => !snapshot.shelves.has(shelf));
    if (missing.length === 0) {
        return snapshot;
    }
    const keys = missing.flatMap((shelf) => snapshot.manifest.pages[shelf] ?? []);
    const loaded = combineChanges([...(await readPages(store, keys)), ...snapshot.journal]);
    // Tables that were whole already are left alone, so that screens showing them don't draw again.
    const fresh = Object.entries(loaded).filter(([table]) => !snapshot.shelves.has(table as Shelf));
    return {
        ...snapshot,
        shelves: new Set([...snapshot.shelves, ...missing]),
        library: applyChange(snapshot.library, Object.fromEntries(fresh)),
    };
}

async function catchUp(store: KeyValueStore, known: Snapshot | null): Promise<Snapshot> {
    if (!known) {
        return readJournal(store, (await store.read([MANIFEST_KEY]))[0]);
    }
    for (let snapshot = known; ;) {
        const key = nextJournalKey(snapshot);
        const [manifestText, entry] = await store.read([MANIFEST_KEY, key]);
        if (manifestText !== snapshot.manifestText) {
            return readJournal(store, manifestText);
        }
        if (entry === null) {
            return snapshot;
        }
        snapshot = withEntry(snapshot, decodeValue(key, entry));
    }
}

/** What is stored now, with the shelves that `known` had and those `wanted`. */
export async function readSnapshot(
    store: KeyValueStore,
    known: Snapshot | null,
    wanted: readonly Shelf[],
): Promise<Snapshot> {
    const read = async () => withShelves(store, await catchUp(store, known), [...(known?.shelves ?? []), ...wanted]);
    // A key can vanish under a read when another tab compacts. Real damage fails the second time too.
    return read().catch((error: unknown) => (error instanceof DamagedDataError ? read() : Promise.reject(error)));
}
