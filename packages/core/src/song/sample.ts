// A sample song's lyrics as they ship in the app: one package, and its wording in every native language.
import { z } from 'zod';

import { languageSchema, type Language } from '../language';
import { songPackageSchema, type SongPackage } from './schema';

const meanings = z.array(z.string().nullable());

export const sampleSchema = z.object({
    package: songPackageSchema,
    wordings: z.partialRecord(
        languageSchema,
        z.object({ lines: z.array(z.string()), tokens: meanings, lemmas: meanings }),
    ),
});

export type Sample = z.infer<typeof sampleSchema>;

/** Takes one song's packages, which differ only in their native language. */
export function foldSample(packages: SongPackage[]): Sample {
    const wordings = packages.map(({ native, lines, tokens, lemmas }) => [
        native,
        {
            lines: lines.map((line) => line.translation),
            tokens: tokens.map((token) => token.meaning),
            lemmas: lemmas.map((lemma) => lemma.meaning),
        },
    ]);
    return { package: packages[0], wordings: Object.fromEntries(wordings) };
}

export function unfoldSample({ package: pack, wordings }: Sample, native: Language): SongPackage {
    const wording = wordings[native];
    if (!wording) {
        return pack;
    }
    return {
        ...pack,
        native,
        lines: pack.lines.map((line, index) => ({ ...line, translation: wording.lines[index] })),
        tokens: pack.tokens.map((token, index) => ({ ...token, meaning: wording.tokens[index] })),
        lemmas: pack.lemmas.map((lemma, index) => ({ ...lemma, meaning: wording.lemmas[index] })),
    };
}
