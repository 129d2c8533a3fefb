// A stand-in for expo-audio whose position moves only when a test says so.
export const players = [];

export async function setAudioModeAsync(mode) {
    setAudioModeAsync.mode = mode;
}

export const session = { active: false };

export async function setIsAudioActiveAsync(active) {
    session.active = active;
}

export function createAudioPlayer(source) {
    const listeners = new Set();
    const player = {
        source,
        isLoaded: true,
        isBuffering: false,
        playing: false,
        paused: true,
        currentTime: 0,
        duration: 600,
        rate: [1],
        lockScreen: null,
        play() {
            session.active = true;
            Object.assign(player, { playing: true, paused: false });
        },
        pause: () => Object.assign(player, { playing: false, paused: true }),
        seekTo: async (seconds) => void (player.currentTime = seconds),
        setPlaybackRate: (...rate) => (player.rate = rate),
        setActiveForLockScreen: (_active, metadata) => (player.lockScreen = metadata),
        clearLockScreenControls: () => (player.lockScreen = null),
        addListener(_event, listener) {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        },
        removeAllListeners: () => listeners.clear(),
        remove() {},
        release() {},
        /** Changes the player as the system would, and sends the status event. */
        report(changes = {}, status = {}) {
            Object.assign(player, changes);
            listeners.forEach((listener) => listener({ isLoaded: player.isLoaded, didJustFinish: false, ...status }));
        },
    };
    players.push(player);
    return player;
}
