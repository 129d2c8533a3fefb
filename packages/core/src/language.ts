// The 20 languages, and the variants that songs and voices come in.
import { z } from 'zod';

export const LANGUAGES = [
    'en',
    'es',
    'fr',
    'de',
    'it',
    'pt',
    'nl',
    'sv',
    'nb',
    'da',
    'fi',
    'pl',
    'cs',
    'hu',
    'ro',
    'el',
    'ru',
    'uk',
    'tr',
    'id',
] as const;
export const ACCENTS = ['pt-PT', 'pt-BR'] as const;

export const languageSchema = z.enum(LANGUAGES);
export const accentSchema = z.enum(ACCENTS);

export type Language = z.infer<typeof languageSchema>;
export type Accent = z.infer<typeof accentSchema>;
/** A BCP 47 tag: the language, or for Portuguese its accent. */
export type Variant = Exclude<Language, 'pt'> | Accent;

export const VARIANTS: Variant[] = LANGUAGES.flatMap((lang): Variant[] => (lang === 'pt' ? [...ACCENTS] : [lang]));

export const LANGUAGE_NAMES: Record<Language, { english: string; own: string }> = {
    en: { english: 'English', own: 'English' },
    es: { english: 'Spanish', own: 'Español' },
    fr: { english: 'French', own: 'Français' },
    de: { english: 'German', own: 'Deutsch' },
    it: { english: 'Italian', own: 'Italiano' },
    pt: { english: 'Portuguese', own: 'Português' },
    nl: { english: 'Dutch', own: 'Nederlands' },
    sv: { english: 'Swedish', own: 'Svenska' },
    nb: { english: 'Norwegian', own: 'Norsk' },
    da: { english: 'Danish', own: 'Dansk' },
    fi: { english: 'Finnish', own: 'Suomi' },
    pl: { english: 'Polish', own: 'Polski' },
    cs: { english: 'Czech', own: 'Čeština' },
    hu: { english: 'Hungarian', own: 'Magyar' },
    ro: { english: 'Romanian', own: 'Română' },
    el: { english: 'Greek', own: 'Ελληνικά' },
    ru: { english: 'Russian', own: 'Русский' },
    uk: { english: 'Ukrainian', own: 'Українська' },
    tr: { english: 'Turkish', own: 'Türkçe' },
    id: { english: 'Indonesian', own: 'Bahasa Indonesia' },
};

export const ACCENT_NAMES: Record<Accent, string> = { 'pt-PT': 'Portugal', 'pt-BR': 'Brazil' };

/** Portuguese with no accent chosen, as when it is the native language, is Brazilian. */
export function variantOf(lang: Language, accent: Accent | null = null): Variant {
    return lang === 'pt' ? (accent ?? 'pt-BR') : lang;
}

export function splitVariant(variant: Variant): { lang: Language; accent: Accent | null } {
    return variant === 'pt-PT' || variant === 'pt-BR'
        ? { lang: 'pt', accent: variant }
        : { lang: variant, accent: null };
}
