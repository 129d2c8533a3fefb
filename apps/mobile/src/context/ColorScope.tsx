// Gives class names their colours, and keeps the keyboard and system dialogs in the same theme.
import { VariableContextProvider } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { COLORS, colorVariables, type Scheme } from '@/styles/colors';

export interface ColorScopeProps {
    scheme: Scheme;
    preference: Scheme | 'system';
    children: ReactNode;
}

export function ColorScope({ scheme, preference, children }: ColorScopeProps) {
    useEffect(() => {
        Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }, [preference]);

    return <VariableContextProvider value={colorVariables(COLORS[scheme])}>{children}</VariableContextProvider>;
}
