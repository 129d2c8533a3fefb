// The balance, and turning store transactions into credits.
import { creditsSchema, grantSchema, purchaseSchema } from '@song/core/api/credits';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { requireSession, security } from '../accounts/guard';
import { refusals } from '../http/create-app';
import { Refusal } from '../http/errors';
import type { Services } from '../services';
import { balanceOf, grantPurchase } from './ledger';

export const creditRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
    const { store, config } = services;
    const onRequest = requireSession(services);

    app.get(
        '/credits',
        {
            onRequest,
            schema: { summary: 'The credit balance', security, response: { 200: creditsSchema, ...refusals } },
        },
        async ({ accountId }) => ({ balance: await balanceOf((await store).db, accountId) }),
    );

    app.post(
        '/purchases',
        {
            onRequest,
            schema: {
                summary: 'Grant the credits of a store transaction, once',
                security,
                body: purchaseSchema,
                response: { 200: grantSchema, ...refusals },
            },
        },
        async ({ accountId, body }) => {
            if (config.mode === 'production') {
                throw new Refusal(403, 'purchase_refused', "This server doesn't accept test purchases.");
            }
            return grantPurchase((await store).db, accountId, body);
        },
    );
};
