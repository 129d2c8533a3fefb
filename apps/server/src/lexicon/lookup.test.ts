// Lookup over the real packs.
import type { Language } from '@song/core/language';
import { createLexicon } from '@song/core/lexicon/create-lexicon';
import { estimateLevel } from '@song/core/lexicon/level';
import { decodeEntry, decodePack, encodePack } from '@song/core/lexicon/pack';
import { findItems, readTable } from '@song/core/lexicon/sorted-table';
import type { Lexicon } from '@song/core/lexicon/types';
import { glossWordByWord } from '@song/core/song/assemble';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPack } from './build-pack';

const built = new Map<string, Lexicon>();

function lexicon(lang: Language, native: Language = lang === 'en' ? 'es' : 'en'): Lexicon {
    const found = built.get(lang + native) ?? createLexicon(buildPack(lang, native));
    built.set(lang + native, found);
    return found;
}

const lemmas = (lang: Language, line: string) =>
    lexicon(lang)
        .lookUpLine(line)
        .map(({ lemma }) => lemma)
        .join(' ');

describe('lemmas', () => {
    it.each<[Language, string, string]>([
        ['fr', "J’écoute l'orage", 'je écouter le orage'],
        ['fr', "Aujourd’hui quelqu'un chante", "aujourd'hui quelqu'un chanter"],
        ['fr', "Vois-tu l'arc-en-ciel", 'voir tu le arc-en-ciel'],
        ['nl', "'Twee foto's'", 'twee foto'],
        ['uk', "сім'я сім’я сімʼя", "сім'я сім'я сім'я"],
        ['tr', 'IŞIK İÇİN', 'ışık için'],
        ['tr', 'ışık için', 'ışık için'],
        ['el', 'ΔΡΟΜΟΣ Δρόμος', 'δρόμος δρόμος'],
        ['el', 'πότε ποτέ', 'πότε ποτέ'],
        ['es', `canción ${'canción'.normalize('NFD')}`, 'canción canción'],
        ['es', 'si sí', 'si sí'],
        ['ru', 'доро́га дорога ёлка елка', 'дорога дорога ёлка ёлка'],
        ['ru', 'мой', 'мой'],
        ['de', 'Ich rufe dich morgen an', 'ich anrufen du morgen anrufen'],
        ['en', 'She wakes up, woke him up', 'she wake up wake up wake up he wake up'],
        ['id', 'disapu, kubangun', 'menyapu membangun'],
        ['nl', 'afgewassen', 'afwassen'],
        ['it', 'addormentarmi', 'addormentare'],
    ])('%s: %s', (lang, line, expected) => {
        expect(lemmas(lang, line)).toBe(expected);
    });

    it.each<[Language, string, string]>([
        ['es', "CORAZON pa' bailar", 'corazón para bailar'],
        ['es', 'cántamelo', 'cantar'],
        ['de', "ich hab' Traeume", 'ich haben Traum'],
        ['en', "dancin' looove", 'dance love'],
        ['en', 'gonna', 'be going to'],
    ])('as typed, %s: %s', (lang, line, expected) => {
        expect(lemmas(lang, line)).toBe(expected);
        expect(
            lexicon(lang)
                .lookUpLine(line)
                .map(({ meaning }) => meaning),
        ).not.toContain(null);
    });

    it('reads a word by its neighbours and its capital', () => {
        expect(
            lexicon('en')
                .lookUpLine('I love your love')
                .map(({ pos }) => pos),
        ).toEqual(['PRON', 'VERB', 'DET', 'NOUN']);
        expect(lemmas('de', 'Wir leben das Leben')).toMatch(/leben \S+ Leben$/);
    });
});

describe('written headwords', () => {
    it.each<[Language, string]>([
        ['tr', 'başörtüsü'],
        ['id', 'mengidap'],
        ['el', 'αφετέρου'],
    ])('open as themselves, whatever the form table says, %s: %s', (lang, word) => {
        expect(lexicon(lang).lookUpLine(word)).toMatchObject([{ lemma: word, meaning: expect.any(String) }]);
    });

    it('leave a form to a likelier written word', () => {
        expect(lemmas('es', 'yo paro')).toBe('yo parar');
    });
});

