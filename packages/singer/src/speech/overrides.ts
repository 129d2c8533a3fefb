// Words that eSpeak gets wrong, with the right sounds in its own phoneme notation (`'` marks the stress).
// Most are one-letter or vowelless words, which it reads as the names of letters.
import type { Variant } from '@song/core/language';

const PORTUGUESE = { à: 'a', é: "'E", o: 'U', e: 'i' };

/** Keys are lower case, without the apostrophe of an elision. */
const OVERRIDES: Partial<Record<Variant, Record<string, string>>> = {
    cs: {
        k: 'k',
        s: 's',
        v: 'v',
        z: 'z',
        mlč: "m'l-tS",
        mlh: "m'l-x",
        plž: "p'l-S",
        slz: "s'l-s",
        vlk: "v'l-k",
        vln: "v'l-n",
    },
    el: { η: 'i', ή: "'i", ο: 'o', ω: "'o", θ: 'T', κ: 'k', μ: 'm', ν: 'n', σ: 's', τ: 't' },
    en: { live: "l'Iv" },
    fr: { y: 'i', fils: "f'is" },
    hu: { s: 'S' },
    id: { boleh: "b'oleh", kue: "k'ue", oleh: "'oleh", sore: "s'oRe", tempe: "t'empe" },
    nb: { deg: "d'E:I", meg: "m'E:I", seg: "s'E:I", med: 'me:', ned: "n'e:", ved: 've:', god: "g'u:", og: 'o:' },
    nl: { k: '@k', m: '@m', n: '@n', r: '@r', t: '@t' },
    'pt-BR': PORTUGUESE,
    'pt-PT': PORTUGUESE,
    ru: { б: 'p', ж: 'S' },
    sv: { de: 'dOm', dem: 'dOm' },
};

export function overrideFor(word: string, variant: Variant): string | null {
    const table = OVERRIDES[variant] ?? {};
    const key = word.replace(/^'|'$/g, '');
    return Object.hasOwn(table, key) ? `[[${table[key]}]]` : null;
}
