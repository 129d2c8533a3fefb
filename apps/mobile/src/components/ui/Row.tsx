// Grouped rows, as in Settings and in menus.
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classNames } from '@/utils/class-names';

export function RowGroup({ children }: { children: ReactNode }) {
    return (
        <View className="overflow-hidden rounded-card bg-card">
            {Children.toArray(children).map((child, index) => (
                <View key={index} className={classNames(index > 0 && 'border-t border-border')}>
                    {child}
                </View>
            ))}
        </View>
    );
}

interface RowProps {
    label: string;
    detail?: string;
    value?: string;
    icon?: IconName;
    destructive?: boolean;
    disabled?: boolean;
    onPress?: () => void;
    /** A control at the row's end, in place of a press. */
    children?: ReactNode;
}

const BOX = 'min-h-12 flex-row items-center gap-3 px-3.5 py-2';

export function Row({ label, detail, value, icon, destructive, disabled, onPress, children }: RowProps) {
    const content = (
        <>
            {icon && <Icon name={icon} size={20} color={destructive ? 'error' : 'muted'} />}
            <View className="shrink grow gap-0.5">
                <Text variant="row" tone={destructive ? 'error' : 'ink'}>
                    {label}
                </Text>
                {detail ? (
                    <Text variant="caption" tone="muted">
                        {detail}
                    </Text>
                ) : null}
            </View>
            {value ? (
                <Text tone="muted" className="max-w-1/2 text-right">
                    {value}
                </Text>
            ) : null}
            {children}
            {onPress && !destructive && <Icon name="forward" size={16} color="muted" />}
        </>
    );
    if (!onPress) {
        return <View className={BOX}>{content}</View>;
    }
    return (
        <Touchable onPress={onPress} disabled={disabled} className={BOX}>
            {content}
        </Touchable>
    );
}
