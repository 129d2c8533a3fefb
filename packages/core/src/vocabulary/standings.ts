// Standings: each item's status and due day, small enough to read at start-up.
import type { Language } from '../language';
import type { Change } from '../records/change';
import { type Library, live } from '../records/library';
import type { Card, Standing, Status, VocabItem } from '../records/schema';

/** Ids of words and phrases start with their two-letter language. */
export function languageOfId(id: string): Language {
    return id.slice(0, 2) as Language;
}

/** The mix and "% known" count 3, 4 and Known. */
export function isFamiliar(status: Status | null | undefined): boolean {
    return status === '3' || status === '4' || status === 'known';
}

export function standingOf(item: VocabItem, card: Card | undefined): Standing {
    const status = live(item)?.status ?? null;
    const inPlay = status !== null && status !== 'seen';
    return { id: item.id, status, due: inPlay ? (live(card)?.due ?? null) : null };
}

/** The standings that `change` moves. */
export function standingsAfter(library: Library, change: Change): Standing[] {
    const items = new Map(change.items?.map((item) => [item.id, item]));
    const cards = new Map(change.cards?.map((card) => [card.id, card]));
    return [...new Set([...items.keys(), ...cards.keys()])].flatMap((id) => {
        const item = items.get(id) ?? library.items.get(id);
        if (!item) {
            return [];
        }
        const standing = standingOf(item, cards.get(id) ?? library.cards.get(id));
        const stored = library.standings.get(id);
        return stored?.status === standing.status && stored.due === standing.due ? [] : [standing];
    });
}

export function countKnown(standings: Iterable<Standing>): Partial<Record<Language, number>> {
    const counts: Partial<Record<Language, number>> = {};
    for (const { id, status } of standings) {
        if (status === 'known') {
            const lang = languageOfId(id);
            counts[lang] = (counts[lang] ?? 0) + 1;
        }
    }
    return counts;
}

/** The share of a song's lemmas that are familiar, from 0 to 1. */
export function familiarShare(standings: Library['standings'], lemmaIds: readonly string[]): number {
    const familiar = lemmaIds.filter((id) => isFamiliar(standings.get(id)?.status));
    return lemmaIds.length === 0 ? 0 : familiar.length / lemmaIds.length;
}
