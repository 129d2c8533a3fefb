// `npm run packs [-- LANG...]`: compiles the open data into content/lexicon/packs.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

import { type Language, LANGUAGES, languageSchema } from '@song/core/language';

import { compiledPath } from '../../apps/server/src/lexicon/compiled';
import { compileLanguage } from './compile-language';
import { readDictionaries } from './dictionaries';
import { type Headword, voteOnHeadwords } from './headwords';
import { SOURCES } from './sources';

const VOTES = join(SOURCES, 'votes');
const BROTLI = {
    [constants.BROTLI_PARAM_QUALITY]: 10,
    [constants.BROTLI_PARAM_LGWIN]: 24,
};

/** The vote needs every language's dictionaries at once, so its result is kept beside the sources. */
function headwordsOf(lang: Language): Headword[] {
    const file = (each: Language) => join(VOTES, `${each}.json`);
    if (!existsSync(file(lang))) {
        const graph = readDictionaries();
        mkdirSync(VOTES, { recursive: true });
        LANGUAGES.forEach((each) => writeFileSync(file(each), JSON.stringify(voteOnHeadwords(graph, each))));
    }
    return JSON.parse(readFileSync(file(lang), 'utf8'));
}

if (!existsSync(SOURCES)) {
    console.error(`${SOURCES} is missing. Run tools/lexicon/fetch-sources.sh first.`);
    process.exit(2);
}
const chosen = languageSchema.array().parse(process.argv.slice(2));
for (const lang of chosen.length > 0 ? chosen : LANGUAGES) {
    const bytes = brotliCompressSync(JSON.stringify(compileLanguage(lang, headwordsOf(lang))), { params: BROTLI });
    writeFileSync(compiledPath(lang), bytes);
    console.log(`${lang}: ${Math.round(bytes.length / 1000)} KB`);
}
