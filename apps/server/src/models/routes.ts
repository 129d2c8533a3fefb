// Hands out what a device needs to transcribe by itself: the model, and for browsers the WebAssembly engine.
import fastifyStatic from '@fastify/static';
import { speechModelSchema, type SpeechModel } from '@song/core/api/speech-model';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { refusals } from '../http/create-app';
import { Refusal } from '../http/errors';
import type { Services } from '../services';
import { prepareModel } from './speech-model';

const ENGINE = dirname(createRequire(import.meta.url).resolve('@fugood/node-whisper-wasm'));

export const modelRoutes: FastifyPluginAsyncZod<Services> = async (app, { config, stopping, onError }) => {
    const { folder, file } = config.speechModel;
    let prepared: Promise<SpeechModel> | null = null;

    function model(): Promise<SpeechModel> {
        return (prepared ??= prepareModel(config.speechModel, stopping).catch((error) => {
            prepared = null;
            onError(error);
            throw new Refusal(
                503,
                'no_model',
                'The server has no speech model yet. Add an .lrc file, or try again later.',
            );
        }));
    }

    await app.register(fastifyStatic, { root: ENGINE, prefix: '/whisper/', decorateReply: false, maxAge: '30d' });

    app.get(
        '/speech-model',
        {
            schema: {
                summary: 'The size and checksum of the speech model',
                response: { 200: speechModelSchema, ...refusals },
            },
        },
        model,
    );

    app.get(
        '/speech-model/file',
        { compress: false, schema: { summary: 'The speech model, a ggml file' } },
        async (_request, reply) => {
            await model();
            return reply.sendFile(file, folder);
        },
    );
};
