// Small tools for sampled sound. Everything is mono, at one rate.

/** Speech holds nothing above 11 kHz, and a small MP3 keeps no more of the band. */
export const SAMPLE_RATE = 22050;

export function toSamples(seconds: number): number {
    return Math.round(seconds * SAMPLE_RATE);
}

export function clamp(value: number, lowest: number, highest: number): number {
    return Math.min(highest, Math.max(lowest, value));
}

export function sum(values: readonly number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

export function fromDecibels(decibels: number): number {
    return 10 ** (decibels / 20);
}

/** Rises from 0 to 1 and falls back as `position` goes from 0 to 1. */
export function hann(position: number): number {
    return 0.5 - 0.5 * Math.cos(2 * Math.PI * position);
}

export function rms(samples: Float32Array): number {
    let power = 0;
    for (let i = 0; i < samples.length; i++) {
        power += samples[i] * samples[i];
    }
    return Math.sqrt(power / Math.max(1, samples.length));
}

/** Piecewise-linear lookup that holds its end values. `xs` must not decrease. */
export function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
    const next = xs.findIndex((value) => value > x);
    if (next <= 0) {
        return ys[next === 0 ? 0 : ys.length - 1];
    }
    const share = (x - xs[next - 1]) / (xs[next] - xs[next - 1]);
    return ys[next - 1] + (ys[next] - ys[next - 1]) * share;
}

/** Added inside feedback loops, where a decay into subnormal numbers would slow the processor. */
export const NOISE_FLOOR = 1e-20;

/** Second-order Butterworth. */
export function highpass(input: Float32Array, hz: number): Float32Array {
    const angle = (2 * Math.PI * hz) / SAMPLE_RATE;
    const alpha = Math.sin(angle) / Math.SQRT2;
    const gain = (1 + Math.cos(angle)) / 2 / (1 + alpha);
    const feedback1 = (-2 * Math.cos(angle)) / (1 + alpha);
    const feedback2 = (1 - alpha) / (1 + alpha);
    const output = new Float32Array(input.length);
    for (let i = 2; i < input.length; i++) {
        const forward = gain * (input[i] - 2 * input[i - 1] + input[i - 2]);
        output[i] = forward - feedback1 * output[i - 1] - feedback2 * output[i - 2] + NOISE_FLOOR;
    }
    return output;
}
