// What a device remembers between syncs. Losing it costs only a second reading of the files.
import { z } from 'zod';

export const syncStateSchema = z.object({
    version: z.literal(1),
    device: z.string(),
    /** Null until the device has synced or deleted the account. */
    era: z.int().nonnegative().nullable(),
    /** When the device first synced in that era. */
    joinedAt: z.number(),
    /** The files whose content this device holds. */
    held: z.array(z.string()),
    /** When each damaged file was first found so. */
    damagedSince: z.record(z.string(), z.number()),
    /** Songs whose lyrics were edited on another device and have not arrived yet. */
    staleLyrics: z.array(z.string()),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export function newSyncState(device: string, era: number | null = null, joinedAt = 0): SyncState {
    return { version: 1, device, era, joinedAt, held: [], damagedSince: {}, staleLyrics: [] };
}
