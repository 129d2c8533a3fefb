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

/** Several undos, latest first, as one. */
export function combineUndos(undos: readonly Undo[]): Undo {
    return {
        songs: undos.flatMap(({ songs }) => songs),
        items: undos.flatMap(({ items }) => items),
        cards: undos.flatMap(({ cards }) => cards),
        logs: undos.flatMap(({ logs }) => logs),
    };
}

/** Puts back only the fields that the revision changed, so an edit made since then to another field stays. */
function revert<T extends Undoable>(current: T, { before, after }: Revision<T>, now: number): T {
    const restored = { ...current, deletedAt: before ? current.deletedAt : now };
    const changed = Object.entries(before ?? {}).filter(([key, value]) => value !== after[key as keyof T]);
    return { ...restored, ...Object.fromEntries(changed), updatedAt: stampAfter(current, now) };
}

function revertAll<T extends Undoable>(table: ReadonlyMap<string, T>, all: Revision<T>[], now: number): T[] {
    const reverted = new Map<string, T>();
    for (const revision of all) {
        const { id } = revision.after;
        reverted.set(id, revert(reverted.get(id) ?? table.get(id) ?? revision.after, revision, now));
    }
    return [...reverted.values()];
}

export function applyUndo(library: Library, undo: Undo, now: number): Change {
    const learnerDeleted = new Set(
        undo.items
            .filter(({ before }) => before?.deletedAt && before.changedBy === 'learner')
            .map(({ after }) => after.id),
    );
    // A new card needs no undoing: it leaves play with its item's rating.
    const changedCards = undo.cards.filter(({ before }) => before);
    return {
        songs: revertAll(library.songs, undo.songs, now),
        items: revertAll(library.items, undo.items, now).map((item) => ({
            ...item,
            changedBy: learnerDeleted.has(item.id) ? 'learner' : 'undo',
        })),
        cards: revertAll(library.cards, changedCards, now),
        logs: undo.logs.map((log) => ({ ...log, updatedAt: stampAfter(findLog(library, log), now), deletedAt: now })),
    };
}
