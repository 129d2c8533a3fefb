// Stress marks in Russian and Ukrainian (вода́). eSpeak ignores them and guesses, so its stress is moved.

const STRESS_MARK = '\u0301';
const CYRILLIC_VOWELS = /[аеёиоуыэюяіїє]/g;
/** In eSpeak's notation: any stress sign, any leading j, the vowel. `@-` is only the release of an r. */
const VOWEL_PHONEME = /^([',]?)(j?)(?!@-)([aAV@eEiIyYoO8uU].*)$/;
/** Russian vowels change with stress. These are by letter, in eSpeak's notation. */
const FULL_VOWELS: Record<string, string> = { а: 'A', я: 'A', о: 'o', е: 'e', э: 'E', у: 'u', ю: 'u' };
const REDUCED_VOWELS: Record<string, string> = { а: 'a', о: 'V', е: 'I' };

export function withoutStress(word: string): string {
    return word.replaceAll(STRESS_MARK, '');
}

/** Counts from 0; null where the lower-case word has no mark. */
export function stressedSyllable(word: string): number | null {
    const mark = word.indexOf(STRESS_MARK);
    const vowels = mark < 0 ? null : word.slice(0, mark).match(CYRILLIC_VOWELS);
    return vowels ? vowels.length - 1 : null;
}

/** eSpeak's `phonemes` for the word with the stress where it is marked; null where they need no change. */
export function moveStress(word: string, phonemes: readonly string[], reducesVowels: boolean): string[] | null {
    const target = stressedSyllable(word);
    const letters = word.match(CYRILLIC_VOWELS) ?? [];
    const vowels = phonemes.filter((phoneme) => VOWEL_PHONEME.test(phoneme));
    if (target === null || vowels.length !== letters.length || vowels[target].startsWith("'")) {
        return null;
    }
    let syllable = -1;
    return phonemes.map((phoneme) => {
        const parts = VOWEL_PHONEME.exec(phoneme);
        if (!parts) {
            return phoneme;
        }
        syllable++;
        const [, sign, glide, vowel] = parts;
        const stressed = syllable === target;
        const changes = reducesVowels && (stressed || sign === "'");
        const changed = changes ? (stressed ? FULL_VOWELS : REDUCED_VOWELS)[letters[syllable]] : undefined;
        return `${glide}${stressed ? "'" : ''}${changed ?? vowel}`;
    });
}
