// The learner's records in memory. A library is never mutated: a change gives a new one that shares what it left alone.
import { monthOf } from '../progress/calendar';
import type { Change } from './change';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';
import type { Card, DayStat, Profile, ReviewLog, SongRecord, Standing, VocabItem } from './schema';

type ById<T> = ReadonlyMap<string, T>;

/** Deleted records stay, with `deletedAt` set. */
export interface Library {
    profile: Profile | null;
    preferences: Preferences;
    songs: ById<SongRecord>;
    items: ById<VocabItem>;
    cards: ById<Card>;
    days: ById<DayStat>;
    standings: ById<Standing>;
    /** By month (`YYYY-MM`), then by id. */
    logs: ById<ById<ReviewLog>>;
}

export const EMPTY_LIBRARY: Library = {
    profile: null,
    preferences: DEFAULT_PREFERENCES,
    songs: new Map(),
    items: new Map(),
    cards: new Map(),
    days: new Map(),
    standings: new Map(),
    logs: new Map(),
};

export function groupBy<T>(values: Iterable<T>, keyOf: (value: T) => string): Map<string, T[]> {
    const groups = new Map<string, T[]>();
    for (const value of values) {
        const key = keyOf(value);
        const group = groups.get(key) ?? [];
        group.push(value);
        groups.set(key, group);
    }
    return groups;
}

function withRecords<T extends { id: string }>(table: ById<T>, records: readonly T[] = []): ById<T> {
    if (records.length === 0) {
        return table;
    }
    const next = new Map(table);
    records.forEach((record) => next.set(record.id, record));
    return next;
}

function withLogs(months: Library['logs'], logs: readonly ReviewLog[] = []): Library['logs'] {
    if (logs.length === 0) {
        return months;
    }
    const next = new Map(months);
    for (const [month, added] of groupBy(logs, (log) => monthOf(log.date))) {
        next.set(month, withRecords(months.get(month) ?? new Map(), added));
    }
    return next;
}

export function applyChange(library: Library, change: Change): Library {
    return {
        profile: change.profile?.at(-1) ?? library.profile,
        preferences: change.preferences?.at(-1) ?? library.preferences,
        songs: withRecords(library.songs, change.songs),
        items: withRecords(library.items, change.items),
        cards: withRecords(library.cards, change.cards),
        days: withRecords(library.days, change.days),
        standings: withRecords(library.standings, change.standings),
        logs: withLogs(library.logs, change.logs),
    };
}

/** The record, unless it is missing or deleted. */
export function live<T extends { deletedAt: number | null }>(record: T | null | undefined): T | null {
    return record && record.deletedAt === null ? record : null;
}

export function findLog(library: Library, log: Pick<ReviewLog, 'id' | 'date'>): ReviewLog | undefined {
    return library.logs.get(monthOf(log.date))?.get(log.id);
}

/** All that a backup or a sync carries: no preferences and no standings. */
export function recordsOf({ profile, songs, items, cards, days, logs }: Library): Change {
    return {
        profile: profile ? [profile] : [],
        songs: [...songs.values()],
        items: [...items.values()],
        cards: [...cards.values()],
        days: [...days.values()],
        logs: [...logs.values()].flatMap((month) => [...month.values()]),
    };
}
