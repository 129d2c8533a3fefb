// Splits a line into its tap targets. Offsets point into the line as it was written.
import type { Language } from '../language';
import { foldForm } from './fold';

export interface Token {
    surface: string;
    offset: number;
}

/** Says whether a folded form with an apostrophe, a hyphen or a comma in it is an entry of its own. */
export type IsEntry = (form: string) => boolean;

const LETTER = '0-9A-Za-zªºÀ-ÖØ-öø-\\u024f\\u0386\\u0388-\\u03ff\\u0400-\\u0481\\u048a-\\u052f\\u1e00-\\u1fbc';
const PIECE = `[${LETTER}][${LETTER}\\u0300-\\u036f\\u00ad\\u200c\\u200d\\u2060]*`;
const APOSTROPHES = "'’‘ʼ`´";
const JOINERS = `${APOSTROPHES}\u2010\u2011-`;
const PIECES = new RegExp(PIECE, 'g');
const ANY_WORD = new RegExp(`[${LETTER}]`);
/** Here an apostrophe ends an elided word (l'orage); elsewhere it sits inside one (foto's, сім'я). */
const ELIDING: Language[] = ['fr', 'it', 'es', 'pt', 'ro', 'el'];
const MOST_PIECES = 5;

interface Span {
    start: number;
    end: number;
}

export function hasWords(text: string): boolean {
    return ANY_WORD.test(text);
}

function isOneOf(characters: string, line: string, at: number): boolean {
    return at >= 0 && at < line.length && characters.includes(line[at]);
}

function findPieces(line: string): Span[] {
    const pieces: Span[] = [];
    PIECES.lastIndex = 0;
    for (let match = PIECES.exec(line); match; match = PIECES.exec(line)) {
        pieces.push({ start: match.index, end: PIECES.lastIndex });
    }
    return pieces;
}

/** A whole entry comes first and its parts second: `arc-en-ciel` is one target, `vois-tu` two. */
export function tokenise(line: string, lang: Language, isEntry: IsEntry = () => false): Token[] {
    const pieces = findPieces(line);
    const elides = ELIDING.includes(lang);
    // Greek writes one word with a comma in it: ό,τι.
    const joiners = lang === 'el' ? `${JOINERS},` : JOINERS;
    const isListed = (start: number, end: number) => isEntry(foldForm(line.slice(start, end), lang));
    const joinsNext = (at: number) =>
        pieces[at + 1]?.start === pieces[at].end + 1 && isOneOf(joiners, line, pieces[at].end);

    function lastPieceOf(first: number): number {
        let reach = first;
        while (reach - first < MOST_PIECES - 1 && joinsNext(reach)) {
            reach++;
        }
        for (let last = reach; last > first; last--) {
            if (isListed(pieces[first].start, pieces[last].end)) {
                return last;
            }
        }
        let last = first;
        while (
            !elides &&
            last < reach &&
            isOneOf(APOSTROPHES, line, pieces[last].end) &&
            !isListed(pieces[first].start, pieces[last].end + 1)
        ) {
            last++;
        }
        return last;
    }

    const tokens: Token[] = [];
    let taken = 0;
    for (let first = 0; first < pieces.length; first++) {
        let { start } = pieces[first];
        first = lastPieceOf(first);
        let { end } = pieces[first];
        if (isOneOf(APOSTROPHES, line, end) && ((elides && joinsNext(first)) || isListed(start, end + 1))) {
            end++;
        }
        if (start > taken && isOneOf(APOSTROPHES, line, start - 1) && isListed(start - 1, end)) {
            start--;
        }
        tokens.push({ surface: line.slice(start, end), offset: start });
        taken = end;
    }
    return tokens;
}
