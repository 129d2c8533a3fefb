// One title and one action, for a screen that is empty or has failed.
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';

interface EmptyStateProps {
    title: string;
    detail?: string;
    icon?: IconName;
    action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, detail, icon, action }: EmptyStateProps) {
    return (
        <View className="grow items-center justify-center gap-3 px-6 py-10">
            {icon && <Icon name={icon} size={40} color="muted" />}
            <Text role="heading" aria-level={2} variant="headword" className="text-center">
                {title}
            </Text>
            {detail ? (
                <Text tone="muted" className="max-w-80 text-center">
                    {detail}
                </Text>
            ) : null}
            {action && (
                <View className="mt-2 min-w-40">
                    <Button {...action} />
                </View>
            )}
        </View>
    );
}
