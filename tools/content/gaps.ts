// Lists the common lemmas that the written content does not cover yet.
import { readFileSync } from 'node:fs';

import type { Language } from '@song/core/language';
import { headwordsOf } from '@song/core/lexicon/senses';
import { parseCore, parseMeanings } from '@song/core/lexicon/written';
import { foldForm } from '@song/core/text/fold';

import { coreFile, loadSenses, meaningsFile, readContent } from '../../apps/server/src/lexicon/content';

export function findGaps(lang: Language, top: number): string[] {
    const core = parseCore(readContent(coreFile(lang)), lang).entries;
    const written = [
        ...[...loadSenses().values()].flatMap(({ words }) => headwordsOf(words[lang])),
        ...core.flatMap(({ lemma, forms }) => [lemma, ...forms]),
        ...parseMeanings(readContent(meaningsFile(lang)), lang).entries.map(({ lemma }) => lemma),
    ];
    const covered = new Set(written.map((word) => foldForm(word, lang)));
    const ranking = readFileSync(`.cache/lexicon/${lang}-lemmas.txt`, 'utf8').split('\n');
    return ranking.slice(0, top).filter((lemma) => !covered.has(foldForm(lemma, lang)));
}
