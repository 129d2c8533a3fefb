import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { ICON_FONT } from '@/components/ui/Icon';
import { FONTS } from '@/styles/fonts';

/** A browser redraws text when its font arrives; a phone does not, so it waits. */
export function useFontsReady(): boolean {
    const [loaded, error] = useFonts({ ...FONTS, ...ICON_FONT });
    return Platform.OS === 'web' || loaded || error !== null;
}
