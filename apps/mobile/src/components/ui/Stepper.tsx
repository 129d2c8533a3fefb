import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface StepperProps {
    label: string;
    value: number;
    min: number;
    max: number;
    step: number;
    valueText?: string;
    onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step, valueText, onChange }: StepperProps) {
    return (
        <View role="group" aria-label={label} className="flex-row items-center">
            <IconButton
                name="remove"
                color="link"
                label={`Decrease ${label}`}
                disabled={value <= min}
                onPress={() => onChange(Math.max(min, value - step))}
            />
            <Text variant="action" aria-live="polite" className="min-w-14 text-center">
                {valueText ?? value}
            </Text>
            <IconButton
                name="add"
                color="link"
                label={`Increase ${label}`}
                disabled={value >= max}
                onPress={() => onChange(Math.min(max, value + step))}
            />
        </View>
    );
}
