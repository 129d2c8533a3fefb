import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
    return (
        <View className="gap-2">
            <Text role="heading" aria-level={2} variant="section" tone="muted">
                {title}
            </Text>
            {children}
        </View>
    );
}
