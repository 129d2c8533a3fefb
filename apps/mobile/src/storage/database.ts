// The stored records. Steps run one at a time, each on the latest records, and each is stored whole or not at all.
import type { Moment } from '@song/core/progress/calendar';
import { type Change, combineChanges, isEmptyChange } from '@song/core/records/change';
import { encodeChange } from '@song/core/records/codec';
import { applyChange, type Library } from '@song/core/records/library';

import type { KeyValueStore, Write } from './key-value-store';
import { MANIFEST_KEY, MAX_VALUE_LENGTH, placeOfKey, type Shelf } from './layout';
import { foldIntoPages } from './pages';
import { planErase, planRepair } from './repair';
import { nextJournalKey, readSnapshot, type Snapshot, withEntry } from './snapshot';

/** All that Home needs. */
const START_SHELVES: Shelf[] = ['profile', 'preferences', 'songs', 'days', 'standings'];

export interface DatabaseEvent {
    snapshot: Snapshot;
    /** What this tab has just stored; null when records were only read. */
    change: Change | null;
}

export class Database {
    private snapshot: Snapshot | null = null;
    private queue: Promise<unknown> = Promise.resolve();
    private readonly listeners = new Set<(event: DatabaseEvent) => void>();

    constructor(private readonly store: KeyValueStore) {
        // A failure here comes up again, and is shown, with this tab's next read or save.
        store.onOutsideWrite(() => void this.read().catch(() => undefined));
    }

    subscribe(listener: (event: DatabaseEvent) => void): () => void {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    /** The latest records, with `shelves` loaded besides those that Home needs. */
    read(shelves: readonly Shelf[] = []): Promise<Library> {
        return this.inTurn(async () => (await this.refresh(shelves)).library);
    }

    /** The latest records with every log, for a backup or a first sync. */
    readAll(): Promise<Library> {
        return this.inTurn(async () => {
            const { manifest } = await this.refresh([]);
            return (await this.refresh(['items', 'cards', ...(Object.keys(manifest.pages) as Shelf[])])).library;
        });
    }

    /**
     * Stores what `step` returns. If another tab writes first, `step` runs again on the newer records.
     * `onStored` is awaited between the write and the update of the records in memory, which is the slower part.
     */
    transact(
        shelves: readonly Shelf[],
        step: (library: Library) => Change,
        onStored?: () => Promise<void>,
    ): Promise<void> {
        return this.inTurn(async () => {
            // The first try trusts the records in memory, since the write itself finds out if they are stale.
            const known = this.snapshot;
            if (
                known &&
                shelves.every((shelf) => known.shelves.has(shelf)) &&
                (await this.tryToStore(known, step(known.library), onStored))
            ) {
                return;
            }
            for (;;) {
                const snapshot = await this.refresh(shelves);
                const change = step(snapshot.library);
                if (isEmptyChange(change) || (await this.tryToStore(snapshot, change, onStored))) {
                    return;
                }
            }
        });
    }

    /** Folds the journal into the pages, which keeps start-up short. */
    compact(): Promise<void> {
        return this.inTurn(async () => {
            const snapshot = await this.refresh([]);
            const next = snapshot.journal.length > 0 ? await this.fold(snapshot, {}) : null;
            if (next) {
                this.publish({ ...next, library: snapshot.library }, null);
            }
        });
    }

    repair(moment: Moment): Promise<void> {
        return this.restart(() => planRepair(this.store, moment));
    }

    erase(): Promise<void> {
        return this.restart(() => planErase(this.store));
    }

    private inTurn<T>(task: () => Promise<T>): Promise<T> {
        const result = this.queue.then(task);
        this.queue = result.catch(() => undefined);
        return result;
    }

    private publish(snapshot: Snapshot, change: Change | null): void {
        this.snapshot = snapshot;
        this.listeners.forEach((listener) => listener({ snapshot, change }));
    }

    private async refresh(shelves: readonly Shelf[]): Promise<Snapshot> {
        const snapshot = await readSnapshot(this.store, this.snapshot, [...START_SHELVES, ...shelves]);
        if (snapshot !== this.snapshot) {
            this.publish(snapshot, null);
        }
        return snapshot;
    }

    private writeOver(snapshot: Snapshot, set: Write['set'], remove: string[] = []): Promise<boolean> {
        const expect: Write['expect'] = [
            [MANIFEST_KEY, snapshot.manifestText],
            [nextJournalKey(snapshot), null],
        ];
        return this.store.write({ expect, set, remove });
    }

    /** False when there is nothing to store, or another tab got there first. */
    private async tryToStore(snapshot: Snapshot, change: Change, onStored?: () => Promise<void>): Promise<boolean> {
        if (isEmptyChange(change)) {
            return false;
        }
        const text = encodeChange(change);
        // A change too large for one value goes straight into pages.
        const isLarge = text.length > MAX_VALUE_LENGTH;
        const folded = isLarge ? await this.fold(snapshot, change) : null;
        if (isLarge ? !folded : !(await this.writeOver(snapshot, [[nextJournalKey(snapshot), text]]))) {
            return false;
        }
        await onStored?.();
        this.publish(folded ?? withEntry(snapshot, change), change);
        return true;
    }

    private async fold(snapshot: Snapshot, change: Change): Promise<Snapshot | null> {
        const changes = combineChanges([...snapshot.journal, change]);
        const folded = await foldIntoPages(this.store, snapshot.manifest, changes).catch(async (error: unknown) => {
            // A page that another tab has just replaced is no damage.
            const [manifestText] = await this.store.read([MANIFEST_KEY]);
            return manifestText === snapshot.manifestText ? Promise.reject(error) : null;
        });
        if (!folded) {
            return null;
        }
        const { manifest, set } = folded;
        const inUse = new Set(Object.values(manifest.pages).flat());
        const unused = (await this.store.keys()).filter((key) => placeOfKey(key) && !inUse.has(key));
        if (!(await this.writeOver(snapshot, set, unused))) {
            return null;
        }
        const library = applyChange(snapshot.library, change);
        return { ...snapshot, manifest, manifestText: JSON.stringify(manifest), journal: [], library };
    }

    private restart(plan: () => Promise<Write>): Promise<void> {
        return this.inTurn(async () => {
            await this.store.write(await plan());
            const shelves = [...(this.snapshot?.shelves ?? [])];
            this.snapshot = null;
            await this.refresh(shelves);
        });
    }
}
