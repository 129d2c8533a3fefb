// The learner's word pack: downloaded once, read from the device ever after, and replaced when the server has a newer one.
import type { Language } from '@song/core/language';
import { createLexicon } from '@song/core/lexicon/create-lexicon';
import { decodePack, type Pack, type PackInfo, packInfoSchema } from '@song/core/lexicon/pack';
import type { Lexicon } from '@song/core/lexicon/types';

import { fetchBytes, fetchJson, PACK_BUILD_MS } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { files } from '@/services/files';

type OnProgress = (share: number) => void;

interface Loading {
    pair: string;
    result: Promise<Lexicon>;
    lexicon: Lexicon | null;
    watchers: Set<OnProgress>;
}

const ROOT = 'lexicon';

/** Only one pair is in memory at a time. */
let current: Loading | null = null;

const pathOf = (pair: string) => `${ROOT}/${pair}.txt`;

/** A pack holds nothing of the learner's, so a damaged one counts as none and is fetched again. */
async function readStored(pair: string): Promise<Pack | null> {
    const text = await files.readText(pathOf(pair));
    try {
        return text === null ? null : decodePack(text);
    } catch {
        return null;
    }
}

function fetchInfo(pair: string): Promise<PackInfo> {
    return fetchJson(`/lexicon/${pair}`, packInfoSchema, { timeoutMs: PACK_BUILD_MS });
}

/** The file is written as bytes and read back as text, which leaves the decoding to the platform. */
async function download(pair: string, info: PackInfo, onProgress?: OnProgress): Promise<Pack> {
    const bytes = await fetchBytes(`/lexicon/${pair}/pack`, { onProgress, expectedBytes: info.bytes });
    if (bytes.length === info.bytes) {
        await files.write(pathOf(pair), bytes);
    }
    const pack = bytes.length === info.bytes ? await readStored(pair) : null;
    if (!pack) {
        throw new ApiError('bad-reply', 'The dictionary didn’t download completely. Try again.', 200);
    }
    return pack;
}

async function update(loading: Loading, version: string): Promise<void> {
    const info = await fetchInfo(loading.pair);
    if (info.version !== version) {
        loading.lexicon = createLexicon(await download(loading.pair, info));
    }
}

async function open(pair: string, onProgress: OnProgress): Promise<{ pack: Pack; stored: boolean }> {
    const stored = await readStored(pair);
    if (stored) {
        return { pack: stored, stored: true };
    }
    onProgress(0);
    return { pack: await download(pair, await fetchInfo(pair), onProgress), stored: false };
}

function start(pair: string): Loading {
    const watchers = new Set<OnProgress>();
    const result = open(pair, (share) => watchers.forEach((watch) => watch(share))).then(
        ({ pack, stored }) => {
            loading.lexicon = createLexicon(pack);
            if (stored) {
                // The stored pack serves if the update fails, and the next launch tries again.
                update(loading, pack.version).catch(() => {});
            }
            return loading.lexicon;
        },
        (error: unknown) => {
            current = current === loading ? null : current;
            throw error;
        },
    );
    const loading: Loading = { pair, result, lexicon: null, watchers };
    return loading;
}

export async function isPackStored(lang: Language, native: Language): Promise<boolean> {
    return (await files.list(ROOT)).includes(pathOf(`${lang}/${native}`));
}

/** The lexicon, if it is already in memory. */
export function loadedLexicon(lang: Language, native: Language): Lexicon | null {
    return current?.pair === `${lang}/${native}` ? current.lexicon : null;
}

/** `onProgress` is called only while the pack downloads. Rejects with an ApiError or a FileWriteError. */
export async function loadLexicon(lang: Language, native: Language, onProgress?: OnProgress): Promise<Lexicon> {
    const pair = `${lang}/${native}`;
    const loading = current?.pair === pair ? current : start(pair);
    current = loading;
    if (onProgress) {
        loading.watchers.add(onProgress);
    }
    try {
        return loading.lexicon ?? (await loading.result);
    } finally {
        loading.watchers.clear();
    }
}

export function removeAllPacks(): Promise<void> {
    current = null;
    return files.remove(ROOT);
}
