// The mix: what share of a song's different lemmas the learner doesn't know, in percent.
import { z } from 'zod';

/** A song's mix is within this many points of the one asked for. */
const MIX_TOLERANCE = 10;
export const MIX_STEP = 5;
const USUAL_MIX = 25;

export const mixSchema = z.int().min(0).max(100);
export const mixRangeSchema = z.object({ min: mixSchema, max: mixSchema });
export type MixRange = z.infer<typeof mixRangeSchema>;

export function mixOf(lemmaIds: Iterable<string>, known: ReadonlySet<string>): number {
    const different = [...new Set(lemmaIds)];
    return different.length === 0 ? 0 : (100 * different.filter((id) => !known.has(id)).length) / different.length;
}

export const meetsMix = (reached: number, asked: number) => Math.abs(reached - asked) <= MIX_TOLERANCE;

/** The slider's range, given the lowest and highest mixes that can be written. */
export function sliderRange(lowest: number, highest: number): MixRange {
    return {
        min: meetsMix(lowest, 0) ? 0 : Math.floor(lowest / MIX_STEP) * MIX_STEP,
        max: meetsMix(highest, 100) ? 100 : Math.ceil(highest / MIX_STEP) * MIX_STEP,
    };
}

/** Where the slider stands: at the learner's choice or the usual mix, moved into the range. */
export function mixWithin({ min, max }: MixRange, chosen: number | null): number {
    return Math.min(max, Math.max(min, chosen ?? USUAL_MIX));
}
