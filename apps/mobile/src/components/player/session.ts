// One visit to a song: what is being looked up or selected, and whether Follow has yielded.
import type { SongPackage, WordToken } from '@song/core/song/schema';
import { paddedSpan } from '@song/core/timeline/span';
import { seenItem, type SungPhrase, type SungWord } from '@song/core/vocabulary/items';

import { LyricLayout, type Point } from '@/components/player/lyric-layout';
import type { WordSubject } from '@/components/word/WordDetails';
import { SongPlayback } from '@/services/audio/song-playback';
import { createSignal } from '@/utils/signal';

/** Words of one line. `to` comes before `from` after a backward drag. */
export interface Selection {
    line: number;
    from: number;
    to: number;
}

export class PlayerSession {
    readonly playback: SongPlayback;
    readonly layout = new LyricLayout();
    /** The subject stays after closing, so that the sheet remains drawn for the next tap. */
    readonly lookup;
    readonly selection = createSignal<Selection | null>(null);
    /** The learner has scrolled away from the current line. */
    readonly wandered = createSignal(false);
    /** Where each lemma was first heard on this visit. */
    readonly heard = new Map<string, SungWord>();
    readonly dockHeight = createSignal(0);

    private readonly lemmas;
    private readonly lineIndexes;
    private resumeAfterLookup = false;

    constructor(
        readonly pack: SongPackage,
        startMs: number,
    ) {
        this.playback = new SongPlayback(pack, startMs);
        this.lemmas = new Map(pack.lemmas.map((lemma) => [lemma.id, lemma]));
        this.lineIndexes = new Map(pack.lines.map((line, index) => [line.id, index]));
        this.lookup = createSignal({
            open: false,
            subject: pack.tokens.length > 0 ? this.subjectOf(pack.tokens[0]) : null,
        });
    }

    sungWord(token: WordToken): SungWord {
        const line = this.lineIndexes.get(token.lineId);
        const lemma = this.lemmas.get(token.lemmaId);
        if (line === undefined || !lemma) {
            throw new Error(`The song has no entry for “${token.surface}”.`);
        }
        return { ...this.inLine(line), lemma, token, lineTokens: this.playback.timeline.words[line] };
    }

    phraseOf({ line, from, to }: Selection): SungPhrase {
        const words = this.playback.timeline.words[line];
        return { ...this.inLine(line), lang: this.pack.song.lang, from: words[from], to: words[to] };
    }

    /** Looks the word up or, while a phrase is being selected, moves its end there. */
    tapWord(line: number, word: number): void {
        const selection = this.selection.get();
        if (selection) {
            this.selection.set(selection.line === line ? { ...selection, to: word } : { line, from: word, to: word });
            return;
        }
        this.openLookup(this.subjectOf(this.playback.timeline.words[line][word]));
    }

    openLookup(subject: WordSubject): void {
        this.resumeAfterLookup ||= this.playback.phase.get() === 'playing';
        this.playback.pause();
        this.lookup.set({ open: true, subject });
    }

    closeLookup = (): void => {
        this.lookup.set({ ...this.lookup.get(), open: false });
        if (this.resumeAfterLookup) {
            this.resumeAfterLookup = false;
            this.playback.play();
        }
    };

    startSelection(line: number, word: number): void {
        if (word >= 0) {
            this.selection.set({ line, from: word, to: word });
        }
    }

    hold = (point: Point): void => {
        const line = this.layout.lineAt(point);
        this.startSelection(line, this.layout.wordNear(line, point));
    };

    drag = (point: Point): void => {
        const selection = this.selection.get();
        const to = selection ? this.layout.wordNear(selection.line, point) : -1;
        if (selection && to >= 0 && to !== selection.to) {
            this.selection.set({ ...selection, to });
        }
    };

    clearSelection = (): void => this.selection.set(null);

    private inLine(line: number) {
        const { lines, song, native } = this.pack;
        return { line: lines[line], clip: paddedSpan(lines, line, song.durationMs), native };
    }

    private subjectOf(token: WordToken): WordSubject {
        const target = this.sungWord(token);
        const { tokens, timing, song } = this.pack;
        const sung = timing === 'word' ? paddedSpan(tokens, tokens.indexOf(token), song.durationMs) : undefined;
        return { item: seenItem(target, 0), target, sung };
    }
}
