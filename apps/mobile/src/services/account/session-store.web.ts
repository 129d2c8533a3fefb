// A browser has no keychain, so its session stays in the site's own storage.
import type { SessionStore } from './stored-session';

const KEY = 'session';

export const sessionStore: SessionStore = {
    read: async () => localStorage.getItem(KEY),
    write: async (text) => localStorage.setItem(KEY, text),
    clear: async () => localStorage.removeItem(KEY),
};
