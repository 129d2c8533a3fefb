// A round in play: one card, and below it the reveal or the grades.
import { type Grade, GRADES } from '@song/core/records/schema';
import type { Round } from '@song/core/scheduling/round';
import { GOOD } from '@song/core/scheduling/scheduler';
import { useState } from 'react';
import { View } from 'react-native';

import { GradeButtons } from '@/components/review/GradeButtons';
import { KeyHints } from '@/components/review/KeyHints';
import { RoundBar } from '@/components/review/RoundBar';
import { SourceLink } from '@/components/review/SourceLink';
import { StudyCard } from '@/components/review/StudyCard';
import { SwipeCard } from '@/components/review/SwipeCard';
import { usePreparedClip } from '@/components/review/use-card-audio';
import { GRADE_LOOK } from '@/components/review/wording';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { SavedWordSheet } from '@/components/vocabulary/SavedWordSheet';
import { useKeys } from '@/hooks/use-keys';
import { useShownItem } from '@/hooks/use-native-language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { gradeTurn, revealCard, swipeCard, undoTurn } from '@/store/review-slice';
import { selectCard, selectPreferences } from '@/store/selectors';

export function RoundView({ round }: { round: Round }) {
    const dispatch = useAppDispatch();
    const { position, turns } = round;
    const { cardId, answer } = turns[position];
    const item = useShownItem(cardId);
    const card = useAppSelector((state) => selectCard(state, cardId));
    const listening = useAppSelector((state) => selectPreferences(state).reviewMode === 'listen');
    const revealed = useAppSelector((state) => state.review.revealed) || answer !== null;
    const [editing, setEditing] = useState(false);
    usePreparedClip(turns[position + 1]?.cardId);

    const reveal = () => dispatch(revealCard());
    const swipe = (step: 1 | -1) => dispatch(swipeCard(step));
    const grade = (given: Grade) => void dispatch(gradeTurn(given));
    const canGrade = Boolean(item && revealed && !answer);
    const proceed = () => (canGrade ? grade(GOOD) : revealed || !item ? swipe(1) : reveal());
    useKeys({
        ...(canGrade && Object.fromEntries(GRADES.map((given) => [given, () => grade(given)]))),
        ' ': proceed,
        enter: proceed,
        arrowright: () => swipe(1),
        arrowleft: () => position > 0 && swipe(-1),
        z: () => void dispatch(undoTurn()),
    });

    return (
        <Screen>
            <View className="max-h-200 flex-1 overflow-hidden px-4 pb-3">
                <RoundBar round={round} />
                {item && card ? (
                    <>
                        <SwipeCard canGoBack={position > 0} onSwipe={swipe}>
                            <StudyCard
                                key={`${position} ${cardId}`}
                                item={item}
                                card={card}
                                revealed={revealed}
                                listening={listening}
                                answered={answer !== null}
                                onReveal={reveal}
                                onEdit={() => setEditing(true)}
                            />
                        </SwipeCard>
                        <View className="min-h-13 items-center justify-center">
                            {revealed ? (
                                <SourceLink item={item} />
                            ) : (
                                <TextButton tone="muted" label="Skip, or swipe left" onPress={() => swipe(1)} />
                            )}
                        </View>
                        <View className="min-h-15 flex-row items-center gap-2">
                            {!revealed && <Button grow label="Show answer" onPress={reveal} />}
                            {canGrade && <GradeButtons card={card} onGrade={grade} />}
                            {answer && (
                                <>
                                    <Button
                                        grow
                                        kind="secondary"
                                        icon="undo"
                                        label={`Undo ${GRADE_LOOK[answer.grade].name}`}
                                        onPress={() => dispatch(undoTurn(position))}
                                    />
                                    <Button grow label="Next card" onPress={() => swipe(1)} />
                                </>
                            )}
                        </View>
                        <KeyHints />
                    </>
                ) : (
                    <EmptyState
                        icon="trash"
                        title="This word was deleted"
                        action={{ label: 'Next card', onPress: () => swipe(1) }}
                    />
                )}
            </View>
            {editing && <SavedWordSheet id={cardId} onClose={() => setEditing(false)} />}
        </Screen>
    );
}
