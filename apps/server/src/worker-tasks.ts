// The work that would block the event loop. Each task loads only what it needs.
import type { Language } from '@song/core/language';
import type { ClipsRequest } from '@song/singer';

import type { Recording, Sheet } from './singing/recording';

/** An error's class doesn't survive the way back from a worker, so unsingable text is an answer. */
export type Sung<Result> = { result: Result } | { unsingable: string };

async function withSinger<Result>(
    task: (singer: typeof import('@song/singer')) => Promise<Result>,
): Promise<Sung<Result>> {
    const singer = await import('@song/singer');
    try {
        return { result: await task(singer) };
    } catch (error) {
        if (error instanceof singer.UnsingableError) {
            return { unsingable: error.message };
        }
        throw error;
    }
}

export function record(sheet: Sheet) {
    return withSinger<Recording>(async ({ renderSong, renderClips }) => {
        const { mp3: audio, ...timings } = await renderSong(sheet);
        const spoken = await renderClips({ variant: sheet.variant, texts: sheet.lemmas.map(({ text }) => text) });
        const clips = Object.fromEntries(sheet.lemmas.map(({ id }, at) => [id, spoken.clips[at]]));
        return { audio, clips: spoken.mp3, timings: { ...timings, clips } };
    });
}

export function speak(request: ClipsRequest) {
    return withSinger(async ({ renderClips }) => (await renderClips(request)).mp3);
}

export async function setUpDatabase(folder: string) {
    await (await import('./db/embedded')).setUpDatabase(folder);
}

export async function buildWordPack({ lang, native }: { lang: Language; native: Language }) {
    return (await import('./lexicon/pack-file')).buildPackFile(lang, native);
}
