// Turns the glosses of a song file into words with their meaning in the learner's language.
import type { SenseTable } from '../lexicon/senses';
import type { Lexicon, Word } from '../lexicon/types';
import type { GlossedWord } from './song-file';

/** The lexicon gives the native language and each lemma's rank. */
export function resolveGlosses(words: GlossedWord[], senses: SenseTable, lexicon: Lexicon): Word[] {
    return words.map(({ surface, offset, lemma, pos, senseId }) => ({
        surface,
        offset,
        lemma,
        pos,
        rank: lexicon.lookUpLemma(lemma)?.rank ?? null,
        meaning: senses.get(senseId)?.words[lexicon.native] ?? null,
        meaningKind: 'exact',
    }));
}
