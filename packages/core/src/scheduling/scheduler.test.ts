import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, daysBetween } from '../progress/calendar';
import { type Card, cardSchema, type Grade, GRADES } from '../records/schema';
import { AGAIN, EASY, GOOD, HARD, newCard, outcomes } from './scheduler';

const START = '2027-01-01';
const onDay = (day: number) => ({ now: day * 86_400_000, today: addDays(START, day) });
const fresh = newCard('es:nube', onDay(0));
const tenDays: Card = { ...fresh, intervalDays: 10, due: addDays(START, 10) };

describe('a new card', () => {
    it('is due now, and goes to 1, 2 or 4 days', () => {
        expect(fresh).toMatchObject({ due: START, intervalDays: 0, ease: 2.5 });
        const next = outcomes(fresh, onDay(0));
        expect(GRADES.map((grade) => next[grade].intervalDays)).toEqual([0, 1, 2, 4]);
        expect(next[EASY].due).toBe('2027-01-05');
    });

    it('moves even when travel has put its day in the future', () => {
        expect(outcomes(fresh, onDay(-1))[GOOD].intervalDays).toBe(2);
    });
});

describe('a due card', () => {
    it.each([10, 40])('follows SM-2 exactly on day %i, Easy using the ease from before its rise', (day) => {
        const next = outcomes(tenDays, onDay(day));
        expect(next[AGAIN]).toMatchObject({ intervalDays: 0, ease: 2.3, lapses: 1, due: addDays(START, day) });
        expect(next[HARD]).toMatchObject({ intervalDays: 12, ease: 2.5 });
        expect(next[GOOD]).toMatchObject({ intervalDays: 25, ease: 2.5, due: addDays(START, day + 25) });
        expect(next[EASY]).toMatchObject({ intervalDays: 32.5, ease: 2.65 });
    });

    it('keeps fractions, so that Hard moves a one-day card in the end', () => {
        let card = outcomes(fresh, onDay(0))[HARD];
        for (let round = 0; round < 3; round++) {
            card = outcomes(card, onDay(daysBetween(START, card.due)))[HARD];
        }
        expect(card.intervalDays).toBeCloseTo(1.728);
        expect(daysBetween(card.scheduledOn, card.due)).toBe(2);
    });

    it('stops at an ease of 1.3 and at 3,650 days', () => {
        expect(outcomes({ ...tenDays, ease: 1.4 }, onDay(10))[AGAIN].ease).toBe(1.3);
        expect(outcomes({ ...tenDays, intervalDays: 3000 }, onDay(10))[GOOD].intervalDays).toBe(3650);
    });
});

describe('a card passed early', () => {
    it('is unchanged by eight Goods or Easys on day 0', () => {
        for (const grade of [GOOD, EASY] as const) {
            expect(Array.from({ length: 8 }).reduce<Card>((card) => outcomes(card, onDay(0))[grade], tenDays)).toBe(
                tenDays,
            );
        }
    });

    it('multiplies the days gone by, if that beats its interval', () => {
        const next = outcomes(tenDays, onDay(6));
        expect(next[GOOD]).toMatchObject({ intervalDays: 15, due: addDays(START, 21) });
        expect(next[HARD]).toBe(tenDays);
    });

    it('still counts Again', () => {
        expect(outcomes(tenDays, onDay(0))[AGAIN]).toMatchObject({ intervalDays: 0, lapses: 1, due: START });
    });
});

it('holds its rules over any history', () => {
    const answers = fc.array(fc.tuple(fc.constantFrom<Grade>(...GRADES), fc.oneof(fc.nat(3), fc.nat(5000))), {
        maxLength: 40,
    });
    fc.assert(
        fc.property(answers, (history) => {
            let [card, day] = [fresh, 0];
            for (const [grade, wait] of history) {
                day += wait;
                const { today } = onDay(day);
                const next = outcomes(card, onDay(day));
                const intervals = GRADES.map((each) => next[each].intervalDays);
                const dues = GRADES.map((each) => next[each].due);
                expect(intervals).toEqual([...intervals].sort((a, b) => a - b));
                expect(dues).toEqual([...dues].sort());
                expect(next[AGAIN].due).toBe(today);
                expect(next[HARD].due > today && next[HARD].due >= card.due).toBe(true);
                expect(next[HARD].intervalDays).toBeGreaterThanOrEqual(card.intervalDays);
                expect(next[grade] === card || next[grade].updatedAt > card.updatedAt).toBe(true);
                card = cardSchema.parse(next[grade]);
            }
        }),
    );
});
