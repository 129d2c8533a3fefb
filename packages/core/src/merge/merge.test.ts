import fc from 'fast-check';
import { expect, it } from 'vitest';

import { isEmptyChange } from '../records/change';
import { live } from '../records/library';
import { GRADES, RATINGS } from '../records/schema';
import { Learner } from '../records/testing/learner';
import { sungWord } from '../records/testing/sample-library';
import { addHeard, removeItem } from '../vocabulary/edits';
import { mergeRecords } from './merge';

const pull = (to: Learner, from: Learner) => to.do((library) => mergeRecords(library, from.records));
const hear = (learner: Learner, word: string) =>
    learner.do((library, { now }) => addHeard(library, [sungWord(word)], now));
const remove = (learner: Learner, word: string) =>
    learner.do((library, { now }) => removeItem(library, `es:${word}`, now));

it.each(['ab', 'ba', 'abba', 'babab'])(
    'keeps a rating over a later auto-add, and adds up the day (order %s)',
    (order) => {
        const a = new Learner().at('2027-01-04T10:00+00:00').review('uno dos tres');
        a.rate('nube', '3');
        const b = new Learner().at('2027-01-04T11:00+00:00').review('cuatro cinco');
        hear(b, 'nube');
        [...order].forEach((turn) => (turn === 'a' ? pull(a, b) : pull(b, a)));
        for (const device of [a, b]) {
            expect(device.item('nube')?.status).toBe('3');
            expect(device.records.cards?.filter(({ id }) => id === 'es:nube')).toHaveLength(1);
            expect(device.records.logs).toHaveLength(5);
            expect(device.streak).toBe(1);
        }
    },
);

it('keeps a deletion over a later auto-add', () => {
    const [a, b] = [new Learner(), new Learner().at('2027-02-01T00:00+00:00')];
    hear(a, 'nube');
    remove(a, 'nube');
    hear(b, 'nube');
    pull(b, a);
    expect(live(b.item('nube'))).toBeNull();
});

it('keeps a day met when another device raised the goal later', () => {
    const a = new Learner().review('a b c d e');
    const b = new Learner().at('2027-01-04T20:00+00:00');
    b.setGoal(50);
    pull(a, b);
    pull(b, a);
    expect([a.streak, b.streak]).toEqual([1, 1]);
});

it('brings three devices to the same records, whatever they did and whatever their clocks said', () => {
    const step = fc.record({
        device: fc.nat(2),
        action: fc.constantFrom('rate', 'grade', 'undone', 'hear', 'remove', 'goal', 'pull'),
        word: fc.constantFrom(...'abcdef'),
        pick: fc.nat(3),
        hour: fc.constantFrom('04T09', '04T10', '05T09'),
    });
    fc.assert(
        fc.property(fc.array(step, { minLength: 20, maxLength: 80 }), (steps) => {
            const devices = [new Learner(), new Learner(), new Learner()];
            for (const { device, action, word, pick, hour } of steps) {
                const learner = devices[device].at(`2027-01-${hour}:00+00:00`);
                const actions = {
                    rate: () => learner.rate(word, RATINGS[pick + 1]),
                    grade: () => learner.grade(word, GRADES[pick]),
                    undone: () => learner.undo(pick > 1 ? learner.grade(word) : learner.rate(word)),
                    hear: () => hear(learner, word),
                    remove: () => remove(learner, word),
                    goal: () => learner.setGoal(5 + pick),
                    pull: () => pull(learner, devices[pick % 3]),
                };
                actions[action]();
            }
            const logIds = new Set(devices.flatMap(({ records }) => records.logs?.map(({ id }) => id) ?? []));
            for (let pass = 0; pass < 2; pass++) {
                devices.forEach((to) => devices.forEach((from) => pull(to, from)));
            }
            for (const device of devices) {
                expect(device.library).toEqual(devices[0].library);
                expect(device.records.logs?.length ?? 0).toBe(logIds.size);
                expect(isEmptyChange(mergeRecords(device.library, devices[0].records))).toBe(true);
            }
        }),
        { numRuns: 60 },
    );
});
