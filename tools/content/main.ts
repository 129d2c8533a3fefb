// `npm run content`: checks the written content, or lists what it lacks.
import { LANGUAGES, languageSchema, VARIANTS } from '@song/core/language';

import { checkContent, variantsOf } from './check';
import { findGaps } from './gaps';
import { songScores } from './levels';

const USAGE = `Usage: npm run -s content -- check [LANG]
       npm run -s content -- gaps LANG TOP [--unmeant]
LANG is one of: ${LANGUAGES.join(' ')}`;

const [command, code, top] = process.argv.slice(2);
const lang = languageSchema.safeParse(code?.replace(/^pt-(PT|BR)$/, 'pt')).data;

if (command === 'check' && (lang || code === undefined)) {
    const problems = checkContent(lang ? [lang] : LANGUAGES);
    const scored = problems.some((problem) => problem.includes('song.txt')) ? [] : lang ? variantsOf(lang) : VARIANTS;
    const levels = scored.map((variant) => {
        const scores = songScores(variant).map(({ level, slug, score }) => `${level} ${slug} ${score}`);
        return `${variant} level scores: ${scores.join(', ')}`;
    });
    console.log([...problems, ...levels, `${problems.length} problems`].join('\n'));
    process.exitCode = problems.length > 0 ? 1 : 0;
} else if (command === 'gaps' && lang && Number(top) > 0) {
    console.log(findGaps(lang, Number(top), process.argv.includes('--unmeant')).join(' '));
} else {
    console.error(USAGE);
    process.exitCode = 2;
}
