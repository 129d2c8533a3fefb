// Restores the session, returns to Sign-in on a 401, and polls the songs being made while someone is signed in.
import { router } from 'expo-router';
import { useEffect } from 'react';

import { selectAccount } from '@/store/account-slice';
import { restoreSession } from '@/store/account-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listJobsAgain, pollJobs } from '@/store/job-thunks';

const POLL_MS = 5000;

export function useAccountUpkeep(): void {
    const dispatch = useAppDispatch();
    const accountId = useAppSelector(selectAccount)?.id;

    useEffect(() => {
        void dispatch(restoreSession(() => router.navigate('/sign-in')));
    }, [dispatch]);

    useEffect(() => {
        if (!accountId) {
            return;
        }
        let polling = false;
        function poll() {
            if (polling) {
                return;
            }
            polling = true;
            // A poll that fails changes nothing, and the next one asks again.
            dispatch(pollJobs())
                .catch(() => undefined)
                .finally(() => (polling = false));
        }
        listJobsAgain();
        poll();
        const timer = setInterval(poll, POLL_MS);
        return () => clearInterval(timer);
    }, [dispatch, accountId]);
}
