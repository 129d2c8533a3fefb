// Like ScrollScreen, and keeps the focused field clear of the keyboard.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN } from '@/components/ui/Screen';

export function FormScreen({ children }: { children: ReactNode }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView role="main" bottomOffset={24} keyboardShouldPersistTaps="handled">
            <View className={`gap-6 px-4 pt-4 ${COLUMN}`} style={{ paddingBottom: bottom + 24 }}>
                {children}
            </View>
        </KeyboardAwareScrollView>
    );
}
