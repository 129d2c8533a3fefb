// All that the singer asks of a speech engine. A neural voice would implement this and nothing else.
import type { Variant } from '@song/core/language';

/** A word or part of one: letters, marks, digits, apostrophes and hyphens only. */
export interface SpokenWord {
    text: string;
    /** Written with no space after the word before, as `orage` in `l'orage`. */
    joined: boolean;
}

export interface Phone {
    ipa: string;
    /** Seconds into the speech. */
    start: number;
    end: number;
    /** Index into the words that were spoken. */
    word: number;
    /** Carries a syllable, and so a note. */
    nucleus: boolean;
    stressed: boolean;
}

/** Speech on one steady pitch, so that the vocoder needs no pitch tracker. */
export interface Chant {
    samples: Float32Array;
    hz: number;
    phones: Phone[];
}

/** Samples are at `SAMPLE_RATE`. */
export interface SpeechSource {
    chant(words: readonly SpokenWord[], variant: Variant): Promise<Chant>;
    /** Plain, clear speech with its natural intonation. */
    say(words: readonly SpokenWord[], variant: Variant): Promise<Float32Array>;
}
