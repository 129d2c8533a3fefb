// Background work, on pg-boss. A task is queued in the transaction that calls for it, so neither exists alone.
import PgBoss from 'pg-boss';

import type { Config } from '../config';
import { executorIn, type Database, type Db } from './database';

export interface Attempt {
    jobId: string;
    attempt: number;
}

interface Tasks {
    'create-song': Attempt;
    /** Where a song lands once two workers have died on it or run out of time. */
    'lost-song': Attempt;
    'revoke-apple': { token: string };
}

export type Queue = Awaited<ReturnType<typeof startQueue>>;

export async function startQueue(
    { executor }: Database,
    seconds: Config['jobSeconds'],
    onError: (error: Error) => void,
) {
    const boss = new PgBoss({
        db: executor,
        schedule: false,
        maintenanceIntervalSeconds: seconds.sweep,
        deleteAfterDays: 1,
    });
    boss.on('error', onError);
    await boss.start();

    const persistent = { retryLimit: 14, retryDelay: 5, retryBackoff: true, expireInSeconds: 60 };
    const options: Record<keyof Tasks, PgBoss.SendOptions> = {
        'lost-song': persistent,
        'revoke-apple': persistent,
        'create-song': { retryLimit: 1, expireInSeconds: seconds.expiry, deadLetter: 'lost-song' },
    };
    for (const name of Object.keys(options)) {
        await boss.createQueue(name);
    }
    const workers: string[] = [];

    return {
        async send<Name extends keyof Tasks>(tx: Db, name: Name, data: Tasks[Name]) {
            if (!(await boss.send(name, data, { ...options[name], db: executorIn(tx) }))) {
                throw new Error(`The ${name} queue refused a task.`);
            }
        },
        async work<Name extends keyof Tasks>(name: Name, handle: (data: Tasks[Name]) => Promise<void>) {
            workers.push(
                await boss.work<Tasks[Name]>(name, { pollingIntervalSeconds: 2 }, ([task]) => handle(task.data)),
            );
        },
        /** Spares this process's workers the wait for their next poll. */
        wake: () => workers.forEach((id) => boss.notifyWorker(id)),
        /** Unfinished tasks go back to the queue. */
        stop: () => boss.stop({ graceful: false }),
    };
}
