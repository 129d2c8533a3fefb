import { songPackageSchema } from '@song/core/song/schema';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { ledger } from '../db/schema';
import {
    clientOf,
    createCleanup,
    DATABASES,
    describedSong,
    freshSettings,
    newLearner,
    shortSong,
    startServer,
    type TestServer,
} from '../testing/harness';
import { settle } from './jobs';

describe.each(DATABASES)('jobs on %s', (database) => {
    const cleanup = createCleanup();
    let server: TestServer;
    beforeAll(async () => {
        server = await startServer(cleanup, await freshSettings(cleanup, database));
    });
    afterAll(cleanup.run);

    async function entriesOf({ accountId }: { accountId: string }) {
        const rows = await server.db.select().from(ledger).where(eq(ledger.accountId, accountId)).orderBy(ledger.id);
        return rows.map(({ kind, amount }) => `${kind} ${amount}`);
    }

    it('refunds a failed song, reserves anew on retry, and commits at done', async () => {
        const learner = await newLearner(server, 150);
        const description = 'A day at the beach';
        server.failing.add(description);
        const { id } = (await learner.post('/jobs', describedSong(description))).body;
        expect(await learner.until(id)).toMatchObject({ state: 'failed', balance: 150 });

        const retry = { idempotencyKey: randomUUID() };
        const replies = await Promise.all([1, 2, 3].map(() => learner.post(`/jobs/${id}/retry`, retry)));
        expect(replies.map(({ body }) => body.balance)).toEqual([50, 50, 50]);
        expect((await learner.post(`/jobs/${id}/retry`, { idempotencyKey: randomUUID() })).body.code).toBe(
            'not_failed',
        );
        // A worker that is late with the first attempt changes nothing.
        await settle(server.db, { jobId: id, attempt: 1 }, { error: 'Late' });
        expect(await learner.until(id)).toMatchObject({ state: 'done', error: null, balance: 50, reachedRatio: 100 });
        expect(await entriesOf(learner)).toEqual([
            'grant 150',
            'reserve -100',
            'refund 100',
            'reserve -100',
            'commit 0',
        ]);

        for (const native of ['en', 'fr']) {
            const { lines, tokens, lemmas } = songPackageSchema.parse(
                (await learner.get(`/songs/${id}/package?native=${native}`)).body,
            );
            expect(lines).toHaveLength(16);
            expect(lines.filter(({ glossed }) => glossed)).toEqual([]);
            expect(tokens.filter(({ meaning, startMs, endMs }) => !meaning || endMs <= startMs)).toEqual([]);
            expect(lemmas.filter(({ ttsUri }) => !ttsUri)).toEqual([]);
        }
    });

    it('has one winner among 50 racing creates on 150 credits', async () => {
        const learner = await newLearner(server, 150);
        const replies = await Promise.all(Array.from({ length: 50 }, () => learner.post('/jobs', shortSong())));
        expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array(49).fill(402)]);
        expect((await learner.get('/jobs')).body).toMatchObject({ balance: 50, jobs: { length: 1 } });
    });

    it('charges once for one key, and refuses that key for another song', async () => {
        const learner = await newLearner(server, 500);
        const song = shortSong();
        const replies = await Promise.all(Array.from({ length: 10 }, () => learner.post('/jobs', song)));
        expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
        expect((await learner.post('/jobs', { ...song, genre: 'rock' })).body.code).toBe('key_reused');
        expect(await learner.balance()).toBe(400);
    });

    it.each(['in the headers', 'in the body', 'before the answer', 'in the answer'])(
        'charges once when the network is cut %s',
        async (moment) => {
            const learner = await newLearner(server, 500);
            const song = shortSong();
            const body = JSON.stringify(song);
            const { host, port } = new URL(server.origin);
            const headers = [
                `host: ${host}`,
                `authorization: Bearer ${learner.token}`,
                'content-type: application/json',
                `content-length: ${body.length}`,
            ];
            const whole = `POST /jobs HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n${body}`;
            const end = { 'in the headers': 40, 'in the body': -10 }[moment];
            const socket = connect(Number(port), '127.0.0.1');
            await new Promise((sent) => socket.write(whole.slice(0, end), sent));
            if (moment === 'in the answer') {
                await once(socket, 'data');
            }
            socket.resetAndDestroy();

            const { id } = (await learner.post('/jobs', song)).body;
            expect(await learner.until(id)).toMatchObject({ state: 'done' });
            await vi.waitFor(async () =>
                expect(await entriesOf(learner)).toEqual(['grant 500', 'reserve -100', 'commit 0']),
            );
        },
    );

    it('sings exactly the lyrics as pasted, glossed word by word, for their owner alone', async () => {
        const [owner, other] = [await newLearner(server, 100), await newLearner(server, 100)];
        const lyrics =
            "\ufeff[Coro]\r\nLa cancio\u0301n del  mar\0 🎵\r\n\r\n<b>sol</b>'; drop table jobs; --\ud800\r\n";
        const { id } = (await owner.post('/jobs', shortSong({ lyrics }))).body;
        expect((await owner.until(id)).song).toMatchObject({ source: 'lyrics', title: 'La canción del mar 🎵' });
        const pack = songPackageSchema.parse((await owner.get(`/songs/${id}/package?native=en`)).body);
        expect(pack.lines).toMatchObject([
            { text: 'La canción del mar 🎵', glossed: true, translation: expect.stringContaining('song') },
            { text: "<b>sol</b>'; drop table jobs; --", glossed: true },
        ]);

        const audio = await owner.get(pack.audioUrl ?? '');
        const part = await owner.get(pack.audioUrl ?? '', { range: 'bytes=100-299' });
        expect([part.status, part.headers.get('content-range')]).toEqual([206, `bytes 100-299/${audio.bytes.length}`]);
        expect(part.bytes).toEqual(audio.bytes.subarray(100, 300));
        expect((await owner.get(pack.audioUrl ?? '', { range: 'bytes=99999999-' })).status).toBe(416);

        for (const path of [`/jobs/${id}`, `/songs/${id}/package`, pack.audioUrl ?? '', pack.clipsUrl ?? '']) {
            const statuses = await Promise.all(
                [owner, other, clientOf(server.origin)].map(async (who) => (await who.get(path)).status),
            );
            expect(statuses).toEqual([200, 404, 401]);
        }
        expect((await other.post(`/jobs/${id}/retry`, { idempotencyKey: randomUUID() })).status).toBe(404);
        expect((await other.get('/jobs')).body.jobs).toEqual([]);
    });

    it('refunds lyrics that cannot be sung, and says why', async () => {
        const learner = await newLearner(server, 100);
        const { id } = (await learner.post('/jobs', shortSong({ lyrics: 'Привет мир' }))).body;
        expect(await learner.until(id)).toMatchObject({
            balance: 100,
            error: expect.stringContaining('no words that can be sung'),
        });
    });

    it.each([
        ['mix_out_of_reach', '100% new words', describedSong('A day at the beach', { newRatio: 0 })],
        ['topic_out_of_reach', 'love, heartbreak', describedSong('Quantum chromodynamics')],
        ['invalid', 'at least 10', describedSong('The sea   ')],
        ['invalid', '300 characters', describedSong('sea '.repeat(100))],
        ['invalid', 'newRatio', describedSong('A day at the beach', { newRatio: 101 })],
        ['invalid', 'either lyrics', shortSong({ description: 'A day at the beach' })],
        ['invalid', 'either lyrics', shortSong({ lyrics: undefined })],
        ['invalid', '2,000', shortSong({ lyrics: 'sol '.repeat(501) })],
        ['invalid', '80 lines', shortSong({ lyrics: 'sol\n'.repeat(81) })],
        ['invalid', 'words in it', shortSong({ lyrics: '[Chorus]\n🎵 !' })],
        ['too_large', 'too large', shortSong({ knownLemmas: Array(20_000).fill('x'.repeat(60)) })],
    ])('refuses with %s (%s) before any charge', async (code, hint, song) => {
        const learner = await newLearner(server, 100);
        expect((await learner.post('/jobs', song)).body).toEqual({ code, message: expect.stringContaining(hint) });
        expect(await entriesOf(learner)).toEqual(['grant 100']);
    });
});
