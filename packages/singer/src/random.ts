// Repeatable chance, so that a seed always gives the same tune.
import { createHash } from 'node:crypto';

/** Gives uniform numbers in [0, 1). */
export type Random = () => number;

/** A xorshift generator whose stream depends on all the keys. */
export function seededRandom(...keys: (string | number)[]): Random {
    let state = createHash('sha256').update(keys.join('/')).digest().readInt32LE() | 1;
    return () => {
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;
        return (state >>> 0) / 2 ** 32;
    };
}

export function pick<T>(choices: readonly T[], random: Random): T {
    return choices[Math.floor(random() * choices.length)];
}
