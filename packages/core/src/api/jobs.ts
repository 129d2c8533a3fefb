// Asking for a song, and following the job that makes it. The Create form checks its fields with these too.
import { z } from 'zod';

import { accentSchema, languageSchema } from '../language';
import { genreSchema, levelSchema, songSchema } from '../song/schema';
import { splitLyrics } from '../text/lyrics';
import { mixRangeSchema, mixSchema } from '../writing/mix';
import { topicSchema } from '../writing/topics';
import { creditsSchema, idempotencyKeySchema } from './credits';

export const DESCRIPTION_LENGTH = { min: 10, max: 300 };
export const MAX_LYRICS_LENGTH = 2000;
const MAX_LYRICS_LINES = 80;
export const MAX_KNOWN_LEMMAS = 30_000;

/** Control characters and halves of surrogate pairs, which are no part of any text and which PostgreSQL refuses. */
const NOT_TEXT = /[^\t-\r -\ud7ff\ue000-\u{10ffff}]/gu;

/** Longer text is over every limit as it stands, and normalising it can take quadratic time. */
export const LONGEST_DRAFT = 10 * MAX_LYRICS_LENGTH;

/** Text as it is counted and stored: an accented letter is one character however it was typed. */
export function tidyText(text: string): string {
    if (text.length > LONGEST_DRAFT) {
        return text;
    }
    return text.replace(NOT_TEXT, '').replace(/\r\n/g, '\n').normalize('NFC').trim();
}

const draftDescriptionSchema = z
    .string()
    .overwrite(tidyText)
    .max(DESCRIPTION_LENGTH.max, `Keep the description to ${DESCRIPTION_LENGTH.max} characters.`);

export const descriptionSchema = draftDescriptionSchema.min(
    DESCRIPTION_LENGTH.min,
    `Describe the song in at least ${DESCRIPTION_LENGTH.min} characters.`,
);

export const lyricsSchema = z
    .string()
    .overwrite(tidyText)
    .max(MAX_LYRICS_LENGTH, { error: 'Keep the lyrics to 2,000 characters.', abort: true })
    .refine((text) => splitLyrics(text).length > 0, 'Write at least one line with words in it.')
    .refine((text) => splitLyrics(text).length <= MAX_LYRICS_LINES, `Keep the lyrics to ${MAX_LYRICS_LINES} lines.`);

const learnerSchema = z.object({
    lang: languageSchema,
    accent: accentSchema.nullable().default(null),
    native: languageSchema,
    /** The ids of the lemmas rated 3, 4 or Known. */
    knownLemmas: z
        .array(z.string().max(200, { abort: true }).overwrite(tidyText))
        .max(MAX_KNOWN_LEMMAS)
        .default([]),
});

/** The built-in writer's topic, where the learner picked one. Otherwise the description decides. */
const topic = topicSchema.nullable().default(null);

export const reachRequestSchema = learnerSchema.extend({ description: draftDescriptionSchema, topic });

export const reachSchema = z.object({
    /** What the built-in writer knows; null for a model, which takes any subject. */
    topics: z.array(topicSchema).nullable(),
    /** The one that the song would be about. */
    topic: topicSchema.nullable(),
    mix: mixRangeSchema,
});

export const createJobSchema = learnerSchema
    .extend({
        idempotencyKey: idempotencyKeySchema,
        genre: genreSchema,
        description: descriptionSchema.optional(),
        topic,
        level: levelSchema.nullable().default(null),
        newRatio: mixSchema.optional(),
        lyrics: lyricsSchema.optional(),
    })
    .refine(
        ({ description, newRatio, lyrics }) => (lyrics ? !description : description && newRatio !== undefined),
        'Send either lyrics, or a description with a newRatio.',
    );

export const retryJobSchema = z.object({ idempotencyKey: idempotencyKeySchema });

export const jobSchema = z.object({
    id: z.uuid(),
    songId: z.uuid(),
    state: z.enum(['queued', 'writing', 'singing', 'done', 'failed']),
    error: z.string().nullable(),
    /** Its title and level are provisional until the job is done. */
    song: songSchema,
    /** The share of new words that the finished song has. */
    reachedRatio: mixSchema.nullable(),
});

export const jobReplySchema = jobSchema.extend(creditsSchema.shape);
export const jobListSchema = creditsSchema.extend({ jobs: z.array(jobSchema) });

export type ReachRequest = z.infer<typeof reachRequestSchema>;
export type Reach = z.infer<typeof reachSchema>;
export type CreateJob = z.infer<typeof createJobSchema>;
export type CreateJobInput = z.input<typeof createJobSchema>;
/** What a job keeps of its request. */
export type JobRequest = Omit<CreateJob, 'idempotencyKey' | 'knownLemmas'>;
export type Job = z.infer<typeof jobSchema>;
export type JobState = Job['state'];
export type JobReply = z.infer<typeof jobReplySchema>;
