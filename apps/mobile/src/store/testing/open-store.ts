// A loaded store over storage in memory, for tests. Opening the same `disk` again is a restart.
import type { Change } from '@song/core/records/change';

import { Database } from '@/storage/database';
import { MemoryStore } from '@/storage/testing/memory-store';

import { createAppStore } from '../create-store';
import { loadLibrary, loadWords } from '../library-thunks';

export async function openStore(records: Change = {}, disk = new MemoryStore()) {
    const database = new Database(disk);
    const store = createAppStore(database);
    await store.dispatch(loadLibrary());
    if (store.getState().library.status === 'ready') {
        await database.transact([], () => records);
        await store.dispatch(loadWords());
    }
    return { store, database, disk, dispatch: store.dispatch, getState: store.getState };
}
