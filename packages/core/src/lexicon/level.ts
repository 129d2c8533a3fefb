// Estimates how hard a text is, from how rare its words are and how long its sentences run.
import { type Level, LEVELS } from '../song/schema';
import { splitLyrics } from '../text/lyrics';
import type { Entry, Lexicon } from './types';

export interface LevelEstimate {
    /** From 0 to 100. */
    score: number;
    level: Level;
}

export type RankedWord = Pick<Entry, 'lemma' | 'pos' | 'rank'>;

/** Rarity runs from 0 at the first rank to 1 at the second, by the logarithm of the rank. */
const EASY_RANK = 150;
const RAREST_RANK = 12_000;
const SHORT_SENTENCE = 3;
const LONG_SENTENCE = 20;
/** The mean rarity of the hardest texts, whose articles and pronouns are as common as anyone's. */
const HIGHEST_RARITY = 0.85;
const RARITY_WEIGHT = 0.8;
/** The scores at which A2, B1, B2, C1 and C2 begin. */
const THRESHOLDS = [19, 34, 50, 70, 82];

function between(value: number, low: number, high: number): number {
    return Math.min(1, Math.max(0, (value - low) / (high - low)));
}

/** Each lemma counts once, so a repeated chorus changes nothing. Null when there is no word to judge. */
export function levelOfSentences(sentences: RankedWord[][]): LevelEstimate | null {
    const ranks = new Map<string, number>();
    const sung = sentences.filter((words) => words.length > 0);
    let wordCount = 0;
    for (const words of sung) {
        wordCount += words.length;
        for (const { lemma, pos, rank } of words) {
            if (pos !== 'PROPN' && pos !== 'INTJ' && pos !== 'NUM') {
                ranks.set(lemma, rank ?? RAREST_RANK);
            }
        }
    }
    if (ranks.size === 0) {
        return null;
    }
    let rarity = 0;
    ranks.forEach((rank) => (rarity += between(Math.log(rank), Math.log(EASY_RANK), Math.log(RAREST_RANK))));
    const words = between(rarity / ranks.size, 0, HIGHEST_RARITY);
    const length = between(wordCount / sung.length, SHORT_SENTENCE, LONG_SENTENCE);
    const score = Math.round(1000 * (RARITY_WEIGHT * words + (1 - RARITY_WEIGHT) * length)) / 10;
    return { score, level: LEVELS[THRESHOLDS.filter((threshold) => score >= threshold).length] };
}

/** Takes lyrics as they are pasted. A sentence ends at a full stop or with its line. */
export function estimateLevel(lyrics: string, lexicon: Lexicon): LevelEstimate | null {
    const sentences = splitLyrics(lyrics).flatMap(({ text }) => text.split(/[.!?;…] /));
    return levelOfSentences(sentences.map((sentence) => lexicon.lookUpLine(sentence)));
}
