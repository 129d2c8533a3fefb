import {
    Slider as GluestackSlider,
    SliderFilledTrack,
    SliderThumb,
    SliderTrack,
} from '@gluestack-ui/themed/build/components/Slider';
import { Platform, View } from 'react-native';

import { useColors } from '@/context/theme-context';

interface SliderProps {
    label: string;
    value: number;
    min?: number;
    max: number;
    step: number;
    /** What a screen reader says for the value. */
    valueText?: string;
    /** How far a screen reader's swipe moves it; `step` by default. */
    stride?: number;
    onChange: (value: number) => void;
    onChangeEnd?: (value: number) => void;
}

const TOUCH = 44;
const RAIL = 4;

export function Slider({
    label,
    value,
    min = 0,
    max,
    step,
    valueText,
    stride = step,
    onChange,
    onChangeEnd,
}: SliderProps) {
    const colors = useColors();
    const slider = (
        <GluestackSlider
            aria-label={label}
            value={value}
            minValue={min}
            maxValue={max}
            step={step}
            onChange={onChange}
            onChangeEnd={onChangeEnd}
            sliderTrackHeight={TOUCH}
            style={{ height: TOUCH, justifyContent: 'center' }}
        >
            <SliderTrack style={{ justifyContent: 'center' }}>
                <View
                    pointerEvents="none"
                    className="absolute w-full rounded-full bg-border"
                    style={{ height: RAIL }}
                />
                <SliderFilledTrack
                    pointerEvents="none"
                    style={{ height: RAIL, borderRadius: RAIL, backgroundColor: colors.link }}
                />
            </SliderTrack>
            <SliderThumb
                style={{
                    position: 'absolute',
                    width: TOUCH,
                    height: TOUCH,
                    alignItems: 'center',
                    justifyContent: 'center',
                }}
            >
                <View className="h-4 w-4 rounded-full bg-link" />
            </SliderThumb>
        </GluestackSlider>
    );
    // gluestack's hidden range input points at a label that it never draws.
    function nameInput(group: View | null) {
        const input = (group as HTMLElement | null)?.querySelector('input');
        input?.removeAttribute('aria-labelledby');
        input?.setAttribute('aria-label', label);
    }

    if (Platform.OS === 'web') {
        return (
            <View ref={nameInput} role="group" aria-label={label} className="px-2">
                {slider}
            </View>
        );
    }

    // gluestack's slider gives VoiceOver and TalkBack nothing to adjust.
    function adjust(action: string) {
        const next = Math.max(min, Math.min(max, value + (action === 'increment' ? stride : -stride)));
        onChange(next);
        onChangeEnd?.(next);
    }

    return (
        <View
            accessible
            accessibilityRole="adjustable"
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText ?? String(value) }}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={(event) => adjust(event.nativeEvent.actionName)}
            className="px-2"
        >
            {slider}
        </View>
    );
}
