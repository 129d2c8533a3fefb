// Where the open data lies, and readers for its word lists. fetch-sources.sh fills the folder.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Language, LANGUAGE_NAMES } from '@song/core/language';
import { tableKey } from '@song/core/lexicon/pack';
import { normalise } from '@song/core/text/fold';

export const SOURCES = process.env.LEXICON_SOURCES ?? '.cache/lexicon-sources';

/** These lists are not from subtitles, so they add nothing about sung language. */
const WITHOUT_SUBTITLES: Language[] = ['en', 'fr', 'uk'];
const SUBTITLE_SHARE = 0.6;
const LATIN_WORD = /^\p{Script=Latin}+(?:['-]\p{Script=Latin}+)*$/u;
const CYRILLIC_WORD = /^\p{Script=Cyrillic}+(?:['-]\p{Script=Cyrillic}+)*$/u;
const WORD: Partial<Record<Language, RegExp>> = { el: /^\p{Script=Greek}+$/u, ru: CYRILLIC_WORD, uk: CYRILLIC_WORD };

/** One word, in the language's own script. */
export function isWord(text: string, lang: Language): boolean {
    return text.length <= 32 && (WORD[lang] ?? LATIN_WORD).test(text);
}

export function* readLines(path: string): Generator<string> {
    const text = readFileSync(join(SOURCES, path), 'utf8');
    for (let start = 0, end = text.indexOf('\n'); end >= 0; start = end + 1, end = text.indexOf('\n', start)) {
        yield text.slice(start, end);
    }
}

export function add<Key>(counts: Map<Key, number>, key: Key, amount: number): void {
    counts.set(key, (counts.get(key) ?? 0) + amount);
}

export function ensure<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
    const value = map.get(key) ?? create();
    map.set(key, value);
    return value;
}

export function ranked<Key>(counts: Map<Key, number>): [Key, number][] {
    return [...counts].sort((a, b) => b[1] - a[1]);
}

/** The share of running text that each of the commonest forms takes, commonest first. */
export function readFrequencies(lang: Language, most: number): Map<string, number> {
    const written = new Map<string, number>();
    for (const line of readLines(`tables/${lang}.frequencies.tsv`)) {
        const [form, share] = line.split('\t');
        if (isWord(form, lang)) {
            add(written, tableKey(form, lang), Number(share));
        }
        if (written.size >= most) {
            break;
        }
    }
    if (WITHOUT_SUBTITLES.includes(lang)) {
        return written;
    }
    // The subtitle lists give only an order, so each place takes the share that wordfreq has at that place.
    const shares = [...written.values()];
    const spoken = [...readLines(`subtitles/${LANGUAGE_NAMES[lang].english.toLowerCase()}.txt`)];
    const blended = new Map(
        [...written].map(([form, share], place) => [form, share * (place < spoken.length ? 1 - SUBTITLE_SHARE : 0.7)]),
    );
    spoken.forEach((word, place) => {
        const form = tableKey(word.trim(), lang).replace(/ß/g, 'ss');
        if (written.has(form)) {
            add(blended, form, SUBTITLE_SHARE * shares[place]);
        }
    });
    return new Map(ranked(blended));
}

export function* readFormTable(lang: Language): Generator<[form: string, lemma: string]> {
    for (const line of readLines(`tables/${lang}.forms.tsv`)) {
        const [form, lemma = ''] = line.split('\t');
        if (isWord(form, lang) && isWord(lemma, lang)) {
            yield [form, lang === 'ro' ? normalise(lemma, lang) : lemma];
        }
    }
}
