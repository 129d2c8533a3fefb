// Storage in memory, as weak as a phone's: keys are set one by one, and any of them can be made to fail.
import type { KeyValueStore, Write } from '../key-value-store';

export class MemoryStore implements KeyValueStore {
    /** Runs before each key is set or removed. It throws to fail the write there. */
    beforeKey: (key: string, value: string | null) => void = () => {};
    readonly keysRead: string[] = [];
    private readonly listeners: (() => void)[] = [];

    constructor(readonly values = new Map<string, string>()) {}

    async keys() {
        return [...this.values.keys()];
    }

    async read(keys: readonly string[]) {
        keys.forEach((key) => this.keysRead.push(key));
        return keys.map((key) => this.values.get(key) ?? null);
    }

    async write({ expect, set, remove }: Write) {
        if (expect.some(([key, value]) => (this.values.get(key) ?? null) !== value)) {
            return false;
        }
        for (const [key, value] of set) {
            this.beforeKey(key, value);
            this.values.set(key, value);
        }
        for (const key of remove) {
            this.beforeKey(key, null);
            this.values.delete(key);
        }
        return true;
    }

    onOutsideWrite(listener: () => void) {
        this.listeners.push(listener);
    }

    announceOutsideWrite() {
        this.listeners.forEach((listener) => listener());
    }
}
