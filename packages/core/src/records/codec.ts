// A change as versioned JSON, checked on the way in and on the way out.
import { z } from 'zod';

import { type Change, changeSchema, TABLES } from './change';
import { FORMAT_VERSION, migrate, NewerFormatError, type Tables } from './migrations';

const envelopeSchema = z.object({ version: z.int().positive(), tables: z.record(z.string(), z.unknown()) });

function unwrap(text: string): Tables {
    const { version, tables } = envelopeSchema.parse(JSON.parse(text));
    return migrate(tables, version);
}

export function encodeChange(change: Change): string {
    return JSON.stringify({ version: FORMAT_VERSION, tables: changeSchema.parse(change) });
}

/** Like `decodeChange` for text of any size: it stops at the first fault, where zod would list every one. */
export function decodeLargeChange(text: string): Change {
    const tables = unwrap(text);
    if (!changeSchema.validate(tables)) {
        throw new Error('A record is damaged.');
    }
    return changeSchema.parse(tables);
}

/** Throws `NewerFormatError` for a later format, and a syntax or zod error for damage. */
export function decodeChange(text: string): Change {
    return changeSchema.parse(unwrap(text));
}

/** The records of a damaged value that still pass their schema. */
export function salvageChange(text: string): Change {
    let tables: Tables;
    try {
        tables = unwrap(text);
    } catch (error) {
        if (error instanceof NewerFormatError) {
            throw error;
        }
        return {};
    }
    const readable = TABLES.map((table) => {
        const records = tables[table];
        const schema = changeSchema.shape[table].unwrap().element;
        return [table, Array.isArray(records) ? records.filter((record) => schema.safeParse(record).success) : []];
    });
    return changeSchema.parse(Object.fromEntries(readable));
}
