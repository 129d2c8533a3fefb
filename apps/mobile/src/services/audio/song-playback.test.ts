import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { players, session, setAudioModeAsync } from '@/testing/fake-audio';
import { packageOf } from '@song/core/song/testing/song-package';

import { playClip, stopClip } from './clips';
import { SongPlayback } from './song-playback';

vi.mock('expo-audio', () => import('@/testing/fake-audio'));
vi.mock('@/services/songs/song-files', () => ({
    audioUri: async (id) => (id === 'gone' ? null : `file:///${id}.mp3`),
}));

const LINES = [
    [2000, 'uno dos tres'],
    [10_000, 'cuatro cinco'],
    [20_000, 'seis siete ocho nueve'],
];
const SETTINGS = { speed: 1, lyricDelayMs: 0, pauseAfterLine: false };
let playback, player, heard;

/** Plays on with no frames drawn, as in the background: only status events arrive. */
async function listen(ms) {
    for (let left = ms; left > 0; left -= 100) {
        await vi.advanceTimersByTimeAsync(100);
        player.report({ currentTime: player.currentTime + (player.playing ? 0.1 * player.rate[0] : 0) });
    }
}

beforeEach(async () => {
    vi.useFakeTimers();
    vi.stubGlobal('requestAnimationFrame', () => 0);
    vi.stubGlobal('cancelAnimationFrame', () => undefined);
    playback = new SongPlayback(packageOf(LINES), 0);
    heard = [];
    playback.onHeard((words) => heard.push(...words.map((word) => word.surface)));
    await playback.open();
    player = players.at(-1);
});

afterEach(() => {
    playback.close();
    vi.useRealTimers();
    vi.unstubAllEnvs();
});

it('plays in silent mode and in the background, with lock-screen controls', () => {
    expect(setAudioModeAsync.mode).toEqual({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
    });
    expect(player.lockScreen.title).toBe('Voy');
});

it('highlights the line at once after a seek, and hears nothing that it skipped', async () => {
    playback.play();
    await listen(3100);
    playback.pause();
    playback.seek(21_000);
    expect(playback.place.get()).toEqual({ line: 2, word: 2 });
    playback.play();
    await listen(700);
    expect(heard).toEqual(['uno', 'dos', 'ocho']);
});

it('hears nothing of a seek made from the lock screen', async () => {
    playback.play();
    await listen(500);
    player.report({ currentTime: 21 });
    expect([playback.place.get().line, heard]).toEqual([2, []]);
});

it('keeps its place when a call pauses it, and follows the lock screen’s Play', async () => {
    playback.play();
    await listen(2500);
    player.report({ playing: false, paused: true });
    await listen(5000);
    expect([playback.phase.get(), Math.round(playback.positionMs.get())]).toEqual(['paused', 2500]);
    player.report({ playing: true, paused: false });
    expect(playback.phase.get()).toBe('playing');
});

it('loops a line, and takes the loop along to the next', async () => {
    playback.playLine(0);
    playback.toggleLoop();
    await listen(20_000);
    expect(new Set(heard)).toEqual(new Set(['uno', 'dos', 'tres']));
    playback.nextLine();
    await listen(20_000);
    expect([playback.loopedLine.get(), playback.place.get().line]).toEqual([1, 1]);
});

it('pauses after each line, and goes on to the next', async () => {
    playback.configure({ ...SETTINGS, pauseAfterLine: true });
    for (const [line, words] of [3, 5, 9].entries()) {
        playback.play();
        await listen(15_000);
        expect([playback.phase.get(), playback.place.get().line, heard.length]).toEqual(['paused', line, words]);
    }
});

it('moves only the highlight by the lyric delay', async () => {
    playback.configure({ ...SETTINGS, lyricDelayMs: 400 });
    playback.play();
    await listen(2600);
    expect([playback.place.get().word, heard]).toEqual([0, ['uno']]);
});

it('goes to the line’s start first, then to the line before', async () => {
    playback.seek(15_000);
    playback.previousLine();
    expect(playback.positionMs.get()).toBe(10_000);
    playback.previousLine();
    expect(playback.positionMs.get()).toBe(2000);
});

it('ends, and then starts from the top', async () => {
    playback.playLine(2);
    await listen(200);
    player.report({ playing: false, paused: true });
    player.report({}, { didJustFinish: true });
    expect(playback.phase.get()).toBe('ended');
    playback.play();
    expect([playback.phase.get(), playback.positionMs.get()]).toEqual(['playing', 0]);
});

it('lets only one sound play at a time', async () => {
    playback.play();
    await playClip('other', { startMs: 1000, endMs: 2000 });
    const clip = players.at(-1);
    expect([player.playing, clip.playing, clip.currentTime]).toEqual([false, true, 1]);
    playback.play();
    expect([player.playing, clip.playing]).toEqual([true, false]);
});

it('ends a clip from status events alone, as in the background', async () => {
    await playClip('other', { startMs: 1000, endMs: 2000 });
    const clip = players.findLast(({ source }) => source.uri.includes('other'));
    clip.report({ currentTime: 2.05 });
    expect(clip.playing).toBe(false);
});

it('stays paused when the system refuses the sound', () => {
    player.play = () => {
        throw new Error('Session activation failed');
    };
    playback.play();
    expect(playback.phase.get()).toBe('paused');
});

it('does not start a clip that was stopped while it loaded', async () => {
    const starting = playClip('late', { startMs: 0, endMs: 500 });
    stopClip();
    await starting;
    expect(players.at(-1).playing).toBe(false);
});

it('plays a line that was asked for while the audio loaded', async () => {
    const opening = playback.open();
    playback.playLine(1);
    await opening;
    expect([players.at(-1).playing, players.at(-1).currentTime]).toEqual([true, 10]);
});

it('reports audio that is missing', async () => {
    const missing = new SongPlayback(packageOf(LINES, { id: 'gone' }), 0);
    await missing.open();
    expect([missing.phase.get(), await playClip('gone', { startMs: 0, endMs: 1 })]).toEqual(['failed', false]);
});

it.each([
    ['ios', false],
    ['android', true],
])(
    'on %s keeps the audio session for a paused song, and after the last sound leaves it active: %s',
    async (os, active) => {
        vi.stubEnv('EXPO_OS', os);
        playback.play();
        await playClip('song', { startMs: 0, endMs: 500 });
        stopClip();
        await vi.advanceTimersByTimeAsync(10_000);
        expect(session.active).toBe(true);

        playback.close();
        await playClip('song', { startMs: 0, endMs: 20_000 });
        await vi.advanceTimersByTimeAsync(10_000);
        expect(session.active).toBe(true);

        await playClip('gone', { startMs: 0, endMs: 500 });
        await vi.advanceTimersByTimeAsync(10_000);
        expect(session.active).toBe(active);
    },
);
