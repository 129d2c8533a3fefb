// Signing in and out, and deleting an account.
import { appleSignInSchema, codeSentSchema, emailSignInSchema, sessionSchema } from '@song/core/api/account';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { accounts } from '../db/schema';
import { perMinute, refusals } from '../http/create-app';
import { Refusal } from '../http/errors';
import type { Services } from '../services';
import { issueCode, redeemCode } from './email-codes';
import { requireSession, security } from './guard';
import { endSession, startSession } from './sessions';

const nothing = { 204: z.undefined(), ...refusals };

export const accountRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
    const { store, mailer, apple } = services;
    const config = perMinute(services.config.rates.signIn);

    app.post(
        '/auth/email',
        {
            config,
            schema: {
                summary: 'Send a one-time code, or sign in with it',
                body: emailSignInSchema,
                response: { 200: sessionSchema, 202: codeSentSchema, ...refusals },
            },
        },
        async ({ body: { email, code }, log }, reply) => {
            const { db } = await store;
            if (code) {
                await redeemCode(db, email, code);
                return startSession(db, { identity: `email:${email}`, email });
            }
            await mailer.sendCode(email, await issueCode(db, email)).catch((error: unknown) => {
                log.error(error);
                throw new Refusal(502, 'mail_failed', 'The code couldn’t be sent. Check the address and try again.');
            });
            return reply.status(202).send({ delivery: mailer.delivery });
        },
    );

    app.post(
        '/auth/apple',
        {
            config,
            schema: {
                summary: 'Sign in with Apple',
                body: appleSignInSchema,
                response: { 200: sessionSchema, ...refusals },
            },
        },
        async ({ body }) => {
            if (!apple) {
                throw new Refusal(501, 'apple_off', 'This server isn’t set up for Apple sign-in. Use your email.');
            }
            return startSession((await store).db, await apple.verify(body));
        },
    );

    app.post(
        '/auth/signout',
        { schema: { summary: 'End this session', security, response: nothing } },
        async (request, reply) => {
            await endSession((await store).db, request.headers.authorization);
            return reply.status(204).send();
        },
    );

    app.delete(
        '/account',
        {
            onRequest: requireSession(services),
            schema: { summary: 'Delete the account with its credits, jobs and songs', security, response: nothing },
        },
        async ({ accountId }, reply) => {
            const { db, queue } = await store;
            await db.transaction(async (tx) => {
                const [deleted] = await tx.delete(accounts).where(eq(accounts.id, accountId)).returning();
                if (deleted?.appleRefreshToken) {
                    await queue.send(tx, 'revoke-apple', { token: deleted.appleRefreshToken });
                }
            });
            return reply.status(204).send();
        },
    );
};
