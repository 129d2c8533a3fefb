// Fills a browser's storage with records, and reads them back, through the app's own storage code.
import type { Page } from '@playwright/test';
import { momentAt } from '@song/core/progress/calendar';
import { type Change, combineChanges } from '@song/core/records/change';
import type { Library } from '@song/core/records/library';
import { sampleLibrary, type SampleOptions } from '@song/core/records/testing/sample-library';
import { require } from 'tsx/cjs/api';

import type * as DatabaseModule from '../../apps/mobile/src/storage/database';
import type * as MemoryModule from '../../apps/mobile/src/storage/testing/memory-store';

// The app's package is CommonJS, whose names Playwright's loader can't import.
const STORAGE = '../../apps/mobile/src/storage';
const { Database }: typeof DatabaseModule = require(`${STORAGE}/database.ts`, import.meta.url);
const { MemoryStore }: typeof MemoryModule = require(`${STORAGE}/testing/memory-store.ts`, import.meta.url);

type Entries = [key: string, value: string][];

const BLANK_PATH = '/blank-for-seeding';
const ENTRIES_PER_TRIP = 20;

// Sent as text: a transpiled function would call helpers that the page lacks.
const inStore = (mode: IDBTransactionMode, body: string) => `new Promise((resolve, reject) => {
    const opening = indexedDB.open('song-records');
    opening.onupgradeneeded = () => opening.result.createObjectStore('values');
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
        const transaction = opening.result.transaction('values', '${mode}');
        const store = transaction.objectStore('values');
        const entries = [];
        ${body}
        transaction.oncomplete = () => { opening.result.close(); resolve(entries); };
        transaction.onabort = () => reject(transaction.error);
    };
})`;

export async function writeStoredValues(page: Page, entries: Entries): Promise<void> {
    for (let start = 0; start < entries.length; start += ENTRIES_PER_TRIP) {
        const batch = JSON.stringify(entries.slice(start, start + ENTRIES_PER_TRIP));
        await page.evaluate(inStore('readwrite', `for (const [key, value] of ${batch}) store.put(value, key);`));
    }
}

export function readStoredValues(page: Page): Promise<Entries> {
    const collect = `store.openCursor().onsuccess = ({ target: { result: cursor } }) => {
        if (cursor) { entries.push([cursor.key, cursor.value]); cursor.continue(); }
    };`;
    return page.evaluate<Entries>(inStore('readonly', collect));
}

export interface SeedOptions extends SampleOptions {
    /** Records to store besides, or in place of, the made-up ones. */
    records?: Change;
    /** Needed only when the page has no `baseURL`. */
    origin?: string;
}

/**
 * Call it before the app's first `goto`. It always stores a profile (Spanish for an English speaker unless told),
 * so the app opens past onboarding. Days count back from the page's own clock. Songs are records only, with no audio.
 */
export async function seedLibrary(
    page: Page,
    { records = {}, origin = '', ...options }: SeedOptions = {},
): Promise<void> {
    await page.route(`**${BLANK_PATH}`, (route) => route.fulfill({ contentType: 'text/html', body: '<p>' }));
    await page.goto(origin + BLANK_PATH);
    await page.unroute(`**${BLANK_PATH}`);
    const [now, offset] = await page.evaluate<number[]>('[Date.now(), new Date().getTimezoneOffset()]');
    const disk = new MemoryStore();
    const database = new Database(disk);
    await database.transact([], () => combineChanges([sampleLibrary(options, momentAt(now, offset)), records]));
    await database.compact();
    await page.evaluate(inStore('readwrite', 'store.clear();'));
    await writeStoredValues(page, [...disk.values]);
}

/** What a restart of the app would find. */
export async function readLibrary(page: Page): Promise<Library> {
    return new Database(new MemoryStore(new Map(await readStoredValues(page)))).readAll();
}
