import { checkBackupSize, readBackup, writeBackup } from '@song/core/backup/backup';
import { EMPTY_LIBRARY } from '@song/core/records/library';
import { Learner } from '@song/core/records/testing/learner';
import { setMeaning } from '@song/core/vocabulary/edits';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';

import { wordCsv } from './word-csv';

const learner = new Learner().review('nube sol');
const backup = writeBackup(learner.library);

it('gives back every record, also after an editor has reformatted the file', () => {
    const reformatted = JSON.stringify(JSON.parse(backup), null, 2).replaceAll('\n', '\r\n');
    expect(readBackup('a.json', reformatted)).toEqual({ songs: [], ...learner.records });
});

it('refuses by name a file that is cut short anywhere', () => {
    fc.assert(
        fc.property(
            fc.nat(backup.length - 1),
            (length) =>
                void expect(() => readBackup('a.json', backup.slice(0, length))).toThrow(
                    /^“a.json” is (damaged|not a backup)/,
                ),
        ),
    );
});

it('names the cause for a wrong record, a newer format, another kind of file and an oversize one', () => {
    expect(() => readBackup('a', backup.replace('"status":"1"', '"status":"9"'))).toThrow('is damaged');
    expect(() => readBackup('a', backup.replace('"version":1', '"version":2'))).toThrow('newer version');
    expect(() => readBackup('a', wordCsv(learner.library))).toThrow('is not a backup');
    expect(() => checkBackupSize('a', 61e6)).toThrow('larger than');
});

it('refuses a huge file of empty records, or of brackets, without building them', () => {
    const holding = (items: string) =>
        `{"kind":"song-language-learning backup","version":1,"tables":{"items":[${items}{}]}}`;
    expect(() => readBackup('a', holding('{},'.repeat(1e7)))).toThrow('is not a backup');
    expect(() => readBackup('a', holding('['.repeat(3e7)))).toThrow('is not a backup');
    expect(() => readBackup('a', holding('{"id":"es:palabra"},'.repeat(3e5)))).toThrow('is damaged');
    expect(readBackup('a', writeBackup(EMPTY_LIBRARY)).items).toEqual([]);
});

it('keeps any meaning in its own cell, and never as a formula', () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...'=+-@",;é #A1('), minLength: 1 }), (typed) => {
            const one = new Learner();
            one.rate('nube');
            one.do((library, { now }) => setMeaning(library, 'es:nube', typed, now));
            const meaning = one.item('nube').meaning ?? '';
            const [header, row, ...rest] = Papa.parse(wordCsv(one.library), { delimiter: ',' }).data;
            expect([header[0], row.length, rest]).toEqual(['#Word', header.length, []]);
            expect(row.slice(0, 2)).toEqual(['nube', /^[=+\-@]/.test(meaning) ? `'${meaning}` : meaning]);
        }),
    );
});
