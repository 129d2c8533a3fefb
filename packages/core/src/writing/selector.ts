// Chooses a song's lines from those that a writer proposes, so that the song has the mix that was asked for.
import { meetsMix, sliderRange, type MixRange } from './mix';

export const SECTION_LINES = 4;
export const SONG_LINES = 3 * SECTION_LINES;
/** Nearer than this to the mix asked for, the subject matters more than the last few points. */
const NEAR_ENOUGH = 5;
const BORROWING_PRICE = 3;

export interface Candidate {
    lemmaIds: readonly string[];
    /** The line is about the song's subject. The chorus always is; verses borrow other lines only to meet the mix. */
    onTopic: boolean;
    /** How poorly the line suits the song otherwise, from 0 to 1. */
    misfit: number;
}

export interface Arrangement<T> {
    sections: { kind: 'verse' | 'chorus'; lines: T[] }[];
    mix: number;
}

/** The mix of a changing set of lines. */
function createTally(known: ReadonlySet<string>) {
    const uses = new Map<string, number>();
    let different = 0;
    let unknown = 0;
    return {
        change(line: Candidate, by: 1 | -1) {
            for (const id of line.lemmaIds) {
                const before = uses.get(id) ?? 0;
                uses.set(id, before + by);
                if (before === 0 || before + by === 0) {
                    different += by;
                    unknown += known.has(id) ? 0 : by;
                }
            }
        },
        mix: () => (different === 0 ? 0 : (100 * unknown) / different),
    };
}

const priceOf = (line: Candidate) => line.misfit + (line.onTopic ? 0 : BORROWING_PRICE);

/** Starts from the lines that suit best, then makes the swap that gains most for its price, until near enough. */
function choose<T extends Candidate>(pool: readonly T[], known: ReadonlySet<string>, asked: number, slack: number) {
    const spare = [...pool].sort((a, b) => priceOf(a) - priceOf(b));
    const chosen = spare.splice(0, SONG_LINES);
    const tally = createTally(known);
    chosen.forEach((line) => tally.change(line, 1));
    const miss = () => Math.abs(tally.mix() - asked);

    for (let before = miss(); before > slack; before = miss()) {
        const onTopic = chosen.filter((line) => line.onTopic).length;
        let best = { worth: 0, out: -1, into: -1 };
        chosen.forEach((leaving, out) => {
            tally.change(leaving, -1);
            spare.forEach((entering, into) => {
                if (leaving.onTopic && !entering.onTopic && onTopic <= SECTION_LINES) {
                    return;
                }
                tally.change(entering, 1);
                const worth = (before - miss()) / (1 + Math.max(0, priceOf(entering) - priceOf(leaving)));
                tally.change(entering, -1);
                best = worth > best.worth ? { worth, out, into } : best;
            });
            tally.change(leaving, 1);
        });
        if (best.out < 0) {
            break;
        }
        tally.change(chosen[best.out], -1);
        tally.change(spare[best.into], 1);
        [chosen[best.out], spare[best.into]] = [spare[best.into], chosen[best.out]];
    }
    return { chosen: new Set(chosen), mix: tally.mix() };
}

/** Null when there are too few lines for a song. Lines keep the writer's order, and the first on the topic are the chorus. */
export function arrange<T extends Candidate>(
    pool: readonly T[],
    known: ReadonlySet<string>,
    asked: number,
): Arrangement<T> | null {
    if (pool.length < SONG_LINES || pool.filter((line) => line.onTopic).length < SECTION_LINES) {
        return null;
    }
    const { chosen, mix } = choose(pool, known, asked, NEAR_ENOUGH);
    const lines = pool.filter((line) => chosen.has(line));
    const chorus = lines.filter((line) => line.onTopic).slice(0, SECTION_LINES);
    const verses = lines.filter((line) => !chorus.includes(line));
    // Dealing the lines out in turn gives both verses some of each kind.
    const sections = [0, 1].flatMap((turn): Arrangement<T>['sections'] => [
        { kind: 'verse', lines: verses.filter((_, at) => at % 2 === turn) },
        { kind: 'chorus', lines: chorus },
    ]);
    return { sections, mix };
}

/** Like `arrange`, but null unless the mix is met. It gives up on how well lines suit before it gives up on the mix. */
export function arrangeToMix<T extends Candidate>(pool: readonly T[], known: ReadonlySet<string>, asked: number) {
    const suited = arrange(pool, known, asked);
    if (!suited || meetsMix(suited.mix, asked)) {
        return suited;
    }
    const plain = arrange(ignoringFit(pool), known, asked);
    return plain && meetsMix(plain.mix, asked) ? plain : null;
}

const ignoringFit = <T extends Candidate>(pool: readonly T[]) => pool.map((line) => ({ ...line, misfit: 0 }));

/** The mixes that songs from these lines can have. */
export function reachOf(pool: readonly Candidate[], known: ReadonlySet<string>): MixRange {
    const [lowest, highest] = [0, 100].map((end) => choose(ignoringFit(pool), known, end, NEAR_ENOUGH).mix);
    return sliderRange(Math.min(lowest, highest), Math.max(lowest, highest));
}
