// The share of new words. The slider spans only what can be written with the words that the learner knows.
import { MIX_STEP, type MixRange } from '@song/core/writing/mix';
import { View } from 'react-native';

import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';

interface MixSliderProps {
    range: MixRange;
    value: number;
    onChange: (value: number) => void;
}

function reachText({ min, max }: MixRange): string {
    if (min === 0 && max === 100) {
        return 'From all known to all new.';
    }
    const range = min === max ? `${min}% new is all that is in reach` : `${min}% to ${max}% new is in reach`;
    return min > 0 ? `${range}. Rate words 3, 4 or Known to go lower.` : `${range} with the words you know.`;
}

export function MixSlider({ range, value, onChange }: MixSliderProps) {
    const { min, max } = range;
    return (
        <View className="gap-1">
            <View className="flex-row justify-between">
                <Text variant="label">New words</Text>
                <Text variant="label" tone="link">{`${value}% new`}</Text>
            </View>
            {min < max && (
                <View className="flex-row items-center gap-2.5">
                    <Text variant="caption" tone="muted">{`${min}%`}</Text>
                    <View className="flex-1">
                        <Slider
                            key={`${min} ${max}`}
                            label="New words"
                            min={min}
                            max={max}
                            step={MIX_STEP}
                            value={value}
                            valueText={`${value}% new`}
                            onChange={onChange}
                        />
                    </View>
                    <Text variant="caption" tone="muted">{`${max}%`}</Text>
                </View>
            )}
            <Text variant="caption" tone="muted">
                {reachText(range)}
            </Text>
        </View>
    );
}
