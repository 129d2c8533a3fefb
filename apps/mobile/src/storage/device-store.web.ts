// Storage in a browser: IndexedDB, where a write and its expectations are one transaction across all tabs.
import { createStore, getMany, keys, promisifyRequest } from 'idb-keyval';

import type { KeyValueStore } from './key-value-store';

const withStore = createStore('song-records', 'values');
const otherTabs = new BroadcastChannel('song-records');

export const deviceStore: KeyValueStore = {
    keys: () => keys<string>(withStore),
    async read(wanted) {
        const values = await getMany<unknown>([...wanted], withStore);
        return values.map((value) => (value === undefined ? null : String(value)));
    },
    async write({ expect, set, remove }) {
        const written = await withStore('readwrite', async (store) => {
            // Requests run in order, so the writes go with the reads in one trip, and are taken back if those disagree.
            const reads = expect.map(([key]) => store.get(key));
            try {
                set.forEach(([key, value]) => store.put(value, key));
                remove.forEach((key) => store.delete(key));
            } catch (error) {
                store.transaction.abort();
                throw error;
            }
            const found = await Promise.all(reads.map(promisifyRequest<unknown>));
            if (expect.some(([, value], index) => (found[index] ?? null) !== value)) {
                store.transaction.abort();
                return false;
            }
            await promisifyRequest(store.transaction);
            return true;
        });
        if (written) {
            otherTabs.postMessage(null);
        }
        return written;
    },
    onOutsideWrite(listener) {
        otherTabs.addEventListener('message', listener);
    },
};
