// The shared sense table: one row a sense, with its word in all 20 languages.
import { type Language, LANGUAGES } from '../language';
import type { PartOfSpeech } from '../song/schema';
import { type Problem, readRows } from '../text/content-file';

export interface Sense {
    id: string;
    line: number;
    words: Record<Language, string>;
}

export type SenseTable = ReadonlyMap<string, Sense>;

const CLASSES: Record<string, PartOfSpeech> = {
    n: 'NOUN',
    v: 'VERB',
    adj: 'ADJ',
    adv: 'ADV',
    pron: 'PRON',
    det: 'DET',
    prep: 'ADP',
    conj: 'CCONJ',
    num: 'NUM',
    part: 'PART',
    intj: 'INTJ',
    name: 'PROPN',
};
const SENSE_ID = new RegExp(`^[^\\s.:|,;]+\\.(${Object.keys(CLASSES).join('|')})(:[^\\s:|,;]+)?$`);

export function isSenseId(text: string): boolean {
    return SENSE_ID.test(text);
}

export function sensePartOfSpeech(id: string): PartOfSpeech {
    return CLASSES[SENSE_ID.exec(id)?.[1] ?? ''] ?? 'X';
}

export function parseSenses(text: string): { senses: Sense[]; problems: Problem[] } {
    const senses: Sense[] = [];
    const problems: Problem[] = [];
    for (const { line, text: row } of readRows(text)) {
        const [id, ...cells] = row.split('|').map((cell) => cell.trim());
        if (!isSenseId(id)) {
            problems.push({ line, word: id, message: 'is not a sense id such as house.n or know.v:person' });
        } else if (cells.length !== LANGUAGES.length || cells.includes('')) {
            const filled = cells.filter(Boolean).length;
            problems.push({ line, word: id, message: `has ${filled} words, and needs one in each of 20 languages` });
        } else {
            const words = Object.fromEntries(LANGUAGES.map((lang, index) => [lang, cells[index]]));
            senses.push({ id, line, words: words as Sense['words'] });
        }
    }
    return { senses, problems };
}

/** Where an id is defined twice, the first row stands. */
export function senseTable(senses: Sense[]): SenseTable {
    const table = new Map<string, Sense>();
    senses.forEach((sense) => table.set(sense.id, table.get(sense.id) ?? sense));
    return table;
}

/** A meaning's first sense, and then what another word or expression in its line means: `reason; på grund af = because of`. */
export function withAside(meaning: string | null, other: { lemma: string; meaning: string | null }): string | null {
    const [first] = meaning?.split('; ') ?? [];
    const [aside] = other.meaning?.split('; ') ?? [];
    if (!aside || aside === first) {
        return meaning;
    }
    return [...(first ? [first] : []), `${other.lemma} = ${aside}`].join('; ');
}

/** The dictionary words in a cell, without its notes or asides. A cell that only explains has none. Greek ό,τι is one word. */
export function headwordsOf(cell: string): string[] {
    return cell
        .replace(/\([^)]*\)/g, '')
        .replace(/(^|;)[^;]* = .*/, '')
        .split(/;|,(?!τι)/)
        .map((word) => word.trim())
        .filter(Boolean);
}
