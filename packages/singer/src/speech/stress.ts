// Stress marks in Russian and Ukrainian (вода́), which eSpeak ignores.

const STRESS_MARK = '\u0301';
const CYRILLIC_VOWELS = /[аеёиоуыэюяіїє]/g;

export function withoutStress(word: string): string {
    return word.replaceAll(STRESS_MARK, '');
}

/** Counts from 0; null where the lower-case word has no mark. */
export function stressedSyllable(word: string): number | null {
    const mark = word.indexOf(STRESS_MARK);
    const vowels = mark < 0 ? null : word.slice(0, mark).match(CYRILLIC_VOWELS);
    return vowels ? vowels.length - 1 : null;
}
