// Brings the many ways of writing a word to one. Nothing here depends on the device's locale.
import type { Language } from '../language';

/** Lower-case letters that folding leaves alone, which spares most words the work. */
const FOLDED = /^[a-zß-öø-ÿąćčďęěğıłńňőřśšťůűźżžășțά-ώа-яёєії']*$/;
const APOSTROPHES = /[’‘ʼ`´]/g;
const HYPHENS = /[\u2010\u2011]/g;
const INVISIBLE = /[\u00ad\u200b-\u200d\u2060\ufeff]/g;
const STRESSED_VOWEL = /([аеиоуыэюяіїєёАЕИОУЫЭЮЯІЇЄЁ])[\u0300\u0301]/g;
const MARKS = /[\u0300-\u036f]/g;
const CEDILLAS: Record<string, string> = { ş: 'ș', Ş: 'Ș', ţ: 'ț', Ţ: 'Ț' };
/** Letters that Unicode does not decompose, and two that are letters in their own right. */
const BASE_LETTERS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    ı: 'i',
    ς: 'σ',
    й: 'й',
    ї: 'ї',
};

/** Removes the stress marks that Russian and Ukrainian texts for learners carry. */
export function withoutStress(text: string): string {
    return text.replace(STRESSED_VOWEL, '$1');
}

/** The standard spelling, in the writer's own capitals. */
export function normalise(text: string, lang: Language): string {
    const clean = withoutStress(text.replace(INVISIBLE, ''))
        .replace(APOSTROPHES, "'")
        .replace(HYPHENS, '-')
        .normalize('NFC');
    return lang === 'ro' ? clean.replace(/[şŞţŢ]/g, (letter) => CEDILLAS[letter]) : clean;
}

function lowerCase(text: string, lang: Language): string {
    const lower = (lang === 'tr' ? text.replace(/I/g, 'ı') : text).replace(/İ/g, 'i').toLowerCase();
    return lang === 'el' ? lower.replace(/([ά-ώ])σ(?![ά-ώΐ'])/g, '$1ς') : lower;
}

/** The spelling under which a form is listed: standard and lower-case, with its accents. */
export function foldForm(text: string, lang: Language): string {
    const lower = lowerCase(text, lang);
    const unstressed = lang === 'ru' || lang === 'uk' ? withoutStress(lower) : lower;
    return FOLDED.test(unstressed) ? unstressed : lowerCase(normalise(text, lang), lang);
}

/** Takes lower-case, composed text. */
export function withoutAccents(form: string): string {
    return form.replace(
        /[^ -~а-я]/g,
        (letter) => (BASE_LETTERS[letter] ??= letter.normalize('NFD').replace(MARKS, '')),
    );
}

/** For matching what someone types in a search field: ignores case and accents, in any language. */
export function searchFold(text: string): string {
    return withoutAccents(foldForm(text, 'en'));
}
