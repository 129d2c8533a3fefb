// The tables. After a change, `npm run -w apps/server migration` writes the next migration.
import type { JobRequest, JobState } from '@song/core/api/jobs';
import type { ProductId } from '@song/core/api/credits';
import type { Song } from '@song/core/song/schema';
import { sql } from 'drizzle-orm';
import {
    bigserial,
    check,
    customType,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    timestamp,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';

import type { CreatedSong } from '../jobs/created-song';
import type { Timings } from '../singing/recording';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
const moment = (name: string) => timestamp(name, { withTimezone: true }).notNull();
const createdAt = () => moment('created_at').defaultNow();
const owner = () =>
    uuid('account_id')
        .notNull()
        .references(() => accounts.id, { onDelete: 'cascade' });
const parentJob = () =>
    uuid('job_id')
        .notNull()
        .references(() => jobs.id, { onDelete: 'cascade' });

export const accounts = pgTable(
    'accounts',
    {
        id: uuid('id').primaryKey().defaultRandom(),
        /** `email:<address>` or `apple:<sub>`. */
        identity: text('identity').notNull().unique(),
        email: text('email'),
        /** Kept only to revoke it. It is useless without our Apple key. */
        appleRefreshToken: text('apple_refresh_token'),
        /** The sum of the account's ledger. */
        balance: integer('balance').notNull().default(0),
        createdAt: createdAt(),
    },
    (table) => [check('balance_not_negative', sql`${table.balance} >= 0`)],
);

export const sessions = pgTable(
    'sessions',
    { tokenHash: text('token_hash').primaryKey(), accountId: owner(), expiresAt: moment('expires_at') },
    (table) => [index().on(table.accountId)],
);

export const signInCodes = pgTable(
    'sign_in_codes',
    {
        email: text('email').primaryKey(),
        codeHash: text('code_hash').notNull(),
        tries: integer('tries').notNull().default(0),
        expiresAt: moment('expires_at'),
        /** Codes sent since `createdAt`. */
        sent: integer('sent').notNull().default(1),
        createdAt: createdAt(),
    },
    (table) => [index().on(table.createdAt)],
);

export const ledger = pgTable(
    'ledger',
    {
        id: bigserial('id', { mode: 'number' }).primaryKey(),
        accountId: owner(),
        kind: text('kind').$type<'grant' | 'reserve' | 'commit' | 'refund'>().notNull(),
        amount: integer('amount').notNull(),
        /** A store transaction, or one attempt at a job. */
        reference: text('reference').notNull(),
        createdAt: createdAt(),
    },
    (table) => [unique().on(table.accountId, table.kind, table.reference)],
);

/** Rows outlive their account, so that a new account can't restore a spent transaction. */
export const purchases = pgTable(
    'purchases',
    {
        store: text('store').notNull(),
        transactionId: text('transaction_id').notNull(),
        productId: text('product_id').$type<ProductId>().notNull(),
    },
    (table) => [primaryKey({ columns: [table.store, table.transactionId] })],
);

export const jobs = pgTable(
    'jobs',
    {
        /** Also the song's id. */
        id: uuid('id').primaryKey().defaultRandom(),
        accountId: owner(),
        state: text('state').$type<JobState>().notNull().default('queued'),
        attempt: integer('attempt').notNull().default(1),
        error: text('error'),
        request: jsonb('request').$type<JobRequest>().notNull(),
        /** Apart from `request`, since it is large and only the writer reads it. Emptied when the job is done. */
        knownLemmas: jsonb('known_lemmas').$type<string[]>().notNull(),
        /** What lists show of the song: provisional until the job is done. */
        song: jsonb('song').$type<Song>().notNull(),
        reachedRatio: integer('reached_ratio'),
        createdAt: createdAt(),
    },
    (table) => [index().on(table.accountId, table.createdAt)],
);

export const idempotencyKeys = pgTable(
    'idempotency_keys',
    { accountId: owner(), key: text('key').notNull(), requestHash: text('request_hash').notNull(), jobId: parentJob() },
    (table) => [primaryKey({ columns: [table.accountId, table.key] }), index().on(table.jobId)],
);

const recording = () => ({
    timings: jsonb('timings').$type<Timings>().notNull(),
    audio: bytes('audio').notNull(),
    clips: bytes('clips').notNull(),
});

export const createdSongs = pgTable('created_songs', {
    jobId: parentJob().primaryKey(),
    content: jsonb('content').$type<CreatedSong>().notNull(),
    ...recording(),
});

/** Two renders of a song differ slightly, so processes that share a database all serve the first one. */
export const starterRecordings = pgTable('starter_recordings', { key: text('key').primaryKey(), ...recording() });
