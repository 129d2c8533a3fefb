// Lets the dictionaries vote on each headword's sense, its English meaning and its direct translations.
import type { Language } from '@song/core/language';
import type { PartOfSpeech } from '@song/core/song/schema';
import { searchFold } from '@song/core/text/fold';

import type { Graph, Node } from './dictionaries';
import { add, ensure, ranked } from './sources';

export interface Headword {
    text: string;
    pos: PartOfSpeech;
    support: number;
    english: string[];
    /** The English meaning is stated by a source, not inferred through other languages. */
    stated: boolean;
    /** Its likeliest senses, each with its share of the vote. */
    senses: [sense: string, share: number][];
    direct: Partial<Record<Language, string>>;
}

const SECOND_MEANING = 0.55;
const TRIANGULATED = 0.8;

function total(counts: Map<unknown, number>): number {
    let sum = 0;
    counts.forEach((count) => (sum += count));
    return sum;
}

function commonness(word: Node): number {
    return (word.frequency * 1e6 + 0.05) ** 0.18;
}

/** Each language has one vote, shared among its translations of the word. */
function translationShares(word: Node): Map<Node, number> {
    const sums = new Map<Language, number>();
    word.translations.forEach((weight, { lang }) => add(sums, lang, weight));
    return new Map(
        [...word.translations].map(([other, weight]) => [
            other,
            weight / Math.max(1, sums.get(other.lang) ?? 1) ** 0.8,
        ]),
    );
}

function voteOnSense(graph: Graph, word: Node, shares: Map<Node, number>): [string, number][] {
    const votes = new Map(word.senses);
    if (word.lang !== 'en') {
        for (const [other, share] of shares) {
            const spread = other.lang === 'en' ? total(other.senses) : Math.sqrt(other.senses.size);
            other.senses.forEach((firmness, sense) => add(votes, sense, (TRIANGULATED * share * firmness) / spread));
        }
    }
    votes.forEach((vote, sense) => {
        const uses = word.lang === 'en' ? 0 : (graph.uses.get(sense) ?? 0);
        votes.set(sense, vote ** 1.5 * (1 + uses) ** 0.25 * (1 + (graph.named.get(sense) ?? 0)) ** 0.35);
    });
    const best = ranked(votes).slice(0, 6);
    const sum = total(new Map(best));
    return best.map(([sense, vote]) => [sense, vote / sum]);
}

function looksAlike(a: string, b: string): boolean {
    const [first, second] = [a, b].map((text) =>
        searchFold(text).replace(/ph/g, 'f').replace(/[kz]/g, 'c').replace(/y/g, 'i'),
    );
    return first.length > 4 && first.slice(0, 5) === second.slice(0, 5);
}

function voteOnEnglish(graph: Graph, word: Node, shares: Map<Node, number>, senses: Headword['senses']): string[] {
    const votes = new Map<string, number>();
    const cast = (english: Node, vote: number) =>
        add(votes, english.text, vote * commonness(english) * (looksAlike(word.text, english.text) ? 1.6 : 1));
    for (const [sense, share] of senses) {
        // A good word for a sense is often used for it, and seldom for anything else.
        const fits = (graph.english.get(sense) ?? []).map((english, place): [Node, number] => {
            const uses = english.senses.get(sense) ?? 0;
            return [english, Math.sqrt(uses / (1 + place)) * (uses / total(english.senses)) ** 0.5];
        });
        const sum = total(new Map(fits));
        fits.forEach(([english, fit]) => cast(english, (share * fit) / sum));
    }
    for (const [other, share] of shares) {
        if (other.lang === 'en') {
            cast(other, share);
            continue;
        }
        for (const [english, weight] of other.translations) {
            if (english.lang === 'en') {
                cast(english, 0.15 * share * Math.min(1, weight));
            }
        }
    }
    const best = ranked(votes).slice(0, 2);
    return best.filter(([, vote]) => vote >= SECOND_MEANING * best[0][1]).map(([text]) => text);
}

/** An English word's commonest synonym stands in for it where another language has no word of its own. */
function withSynonym(graph: Graph, word: Node, senses: Headword['senses']): string[] {
    const sense = senses[0]?.[0] ?? '';
    const chiefly = (other: Node) => (other.senses.get(sense) ?? 0) > 0.3 * total(other.senses);
    const synonyms = (graph.english.get(sense) ?? []).filter(
        (other) => other !== word && other.frequency > 0 && chiefly(other),
    );
    return [word, ...synonyms.sort((a, b) => b.frequency - a.frequency).slice(0, 1)].map(({ text }) => text);
}

function voteOnDirect(word: Node, senses: Headword['senses']): Headword['direct'] {
    const votes = new Map<Language, Map<string, number>>();
    for (const [other, weight] of word.translations) {
        const agreement = senses.reduce((sum, [sense, share]) => sum + (other.senses.has(sense) ? share : 0), 0);
        const vote = weight * (1 + 2 * agreement) * commonness(other);
        if (other.lang !== 'en' && (weight >= 0.35 || agreement > 0.3)) {
            add(
                ensure(votes, other.lang, () => new Map()),
                other.text,
                vote,
            );
        }
    }
    return Object.fromEntries([...votes].map(([lang, words]) => [lang, ranked(words)[0][0]]));
}

export function voteOnHeadwords(graph: Graph, lang: Language): Headword[] {
    return [...graph.words[lang].values()]
        .filter(({ text }) => !text.includes(' '))
        .map((word) => {
            const shares = translationShares(word);
            const senses = voteOnSense(graph, word, shares);
            return {
                text: word.text,
                pos: word.pos,
                support: word.support,
                english: lang === 'en' ? withSynonym(graph, word, senses) : voteOnEnglish(graph, word, shares, senses),
                stated: word.senses.size > 0 || [...shares.keys()].some((other) => other.lang === 'en'),
                senses: senses.slice(0, 3),
                direct: voteOnDirect(word, senses),
            };
        });
}
