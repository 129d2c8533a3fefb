// Fixed expressions. Their words keep their own lemmas and cards, and show the expression as a second sense.
import type { Candidate } from './context';
import { decodeEntry, type Pack } from './pack';
import { findItems } from './sorted-table';
import type { Entry } from './types';

/** `grund` in `på grund af` means "reason; på grund af = because of". */
function within(word: Entry, expression: Entry): Entry {
    if (word.lemma === expression.lemma) {
        return word;
    }
    const own = word.meaning?.split('; ').slice(0, 1) ?? [];
    const meaning = [...own, `${expression.lemma} = ${expression.meaning?.replaceAll(';', ',')}`].join('; ');
    return {
        ...word,
        meaning,
        meaningKind: expression.meaningKind === 'exact' ? word.meaningKind : expression.meaningKind,
    };
}

/** The longest expression wins, and none crosses punctuation. */
export function explainExpressions(pack: Pack, words: Candidate[], entries: Entry[]): void {
    for (let first = 0; first < words.length - 1; first++) {
        for (const item of findItems(pack.expressions, words[first].form)) {
            const rest = item[3].split(' ');
            const run = words.slice(first + 1, first + 1 + rest.length);
            if (rest.every((form, at) => run[at]?.form === form && !run[at].opensClause)) {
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
