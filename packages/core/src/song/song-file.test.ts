import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { assemblePackage, type TimedWord } from './assemble';
import { songPackageSchema } from './schema';
import { parseSongFile, parseSongInfo } from './song-file';

const SONG = `title: Ruf mich an

[verse]
Ich rufe dich morgen an
    rufe + an = anrufen, VERB, call.v:phone

[chorus]
Morgen, morgen
    morgen#2 = Morgen, NOUN, morning.n

[chorus]

[words]
ich = ich, PRON, i.pron
dich = du, PRON, you.pron
morgen = morgen, ADV, tomorrow.adv
`;

describe('parseSongFile', () => {
    it('joins a separable verb, overrides one occurrence and repeats the chorus', () => {
        const { title, lines, problems } = parseSongFile(SONG, 'de');
        expect({ title, problems }).toEqual({ title: 'Ruf mich an', problems: [] });
        expect(lines.map(({ words }) => words.map(({ lemma }) => lemma).join(' '))).toEqual([
            'ich anrufen du morgen anrufen',
            'morgen Morgen',
            'morgen Morgen',
        ]);
    });

    it('reads a file saved on Windows the same', () => {
        expect(parseSongFile(`\ufeff${SONG.replaceAll('\n', '\r\n')}`, 'de')).toEqual(parseSongFile(SONG, 'de'));
    });

    it.each([
        ['dich = du, PRON, you.pron', '', { line: 4, word: 'dich', message: 'has no gloss' }],
        ['rufe + an', 'rufe + ab', { line: 5, word: 'ab', message: 'is not in the line above' }],
        ['du, PRON', 'du, pronoun', { line: 15, word: 'du' }],
        ['[verse]', '[vers]', { line: 3, word: '[vers]' }],
    ])('names the line and word when "%s" becomes "%s"', (from, to, problem) => {
        expect(parseSongFile(SONG.replace(from, to), 'de').problems).toContainEqual(expect.objectContaining(problem));
    });

    it('glosses every word or reports a problem, however its rows are mixed', () => {
        fc.assert(
            fc.property(fc.shuffledSubarray(SONG.split('\n')), (rows) => {
                const { lines, problems } = parseSongFile(rows.join('\n'), 'de');
                const glossed = lines.every(({ text, words }) => words.length === text.split(' ').length);
                expect(glossed || problems.length > 0).toBe(true);
            }),
        );
    });

    it('names the field that song.txt gets wrong', () => {
        expect(parseSongInfo('level: A1\ngenre: pop\nsample: yes')).toEqual({
            level: 'A1',
            genre: 'pop',
            sample: true,
        });
        expect(() => parseSongInfo('level: A1\ngenre: polka')).toThrow(/^genre/);
    });
});

describe('assemblePackage', () => {
    const word = (lemma: string, meaning: string | null, offset: number): TimedWord => ({
        surface: lemma,
        offset,
        lemma,
        pos: 'NOUN',
        rank: null,
        meaning,
        meaningKind: 'exact',
        startMs: 10.4,
        endMs: 900.6,
    });
    const words = [word('el', '(артикль)', 0), word('sol', 'солнце, светило', 3), word('Ana', null, 7)];
    const line = { text: 'el sol Ana', opensSection: true, startMs: 0, endMs: 1000, words };
    const pack = assemblePackage({
        song: {
            id: 's',
            source: 'import',
            lang: 'es',
            accent: null,
            title: 'Sol',
            genre: null,
            level: 'A1',
            durationMs: 2000,
            sample: false,
        },
        native: 'ru',
        timing: 'word',
        audioUrl: null,
        clipsUrl: '/clips.mp3',
        lines: [line, { ...line, translation: 'Со́лнце' }],
        clips: new Map([['es:sol', { startMs: 1200, endMs: 1900 }]]),
    });

    it('makes a valid package with each lemma once', () => {
        expect(songPackageSchema.parse(pack).song.lemmaIds).toEqual(['es:el', 'es:sol', 'es:Ana']);
        expect(new Set(pack.tokens.map(({ id }) => id)).size).toBe(6);
        expect(pack.lemmas.map(({ ttsUri }) => ttsUri)).toEqual([null, '/clips.mp3#t=1.2,1.9', null]);
    });

    it('glosses word by word only where there is no translation', () => {
        expect(pack.lines).toMatchObject([
            { translation: 'солнце Ana', glossed: true },
            { translation: 'Солнце', glossed: false },
        ]);
    });
});
