// Every way to read a form: as listed, as repaired, or as its ending suggests.
import type { PartOfSpeech } from '../song/schema';
import { withoutAccents } from '../text/fold';
import { type Grammar, hostsOf, swapEndings } from './grammar';
import { applyEdit, decodeInflection, type Inflection, type Pack, tableKey } from './pack';
import { prefixedVerb } from './prefixed';
import { rarity, splitCompound, withCompoundMeaning } from './related';
import { findItems } from './sorted-table';
import { withSuffixKept } from './suffixed';
import { bareEntry, entriesAt, entryAs, listedReadings, newEntry, type Reading } from './tables';
import type { Entry } from './types';

export const LONGEST_ENDING = 12;
const LONGEST_WORD = 40;
const SHORTEST_STEM = 2;
const MOST_GUESSES = 16;
const LEAST_TRUST = 0.02;
/** Each shorter ending that matches counts this much of the one before. */
const BACK_OFF = 0.3;
/** A form that is only a rare word as typed, and a common one with its accents, lost its accents. */
const RARE_RANK = 8000;
/** A word with no meaning is taken for a sung spelling only of a word this common. */
const COMMON_RANK = 1000;
const VOCABLE =
    /^(?:[aeiou]+h+|h+[aeiou]+h*|m{2,}h*|h+m+|o{2,}|w[oh]+a?h*|y[ea]+h+|([lndp]a+|h[aeo]|[ou]h|[лн][ая])\1+)+$/;

function firstFound(spellings: string[], find: (spelling: string) => Reading[]): Reading[] {
    for (const spelling of spellings) {
        const readings = find(spelling);
        if (readings.length > 0) {
            return readings;
        }
    }
    return [];
}

function isMeant(readings: Reading[]): boolean {
    return readings.some(({ entry }) => entry.meaning !== null);
}

function withAccents(pack: Pack, form: string): Reading[] {
    const plain = withoutAccents(form);
    const spellings = findItems(pack.plain, plain).map(([spelling]) => spelling);
    return firstFound(plain === form ? spellings : [...spellings, plain], (spelling) => listedReadings(pack, spelling));
}

/** A form with its apostrophe read as a dropped sound: `hab'`, `lovin'`. */
export function contractedReadings(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const swaps = grammar.sung.filter(([from]) => from.includes("'"));
    return firstFound(swapEndings(form, swaps, 1), (spelling) => listedReadings(pack, spelling));
}

