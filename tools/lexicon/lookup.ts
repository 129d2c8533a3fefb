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

const LONGEST_LINE_BYTES = 100_000;
let lineBytes = 0;
// readline would hold a line of any length in memory.
process.stdin.on('data', (chunk: Buffer) => {
    for (const byte of chunk) {
        lineBytes = byte === 10 || byte === 13 ? 0 : lineBytes + 1;
        if (lineBytes > LONGEST_LINE_BYTES) {
            console.error(`A line is longer than ${LONGEST_LINE_BYTES / 1000} KB. Split it into shorter lines.`);
            process.exit(1);
        }
    }
});

// A reader such as `head` may stop early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

const lexicon = createLexicon(buildPack(lang, native));
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const words = lexicon.lookUpLine(line).map(({ surface, lemma, pos, rank, meaning }) => {
        const root = lexicon.rootOf({ lemma, pos });
        return { surface, lemma, pos, rank, meaning, ...(root && { root }) };
    });
    console.log(JSON.stringify(words));
}
