// The import that is running. It is stored nowhere, so closing the app leaves no half-made song.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './create-store';

export interface ImportProgress {
    title: string;
    step: string;
    share: number;
}

interface ImportState {
    progress: ImportProgress | null;
    error: string | null;
}

const initialState: ImportState = { progress: null, error: null };

const slice = createSlice({
    name: 'import',
    initialState,
    reducers: {
        importAdvanced: (_state, { payload }: PayloadAction<ImportProgress>) => ({ progress: payload, error: null }),
        importEnded: (_state, { payload }: PayloadAction<string | null>) => ({ progress: null, error: payload }),
    },
});

export const importReducer = slice.reducer;
export const { importAdvanced, importEnded } = slice.actions;

export const selectImport = (state: RootState) => state.import;
