import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { songPackageSchema } from '../song/schema';
import { deleteLine, editLine, glossAgain } from './edit-lines';
import { ImportError, packageHeardLines } from './heard-lines';
import { parseLrc } from './lrc';
import { linesOfTranscript, whisperOptions } from './transcript';

const lexiconInto = (native) => ({
    lang: 'es',
    native,
    lookUpLine: (line) =>
        [...line.matchAll(/\p{L}+'?/gu)].map(({ 0: surface, index: offset }) => ({
            surface,
            offset,
            lemma: surface.toLowerCase(),
            pos: 'NOUN',
            rank: 100,
            meaning: `${native}-${surface}`,
            meaningKind: 'exact',
        })),
});
const lexicon = lexiconInto('en');
const SONG = {
    id: 'mine',
    source: 'import',
    lang: 'es',
    accent: null,
    title: 'Mine',
    genre: null,
    durationMs: 60_000,
    sample: false,
};
const parse = (file) => parseLrc(file, SONG.durationMs);
const packOf = (file) => packageHeardLines(SONG, parse(file), lexicon);
const starts = (file) => parse(file).map(({ text, startMs }) => [text, startMs]);
const times = (pack) => pack.tokens.map(({ surface, startMs, endMs }) => `${surface} ${startMs}-${endMs}`);

const WORD_TIMED =
    "[00:01.00]<00:01.00>Sale <00:02.00>el <00:02.50>sol <00:04.00>\n[00:05.00]<00:05.00>l'orage <00:05.70>can<00:06.00>ción <00:07.00>";

describe('a lyric file', () => {
    it('repeats a line at each of its times, in order', () => {
        expect(starts('[00:04.5][00:30.050]Sale el sol\n[00:12.25]Canta el mar')).toEqual([
            ['Sale el sol', 4500],
            ['Canta el mar', 12_250],
            ['Sale el sol', 30_050],
        ]);
    });

    it('applies its offset', () => {
        expect(starts('[offset: 400]\n[00:00.10]Uno\n[00:03.00]Dos')).toEqual([
            ['Uno', 0],
            ['Dos', 2600],
        ]);
    });

    it('times words, elided words and words cut into syllables', () => {
        expect(times(packOf(WORD_TIMED))).toEqual([
            'Sale 1000-2000',
            'el 2000-2500',
            'sol 2500-4000',
            "l' 5000-5200",
            'orage 5200-5700',
            'canción 5700-7000',
        ]);
    });

    it('ends a line at an empty one, skips labels, and takes a second text at one time as the translation', () => {
        const pack = packOf(
            '[ti:x]\n[00:00]♪\n[00:01][Chorus]\n[00:02]Sale el sol\n[00:02]The sun rises\n[00:04]\n[00:20]Canta',
        );
        expect([pack.timing, pack.lines]).toMatchObject([
            'line',
            [
                { translation: 'The sun rises', glossed: false, endMs: 4000 },
                { translation: 'en-Canta', glossed: true, opensSection: true, endMs: 30_000 },
            ],
        ]);
    });

    it.each([
        ['a byte-order mark and CRLF', (file) => `\ufeff${file.replaceAll('\n', '\r\n')}\r\n`],
        ['bare CR and blank lines', (file) => file.replaceAll('\n', '\r\r')],
        ['decomposed accents', (file) => file.normalize('NFD')],
        ['decimal commas', (file) => file.replaceAll('.', ',')],
        ['colons before the hundredths', (file) => file.replaceAll('.', ':')],
        ['hours', (file) => file.replace(/([[<])00:/g, '$10:00:')],
        [
            'stray and no-break spaces',
            (file) => file.replaceAll(']', '] \t').replaceAll(' <', '\u00a0 <').replace(/^/gm, ' '),
        ],
        [
            'square brackets between words',
            (file) =>
                file
                    .replace(/\]<[^>]*>/g, ']')
                    .replaceAll('<', '[')
                    .replaceAll('>', ']'),
        ],
    ])('reads the same with %s', (_name, change) => {
        expect(packOf(change(WORD_TIMED))).toEqual(packOf(WORD_TIMED));
    });

    it.each([
        ['Sale el sol', 'no timed lines'],
        ['[00:01]Uno\n[00.02]Dos', 'Line 2'],
        ['[05:00]Uno', 'another recording'],
        ['[00:01]canci\ufffdn', 'UTF-8'],
        [`[00:01]${'la '.repeat(200)}`, 'longer than 300'],
        [`${'[00:01]'.repeat(25_000)}la`, 'more than 1000 lines'],
        ['\n'.repeat(1e6), 'no timed lines'],
        ['[00:01]?!\n'.repeat(500), 'no timed lines'],
        [`[00:01]a${'\u0301\u0316'.repeat(1e6)}`, 'longer than 300'],
        [`${'[00:01]'.repeat(1000)}${'<00:01>'.repeat(25_000)}la`, 'longer than 300'],
        [`${'[00:01]'.repeat(1000)}${'a '.repeat(150)}`, 'longer than 50,000'],
    ])('is refused with its cause (%#)', (file, cause) => {
        expect(() => parse(file)).toThrow(cause);
    });

    it('is either refused clearly or gives a sound package, whatever it holds', () => {
        const piece = fc.oneof(
            fc.constantFrom('\n', ' ', 'sol', "l'", '[', '>', '[offset:-900]', ','),
            fc
                .tuple(fc.constantFrom('[]', '<>'), fc.nat(61))
                .map(([[open, close], second]) => `${open}00:${second}${close}`),
        );
        fc.assert(
            fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
                let pack;
                try {
                    pack = songPackageSchema.parse(packOf(`[00:03]mar ${pieces.join('')}`));
                } catch (error) {
                    return void expect(error).toBeInstanceOf(ImportError);
                }
                const onsets = pack.lines.map(({ startMs }) => startMs);
                expect(onsets).toEqual(onsets.toSorted((a, b) => a - b));
                pack.tokens.forEach(({ endMs }) => expect(endMs).toBeLessThanOrEqual(SONG.durationMs));
            }),
        );
    });
});

