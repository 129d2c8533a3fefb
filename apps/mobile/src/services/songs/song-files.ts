// A song's files on the device. Its package is written last and removed first, so a song with a package is whole.
import { songPackageSchema, type SongPackage } from '@song/core/song/schema';

import { files } from '@/services/files';
import { CLIPS, fileOf, isAudio, LYRICS, songFolder, songPath, SONGS } from '@/services/songs/song-paths';

export interface SongMedia {
    audio: Uint8Array;
    /** A phone picks its decoder by the file's extension. */
    extension: string;
    clips?: Uint8Array;
}

export class DamagedSongError extends Error {
    constructor(cause: unknown) {
        super('This song’s lyrics are damaged on this device.', { cause });
    }
}

export async function readPackage(songId: string): Promise<SongPackage | null> {
    const text = await files.readText(songPath(songId, LYRICS));
    try {
        return text === null ? null : songPackageSchema.parse(JSON.parse(text));
    } catch (error) {
        throw new DamagedSongError(error);
    }
}

/** Replaces the lyrics of a song whose audio is already stored. */
export function writePackage(pack: SongPackage): Promise<void> {
    return files.write(songPath(pack.song.id, LYRICS), JSON.stringify(pack));
}

/** Stores a whole song, or nothing. */
export async function storeSong(pack: SongPackage, { audio, extension, clips }: SongMedia): Promise<void> {
    const songId = pack.song.id;
    await files.remove(songPath(songId, LYRICS));
    try {
        await files.write(songPath(songId, `audio.${extension}`), audio);
        if (clips) {
            await files.write(songPath(songId, CLIPS), clips);
        }
        await writePackage(pack);
    } catch (error) {
        await removeSongFiles(songId);
        throw error;
    }
}

async function audioPath(songId: string): Promise<string | undefined> {
    return (await files.list(songFolder(songId))).find((path) => isAudio(fileOf(path)));
}

export async function audioUri(songId: string): Promise<string | null> {
    const path = await audioPath(songId);
    return path ? files.uri(path) : null;
}

export function clipsUri(songId: string): Promise<string | null> {
    return files.uri(songPath(songId, CLIPS));
}

export async function storedSongIds(): Promise<string[]> {
    return (await files.list(SONGS)).filter((path) => fileOf(path) === LYRICS).map((path) => path.split('/')[1]);
}

/** Leaves the small file of spoken words, which the song's cards go on playing. */
export async function removeSongFiles(songId: string): Promise<void> {
    await files.remove(songPath(songId, LYRICS));
    const path = await audioPath(songId);
    if (path) {
        await files.remove(path);
    }
}

export function removeAllSongFiles(): Promise<void> {
    return files.remove(SONGS);
}
