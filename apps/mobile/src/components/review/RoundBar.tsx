// Above the card: the way out, the place in the round, and Undo.
import { lastGraded, type Round } from '@song/core/scheduling/round';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch } from '@/store/hooks';
import { leaveRound, undoTurn } from '@/store/review-thunks';

export function RoundBar({ round }: { round: Round }) {
    const dispatch = useAppDispatch();
    const { position, turns } = round;
    return (
        <View className="pb-3.5">
            <View className="flex-row items-center">
                <View className="flex-1 items-start">
                    <TextButton icon="back" label="Exit" onPress={() => dispatch(leaveRound())} />
                </View>
                <Text aria-live="polite" variant="section" tone="muted" className="shrink text-center">
                    {`Card ${position + 1} of ${turns.length}`}
                </Text>
                <View className="flex-1 items-end">
                    <TextButton
                        icon="undo"
                        label="Undo"
                        disabled={lastGraded(round) === -1}
                        onPress={() => dispatch(undoTurn())}
                    />
                </View>
            </View>
            <ProgressBar label="Round" share={position / turns.length} />
        </View>
    );
}
