// Saving the choices that stay on this device.
import type { Preferences } from '@song/core/records/preferences';

import { reportSaveFailure } from './commit';
import type { AppThunk } from './create-store';
import { libraryUpdated } from './library-slice';

function storePreferences(edit: (stored: Preferences) => Partial<Preferences>): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { database }) => {
        try {
            await database.transact([], ({ preferences }) => ({
                preferences: [{ ...preferences, ...edit(preferences) }],
            }));
            return true;
        } catch (error) {
            dispatch(reportSaveFailure(error));
            return false;
        }
    };
}

/** Shows at once, and goes back if it can't be stored. */
export function setPreferences(patch: Partial<Preferences>): AppThunk<Promise<boolean>> {
    return async (dispatch, getState) => {
        const pendingPreferences = { ...getState().library.pendingPreferences, ...patch };
        dispatch(libraryUpdated({ pendingPreferences }));
        const stored = await dispatch(storePreferences(() => patch));
        if (getState().library.pendingPreferences === pendingPreferences) {
            dispatch(libraryUpdated({ pendingPreferences: null }));
        }
        return stored;
    };
}

/** Zero forgets the song's place. */
export function setResumePosition(songId: string, positionMs: number): AppThunk<Promise<boolean>> {
    return storePreferences(({ resumeMs }) => {
        const { [songId]: _previous, ...others } = resumeMs;
        return { resumeMs: positionMs > 0 ? { ...others, [songId]: Math.round(positionMs) } : others };
    });
}
