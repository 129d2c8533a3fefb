import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GENRES } from '@song/core/song/schema';

import type { Part } from '../types';
import { arrange } from './arrange';
import { compose } from './compose';
import type { Phrase } from './form';
import { slotsPerBar } from './grid';
import { STYLES } from './styles';

function stanza(part: Part, syllableCount = 9): Phrase[] {
    const syllables = Array.from({ length: syllableCount }, (_, i) => ({ stressed: i % 2 === 0, seconds: 0.23 }));
    return Array.from({ length: 4 }, () => ({ part, syllables }));
}

const FORM: Part[] = ['verse', 'chorus', 'verse', 'chorus', 'bridge', 'chorus'];
const SONG = FORM.flatMap((part) => stanza(part));

function tuneOf(score: ReturnType<typeof compose>, stanzaIndex: number): number[] {
    const phrases = score.phrases.slice(4 * stanzaIndex, 4 * stanzaIndex + 4);
    return phrases.flatMap(({ notes }) => notes.map(({ midi }) => midi));
}

const mean = (values: number[]) => values.reduce((a, b) => a + b) / values.length;

describe.each(GENRES)('a %s song', (genre) => {
    const style = STYLES[genre];

    it('brings the chorus back with its tune, above the verse', () => {
        for (let seed = 0; seed < 10; seed++) {
            const score = compose(SONG, style, seed);
            expect(tuneOf(score, 3)).toEqual(tuneOf(score, 1));
            expect(tuneOf(score, 5)).toEqual(tuneOf(score, 1));
            expect(mean(tuneOf(score, 1))).toBeGreaterThan(mean(tuneOf(score, 0)) + 1);
        }
    });

    it('has a different tune for each seed, whatever the key', () => {
        const steps = (seed: number) => tuneOf(compose(SONG, style, seed), 1).map((midi, _, all) => midi - all[0]);
        expect(new Set([1, 2, 3, 4, 5, 6].map((seed) => steps(seed).join())).size).toBe(6);
    });

    it('lasts 1 to 2.5 minutes, with an intro and an ending', () => {
        for (const syllableCount of [4, 10, 16]) {
            const phrases = FORM.flatMap((part) => stanza(part, syllableCount));
            const score = compose(phrases, style, 1);
            expect(score.seconds).toBeGreaterThan(60);
            expect(score.seconds).toBeLessThan(150);
            expect(score.phrases[0].start).toBeGreaterThan(3);
            expect(score.seconds - score.phrases[23].end).toBeGreaterThan(3);
        }
    });

    it('plays every instrument and drum, in patterns one bar long', () => {
        for (const { pattern } of [...style.instruments, ...style.drums]) {
            expect(pattern).toHaveLength(slotsPerBar(style));
        }
        for (const { notes } of arrange(compose(SONG, style, 1), style)) {
            expect(notes.length).toBeGreaterThan(0);
            expect(notes.filter(({ midi, start, end }) => !Number.isInteger(midi) || end <= start)).toEqual([]);
        }
    });
});

it('gives any syllables one note each, in order and inside their bars', () => {
    const syllable = fc.record({ stressed: fc.boolean(), seconds: fc.double({ min: 0.01, max: 1, noNaN: true }) });
    const phrase = fc.record({
        part: fc.constantFrom<Part>('verse', 'chorus', 'bridge'),
        syllables: fc.array(syllable, { minLength: 1, maxLength: 40, size: 'max' }),
    });
    const song = fc.array(phrase, { minLength: 1, maxLength: 5 });
    fc.assert(
        fc.property(song, fc.constantFrom(...GENRES), fc.integer(), (phrases, genre, seed) => {
            compose(phrases, STYLES[genre], seed).phrases.forEach(({ start, end, notes }, index) => {
                expect(notes).toHaveLength(phrases[index].syllables.length);
                const times = [start, ...notes.flatMap((note) => [note.start, note.end]), end];
                expect(times).toEqual(times.toSorted((a, b) => a - b));
            });
        }),
    );
});
