import { describe, expect, it } from 'vitest';

import { live } from '../records/library';
import { Learner } from '../records/testing/learner';
import { sungWord } from '../records/testing/sample-library';
import { addHeard, addPhrase, rate, RefusedEditError, removeItem, setMeaning } from './edits';
import { phraseId, seenItem, type SungPhrase, type SungWord } from './items';

const hear = (learner: Learner, ...words: SungWord[]) =>
    learner.do((library, { now }) => addHeard(library, words, now));
const remove = (learner: Learner) => learner.do((library, { now }) => removeItem(library, 'es:nube', now));
const reword = (learner: Learner, meaning: string) =>
    learner.do((library, { now }) => setMeaning(library, sungWord('nube'), meaning, now));

describe('listening', () => {
    it('adds absent words as Seen with no card, but not the 50 commonest', () => {
        const learner = new Learner();
        hear(learner, sungWord('de', { rank: 50 }), sungWord('nube', { rank: 51 }), sungWord('nube'));
        expect([...learner.library.standings.values()]).toEqual([{ id: 'es:nube', status: 'seen', due: null }]);
        expect(learner.library.cards.size).toBe(0);
    });

    it('leaves a rating and a deletion alone, and rating brings a deleted word back', () => {
        const learner = new Learner();
        learner.rate('nube', '3');
        hear(learner, sungWord('nube'));
        expect(learner.item('nube')?.status).toBe('3');
        remove(learner);
        hear(learner, sungWord('nube'));
        expect(learner.library.standings.get('es:nube')).toMatchObject({ status: null, due: null });
        learner.rate('nube', '2');
        expect(learner.library.standings.get('es:nube')).toMatchObject({ status: '2', due: learner.moment.today });
    });

    it('still adds a word whose first rating was undone', () => {
        const learner = new Learner();
        learner.undo(learner.rate('nube'));
        expect(live(learner.item('nube'))).toBeNull();
        hear(learner, sungWord('nube'));
        expect(live(learner.item('nube'))?.status).toBe('seen');
    });
});

describe('rating', () => {
    it('takes its source line at the first rating only, and keeps the card after that', () => {
        const learner = new Learner();
        const rateIn = (songId: string, rating: '1' | '4') =>
            learner.do((library, moment) => rate(library, [sungWord('nube', { songId })], rating, moment));
        hear(learner, sungWord('nube', { songId: 'heard' }));
        rateIn('first', '1');
        learner.grade('nube');
        rateIn('second', '4');
        expect(learner.item('nube')).toMatchObject({ status: '4', firstSongId: 'first' });
        expect(learner.library.cards.get('es:nube')?.intervalDays).toBe(2);
    });

    it('is stamped after the record it saw, with a clock that runs behind', () => {
        const learner = new Learner();
        learner.rate('nube');
        const first = learner.item('nube')?.updatedAt ?? Infinity;
        learner.at('2020-01-01T00:00+00:00').rate('nube', '2');
        expect(learner.item('nube')?.updatedAt).toBeGreaterThan(first);
    });

    it('is undone without losing a meaning written since', () => {
        const learner = new Learner();
        learner.rate('nube', '1');
        const raise = learner.rate('nube', '4');
        reword(learner, 'fluff');
        learner.undo(raise);
        expect(learner.item('nube')).toMatchObject({ status: '1', meaning: 'fluff' });
    });

    it('comes back with its schedule when a deletion is undone', () => {
        const learner = new Learner().review('nube');
        learner.undo(remove(learner));
        expect(learner.library.standings.get('es:nube')).toMatchObject({ status: '1', due: '2027-01-06' });
    });
});

it('keeps the learner’s meaning through a first rating, and refuses one that is too long', () => {
    const learner = new Learner();
    reword(learner, '  a  puff\n');
    learner.rate('nube');
    expect(learner.item('nube')).toMatchObject({ meaning: 'a puff', meaningKind: 'own', status: '1' });
    expect(() => reword(learner, 'x'.repeat(301))).toThrow(RefusedEditError);
});

it('saves a phrase as its exact text, once, whichever way it was dragged', () => {
    const { token, line, ...rest } = sungWord('sin');
    const phrase: SungPhrase = {
        ...rest,
        lang: 'es',
        line: { ...line, text: 'Voy sin mirar, atrás.' },
        from: { ...token, surface: 'atrás', offset: 15 },
        to: { ...token, surface: 'sin', offset: 4 },
    };
    const learner = new Learner();
    learner.do((library, moment) => addPhrase(library, phrase, '', moment));
    learner.do((library, moment) => addPhrase(library, phrase, 'no looking back', moment));
    expect([...learner.library.items.values()]).toMatchObject([
        { phraseText: 'sin mirar, atrás', status: '1', meaning: 'no looking back' },
    ]);
    expect([...learner.library.cards.keys()]).toEqual([phraseId('es', 'Sin  mirar, atra\u0301s')]);
});

it('marks both parts of a split verb', () => {
    const word = sungWord('anrufen', { lang: 'de' });
    const lineTokens = [
        { ...word.token, surface: 'rufe', offset: 4 },
        { ...word.token, surface: 'dich', offset: 9, lemmaId: 'de:du' },
        { ...word.token, surface: 'an', offset: 14 },
    ];
    const { line } = seenItem({ ...word, lineTokens, line: { ...word.line, text: 'Ich rufe dich an' } }, 0);
    expect(line.spans.map(({ offset, length }) => line.text.slice(offset, offset + length))).toEqual(['rufe', 'an']);
});
