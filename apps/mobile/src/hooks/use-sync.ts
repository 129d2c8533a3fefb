// Syncs at start, on returning to the app, soon after a change, and again while files are on their way.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { database } from '@/store';
import { useAppStore } from '@/store/hooks';
import { selectSyncStatus } from '@/store/sync-slice';
import { sync } from '@/store/sync-thunks';

const AFTER_START_MS = 1500;
const AFTER_CHANGE_MS = 10_000;
const RETRY_MS = 20_000;

export function useSync(): void {
    const store = useAppStore();
    useEffect(() => {
        const status = () => selectSyncStatus(store.getState());
        let timer: ReturnType<typeof setTimeout> | undefined;
        let stopped = false;

        async function syncNow() {
            clearTimeout(timer);
            timer = undefined;
            await store.dispatch(sync());
            if (status() === 'waiting' || status() === 'failed') {
                syncIn(RETRY_MS);
            }
        }

        function syncIn(ms: number) {
            if (!stopped) {
                timer ??= setTimeout(syncNow, ms);
            }
        }

        syncIn(AFTER_START_MS);
        // Leaving the app sends what is waiting, too.
        const appState = AppState.addEventListener(
            'change',
            (state) => (state === 'active' || timer) && void syncNow(),
        );
        const unsubscribe = database.subscribe(({ change }) => {
            if (change && !change.preferences && status() !== 'local-only') {
                syncIn(AFTER_CHANGE_MS);
            }
        });
        return () => {
            stopped = true;
            clearTimeout(timer);
            appState.remove();
            unsubscribe();
        };
    }, [store]);
}
