// After a round: how it went, the goal and streak, what comes next, and the words worth raising.
import { GRADES } from '@song/core/records/schema';
import type { Round } from '@song/core/scheduling/round';
import { AGAIN } from '@song/core/scheduling/scheduler';
import { type CardResult, countSkipped, resultsOf } from '@song/core/scheduling/summary';
import { View } from 'react-native';

import { ActionBar } from '@/components/review/ActionBar';
import { GoalCard } from '@/components/review/GoalCard';
import { RaiseOffers } from '@/components/review/RaiseOffers';
import { GRADE_LOOK, whenDue } from '@/components/review/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row, RowGroup } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useKeys } from '@/hooks/use-keys';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { closeRound } from '@/store/review-slice';
import { startRound, swipeCard, undoTurn } from '@/store/review-thunks';
import { selectDueCounts, selectToday, selectTodayProgress } from '@/store/selectors';
import { capitalise, plural } from '@/utils/format';

function describeResults(results: CardResult[], skipped: number): string {
    if (results.length === 0) {
        return 'No cards were graded.';
    }
    const recalled = results.filter(({ grade }) => grade !== AGAIN).length;
    return `You recalled ${recalled} of ${results.length}${skipped > 0 ? `, and skipped ${skipped}` : ''}.`;
}

function GradeTally({ results }: { results: CardResult[] }) {
    return (
        <Card className="flex-row">
            {GRADES.map((grade) => {
                const { name, tone } = GRADE_LOOK[grade];
                const count = results.filter((result) => result.grade === grade).length;
                return (
                    <View key={grade} accessible testID={`tally-${name}`} className="flex-1 items-center">
                        <Text variant="figure" tone={count > 0 ? tone : 'muted'}>
                            {count}
                        </Text>
                        <Text variant="caption" tone="muted">
                            {name}
                        </Text>
                    </View>
                );
            })}
        </Card>
    );
}

export function RoundSummary({ round }: { round: Round }) {
    const dispatch = useAppDispatch();
    const items = useAppSelector((state) => state.library.records.items);
    const cards = useAppSelector((state) => state.library.records.cards);
    const today = useAppSelector(selectToday);
    const { due, total, tomorrow, nextDue } = useAppSelector(selectDueCounts);
    const { met, reviewed } = useAppSelector(selectTodayProgress);
    const results = resultsOf(round, { items, cards });
    const skipped = countSkipped(round);
    const goesOn = due > 0 || (!met && total > reviewed);
    useKeys({ z: () => void dispatch(undoTurn()), arrowleft: () => dispatch(swipeCard(-1)) });

    return (
        <>
            <ScrollScreen>
                <View className="gap-2.5">
                    <GoalCard title={skipped > 0 ? 'Round ended' : 'Round complete'}>
                        <Text tone="muted">{describeResults(results, skipped)}</Text>
                    </GoalCard>
                    <GradeTally results={results} />
                    <RowGroup>
                        {due > 0 && <Row label="Still due today" value={plural(due, 'card')} />}
                        {due + tomorrow === 0 && nextDue ? (
                            <Row label="Next cards due" value={capitalise(whenDue(today, nextDue))} />
                        ) : (
                            <Row label="Due tomorrow" value={plural(tomorrow, 'card')} />
                        )}
                    </RowGroup>
                </View>
                <RaiseOffers results={results} />
                {results.length > 0 && (
                    <Section title="This round">
                        <RowGroup>
                            {results.map(({ turn, grade, item, card }) => (
                                <Row
                                    key={item.id}
                                    label={item.text}
                                    detail={`${grade === AGAIN && card.due > today ? 'Relearned, and back' : 'Back'} ${whenDue(today, card.due)}`}
                                >
                                    <Text variant="label" tone={GRADE_LOOK[grade].tone}>
                                        {GRADE_LOOK[grade].name}
                                    </Text>
                                    <IconButton
                                        name="undo"
                                        size={18}
                                        color="muted"
                                        className="-my-1 -mr-2"
                                        label={`Undo the grade of ${item.text}`}
                                        onPress={() => dispatch(undoTurn(turn))}
                                    />
                                </Row>
                            ))}
                        </RowGroup>
                    </Section>
                )}
            </ScrollScreen>
            <ActionBar>
                <Button
                    grow
                    kind={goesOn ? 'secondary' : 'primary'}
                    label="Done"
                    onPress={() => dispatch(closeRound())}
                />
                {goesOn && <Button grow label="Next round" onPress={() => dispatch(startRound())} />}
            </ActionBar>
        </>
    );
}
