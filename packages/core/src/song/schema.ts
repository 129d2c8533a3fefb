// A song, and the package that holds what the Player needs to show it.
import { z } from 'zod';

import { accentSchema, languageSchema } from '../language';

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;
export const GENRES = ['pop', 'folk', 'rock', 'ballad', 'reggae', 'electronic'] as const;
/** Universal Dependencies tags. */
export const PARTS_OF_SPEECH = [
    'NOUN',
    'VERB',
    'AUX',
    'ADJ',
    'ADV',
    'PRON',
    'DET',
    'ADP',
    'CCONJ',
    'SCONJ',
    'NUM',
    'PART',
    'INTJ',
    'PROPN',
    'X',
] as const;

export const levelSchema = z.enum(LEVELS);
export const genreSchema = z.enum(GENRES);
export const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH);
/** `approximate` came through a pivot or a related word; `english` stands in where the native language has none. */
export const meaningKindSchema = z.enum(['exact', 'approximate', 'english']);

const milliseconds = z.int().nonnegative();
/** Ids name files on the device, so they hold no path characters. */
export const songIdSchema = z.string().regex(/^[\w-]{1,80}$/);

export const songSchema = z.object({
    id: songIdSchema,
    source: z.enum(['starter', 'generated', 'lyrics', 'import']),
    lang: languageSchema,
    accent: accentSchema.nullable(),
    title: z.string().max(200),
    /** Null for imported music. */
    genre: genreSchema.nullable(),
    level: levelSchema,
    /** Zero until the song has been sung. */
    durationMs: milliseconds,
    /** The language's free sample, which ships inside the app. */
    sample: z.boolean(),
    /** Each lemma once, for "% known" and Vocabulary's song filter. */
    lemmaIds: z.array(z.string()),
});

export const lineSchema = z.object({
    id: z.string(),
    songId: songIdSchema,
    index: z.int().nonnegative(),
    text: z.string(),
    translation: z.string(),
    /** The translation is a word-by-word gloss. */
    glossed: z.boolean(),
    /** The line opens a verse, chorus or bridge. */
    opensSection: z.boolean(),
    startMs: milliseconds,
    endMs: milliseconds,
});

export const tokenSchema = z.object({
    id: z.string(),
    lineId: z.string(),
    index: z.int().nonnegative(),
    surface: z.string(),
    /** Where `surface` starts in the line's text, in UTF-16 units. */
    offset: z.int().nonnegative(),
    lemmaId: z.string(),
    pos: partOfSpeechSchema,
    /** The meaning in this line. */
    meaning: z.string().nullable(),
    meaningKind: meaningKindSchema,
    startMs: milliseconds,
    endMs: milliseconds,
});

export const lemmaSchema = z.object({
    /** `lang:lemma`. */
    id: z.string(),
    lang: languageSchema,
    text: z.string(),
    meaning: z.string().nullable(),
    pos: partOfSpeechSchema,
    freqRank: z.int().positive().nullable(),
    /** The package's `clipsUrl` with a media fragment in seconds, such as `#t=1.2,1.9`. */
    ttsUri: z.string().nullable(),
});

export const songPackageSchema = z.object({
    song: songSchema,
    /** The language of the translations and meanings. */
    native: languageSchema,
    /** With `line`, each token carries its line's times. */
    timing: z.enum(['word', 'line']),
    /** A path on the server; null for imported music. */
    audioUrl: z.string().nullable(),
    /** One recording of all the lemmas, spoken. */
    clipsUrl: z.string().nullable(),
    lines: z.array(lineSchema),
    tokens: z.array(tokenSchema),
    lemmas: z.array(lemmaSchema),
});

export const catalogueSchema = z.object({ songs: z.array(songSchema) });

export type Level = z.infer<typeof levelSchema>;
export type Genre = z.infer<typeof genreSchema>;
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;
export type MeaningKind = z.infer<typeof meaningKindSchema>;
export type Song = z.infer<typeof songSchema>;
export type Line = z.infer<typeof lineSchema>;
export type WordToken = z.infer<typeof tokenSchema>;
export type Lemma = z.infer<typeof lemmaSchema>;
export type SongPackage = z.infer<typeof songPackageSchema>;
