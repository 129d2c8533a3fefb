// Today's progress against the goal, beside a headline.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectStreak, selectTodayProgress } from '@/store/selectors';

function describeStreak(streak: number, met: boolean, left: number): string {
    if (met) {
        return `Goal met · ${streak}-day streak`;
    }
    return streak > 0 ? `${streak}-day streak · ${left} more to keep it` : `${left} more to start a streak`;
}

export function GoalCard({ title, children }: { title: string; children: ReactNode }) {
    const { reviewed, goal, met } = useAppSelector(selectTodayProgress);
    const streak = useAppSelector(selectStreak);
    return (
        <Card className="flex-row items-center gap-4">
            <ProgressRing label={`Daily goal: ${reviewed} of ${goal} cards`} share={reviewed / goal} size={76}>
                <Text variant="headword" maxFontSizeMultiplier={1.2}>
                    {reviewed}
                </Text>
                <Text variant="badge" tone="muted" maxFontSizeMultiplier={1.2}>
                    {reviewed > goal ? 'today' : `of ${goal}`}
                </Text>
            </ProgressRing>
            <View className="flex-1 gap-1">
                <Text role="heading" aria-level={2} variant="figure">
                    {title}
                </Text>
                {children}
                <View className="flex-row items-center gap-1">
                    <Icon name="streak" size={15} color={met ? 'amber' : 'muted'} />
                    <Text variant="label" tone={met ? 'amber' : 'muted'} className="shrink">
                        {describeStreak(streak, met, goal - reviewed)}
                    </Text>
                </View>
            </View>
        </Card>
    );
}