describe('editing', () => {
    const pack = packOf(WORD_TIMED);
    const [first, second] = pack.lines.map(({ id }) => id);

    it('keeps the timings of the words that stay, and gives new words the time between them', () => {
        const edited = editLine(pack, first, { text: ' ¡sale  mi gran SOL! ', translation: '' }, lexicon);
        expect(times(edited).slice(0, 4)).toEqual([
            'sale 1000-2000',
            'mi 2000-2167',
            'gran 2167-2500',
            'SOL 2500-4000',
        ]);
    });

    it('keeps any words’ timings when others are put among them', () => {
        fc.assert(
            fc.property(
                fc.array(fc.array(fc.constantFrom('uno', 'dos'), { maxLength: 2 }), { minLength: 4, maxLength: 4 }),
                (added) => {
                    const text = [added[0], 'Sale', added[1], 'el', added[2], 'sol', added[3]].flat().join(' ');
                    expect(
                        times(editLine(pack, first, { text, translation: '' }, lexicon)).filter(
                            (time) => !/^(uno|dos)/.test(time),
                        ),
                    ).toEqual(times(pack));
                },
            ),
        );
    });

    it('keeps the other lines’ ids when one is deleted, and refuses to empty a line or the song', () => {
        const shorter = deleteLine(pack, first, lexicon);
        expect([shorter.lines.map(({ id }) => id), shorter.tokens[0].lineId]).toEqual([[second], second]);
        expect(() => deleteLine(shorter, second, lexicon)).toThrow('at least one line');
        expect(() => editLine(pack, first, { text: '…', translation: '' }, lexicon)).toThrow('at least one word');
    });

    it('glosses again in a new native language, and keeps the learner’s own translation', () => {
        const french = glossAgain(
            editLine(pack, second, { text: pack.lines[1].text, translation: 'Mine' }, lexicon),
            lexiconInto('fr'),
        );
        expect([french.native, french.lines.map(({ translation }) => translation), times(french)]).toEqual([
            'fr',
            ['fr-Sale fr-el fr-sol', 'Mine'],
            times(pack),
        ]);
    });
});

describe('a transcript', () => {
    /** Tokens are split at `|` and before spaces, and last 300 ms each. */
    function hear(text, result = text.replaceAll('|', '')) {
        const segments = text.split(/\||(?= )/).map((token, at) => ({ text: token, t0: at * 30, t1: at * 30 + 30 }));
        return linesOfTranscript({ result, segments }, 'es', 10, 600_000);
    }
    const VERSE = ' Sale el sol|, can|ta el mar|. Voy sin mirar atrás';

    it('joins tokens into timed words and lines, without remarks', () => {
        const lines = hear(` [|Música| suave|] ♪${VERSE}`);
        expect(lines.map(({ text }) => text)).toEqual(['Sale el sol,', 'canta el mar.', 'Voy sin mirar atrás']);
        expect(lines[1].marks[0]).toEqual({ offset: 0, startMs: 2700, endMs: 3300 });
    });

    it('takes a letter that was split over two tokens from the whole text', () => {
        expect(hear(`${VERSE} Ψυ\ufffd|\ufffd μου`, `${VERSE.replaceAll('|', '')} Ψυχ μου`).at(-1).text).toBe(
            'Ψυχ μου',
        );
    });

    it.each([
        ' [Música] [Música]',
        ' Subtítulos realizados por la comunidad de Amara.org',
        ' ¡Gracias por ver el video!',
        ' la'.repeat(200),
        ' No, no sé.'.repeat(40),
        '',
    ])('finds no lyrics in what Whisper invents (%#)', (text) => {
        expect(hear(text)).toEqual([]);
    });

    it('cuts a loop short, and names Norwegian as Whisper does', () => {
        expect(hear(VERSE + ' Ya no más.'.repeat(30))).toHaveLength(7);
        expect(whisperOptions('nb').language).toBe('no');
    });
});
