// Starting a round of review, and moving through it by grades, swipes and undos.
import { nanoid } from '@reduxjs/toolkit';
import { cardsGradedOn } from '@song/core/progress/day-stats';
import type { Grade } from '@song/core/records/schema';
import { combineUndos, type Undo } from '@song/core/records/undo';
import {
    beginRound,
    finishRound,
    lastGraded,
    moveBy,
    pickCards,
    recordGrade,
    reopenTurn,
    type Round,
    undosFrom,
} from '@song/core/scheduling/round';
import { answerCard } from '@song/core/scheduling/scheduler';

import { commit } from './commit';
import type { AppThunk } from './create-store';
import { loadWords, refreshToday, undo } from './library-thunks';
import { reviewUpdated } from './review-slice';
import { selectCardsInPlay, selectPreferences, selectTargetLang, selectToday } from './selectors';

/** Time for the next card to be drawn, before the counts all over the app are worked out again. */
const NEXT_CARD_FIRST_MS = 120;

export function startRound(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        dispatch(refreshToday());
        await dispatch(loadWords());
        const state = getState();
        const { reviewLevels: levels, reviewSize: size } = selectPreferences(state);
        const today = selectToday(state);
        const gradedToday = cardsGradedOn(state.library.records, today);
        const cardIds = pickCards(selectCardsInPlay(state), { levels, size, today, gradedToday });
        const round = cardIds.length > 0 ? beginRound(cardIds) : null;
        dispatch(reviewUpdated({ round, lang: selectTargetLang(state), revealed: false }));
    };
}

function moveRound(move: (round: Round) => Round | null): AppThunk {
    return (dispatch, getState) => {
        const { round, saving } = getState().review;
        if (round && !saving) {
            dispatch(reviewUpdated({ round: move(round), revealed: false }));
        }
    };
}

export const swipeCard = (step: 1 | -1) => moveRound((round) => moveBy(round, step));

/** A round with no grades has nothing to sum up. */
export const leaveRound = () => moveRound((round) => (lastGraded(round) === -1 ? null : finishRound(round)));

/** The round moves on only once the grade is stored. */
export function gradeTurn(grade: Grade): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { round, saving } = getState().review;
        const turn = round?.turns[round.position];
        if (!round || !turn || turn.answer || saving) {
            return;
        }
        dispatch(reviewUpdated({ saving: true }));
        const answer = { cardId: turn.cardId, grade, logId: nanoid(12) };
        const graded = (stored: Undo) => recordGrade(round, round.position, grade, stored);
        let shownEarly = false;
        // The summary is made from the new records, but the next card needn't wait for them.
        const onStored = async (stored: Undo) => {
            const next = graded(stored);
            shownEarly = next.position < next.turns.length;
            if (shownEarly) {
                dispatch(reviewUpdated({ round: next, revealed: false, saving: false }));
                await new Promise((resolve) => setTimeout(resolve, NEXT_CARD_FIRST_MS));
            }
        };
        const stored = await dispatch(commit((library, moment) => answerCard(library, answer, moment), { onStored }));
        if (!shownEarly) {
            dispatch(reviewUpdated({ ...(stored && { round: graded(stored), revealed: false }), saving: false }));
        }
    };
}

/** Takes back the grade of turn `index`, by default the last one given, and shows that card again. */
export function undoTurn(index?: number): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const { round, saving } = getState().review;
        const at = index ?? (round ? lastGraded(round) : -1);
        if (!round?.turns[at]?.answer || saving) {
            return;
        }
        dispatch(reviewUpdated({ saving: true }));
        const stored = await dispatch(undo(combineUndos(undosFrom(round, at))));
        const moved = stored && { round: reopenTurn(round, at), revealed: true };
        dispatch(reviewUpdated({ ...moved, saving: false }));
    };
}
