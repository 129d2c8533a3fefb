// Counts what is due, and when.
import type { Language } from '../language';
import { addDays } from '../progress/calendar';
import type { Day, Rating, Standing } from '../records/schema';

export interface CardInPlay extends Standing {
    status: Rating;
    due: Day;
}

export interface DueCounts {
    /** Cards of the chosen levels. */
    total: number;
    due: number;
    /** Due tomorrow, and not before. */
    tomorrow: number;
    /** The first later day on which a card of the chosen levels falls due. */
    nextDue: Day | null;
    /** Due at ratings 1 to 4 that aren't chosen. */
    hidden: number;
    /** For every level, chosen or not. */
    dueByLevel: Record<Rating, number>;
}

export function cardsInPlay(standings: Iterable<Standing>, lang: Language): CardInPlay[] {
    const cards: CardInPlay[] = [];
    for (const standing of standings) {
        if (standing.due !== null && standing.id.startsWith(lang)) {
            cards.push(standing as CardInPlay);
        }
    }
    return cards;
}

export function countDue(cards: readonly CardInPlay[], levels: readonly Rating[], today: Day): DueCounts {
    const dueByLevel = { 1: 0, 2: 0, 3: 0, 4: 0, known: 0 };
    const counts: DueCounts = { total: 0, due: 0, tomorrow: 0, nextDue: null, hidden: 0, dueByLevel };
    const tomorrow = addDays(today, 1);
    for (const { status, due } of cards) {
        const isDue = due <= today;
        dueByLevel[status] += Number(isDue);
        if (!levels.includes(status)) {
            counts.hidden += Number(isDue && status !== 'known');
            continue;
        }
        counts.total += 1;
        counts.due += Number(isDue);
        counts.tomorrow += Number(due === tomorrow);
        if (!isDue && (counts.nextDue === null || due < counts.nextDue)) {
            counts.nextDue = due;
        }
    }
    return counts;
}
