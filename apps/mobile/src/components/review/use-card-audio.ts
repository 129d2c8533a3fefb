// A card's sound: its line from the song or, with the song gone, the word spoken. Leaving the card stops it.
import { useIsFocused } from '@react-navigation/native';
import { variantOf } from '@song/core/language';
import type { VocabItem } from '@song/core/records/schema';
import { useEffect, useEffectEvent, useState } from 'react';

import { playClip, prepareClip } from '@/services/audio/clips';
import { pronounce, stopSpeaking } from '@/services/audio/pronounce';
import { useAppSelector } from '@/store/hooks';
import { selectItem, selectProfile } from '@/store/selectors';

export const SLOW_RATE = 0.7;

export interface CardAudio {
    play: (rate?: number) => void;
    /** The song is not on this device, so the word is spoken instead. */
    songMissing: boolean;
    /** Nothing could be played. */
    failed: boolean;
}

interface Cue {
    revealed: boolean;
    /** The line is the question, and plays before the answer shows. */
    listening: boolean;
}

export function useCardAudio(item: VocabItem, { revealed, listening }: Cue): CardAudio {
    const focused = useIsFocused();
    const accent = useAppSelector((state) => selectProfile(state)?.accent ?? null);
    const [songMissing, setSongMissing] = useState(false);
    const [failed, setFailed] = useState(false);
    const { text, lang, ttsUri, line, firstSongId: songId } = item;

    async function play(rate = 1) {
        const played =
            (await playClip(songId, line, rate)) ||
            (await pronounce({ text, variant: variantOf(lang, accent), songId, ttsUri }, rate));
        setFailed(!played);
    }

    const playOnCue = useEffectEvent(() => {
        if (focused && (revealed || listening)) {
            void play();
        }
    });
    useEffect(() => playOnCue(), [revealed]);

    useEffect(() => {
        if (!focused) {
            return;
        }
        void prepareClip(songId).then((found) => setSongMissing(!found));
        return stopSpeaking;
    }, [focused, songId]);

    return { play: (rate) => void play(rate), songMissing, failed };
}

/** Loads the song of the card that comes next. */
export function usePreparedClip(cardId: string | undefined): void {
    const songId = useAppSelector((state) => cardId && selectItem(state, cardId)?.firstSongId);
    useEffect(() => {
        if (songId) {
            void prepareClip(songId);
        }
    }, [songId]);
}
