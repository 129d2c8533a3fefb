// A worker that runs whisper.cpp once. It is outside the bundle, and the page ends it to cancel.
import { initWhisper } from '/whisper/index.js';

addEventListener('message', async ({ data: { modelUri, samples, options } }) => {
    try {
        const whisper = await initWhisper({ filePath: modelUri, useGpu: false, cacheModel: false, worker: false });
        const onProgress = (percent) => postMessage({ percent });
        postMessage({ transcript: await whisper.transcribeData(samples, { ...options, onProgress }).promise });
    } catch (error) {
        postMessage({ failure: String(error) });
    }
});
