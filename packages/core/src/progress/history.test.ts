import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addDays } from './calendar';
import { addMonths, goalHistory, knownOverTime, totalsOf, weeksOf } from './history';
import { streakOn } from './streak';

const daysOf = (rows) =>
    new Map(
        rows.map(([date, cardsReviewed, goal, known = 0]) => [
            date,
            {
                date,
                cardsReviewed,
                goal,
                goalMet: cardsReviewed >= goal,
                metGoal: null,
                knownByLang: { es: known, fr: 9 },
            },
        ]),
    );

const HISTORY = daysOf([
    ['2027-03-01', 12, 10, 4],
    ['2027-02-27', 5, 5, 0],
    ['2027-02-28', 6, 5, 4],
    ['2027-03-03', 3, 10, 7],
]);

it('agrees with a known history', () => {
    expect(totalsOf(HISTORY)).toEqual({ longestStreak: 3, daysMet: 3, cardsReviewed: 26, firstDay: '2027-02-27' });
    expect(knownOverTime(HISTORY, 'es', '2027-03-05').map(Object.values)).toEqual([
        ['2027-02-27', 0],
        ['2027-02-28', 4],
        ['2027-03-03', 7],
        ['2027-03-05', 7],
    ]);
    expect(goalHistory(HISTORY, '2027-03-03', 2, 20)).toEqual([
        { date: '2027-03-02', reviewed: 0, goal: 10, met: false },
        { date: '2027-03-03', reviewed: 3, goal: 10, met: false },
    ]);
});

it('finds as the longest streak the most that Home ever showed', () => {
    fc.assert(
        fc.property(fc.array(fc.nat(8)), (counts) => {
            const days = daysOf(counts.map((count, at) => [addDays('2027-03-20', at), count, 3]));
            expect(totalsOf(days).longestStreak).toBe(
                Math.max(0, ...[...days.keys()].map((date) => streakOn(days, date))),
            );
        }),
    );
});

it('lays out any month in whole weeks from Monday', () => {
    fc.assert(
        fc.property(fc.integer({ min: -60, max: 60 }), (offset) => {
            const month = addMonths('2027-01', offset);
            expect(month).toBe(new Date(Date.UTC(2027, offset)).toISOString().slice(0, 7));
            const weeks = weeksOf(month);
            expect(weeks.flat().filter(Boolean)).toHaveLength(new Date(Date.UTC(2027, offset + 1, 0)).getUTCDate());
            expect(new Date(weeks[1][0]).getUTCDay()).toBe(1);
        }),
    );
});
