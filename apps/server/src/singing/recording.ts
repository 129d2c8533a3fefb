// What the singer is given for a song, what comes back, and the package made from the two.
import { splitVariant, type Language, type Variant } from '@song/core/language';
import type { Word } from '@song/core/lexicon/types';
import { assemblePackage } from '@song/core/song/assemble';
import type { Genre, Song, SongPackage } from '@song/core/song/schema';
import { withoutStress } from '@song/core/text/fold';
import { lemmaId } from '@song/core/text/lemma-id';
import type { LyricLine } from '@song/core/text/lyrics';
import type { RenderedSong, SongRequest, Span } from '@song/singer';

import { seedOf } from '../hash';

export const TRACKS = ['audio', 'clips'] as const;
export type Track = (typeof TRACKS)[number];

export interface Sheet extends SongRequest {
    lemmas: { id: string; text: string }[];
}

export interface Timings extends Omit<RenderedSong, 'mp3'> {
    /** By lemma id. */
    clips: Record<string, Span>;
}

export interface Recording extends Record<Track, Uint8Array> {
    timings: Timings;
}

export interface LookedUpLine extends LyricLine {
    words: Word[];
    translation?: string;
}

type SungLine = LyricLine & { words: Pick<Word, 'surface' | 'offset' | 'lemma'>[] };

/** Songs with the same `tune` get the same key, chords and melody. */
export function sheetFor(variant: Variant, genre: Genre, tune: string, lines: SungLine[]): Sheet {
    const lemmas = new Map<string, string>();
    for (const { lemma, surface } of lines.flatMap((line) => line.words)) {
        const id = lemmaId(splitVariant(variant).lang, lemma);
        // Where a lemma is sung in its own form, the lyrics show the voice its stress.
        const stressed = withoutStress(surface).toLowerCase() === lemma;
        lemmas.set(id, stressed ? surface.toLowerCase() : (lemmas.get(id) ?? lemma));
    }
    return {
        variant,
        genre,
        seed: seedOf(tune),
        lines: lines.map(({ section, text, words }) => ({
            part: section,
            text,
            words: words.map(({ surface, offset }) => ({ surface, offset })),
        })),
        lemmas: [...lemmas].map(([id, text]) => ({ id, text })),
    };
}

export function packageOf(song: Song, native: Language, lines: LookedUpLine[], timings: Timings): SongPackage {
    return assemblePackage({
        song: { ...song, durationMs: Math.round(timings.durationMs) },
        native,
        timing: 'word',
        audioUrl: `/songs/${song.id}/audio.mp3`,
        clipsUrl: `/songs/${song.id}/clips.mp3`,
        clips: new Map(Object.entries(timings.clips)),
        lines: lines.map((line, row) => ({
            ...line,
            ...timings.lines[row],
            words: line.words.map((word, at) => ({ ...word, ...timings.lines[row].words[at] })),
        })),
    });
}
