// The pack of one language pair: a line of JSON, then the tables whose lengths it gives.
import { z } from 'zod';

import { type Language, languageSchema } from '../language';
import { type MeaningKind, meaningKindSchema, type PartOfSpeech, PARTS_OF_SPEECH } from '../song/schema';
import { foldForm } from '../text/fold';
import { creditSchema } from './credits';
import { type Item, openTable, type Table } from './sorted-table';
import type { Entry } from './types';

/**
 * core:    form → weight, entry (the commonest forms, looked up in one step)
 * forms:   form → weight, part of speech, edit to its lemma
 * plain:   form without accents → form
 * endings: ending → weight, part of speech, edit to its lemma (for forms that no table lists)
 * lemmas:  lemma → entry
 * roots:   derived word → its root
 * expressions: first form → entry, the other forms
 */
const TABLES = ['core', 'forms', 'plain', 'endings', 'lemmas', 'roots', 'expressions'] as const;
const KINDS = meaningKindSchema.options;
const FIRST_LETTER = 'a'.charCodeAt(0);

const headerSchema = z.object({
    lang: languageSchema,
    native: languageSchema,
    version: z.string().regex(/^\w+$/),
    credits: z.array(creditSchema),
    /** What the native language calls a sung syllable such as "la". */
    vocable: z.string().nullable(),
    lengths: z.array(z.int().nonnegative()).length(TABLES.length),
});

export const packInfoSchema = z.object({
    version: headerSchema.shape.version,
    /** Once decompressed. */
    bytes: z.int().positive(),
});

export type PackInfo = z.infer<typeof packInfoSchema>;
export type Pack = Omit<z.infer<typeof headerSchema>, 'lengths'> & Record<(typeof TABLES)[number], Table>;

/** The key of a word in every table but `core`. Russian is mostly written without the dots on ё. */
export function tableKey(text: string, lang: Language): string {
    const form = foldForm(text, lang);
    return lang === 'ru' ? form.replace(/ё/g, 'е') : form;
}

export function encodePack({ core, forms, plain, endings, lemmas, roots, expressions, ...header }: Pack): string {
    const tables = [core, forms, plain, endings, lemmas, roots, expressions].map(({ text }) => text);
    return `${JSON.stringify({ ...header, lengths: tables.map((table) => table.length) })}\n${tables.join('')}`;
}

/** Throws if the text is not a whole pack. */
export function decodePack(text: string): Pack {
    let at = text.indexOf('\n') + 1;
    const { lengths, ...header } = headerSchema.parse(JSON.parse(text.slice(0, at)));
    const [core, forms, plain, endings, lemmas, roots, expressions] = lengths.map((length) =>
        openTable(text.slice(at, (at += length))),
    );
    if (at !== text.length) {
        throw new Error('The word pack is damaged.');
    }
    return { ...header, core, forms, plain, endings, lemmas, roots, expressions };
}

export function encodePos(pos: PartOfSpeech): string {
    return String.fromCharCode(FIRST_LETTER + PARTS_OF_SPEECH.indexOf(pos));
}

function decodePos(code: string, at = 0): PartOfSpeech {
    return PARTS_OF_SPEECH[code.charCodeAt(at) - FIRST_LETTER];
}

/** A share from 0 to 1 as one digit: each step is a halving. */
export function encodeWeight(share: number): number {
    return Math.min(9, Math.max(0, Math.round(-Math.log2(share))));
}

export function decodeWeight(code: string): number {
    return 2 ** -Number(code[0]);
}

/** A form's way to its lemma: cut this many letters from its end, then add these. */
export interface Edit {
    cut: number;
    add: string;
}

export interface Inflection extends Edit {
    pos: PartOfSpeech;
    weight: number;
}

export function editBetween(form: string, lemma: string): Edit {
    let shared = 0;
    while (shared < form.length && form[shared] === lemma[shared]) {
        shared++;
    }
    return { cut: form.length - shared, add: lemma.slice(shared) };
}

export function applyEdit(form: string, { cut, add }: Edit): string {
    return form.slice(0, form.length - cut) + add;
}

export function encodeInflection({ weight, pos, cut, add }: Inflection): Item {
    return [`${encodeWeight(weight)}${encodePos(pos)}${Math.min(cut, 35).toString(36)}${add}`];
}

export function decodeInflection([code]: string[]): Inflection {
    return { weight: decodeWeight(code), pos: decodePos(code, 1), cut: parseInt(code[2], 36), add: code.slice(3) };
}

/** The lemma is left out where it equals the row's key. */
export function encodeEntry(key: string, { lemma, pos, rank, meaning, meaningKind }: Entry): Item {
    const kind = KINDS.indexOf(meaningKind);
    return [lemma === key ? '' : lemma, `${encodePos(pos)}${kind}${rank?.toString(36) ?? ''}`, meaning ?? ''];
}

export function decodeEntry(key: string, [lemma, code, meaning]: string[]): Entry {
    const meaningKind: MeaningKind = KINDS[Number(code[1])];
    const rank = code.length > 2 ? parseInt(code.slice(2), 36) : null;
    return { lemma: lemma || key, pos: decodePos(code), rank, meaning: meaning || null, meaningKind };
}
