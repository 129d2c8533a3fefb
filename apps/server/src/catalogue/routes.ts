// The catalogue, and the package and audio of any song. A starter song is open to all; a created one to its owner.
import { accentSchema, languageSchema, splitVariant, VARIANTS } from '@song/core/language';
import { catalogueSchema, songIdSchema, songPackageSchema } from '@song/core/song/schema';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { requireSession, security } from '../accounts/guard';
import { refusals } from '../http/create-app';
import { inMemory, mp3Response, sendMp3 } from '../http/mp3';
import { createdPackage, createdTrack, isCreatedSongId } from '../jobs/created-song';
import type { Services } from '../services';
import { TRACKS } from '../singing/recording';

const params = z.object({ id: songIdSchema });
const optionalSession: Record<string, string[]>[] = [{}, ...security];

export const songRoutes: FastifyPluginAsyncZod<Services> = async (app, services) => {
    const { catalogue, config, store } = services;
    const checkSession = requireSession(services);

    async function ownerOf(request: FastifyRequest) {
        await checkSession(request);
        return { db: (await store).db, accountId: request.accountId };
    }

    app.get(
        '/songs',
        {
            schema: {
                summary: "A language's starter songs, as metadata",
                querystring: z.object({ lang: languageSchema, accent: accentSchema.optional() }),
                response: { 200: catalogueSchema, ...refusals },
            },
        },
        async ({ query }) => {
            const variants = VARIANTS.filter((variant) => {
                const { lang, accent } = splitVariant(variant);
                return lang === query.lang && (!accent || !query.accent || accent === query.accent);
            });
            const songs = (await Promise.all(variants.map(catalogue.list))).flat();
            if (config.renderAhead) {
                variants.forEach((variant) => catalogue.renderAhead(variant, services.onError));
            }
            return { songs };
        },
    );

    app.get(
        '/songs/:id/package',
        {
            schema: {
                summary: "A song's lines, words and meanings; waits for a starter song to be sung",
                security: optionalSession,
                params,
                querystring: z.object({ native: languageSchema.default('en') }),
                response: { 200: songPackageSchema, ...refusals },
            },
        },
        async (request) => {
            const { id } = request.params;
            const { native } = request.query;
            return isCreatedSongId(id)
                ? createdPackage(await ownerOf(request), id, native)
                : catalogue.package(id, native);
        },
    );

    for (const track of TRACKS) {
        const summary = track === 'audio' ? "A song's audio" : "A song's lemmas, spoken";
        app.get(
            `/songs/:id/${track}.mp3`,
            { schema: { summary, security: optionalSession, params, response: mp3Response } },
            async (request, reply) => {
                const { id } = request.params;
                if (isCreatedSongId(id)) {
                    reply.header('cache-control', 'private, no-store');
                    return sendMp3(reply, await createdTrack(await ownerOf(request), id, track));
                }
                return sendMp3(reply, inMemory(await catalogue.track(id, track)));
            },
        );
    }
};
