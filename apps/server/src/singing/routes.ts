// Says a word or phrase for a device that has no voice of its own.
import { speechQuerySchema } from '@song/core/api/speech';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';

import { perMinute } from '../http/create-app';
import { inMemory, mp3Response, sendMp3 } from '../http/mp3';
import type { Services } from '../services';

const CACHE_BYTES = 16 * 1024 * 1024;

export const speechRoutes: FastifyPluginAsyncZod<Services> = async (app, { config, studio }) => {
    const spoken = new LRUCache<string, Uint8Array, () => Promise<Uint8Array>>({
        maxSize: CACHE_BYTES,
        sizeCalculation: (mp3) => mp3.length,
        ignoreFetchAbort: true,
        fetchMethod: (_key, _stale, { context: speak }) => speak(),
    });

    app.get(
        '/speech',
        {
            config: perMinute(config.rates.speech),
            schema: { summary: 'One word or phrase, spoken', querystring: speechQuerySchema, response: mp3Response },
        },
        async ({ query: { variant, text } }, reply) => {
            const mp3 = await spoken.forceFetch(`${variant} ${text}`, { context: () => studio.speak(variant, text) });
            reply.header('cache-control', 'private, max-age=86400');
            return sendMp3(reply, inMemory(mp3));
        },
    );
};
