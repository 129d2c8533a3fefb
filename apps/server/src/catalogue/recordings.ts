// Renders each starter song once and keeps it: a folder of audio and timings, named for the lyrics and the singer.
import { SINGER_VERSION } from '@song/singer';
import { LRUCache } from 'lru-cache';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sha256 } from '../hash';
import { TRACKS, type Recording, type Sheet, type Timings, type Track } from '../singing/recording';
import type { Studio, Urgency } from '../singing/studio';

/** Lets several servers agree on one recording. */
export type ShareRecording = (key: string, render: () => Promise<Recording>) => Promise<Recording>;

/** About 50 songs. */
const MOST_BYTES_IN_MEMORY = 64e6;

export const keyOf = (sheet: Sheet) => sha256(JSON.stringify([SINGER_VERSION, sheet])).slice(0, 32);

export function createRecordings(root: string, studio: Studio, share: ShareRecording = (_key, render) => render()) {
    const underWay = new Map<string, Promise<void>>();
    const folderOf = (key: string) => join(root, key);
    // Streaming a song from disk takes dozens of turns of the event loop, each of which waits when the server is busy.
    const recent = new LRUCache<string, Buffer>({
        maxSize: MOST_BYTES_IN_MEMORY,
        sizeCalculation: ({ length }) => length,
        ignoreFetchAbort: true,
        fetchMethod: (path) => readFile(path),
    });
    const read = (key: string, name: string) => recent.forceFetch(join(folderOf(key), name));

    /** The folder gets its name last, so one that exists is whole. */
    async function store(key: string, recording: Recording) {
        await mkdir(root, { recursive: true });
        const draft = await mkdtemp(join(root, 'draft-'));
        try {
            await writeFile(join(draft, 'timings.json'), JSON.stringify(recording.timings), { flush: true });
            for (const track of TRACKS) {
                await writeFile(join(draft, `${track}.mp3`), recording[track], { flush: true });
            }
            await rename(draft, folderOf(key));
        } catch (error) {
            await rm(draft, { recursive: true, force: true });
            // Another process with the same folder may have finished first.
            if (!existsSync(folderOf(key))) {
                throw error;
            }
        }
    }

    return {
        has: (key: string) => existsSync(folderOf(key)),

        async ensure(key: string, sheet: Sheet, urgency: Urgency = 'now'): Promise<void> {
            if (!underWay.has(key) && !existsSync(folderOf(key))) {
                const stored = share(key, () => studio.record(sheet, urgency)).then((recording) =>
                    store(key, recording),
                );
                underWay.set(
                    key,
                    stored.finally(() => underWay.delete(key)),
                );
            }
            await underWay.get(key);
        },

        async timings(key: string): Promise<Timings> {
            return JSON.parse(String(await read(key, 'timings.json')));
        },

        track: (key: string, track: Track) => read(key, `${track}.mp3`),
    };
}
