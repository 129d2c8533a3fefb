// Turns what whisper.cpp returns into timed words and lines, leaving out what Whisper invents over music.
import type { Language } from '../language';
import { searchFold } from '../text/fold';
import { hasWords } from '../text/tokenise';
import type { Span } from '../timeline/span';
import { SECTION_REST_MS, type HeardLine } from './heard-lines';

export const WHISPER_RATE = 16_000;

/** One segment a token. `result` is their joined text, where a letter split over two tokens is still whole. */
export interface Transcript {
    result: string;
    segments: { text: string; t0: number; t1: number }[];
}

interface HeardWord extends Span {
    text: string;
}

/** Without earlier text as a prompt, a mistake or a loop doesn't spread to the next half minute. */
export function whisperOptions(lang: Language) {
    return { language: lang === 'nb' ? 'no' : lang, maxLen: 1, tokenTimestamps: true, maxContext: 0, bestOf: 1 };
}

/** Whisper learned from subtitles, and fills silence with their credits. These are matched without accents. */
const CREDITS =
    /amara\.org|subtit|sous-titr|untertit|sottotitol|legendas? p|ondertitel|undertekst|tekstity|napisy|titulky|felirat|υποτιτλ|субтитр|altyaz|продолжение следует|thanks? (you )?for watching|gracias por ver|suscrib|subscribe|www\./;
const LINE_REST_MS = 700;
const LONGEST_LINE = 9;
const SHORTEST_LINE = 3;
const LONGEST_WORD_MS = 2500;
/** A word or line that comes more often than this in a row is a loop. */
const MOST_REPEATS = 4;
/** Fewer different words than this are noise from an instrumental. */
const FEWEST_WORDS = 8;

function wordsOf({ result, segments }: Transcript, msPerUnit: number): HeardWord[] {
    const words: HeardWord[] = [];
    let open = false;
    for (const { text, t0, t1 } of segments.filter((segment) => segment.text !== '')) {
        if (text.trim() && (!open || /^\s/.test(text))) {
            words.push({ text: '', startMs: t0 * msPerUnit, endMs: t0 * msPerUnit });
        }
        if (text.trim()) {
            const word = words[words.length - 1];
            word.text += text.trim();
            // Punctuation is given the pause after its word.
            word.endMs = hasWords(text) || text.includes('\ufffd') ? t1 * msPerUnit : word.endMs;
        }
        open = !/\s$/.test(text);
    }
    const whole = result.trim().split(/\s+/);
    let earliest = 0;
    return words.map((word, at) => {
        const startMs = (earliest = Math.max(earliest, word.startMs, word.endMs - LONGEST_WORD_MS));
        return {
            text: whole.length === words.length ? whole[at] : word.text,
            startMs,
            endMs: Math.max(startMs, word.endMs),
        };
    });
}

/** Drops `[Music]`, `(guitar solo)`, `*sighs*` and notes. */
function withoutRemarks(words: HeardWord[]): HeardWord[] {
    let remarkLeft = 0;
    return words.flatMap((word) => {
        // A remark that is never closed ends after a line's worth of words.
        remarkLeft = /^[[(*]/.test(word.text) ? LONGEST_LINE : remarkLeft - 1;
        const inRemark = remarkLeft > 0;
        remarkLeft = /.[\])*]\W*$/.test(word.text) ? 0 : remarkLeft;
        const text = word.text.replace(/[♪♫\ufffd"]/g, '');
        return inRemark || !hasWords(text) ? [] : [{ ...word, text }];
    });
}

const keyOf = ({ text }: { text: string }) =>
    searchFold(text)
        .replace(/[\s!-/:-@¡¿…]+/g, ' ')
        .trim();

function withoutLoops<Item extends { text: string }>(items: Item[]): Item[] {
    const keys = items.map(keyOf);
    return items.filter(
        (_, at) => at < MOST_REPEATS || keys.slice(at - MOST_REPEATS, at).some((key) => key !== keys[at]),
    );
}

function breaksBefore(line: HeardWord[], word: HeardWord, lang: Language): boolean {
    const last = line[line.length - 1];
    // Whisper starts a sung line with a capital. German nouns and the English "I" have one anyway.
    const capital = lang !== 'de' && !/^I\b/.test(word.text) && word.text[0] !== word.text[0].toLowerCase();
    const softBreak = /[,;:]$/.test(last.text) || capital;
    return (
        line.length >= LONGEST_LINE ||
        word.startMs - last.endMs > LINE_REST_MS ||
        /[.!?…]$/.test(last.text) ||
        (softBreak && line.length >= SHORTEST_LINE)
    );
}

function lineOf(words: HeardWord[]): Omit<HeardLine, 'opensSection'> {
    let offset = 0;
    const marks = words.map(({ text, startMs, endMs }) => ({
        offset: (offset += text.length + 1) - text.length - 1,
        startMs,
        endMs,
    }));
    return {
        text: words.map(({ text }) => text).join(' '),
        startMs: words[0].startMs,
        endMs: words[words.length - 1].endMs,
        marks,
    };
}

/** Empty when the music has no lyrics. `msPerUnit` is 10 where the engine counts in centiseconds. */
export function linesOfTranscript(
    transcript: Transcript,
    lang: Language,
    msPerUnit: number,
    durationMs: number,
): HeardLine[] {
    const words = withoutLoops(withoutRemarks(wordsOf(transcript, msPerUnit))).filter(
        ({ startMs }) => startMs < durationMs,
    );
    const groups: HeardWord[][] = [];
    for (const word of words) {
        const open = groups.at(-1);
        if (open && !breaksBefore(open, word, lang)) {
            open.push(word);
        } else {
            groups.push([word]);
        }
    }
    const lines = withoutLoops(groups.map(lineOf)).filter(({ text }) => !CREDITS.test(searchFold(text)));
    if (new Set(lines.flatMap((line) => keyOf(line).split(' '))).size < FEWEST_WORDS) {
        return [];
    }
    return lines.map((line, at) => ({
        ...line,
        opensSection: at === 0 || line.startMs - lines[at - 1].endMs > SECTION_REST_MS,
    }));
}
