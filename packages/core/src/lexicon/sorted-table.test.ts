import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildTable, findItems, readTable, replaceRows } from './sorted-table';

const word = fc.string({ unit: fc.constantFrom(..."ab' éя"), minLength: 1, maxLength: 4 });
const items = fc.array(fc.array(word, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 3 });
const rows = fc.uniqueArray(fc.tuple(word, items), { selector: ([key]) => key, maxLength: 40 });

it('finds what a map of the same rows finds', () => {
    fc.assert(
        fc.property(rows, fc.array(word), (entries, others) => {
            const table = buildTable(entries);
            const map = new Map(entries);
            for (const key of [...map.keys(), ...others, '']) {
                expect(findItems(table, key)).toEqual(map.get(key) ?? []);
            }
            expect(new Map(readTable(table))).toEqual(map);
        }),
    );
});

it('replaces the rows it has, and no others', () => {
    fc.assert(
        fc.property(rows, rows, (entries, changes) => {
            const changed = new Map(changes);
            expect(replaceRows(buildTable(entries), changes)).toEqual(
                buildTable(entries.map(([key, old]) => [key, changed.get(key) ?? old])),
            );
        }),
    );
});

it('keeps separators in a field from breaking the row', () => {
    expect(findItems(buildTable([['a', [['x|y\tz\n']]]]), 'a')).toEqual([['x y z ']]);
});
