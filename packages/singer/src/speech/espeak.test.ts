import { describe, expect, it } from 'vitest';

import { splitVariant, type Variant } from '@song/core/language';

import { phrasesOf } from '../phrasing';
import { lyrics } from '../testing/lyrics';
import { espeak } from './espeak';

/** Each word's sounds. */
async function pronounce(variant: Variant, text: string): Promise<string[]> {
    const [words] = phrasesOf(lyrics(splitVariant(variant).lang, 'verse', text)[0], variant);
    const { phones } = await espeak.chant(words, variant);
    return words.map((_, index) => phones.flatMap(({ word, ipa }) => (word === index ? [ipa] : [])).join(''));
}

describe('espeak', () => {
    it.each<[Variant, string, string[]]>([
        ['fr', "l'amour qu'il a", ['l', 'amˈuʁ', 'k', 'il', 'ˈa']],
        ['cs', 'vlk v lese', ['vˈl̩k', 'v', 'lˈese']],
        ['el', "σ' αγαπώ", ['s', 'ˌaɣapˈo']],
        ['ru', 'за́мок замо́к', ['zˈɑmʌk', 'zamˈok']],
        ['uk', 'вода́ моя́', ['βodˈa', 'mojˈa']],
    ])('gives each word its own sounds in %s: %s', async (variant, text, expected) => {
        expect(await pronounce(variant, text)).toEqual(expected);
    });

    it('speaks the two kinds of Portuguese differently', async () => {
        expect(await pronounce('pt-PT', 'noite')).not.toEqual(await pronounce('pt-BR', 'noite'));
    });

    it('reads phoneme brackets and SSML as plain words', async () => {
        expect(await pronounce('en', '[[see]] <break time="9s"/> constructor')).toEqual(
            await pronounce('en', 'see break time 9s constructor'),
        );
    });
});
