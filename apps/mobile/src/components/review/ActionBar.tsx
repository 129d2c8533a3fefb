// Holds a phase's main actions within thumb reach, below whatever scrolls.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLUMN } from '@/components/ui/Screen';

export function ActionBar({ children }: { children: ReactNode }) {
    return (
        <View role="region" aria-label="Actions" className="border-t border-border">
            <View className={`flex-row gap-2.5 px-4 py-3 ${COLUMN}`}>{children}</View>
        </View>
    );
}
