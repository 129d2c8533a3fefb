import { SymbolView } from 'expo-symbols';

import { ICONS, type IconProps } from '@/components/ui/icons';
import { useColors } from '@/context/theme-context';

/** SF Symbols come with the system. */
export const ICON_FONT: Record<string, number> = {};

export function Icon({ name, size = 22, color = 'ink' }: IconProps) {
    const colors = useColors();
    return (
        <SymbolView
            aria-hidden
            name={ICONS[name][1]}
            size={size}
            tintColor={colors[color]}
            resizeMode="scaleAspectFit"
        />
    );
}
