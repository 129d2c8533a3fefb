// What the records need of a platform's storage.
export interface Write {
    /** Nothing is written unless these keys still hold these values; null means absent. */
    expect: [key: string, value: string | null][];
    /** The last entry is the one that commits: it is stored only once all before it are. */
    set: [key: string, value: string][];
    /** Removed after the commit. They may linger if the app is closed at that moment. */
    remove: string[];
}

export interface KeyValueStore {
    keys(): Promise<readonly string[]>;
    read(keys: readonly string[]): Promise<(string | null)[]>;
    /** Resolves false when an expectation fails. */
    write(write: Write): Promise<boolean>;
    /** Calls back when another browser tab has written. */
    onOutsideWrite(listener: () => void): void;
}
