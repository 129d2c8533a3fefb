import { router } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row, RowGroup } from '@/components/ui/Row';
import { useTask } from '@/hooks/use-task';
import { selectAccount } from '@/store/account-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteAccountAndData } from '@/store/sync-thunks';

const DATA = 'your words, cards, history and songs, on this device and in iCloud';

export function DeleteAccountRow() {
    const dispatch = useAppDispatch();
    const account = useAppSelector(selectAccount);
    const [asking, setAsking] = useState(false);
    const { running, error, run, clearError } = useTask();
    return (
        <>
            <RowGroup>
                <Row destructive label="Delete account" onPress={() => setAsking(true)} />
            </RowGroup>
            <ConfirmSheet
                open={asking}
                title="Delete everything?"
                message={
                    account
                        ? `This removes your account and its credits, and ${DATA}. It can’t be undone.`
                        : `This removes ${DATA}. It can’t be undone. If you also have an account with credits, sign in first to delete that too.`
                }
                confirmLabel="Delete everything"
                busy={running !== null}
                error={error}
                onConfirm={() => run('delete', () => dispatch(deleteAccountAndData()).then(() => router.replace('/')))}
                onClose={() => {
                    setAsking(false);
                    clearError();
                }}
            />
        </>
    );
}
