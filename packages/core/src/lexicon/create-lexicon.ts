// Word lookup over a pack: the same code in the app, on the server and in the tools.
import { foldForm, normalise } from '../text/fold';
import { tokenise } from '../text/tokenise';
import { type Candidate, chooseReadings } from './context';
import { type Grammar, grammarOf } from './grammar';
import { type Pack, tableKey } from './pack';
import { contractedReadings, readingsOf } from './readings';
import { withRelatedMeaning } from './related';
import { entriesAt, entryAs, listedReadings, type Reading } from './tables';
import type { Entry, Lexicon, Word } from './types';

const MOST_REMEMBERED = 20_000;
const CLAUSE_BREAK = /[,;:.!?…()–—¿¡]/;
const SENTENCE_BREAK = /[:.!?…("“„«¿¡–—]/;

/** `rufe … an` opens anrufen from either word: a particle that ends its clause joins the verb before it. */
function joinSeparableVerbs(pack: Pack, grammar: Grammar, words: Candidate[], entries: Entry[]): void {
    let verb = -1;
    words.forEach(({ form, opensClause }, index) => {
        verb = opensClause ? -1 : verb;
        const closes = (words[index + 1]?.opensClause ?? true) || entries[index + 1].pos === 'CCONJ';
        if (verb >= 0 && closes && grammar.particles.has(form)) {
            const joined = entryAs(entriesAt(pack, form + entries[verb].lemma), 'VERB');
            if (joined?.meaning) {
                entries[verb] = entries[index] = joined;
            }
        } else if (entries[index].pos === 'VERB') {
            verb = index;
        }
    });
}

export function createLexicon(pack: Pack): Lexicon {
    const { lang, native } = pack;
    const grammar = grammarOf(lang);
    const remembered = new Map<string, Reading[]>();

    function isEntry(form: string): boolean {
        const listed = listedReadings(pack, form);
        if (form.includes('-') || /'./.test(form)) {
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

    function lookUpLine(line: string): Word[] {
        const tokens = tokenise(line, lang, isEntry);
        const words = tokens.map(({ surface, offset }, index): Candidate => {
            const before = tokens[index - 1];
            const gap = before ? line.slice(before.offset + before.surface.length, offset) : '.';
            const form = foldForm(surface, lang);
            const clipped = /['’]/.test(line.charAt(offset + surface.length)) && !/['‘’]/.test(gap);
            const contracted = clipped ? contractedReadings(pack, grammar, `${form}'`) : [];
            const readings = read(form);
            return {
                form,
                capitalised: surface[0] !== surface[0].toLowerCase(),
                opensClause: gap !== ' ' && CLAUSE_BREAK.test(gap),
                opensSentence: gap !== ' ' && SENTENCE_BREAK.test(gap),
                readings:
                    contracted.length > 0 &&
                    (readings[0].entry.rank ?? Infinity) > (contracted[0].entry.rank ?? Infinity) * 4
                        ? contracted
                        : readings,
            };
        });
        const entries = chooseReadings(words, lang, grammar);
        if (grammar.particles.size > 0) {
            joinSeparableVerbs(pack, grammar, words, entries);
        }
        return tokens.map(({ surface, offset }, index) => {
            const { lemma, pos, rank, meaning, meaningKind } = entries[index];
            return { surface, offset, lemma, pos, rank, meaning, meaningKind };
        });
    }

    function lookUpLemma(lemma: string): Entry | null {
        const entries = entriesAt(pack, tableKey(lemma, lang));
        const text = normalise(lemma, lang);
        const entry: Entry | undefined = entries.find((each) => each.lemma === text) ?? entries[0];
        return entry ? withRelatedMeaning(pack, grammar, entry) : null;
    }

    return { lang, native, lookUpLine, lookUpLemma };
}
