import { expect, it } from 'vitest';

import type { Language } from '../language';
import type { VocabItem } from '../records/schema';
import { sungWord } from '../records/testing/sample-library';
import { seenItem } from './items';
import { type Filter, filterItems, searchItems, sortItems } from './list';

const item = (text: string, patch: Partial<VocabItem> = {}) => ({
    ...seenItem(sungWord(text), 0),
    meaning: null,
    ...patch,
});
const texts = (items: readonly VocabItem[]) => items.map(({ text }) => text).join(' ');

it('puts common words first and unranked ones last, of one language, without the deleted', () => {
    const items = [
        item('rara', { freqRank: null, addedAt: 3 }),
        item('nube', { freqRank: 900, addedAt: 2 }),
        item('sol', { freqRank: 90, addedAt: 1 }),
        item('ida', { deletedAt: 1 }),
        item('mer', { lang: 'fr' }),
    ];
    expect(texts(sortItems(items, 'es', 'frequency'))).toBe('sol nube rara');
    expect(texts(sortItems(items, 'es', 'recent'))).toBe('rara nube sol');
});

it.each<[Language, string]>([
    ['es', 'árbol nube ñu oso'],
    ['sv', 'zon år äng ö'],
    ['de', 'Äpfel Baum essen Zug'],
    ['cs', 'čas hora chata'],
    ['tr', 'ışık için'],
])('sorts %s in its own alphabet', (lang, sorted) => {
    const items = sorted.split(' ').map((text) => item(text, { lang }));
    expect(texts(sortItems(items.reverse(), lang, 'alphabetical'))).toBe(sorted);
});

it('filters by status, level and any song that holds the word', () => {
    const items = [item('a'), item('b', { status: '1' }), item('c', { status: '2' }), item('d', { status: 'known' })];
    const shown = (filter: Partial<Filter>) =>
        texts(filterItems(items, { statuses: [], levels: [], song: null, ...filter }));
    expect(shown({ statuses: ['learning'] })).toBe('b c');
    expect(shown({ levels: ['2'] })).toBe('c');
    expect(shown({ statuses: ['known', 'learning'], levels: ['2'] })).toBe('c d');
    expect(shown({ statuses: ['seen'], song: { id: 'other', lemmaIds: ['es:a', 'es:d'] } })).toBe('a');
});

it('searches words and meanings whatever their case and accents, best match first', () => {
    const items = [
        item('luz', { meaning: 'sunlight' }),
        item('girasol'),
        item('soltar'),
        item('sol'),
        item('canción'),
        item('ışık'),
    ];
    expect(texts(searchItems(items, ' SOL '))).toBe('sol soltar girasol');
    expect(texts(searchItems(items, 'CANCION'))).toBe('canción');
    expect(texts(searchItems(items, 'cancio\u0301n'))).toBe('canción');
    expect(texts(searchItems(items, 'IŞIK'))).toBe('ışık');
    expect(texts(searchItems(items, 'Sun'))).toBe('luz');
    expect(searchItems(items, '.*')).toEqual([]);
});
