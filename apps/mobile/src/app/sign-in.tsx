import { Stack } from 'expo-router';

import { SignInScreen } from '@/components/account/SignInScreen';

export default function SignInRoute() {
    return (
        <>
            <Stack.Screen options={{ title: 'Sign in' }} />
            <SignInScreen />
        </>
    );
}
