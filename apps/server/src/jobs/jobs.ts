// A job's life in the database. Each attempt reserves the cost once, and is settled once: committed or refunded.
import { SONG_COST } from '@song/core/api/credits';
import type { JobReply, JobState } from '@song/core/api/jobs';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { signedOut } from '../accounts/sessions';
import { lockAccount, post } from '../credits/ledger';
import type { Db } from '../db/database';
import type { Attempt } from '../db/queue';
import { accounts, createdSongs, idempotencyKeys, jobs } from '../db/schema';
import { sha256 } from '../hash';
import { notFound, Refusal } from '../http/errors';
import type { Store } from '../services';

export type JobRow = typeof jobs.$inferSelect;

export interface KeyedRequest {
    accountId: string;
    key: string;
    /** What was asked. The same key may not ask for something else. */
    asked: unknown;
}

export type Outcome =
    | { error: string }
    | (Pick<JobRow, 'song' | 'reachedRatio'> & { created: Omit<typeof createdSongs.$inferInsert, 'jobId'> });

const LISTED_JOBS = 200;
const UNSETTLED: JobState[] = ['queued', 'writing', 'singing'];

const shown = {
    id: jobs.id,
    songId: jobs.id,
    state: jobs.state,
    error: jobs.error,
    song: jobs.song,
    reachedRatio: jobs.reachedRatio,
};
const referenceOf = ({ jobId, attempt }: Attempt) => `${jobId}:${attempt}`;
const isUnsettled = ({ jobId, attempt }: Attempt) =>
    and(eq(jobs.id, jobId), eq(jobs.attempt, attempt), inArray(jobs.state, UNSETTLED));

/** Job and balance are read in one statement, so the balance includes any refund that the state implies. */
export async function findJob(db: Db, accountId: string, id: string): Promise<JobReply> {
    const [job] = await db
        .select({ ...shown, balance: accounts.balance })
        .from(jobs)
        .innerJoin(accounts, eq(accounts.id, jobs.accountId))
        .where(and(eq(jobs.id, id), eq(jobs.accountId, accountId)));
    if (!job) {
        throw notFound('song');
    }
    return job;
}

export async function listJobs(db: Db, accountId: string) {
    const rows = await db
        .select({ job: shown, balance: accounts.balance })
        .from(accounts)
        .leftJoin(jobs, eq(jobs.accountId, accounts.id))
        .where(eq(accounts.id, accountId))
        .orderBy(desc(jobs.createdAt))
        .limit(LISTED_JOBS);
    return { jobs: rows.flatMap(({ job }) => job ?? []), balance: rows.at(0)?.balance ?? 0 };
}

export function unsettledAttempts(db: Db): Promise<Attempt[]> {
    return db.select({ jobId: jobs.id, attempt: jobs.attempt }).from(jobs).where(inArray(jobs.state, UNSETTLED));
}

/** The job that this key has already started, if any. */
export async function jobStartedBy(db: Db, { accountId, key, asked }: KeyedRequest): Promise<string | undefined> {
    const [earlier] = await db
        .select()
        .from(idempotencyKeys)
        .where(and(eq(idempotencyKeys.accountId, accountId), eq(idempotencyKeys.key, key)));
    if (earlier && earlier.requestHash !== sha256(JSON.stringify(asked))) {
        throw new Refusal(409, 'key_reused', 'That request was already sent with other details. Start it again.');
    }
    return earlier?.jobId;
}

/** The attempt, its reservation and its place in the queue all happen, or none does. Resolves with the job's id. */
async function startAttempt({ db, queue }: Store, request: KeyedRequest, open: (tx: Db) => Promise<Attempt>) {
    const { accountId, key, asked } = request;
    const jobId = await db.transaction(async (tx) => {
        const balance = await lockAccount(tx, accountId);
        if (balance === null) {
            throw signedOut();
        }
        const earlier = await jobStartedBy(tx, request);
        if (earlier) {
            return earlier;
        }
        const attempt = await open(tx);
        if (balance < SONG_COST) {
            throw new Refusal(402, 'not_enough_credits', `A song costs ${SONG_COST} credits, and you have ${balance}.`);
        }
        await post(tx, { accountId, kind: 'reserve', amount: -SONG_COST, reference: referenceOf(attempt) });
        await tx
            .insert(idempotencyKeys)
            .values({ accountId, key, requestHash: sha256(JSON.stringify(asked)), jobId: attempt.jobId });
        await queue.send(tx, 'create-song', attempt);
        return attempt.jobId;
    });
    queue.wake();
    return jobId;
}

export function createJob(
    store: Store,
    request: KeyedRequest,
    job: Pick<JobRow, 'id' | 'request' | 'knownLemmas' | 'song'>,
) {
    return startAttempt(store, request, async (tx) => {
        await tx.insert(jobs).values({ ...job, accountId: request.accountId });
        return { jobId: job.id, attempt: 1 };
    });
}

export function retryJob(store: Store, request: KeyedRequest, jobId: string) {
    return startAttempt(store, request, async (tx) => {
        if ((await findJob(tx, request.accountId, jobId)).state !== 'failed') {
            throw new Refusal(409, 'not_failed', 'Only a song that failed can be tried again.');
        }
        const [attempt] = await tx
            .update(jobs)
            .set({ state: 'queued', error: null, attempt: sql`${jobs.attempt} + 1` })
            .where(eq(jobs.id, jobId))
            .returning({ jobId: jobs.id, attempt: jobs.attempt });
        return attempt;
    });
}

/** Undefined when the attempt is already settled, or its account is gone. */
export async function advance(db: Db, attempt: Attempt, state: 'writing' | 'singing'): Promise<JobRow | undefined> {
    return (await db.update(jobs).set({ state }).where(isUnsettled(attempt)).returning()).at(0);
}

/** Of several workers that settle one attempt, the first counts. */
export function settle(db: Db, attempt: Attempt, outcome: Outcome): Promise<void> {
    return db.transaction(async (tx) => {
        const [job] = await tx.select({ accountId: jobs.accountId }).from(jobs).where(isUnsettled(attempt));
        if (!job || (await lockAccount(tx, job.accountId)) === null) {
            return;
        }
        const failed = 'error' in outcome;
        const change: Partial<JobRow> = failed
            ? { state: 'failed', error: outcome.error }
            : { state: 'done', song: outcome.song, reachedRatio: outcome.reachedRatio, knownLemmas: [] };
        const settled = await tx.update(jobs).set(change).where(isUnsettled(attempt)).returning({ id: jobs.id });
        if (settled.length === 0) {
            return;
        }
        const entry = { accountId: job.accountId, reference: referenceOf(attempt) };
        if (failed) {
            await post(tx, { ...entry, kind: 'refund', amount: SONG_COST });
            return;
        }
        await tx.insert(createdSongs).values({ jobId: attempt.jobId, ...outcome.created });
        await post(tx, { ...entry, kind: 'commit', amount: 0 });
    });
}
