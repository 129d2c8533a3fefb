// Builds a language pair's pack: the written content laid over the compiled open data.
import type { Language } from '@song/core/language';
import {
    applyEdit,
    decodeEntry,
    decodeInflection,
    encodeEntry,
    encodePack,
    encodeWeight,
    type Pack,
    tableKey,
} from '@song/core/lexicon/pack';
import { rarity } from '@song/core/lexicon/related';
import { buildTable, findItems, type Item, readTable, type Table } from '@song/core/lexicon/sorted-table';
import { broadClass, entriesAt, listedReadings, type Reading } from '@song/core/lexicon/tables';
import type { Entry } from '@song/core/lexicon/types';
import type { CoreEntry, Gloss } from '@song/core/lexicon/written';

import { sha256 } from '../hash';
import { type Compiled, readCompiled } from './compiled';
import { loadSenses } from './content';
import { expressionTable, unhyphenated } from './expressions';
import { formsWithHeadwords } from './headword-forms';
import { createTranslator, type Links, type Translator } from './translate';
import { loadWritten } from './written';

/** Each further written reading of a form counts this much of the one before. */
const NEXT_READING = 0.3;
/** What a reading counts that only the compiled data has. */
const UNWRITTEN_READING = 0.15;
const COMMON_RANK = 8000;
/** A derived word is rarer than its stem, by an unknown amount. */
const COMMONEST_UNCOUNTED = 3000;
const NOT_YET = buildTable([]);
const OPEN_CLASSES = ['NOUN', 'VERB', 'ADJ'];

type Lemmas = Map<string, (Entry & Links)[]>;

function sameClass(a: Pick<Entry, 'pos'>, b: Pick<Entry, 'pos'>): boolean {
    return broadClass(a.pos) === broadClass(b.pos);
}

function readLemmas(compiled: Compiled, native: Language): Lemmas {
    const direct = compiled.direct[native]?.split('\n') ?? [];
    const lemmas: Lemmas = new Map();
    let index = 0;
    for (const [key, items] of readTable(compiled.lemmas)) {
        lemmas.set(
            key,
            items.map((item) => ({ ...decodeEntry(key, item), sense: item[3], direct: direct[index++] ?? '' })),
        );
    }
    return lemmas;
}

function writtenEntry(gloss: Gloss, known: (Entry & Links)[], translator: Translator): Entry {
    const match = known.find((entry) => sameClass(entry, gloss));
    const rank = (match ?? known[0])?.rank ?? null;
    return { lemma: gloss.lemma, pos: gloss.pos, rank, ...translator.written(gloss, match) };
}

/** The uses of a headword that the compiled data lacks were counted under the lemma that it took it for. */
function countedRank(forms: Table, known: Lemmas, key: string): number | null {
    const [inflection] = findItems(forms, key).map(decodeInflection);
    const rank = inflection && known.get(applyEdit(key, inflection))?.[0].rank;
    return rank ? Math.max(rank, COMMONEST_UNCOUNTED) : null;
}

function lemmaTable(lang: Language, forms: Table, known: Lemmas, glosses: Gloss[], translator: Translator): Table {
    const rows = new Map<string, Entry[]>();
    for (const gloss of glosses) {
        const key = tableKey(gloss.lemma, lang);
        const row = rows.get(key) ?? [];
        if (!row.some((entry) => sameClass(entry, gloss) && entry.lemma === gloss.lemma)) {
            const entry = writtenEntry(gloss, known.get(key) ?? [], translator);
            rows.set(key, [...row, { ...entry, rank: entry.rank ?? countedRank(forms, known, key) }]);
        }
    }
    for (const [key, entries] of known) {
        const row = rows.get(key) ?? [];
        const unwritten = entries.filter((entry) => !row.some((written) => sameClass(written, entry)));
        rows.set(key, [...row, ...unwritten.map((entry) => ({ ...entry, ...translator.compiled(entry) }))]);
    }
    return buildTable([...rows].map(([key, entries]) => [key, entries.map((entry) => encodeEntry(key, entry))]));
}

function coreTable(pack: Pack, known: Lemmas, core: CoreEntry[], translator: Translator): Table {
    const rows = new Map<string, Reading[]>();
    for (const gloss of core) {
        const entry = writtenEntry(gloss, known.get(tableKey(gloss.lemma, pack.lang)) ?? [], translator);
        entry.rank ??= listedReadings(pack, gloss.forms[0])[0]?.entry.rank ?? null;
        entry.meaning ??= entriesAt(pack, tableKey(gloss.lemma, pack.lang))[0]?.meaning ?? null;
        for (const form of new Set(gloss.forms)) {
            const row = rows.get(form) ?? [];
            rows.set(form, [...row, { entry, weight: NEXT_READING ** row.length }]);
        }
    }
    // People leave apostrophes out: `youre` is you're, unless it is a common word itself.
    for (const [form, row] of [...rows].filter(([each]) => /.'./.test(each))) {
        const bare = form.replace(/'/g, '');
        const listed: Reading | undefined = listedReadings(pack, bare)[0];
        if (!rows.has(bare) && !(listed?.entry.meaning && rarity(listed.entry) < COMMON_RANK)) {
            rows.set(bare, row);
        }
    }
    return buildTable(
        [...rows].map(([form, written]): [string, Item[]] => {
            const open = written.some(({ entry }) => OPEN_CLASSES.includes(entry.pos));
            const others = listedReadings(pack, form)
                .filter(({ entry }) => open && entry.meaning && OPEN_CLASSES.includes(entry.pos))
                .filter(({ entry }) => !written.some((reading) => sameClass(reading.entry, entry)))
                .map(({ entry, weight }) => ({ entry, weight: weight * UNWRITTEN_READING }));
            const readings = [...written, ...others];
            return [form, readings.map(({ entry, weight }) => [...encodeEntry(form, entry), encodeWeight(weight)])];
        }),
    );
}

export function buildPack(lang: Language, native: Language): Pack {
    const compiled = readCompiled(lang);
    const senses = loadSenses();
    const { core, glosses, expressions } = loadWritten(lang, senses);
    const translator = createTranslator(lang, native, senses);
    const known = readLemmas(compiled, native);
    const { credits, forms, plain, endings, roots } = compiled;
    const vocable = senses.get('la.intj')?.words[native] ?? null;
    const lemmas = lemmaTable(lang, forms, known, glosses, translator);
    const tables = { core: NOT_YET, forms, plain, endings, lemmas, roots, expressions: NOT_YET };
    const pack: Pack = { lang, native, version: '', credits, vocable, ...tables };
    pack.core = coreTable(pack, known, core, translator);
    pack.forms = formsWithHeadwords({ ...pack, core: NOT_YET }, glosses);
    pack.expressions = expressionTable(pack, [...expressions, ...unhyphenated(glosses)], translator);
    return { ...pack, version: sha256(encodePack(pack)).slice(0, 12) };
}
