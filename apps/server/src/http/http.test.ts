import fc from 'fast-check';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { readConfig, type Config } from '../config';
import {
    clientOf,
    createCleanup,
    freshSettings,
    newLearner,
    shortSong,
    startServer,
    type TestServer,
} from '../testing/harness';
import { createApp } from './create-app';

const BUNDLE = `/static/entry-${'a'.repeat(32)}.js`;
const PRODUCTION = {
    SERVER_MODE: 'production',
    DATABASE_URL: 'postgres://127.0.0.1/x',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'a@example.com',
};
const cleanup = createCleanup();
let server: TestServer;
let webDir: string;

beforeAll(async () => {
    const settings = await freshSettings(cleanup, 'PGlite');
    webDir = settings.WEB_DIR;
    mkdirSync(join(webDir, 'static'));
    writeFileSync(join(webDir, 'index.html'), '<p>The app');
    writeFileSync(join(webDir, BUNDLE), 'console.log(1);\n'.repeat(500));
    const { rates } = readConfig({});
    // The mode alone, which decides about purchases, without the services that production needs.
    server = await startServer(cleanup, settings, {
        mode: 'production',
        rates: { ...rates, general: 1e6, create: 1e6, reach: 1e6 },
    });
    server.app.log.level = 'error';
});
afterAll(cleanup.run);

describe('the web app', () => {
    it.each(['/', '/review', '/player/a-song-es', '/sign-in'])('is the page at %s, never cached', async (url) => {
        const { body, headers } = await server.app.inject({ url, headers: { accept: 'text/html' } });
        expect([body, headers['cache-control']]).toEqual(['<p>The app', 'no-cache']);
    });

    it('has hashed files that are compressed and immutable, and no page in place of a missing one', async () => {
        const { headers } = await server.app.inject({ url: BUNDLE, headers: { 'accept-encoding': 'br' } });
        expect(headers).toMatchObject({
            'content-encoding': 'br',
            'cache-control': expect.stringContaining('immutable'),
        });
        expect((await server.app.inject('/static/gone.js')).json().code).toBe('not_found');
    });
});

describe('bad requests', () => {
    it.each([
        [400, 'application/json', '{"email": '],
        [400, 'application/json', ''],
        [400, 'application/json', '{"__proto__": {"a": 1}}'],
        [400, 'application/json', '{"email": "a@example.com\\r\\nBcc: b@example.com"}'],
        [413, 'application/json', JSON.stringify({ email: 'a'.repeat(20_000) })],
        [415, 'text/plain', '{"email": "a@example.com"}'],
    ])('get %i with a message (%s)', async (status, type, payload) => {
        const reply = await server.app.inject({
            method: 'POST',
            url: '/auth/email',
            payload,
            headers: { 'content-type': type },
        });
        expect([reply.statusCode, Object.keys(reply.json())]).toEqual([status, ['code', 'message']]);
    });

    it.each([
        '/songs',
        '/songs?lang=xx',
        '/songs/%zz/package',
        '/songs/a%2Fb/audio.mp3',
        `/speech?variant=es&text=${'a'.repeat(201)}`,
    ])('get 400 at %s', async (url) => {
        expect((await server.app.inject(url)).json().code).toBe('invalid');
    });

    it.each([
        [400, { description: `a${'\u0301\u0316'.repeat(250_000)}` }],
        [400, { lyrics: `a${'\u0301\u0316'.repeat(250_000)}` }],
        [400, { lyrics: '?!'.repeat(500) }],
        [400, { knownLemmas: Array(300_000).fill({}) }],
        [413, { lyrics: 'la '.repeat(400_000) }],
    ])('get %i for huge or senseless text, and cost nothing (%#)', async (status, fields) => {
        const learner = await newLearner(server, 100);
        const reply = await server.app.inject({
            method: 'POST',
            url: '/jobs',
            headers: { authorization: `Bearer ${learner.token}` },
            payload: { ...shortSong(), ...fields },
        });
        expect([reply.statusCode, Object.keys(reply.json())]).toEqual([status, ['code', 'message']]);
        expect(await learner.balance()).toBe(100);
    });

    it('never get a server error, whatever one field holds', async () => {
        const learner = await newLearner(server, 0);
        const fields = [
            ...Object.keys(shortSong()),
            'accent',
            'knownLemmas',
            'description',
            'topic',
            'level',
            'newRatio',
        ];
        const text = fc.string({ unit: 'binary' });
        await fc.assert(
            fc.asyncProperty(
                fc.constantFrom('/jobs', '/reach'),
                fc.constantFrom(...fields),
                fc.oneof(fc.jsonValue(), text, fc.array(text)),
                async (path, field, value) => {
                    const base = path === '/jobs' ? shortSong() : { ...shortSong(), description: '' };
                    expect((await learner.post(path, { ...base, [field]: value })).status).toBeLessThan(500);
                },
            ),
        );
    });

    it('are limited by address', async () => {
        const ask = (remoteAddress: string) =>
            server.app.inject({ method: 'POST', url: '/auth/email', payload: {}, remoteAddress });
        await Promise.all(Array.from({ length: server.services.config.rates.signIn }, () => ask('127.0.0.2')));
        expect((await ask('127.0.0.2')).json().code).toBe('too_many_requests');
        expect((await ask('127.0.0.3')).statusCode).toBe(400);
    });
});

