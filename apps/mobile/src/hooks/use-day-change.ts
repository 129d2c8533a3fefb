// Moves the store's "today" on at midnight and after travel. Mount it once, in the root layout.
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { refreshToday } from '@/store/library-thunks';

const CHECK_EVERY_MS = 30_000;

export function useDayChange(): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        const check = () => dispatch(refreshToday());
        const timer = setInterval(check, CHECK_EVERY_MS);
        const subscription = AppState.addEventListener('change', check);
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [dispatch]);
}
