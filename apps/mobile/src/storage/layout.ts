// Which key holds what. Records lie in pages that a manifest lists; changes since then lie in a journal.
import { monthOf } from '@song/core/progress/calendar';
import { type Change, type Table, TABLES } from '@song/core/records/change';
import { decodeChange } from '@song/core/records/codec';
import { groupBy } from '@song/core/records/library';
import { NewerFormatError } from '@song/core/records/migrations';
import { z } from 'zod';

import { DamagedDataError } from './errors';

export const PREFIX = 'records/';
export const MANIFEST_KEY = `${PREFIX}manifest`;
export const SET_ASIDE_PREFIX = `${PREFIX}damaged/`;
/** In UTF-16 units, so that a page stays under 500 KB in any script. */
export const MAX_VALUE_LENGTH = 150_000;

/** The unit of loading: a table, or one month of logs. */
export type Shelf = Exclude<Table, 'logs'> | `logs/${string}`;

const manifestSchema = z.object({
    /** Rises whenever the pages are rewritten, which also starts a new journal. */
    generation: z.int().nonnegative(),
    pages: z.record(z.string(), z.array(z.string())),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function journalPrefix(generation: number): string {
    return `${PREFIX}${generation}/journal/`;
}

export function journalKey(generation: number, index: number): string {
    return `${journalPrefix(generation)}${index}`;
}

export function pageKey(generation: number, shelf: string, index: number): string {
    return `${PREFIX}${generation}/page/${shelf}/${index}`;
}

/** Where a page or journal key stands in the order of writing; null for any other key. */
export function placeOfKey(key: string): { generation: number; isJournal: boolean; index: number } | null {
    const match = /^records\/(\d+)\/(journal|page\/.+)\/(\d+)$/.exec(key);
    return match && { generation: Number(match[1]), isJournal: match[2] === 'journal', index: Number(match[3]) };
}

export function logShelf(month: string): Shelf {
    return `logs/${month}`;
}

export function splitByShelf(change: Change): { shelf: Shelf; table: Table; records: { id: string }[] }[] {
    return TABLES.flatMap((table): ReturnType<typeof splitByShelf> => {
        if (table === 'logs') {
            const months = groupBy(change.logs ?? [], (log) => monthOf(log.date));
            return [...months].map(([month, records]) => ({ shelf: logShelf(month), table, records }));
        }
        const records = change[table] ?? [];
        return records.length > 0 ? [{ shelf: table, table, records }] : [];
    });
}

function decodeAt<T>(key: string, text: string | null, decode: (text: string) => T): T {
    try {
        return decode(text ?? '');
    } catch (error) {
        throw error instanceof NewerFormatError ? error : new DamagedDataError(key);
    }
}

export function decodeManifest(text: string | null): Manifest {
    if (text === null) {
        return { generation: 0, pages: {} };
    }
    return decodeAt(MANIFEST_KEY, text, (json) => manifestSchema.parse(JSON.parse(json)));
}

/** A page or journal entry. One that should exist and doesn't is damage too. */
export function decodeValue(key: string, text: string | null): Change {
    return decodeAt(key, text, decodeChange);
}
