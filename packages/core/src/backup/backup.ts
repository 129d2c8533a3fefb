// The backup file: the learner's records in the stored format, under a name that says what the file is.
import type { Change } from '../records/change';
import { decodeChange, encodeChange } from '../records/codec';
import type { Library } from '../records/library';
import { NewerFormatError } from '../records/migrations';

export const MAX_BACKUP_MEGABYTES = 150;
const KIND = 'song-language-learning backup';

/** `library` must have all its logs. Deleted records are kept, so that a restore brings none of them back. */
export function writeBackup({ profile, songs, items, cards, days, logs }: Library): string {
    const records = encodeChange({
        profile: profile ? [profile] : [],
        songs: [...songs.values()],
        items: [...items.values()],
        cards: [...cards.values()],
        days: [...days.values()],
        logs: [...logs.values()].flatMap((month) => [...month.values()]),
    });
    return `{"kind":"${KIND}",${records.slice(1)}`;
}

function refusal(name: string, problem: string): Error {
    return new Error(`“${name}” ${problem} Nothing was changed.`);
}

export function checkBackupSize(name: string, bytes: number): void {
    if (bytes > MAX_BACKUP_MEGABYTES * 1e6) {
        throw refusal(name, `is larger than the ${MAX_BACKUP_MEGABYTES} MB that a backup can be.`);
    }
}

export function readBackup(name: string, text: string): Change {
    if (!text.includes(KIND)) {
        throw refusal(name, 'is not a backup from this app.');
    }
    try {
        return decodeChange(text);
    } catch (error) {
        throw refusal(
            name,
            error instanceof NewerFormatError
                ? 'was saved by a newer version of the app. Update the app to restore it.'
                : 'is damaged or incomplete.',
        );
    }
}
