// Answers what is being sung at a position in a song.
import type { Line, SongPackage, WordToken } from '../song/schema';

export interface Timeline {
    lines: Line[];
    /** Each line's words, in the order of `lines`. */
    words: WordToken[][];
    /** The last line to have started, or -1 before the first. */
    lineAt(ms: number): number;
    /** The place in its line of the word being sung, or -1. */
    wordAt(line: number, ms: number): number;
    /** The words that end after `fromMs` and no later than `toMs`. */
    heardBetween(fromMs: number, toMs: number): WordToken[];
}

/** A word stays lit through a gap this short, so that the highlight doesn't flicker. */
const HOLD_MS = 400;

/** How many of the ascending `times` are at or before `ms`. */
function countUpTo(times: readonly number[], ms: number): number {
    let low = 0;
    let high = times.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (times[middle] <= ms) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

export function createTimeline({ lines, tokens, timing }: Pick<SongPackage, 'lines' | 'tokens' | 'timing'>): Timeline {
    const byLine = new Map<string, WordToken[]>(lines.map((line) => [line.id, []]));
    for (const token of tokens) {
        byLine.get(token.lineId)?.push(token);
    }
    const words = [...byLine.values()];
    const lineStarts = lines.map((line) => line.startMs);
    const wordStarts = words.map((line) => line.map((word) => word.startMs));
    const byEnd = [...tokens].sort((a, b) => a.endMs - b.endMs);
    const ends = byEnd.map((token) => token.endMs);

    return {
        lines,
        words,
        lineAt: (ms) => countUpTo(lineStarts, ms) - 1,
        wordAt(line, ms) {
            if (timing === 'line' || line < 0) {
                return -1;
            }
            const word = countUpTo(wordStarts[line], ms) - 1;
            return word >= 0 && ms < words[line][word].endMs + HOLD_MS ? word : -1;
        },
        heardBetween: (fromMs, toMs) => byEnd.slice(countUpTo(ends, fromMs), countUpTo(ends, toMs)),
    };
}
