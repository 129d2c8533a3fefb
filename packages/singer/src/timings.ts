// When each line and word is heard.
import { toDecodedSpan, type Interval } from './audio/mp3';
import type { RenderedSong } from './types';

/** A stretch of singing, and the index of the word that it belongs to. */
export interface Sound extends Interval {
    owner: number | null;
}

/** `sounds` are in order. A line with none shares its `rest`, the band's bar, among its words. */
export function timeLine(wordCount: number, sounds: readonly Sound[], rest: Interval): RenderedSong['lines'][number] {
    if (sounds.length === 0) {
        // The rest's second half may already hold the next line's first consonants.
        const end = (rest.start + rest.end) / 2;
        const at = (word: number) => rest.start + ((end - rest.start) * word) / wordCount;
        const words = Array.from({ length: wordCount }, (_, i) => toDecodedSpan({ start: at(i), end: at(i + 1) }));
        return { ...toDecodedSpan({ start: rest.start, end }), words };
    }

    const heard = new Map<number | null, Interval>();
    for (const { owner, start, end } of sounds) {
        heard.set(owner, { start: heard.get(owner)?.start ?? start, end });
    }
    let cursor = sounds[0].start;
    const words = Array.from({ length: wordCount }, (_, word) => {
        const interval = heard.get(word) ?? { start: cursor, end: cursor };
        cursor = interval.end;
        return toDecodedSpan(interval);
    });
    return { ...toDecodedSpan({ start: sounds[0].start, end: sounds[sounds.length - 1].end }), words };
}
