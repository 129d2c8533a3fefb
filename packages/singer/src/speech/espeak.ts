// eSpeak NG as the speech source. It is GPL, so this package never leaves the server.
/// <reference path="./espeak-ng.d.ts" />
import init, { type Engine } from '@echogarden/espeak-ng-emscripten';
import type { Variant } from '@song/core/language';

import { SAMPLE_RATE } from '../audio/signal';
import { alignPhones } from './align';
import { baseLetters, isNucleus, isVowel } from './ipa';
import { overrideFor } from './overrides';
import type { Phone, SpeechSource, SpokenWord } from './source';
import { stressedSyllable, withoutStress } from './stress';

const VOICE_NAMES: Partial<Record<Variant, string>> = { en: 'en-us', 'pt-PT': 'pt', 'pt-BR': 'pt-br' };
const CHANTING = { wordsPerMinute: 135, pitch: 70, range: 0 };
const SAYING = { wordsPerMinute: 140, pitch: 50, range: 50 };
/** What pitch 70 with range 0 gives. */
const CHANT_HZ = 112;
/** Alone, these would be read as the names of letters. */
const CLITIC = /^'?(?:[bcdfghjklmnpqrstvwxzбвжзйксσμτ]|qu|ll)'?$/;

let loading: Promise<Engine> | undefined;

function loadEngine(): Promise<Engine> {
    loading ??= init().then((module) => new module.eSpeakNGWorker());
    return loading;
}

/** The engine holds one setting at a time, so nothing may be awaited between this and its use. */
function configure(engine: Engine, variant: Variant, manner: typeof SAYING): void {
    if (engine.set_voice(VOICE_NAMES[variant] ?? variant) !== 0) {
        throw new Error(`eSpeak has no voice for ${variant}.`);
    }
    engine.set_rate(manner.wordsPerMinute);
    engine.set_pitch(manner.pitch);
    engine.set_range(manner.range);
}

function synthesize(engine: Engine, text: string) {
    const chunks: Int16Array[] = [];
    const marks: { ipa: string; start: number }[] = [];
    engine.synthesize(text, (chunk, events) => {
        chunks.push(chunk);
        for (const event of events.filter(({ type }) => type === 'phoneme')) {
            marks.push({ ipa: String(event.id), start: event.audio_position / 1000 });
        }
        return false;
    });

    const samples = new Float32Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
    let at = 0;
    for (const chunk of chunks) {
        for (let i = 0; i < chunk.length; i++) {
            samples[at++] = chunk[i] / 32768;
        }
    }
    const sounds = marks
        .map((mark, i) => ({ ...mark, end: marks[i + 1]?.start ?? samples.length / SAMPLE_RATE }))
        .filter(({ ipa }) => baseLetters(ipa).length > 0);
    return { samples, sounds };
}

/** What eSpeak is given for each word. Only a word that stands alone is overridden. */
function spell(words: readonly SpokenWord[], variant: Variant): string[] {
    return words.map(({ text, joined }, i) => {
        const alone = !joined && !words[i + 1]?.joined;
        return (alone ? overrideFor(text, variant) : null) ?? withoutStress(text);
    });
}

function join(words: readonly SpokenWord[], spellings: readonly string[]): string {
    return spellings.map((spelling, i) => (i === 0 || words[i].joined ? spelling : ` ${spelling}`)).join('');
}

function pronounceAlone(engine: Engine, spelling: string): string {
    if (spelling.includes('[[')) {
        return synthesize(engine, spelling)
            .sounds.map(({ ipa }) => ipa)
            .join('');
    }
    const letters = baseLetters(engine.synthesize_ipa(spelling).ipa);
    return letters.filter((letter) => !(CLITIC.test(spelling) && isVowel(letter))).join('');
}

/** In song, stress is where the note falls, so a written mark can overrule the engine. */
function followStressMarks(phones: Phone[], words: readonly SpokenWord[]): void {
    words.forEach(({ text }, word) => {
        const stressed = stressedSyllable(text);
        if (stressed === null) {
            return;
        }
        phones
            .filter((phone) => phone.word === word && phone.nucleus)
            .forEach((phone, syllable) => (phone.stressed = syllable === stressed));
    });
}

export const espeak: SpeechSource = {
    async chant(words, variant) {
        const engine = await loadEngine();
        configure(engine, variant, CHANTING);
        const spellings = spell(words, variant);
        const { samples, sounds } = synthesize(engine, join(words, spellings));
        const owners = alignPhones(
            sounds.map(({ ipa }) => ipa),
            spellings.map((spelling) => pronounceAlone(engine, spelling)),
        );
        const phones = sounds.map((sound, i) => ({
            ...sound,
            word: owners[i],
            nucleus: isNucleus(sound.ipa),
            stressed: sound.ipa.includes('ˈ'),
        }));
        followStressMarks(phones, words);
        return { samples, hz: CHANT_HZ, phones };
    },

    async say(words, variant) {
        const engine = await loadEngine();
        configure(engine, variant, SAYING);
        return synthesize(engine, join(words, spell(words, variant))).samples;
    },
};
