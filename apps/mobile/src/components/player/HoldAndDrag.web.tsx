// Reports a hold and the drag that follows it, by touch or mouse. Until the hold, taps and scrolling go on as usual.
import { useEffect, useRef, type ReactNode } from 'react';

import { HOLD_MS, type HoldHandlers } from '@/components/player/hold';

/** A finger that moves further than this before the hold is scrolling. */
const SLOP = 10;

function listen(area: HTMLElement, { onHold, onDrag, onScrollByHand }: HoldHandlers): () => void {
    const listening = new AbortController();
    const { signal } = listening;
    let pressed: { x: number; y: number } | null = null;
    let held = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function hold() {
        if (pressed && !held) {
            held = true;
            onHold(pressed);
        }
    }

    function press({ button, clientX, clientY }: PointerEvent) {
        held = false;
        clearTimeout(timer);
        if (button === 0) {
            pressed = { x: clientX, y: clientY };
            timer = setTimeout(hold, HOLD_MS);
        }
    }

    function move({ clientX: x, clientY: y, pointerType }: PointerEvent) {
        if (!pressed) {
            return;
        }
        if (!held && Math.hypot(x - pressed.x, y - pressed.y) > SLOP) {
            // A mouse doesn't scroll by dragging, so it selects without waiting.
            if (pointerType !== 'mouse') {
                return release();
            }
            hold();
        }
        if (held) {
            onDrag({ x, y });
        }
    }

    function release() {
        clearTimeout(timer);
        pressed = null;
    }

    function swallowAfterHold(event: Event) {
        if (held) {
            event.preventDefault();
            event.stopPropagation();
        }
    }

    area.addEventListener('pointerdown', press, { signal });
    window.addEventListener('pointermove', move, { signal });
    window.addEventListener('pointerup', release, { signal });
    window.addEventListener('pointercancel', release, { signal });
    area.addEventListener('keydown', () => (held = false), { signal });
    area.addEventListener('click', swallowAfterHold, { signal, capture: true });
    area.addEventListener('contextmenu', swallowAfterHold, { signal });
    area.addEventListener('touchmove', (event) => (held ? event.preventDefault() : pressed || onScrollByHand()), {
        signal,
        passive: false,
    });
    area.addEventListener('wheel', onScrollByHand, { signal, passive: true });
    return () => {
        release();
        listening.abort();
    };
}

export function HoldAndDrag({ onHold, onDrag, onScrollByHand, children }: HoldHandlers & { children: ReactNode }) {
    const area = useRef<HTMLDivElement>(null);
    useEffect(
        () => (area.current ? listen(area.current, { onHold, onDrag, onScrollByHand }) : undefined),
        [onHold, onDrag, onScrollByHand],
    );
    // Every View is a layer of its own, and a tap is tested against each. `static` and `z-auto` leave one a line.
    return (
        <div
            ref={area}
            className="flex min-h-0 flex-1 select-none flex-col [-webkit-touch-callout:none] [&_li_*]:static [&_li_*]:z-auto"
        >
            {children}
        </div>
    );
}
