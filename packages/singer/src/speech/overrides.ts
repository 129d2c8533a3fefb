// Words that eSpeak gets wrong. A value is a respelling, or eSpeak's phoneme notation in `[[ ]]`.
import type { Variant } from '@song/core/language';

const OVERRIDES: Partial<Record<Variant, Record<string, string>>> = {
    cs: { vlk: "[[v'l-k]]" },
    el: { "σ'": '[[s]]', "μ'": '[[m]]', "τ'": '[[t]]' },
    'pt-PT': { à: '[[a]]' },
};

export function overrideFor(word: string, variant: Variant): string | null {
    const table = OVERRIDES[variant] ?? {};
    return Object.hasOwn(table, word) ? table[word] : null;
}
