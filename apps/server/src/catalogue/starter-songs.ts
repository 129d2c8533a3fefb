// Reads one variant's starter songs from the content folder.
import { splitVariant, type Variant } from '@song/core/language';
import { LEVELS, type Song } from '@song/core/song/schema';
import { parseSongFile, parseSongInfo, type SongFileLine } from '@song/core/song/song-file';
import { lemmaId } from '@song/core/text/lemma-id';

import { readContent, songSlugs } from '../lexicon/content';
import { sheetFor, type Sheet } from '../singing/recording';
import { keyOf } from './recordings';

export interface StarterSong {
    slug: string;
    song: Song;
    lines: SongFileLine[];
    sheet: Sheet;
    /** Names the song's recording. */
    key: string;
}

/** The sample comes first, then the rest from the easiest. */
export function readStarterSongs(variant: Variant, contentDir: string): StarterSong[] {
    const { lang, accent } = splitVariant(variant);
    const songs = songSlugs(contentDir).flatMap((slug): StarterSong[] => {
        const { title, lines } = parseSongFile(readContent(`songs/${slug}/${variant}.txt`, contentDir), lang);
        if (lines.length === 0) {
            return [];
        }
        const info = parseSongInfo(readContent(`songs/${slug}/song.txt`, contentDir));
        const lemmaIds = [...new Set(lines.flatMap(({ words }) => words.map(({ lemma }) => lemmaId(lang, lemma))))];
        const song: Song = {
            ...info,
            id: `${slug}-${variant}`,
            source: 'starter',
            lang,
            accent,
            title,
            durationMs: 0,
            lemmaIds,
        };
        const sheet = sheetFor(variant, info.genre, slug, lines);
        return [{ slug, song, lines, sheet, key: keyOf(sheet) }];
    });
    const place = ({ song }: StarterSong) => (song.sample ? -1 : LEVELS.indexOf(song.level));
    return songs.sort((a, b) => place(a) - place(b));
}
