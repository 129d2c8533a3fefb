// Lets a card be dragged sideways to the next or the previous one.
import { type ReactNode, useState } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const FAR_ENOUGH = 80;
const FAST_ENOUGH = 600;
/** A card that can't move gives only a little. */
const RESISTANCE = 0.2;

interface SwipeCardProps {
    canGoBack: boolean;
    onSwipe: (step: 1 | -1) => void;
    children: ReactNode;
}

export function SwipeCard({ canGoBack, onSwipe, children }: SwipeCardProps) {
    const { width } = useWindowDimensions();
    const [shift] = useState(() => new Animated.Value(0));

    const pan = Gesture.Pan()
        .withTestId('card-swipe')
        .runOnJS(true)
        .activeOffsetX([-12, 12])
        .failOffsetY([-24, 24])
        .onUpdate(({ translationX }) =>
            shift.setValue(translationX > 0 && !canGoBack ? translationX * RESISTANCE : translationX),
        )
        .onEnd(({ translationX, velocityX }, completed) => {
            const step = translationX < 0 ? 1 : -1;
            const isSwipe = Math.abs(translationX) > FAR_ENOUGH || -step * velocityX > FAST_ENOUGH;
            const leaves = completed && isSwipe && (step === 1 || canGoBack);
            const motion = {
                toValue: leaves ? -step * width : 0,
                duration: 120,
                useNativeDriver: Platform.OS !== 'web',
            };
            Animated.timing(shift, motion).start(({ finished }) => {
                if (leaves && finished) {
                    onSwipe(step);
                    shift.setValue(0);
                }
            });
        });

    const rotate = shift.interpolate({ inputRange: [-width, width], outputRange: ['-6deg', '6deg'] });
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <GestureDetector gesture={pan} touchAction="pan-y">
                <Animated.View testID="flashcard" style={{ flex: 1, transform: [{ translateX: shift }, { rotate }] }}>
                    {children}
                </Animated.View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
}
