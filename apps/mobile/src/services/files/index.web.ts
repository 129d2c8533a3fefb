// In a browser, files are blobs in IndexedDB.
import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import { FileWriteError, type FileStore } from '@/services/files/file-store';

const blobs = createStore('song-files', 'files');
const addresses = new Map<string, string>();

function read(path: string): Promise<Blob | undefined> {
    return get<Blob>(path, blobs);
}

function forgetAddress(path: string): void {
    URL.revokeObjectURL(addresses.get(path) ?? '');
    addresses.delete(path);
}

export const files = {
    async write(path, data) {
        try {
            await set(path, new Blob([data as BlobPart]), blobs);
        } catch (error) {
            throw new FileWriteError(error);
        }
        forgetAddress(path);
    },
    readText: async (path) => (await read(path))?.text() ?? null,
    async readBytes(path) {
        const blob = await read(path);
        return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async uri(path) {
        const blob = await read(path);
        if (!blob) {
            return null;
        }
        const address = addresses.get(path) ?? URL.createObjectURL(blob);
        addresses.set(path, address);
        return address;
    },
    async list(folder): Promise<string[]> {
        const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
        const keys = await blobs('readonly', (store) => promisifyRequest(store.getAllKeys(range)));
        return keys.map(String);
    },
    async remove(path): Promise<void> {
        const paths = [path, ...(await files.list(path))];
        await delMany(paths, blobs);
        paths.forEach(forgetAddress);
    },
} satisfies FileStore;
