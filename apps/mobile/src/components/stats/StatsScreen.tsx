import { LANGUAGE_NAMES } from '@song/core/language';
import { goalHistory, knownOverTime, totalsOf } from '@song/core/progress/history';
import { View } from 'react-native';

import { NoChart } from '@/components/stats/ChartParts';
import { GoalHistory } from '@/components/stats/GoalHistory';
import { KnownChart } from '@/components/stats/KnownChart';
import { StreakCalendar } from '@/components/stats/StreakCalendar';
import { Card } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFocusedSelector } from '@/hooks/use-focused-selector';
import { useAppSelector } from '@/store/hooks';
import { selectDays, selectProfile, selectStreak, selectToday } from '@/store/selectors';
import { figure } from '@/utils/format';

const RECENT_DAYS = 14;

function Tile({ label, value }: { label: string; value: number }) {
    return (
        <Card accessible role="img" aria-label={`${label}: ${value}`} className="grow basis-2/5 items-center gap-0.5">
            <Text variant="figure" tone="link">
                {figure(value)}
            </Text>
            <Text variant="caption" tone="muted">
                {label}
            </Text>
        </Card>
    );
}

export function StatsScreen() {
    const profile = useAppSelector(selectProfile);
    const today = useAppSelector(selectToday);
    const streak = useAppSelector(selectStreak);
    const days = useFocusedSelector(selectDays);
    if (!profile) {
        return null;
    }
    const known = knownOverTime(days, profile.targetLang, today);
    const { longestStreak, cardsReviewed, firstDay } = totalsOf(days);
    return (
        <ScrollScreen>
            <View className="flex-row flex-wrap gap-2.5">
                <Tile label="Known words" value={known.at(-1)?.count ?? 0} />
                <Tile label="Cards reviewed" value={cardsReviewed} />
                <Tile label="Day streak" value={streak} />
                <Tile label="Longest streak" value={longestStreak} />
            </View>
            <Section title={`Known words in ${LANGUAGE_NAMES[profile.targetLang].english}`}>
                <KnownChart points={known} />
            </Section>
            <Section title="Streak calendar">
                {firstDay && cardsReviewed > 0 ? (
                    <StreakCalendar days={days} today={today} firstDay={firstDay} />
                ) : (
                    <NoChart>Meet your daily goal in Review to start a streak.</NoChart>
                )}
            </Section>
            <Section title="Daily goal">
                <GoalHistory history={goalHistory(days, today, RECENT_DAYS, profile.dailyGoal)} />
            </Section>
        </ScrollScreen>
    );
}
