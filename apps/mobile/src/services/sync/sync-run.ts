// One pass over the cloud's files: what is there, what this device holds of it, and what could not be read.
import type { Change } from '@song/core/records/change';
import { cloudName, type CloudFile } from '@song/core/sync/cloud-file';
import { newSyncState, syncStateSchema, type SyncState } from '@song/core/sync/state';

import type { FileStore } from '@/services/files/file-store';
import type { SyncStore } from '@/services/sync/sync-store';
import type { Database } from '@/storage/database';

const STATE_PATH = 'sync/state.json';
/** A file that stays damaged this long is removed, which makes the device that has its content write it again. */
const DAMAGE_PATIENCE_MS = 24 * 60 * 60 * 1000;

export interface Device {
    cloud: SyncStore;
    files: FileStore;
    database: Database;
    /** Rejects unless the records are stored. */
    merge(records: Change): Promise<void>;
    /** Removes the learner's records and songs from this device. */
    erase(): Promise<void>;
    newId(): string;
    now(): number;
}

export async function readState({ files, newId }: Device): Promise<SyncState> {
    const text = await files.readText(STATE_PATH);
    try {
        return syncStateSchema.parse(JSON.parse(text ?? ''));
    } catch {
        return newSyncState(newId());
    }
}

export function writeState({ files }: Device, state: SyncState): Promise<void> {
    return files.write(STATE_PATH, JSON.stringify(state));
}

/** Lets the screen draw between two pieces of work. */
export const breathe = () => new Promise((resolve) => setTimeout(resolve));

export class SyncRun {
    /** Files that are late or damaged, and will be tried again. */
    waiting = 0;
    /** A file comes from a newer version of the app. */
    outdated = false;
    readonly staleLyrics: Set<string>;
    /** Files that this device holds and the cloud no longer lists. They are remembered while their successors are late. */
    readonly gone: string[];
    private readonly held: Set<string>;
    private readonly damagedSince: SyncState['damagedSince'] = {};

    constructor(
        readonly device: Device,
        readonly state: SyncState & { era: number },
        readonly listed: CloudFile[],
    ) {
        const names = new Set(listed.map(cloudName));
        this.gone = state.held.filter((name) => !names.has(name));
        this.held = new Set(state.held.filter((name) => names.has(name)));
        this.staleLyrics = new Set(state.staleLyrics);
    }

    holds(file: CloudFile): boolean {
        return this.held.has(cloudName(file));
    }

    hold(file: CloudFile): void {
        this.held.add(cloudName(file));
    }

    async remove(file: CloudFile): Promise<void> {
        await this.device.cloud.remove(cloudName(file));
        this.held.delete(cloudName(file));
    }

    async foundDamaged(file: CloudFile): Promise<void> {
        const name = cloudName(file);
        const since = this.state.damagedSince[name] ?? this.device.now();
        this.waiting++;
        if (this.device.now() - since > DAMAGE_PATIENCE_MS) {
            await this.remove(file);
        } else {
            this.damagedSince[name] = since;
        }
    }

    save(): Promise<void> {
        return writeState(this.device, {
            ...this.state,
            held: [...this.held, ...(this.waiting > 0 ? this.gone : [])],
            damagedSince: this.damagedSince,
            staleLyrics: [...this.staleLyrics],
        });
    }
}
