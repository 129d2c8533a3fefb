import fc from 'fast-check';
import { expect, it } from 'vitest';

import { levelOfSentences, type RankedWord } from './level';

const sentence = (ranks: number[], factor = 1): RankedWord[] =>
    ranks.map((rank) => ({ lemma: `w${rank}`, pos: 'NOUN', rank: rank * factor }));
const texts = fc.array(fc.array(fc.integer({ min: 1, max: 30_000 }), { minLength: 1 }), { minLength: 1 });
const scoreOf = (sentences: RankedWord[][]) => levelOfSentences(sentences)?.score ?? NaN;

it('never falls when the words get rarer or the sentences longer', () => {
    fc.assert(
        fc.property(texts, (ranks) => {
            const score = scoreOf(ranks.map((each) => sentence(each)));
            expect(scoreOf(ranks.map((each) => sentence(each, 3)))).toBeGreaterThanOrEqual(score);
            expect(scoreOf([sentence(ranks.flat())])).toBeGreaterThanOrEqual(score);
        }),
    );
});

it('spans A1 to C2', () => {
    const rare = Array.from({ length: 20 }, (_, index) => 20_000 + index);
    expect(levelOfSentences([sentence([1, 2, 3])])).toEqual({ score: 0, level: 'A1' });
    expect(levelOfSentences([sentence(rare)])).toEqual({ score: 100, level: 'C2' });
});

it('has no level for names alone', () => {
    expect(levelOfSentences([[], [{ lemma: 'Ana', pos: 'PROPN', rank: null }]])).toBeNull();
});
