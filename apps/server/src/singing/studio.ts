// The worker threads that sing and speak. They start on demand and leave when idle, and on Linux they yield the
// processor to the thread that answers requests.
import type { Variant } from '@song/core/language';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

import { Refusal } from '../http/errors';
import { paths } from '../paths';
import type { Sung } from '../worker-tasks';
import type { Recording, Sheet } from './recording';

export const SINGING_THREADS = Math.min(4, Math.max(2, availableParallelism() - 1));
const MOST_WAITING = 200;
const IDLE_MS = 120_000;

/** `ahead` is for a song that nobody is waiting for yet. */
export type Urgency = 'now' | 'ahead';
export type Studio = ReturnType<typeof createStudio>;

async function run<Result>(pool: Piscina, name: string, task: unknown): Promise<Result> {
    if (pool.queueSize >= MOST_WAITING) {
        throw new Refusal(503, 'busy', 'The server is busy. Try again in a moment.');
    }
    const sung: Sung<Result> = await pool.run(task, { name });
    if ('unsingable' in sung) {
        throw new Refusal(422, 'unsingable', sung.unsingable);
    }
    return sung.result;
}

export function createStudio() {
    const pool = (maxThreads: number, niceIncrement: number) =>
        new Piscina({ filename: paths.worker, minThreads: 0, maxThreads, niceIncrement, idleTimeout: IDLE_MS });
    // Speech has a thread of its own, so that a word never waits behind a song.
    const pools = { now: pool(SINGING_THREADS, 2), ahead: pool(1, 10), speech: pool(1, 0) };

    return {
        record: (sheet: Sheet, urgency: Urgency = 'now') => run<Recording>(pools[urgency], 'record', sheet),
        speak: (variant: Variant, text: string) => run<Uint8Array>(pools.speech, 'speak', { variant, texts: [text] }),
        close: () => Promise.all(Object.values(pools).map((each) => each.destroy())),
    };
}
