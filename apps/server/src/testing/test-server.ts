// The real server with a test's controls added: reading sign-in codes, setting balances, and failing, holding or
// copying jobs.
import { emailSchema } from '@song/core/api/account';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { startSession } from '../accounts/sessions';
import type { Config } from '../config';
import { lockAccount, post } from '../credits/ledger';
import { createdSongs, jobs } from '../db/schema';
import { createServer } from '../server';

const UNLIMITED = { general: 1e9, signIn: 1e9, create: 1e9, reach: 1e9, speech: 1e9 };

/** Tests share one address, so they would use up each other's requests. */
export const withoutRateLimits = (config: Config): Config => ({ ...config, rates: UNLIMITED });

export async function createTestServer(config: Config) {
    const codes = new Map<string, string>();
    /** Descriptions whose next job fails. */
    const failing = new Set<string>();
    /** Descriptions whose jobs wait at "writing". */
    const held = new Map<string, { released: Promise<void>; release: () => void }>();

    const server = await createServer(config, (real) => ({
        ...real,
        mailer: config.mail
            ? real.mailer
            : { ...real.mailer, sendCode: async (email, code) => void codes.set(email, code) },
        writer: {
            ...real.writer,
            async write(brief) {
                await held.get(brief.description)?.released;
                if (failing.delete(brief.description)) {
                    throw new Error('Failed on demand');
                }
                return real.writer.write(brief);
            },
        },
        onError: (error) => void (String(error).includes('on demand') || real.onError(error)),
    }));

    /** Makes the account if need be. */
    async function signIn(email: string, balance: number) {
        const { db } = await server.services.store;
        const session = await startSession(db, { identity: `email:${email}`, email });
        const accountId = session.account.id;
        await db.transaction(async (tx) => {
            const amount = balance - ((await lockAccount(tx, accountId)) ?? 0);
            await post(tx, { accountId, kind: 'grant', amount, reference: randomUUID() });
        });
        return session;
    }

    /** Fills an account with finished songs, without singing them. */
    async function copyJob(id: string, count: number) {
        const { db } = await server.services.store;
        const [job] = await db.select().from(jobs).where(eq(jobs.id, id));
        const [created] = await db.select().from(createdSongs).where(eq(createdSongs.jobId, id));
        for (const copy of Array.from({ length: count }, () => randomUUID())) {
            await db.insert(jobs).values({ ...job, id: copy, song: { ...job.song, id: copy } });
            await db.insert(createdSongs).values({ ...created, jobId: copy });
            await post(db, { accountId: job.accountId, kind: 'commit', amount: 0, reference: copy });
        }
    }

    function hold(description: string) {
        let release = () => {};
        const released = new Promise<void>((resolve) => (release = resolve));
        held.set(description, { released, release });
        return release;
    }

    const controls: FastifyPluginAsyncZod = async (app) => {
        const email = z.object({ email: emailSchema });
        const job = { schema: { hide: true, body: z.object({ description: z.string() }) } };
        app.get('/code', { schema: { hide: true, querystring: email } }, async ({ query }) => ({
            code: codes.get(query.email),
        }));
        app.post('/balance', { schema: { hide: true, body: email.extend({ balance: z.int() }) } }, ({ body }) =>
            signIn(body.email, body.balance),
        );
        app.post('/copy', { schema: { hide: true, body: z.object({ id: z.uuid(), count: z.int() }) } }, ({ body }) =>
            copyJob(body.id, body.count),
        );
        app.post('/fail', job, async ({ body }) => void failing.add(body.description));
        app.post('/hold', job, async ({ body }) => void hold(body.description));
        app.post('/release', job, async ({ body }) => held.get(body.description)?.release());
    };
    await server.app.register(controls, { prefix: '/testing' });

    return { ...server, codes, failing, hold, signIn };
}
