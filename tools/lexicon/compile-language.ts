// Compiles one language's tables from its headwords, its form table and its frequencies.
import { type Language, LANGUAGES } from '@song/core/language';
import { LEXICON_CREDITS } from '@song/core/lexicon/credits';
import { applyEdit, editBetween, encodeEntry, encodeInflection, tableKey } from '@song/core/lexicon/pack';
import { writeTable, type Item } from '@song/core/lexicon/sorted-table';
import type { CoreEntry } from '@song/core/lexicon/written';
import { withoutAccents } from '@song/core/text/fold';

import type { CompiledFile } from '../../apps/server/src/lexicon/compiled';
import { loadSenses } from '../../apps/server/src/lexicon/content';
import { englishKey } from '../../apps/server/src/lexicon/pivot';
import { loadWritten } from '../../apps/server/src/lexicon/written';
import { analyseForms, type Form } from './analyses';
import { readAttested } from './attested';
import { type Endings, inflectionsFor, learnEndings } from './endings';
import { estimateShares } from './estimate';
import type { Headword } from './headwords';
import { createInventory, type Lemma, OPEN_CLASSES } from './lemmas';
import { add, ensure, ranked, readFormTable, readFrequencies } from './sources';

/** What keeps a pair's pack under 3 MB. */
const MOST = {
    forms: 130_000,
    rare: 25_000,
    plain: 25_000,
    lemmas: 55_000,
    translated: 14_000,
    paradigms: 12_000,
};
const LEAST_SHARE = 0.01;
/** A guessed lemma is kept only if it is this common. */
const LEAST_GUESS_FREQUENCY = 4e-7;

/** wordfreq writes ß as ss, and elided words without their apostrophe. */
function respell(frequencies: Map<string, number>, known: Set<string>, core: CoreEntry[]): Map<string, number> {
    const written = new Set(core.flatMap(({ forms }) => forms));
    const sharp = new Map(
        [...known, ...written].filter((form) => form.includes('ß')).map((form) => [form.replace(/ß/g, 'ss'), form]),
    );
    const spelled = new Map<string, number>();
    for (const [form, frequency] of frequencies) {
        const elided = !written.has(form) && written.has(`${form}'`) ? `${form}'` : form;
        const spellings = sharp.has(form) ? [sharp.get(form) ?? form, ...(known.has(form) ? [form] : [])] : [elided];
        spellings.forEach((spelling, place) =>
            add(spelled, spelling, place === 0 || written.has(spelling) ? frequency : frequency / 10),
        );
    }
    return spelled;
}

function chooseLemmas(all: Lemma[]): Lemma[] {
    const worth = ({ frequency, headword, support }: Lemma) =>
        headword?.english.length ? 4 * frequency + 1e-8 * Math.min(support, 3) : frequency;
    const sums = new Map<string, number>();
    all.forEach(({ key, frequency }) => add(sums, key, frequency));
    return all
        .filter(
            (lemma) =>
                worth(lemma) > (lemma.source === 'guess' ? LEAST_GUESS_FREQUENCY : 0) || lemma.source === 'written',
        )
        .filter(({ source, frequency, key }) => source !== 'form table' || frequency > 0.05 * (sums.get(key) ?? 0))
        .sort((a, b) => worth(b) - worth(a))
        .slice(0, MOST.lemmas)
        .sort((a, b) => b.frequency - a.frequency);
}

function inflectionOf(form: string, { key, pos }: Lemma, weight: number): Item {
    return encodeInflection({ ...editBetween(form, key), pos, weight });
}

