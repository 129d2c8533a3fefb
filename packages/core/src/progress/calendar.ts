// Calendar days as plain dates. No time zone enters the arithmetic, so a 23-hour day is still one day.
import type { Day } from '../records/schema';

/** An instant, and the date on the learner's calendar at that instant. */
export interface Moment {
    now: number;
    today: Day;
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function utcDay(instant: number): Day {
    return new Date(instant).toISOString().slice(0, 10);
}

/** `minutesBehindUtc` is what `Date.getTimezoneOffset` gives. */
export function momentAt(now: number, minutesBehindUtc: number): Moment {
    return { now, today: utcDay(now - minutesBehindUtc * MINUTE_MS) };
}

export function addDays(day: Day, days: number): Day {
    return utcDay(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function monthOf(day: Day): string {
    return day.slice(0, 7);
}
