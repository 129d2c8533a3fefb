// A round of review: which cards it holds, and how grades, skips and undos move through it.
import type { Undo } from '../records/undo';
import { type Day, type Grade, type Rating, RATINGS } from '../records/schema';
import type { CardInPlay } from './due';
import { AGAIN } from './scheduler';

/** One showing of a card. A card answered Again gets another. */
export interface Turn {
    cardId: string;
    /** `order` rises with each grade of the round. */
    answer: { grade: Grade; order: number; undo: Undo } | null;
}

export interface Round {
    turns: Turn[];
    /** The turn on screen; `turns.length` once the round is over. */
    position: number;
}

export interface RoundChoice {
    levels: readonly Rating[];
    size: number;
    today: Day;
    gradedToday: ReadonlySet<string>;
}

/** How many other cards come between an Again and the card's return. */
const CARDS_BEFORE_RETURN = 4;

const byDue = (a: CardInPlay, b: CardInPlay) => Number(a.due > b.due) - Number(a.due < b.due);
const byRating = (a: CardInPlay, b: CardInPlay) => RATINGS.indexOf(a.status) - RATINGS.indexOf(b.status);

/** Due cards by due date, then the lowest-rated. Fill-ups already graded today come last, as they can't add to the goal. */
export function pickCards(cards: readonly CardInPlay[], { levels, size, today, gradedToday }: RoundChoice): string[] {
    const chosen = cards.filter(({ status }) => levels.includes(status));
    const due = chosen.filter((card) => card.due <= today).sort((a, b) => byDue(a, b) || byRating(a, b));
    const isGraded = ({ id }: CardInPlay) => Number(gradedToday.has(id));
    const fill = chosen
        .filter((card) => due.length < size && card.due > today)
        .sort((a, b) => isGraded(a) - isGraded(b) || byRating(a, b) || byDue(a, b));
    return [...due, ...fill].slice(0, size).map(({ id }) => id);
}

export function beginRound(cardIds: readonly string[]): Round {
    return { turns: cardIds.map((cardId) => ({ cardId, answer: null })), position: 0 };
}

/** A swipe: one turn on or back, graded or not. */
export function moveBy(round: Round, step: 1 | -1): Round {
    return { ...round, position: Math.min(Math.max(round.position + step, 0), round.turns.length) };
}

export function finishRound(round: Round): Round {
    return { ...round, position: round.turns.length };
}

/** The index of the turn that was graded last, or -1. */
export function lastGraded({ turns }: Round): number {
    const latest = Math.max(...turns.map(({ answer }) => answer?.order ?? 0));
    return turns.findIndex(({ answer }) => answer?.order === latest);
}

/** Records the grade of turn `index`, and moves on to the next turn that has none. */
export function recordGrade(round: Round, index: number, grade: Grade, undo: Undo): Round {
    const { cardId } = round.turns[index];
    const order = (round.turns[lastGraded(round)]?.answer?.order ?? 0) + 1;
    const turns = round.turns.map((turn, at) => (at === index ? { cardId, answer: { grade, order, undo } } : turn));
    if (grade === AGAIN) {
        turns.splice(index + 1 + CARDS_BEFORE_RETURN, 0, { cardId, answer: null });
    }
    const next = turns.findIndex(({ answer }, at) => at > index && !answer);
    return { turns, position: next === -1 ? turns.length : next };
}

/** What undoing turn `index` takes back, latest first: its grade, and the card's later ones, which built on it. */
export function undosFrom({ turns }: Round, index: number): Undo[] {
    return turns
        .slice(index)
        .flatMap(({ cardId, answer }) => (answer && cardId === turns[index].cardId ? [answer.undo] : []))
        .reverse();
}

export function reopenTurn(round: Round, index: number): Round {
    const { cardId } = round.turns[index];
    const later = round.turns.slice(index + 1).filter((turn) => turn.cardId !== cardId);
    return { turns: [...round.turns.slice(0, index), { cardId, answer: null }, ...later], position: index };
}
