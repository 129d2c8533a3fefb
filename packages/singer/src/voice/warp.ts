// Matches moments of the song to moments of the speech. Each vowel starts on its note and takes up
// the slack, while consonants keep close to their spoken length and borrow from the note before.
import { clamp, interpolate } from '../audio/signal';
import type { Note } from '../music/compose';
import type { Chant } from '../speech/source';
import type { Vowel } from './analyse';

export interface Warp {
    /** Song time. */
    start: number;
    end: number;
    toSpeech(songTime: number): number;
    toSong(speechTime: number): number;
    /** Evens out the vowels' levels. */
    gainAt(songTime: number): number;
}

export const VOWEL_LEVEL = 0.1;
const UNSTRESSED_LEVEL = 0.85;
const LONGEST_LEAD_IN_SECONDS = 0.3;
const MOST_CONSONANT_STRETCH = 1.15;
const MOST_CONSONANT_SHARE = 0.6;
const CONSONANT_GIVE = 0.4;
const MOST_GLIDE_STRETCH = 1.3;
/** The share of a vowel, around its hold point, that is drawn out to fill the note. */
const SUSTAINED_SHARE = 0.4;

export function planWarp({ phones }: Chant, vowels: readonly Vowel[], notes: readonly Note[]): Warp {
    const from = phones[0].start;
    const to = phones[phones.length - 1].end;
    const song = [notes[0].start - Math.min(LONGEST_LEAD_IN_SECONDS, vowels[0].start - from)];
    const speech = [from];
    const gainTimes: number[] = [];
    const gains: number[] = [];

    vowels.forEach((vowel, i) => {
        const note = notes[i];
        const next = vowels[i + 1]?.start ?? to;
        const stretch = (note.end - note.start) / (next - vowel.start);
        const consonants = next - vowel.end;
        // In a short note the vowel gives way sooner than the consonants do, but keeps enough to carry the pitch.
        const kept = consonants * Math.min(MOST_CONSONANT_STRETCH, Math.max(stretch, stretch ** CONSONANT_GIVE));
        const end = note.end - Math.min(kept, MOST_CONSONANT_SHARE * (note.end - note.start));
        const glideStretch = Math.min((end - note.start) / (vowel.end - vowel.start), MOST_GLIDE_STRETCH);
        const glideIn = (1 - SUSTAINED_SHARE) * (vowel.hold - vowel.start);
        const glideOut = (1 - SUSTAINED_SHARE) * (vowel.end - vowel.hold);
        song.push(note.start, note.start + glideIn * glideStretch, end - glideOut * glideStretch, end);
        speech.push(vowel.start, vowel.start + glideIn, vowel.end - glideOut, vowel.end);

        const gain = clamp((VOWEL_LEVEL * (vowel.stressed ? 1 : UNSTRESSED_LEVEL)) / vowel.level, 0.4, 3);
        gainTimes.push(note.start, end);
        gains.push(gain, 0.9 * gain);
    });
    song.push(notes[notes.length - 1].end);
    speech.push(to);

    return {
        start: song[0],
        end: song[song.length - 1],
        toSpeech: (time) => interpolate(song, speech, time),
        toSong: (time) => interpolate(speech, song, time),
        gainAt: (time) => interpolate(gainTimes, gains, time),
    };
}
