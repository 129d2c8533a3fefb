// A whole sync, and the deletion that every device of the account will follow.
import { cloudName, parseCloudName, type CloudFile } from '@song/core/sync/cloud-file';
import { newSyncState, type SyncState } from '@song/core/sync/state';

import { receiveRecords, sendRecords } from '@/services/sync/sync-records';
import { readState, SyncRun, writeState, type Device } from '@/services/sync/sync-run';
import { syncSongs } from '@/services/sync/sync-songs';

/** `waiting`: files are still on their way. `outdated`: another device runs a newer app. */
export type SyncResult = 'local-only' | 'synced' | 'waiting' | 'outdated';

async function listFiles({ cloud }: Device): Promise<CloudFile[]> {
    return (await cloud.list()).flatMap((name) => parseCloudName(name) ?? []);
}

function latestEra(listed: CloudFile[], known: number | null): number {
    return listed.reduce((latest, { era }) => Math.max(latest, era), known ?? 0);
}

/** A new phone may have synced before iCloud told it of an old deletion. What it learned by itself since then stays. */
function holdsDeletedAccount({ era, joinedAt, held, device }: SyncState, deletedAt: number): boolean {
    const tookFromOthers = held.map(parseCloudName).some((file) => file?.kind === 'records' && file.device !== device);
    return era !== null && (joinedAt < deletedAt || tookFromOthers);
}

export async function synchronise(device: Device): Promise<SyncResult> {
    if ((await device.cloud.status()) === 'local-only') {
        return 'local-only';
    }
    const listed = await listFiles(device);
    let state = await readState(device);
    const era = latestEra(listed, state.era);
    if (state.era !== era) {
        if (holdsDeletedAccount(state, era)) {
            await device.erase();
        }
        state = newSyncState(state.device, era, device.now());
        await writeState(device, state);
    }

    const run = new SyncRun(
        device,
        { ...state, era },
        listed.filter((file) => file.era === era),
    );
    try {
        if (!run.listed.some(({ kind }) => kind === 'start')) {
            await device.cloud.write(cloudName({ era, kind: 'start' }), '');
        }
        for (const file of listed.filter((each) => each.era < era)) {
            await run.remove(file);
        }
        await receiveRecords(run);
        await sendRecords(run);
        await syncSongs(run);
    } finally {
        await run.save();
    }
    return run.outdated ? 'outdated' : run.waiting > 0 ? 'waiting' : 'synced';
}

/** Erases this device and starts a new era. The next sync empties the cloud, and other devices erase themselves. */
export async function eraseEverywhere(device: Device): Promise<void> {
    const state = await readState(device);
    const reachable = (await device.cloud.status()) === 'icloud';
    const era = Math.max(device.now(), latestEra(reachable ? await listFiles(device) : [], state.era) + 1);
    await device.erase();
    await writeState(device, newSyncState(state.device, reachable || state.era !== null ? era : null, era));
}
