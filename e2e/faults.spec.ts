// Faults that cross features: a server that stops, a network cut between steps, damaged song files and huge input.
import type { Page } from '@playwright/test';

import { callAsLearner, completeSignIn } from './testing/account';
import { chooseFile } from './testing/import-song';
import { button, expect, openSample, openTab, rateWord, storedPackage, test } from './testing/learner';
import { readLibrary, readStoredValues, seedLibrary } from './testing/seed-library';
import { storeFile } from './testing/store-song';

const SUNG = { timeout: 90_000 };
const LYRICS = 'Sale el sol\nCanta el mar';
const API = /\/(songs|lexicon|speech|auth|account|credits|purchases|reach|jobs)\b(?!.*\.js$)/;

const readySong = (page: Page) => page.getByTestId('my-songs').getByRole('button', { name: /% known/ });
const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text }).last();
const serverJobs = async (page: Page) => (await callAsLearner(page, 'GET', '/jobs')).json();

async function openLyricsForm(page: Page, balance: number) {
    await seedLibrary(page);
    await page.goto('/create');
    await page.getByRole('tab', { name: 'My lyrics' }).click();
    await page.getByLabel('Your lyrics').fill(LYRICS);
    await button(page, 'Sign in to generate').click();
    await completeSignIn(page, balance);
    await expect(page.getByText(`Balance: ${balance} credits`)).toBeVisible();
}

/** Refuses every write to one of IndexedDB's stores, as a full disk does, until the returned function is called. */
async function fillStorage(page: Page, store: 'values' | 'files') {
    await page.evaluate(`window.put = IDBObjectStore.prototype.put;
        IDBObjectStore.prototype.put = function (...written) {
            if (this.name === '${store}') throw new DOMException('', 'QuotaExceededError');
            return put.apply(this, written);
        }; 0`);
    return () => page.evaluate('IDBObjectStore.prototype.put = put; 0');
}

test('with the server stopped, each action that needs it says so, and learning goes on', async ({ page }) => {
    await openLyricsForm(page, 100);
    await page.route(API, (route) => route.abort('connectionrefused'));
    await button(page, 'Generate').click();
    await expect(alert(page, 'can’t be reached')).toBeVisible();
    await expect(page.getByLabel('Your lyrics')).toHaveValue(LYRICS);
    await page.getByRole('tab', { name: 'Describe' }).click();
    await expect(alert(page, 'can’t be reached')).toBeVisible();

    await page.goto('/');
    await openSample(page);
    await rateWord(page, 0, 4, 1);
    await button(page, 'Back').click();
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Delete account' }).click();
    await button(page, 'Delete everything').click();
    await expect(page.getByText(/can’t be reached/).last()).toBeVisible();
    expect((await readLibrary(page)).cards.size).toBe(1);

    await page.goto('/store');
    await button(page, /^Buy for/).click();
    await expect(alert(page, 'can’t be reached')).toBeVisible();
    expect(await serverJobs(page)).toEqual({ balance: 100, jobs: [] });
});

test('a created song survives full storage, then each bad answer to each step of its download', async ({ page }) => {
    await openLyricsForm(page, 300);
    const freeRecords = await fillStorage(page, 'values');
    await button(page, 'Generate').click();
    await expect(page.getByText(/storage is full/)).toBeVisible();
    await freeRecords();
    await expect(readySong(page)).toBeVisible(SUNG);
    await button(page, 'Dismiss').click();

    const freeFiles = await fillStorage(page, 'files');
    await readySong(page).click();
    await expect(page.getByText(/Free some storage/)).toBeVisible();
    await freeFiles();
    for (const step of ['package', 'audio', 'clips']) {
        for (const [answer, message] of [
            [{ status: 502, body: 'Bad gateway' }, 'The server ran into a problem'],
            [{ body: 'ID3', headers: { 'content-length': '9000' } }, 'Connect to download this song'],
            [{ body: '<p>Sign in to the wifi', contentType: 'text/html' }, 'answer could not be read'],
        ] as const) {
            await page.route(`**/songs/*/${step}*`, (route) => route.fulfill(answer), { times: 1 });
            await button(page, 'Retry').click();
            await expect(page.getByText(message)).toBeVisible();
            expect(await storedPackage(page)).toBeNull();
        }
    }
    await button(page, 'Retry').click();
    await expect(button(page, 'Play')).toBeEnabled();
    expect(await serverJobs(page)).toMatchObject({ balance: 200, jobs: [{ state: 'done' }] });
});

test('a failed song whose retry loses its answer is charged once', async ({ page }) => {
    await openLyricsForm(page, 300);
    const description = 'A day at the beach, with a bad signal';
    await page.request.post('/testing/fail', { data: { description } });
    await page.getByRole('tab', { name: 'Describe' }).click();
    await page.getByLabel('What is the song about?').fill(description);
    await button(page, 'Generate').click();
    await expect(page.getByText('Your credits are back.')).toBeVisible(SUNG);

    await page.request.post('/testing/hold', { data: { description } });
    await page.route('**/jobs', (route) => route.abort());
    await page.route('**/retry', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Retry').click();
    await expect(page.getByText(/can’t be reached/).last()).toBeVisible();
    await button(page, 'Retry').click();
    await expect(page.getByText('Generating…')).toBeVisible();
    expect((await serverJobs(page)).balance).toBe(200);
    await page.request.post('/testing/fail', { data: { description } });
    await page.request.post('/testing/release', { data: { description } });
});

test('a song whose stored lyrics are damaged is stored afresh, and its words stay rated', async ({ page }) => {
    await seedLibrary(page);
    await page.goto('/');
    await openSample(page);
    await rateWord(page, 0, 4, 2);
    const pack = await storedPackage(page);
    await storeFile(page, `songs/${pack.song.id}/package.json`, `new Blob(['{"song":'])`);
    await page.reload();
    await expect(page.getByRole('button', { name: /, rated 2$/ }).first()).toBeVisible();
    expect(await storedPackage(page)).toEqual(pack);
});

test('a backup that is huge, or meets full storage, is refused and changes nothing', async ({ page }) => {
    await seedLibrary(page, { words: 5 });
    await page.goto('/settings');
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('button', { name: 'Export a backup' }).click(),
    ]);
    await seedLibrary(page, { words: 2 });
    await page.goto('/settings');
    const before = await readStoredValues(page);

    const buffer = Buffer.from(`{"kind":"song-language-learning backup","tables":[${'{},'.repeat(1e6)}{}]}`);
    await chooseFile(page, 'Restore a backup', { name: 'empty.json', buffer });
    await expect(alert(page, '“empty.json” is not a backup')).toBeVisible();
    await fillStorage(page, 'values');
    await chooseFile(page, 'Restore a backup', await download.path());
    await expect(page.getByText(/storage is full/)).toBeVisible();
    await expect(page.getByText(/^Restored/)).toBeHidden();
    expect(await readStoredValues(page)).toEqual(before);
});

test('lyrics that are far too long are refused, and stay in the field to be cut', async ({ page }) => {
    await openLyricsForm(page, 100);
    const pasted = 'Sale el sol\n'.repeat(1500);
    await page.getByLabel('Your lyrics').fill(pasted);
    await button(page, 'Generate').click();
    await expect(alert(page, 'Keep the lyrics to 2,000 characters')).toBeVisible();
    await expect(page.getByLabel('Your lyrics')).toHaveValue(pasted);
    expect(await serverJobs(page)).toEqual({ balance: 100, jobs: [] });
});
