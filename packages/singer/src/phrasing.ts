// Turns a written line into phrases that fit one breath. Only letters, digits and the marks inside
// words get through, so markup and symbols in the lyrics never reach the speech engine.
import type { Variant } from '@song/core/language';

import { sum } from './audio/signal';
import type { SpokenWord } from './speech/source';
import type { LyricLine } from './types';

export interface PhraseWord extends SpokenWord {
    /** Index into the line's words; null for what is sung between them, such as a number. */
    owner: number | null;
}

/** In letters. A digit takes about as long to sing as `DIGIT_WEIGHT` of them. */
const BREATH = 64;
const DIGIT_WEIGHT = 6;
const OWN_SCRIPTS: Partial<Record<Variant, string>> = { el: 'Greek', ru: 'Cyrillic', uk: 'Cyrillic' };
const APOSTROPHES = /[’‘ʼ`´]/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;

/** Letters of other scripts stay silent: the engine would spell out their names. Endless words are cut up. */
function readableRuns(variant: Variant): RegExp {
    const letter = `[\\p{Script=Latin}\\p{Script=${OWN_SCRIPTS[variant] ?? 'Latin'}}]\\u0301?`;
    return new RegExp(`['-]?(?:(?:${letter}['-]?){1,40}|\\d{1,9}(?:[.,:]\\d{1,3}){0,2})`, 'gu');
}

function clean(text: string, variant: Variant): string {
    // Lower case, or shouted words would be spelled out as abbreviations.
    return text.replace(APOSTROPHES, "'").replace(INVISIBLE, '').normalize('NFKC').toLocaleLowerCase(variant);
}

/** The line as its words and the stretches between them. */
function segmentsOf({ text, words }: Omit<LyricLine, 'part'>): { text: string; owner: number | null }[] {
    const segments = [];
    let cursor = 0;
    for (const [owner, { surface, offset }] of words.entries()) {
        if (offset < cursor || !text.startsWith(surface, offset)) {
            throw new RangeError(`Word ${owner + 1} of "${text}" is not at offset ${offset}, after the word before.`);
        }
        segments.push({ text: text.slice(cursor, offset), owner: null }, { text: surface, owner });
        cursor = offset + surface.length;
    }
    return [...segments, { text: text.slice(cursor), owner: null }];
}

function readableWords(line: Omit<LyricLine, 'part'>, variant: Variant): PhraseWord[] {
    const runs = readableRuns(variant);
    const words: PhraseWord[] = [];
    let touching = false;
    for (const segment of segmentsOf(line).filter(({ text }) => text !== '')) {
        const text = clean(segment.text, variant);
        if (touching && /^['-]$/.test(text)) {
            words[words.length - 1].text += text;
            continue;
        }
        let end = -1;
        for (const run of text.matchAll(runs)) {
            const joined = touching && run.index === 0;
            // A leading hyphen that joins nothing is a dash, not a minus sign.
            words.push({ text: joined ? run[0] : run[0].replace(/^-/, ''), joined, owner: segment.owner });
            end = run.index + run[0].length;
        }
        touching = end === text.length;
    }
    return words;
}

function weigh({ text }: SpokenWord): number {
    return 1 + text.length + (DIGIT_WEIGHT - 1) * (text.match(/\d/g)?.length ?? 0);
}

/** Phrases of about equal length; none for a line with nothing to pronounce. */
export function phrasesOf(line: Omit<LyricLine, 'part'>, variant: Variant): PhraseWord[][] {
    const words = readableWords(line, variant);
    const total = sum(words.map(weigh));
    const share = total / Math.ceil(total / BREATH);
    const phrases: PhraseWord[][] = [];
    let filled = 0;
    for (const word of words) {
        const due = filled + weigh(word) / 2 - share * phrases.length;
        if (phrases.length === 0 || due > (word.joined ? BREATH / 2 : 0)) {
            phrases.push([]);
        }
        phrases[phrases.length - 1].push(word);
        filled += weigh(word);
    }
    return phrases;
}
