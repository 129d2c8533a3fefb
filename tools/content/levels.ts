// The level score of each starter song, beside the level that it is labelled with.
import { type Language, splitVariant, type Variant } from '@song/core/language';
import { levelOfSentences } from '@song/core/lexicon/level';
import { decodeEntry, tableKey } from '@song/core/lexicon/pack';
import { findItems, type Table } from '@song/core/lexicon/sorted-table';
import type { Level } from '@song/core/song/schema';
import { parseSongFile, parseSongInfo } from '@song/core/song/song-file';

import { readCompiled } from '../../apps/server/src/lexicon/compiled';
import { readContent, songSlugs } from '../../apps/server/src/lexicon/content';

/** An expression is as rare as its rarest word. */
function rankOf(lemma: string, lemmas: Table, lang: Language): number | null {
    const ranks = tableKey(lemma, lang)
        .split(/[ '-]/)
        .flatMap((key) =>
            findItems(lemmas, key)
                .slice(0, 1)
                .map((item) => decodeEntry(key, item).rank ?? []),
        )
        .flat();
    return ranks.length > 0 ? Math.max(...ranks) : null;
}

/** Easiest level first. */
export function songScores(variant: Variant): { slug: string; level: Level; score: number }[] {
    const { lang } = splitVariant(variant);
    const { lemmas } = readCompiled(lang);
    return songSlugs()
        .map((slug) => {
            const { lines } = parseSongFile(readContent(`songs/${slug}/${variant}.txt`), lang);
            const sentences = lines.map(({ words }) =>
                words.map(({ lemma, pos }) => ({ lemma, pos, rank: rankOf(lemma, lemmas, lang) })),
            );
            const { level } = parseSongInfo(readContent(`songs/${slug}/song.txt`));
            return { slug, level, score: levelOfSentences(sentences)?.score ?? 0 };
        })
        .sort((a, b) => a.level.localeCompare(b.level));
}
