// What the charts share.
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function NoChart({ children }: { children: string }) {
    return (
        <Card className="py-8">
            <Text tone="muted" className="text-center">
                {children}
            </Text>
        </Card>
    );
}

export function Caption({ left, right }: { left: string; right?: string }) {
    return (
        <View className="flex-row justify-between gap-2">
            <Text variant="caption" tone="muted">
                {left}
            </Text>
            <Text variant="caption" tone="muted">
                {right}
            </Text>
        </View>
    );
}
