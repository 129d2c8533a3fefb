// Lemma ids derive from the language and the headword, so that every device makes the same one.
import type { Language } from '../language';
import { normalise } from './fold';

/** Capitals count: German `Morgen` and `morgen` are two words. */
export function lemmaId(lang: Language, lemma: string): string {
    return `${lang}:${normalise(lemma, lang).trim()}`;
}

export function lemmaText(id: string): string {
    return id.slice(id.indexOf(':') + 1);
}
