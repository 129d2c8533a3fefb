import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

const KINDS = {
    plain: { box: 'border-border', tone: 'muted' },
    accent: { box: 'border-link', tone: 'link' },
    filled: { box: 'border-accent bg-accent', tone: 'on-accent' },
    error: { box: 'border-error', tone: 'error' },
} as const;

export function Badge({ label, kind = 'plain' }: { label: string; kind?: keyof typeof KINDS }) {
    return (
        <View className={`rounded-badge border px-1.5 py-0.5 ${KINDS[kind].box}`}>
            <Text variant="badge" tone={KINDS[kind].tone}>
                {label}
            </Text>
        </View>
    );
}
