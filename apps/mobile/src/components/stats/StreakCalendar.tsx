// A month of days: filled where the goal was met, ringed where some cards were reviewed.
import { monthOf } from '@song/core/progress/calendar';
import { addMonths, weeksOf } from '@song/core/progress/history';
import type { Library } from '@song/core/records/library';
import type { DayStat } from '@song/core/records/schema';
import { useState } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/stats/ChartParts';
import { dayOfMonth, monthName } from '@/components/stats/dates';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { classNames } from '@/utils/class-names';

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

const CELL = 'w-8 text-center';

/** One piece of text, since a month of nested views is slow to draw. */
function DayCell({ date, day, today }: { date: string | null; day?: DayStat; today: string }) {
    if (!date) {
        return <View className={CELL} />;
    }
    return (
        <Text
            tone={day?.goalMet ? 'on-accent' : date > today ? 'muted' : 'ink'}
            maxFontSizeMultiplier={1.4}
            className={classNames(
                `${CELL} overflow-hidden rounded-full border py-1.25`,
                day?.goalMet ? 'border-accent bg-accent' : day?.cardsReviewed ? 'border-link' : 'border-transparent',
                date === today && 'font-bold underline',
            )}
        >
            {dayOfMonth(date)}
        </Text>
    );
}

export function StreakCalendar({ days, today, firstDay }: { days: Library['days']; today: string; firstDay: string }) {
    const [monthsBack, setMonthsBack] = useState(0);
    const month = addMonths(monthOf(today), -monthsBack);
    const weeks = weeksOf(month);
    const met = weeks.flat().flatMap((date) => (date && days.get(date)?.goalMet ? [dayOfMonth(date)] : []));
    const summary =
        met.length > 0 ? `Goal met in ${monthName(month)} on: ${met.join(', ')}` : `No goal met in ${monthName(month)}`;
    return (
        <Card className="gap-1.5 pt-1">
            <View className="flex-row items-center justify-between">
                <IconButton
                    name="back"
                    size={18}
                    label="Previous month"
                    disabled={month <= monthOf(firstDay)}
                    onPress={() => setMonthsBack(monthsBack + 1)}
                />
                <Text variant="action">{monthName(month)}</Text>
                <IconButton
                    name="forward"
                    size={18}
                    label="Next month"
                    disabled={monthsBack === 0}
                    onPress={() => setMonthsBack(monthsBack - 1)}
                />
            </View>
            <View accessible role="img" aria-label={summary} className="gap-1.5">
                <View className="flex-row justify-around">
                    {WEEKDAYS.map((weekday, at) => (
                        <Text key={at} variant="caption" tone="muted" className={CELL}>
                            {weekday}
                        </Text>
                    ))}
                </View>
                {weeks.map((week, row) => (
                    <View key={row} className="flex-row justify-around">
                        {week.map((date, at) => (
                            <DayCell key={at} date={date} day={date ? days.get(date) : undefined} today={today} />
                        ))}
                    </View>
                ))}
            </View>
            <Caption left="Filled: goal met. Ringed: some cards." />
        </Card>
    );
}
