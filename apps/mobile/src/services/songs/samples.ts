// The sample songs, one a language, which ship inside the app and need no server.
import type { Language } from '@song/core/language';
import { sampleSchema, unfoldSample } from '@song/core/song/sample';
import type { Song, SongPackage } from '@song/core/song/schema';

import { SAMPLES } from '@/assets/samples';
import { readAsset } from '@/services/files/assets';
import type { SongMedia } from '@/services/songs/song-files';

export interface BundledSample {
    song: Song;
    /** Asset modules, required only when the song is opened. */
    assets: () => { lyrics: number; audio: number; clips: number };
}

export function sampleSongs(lang: Language): Song[] {
    return SAMPLES.map(({ song }) => song).filter((song) => song.lang === lang);
}

export function bundledSample(songId: string): BundledSample | undefined {
    return SAMPLES.find(({ song }) => song.id === songId);
}

export async function readSample(sample: BundledSample, native: Language): Promise<[SongPackage, SongMedia]> {
    const assets = sample.assets();
    const [lyrics, audio, clips] = await Promise.all([assets.lyrics, assets.audio, assets.clips].map(readAsset));
    const pack = unfoldSample(sampleSchema.parse(JSON.parse(new TextDecoder().decode(lyrics))), native);
    return [pack, { audio, clips, extension: 'mp3' }];
}
