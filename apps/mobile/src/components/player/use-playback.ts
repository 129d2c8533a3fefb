// Ties a song's playback to the screen: opens and closes it, applies the preferences, and remembers its place.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { PlayerSession } from '@/components/player/session';
import { stopSpeaking } from '@/services/audio/pronounce';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setResumePosition } from '@/store/preference-thunks';
import { selectPreferences } from '@/store/selectors';

const REMEMBER_EVERY_MS = 10_000;

export function usePlayback({ playback, pack }: PlayerSession): void {
    const dispatch = useAppDispatch();
    const speed = useAppSelector((state) => selectPreferences(state).speed);
    const lyricDelayMs = useAppSelector((state) => selectPreferences(state).lyricDelayMs);
    const pauseAfterLine = useAppSelector((state) => selectPreferences(state).pauseAfterLine);

    useEffect(
        () => playback.configure({ speed, lyricDelayMs, pauseAfterLine }),
        [playback, speed, lyricDelayMs, pauseAfterLine],
    );

    useEffect(() => {
        void playback.open();
        return () => {
            playback.close();
            stopSpeaking();
        };
    }, [playback]);

    useEffect(() => {
        let rememberedMs = playback.positionMs.get();
        let timer: ReturnType<typeof setTimeout> | undefined;

        function remember() {
            const ms = playback.phase.get() === 'ended' ? 0 : playback.positionMs.get();
            if (ms !== rememberedMs) {
                rememberedMs = ms;
                void dispatch(setResumePosition(pack.song.id, ms));
            }
        }

        /** A lookup pauses the song, and its sheet is drawn first. */
        function rememberSoon() {
            clearTimeout(timer);
            timer = setTimeout(remember, 200);
        }

        const appState = AppState.addEventListener('change', remember);
        const subscriptions = [
            playback.phase.subscribe(rememberSoon),
            playback.positionMs.subscribe(() => {
                if (playback.phase.get() !== 'playing') {
                    rememberSoon();
                } else if (Math.abs(playback.positionMs.get() - rememberedMs) > REMEMBER_EVERY_MS) {
                    remember();
                }
            }),
        ];
        return () => {
            appState.remove();
            subscriptions.forEach((unsubscribe) => unsubscribe());
            clearTimeout(timer);
            remember();
        };
    }, [dispatch, playback, pack]);
}
