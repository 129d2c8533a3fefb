// The Whisper model that learners' devices download: taken from a folder, or fetched into it once.
import type { SpeechModel } from '@song/core/api/speech-model';
import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { Config } from '../config';

async function download(url: string, path: string, signal: AbortSignal): Promise<void> {
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body) {
        throw new Error(`${url} answered ${response.status}. Put the file at ${path}.`);
    }
    const draft = `${path}.${randomUUID()}`;
    try {
        await pipeline(response.body as unknown as AsyncIterable<Uint8Array>, createWriteStream(draft));
        await rename(draft, path);
    } finally {
        await rm(draft, { force: true });
    }
}

export async function prepareModel(
    { folder, file, source }: Config['speechModel'],
    signal: AbortSignal,
): Promise<SpeechModel> {
    const path = join(folder, file);
    if (!existsSync(path)) {
        await mkdir(folder, { recursive: true });
        await download(`${source}/${file}`, path, signal);
    }
    const hash = createHash('sha256');
    await pipeline(createReadStream(path), hash);
    return { bytes: (await stat(path)).size, sha256: hash.digest('hex') };
}
