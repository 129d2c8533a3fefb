// Swipe-to-delete for a list of equal rows. One gesture serves them all, so a row costs nothing until it is dragged.
import { useRef, useState } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const FAR_ENOUGH = 110;

interface RowSwipe<Row> {
    /** The row at a height within the list's frame. */
    rowAt: (y: number) => Row | undefined;
    onSwipe: (row: Row) => Promise<void>;
}

export function useRowSwipe<Row>({ rowAt, onSwipe }: RowSwipe<Row>) {
    const { width } = useWindowDimensions();
    const [shift] = useState(() => new Animated.Value(0));
    const [dragged, setDragged] = useState<Row>();
    const touched = useRef<Row>(undefined);

    async function settle(row: Row | undefined) {
        if (row) {
            await onSwipe(row);
        }
        setDragged(undefined);
    }

    const gesture = Gesture.Pan()
        .withTestId('row-swipe')
        .runOnJS(true)
        .activeOffsetX(-12)
        .failOffsetY([-12, 12])
        .onBegin(({ y }) => {
            touched.current = rowAt(y);
        })
        .onStart(() => {
            shift.setValue(0);
            setDragged(touched.current);
        })
        .onUpdate(({ translationX }) => shift.setValue(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
            const row = completed && translationX < -FAR_ENOUGH ? touched.current : undefined;
            const motion = { toValue: row ? -width : 0, duration: 140, useNativeDriver: Platform.OS !== 'web' };
            Animated.timing(shift, motion).start(() => void settle(row));
        });

    return { gesture, shift, dragged };
}
