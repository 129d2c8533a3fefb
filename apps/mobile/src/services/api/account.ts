// The server's calls for accounts and credits.
import { codeSentSchema, sessionSchema, type AppleSignIn } from '@song/core/api/account';
import { creditsSchema, grantSchema, type Purchase } from '@song/core/api/credits';

import { fetchBytes, fetchJson } from './client';

export const requestCode = (email: string) =>
    fetchJson('/auth/email', codeSentSchema, { method: 'POST', body: { email } });

export const exchangeCode = (email: string, code: string) =>
    fetchJson('/auth/email', sessionSchema, { method: 'POST', body: { email, code } });

export const exchangeAppleToken = (body: AppleSignIn) =>
    fetchJson('/auth/apple', sessionSchema, { method: 'POST', body });

/** Android's fetch gives a POST with no body one stray byte, which the server would refuse. */
export const endSession = (token: string) =>
    fetchBytes('/auth/signout', { method: 'POST', body: {}, headers: { authorization: `Bearer ${token}` } });

export const deleteAccount = () => fetchBytes('/account', { method: 'DELETE', signedIn: true });

export const fetchCredits = () => fetchJson('/credits', creditsSchema, { signedIn: true });

export const reportPurchase = (body: Purchase) =>
    fetchJson('/purchases', grantSchema, { method: 'POST', body, signedIn: true });
