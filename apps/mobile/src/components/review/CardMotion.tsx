// Turns the card face up when it is revealed. The next card's front appears at once, with no motion to wait for.
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { classNames } from '@/utils/class-names';

function createFlip() {
    const toTurn = new Animated.Value(0);
    const rotateY = toTurn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '-80deg'] });
    return { toTurn, style: { flex: 1, transform: [{ perspective: 1200 }, { rotateY }] } };
}

export function CardMotion({ revealed, children }: { revealed: boolean; children: ReactNode }) {
    const still = useReducedMotion();
    const [{ toTurn, style }] = useState(createFlip);

    useLayoutEffect(() => {
        // A browser turns it by CSS, which costs no script.
        if (revealed && !still && Platform.OS !== 'web') {
            toTurn.setValue(1);
            const easing = Easing.out(Easing.cubic);
            Animated.timing(toTurn, {
                toValue: 0,
                duration: 220,
                easing,
                useNativeDriver: true,
            }).start();
        }
    }, [revealed, still, toTurn]);

    return (
        <Animated.View style={style}>
            <View className={classNames('flex-1', revealed && 'web:motion-safe:animate-flip')}>{children}</View>
        </Animated.View>
    );
}
