// A Fastify instance with what every route shares: access, limits, validation, errors, compression and OpenAPI.
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { apiErrorSchema } from '@song/core/api/error';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { Config } from '../config';
import { nearbyOnly } from './access';
import { sendError } from './errors';
import { serveWeb } from './web';

const BODY_LIMIT = 16 * 1024;
const DEVELOPMENT_PAGE = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Spread into a route's `response`, so that OpenAPI describes its refusals. */
export const refusals = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };
export const perMinute = (max: number) => ({ rateLimit: { max, timeWindow: 60_000 } });

export async function createApp(config: Config) {
    const app = Fastify({
        logger: { level: config.mode === 'production' ? 'info' : 'warn' },
        bodyLimit: BODY_LIMIT,
        requestTimeout: 30_000,
        trustProxy: config.trustedProxies,
        frameworkErrors: sendError,
        forceCloseConnections: true,
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(sendError);
    // Any web page may post plain text without asking first. JSON needs our consent.
    app.removeContentTypeParser('text/plain');
    app.addHook('onRequest', async (_request, reply) => {
        reply.header('x-content-type-options', 'nosniff');
        // A browser gives the transcriber its threads only on an isolated page.
        reply
            .header('cross-origin-opener-policy', 'same-origin')
            .header('cross-origin-embedder-policy', 'require-corp');
    });
    if (config.mode !== 'production') {
        app.addHook('onRequest', nearbyOnly(config.mode));
        await app.register(cors, { origin: DEVELOPMENT_PAGE, methods: ['GET', 'POST', 'DELETE'] });
    }
    await app.register(rateLimit, perMinute(config.rates.general).rateLimit);
    await app.register(compress, { globalDecompression: false, encodings: ['br', 'gzip'] });
    await app.register(swagger, {
        openapi: {
            info: { title: 'Song language learning API', version: '1.0.0' },
            components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
        },
        transform: jsonSchemaTransform,
    });
    await serveWeb(app, config.webDir);
    app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
    return app;
}
