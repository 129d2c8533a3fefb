import { decodePack, packInfoSchema } from '@song/core/lexicon/pack';
import { gunzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';

import { readConfig } from '../config';
import { createApp } from '../http/create-app';
import { lexiconRoutes } from './routes';

const app = await createApp(readConfig({}));
await app.register(lexiconRoutes);
afterAll(() => app.close());

it('serves the pack that it describes, compressed for those who accept it', async () => {
    const info = packInfoSchema.parse((await app.inject('/lexicon/uk/el')).json());
    const zipped = await app.inject({ url: '/lexicon/uk/el/pack', headers: { 'accept-encoding': 'gzip, br' } });
    const plain = await app.inject('/lexicon/uk/el/pack');
    expect(zipped.headers['content-encoding']).toBe('gzip');
    expect(zipped.rawPayload.length).toBeLessThan(3_000_000);
    expect(gunzipSync(zipped.rawPayload).equals(plain.rawPayload)).toBe(true);
    expect(plain.rawPayload.length).toBe(info.bytes);
    const { lang, native, version, credits } = decodePack(plain.body);
    expect([lang, native, version]).toEqual(['uk', 'el', info.version]);
    expect(credits.map(({ name }) => name)).toContain('wordfreq');
});

it.each(['/lexicon/es/es', '/lexicon/xx/en', '/lexicon/es/..%2Fen/pack'])('refuses %s', async (url) => {
    const reply = await app.inject(url);
    expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid']);
});
