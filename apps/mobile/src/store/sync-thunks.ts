// Syncing, and deleting the account. They take turns, so that a sync never runs across a deletion.
import { randomUUID } from 'expo-crypto';

import { files } from '@/services/files';
import { removeCopies } from '@/services/files/copies';
import { removeAllPacks } from '@/services/lexicon';
import { removeAllSongFiles } from '@/services/songs/song-files';
import { syncStore } from '@/services/sync';
import type { Device } from '@/services/sync/sync-run';
import { eraseEverywhere, synchronise } from '@/services/sync/synchronise';

import { deleteServerAccount } from './account-thunks';
import type { AppThunk } from './create-store';
import { eraseLibrary, mergeIntoLibrary } from './library-thunks';
import { listStoredSongs } from './songs-thunks';
import { dataErased, syncEnded } from './sync-slice';

let turn: Promise<unknown> = Promise.resolve();

function inTurn(work: (device: Device) => Promise<void>): AppThunk<Promise<void>> {
    return (dispatch, _getState, { database }) => {
        const device: Device = {
            cloud: syncStore,
            files,
            database,
            newId: () => randomUUID(),
            now: () => Date.now(),
            async merge(records) {
                if (!(await dispatch(mergeIntoLibrary(records)))) {
                    throw new Error('The synced records could not be stored.');
                }
            },
            async erase() {
                await Promise.all([removeAllSongFiles(), removeAllPacks(), files.remove('speech')]);
                if (!(await dispatch(eraseLibrary()))) {
                    throw new Error('Your data could not be removed from this device. Try again.');
                }
                removeCopies();
                dispatch(dataErased());
            },
        };
        const result = turn.then(() => work(device));
        turn = result.catch(() => undefined);
        return result;
    };
}

export function sync(): AppThunk<Promise<void>> {
    return (dispatch) =>
        dispatch(
            inTurn(async (device) => {
                const status = await synchronise(device).catch(() => 'failed' as const);
                dispatch(syncEnded(status));
                if (status !== 'local-only') {
                    await dispatch(listStoredSongs());
                }
            }),
        );
}

/** The server goes first: if it can't be reached, nothing is removed. */
export function deleteAccountAndData(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await dispatch(deleteServerAccount());
        await dispatch(inTurn(eraseEverywhere));
        await dispatch(sync());
    };
}
