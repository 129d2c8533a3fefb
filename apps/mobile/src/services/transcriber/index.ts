// On a phone: whisper.cpp through whisper.rn, which takes 16-bit samples and counts in centiseconds.
import { linesOfTranscript, WHISPER_RATE, whisperOptions } from '@song/core/import/transcript';
import { decodeAudioData } from 'react-native-audio-api';
import { initWhisper } from 'whisper.rn/index';

import { mixDown, type Transcriber, type Transcription } from '@/services/transcriber/transcriber';
import { unlessCancelled } from '@/utils/cancel';

async function hear({ audioUri, modelUri, lang, durationMs, signal, onProgress }: Transcription) {
    const audio = await decodeAudioData(audioUri, WHISPER_RATE);
    const samples = await mixDown(audio, new Int16Array(audio.length), 32767);
    const whisper = await initWhisper({ filePath: modelUri });
    try {
        if (signal.aborted) {
            return [];
        }
        const { promise, stop } = whisper.transcribeData(samples.buffer, {
            ...whisperOptions(lang),
            onProgress: (percent) => onProgress(Math.min(1, percent / 100)),
        });
        signal.addEventListener('abort', () => void stop());
        return linesOfTranscript(await promise, lang, 10, durationMs);
    } finally {
        await whisper.release();
    }
}

export const transcriber: Transcriber = { transcribe: (job) => unlessCancelled(job.signal, hear(job)) };
