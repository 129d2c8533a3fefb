// A card's sound: its line from the song or, with the song gone, the word spoken. Leaving the card stops it.
import { useIsFocused } from '@react-navigation/native';
import { variantOf } from '@song/core/language';
import type { VocabItem } from '@song/core/records/schema';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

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
    turnKey: string;
    revealed: boolean;
    /** The line is the question, and plays before the answer shows. */
    listening: boolean;
}

export function useCardAudio(item: VocabItem, { turnKey, revealed, listening }: Cue): CardAudio {
    const focused = useIsFocused();
    const accent = useAppSelector((state) => selectProfile(state)?.accent ?? null);
    const [missingSongId, setMissingSongId] = useState<string | null>(null);
    const [failedTurn, setFailedTurn] = useState<string | null>(null);
    const { text, lang, ttsUri, line, firstSongId: songId } = item;

    async function play(rate = 1) {
        const played =
            (await playClip(songId, line, rate)) ||
            (await pronounce({ text, variant: variantOf(lang, accent), songId, ttsUri }, rate));
        setFailedTurn(played ? null : turnKey);
    }

    const playOnCue = useLatestCallback(() => {
        if (focused && (revealed || listening)) {
            void play();
        }
    });
    useEffect(() => playOnCue(), [playOnCue, turnKey, revealed]);

    useEffect(() => {
        if (!focused) {
            return;
        }
        void prepareClip(songId).then((found) => setMissingSongId(found ? null : songId));
        return stopSpeaking;
    }, [focused, songId, turnKey]);

    return { play: (rate) => void play(rate), songMissing: missingSongId === songId, failed: failedTurn === turnKey };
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