describe('modes', () => {
    // These requests are injected: none touches a socket.
    it.each<[Config['mode'], string, Record<string, string>, number]>([
        ['local', '127.0.0.1', {}, 200],
        ['local', '127.0.0.1', { 'x-forwarded-for': '192.0.2.1' }, 403],
        ['local', '127.0.0.1', { forwarded: 'for=192.0.2.1' }, 403],
        ['local', '127.0.0.1', { host: 'example.com' }, 403],
        ['local', '192.168.1.5', {}, 403],
        ['lan', '192.168.1.5', { host: '192.168.1.2:3000' }, 200],
        ['lan', '192.168.1.5', { via: '1.1 proxy' }, 403],
        ['lan', '192.0.2.1', {}, 403],
        ['production', '192.0.2.1', { host: 'example.com', 'x-forwarded-for': '192.0.2.2' }, 200],
    ])('%s answers %s with %o by %i', async (mode, remoteAddress, headers, status) => {
        const app = await createApp({ ...readConfig({}), webDir, mode });
        app.log.level = 'error';
        expect((await app.inject({ url: '/', remoteAddress, headers })).statusCode).toBe(status);
    });

    it('production needs PostgreSQL and SMTP, and refuses local purchases', async () => {
        expect(readConfig(PRODUCTION).mode).toBe('production');
        expect(() => readConfig({ ...PRODUCTION, DATABASE_URL: '' })).toThrow('Production needs DATABASE_URL.');
        expect(() => readConfig({ ...PRODUCTION, SMTP_URL: undefined })).toThrow('Production needs SMTP_URL.');
        const learner = await newLearner(server, 0);
        const refused = await learner.post('/purchases', {
            store: 'local',
            productId: 'pack',
            transactionId: 'a-transaction',
        });
        expect([refused.body.code, await learner.balance()]).toEqual(['purchase_refused', 0]);
    });

    it('names a setting that is wrong', () => {
        expect(() => readConfig({ PORT: 'eighty' })).toThrow('PORT');
        expect(() => readConfig({ SERVER_ROLE: 'worker' })).toThrow('DATABASE_URL');
        expect(() => readConfig({ APPLE_CLIENT_ID: 'com.example.app' })).toThrow('APPLE_TEAM_ID');
    });
});

it('describes its calls in OpenAPI', async () => {
    const { paths } = (await clientOf(server.origin).get('/openapi.json')).body;
    const calls = [
        '/auth/email',
        '/auth/apple',
        '/auth/signout',
        '/account',
        '/songs',
        '/songs/{id}/package',
        '/jobs',
        '/jobs/{id}',
        '/jobs/{id}/retry',
        '/credits',
        '/purchases',
    ];
    expect(Object.keys(paths)).toEqual(expect.arrayContaining(calls));
    expect(paths['/jobs'].post.requestBody.content['application/json'].schema.required).toContain('idempotencyKey');
});
