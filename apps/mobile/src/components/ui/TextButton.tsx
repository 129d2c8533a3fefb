// A light action that sits inside a line or a card.
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface TextButtonProps {
    label: string;
    onPress: () => void;
    icon?: IconName;
    tone?: 'link' | 'muted' | 'error';
    disabled?: boolean;
}

export function TextButton({ label, onPress, icon, tone = 'link', disabled }: TextButtonProps) {
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            disabled={disabled}
            className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5"
        >
            {icon && <Icon name={icon} size={16} color={tone} />}
            <Text tone={tone} className="shrink font-semibold">
                {label}
            </Text>
        </Touchable>
    );
}
