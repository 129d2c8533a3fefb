// Under the card: skip and reveal, then the source link and the grades, or the undo of a grade already given.
import type { Card, Grade, VocabItem } from '@song/core/records/schema';
import { View } from 'react-native';

import { GradeButtons } from '@/components/review/GradeButtons';
import { SourceLink } from '@/components/review/SourceLink';
import { GRADE_LOOK } from '@/components/review/wording';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch } from '@/store/hooks';
import { revealCard } from '@/store/review-slice';
import { gradeTurn, swipeCard, undoTurn } from '@/store/review-thunks';

const LINK_ROW = 'min-h-13 items-center justify-center';
const BUTTON_ROW = 'min-h-15 flex-row items-center gap-2';

export function QuestionActions() {
    const dispatch = useAppDispatch();
    return (
        <>
            <View className={LINK_ROW}>
                <TextButton tone="muted" label="Skip, or swipe left" onPress={() => dispatch(swipeCard(1))} />
            </View>
            <View className={BUTTON_ROW}>
                <Button grow label="Show answer" onPress={() => dispatch(revealCard())} />
            </View>
        </>
    );
}

interface AnswerActionsProps {
    item: VocabItem;
    card: Card;
    position: number;
    /** The grade that this turn already has. */
    given: Grade | undefined;
}

export function AnswerActions({ item, card, position, given }: AnswerActionsProps) {
    const dispatch = useAppDispatch();
    return (
        <>
            <View className={LINK_ROW}>
                <SourceLink item={item} />
            </View>
            <View className={BUTTON_ROW}>
                {given ? (
                    <>
                        <Button
                            grow
                            kind="secondary"
                            icon="undo"
                            label={`Undo ${GRADE_LOOK[given].name}`}
                            onPress={() => dispatch(undoTurn(position))}
                        />
                        <Button grow label="Next card" onPress={() => dispatch(swipeCard(1))} />
                    </>
                ) : (
                    <GradeButtons card={card} onGrade={(grade) => dispatch(gradeTurn(grade))} />
                )}
            </View>
        </>
    );
}
