// The learner's records. Instants are milliseconds since 1970; days are local calendar dates.
import { z } from 'zod';

import { accentSchema, languageSchema } from '../language';
import { meaningKindSchema, partOfSpeechSchema, songIdSchema, songSchema } from '../song/schema';

export const RATINGS = ['1', '2', '3', '4', 'known'] as const;
export const GRADES = [1, 2, 3, 4] as const;
export const DAILY_GOAL = { min: 5, max: 100, initial: 20 } as const;
export const MAX_MEANING_LENGTH = 300;
export const MAX_INTERVAL_DAYS = 3650;
export const MIN_EASE = 1.3;

export const ratingSchema = z.enum(RATINGS);
export const statusSchema = z.enum(['seen', ...RATINGS]);
export const daySchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

const id = z.string().min(1);
const count = z.int().nonnegative();
const instant = z.int().nonnegative();
const goal = z.int().min(DAILY_GOAL.min).max(DAILY_GOAL.max);
const synced = { updatedAt: instant, deletedAt: instant.nullable() };

export const profileSchema = z.object({
    id: z.literal('profile'),
    targetLang: languageSchema,
    nativeLang: languageSchema,
    accent: accentSchema.nullable(),
    dailyGoal: goal,
    reminderTime: z
        .string()
        .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
        .nullable(),
    ...synced,
});

export const songRecordSchema = songSchema.extend({
    /** Whether the song has been made. Whether it is downloaded is no part of the record. */
    state: z.enum(['generating', 'transcribing', 'failed', 'ready']),
    jobId: z.string().nullable(),
    error: z.string().nullable(),
    /** The share of new words that the lyrics came to, in percent. */
    reachedRatio: z.number().min(0).max(100).nullable(),
    /** Without the dot. */
    audioExtension: z
        .string()
        .regex(/^[a-z0-9]{1,8}$/i)
        .nullable(),
    /** When the lyrics were last edited. */
    packageUpdatedAt: instant.nullable(),
    createdAt: instant,
    ...synced,
});

export const vocabItemSchema = z.object({
    /** A word's is its lemma's id; a phrase's comes from `phraseId`. */
    id,
    lang: languageSchema,
    lemmaId: id.nullable(),
    phraseText: z.string().nullable(),
    /** The headword, or the phrase. */
    text: z.string().min(1),
    status: statusSchema,
    pos: partOfSpeechSchema.nullable(),
    freqRank: z.int().positive().nullable(),
    meaning: z.string().nullable(),
    /** `own` is a meaning that the learner wrote. */
    meaningKind: z.enum([...meaningKindSchema.options, 'own']),
    /** The native language that the meaning and the line's translation were saved for. */
    meaningLang: languageSchema,
    ttsUri: z.string().nullable(),
    firstSongId: songIdSchema,
    firstLineId: id,
    line: z.object({
        text: z.string(),
        translation: z.string(),
        /** Where the word stands in `text`: twice if it is repeated or split. */
        spans: z.array(z.object({ offset: count, length: count })),
        /** The clip, already padded. */
        startMs: count,
        endMs: count,
    }),
    /** What made the last change. Playback yields to the others in a merge. */
    changedBy: z.enum(['playback', 'learner', 'undo']),
    addedAt: instant,
    ...synced,
});

/** A card has its item's id, and is in play while that item is rated and not deleted. */
export const cardSchema = z.object({
    id,
    vocabId: id,
    due: daySchema,
    /** The day on which the interval was set. */
    scheduledOn: daySchema,
    intervalDays: z.number().min(0).max(MAX_INTERVAL_DAYS),
    ease: z.number().min(MIN_EASE),
    reps: count,
    lapses: count,
    ...synced,
});

export const reviewLogSchema = z.object({
    id,
    cardId: id,
    grade: z.literal(GRADES),
    at: instant,
    date: daySchema,
    ...synced,
});

/** `cardsReviewed` and `goalMet` are worked out from the day's logs and kept here, so that Home reads no logs. */
export const dayStatSchema = z.object({
    id: daySchema,
    date: daySchema,
    cardsReviewed: count,
    goalMet: z.boolean(),
    goal,
    /** The goal at the moment it was met, which a later change of goal leaves alone. */
    metGoal: goal.nullable(),
    knownCount: count,
    knownByLang: z.partialRecord(languageSchema, count),
    ...synced,
});

/** The little that Home and the Player need of an item and its card. Derived, and never synced. */
export const standingSchema = z.object({
    id,
    /** Null once the item is deleted. */
    status: statusSchema.nullable(),
    /** Null without a card in play. */
    due: daySchema.nullable(),
});

export type Rating = z.infer<typeof ratingSchema>;
export type Status = z.infer<typeof statusSchema>;
export type Grade = (typeof GRADES)[number];
/** `YYYY-MM-DD`, which sorts as text. */
export type Day = z.infer<typeof daySchema>;
export type Profile = z.infer<typeof profileSchema>;
export type SongRecord = z.infer<typeof songRecordSchema>;
export type VocabItem = z.infer<typeof vocabItemSchema>;
export type Card = z.infer<typeof cardSchema>;
export type ReviewLog = z.infer<typeof reviewLogSchema>;
export type DayStat = z.infer<typeof dayStatSchema>;
export type Standing = z.infer<typeof standingSchema>;
