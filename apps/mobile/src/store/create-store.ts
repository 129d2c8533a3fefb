// Builds the Redux store over a database. Each slice has a line in `reducer`.
import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Database } from '@/storage/database';

import { accountReducer } from './account-slice';
import { draftReducer } from './draft-slice';
import { importReducer } from './import-slice';
import { libraryReducer, libraryUpdated, recordsRead } from './library-slice';
import { songsReducer } from './songs-slice';
import { dataErased, syncReducer } from './sync-slice';
import { reviewReducer } from './review-slice';

const reducer = combineReducers({
    library: libraryReducer,
    account: accountReducer,
    draft: draftReducer,
    songs: songsReducer,
    import: importReducer,
    sync: syncReducer,
    review: reviewReducer,
});

/** Deleting the account also drops what was only in memory, such as lyrics typed into Create. */
const rootReducer: typeof reducer = (state, action) =>
    reducer(state && dataErased.match(action) ? { library: state.library, account: state.account } : state, action);

export function createAppStore(database: Database) {
    const store = configureStore({
        reducer: rootReducer,
        middleware: (defaults) =>
            defaults({
                thunk: { extraArgument: { database } },
                // The records are large read-only maps, which the development checks would walk on every action.
                immutableCheck: { ignoredPaths: ['library.records'] },
                serializableCheck: { ignoredPaths: ['library.records'], ignoredActions: [libraryUpdated.type] },
            }),
    });
    database.subscribe(({ snapshot }) => store.dispatch(recordsRead(snapshot)));
    return store;
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, { database: Database }, UnknownAction>;
