// Parses the text files that starter songs are written in. docs/content.md describes the format.
import { z } from 'zod';

import type { Language } from '../language';
import { type Gloss, isProblem, listedForm, parseGloss } from '../lexicon/written';
import { type Problem, readRows, type Row } from '../text/content-file';
import { foldForm } from '../text/fold';
import { type LyricLine, SECTION_KINDS, type SectionKind } from '../text/lyrics';
import { type Token, tokenise } from '../text/tokenise';
import { genreSchema, levelSchema, type PartOfSpeech } from './schema';

export interface GlossedWord extends Token {
    lemma: string;
    pos: PartOfSpeech;
    senseId: string;
    /** The line of the file that holds the gloss. */
    glossLine: number;
}

export interface SongFileLine extends LyricLine {
    line: number;
    words: GlossedWord[];
}

export interface SongFile {
    title: string;
    /** In sung order, with the chorus written out each time. */
    lines: SongFileLine[];
    /** A song with problems is incomplete: its unglossed words are missing from `lines`. */
    problems: Problem[];
}

const songInfoSchema = z.object({
    level: levelSchema,
    genre: genreSchema,
    sample: z.stringbool().default(false),
});

export type SongInfo = z.infer<typeof songInfoSchema>;

interface FormGloss extends Gloss {
    forms: { form: string; occurrence: number | null }[];
}

interface Section {
    kind: SectionKind;
    line: number;
    rows: (Row & { glosses: FormGloss[] })[];
}

/** Reads a song's song.txt, and throws if a field is missing or wrong. */
export function parseSongInfo(text: string): SongInfo {
    const fields = readRows(text).map((row) => row.text.split(':').map((part) => part.trim()));
    const info = songInfoSchema.safeParse(Object.fromEntries(fields));
    if (!info.success) {
        throw new Error(info.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
    }
    return info.data;
}

function parseFormGloss({ line, text }: Row, lang: Language): FormGloss | Problem {
    const [left, right] = text.split('=');
    if (right === undefined) {
        return { line, word: text, message: 'should read: form = lemma, UPOS, sense id' };
    }
    const gloss = parseGloss(right, line, lang, /[\s,;]+/);
    if (isProblem(gloss)) {
        return gloss;
    }
    if (gloss.meanings.length > 1) {
        return { line, word: left.trim(), message: 'takes one sense: the one it has in the line' };
    }
    const forms = left.split('+').map((part) => {
        const [form, occurrence] = part.split('#');
        return { form: listedForm(form, lang), occurrence: occurrence === undefined ? null : Number(occurrence) };
    });
    return { ...gloss, forms };
}

function readStructure(text: string, lang: Language, problems: Problem[]) {
    const sections: Section[] = [];
    const glossary = new Map<string, FormGloss>();
    let title = '';
    let inGlossary = false;
    for (const row of readRows(text)) {
        const { line } = row;
        const header = /^\[(.*)\]$/.exec(row.text)?.[1];
        const kind = SECTION_KINDS.find((name) => name === header);
        const section: Section | undefined = sections[sections.length - 1];
        if (kind) {
            sections.push({ kind, line, rows: [] });
            inGlossary = false;
        } else if (header === 'words') {
            inGlossary = true;
        } else if (header !== undefined) {
            problems.push({ line, word: row.text, message: 'is not [verse], [chorus], [bridge] or [words]' });
        } else if (!section && row.text.startsWith('title:')) {
            title = row.text.slice('title:'.length).trim();
        } else if (!section || (!inGlossary && row.indented && section.rows.length === 0)) {
            problems.push({ line, word: row.text, message: 'belongs to no line or section' });
        } else if (!inGlossary && !row.indented) {
            section.rows.push({ ...row, glosses: [] });
        } else {
            const gloss = parseFormGloss(row, lang);
            if (isProblem(gloss)) {
                problems.push(gloss);
            } else if (!inGlossary) {
                section.rows[section.rows.length - 1].glosses.push(gloss);
            } else if (gloss.forms.length > 1 || gloss.forms[0].occurrence !== null) {
                problems.push({ line, word: gloss.lemma, message: 'uses + or #, so it goes under its line' });
            } else if (glossary.has(gloss.forms[0].form)) {
                problems.push({ line, word: gloss.forms[0].form, message: 'is glossed twice' });
            } else {
                glossary.set(gloss.forms[0].form, gloss);
            }
        }
    }
    return { title, sections, glossary };
}

/** A lone form glosses all its occurrences; each part of `a + b` takes one, after the part before it if it can. */
function placeGlosses(glosses: FormGloss[], forms: string[], problems: Problem[]): Map<number, FormGloss> {
    const placed = new Map<number, FormGloss>();
    for (const gloss of glosses) {
        let previous = -1;
        for (const { form, occurrence } of gloss.forms) {
            const all = forms.flatMap((each, index) => (each === form ? [index] : []));
            const named = occurrence === null ? all : all.filter((_, index) => index + 1 === occurrence);
            const free = occurrence === null ? named.filter((index) => !placed.has(index)) : named;
            if (free.length === 0) {
                const message = named.length > 0 ? 'is glossed twice in this line' : 'is not in the line above';
                problems.push({ line: gloss.line, word: form, message });
            } else if (gloss.forms.length === 1) {
                free.forEach((index) => placed.set(index, gloss));
            } else {
                previous = free.find((index) => index > previous) ?? free[0];
                placed.set(previous, gloss);
            }
        }
    }
    return placed;
}

function glossLine(
    row: Section['rows'][number],
    glossary: Map<string, FormGloss>,
    lang: Language,
    problems: Problem[],
) {
    const local = new Set(row.glosses.flatMap((gloss) => gloss.forms.map(({ form }) => form)));
    const tokens = tokenise(row.text, lang, (form) => local.has(form) || glossary.has(form));
    const forms = tokens.map(({ surface }) => foldForm(surface, lang));
    const placed = placeGlosses(row.glosses, forms, problems);
    return tokens.flatMap((token, index): GlossedWord[] => {
        const gloss = placed.get(index) ?? glossary.get(forms[index]);
        if (!gloss) {
            problems.push({ line: row.line, word: token.surface, message: 'has no gloss' });
            return [];
        }
        return [{ ...token, lemma: gloss.lemma, pos: gloss.pos, senseId: gloss.meanings[0], glossLine: gloss.line }];
    });
}

export function parseSongFile(text: string, lang: Language): SongFile {
    const problems: Problem[] = [];
    const { title, sections, glossary } = readStructure(text, lang, problems);
    if (title === '') {
        problems.push({ line: 0, message: 'has no title' });
    }
    let chorus: SongFileLine[] = [];
    const lines = sections.flatMap(({ kind, line, rows }) => {
        const own = rows.map((row, index) => ({
            line: row.line,
            text: row.text,
            section: kind,
            opensSection: index === 0,
            words: glossLine(row, glossary, lang, problems),
        }));
        if (kind === 'chorus' && chorus.length === 0) {
            chorus = own;
        }
        const sung = kind === 'chorus' && own.length === 0 ? chorus : own;
        if (sung.length === 0) {
            problems.push({ line, word: `[${kind}]`, message: 'has no lines' });
        }
        return sung;
    });
    return { title, lines, problems };
}
