// Loading the records, and saving the profile and songs.
import { mergeRecords } from '@song/core/merge/merge';
import type { Change } from '@song/core/records/change';
import {
    editProfile,
    editSong,
    type ProfilePatch,
    putSong,
    removeSong,
    type SongInput,
    type SongPatch,
} from '@song/core/records/edits';

import { applyUndo, type Undo } from '@song/core/records/undo';

import { describeLoadFailure } from '@/storage/errors';

import { currentMoment } from './clock';
import { commit, reportSaveFailure, type Save, shelvesForEdit } from './commit';
import type { AppThunk } from './create-store';
import { libraryUpdated } from './library-slice';

/** Long enough for Home to be drawn before the words are read. */
const WORDS_DELAY_MS = 250;

const loadFailed = (error: unknown) => libraryUpdated({ status: 'error', loadFailure: describeLoadFailure(error) });

/** Reads the items and cards. `loadLibrary` does so by itself; a screen that needs them now may ask sooner. */
export function loadWords(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        await database.read(shelvesForEdit(currentMoment().today)).catch((error) => dispatch(loadFailed(error)));
    };
}

/** Also the way to try again after an error. */
export function loadLibrary(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        dispatch(libraryUpdated({ status: 'loading', loadFailure: null }));
        try {
            await database.read();
            dispatch(libraryUpdated({ status: 'ready' }));
            setTimeout(() => void dispatch(loadWords()), WORDS_DELAY_MS);
        } catch (error) {
            dispatch(loadFailed(error));
        }
    };
}

/** The way forward from a `damaged` failure. */
export function repairLibrary(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database }) => {
        dispatch(libraryUpdated({ status: 'loading', loadFailure: null }));
        try {
            await database.repair(currentMoment());
        } catch (error) {
            dispatch(loadFailed(error));
            return;
        }
        await dispatch(loadLibrary());
    };
}

/** Removes every record and preference from this device. */
export function eraseLibrary(): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { database }) => {
        try {
            await database.erase();
            return true;
        } catch (error) {
            dispatch(reportSaveFailure(error));
            return false;
        }
    };
}

export function refreshToday(): AppThunk {
    return (dispatch, getState) => {
        const { today } = currentMoment();
        if (today !== getState().library.today) {
            dispatch(libraryUpdated({ today }));
        }
    };
}

export const saveProfile = (patch: ProfilePatch): Save =>
    commit((library, { now }) => editProfile(library, patch, now));

export const saveSong = (song: SongInput): Save => commit((library, { now }) => putSong(library, song, now));

export const updateSong = (id: string, patch: SongPatch): Save =>
    commit((library, { now }) => editSong(library, id, patch, now));

export const deleteSong = (id: string): Save => commit((library, { now }) => removeSong(library, id, now));

export const undo = (step: Undo): Save =>
    commit((library, { now }) => applyUndo(library, step, now), { touching: { logs: step.logs } });

/** Takes in records from another device or a backup, in one step of any size. */
export const mergeIntoLibrary = (incoming: Change): Save =>
    commit((library) => mergeRecords(library, incoming), { touching: incoming });
