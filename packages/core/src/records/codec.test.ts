import fc from 'fast-check';
import { expect, it } from 'vitest';

import { decodeChange, encodeChange, salvageChange } from './codec';
import { FORMAT_VERSION, migrate, type Migration, NewerFormatError } from './migrations';
import { momentOf } from './testing/learner';
import { sampleLibrary } from './testing/sample-library';

const records = sampleLibrary({ words: 3, logs: 3, songs: 1 }, momentOf('2027-01-04T09:00+00:00'));
const text = encodeChange(records);

it('reads back what it wrote, and refuses any shorter piece of it', () => {
    expect(decodeChange(text)).toEqual(records);
    fc.assert(
        fc.property(fc.nat(text.length - 1), (end) => void expect(() => decodeChange(text.slice(0, end))).toThrow()),
    );
});

it('refuses to write an invalid record', () => {
    expect(() => encodeChange({ cards: records.cards?.map((card) => ({ ...card, ease: NaN })) })).toThrow();
});

it('tells a newer format from damage', () => {
    const newer = JSON.stringify({ version: FORMAT_VERSION + 1, tables: {} });
    expect(() => decodeChange(newer)).toThrow(NewerFormatError);
    expect(() => salvageChange(newer)).toThrow(NewerFormatError);
});

it('salvages the neighbours of a damaged record', () => {
    const damaged = text.replace('"status":"2"', '"status":"?"');
    expect(() => decodeChange(damaged)).toThrow();
    expect(salvageChange(damaged).items?.map(({ status }) => status)).toEqual(['1', '3']);
});

it('runs the migrations after the stored version, in order', () => {
    const steps = ['2', '3'].map((to): Migration => ({ path }) => ({ path: `${path}>${to}` }));
    expect([1, 2, 3].map((version) => migrate({ path: version }, version, steps).path)).toEqual(['1>2>3', '2>3', 3]);
});
