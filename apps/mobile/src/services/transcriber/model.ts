// The speech model: downloaded once from our server, checked, and kept.
import { speechModelSchema, type SpeechModel } from '@song/core/api/speech-model';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { fetchBytes, fetchJson, type CallOptions } from '@/services/api/client';
import { files } from '@/services/files';

const PATH = 'models/whisper.bin';
/** The server fetches the model the first time that anyone asks. */
const FETCHING_MS = 180_000;

export function storedModelUri(): Promise<string | null> {
    return files.uri(PATH);
}

export function describeModel(signal?: AbortSignal): Promise<SpeechModel> {
    return fetchJson('/speech-model', speechModelSchema, { signal, timeoutMs: FETCHING_MS });
}

export async function downloadModel({ sha256 }: SpeechModel, options: CallOptions): Promise<string> {
    const bytes = await fetchBytes('/speech-model/file', options);
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
    if ([...hash].map((byte) => byte.toString(16).padStart(2, '0')).join('') === sha256) {
        await files.write(PATH, bytes);
    }
    const uri = await storedModelUri();
    if (!uri) {
        throw new Error('The speech model arrived damaged. Try again.');
    }
    return uri;
}
