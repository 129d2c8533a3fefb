// Pronunciation clips: several texts spoken plainly in one file.
import type { Variant } from '@song/core/language';

import { levelWithin, normalise } from './audio/mix';
import { encodeMp3, toDecodedSpan, type Interval } from './audio/mp3';
import { SAMPLE_RATE, sum, toSamples } from './audio/signal';
import { UnsingableError } from './errors';
import { phrasesOf } from './phrasing';
import { espeak } from './speech/espeak';
import type { SpeechSource } from './speech/source';
import type { Span } from './types';

export interface ClipsRequest {
    variant: Variant;
    texts: readonly string[];
}

export interface RenderedClips {
    mp3: Uint8Array;
    /** One for each text. A text with nothing to pronounce gets a moment of silence. */
    clips: Span[];
}

const MOST_CHARACTERS = 12_000;
const LONGEST_SECONDS = 1800;
const TOO_MUCH = 'There is too much text to pronounce at once.';
/** Silence inside each clip's span, so that a seek that lands late cuts nothing. */
const MARGIN_SECONDS = 0.05;
/** Silence between spans, so that a stop that comes late plays nothing of the next. */
const GAP_SECONDS = 0.25;
const CLIP_KILOBITS = 32;

export async function renderClips(
    { variant, texts }: ClipsRequest,
    source: SpeechSource = espeak,
): Promise<RenderedClips> {
    if (sum(texts.map((text) => text.length + 1)) > MOST_CHARACTERS) {
        throw new UnsingableError(TOO_MUCH);
    }
    const recordings: { start: number; samples: Float32Array }[] = [];
    const clips: Interval[] = [];
    let start = GAP_SECONDS;
    for (const text of texts) {
        let end = start + MARGIN_SECONDS;
        for (const words of phrasesOf({ text, words: [] }, variant)) {
            const samples = await source.say(words, variant);
            recordings.push({ start: end, samples });
            end += samples.length / SAMPLE_RATE;
            if (end > LONGEST_SECONDS) {
                throw new UnsingableError(TOO_MUCH);
            }
        }
        clips.push({ start, end: end + MARGIN_SECONDS });
        start = end + MARGIN_SECONDS + GAP_SECONDS;
    }

    const track = new Float32Array(toSamples(start));
    for (const recording of recordings) {
        track.set(recording.samples, toSamples(recording.start));
    }
    const mp3 = await encodeMp3(normalise(track, levelWithin(track, clips)), CLIP_KILOBITS);
    return { mp3, clips: clips.map(toDecodedSpan) };
}
