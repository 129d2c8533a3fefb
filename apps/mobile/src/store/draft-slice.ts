// The Create form. It lives here so that a visit to Sign-in, the Store or Home loses nothing that was typed.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Genre, Level } from '@song/core/song/schema';
import type { Topic } from '@song/core/writing/topics';

import type { RootState } from './create-store';

export interface Draft {
    tab: 'describe' | 'lyrics';
    description: string;
    /** Null leaves it to the description. */
    topic: Topic | null;
    level: Level | null;
    /** Null until the slider is moved. */
    mix: number | null;
    lyrics: string;
    genre: Genre;
}

const initialState: Draft = {
    tab: 'describe',
    description: '',
    topic: null,
    level: null,
    mix: null,
    lyrics: '',
    genre: 'pop',
};

const slice = createSlice({
    name: 'draft',
    initialState,
    reducers: {
        draftEdited: (state, { payload }: PayloadAction<Partial<Draft>>) => ({ ...state, ...payload }),
    },
});

export const draftReducer = slice.reducer;
export const { draftEdited } = slice.actions;

export const selectDraft = (state: RootState) => state.draft;
