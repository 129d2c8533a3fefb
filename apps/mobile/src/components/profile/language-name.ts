import { type Accent, ACCENT_NAMES, type Language, LANGUAGE_NAMES } from '@song/core/language';

/** With its accent, if it has one: “Portuguese (Brazil)”. */
export function languageName(lang: Language, accent: Accent | null): string {
    return LANGUAGE_NAMES[lang].english + (accent ? ` (${ACCENT_NAMES[accent]})` : '');
}
