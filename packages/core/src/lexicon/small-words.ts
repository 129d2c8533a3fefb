// Small words whose reading follows from their neighbours' readings, once those are chosen.
import type { PartOfSpeech } from '../song/schema';
import type { Candidate } from './context';
import type { Grammar } from './grammar';
import type { Entry } from './types';

const IN_NOUN_PHRASE: PartOfSpeech[] = ['NOUN', 'PROPN', 'ADJ', 'NUM'];
const RELATIVE_AFTER: Partial<Record<PartOfSpeech, PartOfSpeech>> = { NOUN: 'PRON', PROPN: 'PRON', VERB: 'SCONJ' };

/** Greek `του` after a noun is "his", unless it is the article of a noun phrase that follows. */
export function readPossessives(grammar: Grammar, words: Candidate[], entries: Entry[]): void {
    words.forEach(({ form, opensClause, readings }, index) => {
        if (opensClause || !grammar.afterNoun.has(form) || entries[index - 1].pos !== 'NOUN') {
            return;
        }
        if (words[index + 1]?.opensClause !== false || !IN_NOUN_PHRASE.includes(entries[index + 1].pos)) {
            entries[index] = readings.find(({ entry }) => entry.lemma === form)?.entry ?? entries[index];
        }
    });
}

/** `que` is a pronoun after a noun and a conjunction after a verb. As odds, this would sway the word before it too. */
export function readRelatives(grammar: Grammar, words: Candidate[], entries: Entry[]): void {
    words.forEach(({ opensSentence, readings }, index) => {
        if (!opensSentence && grammar.relatives.has(entries[index].lemma)) {
            const pos = RELATIVE_AFTER[entries[index - 1].pos];
            entries[index] = readings.find(({ entry }) => entry.pos === pos)?.entry ?? entries[index];
        }
    });
}
