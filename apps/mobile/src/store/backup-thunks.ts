// Exporting the learner's records, and restoring them through the same merge as sync.
import { checkBackupSize, MAX_BACKUP_MEGABYTES, readBackup, writeBackup } from '@song/core/backup/backup';
import { live } from '@song/core/records/library';
import { getDocumentAsync } from 'expo-document-picker';

import { saveFile } from '@/services/backup/save-file';
import { wordCsv } from '@/services/backup/word-csv';
import { readPicked } from '@/services/files/picked';

import { currentMoment } from './clock';
import type { AppThunk } from './create-store';
import { mergeIntoLibrary } from './library-thunks';

export function exportBackup(): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { database }) => {
        const text = writeBackup(await database.readAll());
        await saveFile(`song-learning-backup-${currentMoment().today}.json`, 'application/json', text);
        if (new TextEncoder().encode(text).length > MAX_BACKUP_MEGABYTES * 1e6) {
            throw new Error(
                `The backup holds everything, but this app can’t restore one over ${MAX_BACKUP_MEGABYTES} MB. Keep it, and export your words as a table too.`,
            );
        }
    };
}

export function exportWords(): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { database }) =>
        saveFile(
            `song-learning-words-${currentMoment().today}.csv`,
            'text/csv',
            wordCsv(await database.read(['items'])),
        );
}

/** Resolves with what the file held, or with null if none was picked or it could not be stored. */
export function restoreBackup(): AppThunk<Promise<{ words: number; reviews: number } | null>> {
    return async (dispatch) => {
        const picked = (await getDocumentAsync()).assets?.[0];
        if (!picked) {
            return null;
        }
        checkBackupSize(picked.name, picked.size ?? 0);
        const records = readBackup(picked.name, new TextDecoder().decode(await readPicked(picked)));
        const held = {
            words: records.items?.filter(live).length ?? 0,
            reviews: records.logs?.filter(live).length ?? 0,
        };
        return (await dispatch(mergeIntoLibrary(records))) && held;
    };
}
