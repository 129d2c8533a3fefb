// A worker that runs whisper.cpp once. It is outside the bundle, and the page ends it to cancel.
import { initWhisper, loadWasmModule } from '/whisper/index.js';

const MODEL_PATH = '/model.bin';

/** Given an address, the library would hold three copies of the model besides the engine's, and keep one. */
async function openModel(uri) {
    const { FS } = await loadWasmModule();
    FS.writeFile(MODEL_PATH, new Uint8Array(await (await fetch(uri)).arrayBuffer()), { canOwn: true });
    const whisper = await initWhisper({ filePath: MODEL_PATH, useGpu: false, worker: false });
    FS.unlink(MODEL_PATH);
    return whisper;
}

addEventListener('message', async ({ data: { modelUri, samples, options } }) => {
    try {
        const whisper = await openModel(modelUri);
        const onProgress = (percent) => postMessage({ percent });
        postMessage({ transcript: await whisper.transcribeData(samples, { ...options, onProgress }).promise });
    } catch (error) {
        postMessage({ failure: String(error) });
    }
});
