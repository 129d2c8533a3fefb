// Carries the audio, spoken words and lyrics of the learner's own songs.
import type { SongRecord } from '@song/core/records/schema';
import { songPackageSchema } from '@song/core/song/schema';
import { cloudName, type CloudFile } from '@song/core/sync/cloud-file';

import { CLIPS, fileOf, isAudio, LYRICS, songFolder, songPath } from '@/services/songs/song-paths';
import type { SyncRun } from '@/services/sync/sync-run';

type SongFile = Extract<CloudFile, { kind: 'song' }>;

const INCOMING = 'sync/incoming';

function isWhole({ file, size }: SongFile, bytes: Uint8Array): boolean {
    try {
        return (
            bytes.length === size &&
            (file !== LYRICS || songPackageSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes))).success)
        );
    } catch {
        return false;
    }
}

async function receive(run: SyncRun, file: SongFile): Promise<void> {
    const { cloud, files } = run.device;
    // Writing the file first gives its folder and its address.
    await files.write(INCOMING, '');
    const uri = await files.uri(INCOMING);
    await files.remove(INCOMING);
    const bytes = uri && (await cloud.download(cloudName(file), uri)) ? await files.readBytes(INCOMING) : null;
    await files.remove(INCOMING);
    if (!bytes) {
        run.waiting++;
    } else if (isWhole(file, bytes)) {
        await files.write(songPath(file.songId, file.file), bytes);
        run.hold(file);
    } else {
        await run.foundDamaged(file);
    }
}

async function send(run: SyncRun, file: Omit<SongFile, 'size'>): Promise<void> {
    const { cloud, files } = run.device;
    const path = songPath(file.songId, file.file);
    const [bytes, uri] = [await files.readBytes(path), await files.uri(path)];
    if (bytes && uri) {
        const sized = { ...file, size: bytes.length };
        await cloud.upload(cloudName(sized), uri);
        run.hold(sized);
    }
}

async function syncSong(
    run: SyncRun,
    { id: songId, packageUpdatedAt }: SongRecord,
    inCloud: SongFile[],
): Promise<void> {
    const local = async () => (await run.device.files.list(songFolder(songId))).map(fileOf);
    const versionOf = (file: string) => (file === LYRICS ? (packageUpdatedAt ?? 0) : 0);
    const current = inCloud.filter(({ file, version }) => version === versionOf(file));
    const wanted = current.filter((file) => !run.holds(file));

    const here = await local();
    for (const file of wanted.filter((each) => each.file !== LYRICS && !here.includes(each.file))) {
        await receive(run, file);
    }
    // The lyrics come last: a song that has them counts as whole.
    const lyrics = wanted.find(({ file }) => file === LYRICS);
    if (lyrics && (!here.includes(LYRICS) || run.staleLyrics.has(songId)) && (await local()).some(isAudio)) {
        await receive(run, lyrics);
        if (run.holds(lyrics)) {
            run.staleLyrics.delete(songId);
        }
    }

    if (here.includes(LYRICS) && !run.staleLyrics.has(songId)) {
        for (const file of here.filter((name) => !current.some((each) => each.file === name))) {
            await send(run, { era: run.state.era, kind: 'song', songId, version: versionOf(file), file });
        }
        for (const file of inCloud.filter((each) => each.version < versionOf(each.file))) {
            await run.remove(file);
        }
    }
}

export async function syncSongs(run: SyncRun): Promise<void> {
    const listed = run.listed.filter((file) => file.kind === 'song');
    for (const song of (await run.device.database.read()).songs.values()) {
        const inCloud = listed.filter(({ songId }) => songId === song.id);
        if (song.deletedAt === null) {
            await syncSong(run, song, inCloud);
            continue;
        }
        for (const file of inCloud) {
            await run.remove(file);
        }
        // The spoken words stay, for the song's cards.
        for (const path of (await run.device.files.list(songFolder(song.id))).filter(
            (each) => fileOf(each) !== CLIPS,
        )) {
            await run.device.files.remove(path);
        }
    }
}
