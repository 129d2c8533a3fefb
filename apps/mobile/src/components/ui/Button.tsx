import { Button as GluestackButton } from '@gluestack-ui/themed/build/components/Button';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/context/theme-context';
import { classNames } from '@/utils/class-names';

const KINDS = {
    primary: { box: 'bg-accent', tone: 'on-accent' },
    secondary: { box: 'border border-border', tone: 'link' },
    plain: { box: '', tone: 'link' },
    danger: { box: 'border border-error', tone: 'error' },
} as const;

interface ButtonProps {
    label: string;
    onPress: () => void;
    kind?: keyof typeof KINDS;
    icon?: IconName;
    disabled?: boolean;
    /** Shows a spinner and takes no presses. */
    busy?: boolean;
    /** Shares a row equally with its siblings. */
    grow?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy, grow }: ButtonProps) {
    const colors = useColors();
    const { box, tone } = KINDS[kind];
    return (
        <GluestackButton
            aria-label={label}
            aria-busy={busy}
            isDisabled={disabled || busy}
            onPress={onPress}
            style={grow ? { flex: 1 } : undefined}
        >
            {({ pressed }: { pressed?: boolean }) => (
                <View
                    className={classNames(
                        'min-h-12 flex-row items-center justify-center gap-2 rounded-card px-4 py-2',
                        box,
                        disabled ? 'opacity-40' : pressed && 'opacity-60',
                    )}
                >
                    {busy ? (
                        <ActivityIndicator aria-label="Working" color={colors[tone]} />
                    ) : (
                        icon && <Icon name={icon} size={18} color={tone} />
                    )}
                    <Text variant="action" tone={tone} className="shrink text-center">
                        {label}
                    </Text>
                </View>
            )}
        </GluestackButton>
    );
}
