// A change is a set of whole records, by table. Every write, stored page and undo is made of one.
import { z } from 'zod';

import { preferencesSchema } from './preferences';
import {
    cardSchema,
    dayStatSchema,
    profileSchema,
    reviewLogSchema,
    songRecordSchema,
    standingSchema,
    vocabItemSchema,
} from './schema';

const tablesSchema = z.strictObject({
    profile: z.array(profileSchema),
    songs: z.array(songRecordSchema),
    items: z.array(vocabItemSchema),
    cards: z.array(cardSchema),
    logs: z.array(reviewLogSchema),
    days: z.array(dayStatSchema),
    standings: z.array(standingSchema),
    preferences: z.array(preferencesSchema),
});

export const changeSchema = tablesSchema.partial();
export const TABLES = tablesSchema.keyof().options;

export type Table = (typeof TABLES)[number];
export type Change = z.infer<typeof changeSchema>;
export type RecordOf<T extends Table> = z.infer<typeof tablesSchema>[T][number];

export function isEmptyChange(change: Change): boolean {
    return TABLES.every((table) => !change[table]?.length);
}

/** One change with the effect of all of them in turn: of two records with one id, the later stays. */
export function combineChanges(changes: readonly Change[]): Change {
    const tables = TABLES.flatMap((table) => {
        const latest = new Map<string, RecordOf<Table>>();
        for (const change of changes) {
            change[table]?.forEach((record) => latest.set(record.id, record));
        }
        return latest.size > 0 ? [[table, [...latest.values()]]] : [];
    });
    return Object.fromEntries(tables);
}

/** An edit is stamped later than the record it was made on, whatever the clock says. */
export function stampAfter(seen: { updatedAt: number } | null | undefined, now: number): number {
    return Math.max(now, (seen?.updatedAt ?? -1) + 1);
}
