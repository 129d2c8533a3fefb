// Accounts and their sessions. Only a token's hash is stored.
import type { Session } from '@song/core/api/account';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';

import type { Db } from '../db/database';
import { accounts, sessions } from '../db/schema';
import { sha256 } from '../hash';
import { Refusal } from '../http/errors';

type Identity = Pick<typeof accounts.$inferInsert, 'identity' | 'email' | 'appleRefreshToken'>;

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue.');

const hashOfBearer = (authorization = '') => sha256(authorization.replace(/^Bearer +/i, ''));

/** Signing in for the first time makes the account. */
export async function startSession(db: Db, identity: Identity): Promise<Session> {
    const [account] = await db
        .insert(accounts)
        .values(identity)
        .onConflictDoUpdate({ target: accounts.identity, set: identity })
        .returning({ id: accounts.id, email: accounts.email });
    await db.delete(sessions).where(and(eq(sessions.accountId, account.id), lt(sessions.expiresAt, sql`now()`)));
    const token = randomBytes(32).toString('base64url');
    await db
        .insert(sessions)
        .values({ tokenHash: sha256(token), accountId: account.id, expiresAt: sql`now() + interval '180 days'` });
    return { token, account };
}

export async function accountIdFor(db: Db, authorization: string): Promise<string> {
    const [session] = await db
        .select({ accountId: sessions.accountId })
        .from(sessions)
        .where(and(eq(sessions.tokenHash, hashOfBearer(authorization)), gt(sessions.expiresAt, sql`now()`)));
    if (!session) {
        throw signedOut();
    }
    return session.accountId;
}

export async function endSession(db: Db, authorization: string | undefined) {
    await db.delete(sessions).where(eq(sessions.tokenHash, hashOfBearer(authorization)));
}
