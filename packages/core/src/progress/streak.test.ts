import { expect, it } from 'vitest';

import { Learner } from '../records/testing/learner';
import { AGAIN } from '../scheduling/scheduler';
import { streakOn } from './streak';

const FIVE = 'a b c d e';

it('counts a card once a day, however often it is graded', () => {
    const learner = new Learner().review('a b');
    learner.grade('a', AGAIN);
    learner.grade('a');
    expect(learner.progress).toEqual({ reviewed: 2, goal: 5, met: false });
});

it('gives 2 for two evenings 23 hours apart in Madrid, also when viewed in November', () => {
    const learner = new Learner().at('2027-03-27T23:30+01:00').review(FIVE).at('2027-03-28T23:30+02:00').review(FIVE);
    expect(learner.streak).toBe(2);
    learner.at('2027-11-10T12:00+01:00').review('a');
    expect(streakOn(learner.library.days, '2027-03-28')).toBe(2);
    expect(learner.streak).toBe(0);
});

it('counts a goal met in Berlin once, when the same day goes on in Los Angeles', () => {
    const learner = new Learner().at('2027-05-10T09:00+02:00').review(FIVE).at('2027-05-10T18:00-07:00');
    expect([learner.progress.met, learner.streak]).toEqual([true, 1]);
    expect(learner.review('f g h i j').streak).toBe(1);
});

it('keeps a day that lies ahead after a flight over the date line', () => {
    expect(new Learner().at('2027-05-11T08:00+12:00').review(FIVE).at('2027-05-10T20:00-10:00').streak).toBe(1);
});

it('holds through the next day, and resets once a day is missed', () => {
    const learner = new Learner().at('2027-01-04T00:00+09:00').review(FIVE);
    expect(learner.at('2027-01-05T23:59+09:00').streak).toBe(1);
    expect(learner.at('2027-01-06T00:00+09:00').streak).toBe(0);
    expect(learner.review(FIVE).streak).toBe(1);
});

it('leaves a met day met when the goal rises, and meets it when the goal falls', () => {
    const met = new Learner(5).review(FIVE);
    met.setGoal(50);
    expect(met.review('f').progress).toEqual({ reviewed: 6, goal: 5, met: true });
    expect(met.at('2027-01-05T09:00+00:00').progress).toEqual({ reviewed: 0, goal: 50, met: false });

    const short = new Learner(20).review(FIVE);
    short.setGoal(5);
    expect(short.streak).toBe(1);
});

it('takes back the card, the log and the day’s count with an undo', () => {
    const learner = new Learner().review('a b c d');
    learner.rate('e');
    const before = learner.library.cards.get('es:e');
    const grade = learner.grade('e');
    expect(learner.streak).toBe(1);
    learner.undo(grade);
    expect(learner.library.cards.get('es:e')).toEqual({ ...before, updatedAt: expect.any(Number) });
    expect([learner.progress.reviewed, learner.streak]).toEqual([4, 0]);
});

it('keeps each day’s count of Known words', () => {
    const learner = new Learner();
    learner.rate('a', 'known');
    learner.rate('b', '4');
    learner.at('2027-01-05T09:00+00:00').rate('b', 'known');
    expect([...learner.library.days.values()]).toMatchObject([
        { knownCount: 1 },
        { knownCount: 2, knownByLang: { es: 2 } },
    ]);
});