function formRows(forms: Form[], kept: Set<Lemma>): Map<string, Item[]> {
    const rows = new Map<string, Item[]>();
    for (const { text, analyses } of forms) {
        const likely = analyses
            .filter(({ share, listed, lemma }) => share >= LEAST_SHARE || (listed && kept.has(lemma) && share > 1e-3))
            .sort((a, b) => b.share - a.share)
            .slice(0, 4);
        if (rows.size < MOST.forms && (kept.has(likely[0].lemma) || likely[0].lemma.source !== 'guess')) {
            const usable = likely.filter(({ lemma }, place) => place === 0 || kept.has(lemma));
            rows.set(
                text,
                usable.map(({ lemma, share }) => inflectionOf(text, lemma, share / likely[0].share)),
            );
        }
    }
    return rows;
}

/** Forms too rare for the frequency list: short ones of common lemmas first, and sooner if no ending leads to them. */
function rareRows(attested: Map<string, Lemma[]>, rows: Map<string, Item[]>, endings: Endings): [string, Item[]][] {
    return [...attested]
        .filter(([form]) => !rows.has(form))
        .map(([form, lemmas]) => ({ form, lemma: lemmas.reduce((a, b) => (b.frequency > a.frequency ? b : a)) }))
        .filter(({ form, lemma }) => form !== lemma.key && lemma.frequency > 1e-8 && lemma.source !== 'form table')
        .map(({ form, lemma }) => {
            const regular = inflectionsFor(endings, form).some((each) => applyEdit(form, each) === lemma.key);
            return {
                form,
                lemma,
                worth: Math.sqrt(lemma.frequency) / (regular ? 5 : 1) / 1.6 ** (form.length - lemma.key.length),
            };
        })
        .sort((a, b) => b.worth - a.worth)
        .slice(0, MOST.forms + MOST.rare - rows.size)
        .map(({ form, lemma }) => [form, [inflectionOf(form, lemma, 1)]]);
}

function plainTable(forms: Iterable<string>): string {
    const plain = new Map<string, Item[]>();
    for (const form of forms) {
        const key = withoutAccents(form);
        if (key !== form && plain.size < MOST.plain && !plain.has(key)) {
            plain.set(key, [[form]]);
        }
    }
    return writeTable(plain);
}

function lemmaTables(lang: Language, lemmas: Lemma[]): Pick<CompiledFile, 'lemmas' | 'direct'> {
    const sums = new Map<string, number>();
    lemmas
        .filter(({ pos, frequency }) => pos !== 'PROPN' && frequency > 1e-9)
        .forEach(({ text, frequency }) => add(sums, text, frequency));
    const ranks = new Map(ranked(sums).map(([text], place) => [text, place + 1]));
    const translated = new Set(lemmas.slice(0, MOST.translated));
    const byKey = new Map<string, Lemma[]>();
    lemmas.forEach((lemma) => ensure(byKey, lemma.key, () => []).push(lemma));
    const rows = [...byKey].sort(([a], [b]) => (a < b ? -1 : 1));
    const item = ({ key, text, pos, headword }: Lemma): Item => [
        ...encodeEntry(key, {
            lemma: text,
            pos,
            rank: ranks.get(text) ?? null,
            meaning: headword?.english.join('; ') ?? null,
            meaningKind: headword?.stated ? 'exact' : 'approximate',
        }),
        senseKey(headword?.senses[0]?.[0]),
    ];
    const column = (native: Language) =>
        rows
            .flatMap(([, row]) =>
                row.map((lemma) => (translated.has(lemma) ? (lemma.headword?.direct[native] ?? '') : '')),
            )
            .join('\n');
    const columns = LANGUAGES.filter((native) => native !== lang).map((native) => [native, column(native)]);
    return {
        lemmas: writeTable(rows.map(([key, row]) => [key, row.map(item)])),
        direct: Object.fromEntries(columns.filter(([, text]) => text.trim() !== '')),
    };
}

function senseKey(sense?: string): string {
    return sense ? sense.slice(-1) + parseInt(sense, 10).toString(36) : '';
}

