// Syllables in, a score out: chords for every bar and a note for every syllable.
import { Chord, Key, Note as Pitch } from 'tonal';

import type { Interval } from '../audio/mp3';
import { pick, seededRandom } from '../random';
import type { Part } from '../types';
import { countBars, groupStanzas, type Phrase } from './form';
import { barSeconds, slotsPerBar, timeOfSlot } from './grid';
import { choosePitches } from './melody';
import { placeSyllables } from './rhythm';
import type { Energy, Style } from './styles';

export interface Note extends Interval {
    midi: number;
}

export interface Bar {
    /** Pitch classes: root, third, fifth. */
    chord: number[];
    energy: Energy;
}

export interface Score {
    /** The last bar is one held chord. */
    bars: Bar[];
    /** The bars and notes of each phrase given. */
    phrases: (Interval & { notes: Note[] })[];
    /** The instrumental tune of the intro and the ending. */
    lead: Note[];
    seconds: number;
}

const KEYS_TO_CHOOSE = [0, 1, 2];
/** A stanza's tunes go A B A C. */
const TUNE_ORDER = ['A', 'B', 'A', 'C'];
const PART_ENERGY: Record<Part, Energy> = { bridge: 0, verse: 1, chorus: 2 };
const HOOK_BARS = 2;
const HOOK_OCTAVES_UP = 1;
const RING_OUT_SECONDS = 0.5;

function chooseKey(style: Style, seed: number) {
    const tonic = style.tonic + pick(KEYS_TO_CHOOSE, seededRandom(seed, 'key'));
    const name = Pitch.pitchClass(Pitch.fromMidi(tonic));
    const key = style.mode === 'minor' ? Key.minorKey(name).natural : Key.majorKey(name);
    const classes = key.scale.map((note) => Pitch.chroma(note));
    return {
        tonic,
        scale: Array.from({ length: 18 }, (_, i) => tonic - 5 + i).filter((midi) => classes.includes(midi % 12)),
        chordOn: (degree: number) => Chord.get(key.triads[degree - 1]).notes.map((note) => Pitch.chroma(note)),
    };
}

/** A phrase's music depends only on its words and its place in the stanza, so a chorus returns unchanged. */
function writePhrase(phrase: Phrase, bars: number, place: number, resolves: boolean, style: Style, seed: number) {
    const { part, syllables } = phrase;
    const { tonic, scale, chordOn } = chooseKey(style, seed);
    const progression = pick(style.chords[part], seededRandom(seed, part, 'chords'));
    const pair = resolves ? [style.mode === 'minor' ? 7 : 5, 1] : progression.slice((place % 2) * 2);
    const chords = Array.from({ length: bars }, (_, bar) => chordOn(pair[2 * (bar + 1) > bars ? 1 : 0]));
    if (syllables.length === 0) {
        return { chords, slots: [], pitches: [] };
    }
    const tune = TUNE_ORDER[place % TUNE_ORDER.length];
    const slots = placeSyllables(syllables, bars, style, seededRandom(seed, part, tune, 'rhythm'));
    const chordAt = (slot: number) => chords[Math.floor(slot / slotsPerBar(style))];
    const setting = { part, tonic, scale, chordAt, resolves };
    return { chords, slots, pitches: choosePitches(slots, setting, seededRandom(seed, part, tune, 'pitches')) };
}

/** At least one phrase must have syllables. */
export function compose(phrases: readonly Phrase[], style: Style, seed: number): Score {
    const barCounts = countBars(phrases, style);
    const bars: Bar[] = [];
    const append = ({ chords, slots, pitches }: ReturnType<typeof writePhrase>, energy: Energy) => {
        const first = bars.length * slotsPerBar(style);
        const at = (slot: number) => timeOfSlot(first + slot, style);
        bars.push(...chords.map((chord) => ({ chord, energy })));
        const notes = pitches.map((midi, i) => ({ midi, start: at(slots[i]), end: at(slots[i + 1]) }));
        return { start: at(0), end: bars.length * barSeconds(style), notes };
    };

    const sung = phrases.filter(({ syllables }) => syllables.length > 0);
    const { part, syllables } = sung.find((phrase) => phrase.part === 'chorus') ?? sung[0];
    const hook = { part, syllables: syllables.slice(0, slotsPerBar(style) * 0.75) };
    const intro = append(writePhrase(hook, HOOK_BARS, 0, false, style, seed), 0);

    const stanzas = groupStanzas(phrases);
    const choruses = stanzas.filter(([first]) => phrases[first].part === 'chorus');
    const written = stanzas.flatMap((stanza) =>
        stanza.map((index, place) => {
            const phrase = phrases[index];
            const resolves = place === stanza.length - 1 && phrase.part !== 'bridge';
            const climax = choruses.length > 1 && stanza === choruses.at(-1);
            const music = writePhrase(phrase, barCounts[index], place, resolves, style, seed);
            return append(music, climax ? 3 : PART_ENERGY[phrase.part]);
        }),
    );

    const ending = append(writePhrase(hook, HOOK_BARS, 0, true, style, seed), 1);
    bars.push({ chord: chooseKey(style, seed).chordOn(1), energy: 2 });
    const lead = [...intro.notes, ...ending.notes].map((note) => ({ ...note, midi: note.midi + 12 * HOOK_OCTAVES_UP }));
    return { bars, phrases: written, lead, seconds: bars.length * barSeconds(style) + RING_OUT_SECONDS };
}
