// Lists what each form may be a form of: by the written core, by the form table, by rule, or by guess.
import type { Language } from '@song/core/language';
import { grammarOf, hostsOf } from '@song/core/lexicon/grammar';
import { applyEdit, tableKey } from '@song/core/lexicon/pack';
import { broadClass } from '@song/core/lexicon/tables';
import type { CoreEntry } from '@song/core/lexicon/written';
import type { PartOfSpeech } from '@song/core/song/schema';
import { withoutAccents } from '@song/core/text/fold';

import { endingEdit, type Example, inflectionsFor, learnEndings } from './endings';
import { type Inventory, type Lemma, OPEN_CLASSES } from './lemmas';
import { add, ensure, ranked } from './sources';

export interface Analysis {
    lemma: Lemma;
    /** How far its source is believed, where the form table is 1. */
    trust: number;
    /** A source lists the form under this lemma. */
    listed: boolean;
    /** The share of the form's uses that it takes, once estimated. */
    share: number;
}

export interface Form {
    text: string;
    frequency: number;
    analyses: Analysis[];
}

const TRUST = {
    core: 30,
    table: 1,
    headword: 0.7,
    host: 0.5,
    writtenRule: 0.6,
    rule: 0.25,
    compound: 0.2,
    guess: 0.03,
};
const FEWEST_RULE_USES = 5;
const MOST_RULES = 16;
/** A lemma with this many forms is no mere form of a word of another class. */
const OWN_PARADIGM = 6;
/** In these, the form table strips derivations too, so a longer headword that fits is the better lemma. */
const OVER_STEMMED: Language[] = ['tr', 'id'];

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
        const edit = endingEdit(form, lemma);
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

/**
 * Dictionaries and the form table both list some inflected forms as headwords. One that is also a form of a
 * better attested lemma is doubted, most of all in the same part of speech.
 */
function doubt({ lemma }: Analysis, text: string, all: Analysis[]): number {
    if (lemma.key !== text || lemma.source === 'written' || lemma.pos === 'PROPN') {
        return 1;
    }
    const own = lemma.source === 'dictionary' ? lemma.support : 0.25;
    const doubts = all
        .filter((rival) => rival.lemma.key !== text && ['written', 'dictionary'].includes(rival.lemma.source))
        .map((rival) => {
            const ratio = own / Math.min(8, rival.lemma.support);
            const same = broadClass(rival.lemma.pos) === broadClass(lemma.pos);
            return Math.max(
                rival.listed ? 0.02 : 0.1,
                same ? ratio * (rival.listed ? 0.2 : 0.7) : lemma.forms >= OWN_PARADIGM ? 1 : ratio * 2.5,
            );
        });
    return Math.min(1, ...doubts);
}

