// Saving words and phrases.
import { combineChanges } from '@song/core/records/change';
import type { Rating } from '@song/core/records/schema';
import { addHeard, addPhrase, rate, removeItem, setMeaning, type WordTarget } from '@song/core/vocabulary/edits';
import type { SungPhrase, SungWord } from '@song/core/vocabulary/items';

import { commit, type Save } from './commit';

export const rateWords = (targets: readonly WordTarget[], rating: Rating): Save =>
    commit((library, moment) => rate(library, targets, rating, moment));

export const rateWord = (target: WordTarget, rating: Rating): Save => rateWords([target], rating);

/** Saved words, each to its own rating, in one step. */
export const rateEach = (words: readonly { id: string; rating: Rating }[]): Save =>
    commit((library, moment) => combineChanges(words.map(({ id, rating }) => rate(library, [id], rating, moment))));

export const savePhrase = (phrase: SungPhrase, meaning = ''): Save =>
    commit((library, moment) => addPhrase(library, phrase, meaning, moment));

export const editMeaning = (target: WordTarget, meaning: string): Save =>
    commit((library, { now }) => setMeaning(library, target, meaning, now));

export const deleteItem = (id: string): Save => commit((library, { now }) => removeItem(library, id, now));

/** Pass every word that playback crossed: the rule leaves out those that mustn't be added. */
export const addSeenWords = (words: readonly SungWord[]): Save =>
    commit((library, { now }) => addHeard(library, words, now));
