// The stored records as screens see them. The reducer is a plain one: Immer would walk and freeze 10,000-entry maps.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { EMPTY_LIBRARY, type Library } from '@song/core/records/library';
import type { Preferences } from '@song/core/records/preferences';
import type { Day } from '@song/core/records/schema';

import type { LoadFailure } from '@/storage/errors';
import type { Snapshot } from '@/storage/snapshot';

import { currentMoment } from './clock';

export interface LibraryState {
    status: 'loading' | 'ready' | 'error';
    loadFailure: LoadFailure | null;
    /** Items and cards follow a moment after `ready`. Statuses and counts don't wait for them. */
    wordsReady: boolean;
    records: Library;
    /** Shown at once, while they are being stored. */
    pendingPreferences: Partial<Preferences> | null;
    saveError: string | null;
    today: Day;
}

export const libraryUpdated = createAction<Partial<LibraryState>>('library/updated');

export function recordsRead({ library, shelves }: Snapshot) {
    const wordsReady = shelves.has('items') && shelves.has('cards');
    return libraryUpdated({ records: library, wordsReady, today: currentMoment().today });
}

export const dismissSaveError = () => libraryUpdated({ saveError: null });

export function libraryReducer(state: LibraryState | undefined, action: UnknownAction): LibraryState {
    const current = state ?? {
        status: 'loading',
        loadFailure: null,
        wordsReady: false,
        records: EMPTY_LIBRARY,
        pendingPreferences: null,
        saveError: null,
        today: currentMoment().today,
    };
    return libraryUpdated.match(action) ? { ...current, ...action.payload } : current;
}