export function analyseForms(
    frequencies: Map<string, number>,
    attested: Map<string, Lemma[]>,
    inventory: Inventory,
    core: CoreEntry[],
    lang: Language,
): Form[] {
    const grammar = grammarOf(lang);
    const examples = examplesOf(attested, frequencies);
    const rules = learnRules(examples);
    const endings = learnEndings(examples.filter(({ weight }, index) => weight === 1 || index % 3 === 0));
    const written = new Map<string, Lemma[]>();
    for (const { lemma, pos, forms } of core) {
        const registered = inventory.register(lemma, pos, 'written', 0);
        forms.forEach((form) => ensure(written, tableKey(form, lang), () => []).push(registered));
    }
    const byPlainKey = new Map<string, Lemma[]>();
    inventory.byKey.forEach((lemmas, key) => ensure(byPlainKey, withoutAccents(key), () => []).push(...lemmas));
    const guesses = new Map<string, Lemma>();
    const commonest = new Map<string, number>();

    function guessed(key: string, pos: PartOfSpeech): Lemma {
        const text = lang === 'de' && pos === 'NOUN' ? key[0].toUpperCase() + key.slice(1) : key;
        const known = inventory.byKey.get(key)?.find((lemma) => lemma.pos === pos);
        return (
            known ??
            ensure(guesses, `${pos} ${key}`, (): Lemma => ({
                key,
                text,
                pos,
                source: 'guess',
                support: 1,
                forms: 0,
                frequency: 0,
            }))
        );
    }

    function* byRule(text: string): Generator<[Lemma, number]> {
        const plain = withoutAccents(text);
        const stem = Math.max(
            0,
            ...(attested.get(text) ?? []).map(({ key }) => text.length - endingEdit(text, key).cut),
        );
        for (let cut = 0; cut < text.length - 1; cut++) {
            for (const [added, pos] of rules.get(text.slice(-cut - 1)) ?? []) {
                const key = applyEdit(text, { cut, add: added });
                const exact = inventory.byKey.get(key)?.find((each) => each.pos === pos);
                const loose = !exact && (plain !== text || lang === 'hu' || lang === 'pl');
                const lemma = loose ? byPlainKey.get(withoutAccents(key))?.find((each) => each.pos === pos) : exact;
                if (lemma) {
                    const longer =
                        OVER_STEMMED.includes(lang) && lemma.source === 'written' && text.length - cut > stem;
                    const trust = longer ? 4 : lemma.source === 'written' ? TRUST.writtenRule : TRUST.rule;
                    yield [lemma, exact || lang === 'el' ? trust : trust / 4];
                }
            }
        }
    }

    /** A compound inflects as its last part does. */
    function* byGuess(text: string): Generator<[Lemma, number]> {
        for (let at = 3; grammar.links.length > 0 && at < text.length - 3; at++) {
            const heads = (attested.get(text.slice(at)) ?? []).filter(
                ({ source, pos }) => source !== 'form table' && OPEN_CLASSES.includes(pos),
            );
            const front = text.slice(0, at);
            if (
                grammar.links.some(
                    ([link]) => front.endsWith(link) && frequencies.has(front.slice(0, at - link.length)),
                )
            ) {
                yield* heads.map(({ key, pos }): [Lemma, number] => [guessed(front + key, pos), TRUST.compound]);
            }
        }
        for (const inflection of text.length > 3 ? inflectionsFor(endings, text).slice(0, 4) : []) {
            if (text.length - inflection.cut > 2) {
                yield [
                    guessed(applyEdit(text, inflection), inflection.pos),
                    TRUST.guess * Math.sqrt(inflection.weight),
                ];
            }
        }
    }

    function analyse(text: string, frequency: number): Analysis[] {
        const found = new Map<Lemma, Analysis>();
        const offer = (lemma: Lemma, trust: number, listed = true) =>
            ensure(found, lemma, () => ({ lemma, trust, listed, share: 0 }));
        const twin = ensure(commonest, withoutAccents(text), () => frequency);
        written.get(text)?.forEach((lemma, place) => offer(lemma, TRUST.core * 0.3 ** place));
        if (found.size > 0 && ![...found.keys()].some(({ pos }) => OPEN_CLASSES.includes(pos) && pos !== 'ADV')) {
            return [...found.values()];
        }
        attested.get(text)?.forEach((lemma) => offer(lemma, TRUST.table));
        inventory.byKey.get(text)?.forEach((lemma) => offer(lemma, lemma.source === 'written' ? 2 : TRUST.headword));
        // Lookup reads an unlisted contraction by its parts. In Ukrainian the apostrophe is a letter.
        if (found.size === 0 && text.includes("'") && lang !== 'uk') {
            return [];
        }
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
        for (const [lemma, trust] of [...byRule(text), ...(found.size === 0 ? byGuess(text) : [])]) {
            offer(lemma, trust, false);
        }
        const all = [...found.values()];
        return all.map((analysis) => ({ ...analysis, trust: analysis.trust * doubt(analysis, text, all) }));
    }

    return [...frequencies]
        .map(([text, frequency]) => ({ text, frequency, analyses: analyse(text, frequency) }))
        .filter(({ analyses }) => analyses.length > 0);
}
