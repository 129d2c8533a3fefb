import { eq, sql } from 'drizzle-orm';
import { generateKeyPair } from 'jose';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createdSongs, jobs, ledger, sessions, signInCodes } from '../db/schema';
import { startApple } from '../testing/apple-stand-in';
import {
    clientOf,
    createCleanup,
    DATABASES,
    freshSettings,
    newEmail,
    newLearner,
    shortSong,
    startServer,
    type Client,
    type TestServer,
} from '../testing/harness';
import { CODES_PER_HOUR, TRIES_PER_CODE } from './email-codes';

describe.each(DATABASES)('accounts on %s', (database) => {
    const cleanup = createCleanup();
    let server: TestServer;
    let apple: Awaited<ReturnType<typeof startApple>>;
    let visitor: Client;
    beforeAll(async () => {
        apple = await startApple(cleanup);
        server = await startServer(cleanup, await freshSettings(cleanup, database), { apple: apple.config });
        visitor = clientOf(server.origin);
    });
    afterAll(cleanup.run);

    async function askForCode(email = newEmail()) {
        expect(await visitor.post('/auth/email', { email })).toMatchObject({
            status: 202,
            body: { delivery: 'terminal' },
        });
        return { email, code: server.codes.get(email) ?? '' };
    }
    const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

    it('signs in with a code that works once, and stores neither code nor token', async () => {
        const sent = await askForCode();
        expect(JSON.stringify(await server.db.select().from(signInCodes))).not.toContain(`"${sent.code}"`);
        const { token, account } = (await visitor.post('/auth/email', sent)).body;
        expect(account.email).toBe(sent.email);
        expect(await clientOf(server.origin, token).balance()).toBe(0);
        expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
        expect((await visitor.post('/auth/email', sent)).body.code).toBe('code_expired');
    });

    it('finds one account however the address and code are typed', async () => {
        const first = await askForCode();
        const { account } = (await visitor.post('/auth/email', first)).body;
        const { code } = await askForCode(first.email);
        const typed = { email: ` ${first.email.toUpperCase()} `, code: `${code.slice(0, 3)} ${code.slice(3)}\n` };
        expect((await visitor.post('/auth/email', typed)).body.account).toEqual(account);
    });

    it('allows few tries, also when they are sent together', async () => {
        const { email, code } = await askForCode();
        const guesses = await Promise.all(
            Array.from({ length: 20 }, () => visitor.post('/auth/email', { email, code: otherThan(code) })),
        );
        expect(guesses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(TRIES_PER_CODE);
        expect((await visitor.post('/auth/email', { email, code })).body.code).toBe('code_expired');
    });

    it('refuses an old code, and limits the codes sent to one address', async () => {
        const sent = await askForCode();
        await server.db
            .update(signInCodes)
            .set({ expiresAt: sql`now()` })
            .where(eq(signInCodes.email, sent.email));
        expect((await visitor.post('/auth/email', sent)).body.code).toBe('code_expired');
        for (let count = 1; count < CODES_PER_HOUR; count++) {
            await askForCode(sent.email);
        }
        expect((await visitor.post('/auth/email', { email: sent.email })).status).toBe(429);
    });

    it('answers 401 without a session, after signing out, and once a session has expired', async () => {
        expect((await visitor.get('/credits')).status).toBe(401);
        const [leaver, sleeper] = [await newLearner(server, 0), await newLearner(server, 0)];
        expect((await leaver.post('/auth/signout')).status).toBe(204);
        await server.db
            .update(sessions)
            .set({ expiresAt: sql`now()` })
            .where(eq(sessions.accountId, sleeper.accountId));
        for (const learner of [leaver, sleeper]) {
            expect(await learner.get('/credits')).toMatchObject({ status: 401, body: { code: 'signed_out' } });
        }
    });

    it('grants a transaction once, whoever restores it and however often', async () => {
        const [buyer, other] = [await newLearner(server, 0), await newLearner(server, 0)];
        const purchase = { store: 'local', productId: 'monthly', transactionId: randomUUID() };
        const replies = await Promise.all(Array.from({ length: 10 }, () => buyer.post('/purchases', purchase)));
        expect(replies.map(({ body }) => body.granted).filter(Boolean)).toEqual([2500]);
        expect(await buyer.balance()).toBe(2500);
        await buyer.call('DELETE', '/account');
        expect((await other.post('/purchases', purchase)).body).toEqual({ balance: 0, granted: 0 });
    });

    it('deletes an account with its credits, jobs and songs, even while a song is being made', async () => {
        const learner = await newLearner(server, 300);
        await learner.until((await learner.post('/jobs', shortSong())).body.id);
        await learner.until((await learner.post('/jobs', shortSong())).body.id, ['singing', 'done']);
        expect((await learner.call('DELETE', '/account')).status).toBe(204);
        expect((await learner.get('/jobs')).status).toBe(401);
        expect(await server.db.$count(ledger, eq(ledger.accountId, learner.accountId))).toBe(0);
        expect([await server.db.$count(jobs), await server.db.$count(createdSongs)]).toEqual([0, 0]);
    });

    it('keys an Apple account on its subject, and revokes its token on deletion', async () => {
        const first = (await visitor.post('/auth/apple', await apple.signIn('one', { email: 'a@example.com' }))).body;
        const again = (await visitor.post('/auth/apple', await apple.signIn('one'))).body;
        const other = (await visitor.post('/auth/apple', await apple.signIn('two', { email: 'a@example.com' }))).body;
        expect(again.account).toEqual(first.account);
        expect(other.account.id).not.toBe(first.account.id);
        await clientOf(server.origin, again.token).call('DELETE', '/account');
        await vi.waitFor(() => expect(apple.revoked).toEqual(['refresh-one']), 15_000);
    });

    it('refuses an Apple token that is wrong in any way, or used before', async () => {
        const used = await apple.signIn('three');
        await visitor.post('/auth/apple', used);
        const wrong = [
            used,
            await apple.signIn('three', { iss: 'https://example.com' }),
            await apple.signIn('three', { aud: 'com.example.other' }),
            await apple.signIn('three', { exp: 1 }),
            await apple.signIn('three', { exp: undefined }),
            await apple.signIn('three', { nonce: undefined }),
            await apple.signIn('three', {}, (await generateKeyPair('RS256')).privateKey),
            { ...(await apple.signIn('three')), nonce: randomUUID() },
            { ...(await apple.signIn('three')), identityToken: 'nonsense' },
            { ...(await apple.signIn('three')), authorizationCode: (await apple.signIn('four')).authorizationCode },
        ];
        for (const body of wrong) {
            expect(await visitor.post('/auth/apple', body)).toMatchObject({
                status: 400,
                body: { code: 'apple_rejected' },
            });
        }
    });
});
