import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

import { FONTS } from '@/styles/fonts';

/** A browser redraws text when its font arrives; a phone does not, so it waits. */
export function useFontsReady(): boolean {
    const [loaded, error] = useFonts(FONTS);
    return Platform.OS === 'web' || loaded || error !== null;
}
