// Turns what the learner met in a song into a vocabulary item that needs the song no more.
import type { Language } from '../language';
import type { VocabItem } from '../records/schema';
import type { Lemma, Line, WordToken } from '../song/schema';
import { foldForm } from '../text/fold';

interface InLine {
    line: Line;
    /** The line's times, padded but kept clear of its neighbours. */
    clip: { startMs: number; endMs: number };
    /** The package's `native`. */
    native: Language;
}

export interface SungWord extends InLine {
    lemma: Lemma;
    token: WordToken;
    /** The tokens of the line, so that a repeated word or both parts of a split verb are marked. */
    lineTokens?: readonly WordToken[];
}

export interface SungPhrase extends InLine {
    lang: Language;
    /** The two ends of the span, in either order. */
    from: WordToken;
    to: WordToken;
}

const PHRASE_MARK = '“';

export function phraseId(lang: Language, text: string): string {
    return `${lang}:${PHRASE_MARK}${foldForm(text, lang).replace(/\s+/g, ' ')}`;
}

export function isPhraseId(id: string): boolean {
    return id[3] === PHRASE_MARK;
}

function sourceOf({ line, clip, native }: InLine, spans: VocabItem['line']['spans'], now: number) {
    return {
        meaningLang: native,
        firstSongId: line.songId,
        firstLineId: line.id,
        line: {
            text: line.text,
            translation: line.translation,
            spans,
            startMs: Math.round(clip.startMs),
            endMs: Math.round(clip.endMs),
        },
        addedAt: now,
        updatedAt: now,
        deletedAt: null,
    };
}

export function seenItem(word: SungWord, now: number): VocabItem {
    const { lemma, token, lineTokens = [token] } = word;
    const spans = lineTokens
        .filter((other) => other.lineId === token.lineId && other.lemmaId === token.lemmaId)
        .map(({ offset, surface }) => ({ offset, length: surface.length }));
    return {
        id: lemma.id,
        lang: lemma.lang,
        lemmaId: lemma.id,
        phraseText: null,
        text: lemma.text,
        status: 'seen',
        pos: token.pos,
        freqRank: lemma.freqRank,
        meaning: token.meaning ?? lemma.meaning,
        meaningKind: token.meaningKind,
        ttsUri: lemma.ttsUri,
        changedBy: 'playback',
        ...sourceOf(word, spans, now),
    };
}

export function phraseItem(phrase: SungPhrase, now: number): VocabItem {
    const { lang, line, from, to } = phrase;
    const offset = Math.min(from.offset, to.offset);
    const end = Math.max(from.offset + from.surface.length, to.offset + to.surface.length);
    const text = line.text.slice(offset, end);
    return {
        id: phraseId(lang, text),
        lang,
        lemmaId: null,
        phraseText: text,
        text,
        status: '1',
        pos: null,
        freqRank: null,
        meaning: null,
        meaningKind: 'exact',
        ttsUri: null,
        changedBy: 'learner',
        ...sourceOf(phrase, [{ offset, length: text.length }], now),
    };
}
