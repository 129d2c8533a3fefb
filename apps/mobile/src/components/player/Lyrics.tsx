// The scrolling lyrics. With Follow on, the current line is kept a third of the way down.
import { memo, startTransition, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { HoldAndDrag } from '@/components/player/HoldAndDrag';
import { LyricLine, type LyricLineProps } from '@/components/player/LyricLine';
import type { PlayerSession } from '@/components/player/session';
import { Button } from '@/components/ui/Button';
import { COLUMN } from '@/components/ui/Screen';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/selectors';
import { afterPaint } from '@/utils/after-paint';
import { useSignal, useSignalPart } from '@/utils/signal';

/** A long song is drawn a screenful at a time, so that it opens as fast as a short one. */
const SCREENFUL = 10;
const TOP_PADDING = 12;

function useDrawnLines(session: PlayerSession): number {
    const total = session.pack.lines.length;
    const [drawn, setDrawn] = useState(SCREENFUL);
    const needed = useSignalPart(session.playback.place, ({ line }) => Math.max(drawn, line + SCREENFUL));
    useEffect(
        () => (drawn < total ? afterPaint(() => startTransition(() => setDrawn(needed + SCREENFUL))) : undefined),
        [drawn, needed, total],
    );
    return Math.min(needed, total);
}

/** The lines from `index` on. In groups, React passes over a long song's other lines in a few steps. */
const Screenful = memo(function Screenful({ index: first, ...shared }: LyricLineProps) {
    return shared.session.pack.lines
        .slice(first, first + SCREENFUL)
        .map((line, at) => <LyricLine key={line.id} index={first + at} {...shared} />);
});

function BackToLine({ session }: { session: PlayerSession }) {
    const wandered = useSignal(session.wandered);
    const selecting = useSignalPart(session.selection, Boolean);
    if (!wandered || selecting) {
        return null;
    }
    return (
        <View pointerEvents="box-none" className="absolute inset-x-0 bottom-3 items-center">
            <Button icon="follow" label="Back to current line" onPress={() => session.wandered.set(false)} />
        </View>
    );
}

export function Lyrics({ session }: { session: PlayerSession }) {
    const follow = useAppSelector((state) => selectPreferences(state).follow);
    const translations = useAppSelector((state) => selectPreferences(state).translations);
    const still = useReducedMotion();
    const drawn = useDrawnLines(session);
    const scroller = useRef<ScrollView>(null);
    const placed = useRef(false);
    const [height, setHeight] = useState(0);

    useEffect(() => {
        const { playback, selection, wandered, layout } = session;
        let shownLine: number | null = null;
        let cancel: (() => void) | undefined;

        function keepInView() {
            const line = Math.max(0, playback.place.get().line);
            // Even with Follow off, the song opens at its line.
            if ((!follow && placed.current) || wandered.get() || selection.get() || height === 0) {
                shownLine = null;
                cancel?.();
            } else if (line !== shownLine) {
                shownLine = line;
                cancel?.();
                cancel = afterPaint(() => {
                    const y = (layout.offsetOf(line) ?? 0) + TOP_PADDING - height / 3;
                    scroller.current?.scrollTo({ y: Math.max(0, y), animated: placed.current && !still });
                    placed.current = true;
                });
            }
        }

        keepInView();
        const subscriptions = [playback.place, selection, wandered].map((signal) => signal.subscribe(keepInView));
        return () => {
            cancel?.();
            subscriptions.forEach((unsubscribe) => unsubscribe());
        };
    }, [session, follow, translations, height, still]);

    const wander = () => session.wandered.set(true);

    return (
        <View className="flex-1">
            <HoldAndDrag onHold={session.hold} onDrag={session.drag} onScrollByHand={wander}>
                <ScrollView
                    ref={scroller}
                    testID="lyrics"
                    tabIndex={0}
                    showsVerticalScrollIndicator={false}
                    onScrollBeginDrag={wander}
                    onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
                >
                    <View
                        role="list"
                        aria-label="Lyrics"
                        className={`px-2 ${COLUMN}`}
                        style={{ paddingTop: TOP_PADDING, paddingBottom: height / 2 }}
                    >
                        {Array.from({ length: Math.ceil(drawn / SCREENFUL) }, (_, page) => (
                            <Screenful
                                key={page}
                                session={session}
                                index={page * SCREENFUL}
                                follow={follow}
                                translations={translations}
                            />
                        ))}
                    </View>
                </ScrollView>
            </HoldAndDrag>
            {follow && <BackToLine session={session} />}
        </View>
    );
}
