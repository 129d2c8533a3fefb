// Keeps starter recordings in PostgreSQL, so that every server hands out the same audio for the same timings.
import { eq } from 'drizzle-orm';

import { starterRecordings } from '../db/schema';
import type { Services } from '../services';
import type { ShareRecording } from './recordings';

export function shareThrough(store: Services['store']): ShareRecording {
    return async (key, render) => {
        const { db } = await store;
        const find = async () =>
            (await db.select().from(starterRecordings).where(eq(starterRecordings.key, key))).at(0);
        const earlier = await find();
        if (earlier) {
            return earlier;
        }
        const recording = await render();
        await db
            .insert(starterRecordings)
            .values({ key, ...recording })
            .onConflictDoNothing();
        return (await find()) ?? recording;
    };
}
