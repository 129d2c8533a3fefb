// Checks a picked file before any slow work: its kind, size and length, and that this device can play it.
import { ImportError } from '@song/core/import/heard-lines';
import type { DocumentPickerAsset } from 'expo-document-picker';

import { closePlayer, openPlayer } from '@/services/audio/sound';
import { readPicked } from '@/services/files/picked';

export const MAX_AUDIO_MEGABYTES = 120;
export const MAX_AUDIO_MINUTES = 10;
/** An encoder pads a recording by a few frames. */
const PADDING_MS = 500;
/** The extension to store each kind of file under. */
const EXTENSIONS: Record<string, string | undefined> = {
    mp3: 'mp3',
    m4a: 'm4a',
    mp4: 'm4a',
    wav: 'wav',
    flac: 'flac',
    ogg: 'ogg',
    oga: 'ogg',
    opus: 'ogg',
};
/** The sample formats of FairPlay, Common Encryption and Audible. */
const PROTECTED = /drms|enca|aavd/;

export interface InspectedAudio {
    title: string;
    extension: string;
    durationMs: number;
    bytes: Uint8Array;
    uri: string;
}

export async function inspectAudio(picked: DocumentPickerAsset): Promise<InspectedAudio> {
    const refuse = (cause: string) => new ImportError(`“${picked.name}” ${cause}`);
    const checkLength = (ms: number) => {
        if (ms > MAX_AUDIO_MINUTES * 60_000 + PADDING_MS) {
            throw refuse(`is longer than ${MAX_AUDIO_MINUTES} minutes.`);
        }
    };
    if ((picked.size ?? 0) > MAX_AUDIO_MEGABYTES * 1e6) {
        throw refuse(`is larger than ${MAX_AUDIO_MEGABYTES} MB.`);
    }
    const bytes = await readPicked(picked).catch(() => {
        throw refuse('could not be opened. Check that this app may read it.');
    });
    const [{ fileTypeFromBuffer }, { parseBuffer }] = await Promise.all([
        import('file-type'),
        import('music-metadata'),
    ]);
    // An MP3 whose tag misstates its own length is not recognised, and plays all the same.
    const tagged = String.fromCharCode(...bytes.subarray(0, 3)) === 'ID3';
    const extension = EXTENSIONS[(await fileTypeFromBuffer(bytes).catch(() => null))?.ext ?? (tagged ? 'mp3' : '')];
    // The tag reader's own detection fails under Metro, so it is told the kind by a name.
    const tags = await parseBuffer(bytes, { path: `song.${extension}` }, { skipCovers: true }).catch(() => null);
    if (/\.(m4p|aax)$/i.test(picked.name) || PROTECTED.test(tags?.format.codec ?? '')) {
        throw refuse('is copy-protected, so it can’t be imported.');
    }
    if (!extension) {
        throw refuse('is not MP3, M4A, WAV, FLAC or Ogg audio, or is damaged.');
    }
    checkLength((tags?.format.duration ?? 0) * 1000);

    const player = await openPlayer(picked.uri);
    const durationMs = Math.round((player?.duration || tags?.format.duration || 0) * 1000);
    if (player) {
        closePlayer(player);
    }
    if (!player || durationMs === 0) {
        throw refuse('is damaged, or is a kind of audio that this device can’t play.');
    }
    checkLength(durationMs);
    const title = tags?.common.title?.trim() || picked.name.replace(/\.\w+$/, '').replaceAll('_', ' ');
    return { title: title.normalize('NFC').slice(0, 200), extension, durationMs, bytes, uri: picked.uri };
}
