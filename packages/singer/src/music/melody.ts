// Chooses a phrase's pitches: a seeded contour, pulled onto the scale and, on strong notes, the chord.
import type { Random } from '../random';
import type { Part } from '../types';
import { SLOTS_PER_BEAT } from './grid';

export interface Setting {
    part: Part;
    /** MIDI notes. */
    tonic: number;
    scale: readonly number[];
    /** Pitch classes, by slot from the start of the phrase. */
    chordAt: (slot: number) => readonly number[];
    /** Ends on the tonic. */
    resolves: boolean;
}

/** Semitones above the tonic around which each part moves. The chorus lifts. */
const REGISTER: Record<Part, number> = { verse: 1.5, bridge: 4, chorus: 6 };
const SWEEP_SEMITONES = 3;
const LEAP_COST = 0.35;

/** `slots` holds each note's start, then the last one's end. */
export function choosePitches(slots: readonly number[], setting: Setting, random: Random): number[] {
    const { part, tonic, scale, chordAt, resolves } = setting;
    const phase = 2 * Math.PI * random();
    const turns = 0.6 + 0.9 * random();
    const end = slots[slots.length - 1];
    const contourAt = (slot: number) =>
        tonic + REGISTER[part] + SWEEP_SEMITONES * Math.sin(phase + (2 * Math.PI * turns * slot) / end);

    let previous = contourAt(0);
    return slots.slice(0, -1).map((slot, index) => {
        const last = index === slots.length - 2;
        const length = slots[index + 1] - slot;
        const strong = last || slot % (2 * SLOTS_PER_BEAT) === 0 || length >= SLOTS_PER_BEAT;
        const harmony = last && resolves ? [tonic % 12] : chordAt(last ? end : slot);
        const allowed = strong ? scale.filter((midi) => harmony.includes(midi % 12)) : scale;
        // Quick notes may repeat a pitch; longer ones would rather move.
        const repeatCost = length > 1 ? 0.8 : -0.5;
        const cost = (midi: number) =>
            Math.abs(midi - contourAt(slot)) + (midi === previous ? repeatCost : LEAP_COST * Math.abs(midi - previous));
        previous = allowed.reduce((a, b) => (cost(b) < cost(a) ? b : a));
        return previous;
    });
}
