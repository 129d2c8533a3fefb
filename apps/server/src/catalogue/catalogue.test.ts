import { catalogueSchema, songPackageSchema } from '@song/core/song/schema';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { readConfig } from '../config';
import { createApp } from '../http/create-app';
import { paths } from '../paths';
import type { Services } from '../services';
import { speechRoutes } from '../singing/routes';
import { createStudio } from '../singing/studio';
import { createCleanup, tempFolder } from '../testing/harness';
import { createCatalogue } from './catalogue';
import { songRoutes } from './routes';

const cleanup = createCleanup();
const [contentDir, dataDir] = [tempFolder(cleanup), tempFolder(cleanup)];
const studio = createStudio();
const record = vi.spyOn(studio, 'record');
const open = () => createCatalogue({ dataDir, contentDir, studio });
let app: Awaited<ReturnType<typeof createApp>>;

function writeSong(slug: string, variant: string, word: string) {
    mkdirSync(join(contentDir, 'songs', slug), { recursive: true });
    writeFileSync(join(contentDir, 'songs', slug, 'song.txt'), 'level: A1\ngenre: pop');
    writeFileSync(
        join(contentDir, 'songs', slug, `${variant}.txt`),
        `title: ${word}\n[verse]\n${word}\n[words]\n${word} = ${word}, NOUN, sun.n`,
    );
}

beforeAll(async () => {
    cleanup.defer(studio.close);
    cpSync(join(paths.content, 'lexicon/senses'), join(contentDir, 'lexicon/senses'), { recursive: true });
    Object.entries({ es: 'sol', en: 'sun', de: 'Sonne', 'pt-PT': 'sol', 'pt-BR': 'sol' }).forEach(([variant, word]) =>
        writeSong('sun', variant, word),
    );
    const config = readConfig({ WEB_DIR: dataDir, RENDER_AHEAD: '0' });
    // Browsing must work while the database is still opening.
    const services = { config, studio, catalogue: open(), store: new Promise(() => {}) } as Services;
    app = await createApp(config);
    await app.register(songRoutes, services).register(speechRoutes, services);
});
afterAll(cleanup.run);

const list = async (query: string) => catalogueSchema.parse((await app.inject(`/songs?${query}`)).json()).songs;

it('lists songs without singing them', async () => {
    expect(await list('lang=es')).toMatchObject([{ id: 'sun-es', durationMs: 0, lemmaIds: ['es:sol'] }]);
    expect((await list('lang=pt')).map(({ accent }) => accent)).toEqual(['pt-PT', 'pt-BR']);
    expect(await list('lang=pt&accent=pt-BR')).toMatchObject([{ id: 'sun-pt-BR' }]);
    expect(record).not.toHaveBeenCalled();
});

it('sings a song once, for every native language and across restarts, until its lyrics change', async () => {
    const replies = await Promise.all(
        ['en', 'de', 'fr'].map((native) => app.inject(`/songs/sun-es/package?native=${native}`)),
    );
    const [english, german, french] = replies.map((reply) => songPackageSchema.parse(reply.json()));
    expect([english.lines[0].translation, german.lines[0].translation, german.tokens[0].meaning]).toEqual([
        'sun',
        'Sonne',
        'Sonne',
    ]);
    expect(french.lines[0]).toMatchObject({ translation: 'soleil', glossed: true });
    expect(english.lemmas[0]).toMatchObject({
        freqRank: expect.any(Number),
        ttsUri: expect.stringMatching(/clips\.mp3#t=/),
    });
    expect((await list('lang=es'))[0].durationMs).toBeGreaterThan(english.lines[0].endMs);
    expect(await open().package('sun-es', 'en')).toEqual(english);
    expect(record).toHaveBeenCalledTimes(1);

    writeSong('sun', 'es', 'astro');
    expect((await open().package('sun-es', 'en')).tokens[0].surface).toBe('astro');
    expect(record).toHaveBeenCalledTimes(2);
});

it('renders ahead only the variant that is browsed, at low priority', async () => {
    record.mockClear();
    const catalogue = open();
    catalogue.renderAhead('de', (error) => expect.unreachable(String(error)));
    await vi.waitFor(async () => expect((await catalogue.list('de'))[0].durationMs).toBeGreaterThan(0), 50_000);
    expect(record.mock.calls).toMatchObject([[{ variant: 'de' }, 'ahead']]);
});

it.each(['/songs/sun-es/audio.mp3', '/songs/sun-es/clips.mp3', '/speech?variant=es&text=hola'])(
    'serves %s whole and in ranges',
    async (url) => {
        const whole = await app.inject(url);
        const part = await app.inject({ url, headers: { range: 'bytes=10-19' } });
        expect([whole.statusCode, whole.headers['content-type'], part.statusCode]).toEqual([200, 'audio/mpeg', 206]);
        expect(part.rawPayload).toEqual(whole.rawPayload.subarray(10, 20));
    },
);

it('has no song for an unknown id', async () => {
    expect((await app.inject('/songs/moon-es/package')).statusCode).toBe(404);
});
