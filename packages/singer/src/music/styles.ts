// What makes each genre: its tempo, harmony, instruments and drums.
import type { Genre } from '@song/core/song/schema';

import type { Part } from '../types';

/** How much of the band plays: 0 in the intro and bridge, 1 in verses, 2 in choruses, 3 in the last one. */
export type Energy = 0 | 1 | 2 | 3;

/** A pattern is one bar of sixteenths: `x` strikes, a digit plays that chord tone, `-` holds, `.` rests. */
interface Layer {
    pattern: string;
    velocity: number;
    /** The lowest energy at which it plays. */
    from: Energy;
}

export interface Instrument extends Layer {
    /** General MIDI, counted from 0. */
    program: number;
    /** The MIDI note above which its chord is voiced. */
    lowest: number;
}

export interface Drum extends Layer {
    key: number;
}

export interface Style {
    bpm: number;
    beatsPerBar: 3 | 4;
    /** The share of a sixteenth by which every second one is late. */
    swing: number;
    mode: 'major' | 'minor';
    /** The singer's lowest key, as a MIDI note. */
    tonic: number;
    /** Progressions to choose from, as scale degrees, one a bar. */
    chords: Record<Part, number[][]>;
    /** Plays the chorus's tune in the intro and the ending. */
    leadProgram: number;
    instruments: Instrument[];
    drumKit: number;
    drums: Drum[];
}

const KICK = 36;
const RIM = 37;
const SNARE = 38;
const CLAP = 39;
const CLOSED_HAT = 42;
const OPEN_HAT = 46;
const RIDE = 51;
const TAMBOURINE = 54;
const BONGO = 60;
const SHAKER = 70;

/** `'1564 1645'` is two progressions of four chords. */
function progressions(text: string): number[][] {
    return text.split(' ').map((degrees) => [...degrees].map(Number));
}

function chords(verse: string, chorus: string, bridge: string): Style['chords'] {
    return { verse: progressions(verse), chorus: progressions(chorus), bridge: progressions(bridge) };
}

