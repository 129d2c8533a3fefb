// Where synced files are kept. Files may arrive late, in any order, or not whole.

export interface SyncStore {
    status(): Promise<'icloud' | 'local-only'>;
    list(): Promise<string[]>;
    /** Null while the file is still on its way. */
    read(name: string): Promise<string | null>;
    write(name: string, text: string): Promise<void>;
    upload(name: string, fileUri: string): Promise<void>;
    /** Nothing may be at `fileUri` yet. False while the file is still on its way. */
    download(name: string, fileUri: string): Promise<boolean>;
    remove(name: string): Promise<void>;
}

/** For Android and browsers, which have no iCloud. */
export const localOnlyStore: SyncStore = {
    status: async () => 'local-only',
    list: async () => [],
    read: async () => null,
    write: async () => undefined,
    upload: async () => undefined,
    download: async () => false,
    remove: async () => undefined,
};
