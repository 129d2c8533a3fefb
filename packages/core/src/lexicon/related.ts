// Finds a meaning for a lemma that has none, through the words it is made from.
import type { Grammar } from './grammar';
import { swapEndings } from './grammar';
import { type Pack, tableKey } from './pack';
import { headwordsOf } from './senses';
import { findItems } from './sorted-table';
import { entriesAt, entryAs, listedReadings } from './tables';
import type { Entry } from './types';

const SHORTEST_PART = 3;
const UNRANKED = 100_000;
/** A three-letter part is usually an accident unless it is a common word. */
const RAREST_SHORT_PART = 3000;

export function rarity(entry: Entry): number {
    return entry.rank ?? UNRANKED;
}

function canBePart(part: string, entry: Entry): boolean {
    const open = entry.pos === 'NOUN' || entry.pos === 'ADJ' || entry.pos === 'VERB' || entry.pos === 'ADV';
    return (open || entry.pos === 'NUM') && (part.length > SHORTEST_PART || rarity(entry) <= RAREST_SHORT_PART);
}

function firstPart(pack: Pack, grammar: Grammar, text: string): Entry | undefined {
    const parts = swapEndings(text, grammar.links, SHORTEST_PART);
    const entries = parts.flatMap((part) => entriesAt(pack, part).filter((entry) => canBePart(part, entry)));
    const meant = entries.filter((entry) => entry.meaning).sort((a, b) => rarity(a) - rarity(b));
    if (grammar.bareCompounds) {
        return meant.find(({ pos }) => pos !== 'VERB');
    }
    return meant[0] ?? listedReadings(pack, text).find(({ entry }) => entry.meaning && canBePart(text, entry))?.entry;
}

export interface Compound {
    /** The text before the last part. */
    front: string;
    first: Entry | undefined;
    last: Entry;
}

/** Splits a word in two. Both parts known is best, then the longest last part. */
export function splitCompound(pack: Pack, grammar: Grammar, word: string, find: (part: string) => Entry | undefined) {
    let best: (Compound & { cost: number }) | undefined;
    for (let at = SHORTEST_PART; grammar.links.length > 0 && at <= word.length - SHORTEST_PART; at++) {
        const last = find(word.slice(at));
        if (!last?.meaning || !canBePart(word.slice(at), last)) {
            continue;
        }
        const front = word.slice(0, at);
        const first = firstPart(pack, grammar, front);
        if (grammar.bareCompounds && (!first || last.pos === 'ADV' || last.lemma.length < SHORTEST_PART)) {
            continue;
        }
        const cost = Math.log(rarity(last)) + (first ? Math.log(rarity(first)) : 20) + at / 2;
        if ((first || word.length - at > SHORTEST_PART + 1) && (!best || cost < best.cost)) {
            best = { front, first, last, cost };
        }
    }
    return best;
}

function borrow(entry: Entry, sources: Entry[]): Entry {
    const meanings = sources.map(({ meaning }) => headwordsOf(meaning ?? '')[0] ?? meaning);
    const english = sources.some(({ meaningKind }) => meaningKind === 'english');
    const meaning = sources.length > 1 ? meanings.join(' + ') : sources[0].meaning;
    return { ...entry, meaning, meaningKind: english ? 'english' : 'approximate' };
}

export function withCompoundMeaning(entry: Entry, { first, last }: Compound): Entry {
    return borrow(entry, [first ?? { ...last, meaning: '…' }, last]);
}

export function withRelatedMeaning(pack: Pack, grammar: Grammar, entry: Entry): Entry {
    if (entry.meaning !== null || entry.pos === 'PROPN') {
        return entry;
    }
    const key = tableKey(entry.lemma, pack.lang);
    const find = (word: string) => {
        const meant = entriesAt(pack, word).filter(
            ({ meaning, pos }) => meaning && (pos !== 'PROPN' || entry.pos === 'ADJ' || word === key),
        );
        return entryAs(meant, entry.pos) ?? meant[0];
    };
    const first = (words: string[]) => words.reduce<Entry | undefined>((found, word) => found ?? find(word), undefined);
    const roots = findItems(pack.roots, key).map(([root]) => root);
    const sources = [key, ...swapEndings(key, grammar.derivations, SHORTEST_PART), ...roots];
    // A participle that is listed as an adjective is also a form of its verb.
    const source =
        first(sources) ??
        listedReadings(pack, key).find((other) => other.entry.meaning && other.entry.pos !== 'PROPN')?.entry;
    if (source) {
        return borrow(entry, [source]);
    }
    const unprefixed = sources.flatMap((word) =>
        grammar.prefixes
            .filter((prefix) => word.startsWith(prefix) && word.length - prefix.length >= SHORTEST_PART)
            .map((prefix) => word.slice(prefix.length)),
    );
    const compound = splitCompound(pack, grammar, key, find);
    const root = compound?.first && entry.pos !== 'VERB' ? undefined : first(unprefixed);
    if (root) {
        return borrow(entry, [root]);
    }
    return compound ? withCompoundMeaning(entry, compound) : entry;
}
