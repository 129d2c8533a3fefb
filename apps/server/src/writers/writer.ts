// What a writer does, and the steps that both writers share.
import type { JobRequest, Reach, ReachRequest } from '@song/core/api/jobs';
import type { Language } from '@song/core/language';
import type { Word } from '@song/core/lexicon/types';
import { lemmaId } from '@song/core/text/lemma-id';
import type { Arrangement } from '@song/core/writing/selector';

import { Refusal } from '../http/errors';
import type { LookedUpLine } from '../singing/recording';

export interface Brief extends Pick<JobRequest, 'lang' | 'accent' | 'native' | 'genre' | 'level' | 'topic'> {
    description: string;
    newRatio: number;
    known: ReadonlySet<string>;
    /** Makes two songs to one brief differ. */
    seed: string;
}

export interface WrittenLine extends LookedUpLine {
    /** Set on a line from the bank. */
    bankKey?: string;
}

export interface Lyrics {
    title: string;
    lines: WrittenLine[];
}

export interface Writer {
    reach(request: ReachRequest): Promise<Reach>;
    /** Throws a Refusal for a brief that is out of reach. It runs before any charge. */
    check(brief: Brief): Promise<void>;
    write(brief: Brief): Promise<Lyrics>;
    /** By line. A line that is missing gets a word-by-word gloss. */
    translate(lines: string[], lang: Language, native: Language): Promise<Map<string, string>>;
}

export const lemmaIdsOf = (lang: Language, words: Word[]) => words.map(({ lemma }) => lemmaId(lang, lemma));

export function mixOutOfReach({ min, max }: Reach['mix']) {
    const range = min === max ? `${min}%` : `${min}% to ${max}%`;
    return new Refusal(422, 'mix_out_of_reach', `With the words you know, this song can have ${range} new words.`);
}

export function linesOf({ sections }: Arrangement<Omit<WrittenLine, 'section' | 'opensSection'>>): WrittenLine[] {
    return sections.flatMap(({ kind, lines }) =>
        lines.map(({ text, translation, words, bankKey }, at) => ({
            text,
            translation,
            words,
            bankKey,
            section: kind,
            opensSection: at === 0,
        })),
    );
}
