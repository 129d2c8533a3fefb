// A card's entrance: the front slides in, and the back turns face up. Either can be read from the first frames.
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

const SLIDE_FROM = 28;
const TURN_FROM = -80;

function createMotion() {
    const [slide, turn] = [new Animated.Value(0), new Animated.Value(0)];
    const rotateY = turn.interpolate({ inputRange: [0, 1], outputRange: ['0deg', '1deg'] });
    return { slide, turn, style: { flex: 1, transform: [{ perspective: 1200 }, { translateX: slide }, { rotateY }] } };
}

interface CardMotionProps {
    /** A new value plays the entrance again. */
    turnKey: string;
    revealed: boolean;
    children: ReactNode;
}

export function CardMotion({ turnKey, revealed, children }: CardMotionProps) {
    const still = useReducedMotion();
    const [{ slide, turn, style }] = useState(createMotion);

    useLayoutEffect(() => {
        if (still) {
            return;
        }
        const moving = revealed ? turn : slide;
        moving.setValue(revealed ? TURN_FROM : SLIDE_FROM);
        const easing = Easing.out(Easing.cubic);
        Animated.timing(moving, { toValue: 0, duration: 220, easing, useNativeDriver: Platform.OS !== 'web' }).start();
    }, [turnKey, revealed, still, slide, turn]);

    return <Animated.View style={style}>{children}</Animated.View>;
}
