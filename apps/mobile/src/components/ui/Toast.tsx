// A passing message above the screen's bottom bar, with an optional action such as Undo.
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { createSignal, useSignal } from '@/utils/signal';

interface Toast {
    message: string;
    action?: { label: string; onPress: () => void };
    /** The height of the screen's own bottom bar, where that is taller than the tabs. */
    above?: number;
}

const SHOWN_MS = 6000;
const TAB_BAR = 60;
const current = createSignal<Toast | null>(null);

export function showToast(toast: Toast): void {
    current.set(toast);
}

export function hideToast(): void {
    current.set(null);
}

export function ToastHost() {
    const toast = useSignal(current);
    const { bottom } = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(hideToast, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    if (!toast) {
        return null;
    }
    const { message, action, above = TAB_BAR } = toast;
    return (
        <View
            pointerEvents="box-none"
            className="absolute inset-x-4 items-center"
            style={{ bottom: bottom + above + 10 }}
        >
            <View
                role="status"
                className="min-h-12 w-full max-w-120 flex-row items-center gap-3 rounded-card border border-border bg-input px-3.5 shadow-md"
            >
                <Text className="flex-1 py-3">{message}</Text>
                {action && (
                    <TextButton
                        label={action.label}
                        onPress={() => {
                            hideToast();
                            action.onPress();
                        }}
                    />
                )}
            </View>
        </View>
    );
}
