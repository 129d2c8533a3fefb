import type { Library } from '@song/core/records/library';
import { momentOf } from '@song/core/records/testing/learner';
import { sampleLibrary, type SampleOptions, sungWord } from '@song/core/records/testing/sample-library';
import { withDerived } from '@song/core/records/derive';
import { rate } from '@song/core/vocabulary/edits';
import { describe, expect, it } from 'vitest';

import { Database } from './database';
import { DamagedDataError } from './errors';
import { MANIFEST_KEY, SET_ASIDE_PREFIX } from './layout';
import { MemoryStore } from './testing/memory-store';

const moment = momentOf('2027-01-04T09:00+00:00');
const reopen = (disk: MemoryStore) => new Database(new MemoryStore(new Map(disk.values))).readAll();
const keyWith = (disk: MemoryStore, part: string) => [...disk.values.keys()].find((key) => key.includes(part)) ?? '';

function rateIn(database: Database, word: string) {
    return database.transact(['items', 'cards', 'logs/2027-01'], (library: Library) =>
        withDerived(library, rate(library, [sungWord(word)], '2', moment), moment),
    );
}

async function filled(options: SampleOptions) {
    const disk = new MemoryStore();
    const database = new Database(disk);
    await database.transact([], () => sampleLibrary(options, moment));
    await database.compact();
    return { disk, database };
}

it('keeps 20,000 words, 100,000 logs and 200 songs in values under 500 KB, and starts without words or logs', async () => {
    const { disk, database } = await filled({ words: 20_000, logs: 100_000, songs: 200 });
    expect(Math.max(...[...disk.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(500_000);

    let written = 0;
    disk.beforeKey = (key, value) => (written += Buffer.byteLength(key + value));
    await rateIn(database, 'nube');
    expect(written).toBeLessThan(7000);

    const restarted = new MemoryStore(disk.values);
    const after = new Database(restarted);
    expect((await after.read()).standings.size).toBe(20_001);
    expect(restarted.keysRead.filter((key) => /items|cards|logs/.test(key))).toEqual([]);
    const { items, songs, logs } = await after.readAll();
    const logCount = [...logs.values()].reduce((sum, month) => sum + month.size, 0);
    expect([items.size, logCount, songs.size]).toEqual([20_001, 100_000, 200]);
});

it.each([0, 600])('loses nothing when a compaction over %i words is cut short at any key', async (words) => {
    const { disk: original, database } =
        words > 0 ? await filled({ words, logs: 50, days: 40 }) : { disk: new MemoryStore(), database: null };
    await rateIn(database ?? new Database(original), 'nube');
    const expected = await reopen(original);
    for (let failAt = 0, finished = false; !finished; failAt++) {
        const disk = new MemoryStore(new Map(original.values));
        let count = 0;
        disk.beforeKey = () => {
            if (count++ === failAt) {
                throw new Error('closed');
            }
        };
        finished = await new Database(disk).compact().then(
            () => true,
            () => false,
        );
        expect(await reopen(disk)).toEqual(expected);

        disk.beforeKey = () => {};
        const next = new Database(disk);
        await rateIn(next, 'sol');
        await next.compact();
        const { pages } = JSON.parse(disk.values.get(MANIFEST_KEY) ?? '');
        expect(new Set(disk.values.keys())).toEqual(new Set([MANIFEST_KEY, ...Object.values(pages).flat()]));
        expect((await reopen(disk)).items.size).toBe(words + 2);
    }
});

describe('two tabs', () => {
    it('keep each other’s words when they write and compact at once', async () => {
        const { disk, database: first } = await filled({ words: 10 });
        const second = new Database(disk);
        const work = [first, second].flatMap((tab, name) =>
            Array.from({ length: 30 }, (_, index) =>
                index % 6 === 5 - name ? tab.compact() : rateIn(tab, `w${name}-${index}`),
            ),
        );
        await Promise.all(work);
        const stored = await reopen(disk);
        expect(stored.items.size).toBe(60);
        expect(await first.readAll()).toEqual(stored);
        expect(await second.readAll()).toEqual(stored);
    });

    it('are told of each other’s changes', async () => {
        const { disk, database: first } = await filled({ words: 1 });
        await rateIn(new Database(disk), 'nube');
        const seen = new Promise<Library>((resolve) => first.subscribe(({ snapshot }) => resolve(snapshot.library)));
        disk.announceOutsideWrite();
        expect((await seen).standings.get('es:nube')?.status).toBe('2');
    });
});

describe('damage', () => {
    const cases: [string, string, (text: string) => string | null, number][] = [
        ['one record', 'page/items', (text) => text.replace('"status":"2"', '"status":7'), 11],
        ['the cards', 'page/cards', (text) => text.slice(0, 50), 12],
        ['the standings', 'page/standings', () => null, 12],
        ['a journal entry', 'journal/0', () => '{}', 11],
        ['a gap in the journal', 'journal/0', () => null, 11],
        ['the manifest', MANIFEST_KEY, () => 'null', 12],
        ['a lost manifest', MANIFEST_KEY, () => null, 12],
    ];
    it.each(cases)(
        'to %s is an error that writes nothing, until repair keeps the rest',
        async (_name, part, damage, kept) => {
            const { disk, database } = await filled({
                words: 10,
                statuses: ['1', '2', '3', '4', '1', '1', '1', '1', '1', '1'],
            });
            await rateIn(database, 'nube');
            await rateIn(database, 'sol');
            const key = keyWith(disk, part);
            const damaged = damage(disk.values.get(key) ?? '');
            void (damaged === null ? disk.values.delete(key) : disk.values.set(key, damaged));
            const before = new Map(disk.values);

            const restarted = new Database(disk);
            await expect(rateIn(restarted, 'mar')).rejects.toThrow(DamagedDataError);
            expect(disk.values).toEqual(before);

            await restarted.repair(moment);
            const { items, standings, profile } = await reopen(disk);
            expect([items.size, profile?.targetLang]).toEqual([kept, 'es']);
            expect([...standings.values()].filter(({ due }) => due)).toHaveLength(kept);
            if (damaged !== null && key !== MANIFEST_KEY) {
                expect(disk.values.get(keyWith(disk, SET_ASIDE_PREFIX))).toBe(damaged);
            }
        },
    );
});

it('erases everything, for the other tab too', async () => {
    const { disk, database } = await filled({ words: 10, logs: 10 });
    const other = new Database(disk);
    await other.readAll();
    await database.erase();
    expect([...disk.values.keys()]).toEqual([MANIFEST_KEY]);
    expect(await other.readAll()).toMatchObject({ profile: null, items: { size: 0 }, logs: { size: 0 } });
});
