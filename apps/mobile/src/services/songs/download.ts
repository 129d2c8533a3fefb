// Brings a song onto the device, whole or not at all.
import type { Language } from '@song/core/language';
import { songPackageSchema, type SongPackage } from '@song/core/song/schema';

import { fetchBytes, fetchJson, type CallOptions } from '@/services/api/client';
import { bundledSample, readSample } from '@/services/songs/samples';
import { storeSong, writePackage, type SongMedia } from '@/services/songs/song-files';

/** The server sings a starter song the first time that anyone opens it. */
const SINGING_WAIT_MS = 90_000;
/** How much of the progress ring each part fills. */
const SHARES = { lyrics: 0.1, audio: 0.75, clips: 0.15 };

export interface Download {
    songId: string;
    native: Language;
    /** The learner's own songs are served only to their session. */
    signedIn: boolean;
    /** The song as it is on the device, in another native language. */
    stored: SongPackage | null;
    signal?: AbortSignal;
    onProgress?: (share: number) => void;
}

/** Two renderings of a song differ in their timings. With the same ones, the stored audio still fits. */
function fitsAudioOf(pack: SongPackage, stored: SongPackage | null): boolean {
    const timings = ({ tokens, lemmas }: SongPackage) =>
        String([tokens.map(({ surface, startMs }) => surface + startMs), lemmas.map(({ ttsUri }) => ttsUri)]);
    return stored !== null && timings(pack) === timings(stored);
}

async function fetchSong({
    songId,
    native,
    signedIn,
    stored,
    signal,
    onProgress,
}: Download): Promise<[SongPackage, SongMedia | null]> {
    const part = (before: number, share: number): CallOptions => ({
        signedIn,
        signal,
        onProgress: (done) => onProgress?.(before + done * share),
    });
    const path = `/songs/${encodeURIComponent(songId)}/package?native=${native}`;
    const pack = await fetchJson(path, songPackageSchema, { ...part(0, SHARES.lyrics), timeoutMs: SINGING_WAIT_MS });
    if (!pack.audioUrl) {
        throw new Error('This song has no audio to download.');
    }
    if (fitsAudioOf(pack, stored)) {
        return [pack, null];
    }
    const audio = await fetchBytes(pack.audioUrl, part(SHARES.lyrics, SHARES.audio));
    const clips = pack.clipsUrl ? await fetchBytes(pack.clipsUrl, part(1 - SHARES.clips, SHARES.clips)) : undefined;
    return [pack, { audio, clips, extension: 'mp3' }];
}

export async function downloadSong(download: Download): Promise<SongPackage> {
    const sample = bundledSample(download.songId);
    const [pack, media] = sample ? await readSample(sample, download.native) : await fetchSong(download);
    await (media && !fitsAudioOf(pack, download.stored) ? storeSong(pack, media) : writePackage(pack));
    return pack;
}