describe('Turkish suffixes', () => {
    it('stay on a word of their own, under any ending', () => {
        expect(lemmas('tr', 'uykusuzum, evsizler, gereksiz, terlikler, rüzgarlı')).toBe(
            'uykusuz evsiz gereksiz terlik rüzgarlı',
        );
    });

    it('negate a word that no dictionary has', () => {
        expect(lexicon('tr').lookUpLine('kelebeksiz')).toMatchObject([
            { lemma: 'kelebeksiz', meaning: 'without + butterfly', meaningKind: 'approximate' },
        ]);
    });

    it('are not found in stems and tenses', () => {
        expect(lemmas('tr', 'deliyor, gitmeliyiz, hırsızlar')).toBe('delmek gitmek hırsız');
    });
});

describe('roots', () => {
    it.each<[Language, string, (string | null)[]]>([
        ['tr', 'geliyorum, yazdık, ekmek', ['gel', 'yaz', null]],
        ['id', 'meninggalkan makanan kereta', ['tinggal', 'makan', null]],
        ['es', 'cantamos', [null]],
    ])('%s: %s', (lang, line, roots) => {
        expect(lexicon(lang).lookUpLine(line).map(lexicon(lang).rootOf)).toEqual(roots);
    });

    it('leave each headword a card of its own', () => {
        expect(lemmas('id', 'makan makanan')).toBe('makan makanan');
    });
});

it('explains a fixed expression on each of its words, but not across punctuation', () => {
    const meanings = (line: string) =>
        lexicon('da')
            .lookUpLine(line)
            .map(({ meaning }) => meaning);
    expect(lemmas('da', 'På grund af')).toBe('på grund af');
    expect(meanings('På grund af')).toEqual(Array(3).fill(expect.stringMatching(/^[^;]+; på grund af = because of/)));
    expect(meanings('på grund, af').join()).not.toContain('=');
});

it('leaves a run alone where its last word belongs to the next', () => {
    expect(lexicon('en').lookUpLine('at last')[1].meaning).toContain('at last =');
    expect(lexicon('en').lookUpLine('at last night')[1].meaning).not.toContain('at last =');
    expect(lexicon('en').lookUpLine('at all the stars')[1].meaning).not.toContain('at all =');
});

it.each([
    ['en', 'At last the sun came out', 'at last'],
    ['en', 'a few days', 'a few'],
    ['es', 'de nuevo el sol', 'de nuevo'],
    ['de', 'was für ein Tag', 'was für ein'],
    ['fr', 'parce que la nuit', 'parce que'],
])('keeps an expression that a noun phrase follows: %s “%s”', (lang, line, expression) => {
    expect(lexicon(lang).lookUpLine(line)[1].meaning).toContain(`${expression} =`);
});

it('takes di before a common Indonesian noun for no rare verb', () => {
    expect(lemmas('id', 'dilangit')).not.toBe('melangit');
});

it('glosses a phrasal verb once, and no aside', () => {
    expect(glossWordByWord(lexicon('en').lookUpLine('I give up'), 'en')).toBe('yo rendirse');
    expect(glossWordByWord(lexicon('en').lookUpLine('I have to go'), 'en')).not.toContain('=');
});

it('drops a separable verb’s particle from a gloss, but not a verb that is sung twice', () => {
    expect(glossWordByWord(lexicon('de').lookUpLine('Ich rufe an'), 'de')).toBe('I call');
    expect(glossWordByWord(lexicon('es').lookUpLine('Tú cantas y ella canta'), 'es')).toBe('you sing and she sing');
});

