// Hears the lyrics of a recording, on the device.
import type { HeardLine } from '@song/core/import/heard-lines';
import { WHISPER_RATE } from '@song/core/import/transcript';
import type { Language } from '@song/core/language';

export interface Transcription {
    audioUri: string;
    modelUri: string;
    lang: Language;
    durationMs: number;
    signal: AbortSignal;
    /** From 0 to 1. */
    onProgress: (share: number) => void;
}

export interface Transcriber {
    /** Resolves with no lines for an instrumental. Rejects at once when `signal` aborts. */
    transcribe(job: Transcription): Promise<HeardLine[]>;
}

interface Decoded {
    numberOfChannels: number;
    length: number;
    getChannelData(channel: number): Float32Array;
}

/** Mixing pauses for the screen after each stretch of this many samples. */
const STRETCH = 20 * WHISPER_RATE;

/** Averages the channels into `mono`, whose full scale is `peak`. */
export async function mixDown<Samples extends Float32Array | Int16Array>(
    audio: Decoded,
    mono: Samples,
    peak: number,
): Promise<Samples> {
    const channels = Array.from({ length: audio.numberOfChannels }, (_, channel) => audio.getChannelData(channel));
    for (let at = 0; at < audio.length; at++) {
        let sum = 0;
        for (const channel of channels) {
            sum += channel[at];
        }
        mono[at] = Math.max(-1, Math.min(1, sum / channels.length)) * peak;
        if (at % STRETCH === 0) {
            await new Promise((resolve) => setTimeout(resolve));
        }
    }
    return mono;
}
