// Creating songs: what is in reach, starting a job, following it and trying it again.
import {
    createJobSchema,
    jobListSchema,
    jobReplySchema,
    reachRequestSchema,
    reachSchema,
    retryJobSchema,
} from '@song/core/api/jobs';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { requireSession, security } from '../accounts/guard';
import { perMinute, refusals } from '../http/create-app';
import type { Services } from '../services';
import { createJob, findJob, jobStartedBy, listJobs, retryJob } from './jobs';
import { briefOf, provisionalSong } from './request';

/** Room for the longest list of known lemmas. */
const bodyLimit = 1024 * 1024;
const params = z.object({ id: z.uuid() });
const response = { 200: jobReplySchema, ...refusals };

export const jobRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
    const { store, writer } = services;
    const { rates } = services.config;
    const onRequest = requireSession(services);

    const jobReply = async (accountId: string, id: string) => findJob((await store).db, accountId, id);

    app.post(
        '/reach',
        {
            bodyLimit,
            config: perMinute(rates.reach),
            schema: {
                summary: 'The topics and mixes that can be written for a learner',
                body: reachRequestSchema,
                response: { 200: reachSchema, ...refusals },
            },
        },
        ({ body }) => writer.reach(body),
    );

    app.post(
        '/jobs',
        {
            onRequest,
            bodyLimit,
            config: perMinute(rates.create),
            schema: { summary: 'Reserve credits and start making a song', security, body: createJobSchema, response },
        },
        async ({ accountId, body: { idempotencyKey, knownLemmas, ...request } }) => {
            const keyed = { accountId, key: idempotencyKey, asked: request };
            const earlier = await jobStartedBy((await store).db, keyed);
            if (earlier) {
                return jobReply(accountId, earlier);
            }
            const id = randomUUID();
            const brief = briefOf(request, knownLemmas, id);
            if (brief) {
                await writer.check(brief);
            }
            const job = { id, request, knownLemmas, song: provisionalSong(id, request) };
            return jobReply(accountId, await createJob(await store, keyed, job));
        },
    );

    app.get(
        '/jobs',
        {
            onRequest,
            schema: { summary: "The learner's latest jobs", security, response: { 200: jobListSchema, ...refusals } },
        },
        async ({ accountId }) => listJobs((await store).db, accountId),
    );

    app.get('/jobs/:id', { onRequest, schema: { summary: "A job's state", security, params, response } }, (request) =>
        jobReply(request.accountId, request.params.id),
    );

    app.post(
        '/jobs/:id/retry',
        {
            onRequest,
            config: perMinute(rates.create),
            schema: {
                summary: 'Reserve credits anew and try a failed job again',
                security,
                params,
                body: retryJobSchema,
                response,
            },
        },
        async ({ accountId, params: { id }, body }) => {
            const keyed = { accountId, key: body.idempotencyKey, asked: { retry: id } };
            return jobReply(accountId, await retryJob(await store, keyed, id));
        },
    );
};