it('reads “to” before a pronoun as a preposition, and keeps a negation before one', () => {
    const classes = (lang, line) =>
        lexicon(lang)
            .lookUpLine(line)
            .map(({ pos }) => pos);
    expect(classes('en', 'talk to me')).toEqual(['VERB', 'ADP', 'PRON']);
    expect(classes('en', 'want to talk')).toEqual(['VERB', 'PART', 'VERB']);
    expect(classes('ro', 'nu te cred')).toEqual(['PART', 'PRON', 'VERB']);
});

it('reads “que” as a pronoun after a noun, and as a conjunction after a verb', () => {
    expect(lexicon('es').lookUpLine('la canción que me cantas')[2].pos).toBe('PRON');
    expect(lexicon('es').lookUpLine('creo que viene')[1].pos).toBe('SCONJ');
    expect(lemmas('pt', 'a casa que eu vi')).toBe('o casa que eu ver');
});

it('tells “i” from Danish “I”, and “sie” from German “Sie”, by the capital', () => {
    expect(lemmas('da', 'Han kom i går')).toMatch(/^han komme i /);
    expect(lemmas('da', 'Hvor bor I nu')).toBe('hvor bo I nu');
    expect(lemmas('de', 'Wo wohnen Sie')).toBe('wo wohnen Sie');
    expect(lemmas('de', 'Wo wohnen sie')).toBe('wo wohnen sie');
});

