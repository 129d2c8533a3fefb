// Shown in place of a screen that threw. It stands outside the app's providers, so it brings its own theme.
import { router, type ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeProvider } from '@/context/theme-context';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
    async function backToHome() {
        router.replace('/');
        await retry();
    }

    return (
        <ThemeProvider preference="system">
            <View role="main" className="flex-1 bg-page">
                <EmptyState
                    icon="alert"
                    title="This screen ran into a problem"
                    detail={`Your words and cards are safe. (${error.message})`}
                    action={{ label: 'Back to Home', onPress: backToHome }}
                />
            </View>
        </ThemeProvider>
    );
}
