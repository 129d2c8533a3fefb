// What a finished round came to.
import { type Library, live } from '../records/library';
import { type Card, type Grade, type Rating, RATINGS, type VocabItem } from '../records/schema';
import type { Round } from './round';
import { AGAIN } from './scheduler';

export interface CardResult {
    /** The card's first turn in the round. */
    turn: number;
    /** Its first grade, which is the one that tells whether it was remembered. */
    grade: Grade;
    item: VocabItem;
    card: Card;
    /** The higher rating that the word has earned, if any. */
    raiseTo: Rating | null;
}

/** The interval, in days, from which each rating is offered. */
const EARNED_AT: [Rating, number][] = [
    ['known', 60],
    ['4', 25],
    ['3', 10],
    ['2', 4],
];

export function earnedRating({ status }: Pick<VocabItem, 'status'>, card: Pick<Card, 'intervalDays'>): Rating | null {
    const earned = EARNED_AT.find(([, days]) => card.intervalDays >= days)?.[0];
    return earned && status !== 'seen' && RATINGS.indexOf(earned) > RATINGS.indexOf(status) ? earned : null;
}

export function resultsOf({ turns }: Round, { items, cards }: Pick<Library, 'items' | 'cards'>): CardResult[] {
    return turns.flatMap(({ cardId, answer }, turn) => {
        const item = live(items.get(cardId));
        const card = cards.get(cardId);
        if (!answer || !item || !card || turns.findIndex((other) => other.cardId === cardId) !== turn) {
            return [];
        }
        const raiseTo = answer.grade === AGAIN ? null : earnedRating(item, card);
        return [{ turn, grade: answer.grade, item, card, raiseTo }];
    });
}

export function countSkipped({ turns }: Round): number {
    const graded = new Set(turns.filter(({ answer }) => answer).map(({ cardId }) => cardId));
    return new Set(turns.map(({ cardId }) => cardId)).size - graded.size;
}
