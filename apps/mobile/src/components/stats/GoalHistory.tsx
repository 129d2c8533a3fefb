// Each recent day's cards, against that day's goal.
import type { DayProgress } from '@song/core/progress/streak';
import { View } from 'react-native';

import { Caption, NoChart } from '@/components/stats/ChartParts';
import { shortDate } from '@/components/stats/dates';
import { Card } from '@/components/ui/Card';

export function GoalHistory({ history }: { history: (DayProgress & { date: string })[] }) {
    const active = history.filter(({ reviewed }) => reviewed > 0);
    if (active.length === 0) {
        return <NoChart>{`No cards were reviewed in the last ${history.length} days.`}</NoChart>;
    }
    const most = Math.max(...history.flatMap(({ reviewed, goal }) => [reviewed, goal]));
    const percent = (count: number) => `${(100 * count) / most}%` as const;
    const metDays = `Goal met on ${history.filter(({ met }) => met).length} of ${history.length} days`;
    const spoken = active.map(({ date, reviewed, goal }) => `${shortDate(date)}: ${reviewed} of ${goal}`);
    return (
        <Card accessible role="img" aria-label={`${metDays}. ${spoken.join('. ')}.`} className="gap-1.5">
            <Caption left={metDays} right="Line: the goal" />
            <View className="mt-1 h-28 flex-row border-b border-border">
                {history.map(({ date, reviewed, goal, met }) => (
                    <View key={date} className="flex-1 justify-end px-0.75">
                        <View
                            className={met ? 'rounded-t-badge bg-accent' : 'rounded-t-badge bg-muted opacity-50'}
                            style={{ height: percent(reviewed) }}
                        />
                        <View className="absolute inset-x-0 h-px bg-ink" style={{ bottom: percent(goal) }} />
                    </View>
                ))}
            </View>
            <Caption left={shortDate(history[0].date)} right="Today" />
        </Card>
    );
}
