// MP3 at a constant bit rate, so that a byte offset is a time and seeking needs no index.
import { createMp3Encoder } from 'wasm-media-encoders';

import type { Span } from '../types';
import { SAMPLE_RATE } from './signal';

/** Encoder plus decoder delay. No gapless header is written, so players do not trim it. */
const DELAY_SAMPLES = 1105;

/** Seconds in the samples given to the encoder. */
export interface Interval {
    start: number;
    end: number;
}

export function toDecodedMs(seconds: number): number {
    return Math.round((seconds + DELAY_SAMPLES / SAMPLE_RATE) * 1000);
}

export function toDecodedSpan({ start, end }: Interval): Span {
    return { startMs: toDecodedMs(start), endMs: toDecodedMs(end) };
}

export async function encodeMp3(samples: Float32Array, kilobits: 32 | 48): Promise<Uint8Array> {
    const encoder = await createMp3Encoder();
    encoder.configure({ sampleRate: SAMPLE_RATE, outputSampleRate: SAMPLE_RATE, channels: 1, bitrate: kilobits });
    // Each chunk is copied, because the encoder reuses its output memory.
    const chunks: Uint8Array[] = [];
    for (let at = 0; at < samples.length; at += SAMPLE_RATE) {
        chunks.push(encoder.encode([samples.subarray(at, at + SAMPLE_RATE)]).slice());
    }
    chunks.push(encoder.finalize().slice());
    // Not a pooled Buffer, so that a worker can transfer it.
    return new Uint8Array(Buffer.concat(chunks));
}
