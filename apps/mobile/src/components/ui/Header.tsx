// The bar at the top of every screen: centred small caps, with a way back on the left and the theme switch on the right.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { COLUMN } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

/** Goes back, or to Home when the screen was opened by its address. */
export function leaveScreen(): void {
    if (router.canGoBack()) {
        router.back();
        return;
    }
    router.replace('/');
}

interface HeaderProps {
    /** A string is set in small caps. */
    title: ReactNode;
    back?: boolean;
    right?: ReactNode;
}

export function Header({ title, back, right }: HeaderProps) {
    const { top } = useSafeAreaInsets();
    return (
        <View role="banner" className="border-b border-border bg-page" style={{ paddingTop: top }}>
            <View className={`min-h-13 flex-row items-center px-1.5 ${COLUMN}`}>
                <View className="w-11">{back && <IconButton name="back" label="Back" onPress={leaveScreen} />}</View>
                <View className="flex-1 items-center px-1">
                    {typeof title === 'string' ? (
                        <Text
                            role="heading"
                            aria-level={1}
                            variant="header"
                            numberOfLines={1}
                            style={{ fontVariant: ['small-caps'] }}
                        >
                            {title}
                        </Text>
                    ) : (
                        title
                    )}
                </View>
                <View className="w-11">{right}</View>
            </View>
        </View>
    );
}
