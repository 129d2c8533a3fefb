// Who is signed in, and the server's last word on their credits.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@song/core/api/account';

import type { RootState } from './create-store';

interface AccountState {
    /** Undefined until the stored session has been read; null when signed out. */
    account: Account | null | undefined;
    /** Null until the server has answered. */
    balance: number | null;
}

const initialState: AccountState = { account: undefined, balance: null };

const slice = createSlice({
    name: 'account',
    initialState,
    reducers: {
        accountChanged: (_state, { payload }: PayloadAction<Account | null>) => ({ account: payload, balance: null }),
        balanceReported(state, { payload }: PayloadAction<number>) {
            state.balance = state.account ? payload : null;
        },
    },
});

export const accountReducer = slice.reducer;
export const { accountChanged, balanceReported } = slice.actions;

export const selectAccount = (state: RootState) => state.account.account;
export const selectBalance = (state: RootState) => state.account.balance;
