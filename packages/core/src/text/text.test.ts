import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LANGUAGES } from '../language';
import { foldForm, searchFold } from './fold';
import { lemmaId, lemmaText } from './lemma-id';
import { splitLyrics } from './lyrics';
import { hasWords, tokenise } from './tokenise';

const language = fc.constantFrom(...LANGUAGES);
const typed = fc.string({ unit: fc.constantFrom(..."abIİıéñßΣςόоё\u0301й'’- ,.\t7😀"), maxLength: 40 });
const surfaces = (...args: Parameters<typeof tokenise>) => tokenise(...args).map(({ surface }) => surface);

describe('tokenise', () => {
    it('gives ordered pieces of the line and leaves no letter out, whatever is an entry', () => {
        fc.assert(
            fc.property(typed, language, fc.func(fc.boolean()), (line, lang, isEntry) => {
                let end = 0;
                for (const { surface, offset } of tokenise(line, lang, isEntry)) {
                    expect(offset).toBeGreaterThanOrEqual(end);
                    expect(hasWords(line.slice(end, offset))).toBe(false);
                    end = offset + surface.length;
                    expect(line.slice(offset, end)).toBe(surface);
                }
                expect(hasWords(line.slice(end))).toBe(false);
            }),
        );
    });

    it('finds the same forms in composed and decomposed text', () => {
        fc.assert(
            fc.property(typed, language, (line, lang) => {
                const [composed, decomposed] = ['NFC', 'NFD'].map((form) =>
                    surfaces(line.normalize(form), lang).map((surface) => foldForm(surface, lang)),
                );
                expect(decomposed).toEqual(composed);
            }),
        );
    });

    it('takes a whole entry first and its parts second', () => {
        const isEntry = (form: string) => form === 'arc-en-ciel';
        expect(surfaces("Vois-tu l'arc-en-ciel", 'fr', isEntry)).toEqual(['Vois', 'tu', "l'", 'arc-en-ciel']);
    });

    it('keeps an outer apostrophe only where the entry has it', () => {
        expect(surfaces("'Twee foto's'", 'nl')).toEqual(['Twee', "foto's"]);
        expect(surfaces("'t is pa' mij", 'nl', (form) => form === "'t" || form === "pa'")).toEqual([
            "'t",
            'is',
            "pa'",
            'mij',
        ]);
    });
});

describe('folding', () => {
    it('is settled after one pass', () => {
        fc.assert(
            fc.property(typed, language, (text, lang) => {
                expect(foldForm(foldForm(text, lang), lang)).toBe(foldForm(text, lang));
            }),
        );
    });

    it('knows the Turkish capitals and the Greek final sigma', () => {
        expect(foldForm('IŞIK İÇİN', 'tr')).toBe('ışık için');
        expect(foldForm('ΔΡΟΜΟΣ', 'el')).toBe('δρομος');
    });

    it('ignores case and accents in a search, but keeps й a letter', () => {
        expect(searchFold('Canción STRAẞE Łódź ışık Δρόμος ёлка')).toBe(
            searchFold('cancion strasse lodz isik ΔΡΟΜΟΣ елка'),
        );
        expect(searchFold('мой')).not.toBe(searchFold('мои'));
    });

    it('makes one id of every spelling of a lemma', () => {
        expect(new Set(["сім'я", 'сім’я', 'сімʼя́'].map((text) => lemmaId('uk', text))).size).toBe(1);
        expect(lemmaText(lemmaId('es', 'canción'.normalize('NFD')))).toBe('canción');
        expect(lemmaId('de', 'Morgen')).not.toBe(lemmaId('de', 'morgen'));
    });
});

describe('splitLyrics', () => {
    it('reads any line ending, and drops labels', () => {
        for (const ending of ['\n', '\r\n', '\r', '\u2028']) {
            const text = [
                '\ufeff[Verse 1: Ana]',
                ' Sale  el sol ',
                'Puente',
                '',
                '(Estribillo x2)',
                'Canta el mar',
                '***',
            ];
            expect(splitLyrics(text.join(ending))).toEqual([
                { text: 'Sale el sol', section: 'verse', opensSection: true },
                { text: 'Puente', section: 'verse', opensSection: false },
                { text: 'Canta el mar', section: 'chorus', opensSection: true },
            ]);
        }
    });

    it('sings words in round brackets, and takes a returning section for the chorus', () => {
        const lines = splitLyrics('(oh my love)\n\nHold on\n\nOne more day\n\nhold on');
        expect(lines.map(({ section }) => section)).toEqual(['verse', 'chorus', 'verse', 'chorus']);
    });
});
