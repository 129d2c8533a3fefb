import { describe, expect, it } from 'vitest';

import type { Grade, Rating } from '../records/schema';
import { Learner } from '../records/testing/learner';
import { type CardInPlay, countDue } from './due';
import { beginRound, lastGraded, moveBy, pickCards, recordGrade, reopenTurn, type Round } from './round';
import { AGAIN, EASY, GOOD } from './scheduler';
import { countSkipped, earnedRating, resultsOf } from './summary';

const today = '2027-01-10';
const levels: Rating[] = ['1', '2', '3', '4'];
const cards: CardInPlay[] = [
    { id: 'later-3', status: '3', due: '2027-01-11' },
    { id: 'today-1', status: '1', due: today },
    { id: 'later-1', status: '1', due: '2027-02-01' },
    { id: 'known', status: 'known', due: '2027-01-01' },
    { id: 'overdue-4', status: '4', due: '2027-01-02' },
];
const choice = { levels, size: 20, today, gradedToday: new Set<string>() };
const NO_UNDO = { songs: [], items: [], cards: [], logs: [] };
const grade = (round: Round, given: Grade) => recordGrade(round, round.position, given, NO_UNDO);
const order = (round: Round) => round.turns.map(({ cardId }) => cardId).join('');

describe('choosing cards', () => {
    it('takes due cards by date, then the lowest-rated, and Known only when asked', () => {
        expect(pickCards(cards, choice)).toEqual(['overdue-4', 'today-1', 'later-1', 'later-3']);
        expect(pickCards(cards, { ...choice, size: 1 })).toEqual(['overdue-4']);
        expect(pickCards(cards, { ...choice, levels: ['known'] })).toEqual(['known']);
    });

    it('fills up last with cards already graded today', () => {
        expect(pickCards(cards, { ...choice, gradedToday: new Set(['later-1']) }).at(-1)).toBe('later-1');
    });

    it('counts the due cards that unticked levels hide, and finds the next day', () => {
        expect(countDue(cards, ['3'], today)).toMatchObject({ due: 0, hidden: 2, tomorrow: 1, nextDue: '2027-01-11' });
    });
});

describe('a round', () => {
    it('brings an Again back later, even when it is the only card', () => {
        expect(order(grade(beginRound([...'abcdefg']), AGAIN))).toBe('abcdeafg');
        expect(grade(beginRound(['a']), AGAIN)).toMatchObject({ position: 1, turns: { length: 2 } });
    });

    it('counts a swiped card for nothing, and can swipe back to it', () => {
        const skipped = grade(moveBy(beginRound([...'abc']), 1), GOOD);
        expect(countSkipped(grade(skipped, GOOD))).toBe(1);
        expect(grade(moveBy(moveBy(skipped, -1), -1), GOOD).position).toBe(2);
    });

    it('undoes in the order of grading, and drops the return of an undone Again', () => {
        const round = grade(moveBy(moveBy(grade(moveBy(beginRound([...'abc']), 1), GOOD), -1), -1), AGAIN);
        expect([order(round), lastGraded(round)]).toEqual(['abca', 0]);
        const undone = reopenTurn(round, 0);
        expect([order(undone), lastGraded(undone), undone.position]).toEqual(['abc', 1, 0]);
    });
});

describe('the summary', () => {
    it('offers a higher rating, which no grade gives by itself', () => {
        const learner = new Learner();
        learner.rate('nube');
        const round = recordGrade(beginRound(['es:nube']), 0, EASY, learner.grade('nube', EASY));
        expect(resultsOf(round, learner.library)).toMatchObject([{ item: { status: '1' }, raiseTo: '2' }]);
    });

    it('never offers a lower one', () => {
        expect(earnedRating({ status: '4' }, { intervalDays: 30 })).toBeNull();
        expect(earnedRating({ status: '4' }, { intervalDays: 60 })).toBe('known');
    });
});
