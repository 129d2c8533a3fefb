// One song playing: its position, the line and word being sung, looping, and pausing after lines.
import type { SongPackage, WordToken } from '@song/core/song/schema';
import { advance, heardPosition, jumpTo, type Playhead } from '@song/core/timeline/playhead';
import { paddedSpan } from '@song/core/timeline/span';
import { createTimeline, type Timeline } from '@song/core/timeline/timeline';
import type { AudioPlayer, AudioStatus } from 'expo-audio';

import { closePlayer, endTurn, openPlayer, seekExactly, setRate, startPlayer, takeTurn } from '@/services/audio/sound';
import { audioUri } from '@/services/songs/song-files';
import { createSignal } from '@/utils/signal';

export type PlaybackPhase = 'loading' | 'failed' | 'paused' | 'playing' | 'ended';

export interface PlaybackSettings {
    speed: number;
    lyricDelayMs: number;
    pauseAfterLine: boolean;
}

/** "Previous" this far into a line goes to its start, as on any music player. */
const RESTART_MS = 1500;
/** What is drawn now reaches the screen a frame later. */
const FRAME_LEAD_MS = 17;
/** A line is left this long before the next begins, so that a late frame doesn't sound the next one's start. */
const LINE_GUARD_MS = 30;

export class SongPlayback {
    readonly timeline: Timeline;
    readonly phase = createSignal<PlaybackPhase>('loading');
    readonly positionMs = createSignal(0);
    /** The line and word being sung; -1 for none. */
    readonly place = createSignal({ line: -1, word: -1 });
    readonly loopedLine = createSignal<number | null>(null);

    private player: AudioPlayer | null = null;
    private head: Playhead;
    private settings: PlaybackSettings = { speed: 1, lyricDelayMs: 0, pauseAfterLine: false };
    private heardListeners = new Set<(words: WordToken[]) => void>();
    private seeks = 0;
    private frame = 0;
    private openings = 0;
    private playOnceOpen = false;

    constructor(
        private readonly pack: SongPackage,
        startMs: number,
    ) {
        this.timeline = createTimeline(pack);
        this.head = jumpTo(startMs, Date.now());
        this.publish();
    }

    async open(): Promise<void> {
        this.close();
        const opening = this.openings;
        this.phase.set('loading');
        const uri = await audioUri(this.pack.song.id);
        const player = uri ? await openPlayer(uri) : null;
        if (opening !== this.openings) {
            return player ? closePlayer(player) : undefined;
        }
        if (!player) {
            return this.phase.set('failed');
        }
        this.player = player;
        player.addListener('playbackStatusUpdate', this.onStatus);
        player.setActiveForLockScreen(true, { title: this.pack.song.title, artist: 'Song Language Learning' });
        this.phase.set('paused');
        this.seek(this.head.positionMs);
        if (this.playOnceOpen) {
            this.play();
        }
    }

    close(): void {
        this.openings++;
        endTurn(this.pause);
        cancelAnimationFrame(this.frame);
        if (this.player) {
            this.player.removeAllListeners('playbackStatusUpdate');
            this.player.clearLockScreenControls();
            closePlayer(this.player);
            this.player = null;
        }
    }

    /** Reports the words whose end continuous playback crosses. */
    onHeard(listener: (words: WordToken[]) => void): () => void {
        this.heardListeners.add(listener);
        return () => this.heardListeners.delete(listener);
    }

    configure(settings: PlaybackSettings): void {
        this.read();
        this.settings = settings;
        if (this.player && this.phase.get() === 'playing') {
            setRate(this.player, settings.speed);
        }
        this.publish();
    }

    play = (): void => {
        this.playOnceOpen = !this.player;
        if (!this.player) {
            return;
        }
        if (this.phase.get() === 'ended') {
            this.seek(0);
        }
        setRate(this.player, this.settings.speed);
        if (startPlayer(this.player)) {
            this.enterPlaying();
        }
    };

    pause = (): void => {
        this.playOnceOpen = false;
        if (this.player && this.phase.get() === 'playing') {
            this.player.pause();
            this.leavePlaying('paused');
        }
    };

    toggle = (): void => (this.phase.get() === 'playing' ? this.pause() : this.play());

    seek = (ms: number): void => {
        this.land(Math.max(0, Math.min(ms, this.pack.song.durationMs)));
        if (this.player) {
            this.seeks++;
            void seekExactly(this.player, this.head.positionMs).finally(() => this.seeks--);
        }
    };

    playLine = (line: number): void => {
        this.seek(this.timeline.lines[line].startMs);
        this.play();
    };

