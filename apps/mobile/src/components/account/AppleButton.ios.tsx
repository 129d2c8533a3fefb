// Apple's own button and sheet. Apple gets the nonce's hash, and our server the nonce.
import type { Session } from '@song/core/api/account';
import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { useScheme } from '@/context/theme-context';
import { exchangeAppleToken } from '@/services/api/account';

export interface AppleButtonProps {
    /** `signIn` resolves with null when the learner closes Apple's sheet. */
    onPress: (signIn: () => Promise<Session | null>) => void;
}

async function signIn(): Promise<Session | null> {
    const nonce = randomUUID();
    const credential = await Apple.signInAsync({
        requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    }).catch((cause: { code?: string }) => {
        if (cause.code === 'ERR_REQUEST_CANCELED') {
            return null;
        }
        throw new Error('Apple sign-in didn’t work. Try again, or use your email.', { cause });
    });
    const { identityToken, authorizationCode } = credential ?? {};
    return identityToken && authorizationCode ? exchangeAppleToken({ identityToken, authorizationCode, nonce }) : null;
}

export function AppleButton({ onPress }: AppleButtonProps) {
    const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;
    const scheme = useScheme();
    return (
        <Apple.AppleAuthenticationButton
            buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
            buttonStyle={scheme === 'dark' ? WHITE : BLACK}
            cornerRadius={10}
            style={{ height: 48 }}
            onPress={() => onPress(signIn)}
        />
    );
}
