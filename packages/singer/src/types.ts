// What callers give the singer and get back.
import type { Variant } from '@song/core/language';
import type { Genre } from '@song/core/song/schema';

export type Part = 'verse' | 'chorus' | 'bridge';

export interface LyricLine {
    part: Part;
    text: string;
    /** In order. `offset` is where `surface` starts in `text`, in UTF-16 units. */
    words: readonly { surface: string; offset: number }[];
}

export interface SongRequest {
    variant: Variant;
    genre: Genre;
    /** Chooses the key, the chords and the tune. */
    seed: number;
    lines: readonly LyricLine[];
}

/** Times on the decoded MP3. */
export interface Span {
    startMs: number;
    endMs: number;
}

export interface RenderedSong {
    mp3: Uint8Array;
    durationMs: number;
    /** One for each line and word of the request. A word with no sound takes no time. */
    lines: (Span & { words: Span[] })[];
}
