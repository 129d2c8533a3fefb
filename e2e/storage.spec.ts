import type { Page } from '@playwright/test';

import { button, expect, openTab, test } from './testing/learner';
import { readLibrary, readStoredValues, seedLibrary, writeStoredValues } from './testing/seed-library';

async function revealFirstCard(page: Page) {
    await page.goto('/review');
    await button(page, /^Review \d+ card/).click();
    await button(page, 'Show answer').click();
}

test('two tabs see each other’s grades and overwrite none', async ({ page, context }) => {
    await seedLibrary(page, { words: 6, due: 6, statuses: ['1'] });
    const other = await context.newPage();
    await revealFirstCard(page);
    await revealFirstCard(other);
    await other.keyboard.press('ArrowRight');
    await button(other, 'Show answer').click();

    await Promise.all([page, other].map((tab) => button(tab, /^Good,/).click()));
    for (const tab of [page, other]) {
        await expect(tab.getByRole('tab', { name: 'Review, 4 due' })).toBeVisible();
    }
    expect([...(await readLibrary(page)).days.values()]).toMatchObject([{ cardsReviewed: 2 }]);
});

test('full storage is explained, keeps the card on screen and loses nothing', async ({ page }) => {
    await seedLibrary(page, { words: 5, due: 5, statuses: ['1'] });
    await revealFirstCard(page);
    const before = await readStoredValues(page);
    // Chromium caches its quota check for some seconds, so the refusal is made where the browser would make it.
    await page.evaluate(() => {
        const { put } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.put = function (value, key) {
            if (this.name !== 'values') {
                return put.call(this, value, key);
            }
            IDBObjectStore.prototype.put = put;
            throw new DOMException('', 'QuotaExceededError');
        };
    });
    await button(page, /^Good,/).click();
    await expect(page.getByText(/storage is full/)).toBeVisible();
    await expect(page.getByText('Card 1 of 5')).toBeVisible();
    expect(await readStoredValues(page)).toEqual(before);

    await button(page, /^Good,/).click();
    await expect(page.getByText('Card 2 of 5')).toBeVisible();
});

test('a damaged record shows an error and is left alone, until Repair keeps the rest', async ({ page }) => {
    await seedLibrary(page, { words: 12 });
    const [key, text] = (await readStoredValues(page)).find(([name]) => name.includes('/items/'))!;
    await writeStoredValues(page, [[key, text.replace('"status":"1"', '"status":null')]]);
    const before = await readStoredValues(page);

    await page.goto('/');
    await expect(page.getByText(/saved data is damaged/)).toBeVisible();
    expect(await readStoredValues(page)).toEqual(before);
    await button(page, /^Repair/).click();
    await openTab(page, 'Vocabulary');
    await expect(page.getByText('11 words', { exact: true })).toBeVisible();
});

test('20,000 words, 100,000 logs and 200 songs survive a grade and a restart', async ({ page }) => {
    await seedLibrary(page, { words: 20_000, logs: 100_000, songs: 200 });
    await revealFirstCard(page);
    await button(page, /^Good,/).click();
    await expect(page.getByText('Card 2 of 20')).toBeVisible();

    await page.goto('/vocabulary');
    await expect(page.getByText('20,000 words', { exact: true })).toBeVisible();
    const { logs, songs } = await readLibrary(page);
    expect([[...logs.values()].reduce((sum, month) => sum + month.size, 0), songs.size]).toEqual([100_001, 200]);
});
