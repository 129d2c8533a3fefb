// A card's entrance: the front slides in, and the back turns face up. Either can be read from the first frames.
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

export function CardMotion({ kind, children }: { kind: 'slide' | 'flip'; children: ReactNode }) {
    const still = useReducedMotion();
    const [remaining] = useState(() => new Animated.Value(still ? 0 : 1));

    useEffect(() => {
        const easing = Easing.out(Easing.cubic);
        Animated.timing(remaining, {
            toValue: 0,
            duration: 220,
            easing,
            useNativeDriver: Platform.OS !== 'web',
        }).start();
    }, [remaining]);

    const transform =
        kind === 'flip'
            ? [
                  { perspective: 1200 },
                  { rotateY: remaining.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '-80deg'] }) },
              ]
            : [{ translateX: Animated.multiply(remaining, 28) }];
    return <Animated.View style={{ flex: 1, transform }}>{children}</Animated.View>;
}
