import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import * as api from '@/services/api/account';
import { store } from '@/store';
import { signOut, startSession } from '@/store/account-thunks';
import { saveProfile } from '@/store/library-thunks';

const mockBehaviour = { refuses: false, delayMs: 0 };
const session = { token: 'secret', account: { id: '7c9e6679-7425-40de-944b-e07fc1f90ae7', email: 'a@example.com' } };

jest.mock('expo-secure-store');
jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: () => 'nonce',
    digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));
jest.mock('expo-apple-authentication', () => ({
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: (props: object) => {
        const { Button } = jest.requireActual('react-native');
        return <Button title="Sign in with Apple" {...props} />;
    },
    signInAsync: async ({ nonce }: { nonce: string }) => ({
        identityToken: `token for ${nonce}`,
        authorizationCode: 'code',
    }),
}));
jest.mock('@/services/api/account');
jest.mock('@/services/billing', () => ({
    billing: jest.requireActual('@/services/billing/local-billing').createLocalBilling({
        report: async () => ({ balance: 500, granted: 500 }),
        newId: () => 'order',
        behaviour: {
            get refuses() {
                return mockBehaviour.refuses;
            },
            get delayMs() {
                return mockBehaviour.delayMs;
            },
        },
    }),
}));

async function open(initialUrl: string) {
    await store.dispatch(saveProfile({ targetLang: 'es', nativeLang: 'en' }));
    renderRouter('apps/mobile/src/app', { initialUrl });
}

beforeEach(() => {
    jest.mocked(SecureStore.setItemAsync).mockResolvedValue();
    jest.mocked(api.endSession).mockResolvedValue(new Uint8Array());
    jest.mocked(api.fetchCredits).mockResolvedValue({ balance: 0 });
});

test('the Store shows a refusal, then a slow purchase, then its credits', async () => {
    await store.dispatch(startSession(session));
    await open('/store');
    await screen.findByText('0 credits', {}, { timeout: 10_000 });
    const buy = () => fireEvent.press(screen.getByRole('button', { name: /^Buy for/ }));

    mockBehaviour.refuses = true;
    buy();
    await screen.findByText(/The store refused/);

    Object.assign(mockBehaviour, { refuses: false, delayMs: 15_000 });
    buy();
    await act(() => jest.advanceTimersByTimeAsync(11_000));
    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(4000));
    expect(screen.getByText('500 credits')).toBeOnTheScreen();
});

test('Sign-in offers Apple on iOS only, and keeps the session in the keychain', async () => {
    await store.dispatch(signOut());
    jest.mocked(SecureStore.setItemAsync).mockClear();
    jest.mocked(api.exchangeAppleToken).mockResolvedValue(session);
    await open('/sign-in');
    await screen.findByLabelText('Email', {}, { timeout: 10_000 });
    if (Platform.OS !== 'ios') {
        expect(screen.queryByText('Sign in with Apple')).toBeNull();
        return;
    }
    fireEvent.press(screen.getByText('Sign in with Apple'));
    await waitFor(() =>
        expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', JSON.stringify(session), expect.anything()),
    );
    expect(api.exchangeAppleToken).toHaveBeenCalledWith({
        identityToken: 'token for sha256(nonce)',
        authorizationCode: 'code',
        nonce: 'nonce',
    });
});
