// The streak and the day's progress.
import type { Day, DayStat } from '../records/schema';
import { addDays } from './calendar';
import { goalOf } from './day-stats';

type Days = ReadonlyMap<Day, DayStat>;

export interface DayProgress {
    reviewed: number;
    goal: number;
    met: boolean;
}

/** Met days in a row. Today doesn't break the run until it is over. */
export function streakOn(days: Days, today: Day): number {
    // Tomorrow can already be met, for someone who has flown west over the date line.
    let day = [addDays(today, 1), today].find((date) => days.get(date)?.goalMet) ?? addDays(today, -1);
    let streak = 0;
    while (days.get(day)?.goalMet) {
        streak += 1;
        day = addDays(day, -1);
    }
    return streak;
}

export function progressOn(days: Days, today: Day, dailyGoal: number): DayProgress {
    const day = days.get(today);
    return { reviewed: day?.cardsReviewed ?? 0, goal: day ? goalOf(day) : dailyGoal, met: day?.goalMet ?? false };
}
