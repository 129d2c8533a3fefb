// The calls into eSpeak NG. It is GPL, so this package never leaves the server.
/// <reference path="./espeak-ng.d.ts" />
import init from '@echogarden/espeak-ng-emscripten';
import type { Variant } from '@song/core/language';

import { SAMPLE_RATE, sum } from '../audio/signal';
import { baseLetters } from './ipa';

export interface Manner {
    wordsPerMinute: number;
    /** Percentages. */
    pitch: number;
    range: number;
}

export interface Utterance {
    samples: Float32Array;
    /** Without pauses. Times are in seconds. */
    sounds: { ipa: string; start: number; end: number }[];
}

export interface Engine {
    /** The engine holds one setting at a time, so nothing may be awaited between this and its use. */
    configure(variant: Variant, manner: Manner): void;
    /** `[[ ]]` holds phonemes and `< >` markup, so the text must be cleaned first. */
    synthesize(text: string): Utterance;
    transcribe(word: string, notation: 'ipa' | 'espeak'): string[];
}

const VOICE_NAMES: Partial<Record<Variant, string>> = { en: 'en-us', 'pt-PT': 'pt', 'pt-BR': 'pt-br' };

function toFloats(chunks: readonly Int16Array[]): Float32Array {
    const samples = new Float32Array(sum(chunks.map(({ length }) => length)));
    let at = 0;
    for (const chunk of chunks) {
        for (let i = 0; i < chunk.length; i++) {
            samples[at++] = chunk[i] / 32768;
        }
    }
    return samples;
}

async function startEngine(): Promise<Engine> {
    const module = await init();
    const worker = new module.eSpeakNGWorker();
    return {
        configure(variant, manner) {
            if (worker.set_voice(VOICE_NAMES[variant] ?? variant) !== 0) {
                throw new Error(`eSpeak has no voice for ${variant}.`);
            }
            worker.set_rate(manner.wordsPerMinute);
            worker.set_pitch(manner.pitch);
            worker.set_range(manner.range);
        },

        synthesize(text) {
            const chunks: Int16Array[] = [];
            const marks: { ipa: string; start: number }[] = [];
            worker.synthesize(text, (chunk, events) => {
                chunks.push(chunk);
                for (const event of events.filter(({ type }) => type === 'phoneme')) {
                    marks.push({ ipa: String(event.id), start: event.audio_position / 1000 });
                }
                return false;
            });
            const samples = toFloats(chunks);
            const sounds = marks
                .map((mark, i) => ({ ...mark, end: marks[i + 1]?.start ?? samples.length / SAMPLE_RATE }))
                .filter(({ ipa }) => baseLetters(ipa).length > 0);
            return { samples, sounds };
        },

        transcribe(word, notation) {
            const { ptr } = worker.convert_to_phonemes(word, notation === 'ipa');
            const bytes = module.HEAPU8.subarray(ptr, module.HEAPU8.indexOf(0, ptr));
            return new TextDecoder().decode(bytes).match(/[^_\s:][^_\s]*/g) ?? [];
        },
    };
}

let starting: Promise<Engine> | undefined;

export function loadEngine(): Promise<Engine> {
    starting ??= startEngine();
    return starting;
}