/** For each sense and each English word, the commonest word that chiefly means it. */
function nativeTables(lemmas: Lemma[]): Pick<CompiledFile, 'bySense' | 'byEnglish'> {
    const bySense = new Map<string, Map<string, number>>();
    const byEnglish = new Map<string, Map<string, number>>();
    for (const { text, pos, frequency, headword } of lemmas.slice(0, 30_000)) {
        const merit =
            (frequency + 1e-8) ** 0.25 * (headword?.stated ? 1 : 0.6) * Math.min(3, headword?.support ?? 0) ** 0.3;
        headword?.senses
            .filter(([, share]) => share > 0.2)
            .forEach(([sense, share]) =>
                add(
                    ensure(bySense, senseKey(sense), () => new Map()),
                    text,
                    merit * share,
                ),
            );
        headword?.english.forEach((word, place) =>
            add(
                ensure(byEnglish, englishKey(pos, word), () => new Map()),
                text,
                merit / (1 + place),
            ),
        );
    }
    const table = (votes: typeof bySense) =>
        writeTable([...votes].map(([key, words]) => [key, [[ranked(words)[0][0]]]]));
    return { bySense: table(bySense), byEnglish: table(byEnglish) };
}

/** The Indonesian form table takes each word back to its root. */
function rootTable(lang: Language): string {
    const roots = new Map([...readFormTable(lang)].map(([form, root]) => [tableKey(form, lang), tableKey(root, lang)]));
    return writeTable([...roots].filter(([form, root]) => form !== root).map(([form, root]) => [form, [[root]]]));
}

export function compileLanguage(lang: Language, headwords: Headword[]): CompiledFile {
    const { core, glosses } = loadWritten(lang, loadSenses());
    const inventory = createInventory(lang, headwords, glosses);
    const counted = readFrequencies(lang, 1.5 * MOST.forms);
    const common = new Set([...counted.keys()].slice(0, 2 * MOST.paradigms));
    const fewForms = counted.size < MOST.forms;
    const attested = readAttested(
        lang,
        inventory,
        (form, lemma) =>
            counted.has(form.replace(/ß/g, 'ss')) ||
            form === lemma ||
            (fewForms ? counted : common).has(tableKey(lemma, lang)),
    );
    const frequencies = respell(counted, new Set([...attested.keys(), ...inventory.byKey.keys()]), core);
    const forms = analyseForms(frequencies, attested, inventory, core, lang);
    estimateShares(forms, inventory);

    const guessed = forms.flatMap(({ analyses }) => analyses.map(({ lemma }) => lemma));
    const lemmas = chooseLemmas([...new Set([...[...inventory.byKey.values()].flat(), ...guessed])]);
    const examples = forms
        .slice(500)
        .flatMap(({ text, analyses }) =>
            analyses
                .filter(
                    ({ lemma, share }) => share > 0.2 && lemma.source !== 'guess' && OPEN_CLASSES.includes(lemma.pos),
                )
                .map(({ lemma, share }) => ({ form: text, lemma: lemma.key, pos: lemma.pos, weight: share })),
        );
    const uncounted = [...(fewForms ? attested : [])].filter(
        ([form, of]) => !frequencies.has(form) && of.some(({ pos }) => OPEN_CLASSES.includes(pos)),
    );
    for (const [form, of] of uncounted) {
        const { key, pos } = of.reduce((a, b) =>
            b.frequency + b.support * 1e-12 > a.frequency + a.support * 1e-12 ? b : a,
        );
        examples.push({ form, lemma: key, pos, weight: Math.min(0.5, (3 * forms.length) / uncounted.length) });
    }
    const endings = learnEndings(examples);
    const rows = formRows(forms, new Set(lemmas));
    return {
        credits: LEXICON_CREDITS,
        forms: writeTable([...rows, ...rareRows(attested, rows, endings)]),
        plain: plainTable(rows.keys()),
        endings: writeTable([...endings].map(([ending, inflections]) => [ending, inflections.map(encodeInflection)])),
        roots: lang === 'id' ? rootTable(lang) : '',
        ...lemmaTables(lang, lemmas),
        ...nativeTables(lang === 'en' ? [] : lemmas),
    };
}
