// Serves the exported web app: its files, and its one page for any address that a browser navigates to.
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { notFound } from './errors';

const IMMUTABLE = 'public, max-age=31536000, immutable';
const HASHED_NAME = /[.-][0-9a-f]{32}(@\d+x)?\.\w+(\.br)?$/;

export async function serveWeb(app: FastifyInstance, root: string) {
    await app.register(fastifyStatic, {
        root,
        cacheControl: false,
        preCompressed: true,
        setHeaders: (response, path) => {
            response.setHeader('cache-control', HASHED_NAME.test(path) ? IMMUTABLE : 'no-cache');
        },
    });
    app.setNotFoundHandler((request, reply) => {
        const navigates = request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (!navigates || !existsSync(join(root, 'index.html'))) {
            throw notFound('address');
        }
        return reply.sendFile('index.html');
    });
}
