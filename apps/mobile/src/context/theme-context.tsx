// Resolves the theme preference, and hands its colours to class names, the navigator and the system bars.
import { DefaultTheme, ThemeProvider as NavigationTheme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorScope } from '@/context/ColorScope';
import { COLORS, type Colors, type Scheme } from '@/styles/colors';

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ preference, children }: { preference: Scheme | 'system'; children: ReactNode }) {
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = preference === 'system' ? system : preference;
    const colors = COLORS[scheme];
    const navigation = {
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: {
            primary: colors.link,
            background: colors.page,
            card: colors.page,
            text: colors.ink,
            border: colors.border,
            notification: colors.accent,
        },
    };

    useEffect(() => {
        void setBackgroundColorAsync(colors.page);
    }, [colors]);

    return (
        <SchemeContext value={scheme}>
            <ColorScope scheme={scheme} preference={preference}>
                <NavigationTheme value={navigation}>{children}</NavigationTheme>
            </ColorScope>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        </SchemeContext>
    );
}

export function useScheme(): Scheme {
    return use(SchemeContext);
}

/** For props that take a colour. Prefer class names. */
export function useColors(): Colors {
    return COLORS[useScheme()];
}
