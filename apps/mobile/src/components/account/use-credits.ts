// The account and its balance, asked of the server again whenever the screen comes into view.
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { selectAccount, selectBalance } from '@/store/account-slice';
import { refreshBalance } from '@/store/account-thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { errorMessage } from '@/utils/format';

export function useCredits() {
    const dispatch = useAppDispatch();
    const account = useAppSelector(selectAccount);
    const balance = useAppSelector(selectBalance);
    const [failure, setFailure] = useState<string | null>(null);

    const refresh = useCallback(() => {
        setFailure(null);
        if (account) {
            dispatch(refreshBalance()).catch((error: unknown) => setFailure(errorMessage(error)));
        }
    }, [dispatch, account]);
    useFocusEffect(refresh);

    /** `failure` is set only while there is no balance to show. */
    return { account, balance, failure: balance === null ? failure : null, refresh };
}
