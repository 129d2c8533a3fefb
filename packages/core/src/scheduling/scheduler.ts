// The SM-2 scheduler. It is pure, and gives the outcome of all four grades at once, so a button's label is what gets stored.
import { addDays, daysBetween, type Moment } from '../progress/calendar';
import { type Change, stampAfter } from '../records/change';
import type { Library } from '../records/library';
import { type Card, type Grade, MAX_INTERVAL_DAYS, MIN_EASE } from '../records/schema';

export const AGAIN = 1;
export const HARD = 2;
export const GOOD = 3;
export const EASY = 4;

type Pass = Exclude<Grade, typeof AGAIN>;

const INITIAL_EASE = 2.5;
const HARD_FACTOR = 1.2;
const EASY_BONUS = 1.3;
const EASE_DROP = 0.2;
const EASE_RISE = 0.15;
/** Multiplying an interval of 0 would never move it. */
const FIRST_INTERVAL: Record<Pass, number> = { [HARD]: 1, [GOOD]: 2, [EASY]: 4 };

export function newCard(vocabId: string, { now, today }: Moment): Card {
    return {
        id: vocabId,
        vocabId,
        due: today,
        scheduledOn: today,
        intervalDays: 0,
        ease: INITIAL_EASE,
        reps: 0,
        lapses: 0,
        updatedAt: now,
        deletedAt: null,
    };
}

function shiftEase(ease: number, by: number): number {
    return Math.max(MIN_EASE, Math.round((ease + by) * 100) / 100);
}

function rescheduled(card: Card, intervalDays: number, { now, today }: Moment): Card {
    return {
        ...card,
        intervalDays,
        due: addDays(today, Math.round(intervalDays)),
        scheduledOn: today,
        reps: card.reps + 1,
        updatedAt: stampAfter(card, now),
    };
}

function passed(card: Card, grade: Pass, moment: Moment): Card {
    const factor = { [HARD]: HARD_FACTOR, [GOOD]: card.ease, [EASY]: card.ease * EASY_BONUS }[grade];
    const isEarly = card.intervalDays > 0 && card.due > moment.today;
    // An early pass shows only that the word lasted this long, so it multiplies the days that have gone by.
    const base = isEarly ? daysBetween(card.scheduledOn, moment.today) : card.intervalDays;
    const interval = card.intervalDays === 0 ? FIRST_INTERVAL[grade] : Math.min(base * factor, MAX_INTERVAL_DAYS);
    if (isEarly && interval <= card.intervalDays) {
        return card;
    }
    return { ...rescheduled(card, interval, moment), ease: shiftEase(card.ease, grade === EASY ? EASE_RISE : 0) };
}

/** The card after each grade. A grade that changes nothing gives back the same object. */
export function outcomes(card: Card, moment: Moment): Record<Grade, Card> {
    return {
        [AGAIN]: { ...rescheduled(card, 0, moment), ease: shiftEase(card.ease, -EASE_DROP), lapses: card.lapses + 1 },
        [HARD]: passed(card, HARD, moment),
        [GOOD]: passed(card, GOOD, moment),
        [EASY]: passed(card, EASY, moment),
    };
}

export interface Answer {
    cardId: string;
    grade: Grade;
    logId: string;
}

export function answerCard(library: Library, { cardId, grade, logId }: Answer, moment: Moment): Change {
    const card = library.cards.get(cardId);
    if (!card) {
        return {};
    }
    const next = outcomes(card, moment)[grade];
    const { now, today } = moment;
    return {
        cards: next === card ? [] : [next],
        logs: [{ id: logId, cardId, grade, at: now, date: today, updatedAt: now, deletedAt: null }],
    };
}
