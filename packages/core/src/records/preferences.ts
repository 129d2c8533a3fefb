// Choices that stay on this device and are never synced.
import { z } from 'zod';

import { songIdSchema } from '../song/schema';
import { ratingSchema } from './schema';

export const ROUND_SIZE = { min: 5, max: 100 } as const;

export const preferencesSchema = z.object({
    id: z.literal('preferences').default('preferences'),
    theme: z.enum(['system', 'light', 'dark']).default('system'),
    speed: z.literal([0.5, 0.75, 1]).default(1),
    follow: z.boolean().default(true),
    translations: z.enum(['shown', 'hidden', 'tap']).default('shown'),
    pauseAfterLine: z.boolean().default(false),
    lyricDelayMs: z.int().min(-2000).max(2000).default(0),
    hintSeen: z.boolean().default(false),
    /** Where each song was left, by song id. */
    resumeMs: z.record(songIdSchema, z.number().nonnegative()).default({}),
    reviewLevels: z.array(ratingSchema).default(['1', '2', '3', '4']),
    reviewSize: z.int().min(ROUND_SIZE.min).max(ROUND_SIZE.max).default(20),
    /** `read` shows the word and asks for its meaning; `listen` plays the line with the word blanked. */
    reviewMode: z.enum(['read', 'listen']).default('read'),
    vocabularySort: z.enum(['frequency', 'recent', 'alphabetical']).default('frequency'),
    vocabularyStatuses: z.array(z.enum(['seen', 'learning', 'known'])).default([]),
    vocabularyLevels: z.array(ratingSchema.exclude(['known'])).default([]),
    vocabularySongId: songIdSchema.nullable().default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
