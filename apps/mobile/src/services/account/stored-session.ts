// What each platform's session store does, and the checked read of it.
import { sessionSchema, type Session } from '@song/core/api/account';

export interface SessionStore {
    read(): Promise<string | null>;
    write(text: string): Promise<void>;
    clear(): Promise<void>;
}

/** A session that can't be read is as good as none: signing in again replaces it. */
export async function readSession(store: SessionStore): Promise<Session | null> {
    try {
        return sessionSchema.parse(JSON.parse((await store.read()) ?? ''));
    } catch {
        return null;
    }
}
