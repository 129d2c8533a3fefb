// `npm run lookup`: prints the app's lookup of each line of standard input, as one JSON array a line.
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { LANGUAGES, languageSchema } from '@song/core/language';
import { createLexicon } from '@song/core/lexicon/create-lexicon';

import { buildPack } from '../../apps/server/src/lexicon/build-pack';

const { values } = parseArgs({ options: { lang: { type: 'string' }, native: { type: 'string' } }, strict: false });
const [lang, native] = [values.lang, values.native].map((code) => languageSchema.safeParse(code).data);

if (!lang || !native || lang === native) {
    console.error(`Usage: npm run -s lookup -- --lang fr --native en\nTwo different codes of: ${LANGUAGES.join(' ')}`);
    process.exit(2);
}

const lexicon = createLexicon(buildPack(lang, native));
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const words = lexicon.lookUpLine(line).map(({ surface, lemma, pos, rank, meaning }) => {
        const root = lexicon.rootOf({ lemma, pos });
        return root
            ? { surface, lemma: root, pos, rank, meaning, headword: lemma }
            : { surface, lemma, pos, rank, meaning };
    });
    console.log(JSON.stringify(words));
}
