// Storage on a phone. One process writes, one write at a time, so checking and then writing is safe.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './key-value-store';

async function read(keys: readonly string[]): Promise<(string | null)[]> {
    if (keys.length === 0) {
        return [];
    }
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
}

export const deviceStore: KeyValueStore = {
    keys: () => AsyncStorage.getAllKeys(),
    read,
    async write({ expect, set, remove }) {
        const found = await read(expect.map(([key]) => key));
        if (expect.some(([, value], index) => found[index] !== value)) {
            return false;
        }
        // On iOS `multiSet` is no transaction and carries on past a failed key, so keys go one by one.
        for (const [key, value] of set) {
            await AsyncStorage.setItem(key, value);
        }
        if (remove.length > 0) {
            // The write has committed. Keys that linger are swept with the next compaction.
            await AsyncStorage.multiRemove(remove).catch(() => undefined);
        }
        return true;
    },
    onOutsideWrite() {},
};
