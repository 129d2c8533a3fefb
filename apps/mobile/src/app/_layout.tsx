import '@/styles/global.css';

import { Stack } from 'expo-router';
import { Provider } from 'react-redux';

import { AppShell } from '@/components/shell/AppShell';
import { ScreenHeader } from '@/components/shell/ScreenHeader';
import { store } from '@/store';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** A screen opened by its address still has the tabs to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

// A route names itself with `<Stack.Screen options={{ title }} />`.
export default function RootLayout() {
    return (
        <Provider store={store}>
            <AppShell>
                <Stack
                    screenOptions={{
                        title: '',
                        // A swipe from anywhere would take the sliders' drags.
                        fullScreenGestureEnabled: false,
                        header: ({ options }) => <ScreenHeader back title={options.title} />,
                    }}
                >
                    <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
                    <Stack.Screen name="player/[id]" options={{ headerShown: false }} />
                </Stack>
            </AppShell>
        </Provider>
    );
}
