// Turns chanted speech into singing. Voiced sound is rebuilt from harmonics shaped by the speech's
// spectral envelope, which allows any pitch and length; noisy consonants are copied from the speech.
import { SAMPLE_RATE, clamp, hann, highpass, toSamples } from '../audio/signal';
import type { Note } from '../music/compose';
import { seededRandom } from '../random';
import type { Chant } from '../speech/source';
import { BIN_HZ, FRAME_SECONDS, analyseFrames, type Frame } from './analyse';
import { pitchAt } from './pitch';
import { VOWEL_LEVEL, type Warp } from './warp';

const BLOCK = 64;
const MOST_HARMONICS = 96;
const TOP_HZ = 8000;
/** In a voiced consonant, harmonics give the sound below this and the speech gives the hiss above. */
const HISS_FROM_HZ = 2000;
const CONSONANT_GAIN = 1.6;
const BREATH_GAIN = 0.03;
const LOUDEST = 1.3 * VOWEL_LEVEL;
const FADE_SECONDS = 0.02;
const TABLE_SIZE = 8192;
const SINE = Float32Array.from({ length: TABLE_SIZE }, (_, i) => Math.sin((2 * Math.PI * i) / TABLE_SIZE));
/** Spreads the harmonics' phases, or each period would be one sharp click. */
const PHASE_SPREAD = 61;
const GRAIN_WINDOW = Float32Array.from({ length: 2 * BLOCK }, (_, i) => hann(i / (2 * BLOCK)));

function amplitudeAt({ envelope }: Frame, hz: number): number {
    const bin = Math.floor(hz / BIN_HZ);
    return envelope[bin] + (envelope[bin + 1] - envelope[bin]) * (hz / BIN_HZ - bin);
}

/** The harmonics of `hz` at unit level, for a moment `blend` of the way between two frames. */
function shapeHarmonics(before: Frame, after: Frame, blend: number, hz: number): Float32Array {
    const harmonics = new Float32Array(MOST_HARMONICS + 1);
    let power = 1e-12;
    for (let k = 1; k <= MOST_HARMONICS && k * hz < TOP_HZ; k++) {
        harmonics[k] = (1 - blend) * amplitudeAt(before, k * hz) + blend * amplitudeAt(after, k * hz);
        power += harmonics[k] ** 2 / 2;
    }
    const scale = 1 / Math.sqrt(power);
    return harmonics.map((amplitude) => amplitude * scale);
}

/** Adds one sung phrase to `output`. */
export function sing(chant: Chant, notes: readonly Note[], warp: Warp, output: Float32Array): void {
    const frames = analyseFrames(chant);
    const hiss = highpass(chant.samples, HISS_FROM_HZ);
    const noise = seededRandom('breath');
    const last = toSamples(warp.end);
    let previous: Float32Array = new Float32Array(MOST_HARMONICS + 1);
    let phase = 0;

    for (let at = toSamples(warp.start); at < last + BLOCK; at += BLOCK) {
        const time = (at + BLOCK) / SAMPLE_RATE;
        const speechTime = warp.toSpeech(time);
        const index = Math.min(frames.length - 2, Math.floor(speechTime / FRAME_SECONDS));
        const blend = speechTime / FRAME_SECONDS - index;
        const [before, after] = [frames[index], frames[index + 1]];
        const { voiced, noisy } = blend < 0.5 ? before : after;
        const hz = pitchAt(notes, time);
        const fade = clamp((last - at) / toSamples(FADE_SECONDS), 0, 1);
        const spokenLevel = (1 - blend) * before.level + blend * after.level;
        const level = voiced ? fade * Math.min(LOUDEST, spokenLevel * warp.gainAt(time)) : 0;
        const current = shapeHarmonics(before, after, blend, hz).map((amplitude, k) =>
            noisy && k * hz > HISS_FROM_HZ ? 0 : amplitude * level,
        );

        const count = Math.min(MOST_HARMONICS, Math.floor(TOP_HZ / hz));
        for (let i = 0; i < BLOCK; i++) {
            phase = (phase + hz / SAMPLE_RATE) % 1;
            const step = phase * TABLE_SIZE;
            const ramp = i / BLOCK;
            let sample = BREATH_GAIN * level * (1 - phase) * (noise() - 0.5);
            for (let k = 1; k <= count; k++) {
                const amplitude = previous[k] + (current[k] - previous[k]) * ramp;
                sample += amplitude * SINE[(k * step + PHASE_SPREAD * k * k) & (TABLE_SIZE - 1)];
            }
            output[at + i] += sample;
        }
        previous = current;

        if (noisy) {
            const source = voiced ? hiss : chant.samples;
            const from = toSamples(speechTime) - BLOCK;
            for (let i = 0; i < GRAIN_WINDOW.length; i++) {
                output[at + i] += CONSONANT_GAIN * fade * GRAIN_WINDOW[i] * (source[from + i] ?? 0);
            }
        }
    }
}
