// What the parsers of content files share: their rows, and how they report a fault.
import { splitLines } from './lyrics';

export interface Problem {
    /** From 1; 0 for the file as a whole. */
    line: number;
    word?: string;
    message: string;
}

export interface Row {
    line: number;
    text: string;
    indented: boolean;
}

/** The rows of a content file, without comments and blank lines. */
export function readRows(text: string): Row[] {
    return splitLines(text.normalize('NFC'))
        .map((raw, index) => ({ line: index + 1, text: raw.trim(), indented: /^\s/.test(raw) }))
        .filter((row) => row.text !== '' && !row.text.startsWith('#'));
}

export function describeProblem(file: string, { line, word, message }: Problem): string {
    return `${file}${line > 0 ? `:${line}` : ''}: ${word ? `"${word}" ` : ''}${message}`;
}
