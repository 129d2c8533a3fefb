// Measures chanted speech frame by frame, and finds its vowels.
import FFT from 'fft.js';

import type { Interval } from '../audio/mp3';
import { SAMPLE_RATE, hann, rms, toSamples } from '../audio/signal';
import { holdPoint, isObstruent } from '../speech/ipa';
import type { Chant, Phone } from '../speech/source';

export const FRAME_SECONDS = 0.005;
const FFT_SIZE = 512;
export const BIN_HZ = SAMPLE_RATE / FFT_SIZE;
const WINDOW_PERIODS = 2.5;
/** A consonant is voiced when this share of its power lies under `VOICE_BAR_HZ`. */
const VOICED_SHARE = 0.3;
const VOICE_BAR_HZ = 500;
/** A vowel's phone also spans the silence of a following stop; its body is the part this loud. */
const BODY_SHARE = 0.45;

export interface Frame {
    /** Amplitude by frequency, smoothed so that the speech's own harmonics vanish. */
    envelope: Float32Array;
    level: number;
    voiced: boolean;
    noisy: boolean;
}

export interface Vowel extends Interval {
    /** The instant whose quality is sustained. */
    hold: number;
    level: number;
    stressed: boolean;
}

export function analyseFrames({ samples, hz, phones }: Chant): Frame[] {
    const period = Math.round(SAMPLE_RATE / hz);
    const size = Math.min(FFT_SIZE, Math.round(WINDOW_PERIODS * period));
    const reach = Math.round(hz / BIN_HZ / 2);
    const window = Float64Array.from({ length: size }, (_, i) => hann(i / size));
    const padded = new Float32Array(samples.length + 4 * size);
    padded.set(samples, size);
    const fft = new FFT(FFT_SIZE);
    const input = new Float64Array(FFT_SIZE);
    const spectrum = new Float64Array(2 * FFT_SIZE);

    return Array.from({ length: Math.ceil(samples.length / SAMPLE_RATE / FRAME_SECONDS) + 2 }, (_, index) => {
        const time = index * FRAME_SECONDS;
        const centre = size + toSamples(time);
        for (let i = 0; i < size; i++) {
            input[i] = padded[centre - (size >> 1) + i] * window[i];
        }
        fft.realTransform(spectrum, input);

        const envelope = new Float32Array(FFT_SIZE / 2);
        let lowPower = 0;
        let allPower = 0;
        for (let bin = 0; bin < envelope.length; bin++) {
            let power = 0;
            for (let near = Math.max(0, bin - reach); near <= Math.min(FFT_SIZE / 2, bin + reach); near++) {
                power += spectrum[2 * near] ** 2 + spectrum[2 * near + 1] ** 2;
            }
            envelope[bin] = Math.sqrt(power);
            allPower += power;
            lowPower += bin * BIN_HZ < VOICE_BAR_HZ ? power : 0;
        }
        const phone = phones.find(({ start, end }) => start <= time && time < end);
        const noisy = phone !== undefined && isObstruent(phone.ipa);
        const level = rms(padded.subarray(centre - (period >> 1), centre + (period >> 1)));
        return { envelope, level, noisy, voiced: !noisy || lowPower > VOICED_SHARE * allPower };
    });
}

function measureVowel({ samples, hz }: Chant, phone: Phone): Vowel {
    const levelAt = (time: number) =>
        rms(samples.subarray(Math.max(0, toSamples(time - 0.5 / hz)), toSamples(time + 0.5 / hz)));
    const count = Math.max(1, Math.floor((phone.end - phone.start) / FRAME_SECONDS));
    const levels = Array.from({ length: count }, (_, i) => levelAt(phone.start + i * FRAME_SECONDS));
    const threshold = BODY_SHARE * Math.max(...levels);
    const start = phone.start + FRAME_SECONDS * levels.findIndex((level) => level >= threshold);
    const lastLoud = levels.findLastIndex((level) => level >= threshold);
    const end = Math.min(phone.end, phone.start + FRAME_SECONDS * (lastLoud + 1));
    const hold = start + (end - start) * holdPoint(phone.ipa);
    return { start, end, hold, level: levelAt(hold), stressed: phone.stressed };
}

/** One for each syllable. */
export function findVowels(chant: Chant): Vowel[] {
    return chant.phones
        .filter(({ nucleus, start, end }) => nucleus && end > start)
        .map((phone) => measureVowel(chant, phone));
}
