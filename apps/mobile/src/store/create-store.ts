// Builds the Redux store over a database. Each slice has a line in `reducer`.
import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Database } from '@/storage/database';

import { currentMoment } from './clock';
import { libraryReducer, libraryUpdated } from './library-slice';

const reducer = combineReducers({
    library: libraryReducer,
});

export function createAppStore(database: Database) {
    const store = configureStore({
        reducer,
        middleware: (defaults) =>
            defaults({
                thunk: { extraArgument: { database } },
                // The records are large read-only maps, which the development checks would walk on every action.
                immutableCheck: { ignoredPaths: ['library.records'] },
                serializableCheck: { ignoredPaths: ['library.records'], ignoredActions: [libraryUpdated.type] },
            }),
    });
    database.subscribe(({ snapshot: { library, shelves } }) => {
        const wordsReady = shelves.has('items') && shelves.has('cards');
        store.dispatch(libraryUpdated({ records: library, wordsReady, today: currentMoment().today }));
    });
    return store;
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, { database: Database }, UnknownAction>;
