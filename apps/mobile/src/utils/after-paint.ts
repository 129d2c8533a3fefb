/** The frame that follows is left to the browser or the phone, which is still showing the change. */
const FRAME_MS = 16;

/** Runs `work` once the current changes are on screen. Returns a way to call it off. */
export function afterPaint(work: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
        timer = setTimeout(work, FRAME_MS);
    });
    return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
    };
}
