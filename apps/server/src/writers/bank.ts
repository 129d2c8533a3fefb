// The line bank: the same lines in every variant, under topics.
import { splitVariant, variantOf, type Language, type Variant } from '@song/core/language';
import type { Word } from '@song/core/lexicon/types';
import { readRows } from '@song/core/text/content-file';
import { topicSchema, type Topic } from '@song/core/writing/topics';
import { LRUCache } from 'lru-cache';

import { readContent } from '../lexicon/content';
import { loadLexicon } from '../lexicon/load';

export interface BankLine {
    topic: Topic;
    text: string;
    /** The same line in English, which finds it in every other variant. */
    bankKey: string;
    translation?: string;
    words: Word[];
}

export function readBank(variant: Variant): Pick<BankLine, 'topic' | 'text'>[] {
    let topic: Topic;
    return readRows(readContent(`bank/${variant}.txt`)).flatMap(({ text }) => {
        const header = /^\[(.*)\]$/.exec(text);
        if (header) {
            topic = topicSchema.parse(header[1]);
            return [];
        }
        return [{ topic, text }];
    });
}

const banks = new LRUCache<string, BankLine[]>({ max: 40 });

/** A variant's lines, looked up and translated for one native language. */
export async function loadBank(variant: Variant, native: Language): Promise<BankLine[]> {
    const key = `${variant} ${native}`;
    const cached = banks.get(key);
    if (cached) {
        return cached;
    }
    const lexicon = await loadLexicon(splitVariant(variant).lang, native);
    const [own, english, translated] = [variant, 'en' as const, variantOf(native)].map(readBank);
    const lines = own.map((line, at) => ({
        ...line,
        bankKey: english[at].text,
        translation: translated.at(at)?.text,
        words: lexicon.lookUpLine(line.text),
    }));
    banks.set(key, lines);
    return lines;
}
