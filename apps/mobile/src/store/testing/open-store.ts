// A loaded store over storage in memory, for tests. Opening the same `disk` again is a restart.
import { configureStore } from '@reduxjs/toolkit';
import type { Change } from '@song/core/records/change';

import { Database } from '@/storage/database';
import { MemoryStore } from '@/storage/testing/memory-store';

import type { AppStore } from '../create-store';
import { libraryReducer, recordsRead } from '../library-slice';
import { loadLibrary, loadWords } from '../library-thunks';
import { reviewReducer } from '../review-slice';

export async function openStore(records: Change = {}, disk = new MemoryStore()) {
    const database = new Database(disk);
    // Only the slices that run in Node: the others import the platform's services.
    const store = configureStore({
        reducer: { library: libraryReducer, review: reviewReducer },
        middleware: (defaults) =>
            defaults({ thunk: { extraArgument: { database } }, immutableCheck: false, serializableCheck: false }),
    }) as unknown as AppStore;
    database.subscribe(({ snapshot }) => store.dispatch(recordsRead(snapshot)));
    await store.dispatch(loadLibrary());
    if (store.getState().library.status === 'ready') {
        await database.transact([], () => records);
        await store.dispatch(loadWords());
    }
    return { store, database, disk, dispatch: store.dispatch, getState: store.getState };
}
