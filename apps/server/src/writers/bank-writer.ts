// The built-in writer. It proposes the bank's lines, favouring those on the topic and at the level.
import { variantOf, type Language } from '@song/core/language';
import { levelOfSentences } from '@song/core/lexicon/level';
import { headwordsOf } from '@song/core/lexicon/senses';
import type { Lexicon, Word } from '@song/core/lexicon/types';
import { LEVELS, type Level } from '@song/core/song/schema';
import { withoutStress } from '@song/core/text/fold';
import { arrangeToMix, reachOf, SONG_LINES } from '@song/core/writing/selector';
import { topicOf, TOPICS, type Topic } from '@song/core/writing/topics';

import { defaultLexicon } from '../default-lexicon';
import { seedOf } from '../hash';
import { Refusal } from '../http/errors';
import { loadBank } from './bank';
import { lemmaIdsOf, linesOf, mixOutOfReach, type Brief, type Writer } from './writer';

type Learner = Pick<Brief, 'lang' | 'accent' | 'native'>;

function englishHeadwords(description: string, lexicon: Lexicon): string[] {
    return lexicon
        .lookUpLine(description)
        .flatMap(({ surface, lemma, meaning }) =>
            lexicon.lang === 'en' ? [surface, lemma] : headwordsOf(meaning ?? ''),
        )
        .map((word) => word.toLowerCase());
}

/** A description may be in the learner's own language, in English, or in the one being learnt. */
export async function findTopic({ lang, native, description, topic }: Learner & Pick<Brief, 'description' | 'topic'>) {
    if (topic || !description) {
        return topic;
    }
    const lexicons = await Promise.all([...new Set<Language>([native, 'en', lang])].map(defaultLexicon));
    return lexicons.map((lexicon) => topicOf(englishHeadwords(description, lexicon))).find(Boolean) ?? null;
}

/** With no topic, every line counts as on it. */
export async function bankCandidates({ lang, accent, native }: Learner, topic: Topic | null) {
    const lines = await loadBank(variantOf(lang, accent), native);
    if (lines.length < SONG_LINES) {
        throw new Refusal(422, 'no_lines', 'This server has no lines to write with in that language.');
    }
    return lines.map((line) => ({
        ...line,
        lemmaIds: lemmaIdsOf(lang, line.words),
        onTopic: topic === null || line.topic === topic,
        misfit: 0,
    }));
}

/** Half for the level, and a quarter each for a word with no meaning and for chance. */
function misfitOf(words: Word[], level: Level | null, chance: string): number {
    const own = LEVELS.indexOf(levelOfSentences([words])?.level ?? 'A1');
    const distance = level ? Math.abs(own - LEVELS.indexOf(level)) : Math.max(0, own - LEVELS.indexOf('B1'));
    const unexplained = words.some(({ meaning }) => meaning === null) ? 1 : 0;
    return distance / (LEVELS.length - 1) / 2 + unexplained / 4 + (seedOf(chance) % 100) / 400;
}

async function compose(brief: Brief) {
    const topic = await findTopic(brief);
    if (!topic) {
        throw new Refusal(422, 'topic_out_of_reach', `Songs here can be about: ${TOPICS.join(', ')}. Pick one.`);
    }
    const pool = (await bankCandidates(brief, topic)).map((line) => ({
        ...line,
        misfit: misfitOf(line.words, brief.level, brief.seed + line.bankKey),
    }));
    const arrangement = arrangeToMix(pool, brief.known, brief.newRatio);
    if (!arrangement) {
        throw mixOutOfReach(reachOf(pool, brief.known));
    }
    return linesOf(arrangement);
}

export const bankWriter: Writer = {
    async reach(request) {
        const topic = await findTopic(request);
        return {
            topics: TOPICS,
            topic,
            mix: reachOf(await bankCandidates(request, topic), new Set(request.knownLemmas)),
        };
    },
    async check(brief) {
        await compose(brief);
    },
    async write(brief) {
        const lines = await compose(brief);
        const hook = lines.find(({ section }) => section === 'chorus') ?? lines[0];
        return { title: withoutStress(hook.text), lines };
    },
    translate: async () => new Map(),
};