it('shows two senses of one English word when their notes tell them apart', () => {
    expect(lexicon('cs').lookUpLemma('zavolat').meaning).toMatch(/^call[^;]*; call \(/);
});

it('reads a word that a hyphen ties to a Portuguese verb as a pronoun', () => {
    expect(lexicon('pt').lookUpLine('ela levanta-se e sai')[2].pos).toBe('PRON');
    expect(lexicon('pt').lookUpLine('se eu pudesse')[0].pos).toBe('SCONJ');
});

it('keeps a rare form that the core lists, though accents would make it a common word', () => {
    expect(lemmas('cs', 'u kamen')).toBe('u kamna');
});

it('reads an article before a possessive, and a preposition before an article', () => {
    expect(lexicon('it').lookUpLine('sei la mia vita')[1].pos).toBe('DET');
    expect(lexicon('pt').lookUpLine('dou a minha vida')[1].pos).toBe('DET');
    expect(lexicon('pt').lookUpLine('vou a uma festa')[1].pos).toBe('ADP');
});

it('reads Greek “της” after a noun as a possessive, unless a noun follows', () => {
    expect(lemmas('el', 'στο σπίτι της')).toMatch(/ της$/);
    expect(lemmas('el', 'το φως της νύχτας')).toBe('ο φως ο νύχτα');
});

it('explains a hyphenated word that is typed with a space', () => {
    expect(lexicon('fr').lookUpLine('cet après midi')[1].meaning).toContain('après midi = afternoon');
});

it('shows that a compound’s first part is unknown', () => {
    expect(lexicon('fi').lookUpLine('zorvaryhmä')[0].meaning).toBe('… + group');
});

describe('a word that no dictionary has', () => {
    const last = (lang, line) => lexicon(lang).lookUpLine(line).at(-1);

    it.each([
        ['es', 'te quiero Zorvane', 'Zorvane'],
        ['tr', 'bu şarkı Zorvane’nin', 'Zorvane'],
        ['uk', 'я люблю Зорв’ян', "Зорв'ян"],
    ])('is a name where its capital stands out: %s “%s”', (lang, line, name) => {
        expect(last(lang, line)).toMatchObject({
            lemma: name,
            pos: 'PROPN',
            meaning: name,
            meaningKind: 'approximate',
        });
    });

    it.each([
        ['es', 'te quiero zorvane'],
        ['es', 'Te Quiero Zorvane'],
        ['es', 'te quiero. Zorvane'],
        ['de', 'ich habe eine Zorvanung'],
    ])('has no meaning otherwise: %s “%s”', (lang, line) => {
        expect(last(lang, line).meaning).toBeNull();
    });
});

it('joins a phrasal verb around a pronoun', () => {
    expect(lemmas('en', 'let me down')).toBe('let down I let down');
});

it('keeps both senses of a phrasal verb', () => {
    expect(lexicon('en').lookUpLine('the plane took off')[2].meaning).toBe('quitarse; despegar');
});

describe('Hungarian', () => {
    it('finds the noun under a possessive', () => {
        expect(lemmas('hu', 'bögrém, tükröd, hegedűm, takaródat')).toBe('bögre tükör hegedű takaró');
    });

    it('splits a compound only into two headwords', () => {
        const meanings = lexicon('hu').lookUpLine('macskafény, karafény, xqzkablak');
        expect(meanings.map(({ meaning }) => meaning)).toEqual(['cat + light', null, null]);
    });
});

it('keeps Greek ό,τι whole, and splits at any other comma', () => {
    expect(lemmas('el', 'Ό,τι θέλω,τι')).toBe('ό,τι θέλω τι');
    expect(lexicon('el').lookUpLine('ό,τι')[0].meaning).toContain('whatever');
});

describe('meanings', () => {
    it('are exact between any two languages for a shared sense', () => {
        expect(lexicon('es', 'fi').lookUpLine('lunas')).toMatchObject([
            { lemma: 'luna', meaning: 'kuu', meaningKind: 'exact' },
        ]);
    });

    it('are approximate for a compound that no dictionary has', () => {
        expect(lexicon('de').lookUpLine('Mondkatzen')).toMatchObject([
            { lemma: 'Mondkatze', pos: 'NOUN', meaning: 'moon + cat', meaningKind: 'approximate' },
        ]);
    });

    it('pivot through a related English word, and never through none', () => {
        expect(lexicon('ru', 'tr').lookUpLine('летний')).toMatchObject([{ meaning: expect.stringContaining('yaz') }]);
        const unmeant = [...readTable(buildPack('hu', 'en').lemmas)].filter(([, [[, , meaning]]]) => !meaning);
        const inGerman = buildPack('hu', 'de').lemmas;
        const pivoted = unmeant.map(([key]) => decodeEntry(key, findItems(inGerman, key)[0]).meaning);
        expect(pivoted).not.toContain('sein');
    });

    it('are missing, not invented, for what is no word', () => {
        expect(lexicon('es').lookUpLine('xqzkw')).toMatchObject([{ meaning: null, rank: null }]);
        expect(lexicon('es').lookUpLemma('xqzkw')).toBeNull();
    });
});

it('answers for any text, with every word where the line has it', () => {
    const text = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ unit: fc.constantFrom(..."aeinslrtİßΣόоя'’- .|\t") }),
    );
    fc.assert(
        fc.property(fc.constantFrom<Language>('fr', 'de', 'tr', 'el', 'ru'), text, (lang, line) => {
            for (const { surface, offset, lemma } of lexicon(lang).lookUpLine(line)) {
                expect(line.startsWith(surface, offset)).toBe(true);
                expect(lemma).not.toBe('');
            }
        }),
        { numRuns: 1000 },
    );
});

it('levels pasted lyrics, whatever labels and repeats they have', () => {
    const easy = estimateLevel('Yo quiero estar contigo\nTú eres mi amigo', lexicon('es'));
    const hard = estimateLevel(
        'El crepúsculo desvanece los vestigios efímeros de aquella añoranza indómita',
        lexicon('es'),
    );
    expect([easy?.level, hard?.level[0]]).toEqual(['A1', 'C']);
    expect(estimateLevel('[Coro]\r\nYo quiero estar contigo\r\nTú eres mi amigo\r\n'.repeat(3), lexicon('es'))).toEqual(
        easy,
    );
});

it('opens a whole pack and refuses a cut one', () => {
    const pack = buildPack('id', 'en');
    expect(decodePack(encodePack(pack))).toEqual(pack);
    expect(() => decodePack(encodePack(pack).slice(0, -1))).toThrow('damaged');
});
