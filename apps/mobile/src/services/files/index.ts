import { Directory, File, Paths } from 'expo-file-system';

import { FileWriteError, type FileStore } from '@/services/files/file-store';

function existing(path: string): File | null {
    const file = new File(Paths.document, path);
    return file.exists ? file : null;
}

function filesUnder(folder: string): string[] {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) {
        return [];
    }
    return directory.list().flatMap((entry) => {
        const path = `${folder}/${entry.name}`;
        return entry instanceof Directory ? filesUnder(path) : [path];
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
        } catch (error) {
            if (draft.exists) {
                draft.delete();
            }
            throw new FileWriteError(error);
        }
        // `move` refuses to replace a file.
        existing(path)?.delete();
        draft.move(target);
    },
    readText: async (path) => existing(path)?.text() ?? null,
    readBytes: async (path) => existing(path)?.bytes() ?? null,
    uri: async (path) => existing(path)?.uri ?? null,
    list: async (folder) => filesUnder(folder),
    async remove(path) {
        const directory = new Directory(Paths.document, path);
        (directory.exists ? directory : existing(path))?.delete();
    },
} satisfies FileStore;
