// Page frames. On a wide window the content keeps to a centred column.
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Centres a block in the column. */
export const COLUMN = 'w-full max-w-column self-center';

/** For content that scrolls by itself, such as a list. */
export function Screen({ children }: { children: ReactNode }) {
    return (
        <View role="main" className={`flex-1 ${COLUMN}`}>
            {children}
        </View>
    );
}

/** Sections, with gutters, that scroll. */
export function ScrollScreen({ children }: { children: ReactNode }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            role="main"
            tabIndex={0}
            className="flex-1"
            contentContainerStyle={{ flexGrow: 1 }}
            keyboardShouldPersistTaps="handled"
        >
            <View className={`grow gap-6 px-4 pt-4 ${COLUMN}`} style={{ paddingBottom: bottom + 24 }}>
                {children}
            </View>
        </ScrollView>
    );
}
