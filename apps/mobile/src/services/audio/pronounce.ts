// Says a word: with the device's voice where it has one, else the song's own clip, else our server's voice.
import { splitVariant, type Variant } from '@song/core/language';
import { parseMediaFragment } from '@song/core/timeline/span';
import * as Speech from 'expo-speech';

import { fetchBytes } from '@/services/api/client';
import { playRecording, stopClip } from '@/services/audio/clips';
import { endTurn, prepareSound, takeTurn } from '@/services/audio/sound';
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
let utterance = 0;

/** A browser says so; Android names such a voice `…-network`. */
function isLocal(voice: Speech.Voice): boolean {
    return 'localService' in voice ? Boolean(voice.localService) : !voice.identifier.endsWith('-network');
}

/** Asks for the device's voices ahead of the first tap. A browser that has none never answers. */
export function loadVoices(): void {
    Speech.getAvailableVoicesAsync().then(
        // A voice that works over the network would send words to a third party, and fail offline.
        (found) => (voices = found.filter(isLocal)),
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
    utterance++;
    endTurn(stopVoice);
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

async function playSpoken({ text, variant, songId, ttsUri }: Pronounceable, rate: number): Promise<boolean> {
    const span = ttsUri ? parseMediaFragment(ttsUri) : null;
    if (songId && span && (await playRecording(clipsUri(songId), span, rate))) {
        return true;
    }
    return playRecording(serverSpeech(text, variant), null, rate);
}

/** Resolves as it starts, with false if nothing can say the word. */
export async function pronounce(word: Pronounceable, rate = 1): Promise<boolean> {
    const voice = voiceFor(word.variant);
    if (!voice) {
        return playSpoken(word, rate);
    }
    stopVoice();
    takeTurn(stopVoice);
    const mine = utterance;
    await prepareSound();
    // Android lists voices that aren't installed. A browser also reports being stopped as an error.
    function onError() {
        if (mine === utterance) {
            voices = voices.filter((other) => other !== voice);
            void playSpoken(word, rate);
        }
    }
    function onDone() {
        if (mine === utterance) {
            endTurn(stopVoice);
        }
    }
    if (mine === utterance) {
        Speech.speak(word.text, {
            language: voice.language,
            voice: voice.identifier,
            rate: 0.9 * rate,
            onDone,
            onError,
        });
    }
    return true;
}

/** Stops a clip or a pronunciation. */
export function stopSpeaking(): void {
    stopClip();
    if (voices.length > 0) {
        stopVoice();
    }
}
