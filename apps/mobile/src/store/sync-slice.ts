import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncResult } from '@/services/sync/synchronise';

import type { RootState } from './create-store';

export type SyncStatus = SyncResult | 'starting' | 'failed';

const slice = createSlice({
    name: 'sync',
    initialState: { status: 'starting' as SyncStatus },
    reducers: { syncEnded: (_state, { payload }: PayloadAction<SyncStatus>) => ({ status: payload }) },
});

export const dataErased = createAction('sync/dataErased');

export const syncReducer = slice.reducer;
export const { syncEnded } = slice.actions;

export const selectSyncStatus = (state: RootState) => state.sync.status;
