// Checks the lines and translations that a model proposes.
import { tidyText } from '@song/core/api/jobs';
import type { Lexicon, Word } from '@song/core/lexicon/types';
import { searchFold } from '@song/core/text/fold';
import { sectionLabel } from '@song/core/text/lyrics';

import { lemmaIdsOf } from './writer';

const WORDS_A_LINE = { min: 2, max: 14 };
/** A line with fewer of its words in the lexicon is taken to be made up. */
const LEAST_RECOGNISED = 0.75;
export const UNRANKED = 100_000;

export const oneLine = (text: string) => tidyText(text).replace(/\s+/g, ' ');

/** Undefined for one that is empty or only repeats the line. */
export function translationOf(line: string, proposed: string): string | undefined {
    const translation = oneLine(proposed);
    return translation && searchFold(translation) !== searchFold(line) ? translation : undefined;
}

/** How rare a line's words are in one language. Lexicons hold loanwords too, so being listed proves little. */
const rarityOf = (words: Word[]) => words.reduce((sum, { rank }) => sum + Math.log(rank ?? UNRANKED), 0) / words.length;

/** Null for a line that can't be sung or taught, or that reads better in one of the `others`. */
export function checkLine(proposed: { text: string; translation: string }, lexicon: Lexicon, others: Lexicon[]) {
    const text = oneLine(proposed.text);
    const words = lexicon.lookUpLine(text);
    const recognised = words.filter(({ rank }) => rank !== null).length / words.length;
    const singable = words.length >= WORDS_A_LINE.min && words.length <= WORDS_A_LINE.max && !/[\d<>[\]{}]/.test(text);
    const foreign = others.some((other) => rarityOf(other.lookUpLine(text)) < rarityOf(words));
    if (!singable || foreign || recognised < LEAST_RECOGNISED || sectionLabel(text)) {
        return null;
    }
    return {
        text,
        translation: translationOf(text, proposed.translation),
        words,
        lemmaIds: lemmaIdsOf(lexicon.lang, words),
        onTopic: true,
        misfit: 1 - recognised,
    };
}
