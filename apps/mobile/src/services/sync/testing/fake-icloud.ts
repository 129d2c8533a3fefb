// A stand-in for react-native-cloud-storage's file calls. Each device has its own copy of the container, which meets
// the server's only when a test says so, and new files arrive as placeholders.
export function createServer() {
    return new Map();
}

export function createContainer(server, localFiles) {
    const here = new Map();
    const outbox = new Map();
    const asked = new Set();
    const nameOf = (path) => path.replace('/sync/', '').replace(/^\.(.+)\.icloud$/, '$1');
    const present = (path) =>
        here.has(nameOf(path)) && path.endsWith('.icloud') === (here.get(nameOf(path)) === 'placeholder');
    const need = (path) => {
        if (!present(path)) {
            throw new Error(`File ${path} not found`);
        }
        return here.get(nameOf(path));
    };
    const put = (path, bytes) => {
        here.set(nameOf(path), bytes);
        outbox.set(nameOf(path), bytes);
        container.written.push(nameOf(path));
    };
    const localPath = (path) => (path.startsWith('/') ? path.slice(1) : Promise.reject(new Error('Not a plain path')));

    const container = {
        signedIn: true,
        written: [],
        here,
        /** Exchanges files with the server. `arrives` picks those that come this time. */
        transfer(arrives = () => true) {
            outbox.forEach((bytes, name) => (bytes ? server.set(name, bytes) : server.delete(name)));
            outbox.clear();
            [...here.keys()].filter((name) => !server.has(name)).forEach((name) => here.delete(name));
            for (const [name, bytes] of server) {
                if (arrives(name) && (!here.has(name) || asked.has(name))) {
                    here.set(name, asked.has(name) ? bytes : 'placeholder');
                }
            }
        },
        isCloudAvailable: async () => container.signedIn,
        mkdir: async () => undefined,
        readdir: async () => [...here].map(([name, bytes]) => (bytes === 'placeholder' ? `.${name}.icloud` : name)),
        exists: async (path) => present(path),
        triggerSync: async (path) => void asked.add(nameOf(path)),
        readFile: async (path) => need(path).toString(),
        writeFile: async (path, text) => put(path, Buffer.from(text)),
        uploadFile: async (path, from) => put(path, await localFiles.readBytes(await localPath(from))),
        async downloadFile(path, to) {
            if (await localFiles.uri(await localPath(to))) {
                throw new Error(`File ${to} already exists`);
            }
            await localFiles.write(to.slice(1), need(path));
        },
        async unlink(path) {
            need(path);
            here.delete(nameOf(path));
            outbox.set(nameOf(path), null);
        },
    };
    return container;
}
