// Reads `.lrc` lyric files, line-timed or word-timed.
import { sectionLabel, splitLines } from '../text/lyrics';
import { hasWords } from '../text/tokenise';
import { ImportError, MAX_LINE_LENGTH, SECTION_REST_MS, type HeardLine } from './heard-lines';

export const MAX_LRC_BYTES = 200_000;
const MAX_LINES = 1000;
/** A line counts at each of its times. Ten minutes of rap with a translation come to about 30,000. */
const MAX_CHARACTERS = 50_000;
/** Room for a time before every character. */
const LONGEST_TIMED_TEXT = MAX_LINE_LENGTH * 12;
/** A line with no stated end stops here, so that its card doesn't play a whole solo. */
const LONGEST_LINE_MS = 10_000;
const LONGEST_WORD_MS = 2000;
/** Two releases of one song differ in length by about this much. */
const OVERRUN_MS = 2000;

const TIME = String.raw`\s*(?:(\d{1,2}):(?=\d\d:\d\d[.,]))?(\d{1,3}):(\d{1,2})(?:[.,:](\d{1,6}))?\s*`;
const LEADING_TIME = new RegExp(String.raw`^\s*\[${TIME}\]`);
const INNER_TIME = new RegExp(String.raw`[<[]${TIME}[>\]]`, 'g');
const OFFSET = /^\s*\[\s*offset\s*:\s*([+-]?\d+)\s*\]/i;

interface Entry {
    startMs: number;
    text: string;
    /** The times between words, from the line's start. */
    stamps: { offset: number; ms: number }[];
}

function millisecondsOf([, hours = '0', minutes, seconds, fraction = '0']: RegExpMatchArray): number {
    return Math.round(((Number(hours) * 60 + Number(minutes)) * 60 + Number(`${seconds}.${fraction}`)) * 1000);
}

function readRow(row: string, number: number): Entry[] {
    const starts: number[] = [];
    let rest = row;
    for (let match = LEADING_TIME.exec(rest); match; match = LEADING_TIME.exec(rest)) {
        starts.push(millisecondsOf(match));
        rest = rest.slice(match[0].length);
    }
    if (starts.length === 0) {
        if (/^\s*\[\d/.test(row)) {
            throw new ImportError(
                `Line ${number} of the lyric file has a time that can’t be read. Write it like [01:23.45].`,
            );
        }
        return [];
    }
    const checkLength = ({ length }: string, most: number) => {
        if (length > most) {
            throw new ImportError(`Line ${number} of the lyric file is longer than ${MAX_LINE_LENGTH} characters.`);
        }
    };
    checkLength(rest, LONGEST_TIMED_TEXT);
    rest = rest.normalize('NFC');
    const stamps: Entry['stamps'] = [];
    let text = '';
    let from = 0;
    const append = (piece: string) => {
        text = (text + piece).replace(/\s+/g, ' ').trimStart();
        checkLength(text, MAX_LINE_LENGTH);
    };
    for (const match of rest.matchAll(INNER_TIME)) {
        append(rest.slice(from, match.index));
        stamps.push({ offset: text.length, ms: millisecondsOf(match) - starts[0] });
        from = match.index + match[0].length;
    }
    append(rest.slice(from));
    return starts.map((startMs) => ({ startMs, text: text.trimEnd(), stamps }));
}

function lineOf({ startMs, text, stamps }: Entry, nextMs: number): Omit<HeardLine, 'opensSection'> {
    const timeOf = (ms: number) => Math.min(nextMs, Math.max(startMs, startMs + ms));
    const all = stamps.length > 0 && stamps[0].offset > 0 ? [{ offset: 0, ms: 0 }, ...stamps] : stamps;
    let earliest = startMs;
    const marks = all.flatMap(({ offset, ms }, at) => {
        const start = (earliest = Math.max(earliest, timeOf(ms)));
        const end = Math.max(start, timeOf(all[at + 1]?.ms ?? ms + LONGEST_WORD_MS));
        return text.slice(offset, all[at + 1]?.offset).trim() ? [{ offset, startMs: start, endMs: end }] : [];
    });
    return { text, startMs, marks, endMs: marks.at(-1)?.endMs ?? timeOf(LONGEST_LINE_MS) };
}

export function parseLrc(file: string, durationMs: number): HeardLine[] {
    if (/[\0\ufffd]/.test(file)) {
        throw new ImportError('The lyric file is not saved as UTF-8. Save it again in that encoding.');
    }
    const rows = splitLines(file);
    const shift = Number(rows.find((row) => OFFSET.test(row))?.match(OFFSET)?.[1] ?? 0);
    const entries = rows.flatMap((row, at) => readRow(row, at + 1)).sort((a, b) => a.startMs - b.startMs);
    if (entries.length > MAX_LINES) {
        throw new ImportError(`The lyric file has more than ${MAX_LINES} lines.`);
    }
    if (entries.reduce((sum, { text }) => sum + text.length, 0) > MAX_CHARACTERS) {
        throw new ImportError(`The lyrics are longer than ${MAX_CHARACTERS.toLocaleString('en')} characters.`);
    }
    const isSung = ({ text }: Entry) => hasWords(text) && !sectionLabel(text);
    if (entries.some((entry) => isSung(entry) && entry.startMs - shift > durationMs + OVERRUN_MS)) {
        throw new ImportError(
            'The lyrics go on past the end of the audio. The lyric file may be for another recording.',
        );
    }

    const lines: HeardLine[] = [];
    const shifted = (ms: number) => Math.min(durationMs, Math.max(0, ms - shift));
    let previous: Entry | undefined;
    for (const entry of entries.filter(isSung)) {
        const last = lines.at(-1);
        // A second text at the same time is the line's translation.
        if (last && previous?.startMs === entry.startMs) {
            last.translation = entry.text === last.text ? last.translation : entry.text;
            continue;
        }
        const nextMs = entries.find(({ startMs }) => startMs > entry.startMs)?.startMs ?? Infinity;
        const startMs = shifted(entry.startMs);
        const line = lineOf({ ...entry, startMs }, shifted(nextMs));
        lines.push({ ...line, opensSection: !last || startMs - last.endMs > SECTION_REST_MS });
        previous = entry;
    }
    if (lines.length === 0) {
        throw new ImportError('The lyric file has no timed lines. Each should start with a time, like [01:23.45].');
    }
    return lines;
}
