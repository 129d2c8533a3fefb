// The streak, and today's progress against the goal.
import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/store/hooks';
import { selectDueCount, selectStreak, selectTodayProgress, selectWordsShortOfGoal } from '@/store/selectors';
import { plural } from '@/utils/format';

function nextStep(met: boolean, short: number, due: number): string {
    if (met) {
        return 'Goal met. Well done.';
    }
    if (short > 0) {
        return `Rate ${plural(short, 'more word')} in a song to have enough cards for your goal.`;
    }
    return due > 0 ? `${plural(due, 'card')} due.` : 'Nothing is due. Practice counts towards your goal.';
}

export function TodayCard() {
    const streak = useAppSelector(selectStreak);
    const { reviewed, goal, met } = useAppSelector(selectTodayProgress);
    const short = useAppSelector(selectWordsShortOfGoal);
    const due = useAppSelector(selectDueCount);
    return (
        <Card className="flex-row items-center gap-3.5">
            <View
                accessible
                role="img"
                aria-label={`Streak: ${plural(streak, 'day')}`}
                className="min-w-16 items-center"
            >
                <View className="flex-row items-center gap-1">
                    <Icon name="streak" size={22} color={streak > 0 ? 'rating' : 'muted'} />
                    <Text testID="streak" variant="figure">
                        {streak}
                    </Text>
                </View>
                <Text variant="caption" tone="muted">
                    day streak
                </Text>
            </View>
            <View className="flex-1 gap-1.5 border-l border-border pl-3.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <Text variant="action">
                        {reviewed} of {goal} cards today
                    </Text>
                    {due > 0 && (
                        <View className="-my-3">
                            <TextButton label="Review" onPress={() => router.navigate('/review')} />
                        </View>
                    )}
                </View>
                <ProgressBar label="Today’s goal" share={met ? 1 : reviewed / goal} />
                <Text variant="caption" tone="muted">
                    {nextStep(met, short, due)}
                </Text>
            </View>
        </Card>
    );
}
