// Sends audio, whole or the one range that a player asks for.
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';

import { refusals } from './create-app';
import { Refusal } from './errors';

export interface Bytes {
    size: number;
    read(start: number, length: number): Promise<Uint8Array>;
}

export function inMemory(bytes: Uint8Array): Bytes {
    return { size: bytes.length, read: async (start, length) => bytes.subarray(start, start + length) };
}

const mp3 = { content: { 'audio/mpeg': { schema: z.file() } } };
export const mp3Response = { 200: mp3, 206: mp3, ...refusals };

export async function sendMp3(reply: FastifyReply, { size, read }: Bytes) {
    const ranges = parseRange(size, reply.request.headers.range ?? '', { combine: true });
    if (ranges === -1) {
        reply.header('content-range', `bytes */${size}`);
        throw new Refusal(416, 'bad_range', 'That part of the file doesn’t exist.');
    }
    const range = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : null;
    const { start, end } = range ?? { start: 0, end: size - 1 };
    const bytes = await read(start, end - start + 1);
    if (range) {
        reply.status(206).header('content-range', `bytes ${start}-${end}/${size}`);
    }
    return reply.type('audio/mpeg').header('accept-ranges', 'bytes').send(bytes);
}
