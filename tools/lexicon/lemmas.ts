// The lemmas that a language's forms may belong to, and how far each is believed.
import type { Language } from '@song/core/language';
import { tableKey } from '@song/core/lexicon/pack';
import { broadClass } from '@song/core/lexicon/tables';
import type { Gloss } from '@song/core/lexicon/written';
import type { PartOfSpeech } from '@song/core/song/schema';

import type { Headword } from './headwords';
import { add, ensure, ranked } from './sources';

export interface Lemma {
    key: string;
    text: string;
    pos: PartOfSpeech;
    source: 'written' | 'dictionary' | 'form table' | 'guess';
    support: number;
    headword?: Headword;
    /** How many forms the form table lists for it. */
    forms: number;
    /** Its share of running text, once estimated. */
    frequency: number;
}

export const OPEN_CLASSES: PartOfSpeech[] = ['NOUN', 'VERB', 'ADJ', 'ADV'];
const WRITTEN_SUPPORT = 12;
const LEAST_CLASS_SHARE = 0.04;

export function createInventory(lang: Language, headwords: Headword[], glosses: Gloss[]) {
    const byKey = new Map<string, Lemma[]>();
    const classesByEnding = new Map<string, Map<PartOfSpeech, number>>();

    function register(text: string, pos: PartOfSpeech, source: Lemma['source'], support: number): Lemma {
        const key = tableKey(text, lang);
        const row = ensure(byKey, key, () => []);
        const known = row.find((lemma) => broadClass(lemma.pos) === broadClass(pos));
        const lemma = known ?? { key, text, pos, source, support: 0, forms: 0, frequency: 0 };
        if (!known) {
            row.push(lemma);
        }
        lemma.support += known && source !== 'dictionary' ? 0 : support;
        return lemma;
    }

    glosses.forEach(({ lemma, pos }) => register(lemma, pos, 'written', WRITTEN_SUPPORT));
    for (const headword of [...headwords].sort((a, b) => b.support - a.support)) {
        const { text, pos, support } = headword;
        const capitalised = text !== text.toLowerCase();
        if (lang === 'de' && pos !== 'PROPN' && capitalised !== (pos === 'NOUN')) {
            continue;
        }
        const lemma = register(text, pos, 'dictionary', support);
        lemma.headword ??= headword;
        for (let length = 1; length <= 5 && OPEN_CLASSES.includes(pos); length++) {
            add(
                ensure(classesByEnding, lemma.key.slice(-length), () => new Map()),
                pos,
                Math.min(1, support),
            );
        }
    }

    /** The parts of speech that dictionary words with this ending have. */
    function likelyClasses(key: string): [PartOfSpeech, number][] {
        const shares = new Map<PartOfSpeech, number>();
        for (let length = 1; length <= 5; length++) {
            const counts = classesByEnding.get(key.slice(-length)) ?? new Map<PartOfSpeech, number>();
            const size = [...counts.values()].reduce((sum, count) => sum + count, 0);
            OPEN_CLASSES.forEach((pos) =>
                shares.set(pos, ((counts.get(pos) ?? 0) + 4 * (shares.get(pos) ?? 0.25)) / (size + 4)),
            );
        }
        return ranked(shares).filter(([pos], place) => place === 0 || (shares.get(pos) ?? 0) >= LEAST_CLASS_SHARE);
    }

    /** The lemmas that the form table may mean by a spelling. It gives no part of speech, but it keeps capitals. */
    function named(text: string): Lemma[] {
        const key = tableKey(text, lang);
        const capitalised = text !== text.toLowerCase();
        const takesCapital = (pos: PartOfSpeech) => pos === 'PROPN' || (lang === 'de' && pos === 'NOUN');
        const known = (byKey.get(key) ?? []).filter((lemma) =>
            capitalised ? takesCapital(lemma.pos) || lemma.text === text : !takesCapital(lemma.pos),
        );
        if (known.some(({ support, source }) => support >= 0.7 || source === 'form table')) {
            return known;
        }
        if (capitalised) {
            return known.length > 0 ? known : [register(text, lang === 'de' ? 'NOUN' : 'PROPN', 'form table', 1)];
        }
        const classes = likelyClasses(key).filter(([pos]) => !takesCapital(pos));
        const guessed = (classes.length > 0 ? classes : [['ADJ', 1] as const]).map(([pos, share]) =>
            register(text, pos, 'form table', share),
        );
        return [...new Set([...known, ...guessed])];
    }

    return { byKey, register, named };
}

export type Inventory = ReturnType<typeof createInventory>;
