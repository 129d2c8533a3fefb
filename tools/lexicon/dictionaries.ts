// Reads the wordnets and the WikDict dictionaries into one graph of words, senses and translations.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { type Language, LANGUAGES } from '@song/core/language';
import { tableKey } from '@song/core/lexicon/pack';
import type { PartOfSpeech } from '@song/core/song/schema';
import { normalise } from '@song/core/text/fold';

import { add, ensure, isWord, readFrequencies, readLines, SOURCES } from './sources';

export interface Node {
    lang: Language;
    text: string;
    pos: PartOfSpeech;
    /** How well the sources attest the word in this part of speech. */
    support: number;
    /** Its headword's share of running text. */
    frequency: number;
    /** WordNet sense → how firmly the word has it. */
    senses: Map<string, number>;
    translations: Map<Node, number>;
}

export interface Graph {
    words: Record<Language, Map<string, Node>>;
    /** How often each sense was met in WordNet's tagged text. */
    uses: Map<string, number>;
    /** How many languages name each sense in Wiktionary. */
    named: Map<string, number>;
    english: Map<string, Node[]>;
}

/** ISO 639-3, in the order of LANGUAGES. */
const CODES = 'eng spa fra deu ita por nld swe nob dan fin pol ces hun ron ell rus ukr tur ind'.split(' ');
/** Each wordnet and how far it is trusted. The French one is left out for its licence. */
const WORDNETS: [Language, string, number][] = [
    ['es', 'mcr/wn-data-spa', 0.7],
    ['it', 'ita/wn-data-ita', 0.7],
    ['it', 'iwn/wn-data-ita', 0.4],
    ['pt', 'por/wn-data-por', 0.6],
    ['nl', 'nld/wn-data-nld', 0.5],
    ['sv', 'swe/wn-data-swe', 1],
    ['nb', 'nor/wn-data-nob', 1],
    ['da', 'dan/wn-data-dan', 1],
    ['fi', 'fin/wn-data-fin', 0.6],
    ['pl', 'pol/wn-data-pol', 0.7],
    ['ro', 'ron/wn-data-ron', 0.8],
    ['el', 'ell/wn-data-ell', 0.7],
    ['id', 'msa/wn-data-ind', 0.3],
];
const WORDNET_CLASSES: Record<string, PartOfSpeech> = { n: 'NOUN', v: 'VERB', a: 'ADJ', r: 'ADV' };
const WIKDICT_CLASSES: Record<string, PartOfSpeech> = {
    n: 'NOUN',
    v: 'VERB',
    adj: 'ADJ',
    adv: 'ADV',
    pn: 'PROPN',
    interjection: 'INTJ',
    numeral: 'NUM',
    cardinalNumeral: 'NUM',
    preposition: 'ADP',
    postposition: 'ADP',
    pronoun: 'PRON',
    indefinitePronoun: 'PRON',
    conjunction: 'CCONJ',
    particle: 'PART',
};
const REVERSE_SHARE = 0.5;
const MOST_WORDS = 3;

function createGraph() {
    const words = Object.fromEntries(LANGUAGES.map((lang) => [lang, new Map()])) as Graph['words'];
    const frequencies = new Map(LANGUAGES.map((lang) => [lang, readFrequencies(lang, 80_000)]));

    function node(lang: Language, raw: string, given: PartOfSpeech): Node | null {
        const spelled = normalise(raw, lang).replace(/_/g, ' ').trim();
        const text = given === 'VERB' ? spelled.replace(lang === 'ro' ? /^a (se )?/ : /^(to|å|att?) /, '') : spelled;
        const parts = text.split(' ');
        if (parts.length > MOST_WORDS || !parts.every((part) => isWord(part, lang))) {
            return null;
        }
        const pos = given === 'NOUN' && lang !== 'de' && text !== text.toLowerCase() ? 'PROPN' : given;
        return ensure(words[lang], `${pos} ${text}`, () => {
            const frequency = frequencies.get(lang)?.get(tableKey(text, lang).replace(/ß/g, 'ss')) ?? 0;
            return { lang, text, pos, support: 0, frequency, senses: new Map(), translations: new Map() };
        });
    }

    const graph: Graph = { words, uses: new Map(), named: new Map(), english: new Map() };
    return { graph, node };
}

