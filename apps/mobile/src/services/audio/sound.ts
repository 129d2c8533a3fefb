// What all of the app's sounds share: one plays at a time, in silent mode and in the background too.
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

/** A player's status has no error field, so audio that won't load shows only as a wait. */
const LOAD_TIMEOUT_MS = 6000;
/** Status events drive looping and auto-add in the background, where no frames are drawn. */
const STATUS_INTERVAL_MS = 100;
/** Long enough that another app's music doesn't start between a card's word and its line. */
const HAND_BACK_MS = 2000;

/** The sounds that have begun and not ended, each by its `stop`. A paused song is one of them. */
const unfinished = new Set<() => void>();
let handingBack: ReturnType<typeof setTimeout> | undefined;
let audioMode: Promise<void> | undefined;
let silenceCurrent: (() => void) | undefined;

/** Silences whatever is sounding. `stop` is called in turn when the next sound starts. */
export function takeTurn(stop: () => void): void {
    unfinished.add(stop);
    clearTimeout(handingBack);
    const previous = silenceCurrent;
    silenceCurrent = stop;
    if (previous !== stop) {
        previous?.();
    }
}

/** After the last sound, lets another app's music resume. On Android the same call would disable our own audio. */
export function endTurn(stop: () => void): void {
    if (unfinished.delete(stop) && unfinished.size === 0 && process.env.EXPO_OS === 'ios') {
        // If iOS refuses, the session stays ours until the next sound ends.
        handingBack = setTimeout(() => void setIsAudioActiveAsync(false).catch(() => undefined), HAND_BACK_MS);
    }
}

export function closePlayer(player: AudioPlayer): void {
    player.pause();
    player.remove();
    player.release();
}

export function prepareSound(): Promise<void> {
    return (audioMode ??= setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
    }));
}

export function silence(): void {
    silenceCurrent?.();
}

/** False when the system won't give the app the sound, as during a call on iOS. */
export function startPlayer(player: AudioPlayer): boolean {
    try {
        player.play();
        return true;
    } catch {
        return false;
    }
}

/** Resolves once the audio can play, or with null if it does not load. */
export async function openPlayer(uri: string): Promise<AudioPlayer | null> {
    await prepareSound();
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
    if (player.isLoaded) {
        return player;
    }
    return new Promise((resolve) => {
        const timer = setTimeout(finish, LOAD_TIMEOUT_MS);
        const listener = player.addListener('playbackStatusUpdate', (status) => {
            if (status.isLoaded) {
                finish();
            }
        });
        function finish() {
            clearTimeout(timer);
            listener.remove();
            const loaded = player.isLoaded;
            if (!loaded) {
                closePlayer(player);
            }
            resolve(loaded ? player : null);
        }
    });
}

/** Without the zero tolerances, iOS seeks only to somewhere near. */
export function seekExactly(player: AudioPlayer, ms: number): Promise<void> {
    return player.seekTo(ms / 1000, 0, 0);
}

/** Only the `high` quality keeps pitch in a browser. */
export function setRate(player: AudioPlayer, rate: number): void {
    player.setPlaybackRate(rate, 'high');
}
