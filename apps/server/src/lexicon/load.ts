// The server's lexicons. A pair's pack is built in a worker thread when it is first needed, and kept while in use.
import type { Language } from '@song/core/language';
import { createLexicon } from '@song/core/lexicon/create-lexicon';
import { decodePack, type PackInfo } from '@song/core/lexicon/pack';
import type { Lexicon } from '@song/core/lexicon/types';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';

import { paths } from '../paths';
import type { PackFile } from './pack-file';

interface Loaded {
    info: PackInfo;
    gzipped: Uint8Array;
    lexicon: Lexicon;
}

const MOST_PAIRS = 24;
const IDLE_MS = 30_000;

let builders: Piscina | undefined;

const pairs = new LRUCache<string, Loaded, { lang: Language; native: Language }>({
    max: MOST_PAIRS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
        builders ??= new Piscina({ filename: paths.worker, minThreads: 0, maxThreads: 2, idleTimeout: IDLE_MS });
        const { text, info, gzipped }: PackFile = await builders.run(context, { name: 'buildWordPack' });
        return { info, gzipped, lexicon: createLexicon(decodePack(text)) };
    },
});

export function loadPack(lang: Language, native: Language): Promise<Loaded> {
    return pairs.forceFetch(`${lang}-${native}`, { context: { lang, native } });
}

export async function loadLexicon(lang: Language, native: Language): Promise<Lexicon> {
    return (await loadPack(lang, native)).lexicon;
}
