// The starter songs: their list, their packages and their audio files. It needs no HTTP server and no database.
import { variantOf, VARIANTS, type Language, type Variant } from '@song/core/language';
import type { SenseTable } from '@song/core/lexicon/senses';
import { resolveGlosses } from '@song/core/song/glossed-words';
import type { Song, SongPackage } from '@song/core/song/schema';
import { join } from 'node:path';
import PQueue from 'p-queue';

import { defaultLexicon } from '../default-lexicon';
import { notFound } from '../http/errors';
import { loadSenses } from '../lexicon/content';
import { paths } from '../paths';
import { packageOf, type Track } from '../singing/recording';
import { createStudio, type Studio } from '../singing/studio';
import { createRecordings, type ShareRecording } from './recordings';
import { readStarterSongs, type StarterSong } from './starter-songs';

interface CatalogueOptions {
    /** Recordings are kept in its `recordings` folder. */
    dataDir: string;
    contentDir?: string;
    studio?: Studio;
    share?: ShareRecording;
}

export type Catalogue = ReturnType<typeof createCatalogue>;

export function createCatalogue({
    dataDir,
    contentDir = paths.content,
    studio = createStudio(),
    share,
}: CatalogueOptions) {
    const recordings = createRecordings(join(dataDir, 'recordings'), studio, share);
    const byVariant = new Map<Variant, StarterSong[]>();
    const durations = new Map<string, number>();
    const ahead = new PQueue({ concurrency: 1 });
    const plannedAhead = new Set<Variant>();
    let senses: SenseTable | undefined;

    function songsOf(variant: Variant): StarterSong[] {
        const songs = byVariant.get(variant) ?? readStarterSongs(variant, contentDir);
        byVariant.set(variant, songs);
        return songs;
    }

    function find(id: string): StarterSong {
        const variant = VARIANTS.find((each) => id.endsWith(`-${each}`));
        const found = variant && songsOf(variant).find(({ song }) => song.id === id);
        if (!found) {
            throw notFound('song');
        }
        return found;
    }

    async function withDuration({ song, key }: StarterSong): Promise<Song> {
        if (!durations.has(key) && recordings.has(key)) {
            durations.set(key, Math.round((await recordings.timings(key)).durationMs));
        }
        return { ...song, durationMs: durations.get(key) ?? 0 };
    }

    return {
        /** Renders nothing. */
        list: (variant: Variant): Promise<Song[]> => Promise.all(songsOf(variant).map(withDuration)),

        /** Waits for the render. */
        async package(id: string, native: Language): Promise<SongPackage> {
            const { slug, song, lines, sheet, key } = find(id);
            const [ranks] = await Promise.all([defaultLexicon(song.lang), recordings.ensure(key, sheet)]);
            const table = (senses ??= loadSenses(contentDir));
            const parallel = songsOf(variantOf(native)).find((other) => other.slug === slug)?.lines;
            const lookedUp = lines.map((line, at) => ({
                ...line,
                words: resolveGlosses(line.words, table, { ...ranks, native }),
                translation: parallel?.length === lines.length ? parallel[at].text : undefined,
            }));
            return packageOf(song, native, lookedUp, await recordings.timings(key));
        },

        /** An MP3 file's bytes. Waits for the render. */
        async track(id: string, track: Track): Promise<Buffer> {
            const { key, sheet } = find(id);
            await recordings.ensure(key, sheet);
            return recordings.track(key, track);
        },

        /** Renders the variant's songs one at a time, at low priority. The app already holds the sample. */
        renderAhead(variant: Variant, onError: (error: unknown) => void) {
            if (plannedAhead.has(variant)) {
                return;
            }
            plannedAhead.add(variant);
            for (const { key, sheet } of songsOf(variant).filter(({ song }) => !song.sample)) {
                ahead.add(() => recordings.ensure(key, sheet, 'ahead')).catch(onError);
            }
        },

        async close() {
            ahead.clear();
            await studio.close();
        },
    };
}
