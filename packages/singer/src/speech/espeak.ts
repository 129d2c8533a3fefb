// eSpeak NG as the speech source, with its pronunciation corrected where we know better.
import type { Variant } from '@song/core/language';

import { alignPhones } from './align';
import { loadEngine, type Engine, type Manner } from './engine';
import { baseLetters, isNucleus, isVowel } from './ipa';
import { overrideFor } from './overrides';
import type { SpeechSource, SpokenWord } from './source';
import { moveStress, stressedSyllable, withoutStress } from './stress';

/** Slow, because eSpeak then gives consonants and the glides around them their full shape. */
const CHANTING: Manner = { wordsPerMinute: 95, pitch: 70, range: 0 };
const SAYING: Manner = { wordsPerMinute: 140, pitch: 50, range: 50 };
/** What pitch 70 with range 0 gives. */
const CHANT_HZ = 112;
/** Alone, these would be read as the names of letters. */
const CLITIC = /^['-]?(?:[bcdfghjklmnpqrstvwxzбвжзйксσμτ]|qu|ll)['-]?$/;

function respell(engine: Engine, word: string, variant: Variant): string {
    const override = overrideFor(word, variant);
    const plain = withoutStress(word);
    if (override !== null || stressedSyllable(word) === null) {
        return override ?? plain;
    }
    const moved = moveStress(word, engine.transcribe(plain, 'espeak'), variant === 'ru');
    return moved ? `[[${moved.join('|')}]]` : plain;
}

/** What eSpeak is given: for each word, and for them all. Parts of a compound are left as they are written. */
function spell(engine: Engine, words: readonly SpokenWord[], variant: Variant) {
    const spellings = words.map(({ text, joined }, i) =>
        joined || words[i + 1]?.joined ? withoutStress(text) : respell(engine, text, variant),
    );
    const text = spellings.map((spelling, i) => (words[i].joined ? spelling : ` ${spelling}`)).join('');
    return { spellings, text: text.trim() };
}

function pronounceAlone(engine: Engine, spelling: string): string {
    if (spelling.includes('[[')) {
        const { sounds } = engine.synthesize(spelling);
        return sounds.map(({ ipa }) => ipa).join('');
    }
    const letters = baseLetters(engine.transcribe(spelling, 'ipa').join(''));
    return letters.filter((letter) => !(CLITIC.test(spelling) && isVowel(letter))).join('');
}

export const espeak: SpeechSource = {
    async chant(words, variant) {
        const engine = await loadEngine();
        engine.configure(variant, CHANTING);
        const { spellings, text } = spell(engine, words, variant);
        const { samples, sounds } = engine.synthesize(text);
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
        return { samples, hz: CHANT_HZ, phones };
    },

    async say(words, variant) {
        const engine = await loadEngine();
        engine.configure(variant, SAYING);
        return engine.synthesize(spell(engine, words, variant).text).samples;
    },
};
