// Moves the store's day on at midnight, and when the app comes back to the front.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { refreshToday } from '@/store/library-thunks';

const CHECK_EVERY_MS = 30_000;

export function useToday(): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        const refresh = () => dispatch(refreshToday());
        const timer = setInterval(refresh, CHECK_EVERY_MS);
        const listener = AppState.addEventListener('change', refresh);
        return () => {
            clearInterval(timer);
            listener.remove();
        };
    }, [dispatch]);
}