    previousLine = (): void => {
        const { lines } = this.timeline;
        const { line } = this.place.get();
        const restart = line >= 0 && this.head.positionMs - lines[line].startMs > RESTART_MS;
        this.seek(lines[restart ? line : line - 1]?.startMs ?? 0);
    };

    nextLine = (): void => {
        const next = this.timeline.lines[this.place.get().line + 1];
        if (next) {
            this.seek(next.startMs);
        }
    };

    toggleLoop = (): void => {
        const line = this.loopedLine.get() === null ? Math.max(0, this.place.get().line) : null;
        this.loopedLine.set(line);
        if (line !== null && this.head.positionMs >= this.lineExit(line)) {
            this.seek(this.timeline.lines[line].startMs);
        }
    };

    private lineExit(line: number): number {
        const { lines } = this.timeline;
        const { durationMs } = this.pack.song;
        const next = lines[line + 1]?.startMs ?? durationMs;
        return Math.min(paddedSpan(lines, line, durationMs).endMs, next - LINE_GUARD_MS);
    }

    /** A jump takes the loop with it. */
    private land(ms: number): void {
        this.head = jumpTo(ms, Date.now());
        if (this.loopedLine.get() !== null) {
            this.loopedLine.set(Math.max(0, this.timeline.lineAt(ms)));
        }
        if (this.phase.get() === 'ended') {
            this.phase.set('paused');
        }
        this.publish();
    }

    private enterPlaying(): void {
        takeTurn(this.pause);
        this.head = { ...this.head, readAt: Date.now() };
        this.phase.set('playing');
        cancelAnimationFrame(this.frame);
        this.frame = requestAnimationFrame(this.onFrame);
    }

    private leavePlaying(phase: 'paused' | 'ended'): void {
        cancelAnimationFrame(this.frame);
        this.phase.set(phase);
    }

    private onFrame = (): void => {
        this.frame = requestAnimationFrame(this.onFrame);
        this.read();
    };

    /** Follows what the system does: the song's end, a call, unplugged headphones, the lock screen's buttons. */
    private onStatus = (status: AudioStatus): void => {
        const phase = this.phase.get();
        if (!this.player || this.seeks > 0) {
            return;
        }
        // An earlier event may already have found the player stopped.
        if (status.didJustFinish && phase !== 'ended') {
            this.moveTo({ ...this.head, positionMs: this.pack.song.durationMs });
            if (this.loopedLine.get() !== null) {
                return this.play();
            }
            this.player.pause();
            return this.leavePlaying('ended');
        }
        // The player itself is asked, since an event may describe a state that has passed.
        if (phase === 'playing' && this.player.paused && !this.player.isBuffering) {
            this.leavePlaying('paused');
        } else if (phase !== 'playing' && this.player.playing) {
            this.enterPlaying();
        }
        this.read();
    };

    private read(): void {
        if (!this.player || this.seeks > 0 || this.phase.get() === 'ended') {
            return;
        }
        const reading = { positionMs: this.player.currentTime * 1000, readAt: Date.now(), rate: this.settings.speed };
        const { head, jumped } = advance(this.head, reading);
        if (jumped) {
            this.land(head.positionMs);
        } else if (this.phase.get() === 'playing') {
            this.moveTo(head);
        }
    }

    private moveTo(head: Playhead): void {
        const fromMs = this.head.positionMs;
        const looped = this.loopedLine.get();
        const line = looped ?? this.timeline.lineAt(fromMs);
        const stops = line >= 0 && (looped !== null || this.settings.pauseAfterLine);
        const exitMs = stops ? this.lineExit(line) : Infinity;
        const leaving = fromMs < exitMs && exitMs <= head.positionMs;
        this.head = leaving ? { ...head, positionMs: exitMs } : head;

        const heard = this.timeline.heardBetween(
            fromMs,
            leaving ? Math.max(exitMs, this.timeline.lines[line].endMs) : head.positionMs,
        );
        if (heard.length > 0) {
            this.heardListeners.forEach((listener) => listener(heard));
        }
        if (leaving && this.settings.pauseAfterLine) {
            this.pause();
        }
        if (leaving && looped !== null) {
            this.seek(this.timeline.lines[line].startMs);
        }
        this.publish();
    }

    private publish(): void {
        const { speed, lyricDelayMs } = this.settings;
        const lead = this.phase.get() === 'playing' ? FRAME_LEAD_MS : 0;
        const ms = heardPosition(this.head, lyricDelayMs - lead, speed);
        const line = this.timeline.lineAt(ms);
        const word = this.timeline.wordAt(line, ms);
        const place = this.place.get();
        if (place.line !== line || place.word !== word) {
            this.place.set({ line, word });
        }
        this.positionMs.set(this.head.positionMs);
    }
}
