// Knows where lines and words are on screen, for scrolling to a line and for selecting by drag.

export interface Point {
    x: number;
    y: number;
}

interface Measurable {
    getBoundingClientRect(): { left: number; right: number; top: number; bottom: number };
}

/** A row below counts as further off than any word in the finger's own row. */
const ROW_WEIGHT = 100;

function nearest(nodes: Map<number, Measurable> | undefined, { x, y }: Point): { index: number; distance: number } {
    let best = { index: -1, distance: Infinity };
    nodes?.forEach((node, index) => {
        const { left, right, top, bottom } = node.getBoundingClientRect();
        const distance = Math.max(left - x, x - right, 0) + ROW_WEIGHT * Math.max(top - y, y - bottom, 0);
        if (distance < best.distance) {
            best = { index, distance };
        }
    });
    return best;
}

function track(nodes: Map<number, Measurable>, index: number, node: Measurable | null): void {
    if (node) {
        nodes.set(index, node);
    } else {
        nodes.delete(index);
    }
}

export class LyricLayout {
    private lines = new Map<number, Measurable>();
    private words = new Map<number, Map<number, Measurable>>();

    placeLine(line: number, node: Measurable | null): void {
        track(this.lines, line, node);
    }

    placeWord(line: number, word: number, node: Measurable | null): void {
        const words = this.words.get(line) ?? new Map<number, Measurable>();
        this.words.set(line, words);
        track(words, word, node);
    }

    /** How far a line is below the top of the first, or null if it isn't drawn yet. */
    offsetOf(line: number): number | null {
        const first = this.lines.get(0);
        const node = this.lines.get(line);
        return first && node ? node.getBoundingClientRect().top - first.getBoundingClientRect().top : null;
    }

    lineAt(point: Point): number {
        const { index, distance } = nearest(this.lines, point);
        return distance === 0 ? index : -1;
    }

    /** The word of a line that is nearest to a point, or -1 if it has none. */
    wordNear(line: number, point: Point): number {
        return nearest(this.words.get(line), point).index;
    }
}
