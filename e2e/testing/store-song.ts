// Puts a song of a test's own making on the device, as an import would.
const RATE = 8000;

/** A steady tone, as a WAV file. It runs in the page, so that ten minutes of it need no transfer. */
const TONE = `(seconds, hertz) => {
    const samples = Uint8Array.from({ length: seconds * ${RATE} }, (_, at) => 128 + 90 * Math.sin((2 * Math.PI * hertz * at) / ${RATE}));
    const numbers = (...values) => Uint32Array.from(values);
    return new Blob(['RIFF', numbers(36 + samples.length), 'WAVEfmt ', numbers(16, 0x10001, ${RATE}, ${RATE}, 0x80001), 'data', numbers(samples.length), samples]);
}`;

/** The song's record, for `seedLibrary`. */
export function recordOf({ song }) {
    return {
        ...song,
        state: 'ready',
        jobId: null,
        error: null,
        reachedRatio: null,
        audioExtension: 'wav',
        packageUpdatedAt: null,
        createdAt: 1,
        updatedAt: 1,
        deletedAt: null,
    };
}

/** `blob` is an expression, which the page evaluates. */
export function storeFile(page, path, blob) {
    return page.evaluate(`new Promise((resolve) => {
        const opening = indexedDB.open('song-files');
        opening.onupgradeneeded = () => opening.result.createObjectStore('files');
        opening.onsuccess = () => {
            const transaction = opening.result.transaction('files', 'readwrite');
            transaction.objectStore('files').put(${blob}, '${path}');
            transaction.oncomplete = () => resolve();
        };
    })`);
}

/** Its audio is a tone. */
export async function storeSongFiles(page, pack, hertz = 440) {
    const folder = `songs/${pack.song.id}`;
    await storeFile(page, `${folder}/audio.wav`, `(${TONE})(${pack.song.durationMs / 1000}, ${hertz})`);
    await storeFile(page, `${folder}/package.json`, `new Blob([${JSON.stringify(JSON.stringify(pack))}])`);
}
