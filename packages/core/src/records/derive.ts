// Adds to a change the records that follow from it, so that all are stored in one step.
import { monthOf, type Moment } from '../progress/calendar';
import { recountDays, touchToday } from '../progress/day-stats';
import { standingsAfter } from '../vocabulary/standings';
import { type Change, combineChanges } from './change';
import { applyChange, type Library } from './library';

/** The months of logs that must be in the library before `withDerived` is given this change. */
export function monthsNeeded(change: Pick<Change, 'logs' | 'days'>, today: string): string[] {
    const dates = [...(change.logs ?? []), ...(change.days ?? [])].map(({ date }) => monthOf(date));
    return [...new Set([monthOf(today), ...dates])];
}

export function withDerived(library: Library, change: Change, moment: Moment): Change {
    const standings = standingsAfter(library, change);
    const { profile, days, logs } = change;
    // A grade moves no status, so the large table of standings isn't copied for it.
    const next = applyChange(library, { profile, days, logs, standings: change.items?.length ? standings : [] });
    const today = touchToday(next, change, moment);
    const dates = [...(logs ?? []), ...(days ?? []), ...today].map(({ date }) => date);
    const recounted = recountDays(applyChange(next, { days: today }), new Set(dates), moment.now);
    return combineChanges([change, { standings, days: today }, { days: recounted }]);
}