function respelled(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const spellings = [
        ...swapEndings(form, grammar.sung, SHORTEST_STEM),
        form.replace(/(.)\1{2,}/g, '$1'),
        form.replace(/(.)\1{2,}/g, '$1$1'),
        form.replace(/'/g, ''),
        form.replace(/'/g, 'e'),
        `${form}'`,
        `'${form}`,
        ...(pack.lang === 'de' ? [form.replace(/ae/g, 'ä').replace(/oe/g, 'ö').replace(/ue/g, 'ü')] : []),
    ];
    return firstFound(
        spellings.filter((spelling) => spelling !== form && spelling !== ''),
        (spelling) => listedReadings(pack, spelling).filter(({ entry }) => entry.meaning && entry.pos !== 'PROPN'),
    );
}

function withoutAffixes(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const beforeApostrophe = form.includes("'") && pack.lang !== 'uk' ? [form.slice(0, form.indexOf("'"))] : [];
    const long = [...hostsOf(form, grammar), ...beforeApostrophe.filter(Boolean)];
    return firstFound([...long, ...long.map(withoutAccents)], (host) => listedReadings(pack, host));
}

/** The verb in `rialzarsi` or `addormentarmi`, where an Italian infinitive has lost its e. */
function beforeClitic(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const infinitives = pack.lang === 'it' ? hostsOf(form, grammar).filter((host) => /[aei]r$/.test(host)) : [];
    return firstFound(
        infinitives.flatMap((host) => [`${host}e`, `${host}si`]),
        (verb) => listedReadings(pack, verb).filter(({ entry }) => entry.meaning && entry.pos === 'VERB'),
    );
}

/** The noun in `hajam` or `titkaimat`. */
function withoutPossessive(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const uncased = grammar.afterPossessive
        .filter((ending) => form.endsWith(ending))
        .map((ending) => form.slice(0, -ending.length));
    return firstFound(
        [form, ...uncased].flatMap((word) => swapEndings(word, grammar.possessives, SHORTEST_STEM)),
        (noun) => listedReadings(pack, noun).filter(({ entry }) => entry.meaning && entry.pos === 'NOUN'),
    );
}

/** The lemma whose stem differs from this one only in its accents. */
function reaccented(pack: Pack, lemma: string, pos: PartOfSpeech): Entry | undefined {
    const plain = withoutAccents(lemma);
    const spelling = findItems(pack.plain, plain)[0]?.[0] ?? plain;
    return spelling === lemma ? undefined : entryAs(entriesAt(pack, spelling), pos);
}

interface Guess {
    lemma: string;
    pos: PartOfSpeech;
    weight: number;
}

/** What forms with this ending usually come from, likeliest first. */
function guessByEnding(pack: Pack, key: string): Guess[] {
    const guesses: Inflection[] = [];
    let trust = 1;
    for (let length = Math.min(LONGEST_ENDING, key.length - 1); length > 0 && trust > LEAST_TRUST; length--) {
        const inflections = findItems(pack.endings, key.slice(-length)).map(decodeInflection);
        for (const inflection of inflections.filter(({ cut }) => key.length - cut >= SHORTEST_STEM)) {
            const { cut, add, pos, weight } = inflection;
            const same = guesses.find((guess) => guess.cut === cut && guess.pos === pos && guess.add === add);
            if (same) {
                same.weight += trust * weight;
            } else {
                guesses.push({ cut, add, pos, weight: trust * weight });
            }
        }
        trust *= inflections.length > 0 ? BACK_OFF : 1;
    }
    return guesses
        .sort((a, b) => b.weight - a.weight)
        .slice(0, MOST_GUESSES)
        .map((guess) => ({ lemma: applyEdit(key, guess), pos: guess.pos, weight: guess.weight }));
}

/** The guesses that the pack has, as they are or else with other accents. */
function confirmed(pack: Pack, guesses: Guess[]): Reading[] {
    const found = (some: Guess[], find: (guess: Guess) => Entry | undefined) =>
        some
            .map((guess) => {
                const entry = find(guess);
                return (
                    entry && {
                        entry,
                        weight: ((entry.meaning ? 1 : 0.2) * guess.weight ** 0.75) / rarity(entry) ** 0.4,
                    }
                );
            })
            .filter((reading) => reading !== undefined);
    const exact = found(guesses, ({ lemma, pos }) => entryAs(entriesAt(pack, lemma), pos));
    const likeliest = isMeant(exact) ? [] : guesses.slice(0, MOST_GUESSES / 2);
    const readings = [...exact, ...found(likeliest, ({ lemma, pos }) => reaccented(pack, lemma, pos))];
    return readings.sort((a, b) => b.weight - a.weight);
}

function asCompound(pack: Pack, grammar: Grammar, key: string): Reading[] {
    const compound = splitCompound(pack, grammar, key, (part) => listedReadings(pack, part)[0]?.entry);
    if (!compound) {
        return [];
    }
    const entry = newEntry(pack, compound.front + tableKey(compound.last.lemma, pack.lang), compound.last.pos);
    return [{ entry: withCompoundMeaning(entry, compound), weight: 1 }];
}

function unlistedReadings(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const key = tableKey(form, pack.lang);
    const guesses = guessByEnding(pack, key);
    const name = { entry: newEntry(pack, key, 'PROPN'), weight: 0.05 };
    const attempts = [
        () => (form.includes("'") ? contractedReadings(pack, grammar, form) : []),
        () => {
            const readings = confirmed(pack, guesses);
            const owned = isMeant(readings) ? [] : withoutPossessive(pack, grammar, key);
            return owned.length > 0 ? owned : readings;
        },
        () => withAccents(pack, key),
        () => withoutAffixes(pack, grammar, key),
        () => respelled(pack, grammar, key),
        () => asCompound(pack, grammar, key),
    ];
    for (const attempt of attempts) {
        const readings = attempt();
        if (readings.length > 0) {
            return readings;
        }
    }
    const guessed = guesses
        .slice(0, 3)
        .map(({ lemma, pos, weight }) => ({ entry: newEntry(pack, lemma, pos), weight }));
    return [...(guessed.length > 0 ? guessed : [{ entry: bareEntry(key, 'X'), weight: 1 }]), name];
}

function plainReadings(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const listed = listedReadings(pack, form);
    const inCore = () => findItems(pack.core, form).length > 0;
    // The tables take an Indonesian passive to its root, which may mean something else.
    const toRoot = pack.lang === 'id' && listed[0]?.entry.lemma !== form && !inCore();
    const verbs =
        toRoot || !isMeant(listed) ? [...prefixedVerb(pack, grammar, form), ...beforeClitic(pack, grammar, form)] : [];
    if (verbs.length > 0) {
        return verbs;
    }
    if (isMeant(listed) && (rarity(listed[0].entry) < RARE_RANK || inCore())) {
        return listed;
    }
    if (!isMeant(listed) && form.length < 20 && VOCABLE.test(form)) {
        return [{ entry: { ...bareEntry(form, 'INTJ'), meaning: pack.vocable }, weight: 1 }];
    }
    if (listed.length === 0) {
        return unlistedReadings(pack, grammar, form);
    }
    const owned = isMeant(listed) || listed[0].entry.pos !== 'NOUN' ? [] : withoutPossessive(pack, grammar, form);
    if (owned.length > 0) {
        return owned;
    }
    const typedPlain = form === withoutAccents(form) || !isMeant(listed);
    const accented = typedPlain ? withAccents(pack, form) : [];
    const limit = isMeant(listed) ? rarity(listed[0].entry) / 5 : RARE_RANK;
    if (isMeant(accented) && rarity(accented[0].entry) < limit) {
        return accented;
    }
    const sung = isMeant(listed) || listed[0].entry.pos === 'PROPN' ? [] : respelled(pack, grammar, form);
    return sung.length > 0 && rarity(sung[0].entry) < COMMON_RANK ? sung : listed;
}

/** Takes a folded form, and gives at least one reading. */
export function readingsOf(pack: Pack, grammar: Grammar, form: string): Reading[] {
    if (/^\d+$/.test(form)) {
        return [{ entry: { ...bareEntry(form, 'NUM'), meaning: form }, weight: 1 }];
    }
    if (form.length > LONGEST_WORD) {
        return [{ entry: bareEntry(form, 'X'), weight: 1 }];
    }
    const readings = plainReadings(pack, grammar, form);
    return pack.lang === 'tr' ? withSuffixKept(pack, form, readings) : readings;
}
