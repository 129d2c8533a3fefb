// Lists what each form may be a form of: by the written core, by the form table, by rule, or by guess.
import type { Language } from '@song/core/language';
import { grammarOf, hostsOf } from '@song/core/lexicon/grammar';
import { applyEdit, editBetween, tableKey } from '@song/core/lexicon/pack';
import type { CoreEntry } from '@song/core/lexicon/written';
import type { PartOfSpeech } from '@song/core/song/schema';
import { withoutAccents } from '@song/core/text/fold';

import { type Example, inflectionsFor, learnEndings } from './endings';
import { type Inventory, type Lemma, OPEN_CLASSES } from './lemmas';
import { add, ensure, ranked, readFormTable } from './sources';

export interface Analysis {
    lemma: Lemma;
    /** How far its source is believed, where the form table is 1. */
    trust: number;
    /** The share of the form's uses that it takes, once estimated. */
    share: number;
}

export interface Form {
    text: string;
    frequency: number;
    analyses: Analysis[];
}

const TRUST = { core: 30, table: 1, headword: 0.6, host: 0.5, rule: 0.25, guess: 0.1 };
const FEWEST_RULE_USES = 5;
const MOST_RULES = 14;

/** The form table cites Turkish verbs by their stem, where dictionaries give the infinitive. */
function citations(lang: Language, text: string, inventory: Inventory, infinitives: Map<string, string>): Lemma[] {
    const infinitive = lang === 'tr' ? infinitives.get(text) : undefined;
    if (!infinitive) {
        return inventory.named(text);
    }
    const others = (inventory.byKey.get(text) ?? []).filter(({ pos }) => pos !== 'VERB' && pos !== 'PROPN');
    return [inventory.register(infinitive, 'VERB', 'form table', 1), ...others];
}

/** The form table's lemmas for each form that passes the test. */
export function readAttested(lang: Language, inventory: Inventory, wanted: (form: string, lemma: string) => boolean) {
    const pairs: [string, string][] = [];
    const infinitives = new Map<string, string>();
    for (const [spelled, lemma] of readFormTable(lang)) {
        const form = tableKey(spelled, lang);
        if (
            lang === 'tr' &&
            form.startsWith(lemma) &&
            /^m[ae](k|kt[ae]|dan|den|dı|di)$/.test(form.slice(lemma.length))
        ) {
            infinitives.set(lemma, `${form.slice(0, lemma.length + 2)}k`);
        }
        if (wanted(form, lemma)) {
            pairs.push([form, lemma]);
        }
    }
    const cited = new Map<string, Lemma[]>();
    const attested = new Map<string, Lemma[]>();
    for (const [form, text] of pairs) {
        const lemmas = ensure(cited, text, () => citations(lang, text, inventory, infinitives));
        const earlier = attested.get(form);
        attested.set(form, earlier ? [...new Set([...earlier, ...lemmas])] : lemmas);
    }
    return attested;
}

function examplesOf(attested: Map<string, Lemma[]>, frequencies: Map<string, number>): Example[] {
    return [...attested].flatMap(([form, lemmas]) => {
        const sum = lemmas.reduce((total, { support }) => total + support, 0);
        const weight = frequencies.has(form) ? 1 : 0.3;
        const sure = lemmas.filter(({ support, pos }) => support / sum > 0.75 && OPEN_CLASSES.includes(pos));
        return sure.map(({ key, pos }) => ({ form, lemma: key, pos, weight }));
    });
}

/** By the ending that a rule removes, and the letter before it: the endings that it puts back. */
function learnRules(examples: Example[]): Map<string, [added: string, pos: PartOfSpeech][]> {
    const counts = new Map<string, Map<string, number>>();
    for (const { form, lemma, pos, weight } of examples) {
        const edit = editBetween(form, lemma);
        if (edit.cut < form.length - 1 && form !== lemma) {
            add(
                ensure(counts, form.slice(-edit.cut - 1), () => new Map()),
                `${edit.add} ${pos}`,
                weight,
            );
        }
    }
    return new Map(
        [...counts].map(([ending, rules]) => [
            ending,
            ranked(rules)
                .filter(([, uses]) => uses >= FEWEST_RULE_USES / Math.min(3, ending.length))
                .slice(0, MOST_RULES)
                .map(([rule]) => rule.split(' ') as [string, PartOfSpeech]),
        ]),
    );
}

