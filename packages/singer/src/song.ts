// The whole path from lyrics to a recording: speak, compose, sing, accompany, mix.
import { mix } from './audio/mix';
import { encodeMp3, toDecodedMs, type Interval } from './audio/mp3';
import { SAMPLE_RATE, sum, toSamples } from './audio/signal';
import { UnsingableError } from './errors';
import { arrange } from './music/arrange';
import { playBand } from './music/band';
import { compose } from './music/compose';
import { LONGEST_SECONDS, TOO_LONG, type Phrase } from './music/form';
import { STYLES } from './music/styles';
import { phrasesOf, type PhraseWord } from './phrasing';
import { espeak } from './speech/espeak';
import type { Chant, SpeechSource } from './speech/source';
import { timeLine, type Sound } from './timings';
import type { RenderedSong, SongRequest } from './types';
import { findVowels, type Vowel } from './voice/analyse';
import { sing } from './voice/vocoder';
import { planWarp } from './voice/warp';

/** Room for the longest lyrics that a learner may paste, with their chorus repeated. */
const MOST_CHARACTERS = 6000;
export const SONG_KILOBITS = 48;

interface LinePhrase extends Phrase {
    line: number;
    /** Null for a line with nothing to sing. */
    speech: { words: PhraseWord[]; chant: Chant; vowels: Vowel[] } | null;
}

async function chantLyrics({ variant, lines }: SongRequest, source: SpeechSource): Promise<LinePhrase[]> {
    const phrases: LinePhrase[] = [];
    let seconds = 0;
    for (const [line, lyric] of lines.entries()) {
        for (const words of phrasesOf(lyric, variant)) {
            const chant = await source.chant(words, variant);
            seconds += chant.samples.length / SAMPLE_RATE;
            if (seconds > LONGEST_SECONDS) {
                throw new UnsingableError(TOO_LONG);
            }
            const vowels = findVowels(chant);
            const syllables = vowels.map(({ stressed, start, end }, i) => ({
                stressed,
                seconds: (vowels[i + 1]?.start ?? end) - start,
            }));
            if (syllables.length > 0) {
                phrases.push({ line, part: lyric.part, syllables, speech: { words, chant, vowels } });
            }
        }
        if (phrases.at(-1)?.line !== line) {
            phrases.push({ line, part: lyric.part, syllables: [], speech: null });
        }
    }
    return phrases;
}

/** The score, the unaccompanied voice and its timings. */
export async function renderVoice(request: SongRequest, source: SpeechSource = espeak) {
    if (sum(request.lines.map(({ text }) => text.length + 1)) > MOST_CHARACTERS) {
        throw new UnsingableError(TOO_LONG);
    }
    const phrases = await chantLyrics(request, source);
    if (phrases.every(({ speech }) => speech === null)) {
        throw new UnsingableError('These lyrics hold no words that can be sung in this language.');
    }

    const score = compose(phrases, STYLES[request.genre], request.seed);
    const voice = new Float32Array(toSamples(score.seconds));
    const sung: Interval[] = [];
    const sounds = request.lines.map((): Sound[] => []);
    phrases.forEach(({ line, speech }, index) => {
        if (!speech) {
            return;
        }
        const { notes } = score.phrases[index];
        const warp = planWarp(speech.chant, speech.vowels, notes);
        sing(speech.chant, notes, warp, voice);
        sung.push(warp);
        for (const { word, start, end } of speech.chant.phones) {
            sounds[line].push({ owner: speech.words[word].owner, start: warp.toSong(start), end: warp.toSong(end) });
        }
    });

    const lines = request.lines.map(({ words }, line) =>
        timeLine(words.length, sounds[line], score.phrases[phrases.findIndex((phrase) => phrase.line === line)]),
    );
    return { score, voice, sung, lines };
}

/** Throws `UnsingableError` where the lyrics are too long or hold nothing to sing. */
export async function renderSong(request: SongRequest, source: SpeechSource = espeak): Promise<RenderedSong> {
    const { score, voice, sung, lines } = await renderVoice(request, source);
    const band = await playBand(arrange(score, STYLES[request.genre]), voice.length);
    const mp3 = await encodeMp3(mix(voice, band, sung), SONG_KILOBITS);
    return { mp3, durationMs: toDecodedMs(score.seconds), lines };
}
