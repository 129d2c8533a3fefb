// Correcting an imported song's lyrics. Words that stay keep their timings, and lines their ids.
import type { Lexicon } from '../lexicon/types';
import type { SongPackage } from '../song/schema';
import { searchFold } from '../text/fold';
import { createTimeline } from '../timeline/timeline';
import { ImportError, MAX_LINE_LENGTH, packageHeardLines, type HeardLine, type Mark } from './heard-lines';

function heardLinesOf(pack: SongPackage): HeardLine[] {
    const { words } = createTimeline(pack);
    return pack.lines.map((line, at) => ({
        ...line,
        translation: line.glossed ? undefined : line.translation,
        marks:
            pack.timing === 'word' ? words[at].map(({ offset, startMs, endMs }) => ({ offset, startMs, endMs })) : [],
    }));
}

/** For each new word, its place among the old ones or -1: their longest common subsequence. */
function matchWords(old: string[], next: string[]): number[] {
    const common = Array.from({ length: old.length + 1 }, () => new Array<number>(next.length + 1).fill(0));
    for (let i = old.length - 1; i >= 0; i--) {
        for (let j = next.length - 1; j >= 0; j--) {
            common[i][j] = old[i] === next[j] ? common[i + 1][j + 1] + 1 : Math.max(common[i + 1][j], common[i][j + 1]);
        }
    }
    let i = 0;
    return next.map((word, j) => {
        while (i < old.length && old[i] !== word && common[i + 1][j] > common[i][j + 1]) {
            i++;
        }
        return old[i] === word ? i++ : -1;
    });
}

/** A run of new words takes, as one mark, the time between the words that stayed. */
function remark(line: HeardLine, text: string, lexicon: Lexicon): Mark[] {
    const [before, after] = [line.text, text].map((each) => lexicon.lookUpLine(each));
    const [old, next] = [before, after].map((words) => words.map(({ surface }) => searchFold(surface)));
    const kept = matchWords(old, next).map((at) => line.marks.find(({ offset }) => offset === before[at]?.offset));
    return after.flatMap(({ offset }, at) => {
        const mark = kept[at];
        if (mark || (at > 0 && !kept[at - 1])) {
            return mark ? [{ ...mark, offset }] : [];
        }
        const endMs = kept.slice(at).find(Boolean)?.startMs ?? line.endMs;
        return [{ offset, startMs: Math.min(endMs, kept[at - 1]?.endMs ?? line.startMs), endMs }];
    });
}

const tidy = (text: string) => text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** An empty translation brings back the word-by-word gloss. */
export function editLine(
    pack: SongPackage,
    lineId: string,
    edit: { text: string; translation: string },
    lexicon: Lexicon,
): SongPackage {
    const [text, translation] = [tidy(edit.text), tidy(edit.translation)];
    if (Math.max(text.length, translation.length) > MAX_LINE_LENGTH) {
        throw new ImportError(`A line can be at most ${MAX_LINE_LENGTH} characters long.`);
    }
    if (lexicon.lookUpLine(text).length === 0) {
        throw new ImportError('A line needs at least one word. To remove it, choose Delete line.');
    }
    const edited = (line: HeardLine) => ({
        ...line,
        text,
        translation,
        marks: line.marks.length > 0 ? remark(line, text, lexicon) : [],
    });
    return packageHeardLines(
        pack.song,
        heardLinesOf(pack).map((line) => (line.id === lineId ? edited(line) : line)),
        lexicon,
    );
}

export function deleteLine(pack: SongPackage, lineId: string, lexicon: Lexicon): SongPackage {
    if (pack.lines.length === 1) {
        throw new ImportError('A song needs at least one line. To remove the song, delete it from Home.');
    }
    return packageHeardLines(
        pack.song,
        heardLinesOf(pack).filter(({ id }) => id !== lineId),
        lexicon,
    );
}

/** Looks every word up again, for another native language. Translations that the learner wrote stay. */
export function glossAgain(pack: SongPackage, lexicon: Lexicon): SongPackage {
    return packageHeardLines(pack.song, heardLinesOf(pack), lexicon);
}
