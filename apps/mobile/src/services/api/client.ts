// Calls to our own server. Every failure is an ApiError.
import { apiErrorSchema } from '@song/core/api/error';
import type { ZodType } from 'zod';

import { ApiError } from './errors';
import { exchange, type ExchangeOptions } from './exchange';

/** For calls that may make the server build a word pack first. */
export const PACK_BUILD_MS = 30_000;

const unreadable = () => new ApiError('bad-reply', 'The server’s answer could not be read. Try again.', 200);

interface Session {
    token: () => Promise<string | null>;
    onRefused: () => void;
}

let session: Session | null = null;

/** Calls made with `signedIn` carry this session's token, and report a 401 to it. */
export function attachSession(next: Session): void {
    session = next;
}

export interface CallOptions extends ExchangeOptions {
    signedIn?: boolean;
}

function parseReply<Value>(bytes: Uint8Array, schema: ZodType<Value>): Value | undefined {
    try {
        return schema.parse(bytes.length > 0 ? JSON.parse(new TextDecoder().decode(bytes)) : null);
    } catch {
        return undefined;
    }
}

export async function fetchBytes(path: string, options: CallOptions = {}): Promise<Uint8Array> {
    const token = options.signedIn ? await session?.token() : null;
    const { ok, status, isPage, bytes } = await exchange(path, token, options);
    // A network's sign-in page answers every address, and would be kept as audio.
    if (ok && isPage) {
        throw unreadable();
    }
    if (ok) {
        return bytes;
    }
    if (status === 401 && options.signedIn) {
        session?.onRefused();
    }
    const refusal = parseReply(bytes, apiErrorSchema);
    throw new ApiError(
        refusal?.code ?? 'bad-reply',
        refusal?.message ?? 'The server ran into a problem. Try again.',
        status,
    );
}

/** An empty reply is checked as null. */
export async function fetchJson<Value>(
    path: string,
    schema: ZodType<Value>,
    options: CallOptions = {},
): Promise<Value> {
    const value = parseReply(await fetchBytes(path, options), schema);
    if (value === undefined) {
        throw unreadable();
    }
    return value;
}
