// The streak, and today's progress against the goal.
import type { DueCounts } from '@song/core/scheduling/due';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/store/hooks';
import { selectDueCounts, selectStreak, selectTodayProgress, selectWordsShortOfGoal } from '@/store/selectors';
import { plural } from '@/utils/format';

function nextStep(met: boolean, short: number, { due, total }: DueCounts): string {
    if (met) {
        return due > 0 ? `Goal met. ${due} still due.` : 'Goal met. Well done.';
    }
    if (total === 0) {
        return 'Open a song and rate its words to get cards.';
    }
    if (short > 0) {
        return `${due > 0 ? `${due} due. ` : ''}Rate ${plural(short, 'more word')} to fill your goal.`;
    }
    return due > 0 ? `${plural(due, 'card')} due.` : 'Nothing is due. Practice counts too.';
}

export function TodayCard() {
    const streak = useAppSelector(selectStreak);
    const { reviewed, goal, met } = useAppSelector(selectTodayProgress);
    const short = useAppSelector(selectWordsShortOfGoal);
    const counts = useAppSelector(selectDueCounts);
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
                <Text variant="action">
                    {reviewed > goal ? `${reviewed} cards today` : `${reviewed} of ${goal} cards today`}
                </Text>
                <ProgressBar label="Today’s goal" share={met ? 1 : reviewed / goal} />
                <View className="flex-row items-center gap-2">
                    <Text variant="caption" tone="muted" className="flex-1">
                        {nextStep(met, short, counts)}
                    </Text>
                    {(counts.due > 0 || (!met && short === 0)) && (
                        <View className="-my-3">
                            <TextButton
                                label={counts.due > 0 ? 'Review' : 'Practise'}
                                onPress={() => router.navigate('/review')}
                            />
                        </View>
                    )}
                </View>
            </View>
        </Card>
    );
}
