// Today's progress against the goal, beside a headline.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectStreak, selectTodayProgress } from '@/store/selectors';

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
                    of {goal}
                </Text>
            </ProgressRing>
            <View className="flex-1 gap-1">
                <Text role="heading" aria-level={2} variant="figure">
                    {title}
                </Text>
                {children}
                {streak > 0 && (
                    <View className="flex-row items-center gap-1">
                        <Icon name="streak" size={15} color={met ? 'amber' : 'muted'} />
                        <Text variant="label" tone={met ? 'amber' : 'muted'} className="shrink">
                            {met
                                ? `Goal met · ${streak}-day streak`
                                : `${streak}-day streak · ${goal - reviewed} more to keep it`}
                        </Text>
                    </View>
                )}
            </View>
        </Card>
    );
}
