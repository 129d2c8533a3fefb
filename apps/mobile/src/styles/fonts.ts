// Noto Serif, cut down to Latin, Greek and Cyrillic by `npm run assets`.
import serif from '@/assets/fonts/NotoSerif-Regular.ttf';
import serifSemiBold from '@/assets/fonts/NotoSerif-SemiBold.ttf';

export const FONTS = { NotoSerif: serif, NotoSerifSemiBold: serifSemiBold };
