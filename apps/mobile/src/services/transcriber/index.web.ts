// In a browser: whisper.cpp as WebAssembly, in the worker at public/transcriber.js. It counts in milliseconds.
import { linesOfTranscript, WHISPER_RATE, whisperOptions, type Transcript } from '@song/core/import/transcript';

import { mixDown, type Transcriber, type Transcription } from '@/services/transcriber/transcriber';
import { unlessCancelled } from '@/utils/cancel';

type Report = { percent: number } | { transcript: Transcript } | { failure: string };

/** One core stays free for the page. */
const THREADS = Math.max(1, Math.min(6, navigator.hardwareConcurrency - 1));

async function hear(worker: Worker, { audioUri, modelUri, lang, onProgress }: Transcription): Promise<Transcript> {
    const reported = new Promise<Transcript>((resolve, reject) => {
        worker.onerror = () =>
            reject(new Error('The transcriber could not be loaded. Check your connection and try again.'));
        worker.onmessage = ({ data }: MessageEvent<Report>) => {
            if ('percent' in data) {
                onProgress(Math.min(1, data.percent / 100));
            } else if ('transcript' in data) {
                resolve(data.transcript);
            } else {
                reject(new Error(`The song could not be transcribed. (${data.failure})`));
            }
        };
    });

    async function send() {
        const file = await (await fetch(audioUri)).arrayBuffer();
        const audio = await new OfflineAudioContext(1, 1, WHISPER_RATE).decodeAudioData(file).catch(() => {
            throw new Error('This file is damaged: its audio can’t be read.');
        });
        const samples = await mixDown(audio, new Float32Array(audio.length), 1);
        worker.postMessage({ modelUri, samples, options: { ...whisperOptions(lang), maxThreads: THREADS } }, [
            samples.buffer,
        ]);
    }

    const [transcript] = await Promise.all([reported, send()]);
    return transcript;
}

export const transcriber: Transcriber = {
    async transcribe(job) {
        const worker = new Worker('/transcriber.js', { type: 'module' });
        try {
            return linesOfTranscript(await unlessCancelled(job.signal, hear(worker, job)), job.lang, 1, job.durationMs);
        } finally {
            // The engine's own `stop` doesn't interrupt it.
            worker.terminate();
        }
    },
};
