// The backup file: the learner's records in the stored format, under a name that says what the file is.
import type { Change } from '../records/change';
import { decodeLargeChange, encodeChange } from '../records/codec';
import { type Library, recordsOf } from '../records/library';
import { NewerFormatError } from '../records/migrations';

/** About 40,000 words and 240,000 reviews: the most that can be restored in a 256 MB heap. */
export const MAX_BACKUP_MEGABYTES = 60;
const KIND = 'song-language-learning backup';
/** A backup has about 18 characters to a value. Text that is all brackets takes 20 times its size to parse. */
const FEWEST_CHARACTERS_A_VALUE = 8;

/** `library` must have all its logs. Deleted records are kept, so that a restore brings none of them back. */
export function writeBackup(library: Library): string {
    return `{"kind":"${KIND}",${encodeChange(recordsOf(library)).slice(1)}`;
}

function refusal(name: string, problem: string): Error {
    return new Error(`“${name}” ${problem} Nothing was changed.`);
}

export function checkBackupSize(name: string, bytes: number): void {
    if (bytes > MAX_BACKUP_MEGABYTES * 1e6) {
        throw refusal(name, `is larger than the ${MAX_BACKUP_MEGABYTES} MB that a backup can be.`);
    }
}

function isTooDense(text: string): boolean {
    const value = /[[{,]/g;
    let room = text.length;
    while (room >= 0 && value.test(text)) {
        room -= FEWEST_CHARACTERS_A_VALUE;
    }
    return room < 0;
}

export function readBackup(name: string, text: string): Change {
    if (!text.includes(KIND) || isTooDense(text)) {
        throw refusal(name, 'is not a backup from this app.');
    }
    try {
        return decodeLargeChange(text);
    } catch (error) {
        throw refusal(
            name,
            error instanceof NewerFormatError
                ? 'was saved by a newer version of the app. Update the app to restore it.'
                : 'is damaged or incomplete.',
        );
    }
}
