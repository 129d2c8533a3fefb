// Parsers for the written part of a language's lexicon: its commonest forms, and further meanings.
import type { Language } from '../language';
import { type PartOfSpeech, partOfSpeechSchema } from '../song/schema';
import { type Problem, readRows } from '../text/content-file';
import { foldForm, normalise } from '../text/fold';

export interface Gloss {
    line: number;
    lemma: string;
    pos: PartOfSpeech;
    /** Sense ids; in a meanings file, also plain English words. */
    meanings: string[];
}

export interface CoreEntry extends Gloss {
    forms: string[];
}

/** A clitic may be listed with its hyphen (`-mi`), which is no part of the tap target. */
export function listedForm(form: string, lang: Language): string {
    return foldForm(form.trim(), lang).replace(/^-|-$/g, '');
}

/** Reads `lemma, UPOS, meanings`. */
export function parseGloss(text: string, line: number, lang: Language, separator: RegExp): Gloss | Problem {
    const [lemma, tag = '', ...rest] = text.split(',').map((cell) => cell.trim());
    const meanings = rest.join(', ').split(separator).filter(Boolean);
    if (lemma === '' || meanings.length === 0) {
        return { line, word: text.trim(), message: 'should read: lemma, UPOS, sense' };
    }
    const pos = partOfSpeechSchema.safeParse(tag);
    if (!pos.success) {
        return { line, word: lemma, message: `has the unknown part of speech "${tag}"` };
    }
    return { line, lemma: normalise(lemma, lang), pos: pos.data, meanings };
}

export function isProblem<Parsed extends object>(result: Parsed | Problem): result is Problem {
    return 'message' in result;
}

function partition<Parsed extends object>(results: (Parsed | Problem)[]): { entries: Parsed[]; problems: Problem[] } {
    return {
        entries: results.filter((result): result is Parsed => !isProblem(result)),
        problems: results.filter(isProblem),
    };
}

export function parseCore(text: string, lang: Language): { entries: CoreEntry[]; problems: Problem[] } {
    return partition<CoreEntry>(
        readRows(text).map(({ line, text: row }) => {
            const [left, right = ''] = row.split('=');
            const gloss = parseGloss(left, line, lang, /[\s,;]+/);
            if (isProblem(gloss)) {
                return gloss;
            }
            const forms = right
                .split(/\s+/)
                .map((form) => listedForm(form, lang))
                .filter(Boolean);
            return forms.length > 0 ? { ...gloss, forms } : { line, word: gloss.lemma, message: 'lists no forms' };
        }),
    );
}

export function parseMeanings(text: string, lang: Language): { entries: Gloss[]; problems: Problem[] } {
    return partition<Gloss>(readRows(text).map(({ line, text: row }) => parseGloss(row, line, lang, /\s*;\s*/)));
}
