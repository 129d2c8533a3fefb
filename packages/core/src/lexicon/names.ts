// Names that no dictionary lists. They stand for themselves, as they would in a translation.
import type { Language } from '../language';
import { normalise } from '../text/fold';
import type { Candidate } from './context';
import type { Entry } from './types';

/** The ending in `Picasso'nun`. A Ukrainian apostrophe is part of the word. */
const ENDING = /'\p{Ll}*$/u;

/** Takes a word's entry, and gives the name in its place if it has no meaning and only a name explains its capital. */
export function asName(entry: Entry, word: Candidate, lang: Language, cased: boolean): Entry {
    if (entry.pos === 'PROPN' && entry.meaning === entry.lemma && entry.meaningKind === 'english') {
        return { ...entry, meaningKind: 'approximate' };
    }
    const standsOut = cased && !word.opensSentence && lang !== 'de';
    if (entry.meaning !== null || !word.capitalised || !(standsOut || entry.pos === 'PROPN')) {
        return entry;
    }
    const written = normalise(word.surface, lang);
    const lemma = entry.pos === 'PROPN' ? entry.lemma : lang === 'uk' ? written : written.replace(ENDING, '');
    return { lemma, pos: 'PROPN', rank: null, meaning: lemma, meaningKind: 'approximate' };
}
