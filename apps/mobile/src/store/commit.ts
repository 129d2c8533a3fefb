// The path of every save: run a core rule on the latest records, store the result, and report a failure.
import type { Moment } from '@song/core/progress/calendar';
import type { Change } from '@song/core/records/change';
import { monthsNeeded, withDerived } from '@song/core/records/derive';
import type { Library } from '@song/core/records/library';
import { combineUndos, type Undo, undoOf } from '@song/core/records/undo';

import { DamagedDataError, describeLoadFailure, describeSaveFailure } from '@/storage/errors';
import { logShelf, type Shelf } from '@/storage/layout';

import { currentMoment } from './clock';
import type { AppThunk } from './create-store';
import { libraryUpdated } from './library-slice';

/** Resolves once stored, with what `undo` needs. Resolves null if the save failed, and then `saveError` is set. */
export type Save = AppThunk<Promise<Undo | null>>;

/** What an edit made today reads. `touching` names logs and days of other months. */
export function shelvesForEdit(today: string, touching: Change = {}): Shelf[] {
    return ['items', 'cards', ...monthsNeeded(touching, today).map(logShelf)];
}

export function reportSaveFailure(error: unknown) {
    return error instanceof DamagedDataError
        ? libraryUpdated({ status: 'error', loadFailure: describeLoadFailure(error) })
        : libraryUpdated({ saveError: describeSaveFailure(error) });
}

interface CommitOptions {
    touching?: Change;
    /** Runs the moment the change is stored. The records on screen are updated once it resolves. */
    onStored?: (undo: Undo) => Promise<void>;
}

export function commit(
    rule: (library: Library, moment: Moment) => Change,
    { touching, onStored }: CommitOptions = {},
): Save {
    return async (dispatch, _getState, { database }) => {
        const moment = currentMoment();
        let undo = combineUndos([]);
        const step = (library: Library) => {
            const change = rule(library, moment);
            undo = undoOf(library, change);
            return withDerived(library, change, moment);
        };
        try {
            await database.transact(shelvesForEdit(moment.today, touching), step, onStored && (() => onStored(undo)));
            return undo;
        } catch (error) {
            dispatch(reportSaveFailure(error));
            return null;
        }
    };
}
