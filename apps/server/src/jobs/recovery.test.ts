// Real processes, killed in the middle of a job.
import { afterEach, describe, expect, it } from 'vitest';

import { openEmbedded } from '../db/embedded';
import {
    clientOf,
    createCleanup,
    describedSong,
    freshSettings,
    newLearner,
    POSTGRES_URL,
    shortSong,
    spawnServer,
    tempFolder,
} from '../testing/harness';

const cleanup = createCleanup();
afterEach(cleanup.run);

it(
    'finishes a song after the only server is killed, and keeps a second server out of its folder',
    { timeout: 120_000 },
    async () => {
        const settings = await freshSettings(cleanup, 'PGlite');
        const first = await spawnServer(cleanup, settings);
        const before = await newLearner(first, 150);
        const song = describedSong('A day at the beach');
        await before.post('/testing/hold', song);
        const { id } = (await before.post('/jobs', song)).body;
        await before.until(id, ['writing']);
        await first.kill();

        const after = clientOf((await spawnServer(cleanup, settings)).origin, before.token);
        await after.balance();
        await expect(openEmbedded(`${settings.DATA_DIR}/database`, () => {})).rejects.toThrow(
            'Another server is using',
        );
        expect(await after.until(id)).toMatchObject({ state: 'done', balance: 50 });
    },
);

describe.runIf(POSTGRES_URL)('several processes on PostgreSQL', { timeout: 120_000 }, () => {
    async function cluster(jobSeconds: number) {
        const settings = { ...(await freshSettings(cleanup, 'PostgreSQL')), TEST_JOB_SECONDS: String(jobSeconds) };
        return (role: string) =>
            spawnServer(cleanup, { ...settings, SERVER_ROLE: role, DATA_DIR: tempFolder(cleanup) });
    }

    it('settles once a song whose worker is killed', async () => {
        const start = await cluster(10);
        const [api, doomed] = await Promise.all([start('api'), start('worker')]);
        const learner = await newLearner(api, 150);
        const { id } = (await learner.post('/jobs', shortSong({ lyrics: 'Sale el sol\n'.repeat(6) }))).body;
        await learner.until(id, ['singing']);
        await doomed.kill();
        await start('worker');
        const { state, balance } = await learner.until(id);
        expect(['done 50', 'failed 150']).toContain(`${state} ${balance}`);
    });

    it('refunds a song that no worker finishes in time', async () => {
        const learner = await newLearner(await (await cluster(1))('all'), 150);
        const song = describedSong('A day at the beach');
        await learner.post('/testing/hold', song);
        expect(await learner.until((await learner.post('/jobs', song)).body.id)).toMatchObject({
            state: 'failed',
            balance: 150,
        });
    });

    it('serves the same audio from every process', async () => {
        const start = await cluster(100);
        const [one, two] = await Promise.all([start('api'), start('api'), start('worker')]);
        const learner = await newLearner(one, 100);
        const { id } = (await learner.post('/jobs', shortSong())).body;
        const starter = (await learner.get('/songs?lang=es')).body.songs[0].id;
        await learner.until(id);
        for (const song of [id, starter]) {
            const [a, b] = await Promise.all(
                [one, two].map(({ origin }) => clientOf(origin, learner.token).get(`/songs/${song}/audio.mp3`)),
            );
            expect(a.status).toBe(200);
            expect(a.bytes.equals(b.bytes)).toBe(true);
        }
    });
});
