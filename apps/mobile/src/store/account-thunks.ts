// The session: restoring it, starting it and ending it. The token stays out of the store.
import type { Session } from '@song/core/api/account';

import { sessionStore } from '@/services/account/session-store';
import { readSession } from '@/services/account/stored-session';
import { deleteAccount, endSession, fetchCredits } from '@/services/api/account';
import { attachSession } from '@/services/api/client';

import { accountChanged, balanceReported } from './account-slice';
import type { AppThunk } from './create-store';

let current: Promise<Session | null> | undefined;
const currentSession = () => (current ??= readSession(sessionStore));

function forgetSession(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        current = Promise.resolve(null);
        dispatch(accountChanged(null));
        await sessionStore.clear();
    };
}

/** `onRefused` runs when the server answers 401, after the session is dropped. */
export function restoreSession(onRefused: () => void): AppThunk<Promise<void>> {
    return async (dispatch) => {
        attachSession({
            token: async () => (await currentSession())?.token ?? null,
            onRefused: () => void dispatch(forgetSession()).then(onRefused, onRefused),
        });
        dispatch(accountChanged((await currentSession())?.account ?? null));
    };
}

export function startSession(session: Session): AppThunk<Promise<void>> {
    return async (dispatch) => {
        await sessionStore.write(JSON.stringify(session)).catch((cause: unknown) => {
            throw new Error('Your sign-in couldn’t be stored on this device. Free some space and try again.', {
                cause,
            });
        });
        current = Promise.resolve(session);
        dispatch(accountChanged(session.account));
    };
}

/** Works offline too. Words and songs stay on the device. */
export function signOut(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        const session = await currentSession();
        await dispatch(forgetSession());
        if (session) {
            endSession(session.token).catch(() => undefined);
        }
    };
}

/** Does nothing when signed out. Rejects, keeping the session, unless the server confirms the deletion. */
export function deleteServerAccount(): AppThunk<Promise<void>> {
    return async (dispatch) => {
        if (await currentSession()) {
            await deleteAccount();
            await dispatch(forgetSession());
        }
    };
}

export function refreshBalance(): AppThunk<Promise<void>> {
    return async (dispatch) => void dispatch(balanceReported((await fetchCredits()).balance));
}
