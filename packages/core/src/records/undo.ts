// Takes back a change. An undo is a new edit, so it syncs like any other.
import { type Change, stampAfter } from './change';
import { findLog, type Library } from './library';
import type { Card, ReviewLog, SongRecord, VocabItem } from './schema';

interface Revision<T> {
    before: T | null;
    after: T;
}

export interface Undo {
    songs: Revision<SongRecord>[];
    items: Revision<VocabItem>[];
    cards: Revision<Card>[];
    logs: ReviewLog[];
}

type Undoable = SongRecord | VocabItem | Card;

function revisions<T extends Undoable>(table: ReadonlyMap<string, T>, records: T[] = []): Revision<T>[] {
    return records.map((after) => ({ before: table.get(after.id) ?? null, after }));
}

/** `library` is the one that `change` is about to be applied to. */
export function undoOf(library: Library, change: Change): Undo {
    return {
        songs: revisions(library.songs, change.songs),
        items: revisions(library.items, change.items),
        cards: revisions(library.cards, change.cards),
        logs: change.logs ?? [],
    };
}

/** Puts back only the fields that the revision changed, so an edit made since then to another field stays. */
function revert<T extends Undoable>(table: ReadonlyMap<string, T>, { before, after }: Revision<T>, now: number): T {
    const current = table.get(after.id) ?? after;
    const restored = { ...current, deletedAt: before ? current.deletedAt : now };
    const changed = Object.entries(before ?? {}).filter(([key, value]) => value !== after[key as keyof T]);
    return { ...restored, ...Object.fromEntries(changed), updatedAt: stampAfter(current, now) };
}

export function applyUndo(library: Library, undo: Undo, now: number): Change {
    return {
        songs: undo.songs.map((revision) => revert(library.songs, revision, now)),
        items: undo.items.map((revision): VocabItem => {
            const restoresDeletion = revision.before?.deletedAt && revision.before.changedBy === 'learner';
            return { ...revert(library.items, revision, now), changedBy: restoresDeletion ? 'learner' : 'undo' };
        }),
        // A new card needs no undoing: it leaves play with its item's rating.
        cards: undo.cards.filter(({ before }) => before).map((revision) => revert(library.cards, revision, now)),
        logs: undo.logs.map((log) => ({ ...log, updatedAt: stampAfter(findLog(library, log), now), deletedAt: now })),
    };
}
