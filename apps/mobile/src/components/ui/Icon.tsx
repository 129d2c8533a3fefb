import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { ICONS, type IconProps } from '@/components/ui/icons';
import { useColors } from '@/context/theme-context';

export function Icon({ name, size = 22, color = 'ink' }: IconProps) {
    const colors = useColors();
    // The box holds the icon's place until its font has loaded.
    return (
        <View aria-hidden style={{ width: size, height: size }}>
            <Ionicons name={ICONS[name][0]} size={size} color={colors[color]} style={{ lineHeight: size }} />
        </View>
    );
}