export function analyseForms(
    frequencies: Map<string, number>,
    attested: Map<string, Lemma[]>,
    inventory: Inventory,
    core: CoreEntry[],
    lang: Language,
): Form[] {
    const examples = examplesOf(attested, frequencies);
    const rules = learnRules(examples);
    const endings = learnEndings(examples.filter(({ weight }, index) => weight === 1 || index % 3 === 0));
    const written = new Map<string, Lemma[]>();
    for (const { lemma, pos, forms } of core) {
        forms.forEach((form) =>
            ensure(written, tableKey(form, lang), () => []).push(inventory.register(lemma, pos, 'written', 0)),
        );
    }
    const grammar = grammarOf(lang);
    const guesses = new Map<string, Lemma>();
    const commonest = new Map<string, number>();

    return [...frequencies].flatMap(([text, frequency]) => {
        const found = new Map<Lemma, number>();
        const offer = (lemma: Lemma, trust: number) => found.set(lemma, found.get(lemma) ?? trust);
        const listed = written.get(text) ?? [];
        listed.forEach((lemma, place) => offer(lemma, TRUST.core * 0.3 ** place));
        const twin = ensure(commonest, withoutAccents(text), () => frequency);
        if (listed.length === 0 || listed.some(({ pos }) => OPEN_CLASSES.includes(pos) && pos !== 'ADV')) {
            attested.get(text)?.forEach((lemma) => offer(lemma, TRUST.table));
            inventory.byKey
                .get(text)
                ?.forEach((lemma) => offer(lemma, lemma.source === 'written' ? TRUST.table : TRUST.headword));
            // A rarer spelling of a common form, and unknown itself, is that form with its accents wrong.
            if (found.size === 0 && twin > 2 * frequency) {
                return [];
            }
            for (const host of found.size === 0 ? hostsOf(text, grammar) : []) {
                const lemmas = attested.get(host) ?? attested.get(withoutAccents(host)) ?? [];
                lemmas
                    .filter(({ pos }) => !grammar.verbClitics || pos === 'VERB')
                    .forEach((lemma) => offer(lemma, TRUST.host));
            }
            const unknown = found.size === 0;
            for (let cut = 0; cut < text.length - 1; cut++) {
                for (const [added, pos] of rules.get(text.slice(-cut - 1)) ?? []) {
                    const lemma = inventory.byKey
                        .get(applyEdit(text, { cut, add: added }))
                        ?.find((each) => each.pos === pos);
                    if (lemma) {
                        offer(lemma, TRUST.rule);
                    }
                }
            }
            for (const inflection of unknown && text.length > 3 ? inflectionsFor(endings, text).slice(0, 4) : []) {
                const { pos, weight } = inflection;
                const key = applyEdit(text, inflection);
                if (key.length > 2 && !inventory.byKey.get(key)?.some((lemma) => lemma.pos === pos)) {
                    const spelled = lang === 'de' && pos === 'NOUN' ? key[0].toUpperCase() + key.slice(1) : key;
                    const guess = ensure(guesses, `${pos} ${key}`, (): Lemma => ({
                        key,
                        text: spelled,
                        pos,
                        source: 'guess',
                        support: 1,
                        frequency: 0,
                    }));
                    offer(guess, TRUST.guess * Math.sqrt(weight));
                }
            }
        }
        const analyses = [...found].map(([lemma, trust]) => ({ lemma, trust, share: 0 }));
        return analyses.length > 0 ? [{ text, frequency, analyses }] : [];
    });
}
