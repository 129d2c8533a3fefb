// Turns the card face up when it is revealed. The next card's front appears at once, with no motion to wait for.
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

function createFlip() {
    const toTurn = new Animated.Value(0);
    const rotateY = toTurn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '-80deg'] });
    return { toTurn, style: { flex: 1, transform: [{ perspective: 1200 }, { rotateY }] } };
}

export function CardMotion({ revealed, children }: { revealed: boolean; children: ReactNode }) {
    const still = useReducedMotion();
    const [{ toTurn, style }] = useState(createFlip);

    useLayoutEffect(() => {
        if (revealed && !still) {
            toTurn.setValue(1);
            const easing = Easing.out(Easing.cubic);
            Animated.timing(toTurn, {
                toValue: 0,
                duration: 220,
                easing,
                useNativeDriver: Platform.OS !== 'web',
            }).start();
        }
    }, [revealed, still, toTurn]);

    return <Animated.View style={style}>{children}</Animated.View>;
}
