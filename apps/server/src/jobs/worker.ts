// Takes jobs from the queue, writes and sings each song, and settles its credits.
import { variantOf } from '@song/core/language';
import { levelOfSentences } from '@song/core/lexicon/level';
import { splitLyrics } from '@song/core/text/lyrics';
import { mixOf } from '@song/core/writing/mix';

import type { Db } from '../db/database';
import type { Attempt } from '../db/queue';
import { Refusal } from '../http/errors';
import { loadLexicon } from '../lexicon/load';
import type { Services } from '../services';
import { sheetFor } from '../singing/recording';
import { SINGING_THREADS } from '../singing/studio';
import { lemmaIdsOf, type Lyrics, type Writer } from '../writers/writer';
import { advance, settle, unsettledAttempts, type JobRow, type Outcome } from './jobs';
import { briefOf } from './request';

const failure = (reason = 'The song couldn’t be made.') => ({ error: `${reason} Your credits are back.` });

async function ownLyrics({ request: { lyrics = '', lang, native }, song }: JobRow, writer: Writer): Promise<Lyrics> {
    const lines = splitLyrics(lyrics);
    const lexicon = await loadLexicon(lang, native);
    const translations = await writer.translate(
        lines.map(({ text }) => text),
        lang,
        native,
    );
    return {
        title: song.title,
        lines: lines.map((line) => ({
            ...line,
            words: lexicon.lookUpLine(line.text),
            translation: translations.get(line.text),
        })),
    };
}

async function makeSong(db: Db, job: JobRow, { writer, studio }: Services): Promise<Outcome> {
    const { id, attempt, request, knownLemmas } = job;
    const brief = briefOf(request, knownLemmas, id);
    const { title, lines } = brief ? await writer.write(brief) : await ownLyrics(job, writer);
    await advance(db, { jobId: id, attempt }, 'singing');
    const recording = await studio.record(sheetFor(variantOf(request.lang, request.accent), request.genre, id, lines));
    const lemmaIds = [...new Set(lines.flatMap(({ words }) => lemmaIdsOf(request.lang, words)))];
    const level = levelOfSentences(lines.map(({ words }) => words))?.level ?? job.song.level;
    return {
        song: { ...job.song, title, level, lemmaIds, durationMs: Math.round(recording.timings.durationMs) },
        reachedRatio: Math.round(mixOf(lemmaIds, new Set(knownLemmas))),
        created: { content: { native: request.native, lines }, ...recording },
    };
}

export async function startWorkers(services: Services) {
    const { config, apple, stopping, onError } = services;
    const { db, queue } = await services.store;

    async function runAttempt(attempt: Attempt) {
        const job = await advance(db, attempt, 'writing');
        if (!job) {
            return;
        }
        const outcome = await makeSong(db, job, services).catch((error: unknown): Outcome => {
            // A server that is stopping leaves the job for the next worker.
            stopping.throwIfAborted();
            if (error instanceof Refusal) {
                return failure(error.message);
            }
            onError(error);
            return failure();
        });
        await settle(db, attempt, outcome);
    }

    if (!config.databaseUrl) {
        // The embedded database has had no other worker, so whatever is unsettled needn't wait to expire.
        for (const attempt of await unsettledAttempts(db)) {
            await queue.send(db, 'create-song', attempt);
        }
    }
    // A process that also serves the catalogue keeps one singing thread for it.
    for (let count = config.role === 'worker' ? 0 : 1; count < SINGING_THREADS; count++) {
        await queue.work('create-song', runAttempt);
    }
    await queue.work('lost-song', (attempt) => settle(db, attempt, failure()));
    if (apple) {
        await queue.work('revoke-apple', ({ token }) => apple.revoke(token));
    }
}
