// Reports a hold and the drag that follows it. Until the hold, taps and scrolling go on as usual.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { HOLD_MS, type HoldHandlers } from '@/components/player/hold';

export function HoldAndDrag({ onHold, onDrag, children }: HoldHandlers & { children: ReactNode }) {
    const gesture = Gesture.Pan()
        .withTestId('hold')
        .runOnJS(true)
        .activateAfterLongPress(HOLD_MS)
        .onStart(({ absoluteX, absoluteY }) => {
            void impactAsync(ImpactFeedbackStyle.Light);
            onHold({ x: absoluteX, y: absoluteY });
        })
        .onUpdate(({ absoluteX, absoluteY }) => onDrag({ x: absoluteX, y: absoluteY }));
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} className="flex-1">
                    {children}
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}
