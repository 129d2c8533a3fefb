// Loads the learner's records, and shows the app, onboarding, or what went wrong.
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Onboarding } from '@/components/profile/Onboarding';
import { Background, DeviceBackground } from '@/components/shell/Background';
import { LoadFailureScreen } from '@/components/shell/LoadFailureScreen';
import { SaveErrorBanner } from '@/components/shell/SaveErrorBanner';
import { KeyboardProvider } from '@/components/ui/Keyboard';
import { ToastHost } from '@/components/ui/Toast';
import { ThemeProvider } from '@/context/theme-context';
import { useFontsReady } from '@/hooks/use-fonts-ready';
import { removeCopies } from '@/services/files/copies';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { loadLibrary } from '@/store/library-thunks';
import { selectLibraryStatus, selectPreferences, selectProfile } from '@/store/selectors';

function Gate({ children }: { children: ReactNode }) {
    const status = useAppSelector(selectLibraryStatus);
    const onboarded = useAppSelector((state) => Boolean(selectProfile(state)));
    const fontsReady = useFontsReady();
    if (status === 'error') {
        return <LoadFailureScreen />;
    }
    if (status === 'loading' || !fontsReady) {
        return null;
    }

    return (
        <>
            {onboarded ? children : <Onboarding />}
            {onboarded && <Background />}
            <DeviceBackground />
        </>
    );
}

export function AppShell({ children }: { children: ReactNode }) {
    const store = useAppStore();
    const theme = useAppSelector((state) => selectPreferences(state).theme);

    useEffect(() => {
        // The shell mounts again after a screen has thrown, with the records already loaded.
        if (selectLibraryStatus(store.getState()) !== 'ready') {
            void store.dispatch(loadLibrary());
            removeCopies();
        }
    }, [store]);

    return (
        <KeyboardProvider>
            <ThemeProvider preference={theme}>
                <View className="flex-1 bg-page">
                    <Gate>{children}</Gate>
                    <ToastHost />
                    <SaveErrorBanner />
                </View>
            </ThemeProvider>
        </KeyboardProvider>
    );
}