export const STYLES: Record<Genre, Style> = {
    pop: {
        bpm: 106,
        beatsPerBar: 4,
        swing: 0,
        mode: 'major',
        tonic: 47,
        chords: chords('1564 1645 6415', '4156 1564 4516', '6425 2645'),
        leadProgram: 11, // vibraphone
        instruments: [
            { program: 0, lowest: 58, pattern: 'x-----x-----x---', velocity: 68, from: 0 }, // piano
            { program: 33, lowest: 31, pattern: '0-----0-0---2-0-', velocity: 88, from: 1 }, // finger bass
            { program: 48, lowest: 64, pattern: 'x---------------', velocity: 52, from: 2 }, // strings
            { program: 27, lowest: 67, pattern: '0-1-2-1-0-1-2-1-', velocity: 54, from: 3 }, // clean guitar
        ],
        drumKit: 0,
        drums: [
            { key: KICK, pattern: 'x.....x.x.......', velocity: 88, from: 1 },
            { key: SNARE, pattern: '....x.......x...', velocity: 62, from: 1 },
            { key: CLOSED_HAT, pattern: 'x.x.x.x.x.x.x.x.', velocity: 50, from: 0 },
            { key: CLAP, pattern: '....x.......x...', velocity: 50, from: 2 },
        ],
    },
    folk: {
        bpm: 98,
        beatsPerBar: 4,
        swing: 0.1,
        mode: 'major',
        tonic: 46,
        chords: chords('1415 1145 1645', '4165 4115 4145', '6415 6345'),
        leadProgram: 73, // flute
        instruments: [
            { program: 25, lowest: 55, pattern: '0-2-1-2-3-2-1-2-', velocity: 72, from: 0 }, // steel guitar
            { program: 32, lowest: 31, pattern: '0-------2-------', velocity: 92, from: 1 }, // upright bass
            { program: 21, lowest: 62, pattern: 'x---------------', velocity: 42, from: 2 }, // accordion
            { program: 105, lowest: 62, pattern: '..x-..x-..x-..x-', velocity: 44, from: 3 }, // banjo
        ],
        drumKit: 40, // brushes
        drums: [
            { key: KICK, pattern: 'x.......x.......', velocity: 74, from: 1 },
            { key: SNARE, pattern: '....x.......x...', velocity: 56, from: 1 },
            { key: SHAKER, pattern: 'x.xxx.xxx.xxx.xx', velocity: 38, from: 2 },
        ],
    },
    rock: {
        bpm: 116,
        beatsPerBar: 4,
        swing: 0,
        mode: 'minor',
        tonic: 47,
        chords: chords('1176 1767 1374', '6371 6737 3716', '4617 4677'),
        leadProgram: 29, // overdriven guitar
        instruments: [
            { program: 28, lowest: 45, pattern: '0-0-2-0-0-0-2-0-', velocity: 80, from: 0 }, // muted guitar
            { program: 34, lowest: 28, pattern: '0-0-0-0-0-0-0-0-', velocity: 88, from: 1 }, // picked bass
            { program: 29, lowest: 45, pattern: 'x-----x---------', velocity: 54, from: 2 }, // overdriven guitar
            { program: 18, lowest: 64, pattern: 'x---------------', velocity: 44, from: 3 }, // rock organ
        ],
        drumKit: 16, // power
        drums: [
            { key: KICK, pattern: 'x.......x.x.....', velocity: 90, from: 0 },
            { key: SNARE, pattern: '....x.......x...', velocity: 68, from: 1 },
            { key: CLOSED_HAT, pattern: 'x.x.x.x.x.x.x.x.', velocity: 52, from: 1 },
            { key: RIDE, pattern: 'x...x...x...x...', velocity: 52, from: 2 },
        ],
    },
    ballad: {
        bpm: 72,
        beatsPerBar: 3,
        swing: 0,
        mode: 'major',
        tonic: 46,
        chords: chords('1345 1625 1364', '4536 4156 4516', '2536 6342'),
        leadProgram: 68, // oboe
        instruments: [
            { program: 0, lowest: 53, pattern: '0-1-2-3-2-1-', velocity: 66, from: 0 }, // piano
            { program: 35, lowest: 31, pattern: '0-----------', velocity: 78, from: 1 }, // fretless bass
            { program: 49, lowest: 62, pattern: 'x-----------', velocity: 56, from: 2 }, // slow strings
            { program: 46, lowest: 70, pattern: '0---2---3---', velocity: 56, from: 3 }, // harp
        ],
        drumKit: 32, // jazz
        drums: [
            { key: KICK, pattern: 'x...........', velocity: 66, from: 1 },
            { key: RIM, pattern: '....x...x...', velocity: 46, from: 2 },
            { key: RIDE, pattern: 'x...x.x.x...', velocity: 40, from: 2 },
        ],
    },
    reggae: {
        bpm: 94,
        beatsPerBar: 4,
        swing: 0.2,
        mode: 'major',
        tonic: 47,
        chords: chords('1212 1414 1625', '4514 1454 4525', '6262 6525'),
        leadProgram: 114, // steel drums
        instruments: [
            { program: 27, lowest: 62, pattern: '..x...x...x...x.', velocity: 74, from: 0 }, // off-beat guitar
            { program: 33, lowest: 29, pattern: '0-.02-..1-0-....', velocity: 96, from: 1 }, // finger bass
            { program: 16, lowest: 55, pattern: '.x.x.x.x.x.x.x.x', velocity: 42, from: 2 }, // drawbar organ
            { program: 61, lowest: 62, pattern: '............x-x.', velocity: 54, from: 3 }, // brass
        ],
        drumKit: 0,
        drums: [
            { key: KICK, pattern: '....x.......x...', velocity: 90, from: 1 },
            { key: RIM, pattern: '....x.......x...', velocity: 68, from: 0 },
            { key: CLOSED_HAT, pattern: 'x.xxx.x.x.xxx.x.', velocity: 46, from: 1 },
            { key: BONGO, pattern: '.......x..x....x', velocity: 52, from: 2 },
        ],
    },
    electronic: {
        bpm: 122,
        beatsPerBar: 4,
        swing: 0,
        mode: 'minor',
        tonic: 48,
        chords: chords('1637 1467 1564', '6713 6417 6751', '4567 4167'),
        leadProgram: 80, // square wave
        instruments: [
            { program: 4, lowest: 60, pattern: 'x-.x-.x-..x-.x-.', velocity: 62, from: 0 }, // electric piano
            { program: 38, lowest: 29, pattern: '..0-..0-..0-..0-', velocity: 92, from: 1 }, // synth bass
            { program: 89, lowest: 60, pattern: 'x---------------', velocity: 60, from: 2 }, // warm pad
            { program: 81, lowest: 72, pattern: '0.2.3.2.0.2.3.1.', velocity: 38, from: 3 }, // sawtooth
        ],
        drumKit: 25, // analogue
        drums: [
            { key: KICK, pattern: 'x...x...x...x...', velocity: 94, from: 1 },
            { key: CLAP, pattern: '....x.......x...', velocity: 56, from: 1 },
            { key: OPEN_HAT, pattern: '..x...x...x...x.', velocity: 42, from: 0 },
            { key: TAMBOURINE, pattern: '.x.x.x.x.x.x.x.x', velocity: 32, from: 2 },
        ],
    },
};
