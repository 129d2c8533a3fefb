import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Variant } from '@song/core/language';

import { phrasesOf } from './phrasing';
import { lyrics } from './testing/lyrics';

function spoken(text: string, variant: Variant = 'en'): string[] {
    return phrasesOf({ text, words: [] }, variant).flatMap((phrase) => phrase.map((word) => word.text));
}

describe('phrasesOf', () => {
    it('keeps an elided word joined to the next', () => {
        expect(phrasesOf(lyrics('fr', 'verse', 'J’écoute, vois-tu')[0], 'fr')).toEqual([
            [
                { text: "j'", joined: false, owner: 0 },
                { text: 'écoute', joined: true, owner: 1 },
                { text: 'vois-', joined: false, owner: 2 },
                { text: 'tu', joined: true, owner: 3 },
            ],
        ]);
    });

    it('reads decomposed, shouted and softly hyphenated text as clean text', () => {
        expect(spoken('CANCIO\u0301N ma\u00adr', 'es')).toEqual(['canción', 'mar']);
        expect(spoken('IŞIK İÇİN', 'tr')).toEqual(['ışık', 'için']);
    });

    it('leaves emoji and scripts that the voice cannot read silent', () => {
        expect(spoken('hello 😀 你好 привет 21')).toEqual(['hello', '21']);
        expect(spoken('ok вода́', 'ru')).toEqual(['ok', 'вода́']);
    });

    it('lets no markup through, and no phrase outgrow a breath', () => {
        const piece = fc.oneof(
            fc.string({ unit: 'grapheme' }),
            fc.constantFrom('[[', ']]', '<a>', '&lt;', '\u0001', ' '),
        );
        fc.assert(
            fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
                for (const phrase of phrasesOf(lyrics('es', 'verse', pieces.join(''))[0], 'es')) {
                    const text = phrase.map((word) => word.text).join(' ');
                    expect(text).toMatch(/^[\p{L}\p{N}\u0301'.,: -]+$/u);
                    expect(text.length).toBeLessThan(160);
                }
            }),
        );
    });

    it('refuses a word that is not at its offset', () => {
        expect(() => phrasesOf({ text: 'la la', words: [{ surface: 'la', offset: 1 }] }, 'es')).toThrow(/Word 1/);
    });
});
