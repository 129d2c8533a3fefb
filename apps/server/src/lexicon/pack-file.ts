// A pack as the server sends it.
import { gzipSync } from 'node:zlib';

import type { Language } from '@song/core/language';
import { encodePack, type PackInfo } from '@song/core/lexicon/pack';

import { buildPack } from './build-pack';

export interface PackFile {
    info: PackInfo;
    text: string;
    gzipped: Uint8Array;
}

export function buildPackFile(lang: Language, native: Language): PackFile {
    const pack = buildPack(lang, native);
    const text = encodePack(pack);
    const bytes = Buffer.from(text);
    return { info: { version: pack.version, bytes: bytes.length }, text, gzipped: gzipSync(bytes, { level: 5 }) };
}
