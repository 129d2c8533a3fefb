import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mixOf, mixWithin, sliderRange } from './mix';
import { arrange, arrangeToMix, reachOf, SECTION_LINES, SONG_LINES } from './selector';
import { topicOf } from './topics';

const lemma = fc.nat(60).map(String);
const line = fc.record({
    lemmaIds: fc.array(lemma, { minLength: 1, maxLength: 7 }),
    onTopic: fc.boolean(),
    misfit: fc.nat(10).map((tenths) => tenths / 10),
});
const pool = fc.array(line, { minLength: 8, maxLength: 40, size: 'max' });
const known = fc.uniqueArray(lemma, { maxLength: 50, size: 'max' }).map((ids) => new Set(ids));

/** Lines of three words of their own, `k…` known and `n…` new. */
const linesOf = (prefix: string, count: number, onTopic: boolean) =>
    Array.from({ length: count }, (_, at) => ({
        lemmaIds: ['a', 'b', 'c'].map((word) => `${prefix}${onTopic}${at}${word}`),
        onTopic,
        misfit: 0,
    }));

describe('the selector', () => {
    it('arranges different lines around a returning chorus on the topic, and states their true mix', () => {
        fc.assert(
            fc.property(pool, known, fc.nat(100), (lines, words, asked) => {
                const song = arrange(lines, words, asked);
                const enough =
                    lines.length >= SONG_LINES && lines.filter(({ onTopic }) => onTopic).length >= SECTION_LINES;
                expect(song !== null).toBe(enough);
                if (!song) {
                    return;
                }
                const sung = song.sections.flatMap((section) => section.lines);
                expect(song.sections.map(({ kind, lines }) => `${kind} ${lines.length}`)).toEqual([
                    'verse 4',
                    'chorus 4',
                    'verse 4',
                    'chorus 4',
                ]);
                expect(new Set(sung).size).toBe(SONG_LINES);
                expect(song.sections[1].lines.every(({ onTopic }) => onTopic)).toBe(true);
                expect(song.mix).toBeCloseTo(
                    mixOf(
                        sung.flatMap(({ lemmaIds }) => lemmaIds),
                        words,
                    ),
                );
            }),
        );
    });

    it('meets the mix within 10 points, or gives no song', () => {
        fc.assert(
            fc.property(
                pool,
                known,
                fc.nat(100),
                (lines, words, asked) => Math.abs((arrangeToMix(lines, words, asked)?.mix ?? asked) - asked) <= 10,
            ),
        );
    });

    it('borrows from other topics only as the mix demands', () => {
        const lines = [...linesOf('n', 12, true), ...linesOf('k', 12, false)];
        const words = new Set(linesOf('k', 12, false).flatMap(({ lemmaIds }) => lemmaIds));
        const borrowed = (asked: number) =>
            arrangeToMix(lines, words, asked)
                ?.sections.flatMap((section) => section.lines)
                .filter(({ onTopic }) => !onTopic).length;
        expect([100, 75, 35, 0].map(borrowed)).toEqual([0, 3, 8, undefined]);
        expect(reachOf(lines, words)).toEqual({ min: 30, max: 100 });
        expect(reachOf(lines, new Set())).toEqual({ min: 100, max: 100 });
    });
});

it('starts the slider inside the range in reach', () => {
    expect(sliderRange(8, 72)).toEqual({ min: 0, max: 75 });
    expect([
        mixWithin({ min: 0, max: 75 }, null),
        mixWithin({ min: 90, max: 100 }, null),
        mixWithin({ min: 0, max: 75 }, 100),
    ]).toEqual([25, 90, 75]);
});

it('finds the topic with the most clues, or the first mentioned', () => {
    expect(topicOf(['train', 'to', 'the', 'sea'])).toBe('sea');
    expect(topicOf(['train', 'beach'])).toBe('travel');
    expect(topicOf(['constructor', 'of', 'nothing'])).toBeNull();
});
