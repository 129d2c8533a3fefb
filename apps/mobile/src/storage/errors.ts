// What can go wrong with stored records, in words for the learner.
import { NewerFormatError } from '@song/core/records/migrations';
import { RefusedEditError } from '@song/core/vocabulary/edits';
import { ZodError } from 'zod';

export class DamagedDataError extends Error {
    constructor(readonly key: string) {
        super('Some of your saved data is damaged. Repair keeps everything that can still be read.');
    }
}

export interface LoadFailure {
    /** `damaged` can be repaired, `unreadable` retried, and `newer` needs an update of the app. */
    kind: 'damaged' | 'newer' | 'unreadable';
    message: string;
}

export function describeLoadFailure(error: unknown): LoadFailure {
    if (error instanceof DamagedDataError) {
        return { kind: 'damaged', message: error.message };
    }
    if (error instanceof NewerFormatError) {
        return { kind: 'newer', message: error.message };
    }
    return { kind: 'unreadable', message: 'Your saved data couldn’t be read. Nothing was changed. Try again.' };
}

/** The wordings of a browser, of SQLite on Android and of iOS. */
const STORAGE_FULL = /quota|disk is full|SQLITE_FULL|no space|out of space|Code=640/i;

export function describeSaveFailure(error: unknown): string {
    if (error instanceof RefusedEditError || error instanceof DamagedDataError || error instanceof NewerFormatError) {
        return error.message;
    }
    if (error instanceof ZodError) {
        return `That wasn’t saved, because its ${String(error.issues[0].path.at(-1))} isn’t valid.`;
    }
    return STORAGE_FULL.test(String(error))
        ? 'That wasn’t saved, because storage is full. Free some space and try again. Everything saved before is safe.'
        : 'That wasn’t saved. Try again. Everything saved before is safe.';
}
