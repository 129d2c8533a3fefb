// Cuts a line, as written, into the groups that may wrap: each holds words and the punctuation that clings to them.
import type { WordToken } from '@song/core/song/schema';

export interface Piece {
    text: string;
    /** The word's place in the line, or null for punctuation. */
    word: number | null;
}

export function lineChunks(text: string, words: readonly Pick<WordToken, 'offset' | 'surface'>[]): Piece[][] {
    const chunks: Piece[][] = [[]];
    const append = (piece: Piece) => chunks[chunks.length - 1].push(piece);

    function appendGap(gap: string) {
        gap.split(/\s+/).forEach((marks, index) => {
            if (index > 0) {
                chunks.push([]);
            }
            if (marks) {
                append({ text: marks, word: null });
            }
        });
    }

    let end = 0;
    words.forEach(({ offset, surface }, word) => {
        appendGap(text.slice(end, offset));
        append({ text: surface, word });
        end = offset + surface.length;
    });
    appendGap(text.slice(end));
    return chunks.filter((chunk) => chunk.length > 0);
}
