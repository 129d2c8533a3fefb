// Builds a song package from looked-up, timed lines. The server and the importer both use it.
import type { Language } from '../language';
import { grammarOf } from '../lexicon/grammar';
import { headwordsOf } from '../lexicon/senses';
import type { Word } from '../lexicon/types';
import { withoutStress } from '../text/fold';
import { lemmaId } from '../text/lemma-id';
import type { Lemma, Line, Song, SongPackage, WordToken } from './schema';

interface Timed {
    startMs: number;
    endMs: number;
}

export type TimedWord = Word & Timed;

export interface TimedLine extends Timed {
    text: string;
    translation?: string;
    opensSection: boolean;
    words: TimedWord[];
}

export interface PackageParts {
    song: Omit<Song, 'lemmaIds'>;
    native: Language;
    timing: SongPackage['timing'];
    audioUrl: string | null;
    clipsUrl: string | null;
    lines: TimedLine[];
    /** Where each lemma is spoken in the recording at `clipsUrl`, by lemma id. */
    clips?: ReadonlyMap<string, Timed>;
}

/** The `up` of give up, or the `an` of anrufen, whose verb has been glossed already. */
function isParticle({ surface, lemma, pos }: Word, earlier: Word[], particles: Set<string>): boolean {
    const form = surface.toLowerCase();
    const isPart = lemma.endsWith(` ${form}`) || (particles.has(form) && lemma.startsWith(form));
    return pos === 'VERB' && isPart && earlier.some((word) => word.lemma === lemma && word.surface !== surface);
}

/** Each word's first meaning. A word with none stays as sung; one that is only explained, such as an article, drops out. */
export function glossWordByWord(words: Word[], lang: Language): string {
    const { particles } = grammarOf(lang);
    return words
        .filter((word, index) => !isParticle(word, words.slice(0, index), particles))
        .flatMap(({ meaning, surface }) => (meaning === null ? [surface] : headwordsOf(meaning).slice(0, 1)))
        .join(' ');
}

function wholeMilliseconds({ startMs, endMs }: Timed): Timed {
    const start = Math.max(0, Math.round(startMs));
    return { startMs: start, endMs: Math.max(start, Math.round(endMs)) };
}

function collectLemmas({ song: { lang }, lines, clips, clipsUrl }: PackageParts): Lemma[] {
    const lemmas = new Map<string, Lemma>();
    for (const { lemma, meaning, pos, rank } of lines.flatMap((line) => line.words)) {
        const id = lemmaId(lang, lemma);
        if (lemmas.has(id)) {
            continue;
        }
        const clip = clips?.get(id);
        const times = clip && wholeMilliseconds(clip);
        const ttsUri = times && clipsUrl ? `${clipsUrl}#t=${times.startMs / 1000},${times.endMs / 1000}` : null;
        lemmas.set(id, { id, lang, text: lemma, meaning, pos, freqRank: rank, ttsUri });
    }
    return [...lemmas.values()];
}

/** Ids derive from the song's id and the position, so they are the same in every native language. */
export function assemblePackage(parts: PackageParts): SongPackage {
    const { song, native, timing, audioUrl, clipsUrl } = parts;
    const lines = parts.lines.map((line, index): Line => ({
        id: `${song.id}:${index}`,
        songId: song.id,
        index,
        text: line.text,
        translation: line.translation ? withoutStress(line.translation) : glossWordByWord(line.words, song.lang),
        glossed: !line.translation,
        opensSection: line.opensSection,
        ...wholeMilliseconds(line),
    }));
    const tokens = lines.flatMap((line) =>
        parts.lines[line.index].words.map((word, index): WordToken => ({
            id: `${line.id}:${index}`,
            lineId: line.id,
            index,
            surface: word.surface,
            offset: word.offset,
            lemmaId: lemmaId(song.lang, word.lemma),
            pos: word.pos,
            meaning: word.meaning,
            meaningKind: word.meaningKind,
            ...wholeMilliseconds(word),
        })),
    );
    const lemmas = collectLemmas(parts);
    const lemmaIds = lemmas.map(({ id }) => id);
    return { song: { ...song, lemmaIds }, native, timing, audioUrl, clipsUrl, lines, tokens, lemmas };
}
