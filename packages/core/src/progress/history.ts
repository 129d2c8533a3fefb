// What Stats shows, read from the days' records alone.
import type { Language } from '../language';
import type { Day, DayStat } from '../records/schema';
import { addDays, monthOf } from './calendar';
import { progressOn, type DayProgress } from './streak';

type Days = ReadonlyMap<Day, DayStat>;

const inOrder = (days: Days) => [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));

/** A point for the first day, for each day on which the count changed, and for today. */
export function knownOverTime(days: Days, lang: Language, today: Day): { date: Day; count: number }[] {
    const all = inOrder(days).map(({ date, knownByLang }) => ({ date, count: knownByLang[lang] ?? 0 }));
    const points = all.filter(({ count }, at) => count !== all[at - 1]?.count);
    const last = points.at(-1);
    return last && last.date < today ? [...points, { date: today, count: last.count }] : points;
}

export function totalsOf(days: Days): {
    longestStreak: number;
    daysMet: number;
    cardsReviewed: number;
    firstDay: Day | null;
} {
    const ordered = inOrder(days);
    const totals = { longestStreak: 0, daysMet: 0, cardsReviewed: 0, firstDay: ordered.at(0)?.date ?? null };
    let streak = 0;
    let nextInRun = '';
    for (const { date, goalMet, cardsReviewed } of ordered) {
        totals.cardsReviewed += cardsReviewed;
        if (goalMet) {
            streak = date === nextInRun ? streak + 1 : 1;
            nextInRun = addDays(date, 1);
            totals.daysMet += 1;
            totals.longestStreak = Math.max(totals.longestStreak, streak);
        }
    }
    return totals;
}

/** The `count` days that end with `last`. A day with no record has the goal of the day before it. */
export function goalHistory(days: Days, last: Day, count: number, dailyGoal: number): (DayProgress & { date: Day })[] {
    const first = addDays(last, 1 - count);
    let goal =
        inOrder(days)
            .filter(({ date }) => date < first)
            .at(-1)?.goal ?? dailyGoal;
    return Array.from({ length: count }, (_, offset) => {
        const date = addDays(first, offset);
        goal = days.get(date)?.goal ?? goal;
        return { date, ...progressOn(days, date, goal) };
    });
}

export function addMonths(month: string, count: number): string {
    return monthOf(addDays(`${month}-15`, Math.round(count * 30.44)));
}

/** A month as weeks from Monday, with null outside it. */
export function weeksOf(month: string): (Day | null)[][] {
    const lead = (new Date(`${month}-01`).getUTCDay() + 6) % 7;
    const weeks = [0, 1, 2, 3, 4, 5].map((week) =>
        [0, 1, 2, 3, 4, 5, 6].map((weekday) => {
            const date = addDays(`${month}-01`, week * 7 + weekday - lead);
            return monthOf(date) === month ? date : null;
        }),
    );
    return weeks.filter((week) => week.some(Boolean));
}
