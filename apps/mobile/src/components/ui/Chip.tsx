// An outlined pill, filled when chosen. Its touch area is taller than the pill.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classNames } from '@/utils/class-names';

interface ChipProps {
    label: string;
    selected: boolean;
    onPress: () => void;
    role?: 'radio' | 'checkbox' | 'switch';
    icon?: IconName;
    disabled?: boolean;
}

export function Chip({ label, selected, onPress, role = 'checkbox', icon, disabled }: ChipProps) {
    const tone = selected ? 'on-accent' : 'ink';
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={selected}
            disabled={disabled}
            onPress={onPress}
            className="min-h-11 justify-center"
        >
            <View
                className={classNames(
                    'min-h-8 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3',
                    selected ? 'border-accent bg-accent' : 'border-border',
                )}
            >
                {icon && <Icon name={icon} size={14} color={tone} />}
                <Text variant="label" tone={tone}>
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

export function ChipRow({
    label,
    role = 'group',
    children,
}: {
    label: string;
    role?: 'group' | 'radiogroup';
    children: ReactNode;
}) {
    return (
        <View role={role} aria-label={label} className="flex-row flex-wrap items-center gap-x-1.5">
            {children}
        </View>
    );
}

interface ChipChoiceProps<Value> {
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}

/** Exactly one of several. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChipChoiceProps<Value>) {
    return (
        <ChipRow label={label} role="radiogroup">
            {options.map((option) => (
                <Chip
                    key={option.label}
                    role="radio"
                    label={option.label}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ChipRow>
    );
}
