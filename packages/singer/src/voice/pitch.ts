// The sung pitch from moment to moment: a glide into each note, and vibrato on the long ones.
import { Midi } from 'tonal';

import { clamp, hann } from '../audio/signal';
import type { Note } from '../music/compose';

const GLIDE_SECONDS = 0.06;
/** The glide mostly lies in the consonants, so that the vowel starts in tune. */
const GLIDE_LEAD_SECONDS = 0.05;
const SCOOP_SEMITONES = 0.7;
const VIBRATO = { hz: 5.5, semitones: 0.25, afterSeconds: 0.25, fadeSeconds: 0.3 };
const DRIFT_SEMITONES = 0.03;

export function pitchAt(notes: readonly Note[], time: number): number {
    const index = Math.max(
        0,
        notes.findLastIndex(({ start }) => start - GLIDE_LEAD_SECONDS <= time),
    );
    const { midi, start } = notes[index];
    const age = time - start;
    const from = notes[index - 1]?.midi ?? midi - SCOOP_SEMITONES;
    const glide = hann(clamp((age + GLIDE_LEAD_SECONDS) / GLIDE_SECONDS, 0, 1) / 2);
    const depth = VIBRATO.semitones * clamp((age - VIBRATO.afterSeconds) / VIBRATO.fadeSeconds, 0, 1);
    const vibrato = depth * Math.sin(2 * Math.PI * VIBRATO.hz * age);
    const drift = DRIFT_SEMITONES * (Math.sin(7.3 * time) + Math.sin(19.1 * time));
    return Midi.midiToFreq(from + (midi - from) * glide + vibrato + drift);
}
