// Plays a stretch of a recording: a card's line, a word as sung, or a spoken word.
import type { Span } from '@song/core/timeline/span';
import type { AudioPlayer } from 'expo-audio';

import { closePlayer, endTurn, openPlayer, seekExactly, setRate, startPlayer, takeTurn } from '@/services/audio/sound';
import { audioUri } from '@/services/songs/song-files';

/** Enough for this card, the next, and their spoken words. */
const OPEN_PLAYERS = 4;
const END_SLACK_MS = 8;
const LEAST_WAIT_MS = 10;

const players = new Map<string, Promise<AudioPlayer | null>>();
let turn = 0;
let sounding: { player: AudioPlayer; endMs: number; timer: ReturnType<typeof setTimeout> } | null = null;

/** Android stops timers in the background, and the system resumes a player after a call. Status events still come. */
async function openWatched(uri: string): Promise<AudioPlayer | null> {
    const player = await openPlayer(uri);
    player?.addListener('playbackStatusUpdate', () => {
        if (player.playing && (player !== sounding?.player || player.currentTime * 1000 >= sounding.endMs)) {
            player.pause();
        }
    });
    return player;
}

async function playerFor(uri: string): Promise<AudioPlayer | null> {
    const opening = players.get(uri) ?? openWatched(uri);
    players.delete(uri);
    players.set(uri, opening);
    for (const [oldUri, old] of [...players].slice(0, -OPEN_PLAYERS)) {
        players.delete(oldUri);
        void old.then((player) => {
            if (player && player === sounding?.player) {
                stopClip();
            }
            return player && closePlayer(player);
        });
    }
    const player = await opening;
    if (!player) {
        players.delete(uri);
    }
    return player;
}

export function stopClip(): void {
    turn++;
    endTurn(stopClip);
    if (sounding) {
        clearTimeout(sounding.timer);
        sounding.player.pause();
        sounding = null;
    }
}

/** Goes by the audio's own position, since it starts a little after it is told to. */
function stopAt(player: AudioPlayer, endMs: number, rate: number): void {
    const left = () => (endMs - player.currentTime * 1000) / rate;
    const check = () => (left() <= END_SLACK_MS || player.paused ? stopClip() : stopAt(player, endMs, rate));
    sounding = { player, endMs, timer: setTimeout(check, Math.max(left(), LEAST_WAIT_MS)) };
}

/** Plays `span` of a recording, or all of it. Resolves as it starts, with false if the recording is missing. */
export async function playRecording(source: Promise<string | null>, span: Span | null, rate = 1): Promise<boolean> {
    stopClip();
    takeTurn(stopClip);
    const mine = turn;
    const uri = await source;
    const player = uri ? await playerFor(uri) : null;
    if (mine !== turn) {
        return true;
    }
    if (!player) {
        stopClip();
        return false;
    }
    setRate(player, rate);
    await seekExactly(player, span?.startMs ?? 0);
    if (mine !== turn) {
        return true;
    }
    if (startPlayer(player)) {
        stopAt(player, span?.endMs ?? player.duration * 1000, rate);
    } else {
        stopClip();
    }
    return true;
}

/** Plays a stretch of a stored song. False if the song is not on the device. */
export function playClip(songId: string, span: Span, rate = 1): Promise<boolean> {
    return playRecording(audioUri(songId), span, rate);
}

/** Loads a song ahead of its clip, so that the clip starts at once. False if the song is not on the device. */
export async function prepareClip(songId: string): Promise<boolean> {
    const uri = await audioUri(songId);
    return uri !== null && (await playerFor(uri)) !== null;
}
