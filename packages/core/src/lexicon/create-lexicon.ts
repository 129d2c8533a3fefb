// Word lookup over a pack: the same code in the app, on the server and in the tools.
import { foldForm, normalise } from '../text/fold';
import { tokenise } from '../text/tokenise';
import { type Candidate, chooseReadings, isCased } from './context';
import { explainExpressions } from './expressions';
import { grammarOf } from './grammar';
import { joinPhrasalVerbs, joinSeparableVerbs } from './joined';
import { asName } from './names';
import { type Pack, tableKey } from './pack';
import { contractedReadings, readingsOf } from './readings';
import { rarity, withRelatedMeaning } from './related';
import { rootOf } from './roots';
import { readPossessives, readRelatives } from './small-words';
import { entriesAt, listedReadings, type Reading } from './tables';
import type { Entry, Lexicon, Word } from './types';

const MOST_REMEMBERED = 20_000;
const APOSTROPHE = /['‘’]/;
const CLAUSE_BREAK = /[,;:.!?…()–—¿¡]/;
const SENTENCE_BREAK = /[:.!?…("“„«¿¡–—]/;

export function createLexicon(pack: Pack): Lexicon {
    const { lang, native } = pack;
    const grammar = grammarOf(lang);
    const remembered = new Map<string, Reading[]>();
    const borrowed = new WeakMap<Entry, Entry>();

    function isEntry(form: string): boolean {
        const listed = listedReadings(pack, form);
        if (/[-,]|'./.test(form)) {
            return listed.some(({ entry }) => entry.meaning !== null);
        }
        return listed.length > 0;
    }

    function read(form: string): Reading[] {
        let readings = remembered.get(form);
        if (!readings) {
            if (remembered.size >= MOST_REMEMBERED) {
                remembered.clear();
            }
            readings = readingsOf(pack, grammar, form);
            remembered.set(form, readings);
        }
        return readings;
    }

    /** An apostrophe after a word marks a dropped sound, if the full word is far commoner than the bare one. */
    function readClipped(form: string): Reading[] {
        const [plain, contracted] = [read(form), contractedReadings(pack, grammar, `${form}'`)];
        return contracted.length > 0 && rarity(contracted[0].entry) * 4 < rarity(plain[0].entry) ? contracted : plain;
    }

    function explain(entry: Entry): Entry {
        if (entry.meaning === null && !borrowed.has(entry)) {
            borrowed.set(entry, withRelatedMeaning(pack, grammar, entry));
        }
        return borrowed.get(entry) ?? entry;
    }

    function lookUpLine(line: string): Word[] {
        const tokens = tokenise(line, lang, isEntry);
        const words = tokens.map(({ surface, offset }, index): Candidate => {
            const before = index > 0 ? tokens[index - 1] : null;
            const gap = before ? line.slice(before.offset + before.surface.length, offset) : '.';
            const form = foldForm(surface, lang);
            const clipped = APOSTROPHE.test(line.charAt(offset + surface.length)) && !APOSTROPHE.test(gap);
            return {
                surface,
                form,
                capitalised: surface[0] !== form[0] && surface[0] !== surface[0].toLowerCase(),
                opensClause: gap !== ' ' && CLAUSE_BREAK.test(gap),
                opensSentence: gap !== ' ' && SENTENCE_BREAK.test(gap),
                attached: gap === '-',
                readings: clipped ? readClipped(form) : read(form),
            };
        });
        const cased = isCased(words);
        const entries = chooseReadings(words, lang, grammar, cased);
        readRelatives(grammar, words, entries);
        readPossessives(grammar, words, entries);
        if (grammar.particles.size > 0) {
            joinSeparableVerbs(pack, grammar, words, entries);
        }
        joinPhrasalVerbs(pack, grammar, words, entries);
        const explained = entries.map((entry, index) => asName(explain(entry), words[index], lang, cased));
        explainExpressions(pack, grammar, words, explained);
        return tokens.map(({ surface, offset }, index) => {
            const { lemma, pos, rank, meaning, meaningKind } = explained[index];
            return { surface, offset, lemma, pos, rank, meaning, meaningKind };
        });
    }

    function lookUpLemma(lemma: string): Entry | null {
        const entries = entriesAt(pack, tableKey(lemma, lang));
        const text = normalise(lemma, lang);
        const entry: Entry | undefined = entries.find((each) => each.lemma === text) ?? entries[0];
        return entry ? withRelatedMeaning(pack, grammar, entry) : null;
    }

    return { lang, native, lookUpLine, lookUpLemma, rootOf: (entry) => rootOf(pack, entry) };
}
