// The server's calls for creating songs.
import {
    jobListSchema,
    jobReplySchema,
    reachSchema,
    type CreateJobInput,
    type ReachRequest,
} from '@song/core/api/jobs';

import { fetchJson, PACK_BUILD_MS } from './client';

const jobPath = (id: string) => `/jobs/${encodeURIComponent(id)}`;

export const fetchReach = (body: ReachRequest, signal: AbortSignal) =>
    fetchJson('/reach', reachSchema, { method: 'POST', body, signal, timeoutMs: PACK_BUILD_MS });

export const startJob = (body: CreateJobInput) =>
    fetchJson('/jobs', jobReplySchema, { method: 'POST', body, signedIn: true });

export const restartJob = (id: string, idempotencyKey: string) =>
    fetchJson(`${jobPath(id)}/retry`, jobReplySchema, { method: 'POST', body: { idempotencyKey }, signedIn: true });

export const fetchJob = (id: string) => fetchJson(jobPath(id), jobReplySchema, { signedIn: true });

export const fetchJobs = () => fetchJson('/jobs', jobListSchema, { signedIn: true });
