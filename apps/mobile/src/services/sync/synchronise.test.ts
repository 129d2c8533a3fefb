import { mergeRecords } from '@song/core/merge/merge';
import { momentAt } from '@song/core/progress/calendar';
import { streakOn } from '@song/core/progress/streak';
import { monthsNeeded, withDerived } from '@song/core/records/derive';
import { editProfile, editSong, putSong, removeSong } from '@song/core/records/edits';
import { sungWord } from '@song/core/records/testing/sample-library';
import { answerCard } from '@song/core/scheduling/scheduler';
import { packageOf } from '@song/core/song/testing/song-package';
import { addHeard, rate, removeItem } from '@song/core/vocabulary/edits';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { Database } from '@/storage/database';
import { logShelf } from '@/storage/layout';
import { MemoryStore } from '@/storage/testing/memory-store';
import { createMemoryFiles } from '@/testing/memory-files';

import { createICloudStore } from './icloud';
import { eraseEverywhere, synchronise } from './synchronise';
import { createContainer, createServer } from './testing/fake-icloud';

vi.stubGlobal('setTimeout', queueMicrotask);

const HOUR = 3_600_000;
const START = Date.parse('2027-01-31T10:00Z');
const PACK = packageOf([[0, 'Sale el sol']]);
const SONG = `songs/${PACK.song.id}`;

function phone(server, name, skew = 0) {
    const files = createMemoryFiles();
    const container = createContainer(server, files);
    const database = new Database(new MemoryStore());
    let logs = 0;
    const device = {
        cloud: createICloudStore(container),
        files,
        database,
        container,
        clock: START + skew,
        newId: () => name,
        now: () => device.clock,
        merge: (records) => device.edit((library) => mergeRecords(library, records), records),
        erase: () => Promise.all([database.erase(), files.remove('songs')]),
        edit(rule, touching = {}) {
            const moment = momentAt(device.clock, 0);
            const shelves = ['items', 'cards', ...monthsNeeded(touching, moment.today).map(logShelf)];
            return database.transact(shelves, (library) => withDerived(library, rule(library, moment), moment));
        },
        goal: (dailyGoal) =>
            device.edit((library, { now }) =>
                editProfile(library, { targetLang: 'es', nativeLang: 'en', dailyGoal }, now),
            ),
        rate: (word, rating) => device.edit((library, moment) => rate(library, [sungWord(word)], rating, moment)),
        hear: (word) => device.edit((library, { now }) => addHeard(library, [sungWord(word)], now)),
        drop: (word) => device.edit((library, { now }) => removeItem(library, `es:${word}`, now)),
        grade: (word, grade = 3) =>
            device.edit((library, moment) =>
                answerCard(library, { cardId: `es:${word}`, grade, logId: `${name}${logs++}` }, moment),
            ),
        async records() {
            const { preferences: _local, logs: months, ...tables } = await database.readAll();
            return { ...tables, logs: new Map([...months.values()].flatMap((month) => [...month])) };
        },
    };
    return device;
}

/** Syncs everyone until a round writes nothing and leaves nothing waiting. */
async function settle(...devices) {
    for (let round = 0, quiet = 0; quiet < 2; round++) {
        expect(round).toBeLessThan(20);
        quiet++;
        for (const device of devices) {
            device.container.written = [];
            device.container.transfer();
            const result = await synchronise(device);
            device.container.transfer();
            quiet = result === 'synced' && device.container.written.length === 0 ? quiet : 0;
        }
    }
}

async function pair() {
    const server = createServer();
    const [a, b] = [phone(server, 'a'), phone(server, 'b')];
    await a.goal(5);
    await settle(a, b);
    return { server, a, b };
}

const word = fc.constantFrom('nube', 'sol', 'mar', 'luna');
const step = fc.oneof(
    fc.tuple(fc.constant('rate'), word, fc.constantFrom('1', '3', 'known')),
    fc.tuple(fc.constant('grade'), word, fc.integer({ min: 1, max: 4 })),
    fc.tuple(fc.constantFrom('hear', 'drop'), word),
    fc.tuple(fc.constant('goal'), fc.constantFrom(5, 10)),
    fc.tuple(fc.constant('sync')),
    fc.tuple(fc.constant('transfer'), fc.func(fc.boolean())),
);

it('three devices end equal, with no rating or review lost, whatever the edits, clocks and order of syncs', async () => {
    const skews = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 3, maxLength: 3 });
    await fc.assert(
        fc.asyncProperty(
            skews,
            fc.array(fc.tuple(fc.nat(2), fc.nat(3), step), { minLength: 15, maxLength: 70 }),
            async (hours, steps) => {
                const server = createServer();
                const devices = hours.map((skew, at) => phone(server, 'abc'[at], skew * HOUR));
                const reviews = new Set();
                /** Each word's latest edits by the learner, wherever they were made. */
                const edits = new Map();
                for (const [at, wait, [action, ...args]] of steps) {
                    const device = devices[at];
                    devices.forEach((each) => (each.clock += wait * HOUR));
                    const actions = { ...device, sync: () => synchronise(device), transfer: device.container.transfer };
                    await actions[action](...args);
                    const { logs, items } = await device.records();
                    logs.forEach(({ id }) => reviews.add(id));
                    [...items.values()]
                        .filter(({ changedBy }) => changedBy === 'learner')
                        .forEach((item) => edits.set(item.id, [...(edits.get(item.id) ?? []), item]));
                }
                await settle(...devices);

                const [first, ...others] = await Promise.all(devices.map((device) => device.records()));
                others.forEach((records) => expect(records).toEqual(first));
                expect(new Set(first.logs.keys())).toEqual(reviews);
                for (const [id, versions] of edits) {
                    const latest = Math.max(...versions.map(({ updatedAt }) => updatedAt));
                    expect(versions.filter(({ updatedAt }) => updatedAt === latest)).toContainEqual(
                        first.items.get(id),
                    );
                }
            },
        ),
        { numRuns: 40 },
    );
});

