import { expect, it } from 'vitest';

import { sungWord } from '../records/testing/sample-library';
import { seenItem } from './items';
import { withNativeMeaning, withTranslationFrom } from './native-language';

const word = sungWord('nube');
const item = seenItem(word, 0);
const german = {
    native: 'de' as const,
    lookUpLemma: (lemma: string) =>
        lemma === 'nube' ? ({ lemma, pos: 'NOUN', rank: 1, meaning: 'Wolke', meaningKind: 'exact' } as const) : null,
};

it('gives the meaning in the new language, unless it is the learner’s own or there is none', () => {
    expect(withNativeMeaning(item, german).meaning).toBe('Wolke');
    for (const kept of [{ meaningKind: 'own' as const }, { text: 'xyz' }, { meaningLang: 'de' as const }]) {
        expect(withNativeMeaning({ ...item, ...kept }, german).meaning).toBe(item.meaning);
    }
});

it('takes the song’s translation only while the line is the same', () => {
    const line = { ...word.line, translation: 'Heute singe ich' };
    expect(withTranslationFrom(item, { lines: [line] }).line.translation).toBe('Heute singe ich');
    expect(withTranslationFrom(item, { lines: [{ ...line, text: 'Otra' }] })).toBe(item);
});
