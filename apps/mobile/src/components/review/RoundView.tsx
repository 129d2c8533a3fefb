// A round in play: one card, and below it the reveal or the grades.
import { type Grade, GRADES } from '@song/core/records/schema';
import type { Round } from '@song/core/scheduling/round';
import { GOOD } from '@song/core/scheduling/scheduler';
import { useState } from 'react';
import { View } from 'react-native';

import { KeyHints } from '@/components/review/KeyHints';
import { RoundBar } from '@/components/review/RoundBar';
import { Shown } from '@/components/review/Shown';
import { StudyCard } from '@/components/review/StudyCard';
import { SwipeCard } from '@/components/review/SwipeCard';
import { AnswerActions, QuestionActions } from '@/components/review/TurnActions';
import { usePreparedClip } from '@/components/review/use-card-audio';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SavedWordSheet } from '@/components/vocabulary/SavedWordSheet';
import { useKeys } from '@/hooks/use-keys';
import { useShownItem } from '@/hooks/use-native-language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { revealCard } from '@/store/review-slice';
import { gradeTurn, swipeCard, undoTurn } from '@/store/review-thunks';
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
                                turnKey={`${position} ${cardId}`}
                                item={item}
                                card={card}
                                revealed={revealed}
                                listening={listening}
                                answered={answer !== null}
                                onReveal={reveal}
                                onEdit={() => setEditing(true)}
                            />
                        </SwipeCard>
                        <Shown when={!revealed}>
                            <QuestionActions />
                        </Shown>
                        {revealed && (
                            <AnswerActions item={item} card={card} position={position} given={answer?.grade} />
                        )}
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
