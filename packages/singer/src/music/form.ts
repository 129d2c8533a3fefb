// The shape of a song: its stanzas, and how many bars each phrase takes.
import { sum } from '../audio/signal';
import { UnsingableError } from '../errors';
import type { Part } from '../types';
import { barSeconds, slotSeconds } from './grid';
import { slotsToFill, type Syllable } from './rhythm';
import type { Style } from './styles';

/** With no syllables, the band plays it alone. */
export interface Phrase {
    part: Part;
    syllables: Syllable[];
}

const STANZA_PHRASES = 4;
const USUAL_SECONDS = 149;
export const LONGEST_SECONDS = 600;
export const TOO_LONG = `These lyrics would take more than ${LONGEST_SECONDS / 60} minutes to sing. Try fewer lines.`;
/** The intro, the ending and its last chord. */
const FRAME_BARS = 5;

/** Tried in order. `room` is a phrase's least sung length against its chanted one, which is slow. */
const PACES = [
    ...[0.95, 0.9, 0.85, 0.8, 0.75, 0.7, 0.65, 0.6].map((room) => ({ room, fewestBars: 2, within: USUAL_SECONDS })),
    { room: 0.85, fewestBars: 2, within: LONGEST_SECONDS },
    { room: 0.75, fewestBars: 1, within: LONGEST_SECONDS },
];

function barsFor({ syllables }: Phrase, pace: (typeof PACES)[number], style: Style): number {
    if (syllables.length === 0) {
        return 1;
    }
    const moving = syllables.slice(0, -1);
    const slots = Math.max(moving.length, (pace.room * sum(moving.map(({ seconds }) => seconds))) / slotSeconds(style));
    let bars = pace.fewestBars;
    while (slotsToFill(bars, style) < slots) {
        bars++;
    }
    return bars;
}

/** Bars for each phrase, at the easiest pace that keeps the song to a usual length. */
export function countBars(phrases: readonly Phrase[], style: Style): number[] {
    for (const pace of PACES) {
        const bars = phrases.map((phrase) => barsFor(phrase, pace, style));
        if ((FRAME_BARS + sum(bars)) * barSeconds(style) <= pace.within) {
            return bars;
        }
    }
    throw new UnsingableError(TOO_LONG);
}

/** Phrase indexes by stanza. A long run of one part, such as a doubled chorus, makes equal stanzas. */
export function groupStanzas(phrases: readonly Phrase[]): number[][] {
    const runs: number[][] = [];
    phrases.forEach(({ part }, index) => {
        if (part !== phrases[index - 1]?.part) {
            runs.push([]);
        }
        runs[runs.length - 1].push(index);
    });
    return runs.flatMap((run) => {
        const count = Math.max(1, Math.floor(run.length / STANZA_PHRASES));
        const edge = (stanza: number) => Math.round((stanza * run.length) / count);
        return Array.from({ length: count }, (_, stanza) => run.slice(edge(stanza), edge(stanza + 1)));
    });
}
