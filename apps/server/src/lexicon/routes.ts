// Serves the word pack of a language pair.
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import { languageSchema } from '@song/core/language';
import { packInfoSchema } from '@song/core/lexicon/pack';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { refusals } from '../http/create-app';
import { loadPack } from './load';

const params = z
    .object({ lang: languageSchema, native: languageSchema })
    .refine(({ lang, native }) => lang !== native, 'Choose a native language other than the one you are learning.');

export const lexiconRoutes: FastifyPluginAsyncZod = async (app) => {
    app.get(
        '/lexicon/:lang/:native',
        {
            schema: {
                summary: 'The version and size of a word pack',
                params,
                response: { 200: packInfoSchema, ...refusals },
            },
        },
        async ({ params: { lang, native } }, reply) => {
            reply.header('cache-control', 'no-cache');
            return (await loadPack(lang, native)).info;
        },
    );

    app.get(
        '/lexicon/:lang/:native/pack',
        { compress: false, schema: { summary: 'The word pack of a language pair, as text', params } },
        async ({ params: { lang, native }, headers }, reply) => {
            const { gzipped } = await loadPack(lang, native);
            // The app keeps its own copy, so a second one in the HTTP cache would only take space.
            reply
                .type('text/plain; charset=utf-8')
                .header('cache-control', 'no-store')
                .header('vary', 'accept-encoding');
            if (!/\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/.test(String(headers['accept-encoding']))) {
                return promisify(gunzip)(gzipped);
            }
            reply.header('content-encoding', 'gzip');
            return Buffer.from(gzipped.buffer, gzipped.byteOffset, gzipped.length);
        },
    );
};