it('keeps a rating over a later auto-add, and meets the goal with reviews from two devices', async () => {
    const { a, b } = await pair();
    await a.rate('nube', '3');
    b.clock += HOUR;
    await b.hear('nube');
    for (const [device, words] of [
        [a, ['nube', 'sol', 'mar']],
        [b, ['luna', 'río']],
    ]) {
        for (const each of words) {
            await (each === 'nube' || device.rate(each, '1'));
            await device.grade(each);
        }
    }
    await settle(b, a);
    for (const { items, logs, days } of [await a.records(), await b.records()]) {
        expect([items.get('es:nube').status, logs.size, streakOn(days, '2027-01-31')]).toEqual(['3', 5, 1]);
    }
});

it('sends only the bucket that changed, and the receiver sends nothing back', async () => {
    const { a, b } = await pair();
    await Promise.all(['nube', 'sol', 'mar'].map((each) => a.rate(each, '1')));
    await settle(a, b);
    await a.rate('sol', '2');
    await synchronise(a);
    expect(a.container.written).toEqual([expect.stringContaining('.words-')]);
    a.container.transfer();
    for (const expected of ['waiting', 'synced']) {
        b.container.transfer();
        expect(await synchronise(b)).toBe(expected);
    }
    expect([(await b.records()).items.get('es:sol').status, b.container.written]).toEqual(['2', []]);
});

it('loses nothing to a damaged file, which its writer replaces', async () => {
    const { server, a, b } = await pair();
    await a.rate('nube', '4');
    await synchronise(a);
    a.container.transfer();
    const name = [...server.keys()].find((each) => each.includes('.words-'));
    server.set(name, server.get(name).subarray(0, 40));
    for (let tries = 0; tries < 3; tries++) {
        b.container.transfer();
        expect(await synchronise(b)).toBe('waiting');
    }
    b.clock += 25 * HOUR;
    await settle(b, a);
    expect((await b.records()).items.get('es:nube').status).toBe('4');
});

it('leaves a newer app’s file alone, and does nothing when signed out of iCloud', async () => {
    const { a } = await pair();
    a.container.here.set('0.records.words-1.f.z.json', Buffer.from('{"version":99,"tables":{}}'));
    expect(await synchronise(a)).toBe('outdated');
    a.container.signedIn = false;
    expect(await synchronise(a)).toBe('local-only');
});

it('carries a song’s audio, its edited lyrics, and its deletion', async () => {
    const { server, a, b } = await pair();
    await a.files.write(`${SONG}/audio.m4a`, Uint8Array.of(0, 255, 7));
    await a.files.write(`${SONG}/package.json`, JSON.stringify(PACK));
    await a.edit((library, { now }) => putSong(library, PACK.song, now));
    await settle(a, b);
    expect([...(await b.files.readBytes(`${SONG}/audio.m4a`))]).toEqual([0, 255, 7]);

    const edited = JSON.stringify(packageOf([[0, 'Sale la luna']]));
    await b.files.write(`${SONG}/package.json`, edited);
    await b.edit((library, { now }) => editSong(library, PACK.song.id, { packageUpdatedAt: now }, now));
    await synchronise(b);
    b.container.transfer();
    // The record arrives well before the lyrics.
    for (let tries = 0; tries < 3; tries++) {
        a.container.transfer((name) => !name.endsWith('package.json'));
        await synchronise(a);
    }
    await settle(a, b);
    expect([await a.files.readText(`${SONG}/package.json`), await b.files.readText(`${SONG}/package.json`)]).toEqual([
        edited,
        edited,
    ]);

    await a.edit((library, { now }) => removeSong(library, PACK.song.id, now));
    await settle(a, b);
    expect([await b.files.list('songs'), [...server.keys()].filter((name) => name.includes('.song.'))]).toEqual([
        [],
        [],
    ]);
});

it('after Delete account, a device that was offline does not bring the data back, and a new start is kept', async () => {
    const { server, a, b } = await pair();
    await b.rate('nube', '3');
    await synchronise(b);
    a.clock += HOUR;
    await eraseEverywhere(a);
    await settle(a);
    await settle(b, a);
    expect([(await a.records()).items.size, (await b.records()).profile, [...server.keys()]]).toEqual([
        0,
        null,
        [`${a.clock}.start`],
    ]);

    // It syncs once before iCloud has shown it anything.
    const newPhone = phone(server, 'c', 2 * HOUR);
    await newPhone.rate('sol', '1');
    await synchronise(newPhone);
    await settle(newPhone, a);
    expect([...(await a.records()).items.keys()]).toEqual(['es:sol']);
});
