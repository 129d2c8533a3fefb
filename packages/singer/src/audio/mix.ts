// Balances the voice and the band. Words come first: the band steps back while they are sung.
import { NOISE_FLOOR, SAMPLE_RATE, fromDecibels, highpass, rms, toSamples } from './signal';
import type { Interval } from './mp3';

/** The band's level against the voice's, before it steps back. */
const BAND_DB = -8;
const DUCK_DB = -8;
/** Below this the band masks no speech, so bass and kick drum keep their level. */
const SPEECH_FROM_HZ = 220;
const DUCK_ATTACK_SECONDS = 0.06;
const DUCK_RELEASE_SECONDS = 0.25;
const REVERB_GAIN = 0.04;
const VOICE_IN_REVERB = 0.25;
const TARGET_RMS = fromDecibels(-18);
const CEILING = 0.85;
const LIMITER_RELEASE = 0.9994;
const FADE_OUT_SECONDS = 1.2;

/** Schroeder's reverb: damped combs in parallel, then all-passes in series. */
function reverberate(input: Float32Array): Float32Array {
    const output = new Float32Array(input.length);
    const preDelay = toSamples(0.025);
    for (const size of [563, 641, 709, 757, 809, 887]) {
        const loop = new Float32Array(size);
        let damped = 0;
        for (let i = preDelay; i < input.length; i++) {
            const at = i % size;
            output[i] += loop[at];
            damped += 0.7 * (loop[at] - damped);
            loop[at] = input[i - preDelay] + 0.78 * damped + NOISE_FLOOR;
        }
    }
    for (const size of [277, 167, 113]) {
        const loop = new Float32Array(size);
        for (let i = 0; i < output.length; i++) {
            const at = i % size;
            const delayed = loop[at];
            loop[at] = output[i] + 0.5 * delayed;
            output[i] = delayed - 0.5 * loop[at];
        }
    }
    return output;
}

/** 1 during the phrases and 0 between them, with ramps that lie outside the phrases. */
function duckingCurve(phrases: readonly Interval[], length: number): Float32Array {
    const curve = new Float32Array(length);
    const attack = toSamples(DUCK_ATTACK_SECONDS);
    const release = toSamples(DUCK_RELEASE_SECONDS);
    for (const phrase of phrases) {
        const from = Math.max(0, toSamples(phrase.start) - attack);
        const to = Math.min(length, toSamples(phrase.end) + release);
        for (let i = from; i < to; i++) {
            curve[i] = Math.max(curve[i], Math.min(1, (i - from) / attack, (to - i) / release));
        }
    }
    return curve;
}

/** Brings the sound to the common loudness in place, holding its peaks under the ceiling. */
export function normalise(samples: Float32Array, level: number): Float32Array {
    const gain = level > 0 ? TARGET_RMS / level : 0;
    let peak = 0;
    for (let i = 0; i < samples.length; i++) {
        peak = Math.max(peak * LIMITER_RELEASE, gain * Math.abs(samples[i]), CEILING);
        samples[i] *= (gain * CEILING) / peak;
    }
    return samples;
}

/** The level of the parts that hold sound, whatever the silence around them. */
export function levelWithin(samples: Float32Array, parts: readonly Interval[]): number {
    let power = 0;
    let count = 0;
    for (const { start, end } of parts) {
        const part = samples.subarray(toSamples(start), toSamples(end));
        power += rms(part) ** 2 * part.length;
        count += part.length;
    }
    return Math.sqrt(power / Math.max(1, count));
}

export function mix(voice: Float32Array, band: Float32Array, phrases: readonly Interval[]): Float32Array {
    const bandGain = (levelWithin(voice, phrases) / rms(band)) * fromDecibels(BAND_DB);
    const ducking = duckingCurve(phrases, voice.length);
    const cut = 1 - fromDecibels(DUCK_DB);
    const smoothing = 1 - Math.exp((-2 * Math.PI * SPEECH_FROM_HZ) / SAMPLE_RATE);
    const output = new Float32Array(voice.length);
    let low = 0;
    for (let i = 0; i < output.length; i++) {
        low += smoothing * (band[i] - low) + NOISE_FLOOR;
        output[i] = bandGain * (band[i] - cut * ducking[i] * (band[i] - low));
    }

    const send = output.map((sample, i) => sample + VOICE_IN_REVERB * voice[i]);
    const room = reverberate(highpass(send, 300));
    const fadeOut = toSamples(FADE_OUT_SECONDS);
    for (let i = 0; i < output.length; i++) {
        output[i] = (output[i] + voice[i] + REVERB_GAIN * room[i]) * Math.min(1, (output.length - i) / fadeOut);
    }
    return normalise(output, levelWithin(output, phrases));
}
