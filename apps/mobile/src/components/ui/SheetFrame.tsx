// What every sheet is drawn on: a scrim, and a surface that rises and can be pulled down by its grip.
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard, useKeyboardHeight } from '@/components/ui/Keyboard';
import { COLUMN } from '@/components/ui/Screen';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** The rise is short, so that the content can be read from the first frame. */
const RISE = 32;
const CLOSING_PULL = 72;

interface SheetFrameProps {
    open: boolean;
    onClose: () => void;
    children: ReactNode;
}

function settle(offset: Animated.Value) {
    Animated.timing(offset, { toValue: 0, duration: 140, useNativeDriver: Platform.OS !== 'web' }).start();
}

export function SheetFrame({ open, onClose, children }: SheetFrameProps) {
    const { height } = useWindowDimensions();
    const { top, bottom } = useSafeAreaInsets();
    const keyboard = useKeyboardHeight();
    const still = useReducedMotion();
    const [offset] = useState(() => new Animated.Value(0));

    useLayoutEffect(() => {
        // A browser rises by CSS, which costs no script.
        if (open && !still && Platform.OS !== 'web') {
            offset.setValue(RISE);
            settle(offset);
        }
    }, [open, still, offset]);

    const pull = PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => {
            settle(offset);
            if (dy > CLOSING_PULL) {
                onClose();
            }
        },
    });

    return (
        <View className="absolute inset-0 justify-end overflow-hidden">
            <Pressable
                testID="scrim"
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                className="absolute inset-0 bg-scrim"
            />
            <AboveKeyboard>
                <Animated.View style={{ transform: [{ translateY: offset }], pointerEvents: 'box-none' }}>
                    <View
                        className={`rounded-t-sheet border-t border-border bg-page ${COLUMN} ${open ? 'web:motion-safe:animate-rise' : ''}`}
                        style={{ maxHeight: height - keyboard - top - 48, paddingBottom: keyboard > 0 ? 0 : bottom }}
                    >
                        <View {...pull.panHandlers} className="items-center pb-1 pt-2 web:touch-none">
                            <View className="h-1 w-9 rounded-full bg-border" />
                        </View>
                        {children}
                    </View>
                </Animated.View>
            </AboveKeyboard>
        </View>
    );
}
