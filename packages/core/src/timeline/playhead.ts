// Follows the positions that an audio player reports, and tells playing on from jumping.

export interface Playhead {
    positionMs: number;
    /** Where the last jump landed. */
    landedMs: number;
    /** The clock's time when the position was read. */
    readAt: number;
}

export interface Reading {
    positionMs: number;
    readAt: number;
    rate: number;
}

/** A player's position wobbles by this much around a change of speed or a stall. */
const WOBBLE_MS = 600;

export function jumpTo(positionMs: number, readAt: number): Playhead {
    return { positionMs, landedMs: positionMs, readAt };
}

/** A position that playing could not have reached, as after a seek from the lock screen, is a jump. */
export function advance(head: Playhead, { positionMs, readAt, rate }: Reading): { head: Playhead; jumped: boolean } {
    const moved = positionMs - head.positionMs;
    if (moved < -WOBBLE_MS || moved > (readAt - head.readAt) * rate + WOBBLE_MS) {
        return { head: jumpTo(positionMs, readAt), jumped: true };
    }
    return { head: { ...head, positionMs: Math.max(head.positionMs, positionMs), readAt }, jumped: false };
}

/** The position that reaches the ear `delayMs` late. It never falls back past a jump. */
export function heardPosition(head: Playhead, delayMs: number, rate: number): number {
    return Math.max(head.landedMs, head.positionMs - delayMs * rate);
}
