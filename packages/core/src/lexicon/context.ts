// Chooses among each word's readings by its neighbours and its capitals.
import type { Language } from '../language';
import type { PartOfSpeech } from '../song/schema';
import type { Grammar } from './grammar';
import type { Reading } from './tables';
import type { Entry } from './types';

export interface Candidate {
    surface: string;
    form: string;
    capitalised: boolean;
    /** Punctuation, or the start of the line, comes before it. */
    opensClause: boolean;
    /** Any word would take a capital here. */
    opensSentence: boolean;
    /** A hyphen ties it to the word before. */
    attached: boolean;
    readings: Reading[];
}

type Odds = Partial<Record<PartOfSpeech, number>>;

/** How much likelier than usual a part of speech is after another. */
const AFTER: Partial<Record<PartOfSpeech, Odds>> = {
    DET: {
        NOUN: 3,
        PROPN: 1.5,
        ADJ: 2.5,
        NUM: 1.5,
        VERB: 0.08,
        AUX: 0.05,
        ADV: 0.4,
        ADP: 0.15,
        PRON: 0.3,
        DET: 0.3,
        CCONJ: 0.1,
        SCONJ: 0.1,
    },
    ADP: {
        DET: 2.5,
        NOUN: 1.8,
        PROPN: 2,
        NUM: 2,
        PRON: 1.2,
        ADJ: 1.3,
        VERB: 0.15,
        AUX: 0.1,
        ADV: 0.4,
        ADP: 0.3,
        CCONJ: 0.1,
    },
    PRON: { VERB: 2.5, AUX: 2.5, NOUN: 0.4, ADJ: 0.5, ADV: 1.2 },
    AUX: { VERB: 2, ADJ: 1.6, ADV: 1.8, NOUN: 0.5, PRON: 1.3, ADP: 0.7 },
    VERB: { VERB: 0.5, AUX: 0.4, DET: 1.8, ADP: 1.6, ADV: 1.4, PRON: 1.3, NOUN: 0.8, ADJ: 0.8 },
    ADJ: { NOUN: 2.8, VERB: 0.4, AUX: 0.5, ADV: 0.4, DET: 0.3, PRON: 0.4 },
    NOUN: { NOUN: 0.6, ADJ: 0.5, ADP: 1.7, DET: 0.5, AUX: 1.3, CCONJ: 1.6 },
    ADV: { ADJ: 1.6, VERB: 1.6, ADV: 1.4, NOUN: 0.35 },
    PART: { VERB: 3, AUX: 2, NOUN: 0.4 },
    NUM: { NOUN: 2.5, VERB: 0.3, ADV: 0.5 },
    SCONJ: { PRON: 2.5, DET: 1.5, NOUN: 0.7 },
    PROPN: { PROPN: 3, NOUN: 0.5, ADJ: 0.5 },
};
const AT_END: Odds = { DET: 0.1, ADP: 0.3, CCONJ: 0.2, SCONJ: 0.2, NOUN: 1.5, ADJ: 0.7 };
const AFTER_VERB_CUE = 4;
/** In Portuguese `diz-se` the second word is no conjunction. */
const ATTACHED_PRONOUN = 20;
const BARE_NOUN = 0.35;
/** Readings' weights are estimates, and surer than they should be. */
const EVENNESS = 0.75;

function afterOdds(grammar: Grammar, before: PartOfSpeech, pos: PartOfSpeech, form: string): number {
    if (before === 'DET' && grammar.afterArticle.has(form)) {
        return 3;
    }
    if (grammar.adjectiveLast) {
        if (pos === 'ADJ' && (before === 'NOUN' || before === 'DET' || before === 'ADP')) {
            return before === 'NOUN' ? 2.2 : 0.6;
        }
        if (before === 'ADJ' && pos === 'NOUN') {
            return 0.9;
        }
    }
    if (grammar.prepositionTakesVerb && before === 'ADP' && pos === 'VERB') {
        return 0.6;
    }
    if (grammar.markerMeetsVerb && before === 'PART' && (pos === 'PRON' || pos === 'DET')) {
        return 0.2;
    }
    return AFTER[before]?.[pos] ?? 1;
}

/** The writer uses capitals, and not on every word. */
export function isCased(words: Candidate[]): boolean {
    return words.some((word) => word.capitalised) && words.some((word) => !word.capitalised);
}

function capitalOdds(lang: Language, word: Candidate, { lemma, pos }: Entry, cased: boolean): number {
    if (!cased || (word.capitalised && word.opensSentence)) {
        return pos === 'PROPN' ? 0.2 : 1;
    }
    if (pos === 'PROPN') {
        return word.capitalised ? 10 : 0.02;
    }
    if (lang === 'de' && pos === 'NOUN') {
        return word.capitalised ? 200 : 0.01;
    }
    if ((lang === 'da' && lemma === 'I') || (lang === 'de' && lemma === 'Sie')) {
        return word.capitalised ? 10 : 0.1;
    }
    return 1;
}

interface Path {
    entry: Entry;
    score: number;
    before: Path | null;
}

/** The likeliest sequence of readings (Viterbi). */
export function chooseReadings(words: Candidate[], lang: Language, grammar: Grammar, cased: boolean): Entry[] {
    let paths: Path[] = [];
    words.forEach((word, index) => {
        const cued = !word.opensClause && grammar.beforeVerb.has(words[index - 1].form);
        const closes = words[index + 1]?.opensClause ?? true;
        const previous = paths;
        paths = word.readings.map(({ entry, weight }) => {
            const { pos } = entry;
            let before: Path | null = null;
            let best = 0;
            for (const path of previous) {
                const score =
                    path.score + (word.opensClause ? 0 : Math.log(afterOdds(grammar, path.entry.pos, pos, word.form)));
                if (before === null || score > best) {
                    before = path;
                    best = score;
                }
            }
            const odds =
                capitalOdds(lang, word, entry, cased) *
                (cued && (pos === 'VERB' || pos === 'AUX') ? AFTER_VERB_CUE : 1) *
                (word.attached && lang === 'pt' && pos === 'PRON' ? ATTACHED_PRONOUN : 1) *
                (closes ? (AT_END[pos] ?? 1) : 1) *
                (word.opensClause && !closes && grammar.articles && pos === 'NOUN' ? BARE_NOUN : 1);
            return { entry, before, score: best + Math.log(weight ** EVENNESS * odds) };
        });
    });
    const entries: Entry[] = [];
    let path = paths.reduce<Path | null>((best, each) => (best && best.score >= each.score ? best : each), null);
    for (; path; path = path.before) {
        entries.push(path.entry);
    }
    return entries.reverse();
}
