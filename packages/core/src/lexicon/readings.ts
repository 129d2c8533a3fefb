// Every way to read a form: as listed, as repaired, or as its ending suggests.
import { withoutAccents } from '../text/fold';
import { type Grammar, hostsOf, swapEndings } from './grammar';
import { applyEdit, decodeInflection, type Pack, tableKey } from './pack';
import { rarity, splitCompound, withCompoundMeaning, withRelatedMeaning } from './related';
import { findItems } from './sorted-table';
import { bareEntry, entriesAt, entryAs, listedReadings, newEntry, type Reading } from './tables';

export const LONGEST_ENDING = 12;
const LONGEST_WORD = 40;
const SHORTEST_STEM = 2;
/** Each shorter ending that matches counts this much of the one before. */
const BACK_OFF = 0.3;
/** A form that is only a rare word as typed, and a common one with its accents, lost its accents. */
const RARE_RANK = 8000;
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

/** What forms with this ending usually come from: the lemmas that the pack has, and the likeliest that it may lack. */
function byEnding(pack: Pack, key: string): { known: Reading[]; guessed: Reading[] } {
    const weights = new Map<string, { lemma: string; pos: Reading['entry']['pos']; weight: number }>();
    let trust = 1;
    for (let length = Math.min(LONGEST_ENDING, key.length); length > 0; length--) {
        const inflections = findItems(pack.endings, key.slice(-length)).map(decodeInflection);
        for (const inflection of inflections.filter(({ cut }) => key.length - cut >= SHORTEST_STEM)) {
            const lemma = applyEdit(key, inflection);
            const { pos } = inflection;
            const weight = (weights.get(pos + lemma)?.weight ?? 0) + trust * inflection.weight;
            weights.set(pos + lemma, { lemma, pos, weight });
        }
        trust *= inflections.length > 0 ? BACK_OFF : 1;
    }
    const candidates = [...weights.values()].sort((a, b) => b.weight - a.weight).slice(0, 24);
    const known = candidates.flatMap(({ lemma, pos, weight }) => {
        const entry = entryAs(entriesAt(pack, lemma), pos);
        return entry ? [{ entry, weight: Math.sqrt(weight / rarity(entry)) }] : [];
    });
    const guessed = candidates
        .slice(0, 3)
        .map(({ lemma, pos, weight }) => ({ entry: newEntry(pack, lemma, pos), weight }));
    return { known, guessed };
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
    const { known, guessed } = byEnding(pack, key);
    const name = { entry: newEntry(pack, key, 'PROPN'), weight: 0.05 };
    const attempts = [
        () => (form.includes("'") ? contractedReadings(pack, grammar, form) : []),
        () => known,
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
    return [...(guessed.length > 0 ? guessed : [{ entry: bareEntry(key, 'X'), weight: 1 }]), name];
}

function plainReadings(pack: Pack, grammar: Grammar, form: string): Reading[] {
    const listed = listedReadings(pack, form);
    if (isMeant(listed) && rarity(listed[0].entry) < RARE_RANK) {
        return listed;
    }
    if (!isMeant(listed) && form.length < 20 && VOCABLE.test(form)) {
        return [{ entry: { ...bareEntry(form, 'INTJ'), meaning: pack.vocable }, weight: 1 }];
    }
    if (listed.length === 0) {
        return unlistedReadings(pack, grammar, form);
    }
    const accented = isMeant(listed) ? [] : withAccents(pack, form);
    return isMeant(accented) && rarity(accented[0].entry) < RARE_RANK ? accented : listed;
}

/** Takes a folded form, and gives at least one reading. */
export function readingsOf(pack: Pack, grammar: Grammar, form: string): Reading[] {
    if (/^\d+$/.test(form)) {
        return [{ entry: { ...bareEntry(form, 'NUM'), meaning: form }, weight: 1 }];
    }
    if (form.length > LONGEST_WORD) {
        return [{ entry: bareEntry(form, 'X'), weight: 1 }];
    }
    return plainReadings(pack, grammar, form).map(({ entry, weight }) => ({
        entry: withRelatedMeaning(pack, grammar, entry),
        weight,
    }));
}
