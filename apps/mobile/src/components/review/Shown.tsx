// Hides its children without unmounting them, so that a grade shows the next card without building any controls.
import type { ReactNode } from 'react';
import { View } from 'react-native';

const HIDDEN = { display: 'none' } as const;

export function Shown({ when, className, children }: { when: boolean; className?: string; children: ReactNode }) {
    return (
        <View className={className} style={when ? undefined : HIDDEN}>
            {children}
        </View>
    );
}
