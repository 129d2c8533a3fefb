// Every path that the server takes from its own place on disk. They hold for `src` and for the bundle in `dist`.
import { fileURLToPath } from 'node:url';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const paths = {
    content: fromRoot('content'),
    web: fromRoot('apps/mobile/dist'),
    /** In the working folder, so that reinstalling the package keeps it. */
    data: '.data',
    migrations: fromRoot('apps/server/migrations'),
    worker: fileURLToPath(new URL('worker-entry.mjs', import.meta.url)),
};
