import { createHash } from 'node:crypto';

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

/** A 24-bit number that depends only on the text. */
export const seedOf = (text: string) => parseInt(sha256(text).slice(0, 6), 16);
