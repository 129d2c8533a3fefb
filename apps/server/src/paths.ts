// Every path that the server takes from its own place on disk. A packaged build changes only this file's answers.
import { fileURLToPath } from 'node:url';

const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const paths = {
    content: fromRoot('content'),
    web: fromRoot('apps/mobile/dist'),
    data: fromRoot('.data'),
    migrations: fromRoot('apps/server/migrations'),
    worker: fromRoot('apps/server/src/worker-entry.mjs'),
};
