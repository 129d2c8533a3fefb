// The round of review in progress. It waits here while the learner visits a song or another tab.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@song/core/language';
import type { Round } from '@song/core/scheduling/round';

import type { RootState } from './create-store';
import { selectTargetLang } from './selectors';

interface ReviewState {
    round: Round | null;
    lang: Language | null;
    /** The card on screen shows its answer. */
    revealed: boolean;
    /** A grade or an undo is being stored, and the round holds still. */
    saving: boolean;
}

const initialState: ReviewState = { round: null, lang: null, revealed: false, saving: false };

const slice = createSlice({
    name: 'review',
    initialState,
    reducers: {
        reviewUpdated: (state, { payload }: PayloadAction<Partial<ReviewState>>) => ({ ...state, ...payload }),
    },
});
export const { reviewUpdated } = slice.actions;

export const reviewReducer = slice.reducer;

/** A round belongs to the language it was started in. */
export const selectRound = (state: RootState) =>
    state.review.lang === selectTargetLang(state) ? state.review.round : null;

export const revealCard = () => reviewUpdated({ revealed: true });
export const closeRound = () => reviewUpdated(initialState);
