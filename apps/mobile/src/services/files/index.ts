import { Directory, File, Paths } from 'expo-file-system';

import { FileWriteError, type FileStore } from '@/services/files/file-store';

/** `move` refuses to replace a file, so the old one waits under this ending until the new one is in place. */
const REPLACED = '.replaced';

/** Puts the old file back if the app was closed halfway through replacing it. */
function existing(path: string): File | null {
    const file = new File(Paths.document, path);
    if (file.exists) {
        return file;
    }
    const replaced = new File(Paths.document, path + REPLACED);
    if (!replaced.exists) {
        return null;
    }
    replaced.move(file);
    return file;
}

function dropReplaced(path: string): void {
    const replaced = new File(Paths.document, path + REPLACED);
    if (replaced.exists) {
        replaced.delete();
    }
}

function filesUnder(folder: string): string[] {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) {
        return [];
    }
    return directory.list().flatMap((entry) => {
        const path = `${folder}/${entry.name}`;
        return entry instanceof Directory ? filesUnder(path) : [path.replace(REPLACED, '')];
    });
}

export const files = {
    async write(path, data) {
        const draft = new File(Paths.cache, `draft-${path.replaceAll('/', '-')}`);
        const target = new File(Paths.document, path);
        try {
            draft.create({ overwrite: true });
            draft.write(data);
            target.parentDirectory.create({ intermediates: true, idempotent: true });
            const old = existing(path);
            dropReplaced(path);
            old?.move(new File(Paths.document, path + REPLACED));
            draft.move(target);
        } catch (error) {
            if (draft.exists) {
                draft.delete();
            }
            throw new FileWriteError(error);
        }
        dropReplaced(path);
    },
    readText: async (path) => existing(path)?.text() ?? null,
    readBytes: async (path) => existing(path)?.bytes() ?? null,
    uri: async (path) => existing(path)?.uri ?? null,
    list: async (folder) => [...new Set(filesUnder(folder))],
    async remove(path) {
        const directory = new Directory(Paths.document, path);
        dropReplaced(path);
        (directory.exists ? directory : existing(path))?.delete();
    },
} satisfies FileStore;
