import Ionicons from '@expo/vector-icons/Ionicons';
import { Text } from 'react-native';

import { ICONS, type IconProps } from '@/components/ui/icons';
import { useColors } from '@/context/theme-context';

/** Loaded with the app's other fonts, so that an icon is one piece of text. */
export const ICON_FONT: Record<string, string | number> = Ionicons.font;

export function Icon({ name, size = 22, color = 'ink' }: IconProps) {
    const colors = useColors();
    const box = { width: size, height: size, fontSize: size, lineHeight: size };
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            selectable={false}
            style={[box, { fontFamily: Ionicons.getFontFamily(), color: colors[color] }]}
        >
            {String.fromCodePoint(Number(Ionicons.glyphMap[ICONS[name][0]]))}
        </Text>
    );
}
