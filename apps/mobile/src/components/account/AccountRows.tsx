// Settings' rows for the account: signing in and out, and the way to the Store.
import { router } from 'expo-router';

import { Row, RowGroup } from '@/components/ui/Row';
import { showToast } from '@/components/ui/Toast';
import { signOut } from '@/store/account-thunks';
import { useAppDispatch } from '@/store/hooks';
import { errorMessage } from '@/utils/format';

import { useCredits } from './use-credits';

export function AccountRows() {
    const dispatch = useAppDispatch();
    const { account, balance } = useCredits();

    function leave() {
        dispatch(signOut()).then(
            () => showToast({ message: 'Signed out. Your words stay on this device.' }),
            (error: unknown) => showToast({ message: errorMessage(error) }),
        );
    }

    if (!account) {
        return (
            <RowGroup>
                <Row
                    label="Sign in"
                    detail="Needed only to create songs and buy credits"
                    onPress={() => router.push('/sign-in')}
                />
            </RowGroup>
        );
    }
    return (
        <RowGroup>
            <Row label="Signed in" detail={account.email ?? 'With Apple'} />
            <Row label="Credits" value={balance?.toLocaleString('en')} onPress={() => router.push('/store')} />
            <Row label="Sign out" destructive onPress={leave} />
        </RowGroup>
    );
}