type Builder = ReturnType<typeof createGraph>;

function readEnglish({ graph, node }: Builder): void {
    const counts = new Map<string, { place: number; uses: number }>();
    for (const line of readLines('corpora/wordnet/index.sense')) {
        const [key, offset, place, uses] = line.split(' ');
        const [word, type] = key.split('%');
        const sense = `${offset}-${'nvara'[Number(type[0]) - 1]}`;
        counts.set(`${word} ${sense}`, { place: Number(place), uses: Number(uses) });
        add(graph.uses, sense, Number(uses));
    }
    for (const [name, letter] of Object.entries({ noun: 'n', verb: 'v', adj: 'a', adv: 'r' })) {
        for (const line of readLines(`corpora/wordnet/data.${name}`)) {
            const [offset, , , count, ...rest] = line.split(' ');
            const sense = `${offset}-${letter}`;
            for (let index = 0; offset !== '' && index < parseInt(count, 16); index++) {
                const text = rest[index * 2].replace(/\(.*/, '');
                const word = node('en', text, WORDNET_CLASSES[letter]);
                const { place = 1, uses = 0 } = counts.get(`${text.toLowerCase()} ${sense}`) ?? {};
                if (word) {
                    word.support += uses + 1 / place;
                    word.senses.set(sense, uses + 1 / place);
                    ensure(graph.english, sense, () => []).push(word);
                }
            }
        }
    }
}

function readWordnet({ graph, node }: Builder, lang: Language, path: string, trust: number): void {
    const senses = new Set<string>();
    for (const line of readLines(`corpora/${path}.tab`)) {
        const [id, kind = '', text] = line.split('\t');
        const sense = id.replace(/s$/, 'a');
        const pos = WORDNET_CLASSES[sense.slice(-1)];
        const word = kind.endsWith('lemma') && pos ? node(lang, text, pos) : null;
        if (word) {
            word.support += trust / (1 + word.senses.size);
            add(word.senses, sense, trust);
            senses.add(sense);
        }
    }
    if (path.includes('wikt')) {
        senses.forEach((sense) => add(graph.named, sense, 1));
    }
}

/** An entry is its headword's line, then the translations of each sense. Its definitions are passed over. */
function readWikdict({ node }: Builder, file: string): void {
    const [from, to] =
        file.match(/(?<=-)\w{3}/g)?.map((code) => LANGUAGES[CODES.indexOf(code.replace('nor', 'nob'))]) ?? [];
    let head: Node | null = null;
    let sense = 0;
    for (const line of gunzipSync(readFileSync(join(SOURCES, 'dictd', file)))
        .toString()
        .split('\n')) {
        const header = /^([^/<]+?)(?: \/.*\/)? <(\w+)[\w, ]*>$/.exec(line);
        if (header || line.endsWith('/')) {
            const pos = header && WIKDICT_CLASSES[header[2]];
            head = pos ? node(from, header[1], pos) : null;
            sense = 0;
            if (head) {
                head.support += 1;
            }
        } else if (head && (sense === 0 || /^\d+\. /.test(line))) {
            sense++;
            for (const [place, text] of line
                .replace(/^\d+\. | \d+\.$/g, '')
                .split(', ')
                .slice(0, 4)
                .entries()) {
                const word = node(to, text, head.pos);
                const weight = 1 / (sense ** 1.3 * (1 + place * 0.3));
                if (word) {
                    word.support += 0.25;
                    add(head.translations, word, weight);
                    add(word.translations, head, weight * REVERSE_SHARE);
                }
            }
        }
    }
}

export function readDictionaries(): Graph {
    const builder = createGraph();
    readEnglish(builder);
    LANGUAGES.forEach((lang, index) => {
        if (lang !== 'en') {
            readWordnet(builder, lang, `extended_omw/wikt/wn-wikt-${CODES[index]}`, 1);
        }
    });
    WORDNETS.forEach(([lang, path, trust]) => readWordnet(builder, lang, `omw-1.4/${path}`, trust));
    readdirSync(join(SOURCES, 'dictd'))
        .filter((file) => file.endsWith('.dict.dz'))
        .sort()
        .forEach((file) => readWikdict(builder, file));
    return builder.graph;
}
