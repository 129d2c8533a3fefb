// How Review words grades, ratings and days.
import { daysBetween } from '@song/core/progress/calendar';
import type { Day, Grade } from '@song/core/records/schema';

import type { Tone } from '@/components/ui/Text';
import { plural } from '@/utils/format';

export const GRADE_LOOK: Record<Grade, { name: string; tone: Tone }> = {
    1: { name: 'Again', tone: 'error' },
    2: { name: 'Hard', tone: 'amber' },
    3: { name: 'Good', tone: 'green' },
    4: { name: 'Easy', tone: 'link' },
};

/** For a grade's button: the exact number of days until the card is due. */
export function returnLabel(today: Day, due: Day): string {
    const days = daysBetween(today, due);
    return days <= 0 ? 'Soon' : plural(days, 'day');
}

export function whenDue(today: Day, due: Day): string {
    const days = daysBetween(today, due);
    if (days <= 0) {
        return 'today';
    }
    return days === 1 ? 'tomorrow' : `in ${plural(days, 'day')}`;
}
