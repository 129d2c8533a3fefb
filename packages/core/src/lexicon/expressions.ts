// Fixed expressions. Their words keep their own lemmas and cards, and show the expression as a second sense.
import type { Candidate } from './context';
import type { Grammar } from './grammar';
import { decodeEntry, type Pack } from './pack';
import { withAside } from './senses';
import { findItems } from './sorted-table';
import type { Entry } from './types';

function within(word: Entry, expression: Entry): Entry {
    const meaningKind = expression.meaningKind === 'exact' ? word.meaningKind : expression.meaningKind;
    return { ...word, meaning: withAside(word.meaning, expression), meaningKind };
}

/** In `at last night` and `at all the stars` the last word belongs to what follows. */
function leadsOn(grammar: Grammar, words: Candidate[], entries: Entry[], last: number): boolean {
    const next = words[last + 1]?.opensClause === false ? entries[last + 1].pos : null;
    return (
        grammar.leading.has(words[last].form) && (next === 'NOUN' || (next === 'DET' && entries[last].pos !== 'ADJ'))
    );
}

/** The longest expression wins, and none crosses punctuation. */
export function explainExpressions(pack: Pack, grammar: Grammar, words: Candidate[], entries: Entry[]): void {
    for (let first = 0; first < words.length - 1; first++) {
        for (const item of findItems(pack.expressions, words[first].form)) {
            const rest = item[3].split(' ');
            const run = words.slice(first + 1, first + 1 + rest.length);
            const matches = rest.every((form, at) => run[at]?.form === form && !run[at].opensClause);
            if (matches && !leadsOn(grammar, words, entries, first + rest.length)) {
                const expression = decodeEntry(words[first].form, item);
                for (let at = first; at <= first + rest.length; at++) {
                    entries[at] = within(entries[at], expression);
                }
                first += rest.length;
                break;
            }
        }
    }
}
