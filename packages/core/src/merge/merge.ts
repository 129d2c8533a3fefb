// Merges records from another device or a backup. Any order and any repetition of merges ends in the same records.
import type { Change } from '../records/change';
import { findLog, type Library } from '../records/library';
import type { DayStat, ReviewLog, VocabItem } from '../records/schema';

interface Stamped {
    id: string;
    updatedAt: number;
}

/** JSON with sorted keys, so equal records give equal text. */
export function canonical(record: object): string {
    return JSON.stringify(record, (_key, value: unknown) =>
        value && typeof value === 'object' && !Array.isArray(value)
            ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
            : value,
    );
}

/** A tie goes by content, so both sides pick the same record. */
function lastWriter<T extends Stamped>(ours: T, theirs: T): T {
    if (ours.updatedAt !== theirs.updatedAt) {
        return theirs.updatedAt > ours.updatedAt ? theirs : ours;
    }
    return canonical(theirs) > canonical(ours) ? theirs : ours;
}

/** A word that playback added never beats anything that the learner did. */
function mergeItem(ours: VocabItem, theirs: VocabItem): VocabItem {
    if ((ours.changedBy === 'playback') !== (theirs.changedBy === 'playback')) {
        return ours.changedBy === 'playback' ? theirs : ours;
    }
    return lastWriter(ours, theirs);
}

/** A log changes only by being undone, and that always carries a later stamp. */
function mergeLog(ours: ReviewLog, theirs: ReviewLog): ReviewLog {
    return theirs.updatedAt > ours.updatedAt ? theirs : ours;
}

/** A day met on either side stays met. Its count is left for the recount that follows every merge. */
function mergeDay(ours: DayStat, theirs: DayStat): DayStat {
    const { cardsReviewed, goalMet } = ours;
    const metGoals = [ours.metGoal, theirs.metGoal].filter((goal) => goal !== null);
    const shared = { cardsReviewed, goalMet, metGoal: metGoals.length > 0 ? Math.min(...metGoals) : null };
    const merged = lastWriter({ ...ours, ...shared }, { ...theirs, ...shared });
    return canonical(merged) === canonical(ours) ? ours : merged;
}

function winners<T extends Stamped>(
    incoming: readonly T[] = [],
    find: (record: T) => T | null | undefined,
    merge: (ours: T, theirs: T) => T = lastWriter,
): T[] {
    const won = new Map<string, T>();
    for (const theirs of incoming) {
        const ours = won.get(theirs.id) ?? find(theirs);
        const merged = ours ? merge(ours, theirs) : theirs;
        if (merged !== ours) {
            won.set(merged.id, merged);
        }
    }
    return [...won.values()];
}

/** The part of `incoming` that is news to `library`. Preferences and standings belong to a device, and are ignored. */
export function mergeRecords(library: Library, incoming: Change): Change {
    return {
        profile: winners(incoming.profile, () => library.profile),
        songs: winners(incoming.songs, ({ id }) => library.songs.get(id)),
        items: winners(incoming.items, ({ id }) => library.items.get(id), mergeItem),
        cards: winners(incoming.cards, ({ id }) => library.cards.get(id)),
        logs: winners(incoming.logs, (log) => findLog(library, log), mergeLog),
        days: winners(incoming.days, ({ id }) => library.days.get(id), mergeDay),
    };
}
