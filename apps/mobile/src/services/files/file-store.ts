// Files on the device. Paths are relative, since the iOS documents folder moves between installs.

export interface FileStore {
    /** Replaces the file whole, or leaves it as it was. */
    write(path: string, data: Uint8Array | string): Promise<void>;
    readText(path: string): Promise<string | null>;
    readBytes(path: string): Promise<Uint8Array | null>;
    /** An address that a player can open. */
    uri(path: string): Promise<string | null>;
    /** The paths of all files under a folder. */
    list(folder: string): Promise<string[]>;
    /** Removes a file or a folder, if it is there. */
    remove(path: string): Promise<void>;
}

export class FileWriteError extends Error {
    constructor(cause: unknown) {
        super('This could not be saved on the device. Free some storage and try again.', { cause });
    }
}
