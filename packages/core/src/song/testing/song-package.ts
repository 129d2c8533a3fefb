// Small song packages for tests and benchmarks.
import { assemblePackage } from '../assemble';

/** Each line is `[startMs, text]`, and each of its words lasts `wordMs`. */
export function packageOf(lines, { wordMs = 500, durationMs = 30_000, id = 'test-song', timing = 'word' } = {}) {
    return assemblePackage({
        song: {
            id,
            source: 'import',
            lang: 'es',
            accent: null,
            title: 'Voy',
            genre: null,
            level: 'A1',
            durationMs,
            sample: false,
            lemmaIds: [],
        },
        native: 'en',
        timing,
        audioUrl: null,
        clipsUrl: null,
        lines: lines.map(([lineMs, text], index) => {
            const words = [...text.matchAll(/\p{L}+/gu)].map(({ 0: surface, index: offset }, word) => ({
                surface,
                offset,
                lemma: surface.toLowerCase(),
                pos: 'NOUN',
                rank: 500,
                meaning: `meaning of ${surface.toLowerCase()}`,
                meaningKind: 'exact',
                startMs: lineMs + word * wordMs,
                endMs: lineMs + (word + 1) * wordMs,
            }));
            return {
                text,
                translation: `Translation ${index + 1}`,
                opensSection: false,
                startMs: lineMs,
                endMs: words.at(-1).endMs,
                words,
            };
        }),
    });
}
