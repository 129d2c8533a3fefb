import { Platform, Switch } from 'react-native';

import { useColors } from '@/context/theme-context';

export function Toggle({
    label,
    value,
    onChange,
}: {
    label: string;
    value: boolean;
    onChange: (value: boolean) => void;
}) {
    const colors = useColors();
    const thumb = colors['on-accent'];
    return (
        <Switch
            aria-label={label}
            value={value}
            onValueChange={onChange}
            trackColor={{ true: colors.accent, false: colors.muted }}
            thumbColor={thumb}
            {...(Platform.OS === 'web' && { activeThumbColor: thumb })}
        />
    );
}
