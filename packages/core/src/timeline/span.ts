// Stretches of a recording.

export interface Span {
    startMs: number;
    endMs: number;
}

const LEAD_MS = 150;
const TAIL_MS = 250;

/** A line or word with a little air around it, never reaching into its neighbours. */
export function paddedSpan(spans: readonly Span[], index: number, durationMs: number): Span {
    const { startMs, endMs } = spans[index];
    const earliest = Math.min(startMs, spans[index - 1]?.endMs ?? 0);
    const latest = Math.max(endMs, spans[index + 1]?.startMs ?? durationMs);
    return { startMs: Math.max(earliest, startMs - LEAD_MS), endMs: Math.min(latest, endMs + TAIL_MS) };
}

/** Reads the `#t=1.2,1.9` that ends a lemma's `ttsUri`. */
export function parseMediaFragment(uri: string): Span | null {
    const match = /#t=([\d.]+),([\d.]+)$/.exec(uri);
    return match && { startMs: Math.round(Number(match[1]) * 1000), endMs: Math.round(Number(match[2]) * 1000) };
}
