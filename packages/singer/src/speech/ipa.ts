// Classes of speech sounds, by their IPA spelling.

const VOWEL = /[aeiouyæøœɐɑɒɔəɘɚɛεɜɝɞɤɨɪɯɵɶʉʊʌʏᵻ]/;
const OBSTRUENT = /[pbtdʈɖcɟkɡgqʔfvθðszʃʒʂʐɕʑçʝxɣχʁhɦβʦʧʣʤ]|r̝/;
const SYLLABIC_MARK = '\u0329';
const NON_SYLLABIC = /^.\u032f$/;

export function isVowel(ipa: string): boolean {
    return VOWEL.test(ipa.normalize('NFD'));
}

/** A vowel (unless marked non-syllabic, as Danish ɐ̯) or a syllabic consonant (Czech r̩). */
export function isNucleus(ipa: string): boolean {
    return ipa.includes(SYLLABIC_MARK) || (isVowel(ipa) && !NON_SYLLABIC.test(ipa));
}

/** A stop or fricative: a sound made of noise, wholly or in part. */
export function isObstruent(ipa: string): boolean {
    return !isNucleus(ipa) && OBSTRUENT.test(ipa);
}

/** The base letters, without stress, length, diacritics or language switches such as `(en)`. */
export function baseLetters(ipa: string): string[] {
    return (
        ipa
            .normalize('NFD')
            .replace(/\(.*?\)/g, '')
            .match(/[\p{Ll}\p{Lo}]/gu) ?? []
    );
}

/** How far into a vowel lies the quality that a singer holds: late in `je`, early in `aɪ`. */
export function holdPoint(ipa: string): number {
    if (/^[ˈˌ]?[jiuy][aeoɛɔøə]/.test(ipa)) {
        return 0.7;
    }
    return /[aeoɑɔəɛœæ].*[ɪʊiuyʏɹ]/.test(ipa) ? 0.3 : 0.5;
}
