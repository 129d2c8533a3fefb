// What a job's request means: a brief for the writer, and the song to show until the real one exists.
import type { JobRequest } from '@song/core/api/jobs';
import { splitVariant, variantOf } from '@song/core/language';
import type { Song } from '@song/core/song/schema';
import { withoutStress } from '@song/core/text/fold';
import { splitLyrics } from '@song/core/text/lyrics';

import type { Brief } from '../writers/writer';

const TITLE_LENGTH = 48;

/** Null for a learner's own lyrics. */
export function briefOf(request: JobRequest, knownLemmas: string[], seed: string): Brief | null {
    const { description, newRatio } = request;
    return description && newRatio !== undefined
        ? { ...request, description, newRatio, known: new Set(knownLemmas), seed }
        : null;
}

function titleFrom(text: string): string {
    const characters = [...withoutStress(text).replace(/\s+/g, ' ')];
    if (characters.length <= TITLE_LENGTH) {
        return characters.join('').replace(/[,;:]$/, '');
    }
    return `${characters.slice(0, TITLE_LENGTH).join('').replace(/ \S*$/, '')}…`;
}

export function provisionalSong(
    id: string,
    { lang, accent, genre, level, description, lyrics = '' }: JobRequest,
): Song {
    return {
        ...splitVariant(variantOf(lang, accent)),
        id,
        source: description ? 'generated' : 'lyrics',
        title: titleFrom(description ?? splitLyrics(lyrics)[0].text),
        genre,
        level: level ?? 'A1',
        durationMs: 0,
        sample: false,
        lemmaIds: [],
    };
}
