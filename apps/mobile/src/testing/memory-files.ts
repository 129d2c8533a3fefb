// The device's files, in memory.
export function createMemoryFiles() {
    const stored = new Map();
    const under = (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`));
    return {
        write: async (path, data) => void stored.set(path, Buffer.from(data)),
        readText: async (path) => stored.get(path)?.toString() ?? null,
        readBytes: async (path) => stored.get(path) ?? null,
        uri: async (path) => (stored.has(path) ? `file:///${path}` : null),
        list: async (folder) => under(folder),
        remove: async (path) => [path, ...under(path)].forEach((each) => stored.delete(each)),
    };
}

export const files = createMemoryFiles();
