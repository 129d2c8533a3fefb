// What both platforms' HoldAndDrag share.
import type { Point } from '@/components/player/lyric-layout';

export const HOLD_MS = 350;

export interface HoldHandlers {
    onHold: (point: Point) => void;
    onDrag: (point: Point) => void;
    /** A browser's scroll view can't tell the learner's scrolling from the app's, so it is reported here. */
    onScrollByHand: () => void;
}
