// Where a phone keeps its session: the keychain, on this device only.
import * as SecureStore from 'expo-secure-store';

import type { SessionStore } from './stored-session';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionStore: SessionStore = {
    read: () => SecureStore.getItemAsync(KEY, OPTIONS),
    write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
