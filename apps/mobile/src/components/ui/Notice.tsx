// A message in the page, with an optional way forward.
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

interface NoticeProps {
    message: string;
    kind?: 'info' | 'error';
    icon?: IconName;
    action?: { label: string; onPress: () => void };
}

export function Notice({ message, kind = 'info', icon, action }: NoticeProps) {
    const failed = kind === 'error';
    return (
        <View
            role={failed ? 'alert' : 'status'}
            className="min-h-12 flex-row items-center gap-2.5 rounded-card bg-card px-3.5"
        >
            <Icon name={icon ?? (failed ? 'alert' : 'info')} size={20} color={failed ? 'error' : 'link'} />
            <Text tone={failed ? 'error' : 'ink'} className="flex-1 py-3">
                {message}
            </Text>
            {action && <TextButton {...action} />}
        </View>
    );
}
