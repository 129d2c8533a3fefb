import fc from 'fast-check';
import { expect, it } from 'vitest';

import { lineChunks } from './line-chunks';

const wordsOf = (text) => [...text.matchAll(/\p{L}+’?/gu)].map((match) => ({ offset: match.index, surface: match[0] }));

it('keeps elided words and punctuation with their neighbours', () => {
    const text = '« J’écoute, l’orage ! »';
    expect(lineChunks(text, wordsOf(text)).map((chunk) => chunk.map((piece) => piece.text))).toEqual([
        ['«'],
        ['J’', 'écoute', ','],
        ['l’', 'orage'],
        ['!'],
        ['»'],
    ]);
});

it('draws any line as it was written, with each word once', () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...'aé ’,-¿🎵\t') }), (text) => {
            const words = wordsOf(text);
            const chunks = lineChunks(text, words);
            expect(chunks.map((chunk) => chunk.map((piece) => piece.text).join('')).join(' ')).toBe(
                text.trim().replace(/\s+/g, ' '),
            );
            expect(chunks.flat().flatMap(({ word }) => word ?? [])).toEqual(words.map((_, index) => index));
        }),
    );
});
