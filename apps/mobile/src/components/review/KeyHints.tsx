// The round's keys, shown where there is likely a keyboard.
import { Platform, useWindowDimensions } from 'react-native';

import { Text } from '@/components/ui/Text';

const DESKTOP_WIDTH = 768;

export function KeyHints() {
    const { width } = useWindowDimensions();
    if (Platform.OS !== 'web' || width < DESKTOP_WIDTH) {
        return null;
    }
    return (
        <Text variant="caption" tone="muted" className="pt-3 text-center">
            Space reveals, then grades Good · 1 to 4 grade · ← → move · R replays · S slowly · Z undoes
        </Text>
    );
}
