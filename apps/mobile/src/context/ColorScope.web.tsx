// Sets the colours on the document, since sheets render outside the app's own element.
import { useLayoutEffect } from 'react';

import type { ColorScopeProps } from './ColorScope';
import { COLORS, colorVariables } from '@/styles/colors';

export function ColorScope({ scheme, children }: ColorScopeProps) {
    useLayoutEffect(() => {
        const { style } = document.documentElement;
        style.colorScheme = scheme;
        for (const [name, value] of Object.entries(colorVariables(COLORS[scheme]))) {
            style.setProperty(name, value);
        }
    }, [scheme]);

    return children;
}
