// Imported lyrics before lookup, and how they become a song package.
import { levelOfSentences } from '../lexicon/level';
import type { Lexicon, Word } from '../lexicon/types';
import { assemblePackage, type TimedWord } from '../song/assemble';
import type { Song, SongPackage } from '../song/schema';
import type { Span } from '../timeline/span';

/** Its message is written for the learner. */
export class ImportError extends Error {}

/** The time of the text from `offset` to the next mark. */
export interface Mark extends Span {
    offset: number;
}

export interface HeardLine extends Span {
    text: string;
    translation?: string;
    opensSection: boolean;
    /** Empty when only the line is timed. */
    marks: Mark[];
    /** An edited line keeps its id, which cards refer to. */
    id?: string;
}

export const MAX_LINE_LENGTH = 300;
/** A rest this long opens a new section. */
export const SECTION_REST_MS = 4000;

/** Words under one mark, such as `l'` and `orage`, share its time by their lengths. */
function timeWords(words: Word[], { marks, text, startMs, endMs }: HeardLine): TimedWord[] {
    return words.map((word) => {
        const at = Math.max(0, marks.filter(({ offset }) => offset < word.offset + word.surface.length).length - 1);
        const mark = marks[at];
        if (!mark) {
            return { ...word, startMs, endMs };
        }
        const sharing = words.filter(
            ({ offset, surface }) =>
                offset + surface.length > (at === 0 ? 0 : mark.offset) &&
                offset < (marks[at + 1]?.offset ?? text.length),
        );
        const lengthOf = (some: Word[]) => some.reduce((sum, { surface }) => sum + surface.length, 0);
        const timeAfter = (count: number) =>
            mark.startMs + ((mark.endMs - mark.startMs) * lengthOf(sharing.slice(0, count))) / lengthOf(sharing);
        const place = sharing.indexOf(word);
        // A word timed by its syllables starts at the first of them.
        const first = marks.find(({ offset }) => offset >= word.offset && offset < mark.offset);
        return { ...word, startMs: first?.startMs ?? timeAfter(place), endMs: timeAfter(place + 1) };
    });
}

export type ImportedSong = Omit<Song, 'lemmaIds' | 'level'>;

export function packageHeardLines(song: ImportedSong, heard: HeardLine[], lexicon: Lexicon): SongPackage {
    const lines = heard.map((line) => ({ ...line, words: timeWords(lexicon.lookUpLine(line.text), line) }));
    const pack = assemblePackage({
        song: { ...song, level: levelOfSentences(lines.map(({ words }) => words))?.level ?? 'A1' },
        native: lexicon.native,
        timing: heard.some(({ marks }) => marks.length > 0) ? 'word' : 'line',
        audioUrl: null,
        clipsUrl: null,
        lines,
    });
    const ids = new Map(pack.lines.map(({ id }, at) => [id, heard[at].id ?? id]));
    const keptId = (id: string) => ids.get(id) ?? id;
    return {
        ...pack,
        lines: pack.lines.map((line) => ({ ...line, id: keptId(line.id) })),
        tokens: pack.tokens.map((token) => ({
            ...token,
            id: `${keptId(token.lineId)}:${token.index}`,
            lineId: keptId(token.lineId),
        })),
    };
}
