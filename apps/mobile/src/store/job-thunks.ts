// Starting songs and following them. A song's record names its job, so following goes on after a restart.
import { nanoid } from '@reduxjs/toolkit';
import type { CreateJobInput, Job, JobReply } from '@song/core/api/jobs';
import type { SongRecord } from '@song/core/records/schema';

import { ApiError } from '@/services/api/errors';
import { fetchJob, fetchJobs, restartJob, startJob } from '@/services/api/jobs';

import { balanceReported } from './account-slice';
import type { AppThunk } from './create-store';
import { saveSong, updateSong } from './library-thunks';
import { selectSong, selectSongs } from './selectors';

export type SongOrder = Omit<CreateJobInput, 'idempotencyKey'>;

const RECORD_STATES: Record<Job['state'], SongRecord['state']> = {
    queued: 'generating',
    writing: 'generating',
    singing: 'generating',
    done: 'ready',
    failed: 'failed',
};
/** The server drops a request that takes 30 s to arrive, so one that hasn't shown up by now never will. */
const DOUBT_MS = 60_000;

/** The keys of requests that got no answer, by what they asked. Asking again uses the same key. */
const unanswered = new Map<string, string>();
/** Set while the server may have jobs that this device doesn't know of: polls list them until one succeeds after it. */
let listUntil: number | null = null;
/** Counts requests that start jobs. A poll that overlaps one may be out of date, and is dropped. */
let started = 0;

function recordJob({ id, state, song, error, reachedRatio }: Job): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        const stored = getState().library.records.songs.get(song.id);
        if (
            stored &&
            (stored.deletedAt !== null || stored.state === 'ready' || stored.state === RECORD_STATES[state])
        ) {
            return;
        }
        if (!(await dispatch(saveSong({ ...song, state: RECORD_STATES[state], jobId: id, error, reachedRatio })))) {
            listJobsAgain();
        }
    };
}

/** Makes the next poll fetch the account's whole list, and those of the next `forMs` too. */
export function listJobsAgain(forMs = 0): void {
    listUntil = Math.max(listUntil ?? 0, Date.now() + forMs);
}

function startOnce(asked: string, send: (key: string) => Promise<JobReply>): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const key = unanswered.get(asked) ?? nanoid();
        unanswered.set(asked, key);
        try {
            const reply = await send(key).finally(() => started++);
            unanswered.delete(asked);
            dispatch(balanceReported(reply.balance));
            await dispatch(recordJob(reply));
        } catch (error) {
            listJobsAgain(DOUBT_MS);
            throw error;
        }
    };
}

/** Rejects with a message for the learner. Sending the same order again never charges twice. */
export function orderSong(order: SongOrder): AppThunk<Promise<void>> {
    const asked = JSON.stringify({ ...order, knownLemmas: undefined });
    return startOnce(asked, (idempotencyKey) => startJob({ ...order, idempotencyKey }));
}

/** Reserves the credits anew. Rejects with a message for the learner. */
export function retrySong(songId: string): AppThunk<Promise<void>> {
    return (dispatch, getState) => {
        const { jobId, updatedAt } = selectSong(getState(), songId) ?? {};
        // Each failure is a new version of the record, and so gets a new key.
        return dispatch(startOnce(`${songId} ${updatedAt}`, (key) => restartJob(jobId ?? songId, key)));
    };
}

function followJob(songId: string, jobId: string): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const before = started;
        try {
            const reply = await fetchJob(jobId);
            if (before === started) {
                dispatch(balanceReported(reply.balance));
                await dispatch(recordJob(reply));
            }
        } catch (error) {
            if (!(error instanceof ApiError) || error.code !== 'not_found') {
                throw error;
            }
            await dispatch(updateSong(songId, { state: 'failed', error: 'This song isn’t on your account.' }));
        }
    };
}

/** Takes in the account's jobs, such as one whose answer was lost or that another device started. */
function listJobs(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const before = started;
        const { jobs, balance } = await fetchJobs();
        if (before !== started) {
            return;
        }
        if (listUntil !== null && Date.now() >= listUntil) {
            listUntil = null;
        }
        dispatch(balanceReported(balance));
        for (const job of jobs.reverse()) {
            await dispatch(recordJob(job));
        }
    };
}

/** One round of polling. It calls nothing when there is nothing to wait for. */
export function pollJobs(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        for (const { id, jobId, state } of selectSongs(getState())) {
            if (state === 'generating' && jobId) {
                await dispatch(followJob(id, jobId));
            }
        }
        if (listUntil !== null) {
            await dispatch(listJobs());
        }
    };
}
