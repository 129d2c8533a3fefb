// What is due, the round's choices, and one tap to start.
import { DEFAULT_PREFERENCES } from '@song/core/records/preferences';
import type { Day } from '@song/core/records/schema';
import type { DueCounts } from '@song/core/scheduling/due';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ActionBar } from '@/components/review/ActionBar';
import { GoalCard } from '@/components/review/GoalCard';
import { RoundChoices } from '@/components/review/RoundChoices';
import { whenDue } from '@/components/review/wording';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useKeys } from '@/hooks/use-keys';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setPreferences } from '@/store/preference-thunks';
import { startRound } from '@/store/review-thunks';
import { selectCardsInPlay, selectDueCounts, selectPreferences, selectToday } from '@/store/selectors';
import { plural } from '@/utils/format';

function describeRound({ due, total, nextDue }: DueCounts, size: number, today: Day): string {
    if (total === 0) {
        return 'You have no cards at the ticked levels.';
    }
    if (due === 0 && nextDue) {
        return `The next one is due ${whenDue(today, nextDue)}.`;
    }
    const extra = Math.min(size, total) - due;
    if (extra > 0) {
        return `Plus ${extra} more for practice.`;
    }
    return extra < 0 ? `This round takes the first ${size}.` : 'One round clears them.';
}

export function ReviewSetup() {
    const dispatch = useAppDispatch();
    const hasCards = useAppSelector((state) => selectCardsInPlay(state).length > 0);
    const counts = useAppSelector(selectDueCounts);
    const { reviewLevels, reviewSize } = useAppSelector(selectPreferences);
    const today = useAppSelector(selectToday);
    const { due, total, hidden } = counts;
    const start = () => void dispatch(startRound());
    const tickAll = () =>
        dispatch(
            setPreferences({ reviewLevels: [...new Set([...reviewLevels, ...DEFAULT_PREFERENCES.reviewLevels])] }),
        );
    useKeys({ ' ': start, enter: start }, { enabled: total > 0 });

    if (!hasCards) {
        return (
            <ScrollScreen>
                <EmptyState
                    icon="review"
                    title="No cards due"
                    detail="Rate a word or save a phrase in any song, and it becomes a card that plays its line."
                    action={{ label: 'Find a song', onPress: () => router.navigate('/') }}
                />
            </ScrollScreen>
        );
    }
    const startLabel = due > 0 ? `Review ${plural(Math.min(reviewSize, total), 'card')}` : 'Practise anyway';
    return (
        <>
            <ScrollScreen>
                <View className="gap-2.5">
                    <GoalCard title={due > 0 ? `${plural(due, 'card')} due` : 'No cards due'}>
                        <Text tone="muted">{describeRound(counts, reviewSize, today)}</Text>
                    </GoalCard>
                    {hidden > 0 && (
                        <Notice
                            message={`Unticked levels hide ${plural(hidden, 'due card')}.`}
                            action={{ label: 'Include', onPress: tickAll }}
                        />
                    )}
                </View>
                <RoundChoices />
            </ScrollScreen>
            <ActionBar>
                <Button grow label={startLabel} disabled={total === 0} onPress={start} />
            </ActionBar>
        </>
    );
}
