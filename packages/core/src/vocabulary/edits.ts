// What rating, saving, editing, deleting and listening do to the vocabulary.
import type { Moment } from '../progress/calendar';
import { type Change, combineChanges, stampAfter } from '../records/change';
import { type Library, live } from '../records/library';
import { MAX_MEANING_LENGTH, type Rating, type VocabItem } from '../records/schema';
import { newCard } from '../scheduling/scheduler';
import { phraseItem, seenItem, type SungPhrase, type SungWord } from './items';

/** A word as met in a song, or the id of a saved word or phrase. */
export type WordTarget = SungWord | string;

/** The commonest words of a language are never added by listening. */
const FUNCTION_WORD_RANK = 50;

/** Its message is written for the learner. */
export class RefusedEditError extends Error {}

function idOf(target: WordTarget): string {
    return typeof target === 'string' ? target : target.lemma.id;
}

function edited(library: Library, item: VocabItem, now: number): VocabItem {
    return { ...item, changedBy: 'learner', updatedAt: stampAfter(library.items.get(item.id), now) };
}

function withOwnMeaning(item: VocabItem, meaning: string): VocabItem {
    const text = meaning.normalize('NFC').replace(/\s+/g, ' ').trim();
    if (text.length > MAX_MEANING_LENGTH) {
        throw new RefusedEditError(`A meaning can be at most ${MAX_MEANING_LENGTH} characters long.`);
    }
    return { ...item, meaning: text || null, meaningKind: text ? 'own' : 'exact' };
}

function withNewCard(library: Library, item: VocabItem, { now, today }: Moment): Change {
    const card = newCard(item.id, { today, now: stampAfter(library.cards.get(item.id), now) });
    return { items: [edited(library, item, now)], cards: [card] };
}

function rateOne(library: Library, target: WordTarget, rating: Rating, moment: Moment): Change {
    const stored = library.items.get(idOf(target));
    const current = live(stored);
    if (current && current.status !== 'seen' && live(library.cards.get(current.id))) {
        return current.status === rating
            ? {}
            : { items: [edited(library, { ...current, status: rating }, moment.now)] };
    }
    // A first rating takes the line on screen as the source, and starts a card.
    const source = typeof target === 'string' ? stored : seenItem(target, moment.now);
    if (!source) {
        return {};
    }
    const item = current?.meaningKind === 'own' ? withOwnMeaning(source, current.meaning ?? '') : source;
    return withNewCard(library, { ...item, status: rating, addedAt: moment.now, deletedAt: null }, moment);
}

/** Of several places where a word is sung, the first in `targets` becomes its source. */
export function rate(library: Library, targets: readonly WordTarget[], rating: Rating, moment: Moment): Change {
    return combineChanges([...targets].reverse().map((target) => rateOne(library, target, rating, moment)));
}

/** Saving a phrase again keeps its rating and card. */
export function addPhrase(library: Library, phrase: SungPhrase, meaning: string, moment: Moment): Change {
    const item = phraseItem(phrase, moment.now);
    if (live(library.items.get(item.id))) {
        return meaning.trim() ? setMeaning(library, item.id, meaning, moment.now) : {};
    }
    return withNewCard(library, withOwnMeaning(item, meaning), moment);
}

/** A word that isn't saved yet joins as Seen, to hold the meaning. */
export function setMeaning(library: Library, target: WordTarget, meaning: string, now: number): Change {
    const item = live(library.items.get(idOf(target))) ?? (typeof target === 'string' ? null : seenItem(target, now));
    return item ? { items: [edited(library, withOwnMeaning(item, meaning), now)] } : {};
}

export function removeItem(library: Library, id: string, now: number): Change {
    const item = live(library.items.get(id));
    return item ? { items: [edited(library, { ...item, deletedAt: now }, now)] } : {};
}

/** Adds the words that are absent as Seen, leaving out function words and words that the learner deleted. */
export function addHeard(library: Library, words: readonly SungWord[], now: number): Change {
    const added = new Map<string, VocabItem>();
    for (const word of words) {
        const { id, freqRank } = word.lemma;
        if (added.has(id) || (freqRank !== null && freqRank <= FUNCTION_WORD_RANK)) {
            continue;
        }
        const stored = library.items.get(id);
        if (!stored) {
            added.set(id, seenItem(word, now));
        } else if (!live(stored) && stored.changedBy === 'undo') {
            // An undone first rating is no deletion. This replaces it in a merge, and nothing later.
            added.set(id, { ...seenItem(word, now), changedBy: 'undo', updatedAt: stored.updatedAt + 1 });
        }
    }
    return { items: [...added.values()] };
}
