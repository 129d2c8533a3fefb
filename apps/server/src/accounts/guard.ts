// Route options for calls that need a session. The check runs before the body is read.
import type { FastifyRequest } from 'fastify';

import type { Services } from '../services';
import { accountIdFor, signedOut } from './sessions';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set on routes that use `requireSession`. */
        accountId: string;
    }
}

export const security = [{ session: [] }];

export function requireSession({ store }: Services) {
    return async (request: FastifyRequest) => {
        const { authorization } = request.headers;
        if (!authorization) {
            throw signedOut();
        }
        request.accountId = await accountIdFor((await store).db, authorization);
    };
}
