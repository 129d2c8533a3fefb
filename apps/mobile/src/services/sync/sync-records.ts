// Merges the buckets that other devices wrote, then writes those that the cloud lacks.
import { monthOf } from '@song/core/progress/calendar';
import type { Change } from '@song/core/records/change';
import { decodeChange, encodeChange } from '@song/core/records/codec';
import type { Library } from '@song/core/records/library';
import { NewerFormatError } from '@song/core/records/migrations';
import { bucketsOf, fingerprint } from '@song/core/sync/buckets';
import { cloudName, parseCloudName, type CloudFile } from '@song/core/sync/cloud-file';

import { breathe, type SyncRun } from '@/services/sync/sync-run';
import type { Database } from '@/storage/database';
import { logShelf } from '@/storage/layout';

async function readBucket(run: SyncRun, file: CloudFile): Promise<Change | null> {
    // A file that can't be read just now is late, not damaged.
    const text = await run.device.cloud.read(cloudName(file)).catch(() => null);
    if (text === null) {
        run.waiting++;
        return null;
    }
    try {
        return decodeChange(text);
    } catch (error) {
        if (error instanceof NewerFormatError) {
            run.outdated = true;
        } else {
            await run.foundDamaged(file);
        }
        return null;
    }
}

/** Noted before the merge, so that older lyrics are never sent under the newer edit's name. */
async function noteEditedLyrics(run: SyncRun, { songs = [] }: Change): Promise<void> {
    const library = await run.device.database.read();
    const edited = songs.filter(
        ({ id, packageUpdatedAt }) => (packageUpdatedAt ?? 0) > (library.songs.get(id)?.packageUpdatedAt ?? 0),
    );
    if (edited.length > 0) {
        edited.forEach(({ id }) => run.staleLyrics.add(id));
        await run.save();
    }
}

export async function receiveRecords(run: SyncRun): Promise<void> {
    for (const file of run.listed.filter((each) => each.kind === 'records' && !run.holds(each))) {
        const records = await readBucket(run, file);
        if (records) {
            await noteEditedLyrics(run, records);
            await run.device.merge(records);
            run.hold(file);
            await breathe();
        }
    }
}

/** A month at a time, since years of logs would hold up the screen. Every log's day has a record. */
async function readEverything(database: Database): Promise<Library> {
    const { days, logs } = await database.read(['items', 'cards']);
    for (const month of new Set([...days.keys()].map(monthOf))) {
        if (!logs.has(month)) {
            await database.read([logShelf(month)]);
            await breathe();
        }
    }
    return database.read();
}

/** Hashing pauses for the screen after this many records. */
const RECORDS_PER_BREATH = 500;

export async function sendRecords(run: SyncRun): Promise<void> {
    const listed = run.listed.filter((file) => file.kind === 'records');
    const gone = run.gone.map(parseCloudName).filter((file) => file?.kind === 'records');
    let hashed = 0;
    for (const [bucket, records] of bucketsOf(await readEverything(run.device.database))) {
        const { era, device } = run.state;
        const ours = { era, kind: 'records', bucket, device, fingerprint: fingerprint(records) } as const;
        const versions = listed.filter((file) => file.bucket === bucket && run.holds(file));
        const late = listed.some((file) => file.bucket === bucket && !run.holds(file));
        const sent = [...versions, ...(late ? gone.filter((file) => file.bucket === bucket) : [])];
        if (!sent.some((file) => file.fingerprint === ours.fingerprint)) {
            await run.device.cloud.write(cloudName(ours), encodeChange(records));
            run.hold(ours);
        }
        // Only its own older files: another device's may be all that a third can see of those records.
        for (const file of versions.filter((each) => each.fingerprint !== ours.fingerprint && each.device === device)) {
            await run.remove(file);
        }
        hashed += Object.values(records).flat().length;
        if (hashed > RECORDS_PER_BREATH) {
            hashed = 0;
            await breathe();
        }
    }
}
