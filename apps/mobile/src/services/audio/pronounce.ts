// Says a word: with the device's voice where it has one, else the song's own clip, else our server's voice.
import { splitVariant, type Variant } from '@song/core/language';
import { parseMediaFragment } from '@song/core/timeline/span';
import * as Speech from 'expo-speech';

import { fetchBytes } from '@/services/api/client';
import { playRecording, stopClip } from '@/services/audio/clips';
import { takeTurn } from '@/services/audio/sound';
import { files } from '@/services/files';
import { clipsUri } from '@/services/songs/song-files';

export interface Pronounceable {
    text: string;
    variant: Variant;
    /** With `ttsUri`, finds the word's clip among the song's files. */
    songId?: string | null;
    ttsUri?: string | null;
}

const SERVER_WAIT_MS = 6000;
let voices: Speech.Voice[] = [];

/** Asks for the device's voices ahead of the first tap. A browser that has none never answers. */
export function loadVoices(): void {
    Speech.getAvailableVoicesAsync().then(
        // A voice that works over the network would send words to a third party, and fail offline.
        (found) => (voices = found.filter((voice) => !('localService' in voice) || voice.localService)),
        () => (voices = []),
    );
}

function voiceFor(variant: Variant): Speech.Voice | undefined {
    const { lang, accent } = splitVariant(variant);
    return voices.find((voice) => {
        const tag = voice.language.replace('_', '-').replace(/^no\b/, 'nb').replace(/^in\b/, 'id');
        return accent ? tag.startsWith(accent) : tag.split('-')[0] === lang;
    });
}

function stopVoice(): void {
    void Speech.stop();
}

async function serverSpeech(text: string, variant: Variant): Promise<string | null> {
    const path = `speech/${variant}/${encodeURIComponent(text).replace(/[%.]/g, '_')}.mp3`;
    try {
        if (!(await files.uri(path))) {
            const query = `variant=${variant}&text=${encodeURIComponent(text)}`;
            await files.write(path, await fetchBytes(`/speech?${query}`, { timeoutMs: SERVER_WAIT_MS }));
        }
        return await files.uri(path);
    } catch {
        return null;
    }
}

/** Resolves as it starts, with false if nothing can say the word. */
export async function pronounce({ text, variant, songId, ttsUri }: Pronounceable, rate = 1): Promise<boolean> {
    const voice = voiceFor(variant);
    if (voice) {
        takeTurn(stopVoice);
        await Speech.stop();
        Speech.speak(text, { language: voice.language, voice: voice.identifier, rate: 0.9 * rate });
        return true;
    }
    const span = ttsUri ? parseMediaFragment(ttsUri) : null;
    if (songId && span && (await playRecording(clipsUri(songId), span, rate))) {
        return true;
    }
    return playRecording(serverSpeech(text, variant), null, rate);
}

/** Stops a clip or a pronunciation. */
export function stopSpeaking(): void {
    stopClip();
    if (voices.length > 0) {
        stopVoice();
    }
}
