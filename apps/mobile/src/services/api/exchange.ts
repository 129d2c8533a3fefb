// One request and its whole answer, with progress, cancelling and a limit on silence.
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';

import { unlessCancelled } from '@/utils/cancel';

import { ApiError } from './errors';

/** A browser talks to the server that served it. */
const API_URL = Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000');

const SILENCE_MS = 10_000;

export interface ExchangeOptions {
    method?: 'GET' | 'POST' | 'DELETE';
    body?: unknown;
    headers?: Record<string, string>;
    /** How long the server may stay silent, before its answer or within it. */
    timeoutMs?: number;
    signal?: AbortSignal;
    /** The share received, when the server states a length. */
    onProgress?: (share: number) => void;
    /** The size once decompressed, for the progress of a compressed reply. */
    expectedBytes?: number;
}

/** Reads into one buffer of the `expected` size, which grows if need be, so that a large file is never held twice. */
async function readBody(
    response: Awaited<ReturnType<typeof fetch>>,
    expected: number,
    onChunk: (received: number) => void,
) {
    const reader = response.body?.getReader();
    let bytes = new Uint8Array(expected);
    let received = 0;
    for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
        if (received + part.value.length > bytes.length) {
            const larger = new Uint8Array(2 * (received + part.value.length));
            larger.set(bytes);
            bytes = larger;
        }
        bytes.set(part.value, received);
        received += part.value.length;
        onChunk(received);
    }
    return received === bytes.length ? bytes : bytes.slice(0, received);
}

export async function exchange(path: string, token: string | null | undefined, options: ExchangeOptions) {
    const { method, body, headers, timeoutMs = SILENCE_MS, signal, onProgress } = options;
    const request = new AbortController();
    const abort = () => request.abort();
    let timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
        abort();
    }
    try {
        const response = await fetch(API_URL + path, {
            method,
            signal: request.signal,
            body: body === undefined ? undefined : JSON.stringify(body),
            headers: {
                ...(body !== undefined && { 'content-type': 'application/json' }),
                ...(token && { authorization: `Bearer ${token}` }),
                ...headers,
            },
        });
        const length = options.expectedBytes ?? Number(response.headers.get('content-length'));
        const reading = readBody(response, length, (received) => {
            clearTimeout(timer);
            timer = setTimeout(abort, timeoutMs);
            if (length > 0) {
                onProgress?.(Math.min(1, received / length));
            }
        });
        // A phone's fetch can hang, or end early without an error, when the connection drops.
        const bytes = await unlessCancelled(request.signal, reading);
        if (
            !response.headers.has('content-encoding') &&
            bytes.length < Number(response.headers.get('content-length'))
        ) {
            throw new Error('The answer was cut short.');
        }
        const isPage = Boolean(response.headers.get('content-type')?.startsWith('text/html'));
        return { ok: response.ok, status: response.status, isPage, bytes };
    } catch {
        if (signal?.aborted) {
            throw new ApiError('cancelled', 'Cancelled.');
        }
        if (request.signal.aborted) {
            throw new ApiError('timeout', 'The server is taking too long to answer. Try again.');
        }
        throw new ApiError('unreachable', 'The server can’t be reached. Check your connection and try again.');
    } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
    }
}
