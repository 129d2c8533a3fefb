// The share of new words. The thumb stays in the marked range: what can be written with the words that the learner knows.
import { MIX_STEP, mixWithin, type MixRange } from '@song/core/writing/mix';
import { View } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';

interface MixSliderProps {
    range: MixRange;
    value: number;
    onChange: (value: number) => void;
}

function reachText({ min, max }: MixRange): string {
    const range = min === max ? `will be ${min}%` : `can be ${min}% to ${max}%`;
    const advice = min > 0 ? ' To go lower, rate more words 3, 4 or Known.' : '';
    return `With the words you know, this song ${range} new.${advice}`;
}

export function MixSlider({ range, value, onChange }: MixSliderProps) {
    return (
        <View>
            <View className="flex-row justify-between">
                <Text variant="label">New words</Text>
                <Text variant="label" tone="link">{`${value}% new`}</Text>
            </View>
            <View className="justify-center">
                <View pointerEvents="none" className="absolute inset-x-2 h-6">
                    <View
                        className="absolute h-6 flex-row"
                        style={{ left: `${range.min}%`, right: `${100 - range.max}%` }}
                    >
                        <View className="-mx-2 flex-1 rounded-full bg-link opacity-15" />
                    </View>
                </View>
                <Slider
                    label="New words"
                    max={100}
                    step={MIX_STEP}
                    value={value}
                    valueText={`${value}% new`}
                    onChange={(asked) => onChange(mixWithin(range, asked))}
                />
            </View>
            <Text variant="caption" tone="muted">
                {reachText(range)}
            </Text>
        </View>
    );
}
