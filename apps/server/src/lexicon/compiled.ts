// The compiled open data of one language, as `npm run packs` stores it. Its tables are sorted tables.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { type Language, languageSchema } from '@song/core/language';
import { creditSchema } from '@song/core/lexicon/credits';
import { openTable } from '@song/core/lexicon/sorted-table';
import { z } from 'zod';

import { CONTENT_FOLDER } from './content';

const table = z.string().transform(openTable);

const compiledSchema = z.object({
    credits: z.array(creditSchema),
    /** These four pass into a pack as they are. */
    forms: table,
    plain: table,
    endings: table,
    /** Only Indonesian has any. */
    roots: table.prefault(''),
    /** Lemma → an entry with its English meaning, then its WordNet sense. */
    lemmas: table,
    /** By native language, one line for each entry of `lemmas`: its direct translation, or nothing. */
    direct: z.partialRecord(languageSchema, z.string()),
    /** WordNet sense → this language's word for it. */
    bySense: table,
    /** Part of speech and English word → this language's word for it. */
    byEnglish: table,
});

export type Compiled = z.output<typeof compiledSchema>;
export type CompiledFile = z.input<typeof compiledSchema>;

export function compiledPath(lang: Language): string {
    return join(CONTENT_FOLDER, 'lexicon/packs', `${lang}.json.br`);
}

export function readCompiled(lang: Language): Compiled {
    return compiledSchema.parse(JSON.parse(brotliDecompressSync(readFileSync(compiledPath(lang))).toString()));
}
