// Keeps each day's record in step with the goal, the known words and the review logs.
import { type Change, stampAfter } from '../records/change';
import { type Library, live } from '../records/library';
import { DAILY_GOAL, type Day, type DayStat } from '../records/schema';
import { countKnown } from '../vocabulary/standings';
import { type Moment, monthOf } from './calendar';

/** The goal that the day is judged by. */
export function goalOf(day: DayStat): number {
    return day.metGoal ?? day.goal;
}

function openDay(library: Library, date: Day, now: number): DayStat {
    const stored = library.days.get(date);
    const knownByLang = countKnown(library.standings.values());
    return {
        id: date,
        date,
        cardsReviewed: 0,
        goalMet: false,
        metGoal: null,
        ...stored,
        goal: library.profile?.dailyGoal ?? DAILY_GOAL.initial,
        knownCount: Object.values(knownByLang).reduce((sum, count) => sum + count, 0),
        knownByLang,
        updatedAt: stampAfter(stored, now),
        deletedAt: null,
    };
}

/** Today's record, if `change` opens the day or moves its goal or known words. `library` has the change applied. */
export function touchToday(library: Library, change: Change, { now, today }: Moment): DayStat[] {
    const stored = library.days.get(today);
    const opensDay = !stored && change.logs?.some((log) => log.date === today);
    if (!opensDay && !change.profile?.length && !change.items?.length) {
        return [];
    }
    const day = openDay(library, today, now);
    const unchanged =
        stored?.goal === day.goal &&
        stored.knownCount === day.knownCount &&
        Object.entries(stored.knownByLang).every(([lang, count]) => count === Reflect.get(day.knownByLang, lang));
    return unchanged ? [] : [day];
}

/** A day's count is of these: a card graded twice counts once. */
export function cardsGradedOn(library: Library, date: Day): Set<string> {
    const cardIds = new Set<string>();
    for (const log of library.logs.get(monthOf(date))?.values() ?? []) {
        if (log.date === date && live(log)) {
            cardIds.add(log.cardId);
        }
    }
    return cardIds;
}

/** The records of those `dates` whose logs no longer agree with them. A recount is no edit, and keeps the stamp. */
export function recountDays(library: Library, dates: Iterable<Day>, now: number): DayStat[] {
    return [...dates].flatMap((date) => {
        const stored = library.days.get(date);
        // A day whose logs arrived before its record gets a stand-in that any real record beats.
        const day = stored ?? { ...openDay(library, date, now), updatedAt: 0 };
        const cardsReviewed = cardsGradedOn(library, date).size;
        const goalMet = cardsReviewed >= goalOf(day);
        const metGoal = goalMet ? goalOf(day) : day.metGoal;
        const unchanged =
            stored?.cardsReviewed === cardsReviewed && stored.goalMet === goalMet && stored.metGoal === metGoal;
        return unchanged ? [] : [{ ...day, cardsReviewed, goalMet, metGoal }];
    });
}
