import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { advance, heardPosition, jumpTo } from './playhead';
import { paddedSpan, parseMediaFragment } from './span';
import { createTimeline } from './timeline';

/** Lines of words, each word given as the gap before it and its length. */
const songs = fc
    .array(fc.array(fc.tuple(fc.nat(900), fc.integer({ min: 1, max: 900 })), { minLength: 1, maxLength: 6 }), {
        minLength: 1,
        maxLength: 8,
    })
    .map((shape) => {
        let at = 0;
        const tokens = [];
        const lines = shape.map((words, index) => {
            const timed = words.map(([gap, length]) => ({
                lineId: `${index}`,
                startMs: (at += gap),
                endMs: (at += length),
            }));
            tokens.push(...timed);
            return { id: `${index}`, startMs: timed[0].startMs, endMs: at };
        });
        return { lines, tokens, timing: 'word', durationMs: at + 100 };
    });

describe('a timeline', () => {
    it('changes line exactly at each line’s start, and lights each word from its start', () => {
        fc.assert(
            fc.property(songs, (song) => {
                const timeline = createTimeline(song);
                song.lines.forEach(({ startMs }, line) => {
                    expect([timeline.lineAt(startMs - 1), timeline.lineAt(startMs)]).toEqual([line - 1, line]);
                    timeline.words[line].forEach((word, index) =>
                        expect(timeline.wordAt(line, word.startMs)).toBe(index),
                    );
                });
            }),
        );
    });

    it('hears every word once, however playback is cut into steps', () => {
        fc.assert(
            fc.property(songs, fc.array(fc.nat(30_000)), (song, cuts) => {
                const timeline = createTimeline(song);
                const stops = [0, ...cuts, 200_000].sort((a, b) => a - b);
                expect(stops.slice(1).flatMap((to, step) => timeline.heardBetween(stops[step], to))).toEqual(
                    song.tokens,
                );
            }),
        );
    });

    it('lights no word when only lines are timed, or long after a word has ended', () => {
        const song = { lines: [{ id: 'a', startMs: 0 }], tokens: [{ lineId: 'a', startMs: 0, endMs: 500 }] };
        expect(createTimeline({ ...song, timing: 'line' }).wordAt(0, 100)).toBe(-1);
        expect(createTimeline({ ...song, timing: 'word' }).wordAt(0, 5000)).toBe(-1);
    });
});

describe('a clip', () => {
    it('holds its whole line, padded by at most 150 and 250 ms, and nothing of its neighbours', () => {
        fc.assert(
            fc.property(songs, ({ lines, durationMs }) => {
                lines.forEach((line, index) => {
                    const clip = paddedSpan(lines, index, durationMs);
                    expect(clip.startMs).toBe(Math.max(line.startMs - 150, lines[index - 1]?.endMs ?? 0));
                    expect(clip.endMs).toBe(Math.min(line.endMs + 250, lines[index + 1]?.startMs ?? durationMs));
                });
            }),
        );
    });

    it('is read from a media fragment', () => {
        expect(parseMediaFragment('/songs/a/clips.mp3?v=1#t=1.2,1.905')).toEqual({ startMs: 1200, endMs: 1905 });
        expect(parseMediaFragment('/songs/a/clips.mp3')).toBeNull();
    });
});

describe('the playhead', () => {
    it('is at 13 s after 8 s at 1×, 4 s at 0.5× and 4 s at 0.75×, and never runs backwards', () => {
        fc.assert(
            fc.property(fc.infiniteStream(fc.integer({ min: -120, max: 0 })), (wobbles) => {
                let head = jumpTo(0, 0);
                let trueMs = 0;
                for (let readAt = 100; readAt <= 16_000; readAt += 100) {
                    const rate = readAt <= 8000 ? 1 : readAt <= 12_000 ? 0.5 : 0.75;
                    trueMs += 100 * rate;
                    const next = advance(head, {
                        positionMs: trueMs + (readAt < 16_000 ? wobbles.next().value : 0),
                        readAt,
                        rate,
                    });
                    expect(next.jumped).toBe(false);
                    expect(next.head.positionMs).toBeGreaterThanOrEqual(head.positionMs);
                    head = next.head;
                }
                expect(head.positionMs).toBe(13_000);
            }),
            { numRuns: 10 },
        );
    });

    it('takes a long stretch in the background as playing, and the same stretch at once as a jump', () => {
        expect(advance(jumpTo(0, 0), { positionMs: 30_000, readAt: 30_000, rate: 1 }).jumped).toBe(false);
        expect(advance(jumpTo(0, 0), { positionMs: 30_000, readAt: 100, rate: 1 }).jumped).toBe(true);
    });

    it('delays the highlight by wall-clock time, but not back past a seek', () => {
        expect(heardPosition({ positionMs: 5000, landedMs: 0, readAt: 0 }, 200, 0.5)).toBe(4900);
        expect(heardPosition(jumpTo(5000, 0), 200, 1)).toBe(5000);
    });
});
