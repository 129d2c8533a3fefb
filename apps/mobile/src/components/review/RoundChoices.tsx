// The levels, size and way of asking. Each choice is remembered as it is made.
import { ROUND_SIZE } from '@song/core/records/preferences';
import { type Rating, RATINGS } from '@song/core/records/schema';
import { View } from 'react-native';

import { ChoiceTile } from '@/components/review/ChoiceTile';
import { ChipChoice } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setPreferences } from '@/store/preference-thunks';
import { selectDueCounts, selectPreferences } from '@/store/selectors';
import { classNames } from '@/utils/class-names';
import { toggled } from '@/utils/toggled';

const SIZES = [5, 10, 20, 50, 100].map((value) => ({ value, label: String(value) }));
const MODES = [
    { mode: 'read', icon: 'review', name: 'Read', detail: 'See the word, recall its meaning' },
    { mode: 'listen', icon: 'note', name: 'Listen', detail: 'Hear the line, recall the missing word' },
] as const;

function LevelTile({
    level,
    due,
    chosen,
    onPress,
}: {
    level: Rating;
    due: number;
    chosen: boolean;
    onPress: () => void;
}) {
    const isKnown = level === 'known';
    return (
        <ChoiceTile
            role="checkbox"
            label={`${isKnown ? 'Known' : `Level ${level}`}, ${due} due`}
            chosen={chosen}
            onPress={onPress}
            className="min-w-12 grow items-center px-1 py-2.5"
        >
            <View
                className={classNames(
                    'size-4.5 items-center justify-center rounded-badge border',
                    chosen ? 'border-accent bg-accent' : 'border-muted',
                )}
            >
                {chosen && <Icon name="check" size={14} color="on-accent" />}
            </View>
            <Text variant="action">{isKnown ? 'Known' : level}</Text>
            <Text variant="caption" tone="muted">
                {due > 999 ? '999+' : due} due
            </Text>
        </ChoiceTile>
    );
}

export function RoundChoices() {
    const dispatch = useAppDispatch();
    const { reviewLevels, reviewSize, reviewMode } = useAppSelector(selectPreferences);
    const { dueByLevel } = useAppSelector(selectDueCounts);
    const setSize = (size: number) => dispatch(setPreferences({ reviewSize: size }));
    return (
        <>
            <Section title="Levels">
                <View role="group" aria-label="Levels" className="flex-row flex-wrap gap-1.5">
                    {RATINGS.map((level) => (
                        <LevelTile
                            key={level}
                            level={level}
                            due={dueByLevel[level]}
                            chosen={reviewLevels.includes(level)}
                            onPress={() => dispatch(setPreferences({ reviewLevels: toggled(reviewLevels, level) }))}
                        />
                    ))}
                </View>
            </Section>
            <View className="-mt-3">
                <View className="flex-row items-center justify-between">
                    <Text role="heading" aria-level={2} variant="section" tone="muted" className="shrink">
                        Cards in a round
                    </Text>
                    <Stepper label="card count" value={reviewSize} {...ROUND_SIZE} step={1} onChange={setSize} />
                </View>
                <ChipChoice label="Cards in a round" options={SIZES} value={reviewSize} onChange={setSize} />
            </View>
            <Section title="Way of asking">
                <View role="radiogroup" aria-label="Way of asking" className="flex-row gap-2.5">
                    {MODES.map(({ mode, icon, name, detail }) => (
                        <ChoiceTile
                            key={mode}
                            role="radio"
                            label={`${name}: ${detail}`}
                            chosen={mode === reviewMode}
                            onPress={() => dispatch(setPreferences({ reviewMode: mode }))}
                            className="flex-1 p-3.5"
                        >
                            <View className="flex-row items-center gap-1.5">
                                <Icon name={icon} size={16} color={mode === reviewMode ? 'link' : 'muted'} />
                                <Text variant="action" className="flex-1">
                                    {name}
                                </Text>
                                {mode === reviewMode && <Icon name="check" size={16} color="link" />}
                            </View>
                            <Text variant="caption" tone="muted">
                                {detail}
                            </Text>
                        </ChoiceTile>
                    ))}
                </View>
            </Section>
        </>
    );
}
