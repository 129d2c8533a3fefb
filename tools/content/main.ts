// `npm run content`: checks the written content, or lists what it lacks.
import { LANGUAGES, languageSchema } from '@song/core/language';

import { checkContent } from './check';
import { findGaps } from './gaps';

const USAGE = `Usage: npm run -s content -- check [LANG]
       npm run -s content -- gaps LANG TOP [--unmeant]
LANG is one of: ${LANGUAGES.join(' ')}`;

const [command, code, top] = process.argv.slice(2);
const lang = languageSchema.safeParse(code?.replace(/^pt-(PT|BR)$/, 'pt')).data;

if (command === 'check' && (lang || code === undefined)) {
    const problems = checkContent(lang ? [lang] : LANGUAGES);
    console.log([...problems, `${problems.length} problems`].join('\n'));
    process.exitCode = problems.length > 0 ? 1 : 0;
} else if (command === 'gaps' && lang && Number(top) > 0) {
    console.log(findGaps(lang, Number(top), process.argv.includes('--unmeant')).join(' '));
} else {
    console.error(USAGE);
    process.exitCode = 2;
}
