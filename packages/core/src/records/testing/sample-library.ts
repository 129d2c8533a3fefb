// Made-up but well-formed records in any number, for tests and benchmarks.
import type { Language } from '../../language';
import { addDays, type Moment } from '../../progress/calendar';
import { newCard } from '../../scheduling/scheduler';
import { GENRES, LEVELS } from '../../song/schema';
import { seenItem, type SungWord } from '../../vocabulary/items';
import { standingOf } from '../../vocabulary/standings';
import type { Change } from '../change';
import { editProfile, putSong } from '../edits';
import { EMPTY_LIBRARY, groupBy } from '../library';
import { type Card, type DayStat, GRADES, type ReviewLog, type Status, type VocabItem } from '../schema';

const SYLLABLES = 'ba ce di fo gu ha je ki lo mu na pe ri so tu va we xi yo zu ar én'.split(' ');
const STATUSES: Status[] = ['1', '2', '3', '4', 'known', 'seen'];
const MEANINGS = ['cloud', 'to wander, to roam', 'fleeting', 'slowly', 'harbour', 'to whisper', 'golden', 'far away'];
const PARTS = ['NOUN', 'VERB', 'ADJ', 'ADV'] as const;
const LEMMAS_PER_SONG = 80;

export interface SampleOptions {
    words?: number;
    /** Spread evenly over the `days` before today. */
    logs?: number;
    days?: number;
    songs?: number;
    /** How many cards are due today. By default one in ten; the others fall due over the next 60 days. */
    due?: number;
    /** The words take these in turn. By default all six. */
    statuses?: Status[];
    lang?: Language;
    native?: Language;
    dailyGoal?: number;
}

/** `text` sung in a line of its own. */
export function sungWord(text: string, { lang = 'es' as Language, rank = 500, songId = 'song-0' } = {}): SungWord {
    const before = 'Hoy te canto ';
    const lineId = `${songId}-${text}`;
    const times = { startMs: 2000, endMs: 5000 };
    const shared = { pos: PARTS[rank % PARTS.length], meaning: MEANINGS[rank % MEANINGS.length] };
    const id = `${lang}:${text}`;
    return {
        lemma: { id, lang, text, freqRank: rank, ttsUri: null, ...shared },
        token: {
            id: `${lineId}-3`,
            lineId,
            index: 3,
            surface: text,
            offset: before.length,
            lemmaId: id,
            meaningKind: 'exact',
            ...shared,
            ...times,
        },
        line: {
            id: lineId,
            songId,
            index: 0,
            text: `${before}${text} junto al mar`,
            translation: `Today I sing you ${shared.meaning} by the sea`,
            glossed: false,
            opensSection: false,
            ...times,
        },
        clip: times,
        native: 'en',
    };
}

/** A different word for each index. */
export function sampleWord(index: number): string {
    const size = SYLLABLES.length;
    const scrambled = (index * 7919) % size ** 3;
    const digits = [1, size, size ** 2].map((base) => SYLLABLES[Math.floor(scrambled / base) % size]);
    return digits.join('') + 'n'.repeat(Math.floor(index / size ** 3));
}

function sampleDays(logs: ReviewLog[], goal: number, lang: Language, known: number): DayStat[] {
    const dates = [...groupBy(logs, (log) => log.date)];
    return dates.map(([date, ofDay], index) => {
        const cardsReviewed = new Set(ofDay.map((log) => log.cardId)).size;
        const goalMet = cardsReviewed >= goal;
        const knownCount = Math.round((known * (index + 1)) / dates.length);
        const counts = { cardsReviewed, goal, goalMet, metGoal: goalMet ? goal : null, knownCount };
        return {
            id: date,
            date,
            ...counts,
            knownByLang: { [lang]: knownCount },
            updatedAt: ofDay[0].at,
            deletedAt: null,
        };
    });
}

export function sampleLibrary(options: SampleOptions, { now, today }: Moment): Change {
    const { words = 0, logs: logCount = 0, songs: songCount = 0, days: dayCount = 365 } = options;
    const { lang = 'es', native = 'en', dailyGoal = 20, statuses = STATUSES, due = Math.ceil(words / 10) } = options;
    const items = Array.from({ length: words }, (_, index): VocabItem => {
        const songId = `song-${index % Math.max(1, songCount)}`;
        const item = seenItem(sungWord(sampleWord(index), { lang, rank: index + 51, songId }), now - words + index);
        const status = statuses[index % statuses.length];
        return { ...item, status, meaningLang: native, changedBy: status === 'seen' ? 'playback' : 'learner' };
    });
    const cards = items
        .filter(({ status }) => status !== 'seen')
        .map(({ id, updatedAt }, index): Card => {
            const daysLeft = index < due ? 0 : 1 + (index % 60);
            const schedule = {
                due: addDays(today, daysLeft),
                scheduledOn: addDays(today, -4),
                intervalDays: daysLeft + 4,
            };
            return { ...newCard(id, { now: updatedAt, today }), ...schedule, reps: 2 };
        });
    const logs = Array.from({ length: cards.length > 0 ? logCount : 0 }, (_, index): ReviewLog => {
        const date = addDays(today, Math.floor((index * dayCount) / logCount) - dayCount);
        const at = Date.parse(`${date}T12:00:00Z`) + index;
        const cardId = cards[index % cards.length].id;
        return { id: `log-${index}`, cardId, grade: GRADES[index % 4], at, date, updatedAt: at, deletedAt: null };
    });
    const songs = Array.from({ length: songCount }, (_, index) => {
        const own = items.filter((_item, at) => at % songCount === index).slice(0, LEMMAS_PER_SONG);
        const song = {
            id: `song-${index}`,
            source: 'generated' as const,
            lang,
            accent: null,
            title: `Canción ${index + 1}`,
            genre: GENRES[index % GENRES.length],
            level: LEVELS[index % LEVELS.length],
            durationMs: 90_000,
            sample: false,
            lemmaIds: own.map(({ id }) => id),
        };
        return putSong(EMPTY_LIBRARY, song, now - index).songs ?? [];
    }).flat();
    const cardsById = new Map(cards.map((card) => [card.id, card]));
    return {
        ...editProfile(EMPTY_LIBRARY, { targetLang: lang, nativeLang: native, dailyGoal }, now),
        songs,
        items,
        cards,
        logs,
        days: sampleDays(logs, dailyGoal, lang, items.filter(({ status }) => status === 'known').length),
        standings: items.map((item) => standingOf(item, cardsById.get(item.id))),
    };
}
