import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { Status } from '@song/core/records/schema';
import { sampleWord, sungWord } from '@song/core/records/testing/sample-library';
import { seenItem } from '@song/core/vocabulary/items';
import { standingOf } from '@song/core/vocabulary/standings';

import { swipe } from './testing/gestures';
import { button, expect, onboard, openSample, openTab, rateWord, test, wordSheet } from './testing/learner';
import { readLibrary, seedLibrary } from './testing/seed-library';

/** In the order in which they were added. */
const WORDS: [text: string, rank: number, status: Status, meaning: string][] = [
    ['oso', 3000, '2', 'bear'],
    ['canción', 400, 'known', 'song'],
    ['ñu', 9000, 'seen', 'gnu'],
    ['nube', 1200, '1', 'cloud'],
    ['árbol', 800, '2', 'tree'],
];

const rows = (page: Page) => page.getByTestId('row-word');
const row = (page: Page, text: string) => page.getByTestId('word-row').filter({ hasText: text });
const search = (page: Page) => page.getByRole('textbox', { name: 'Search words' });

async function openWords(page: Page) {
    const items = WORDS.map(([text, rank, status, meaning], index) => ({
        ...seenItem(sungWord(text, { rank }), index),
        status,
        meaning,
    }));
    await seedLibrary(page, { records: { items, standings: items.map((item) => standingOf(item, undefined)) } });
    await page.goto('/vocabulary');
    await expect(rows(page)).toHaveCount(WORDS.length);
}

async function choose(page: Page, role: 'radio' | 'checkbox', name: string) {
    await button(page, 'Sort and filter').click();
    await page.getByRole(role, { name, exact: true }).click();
    await button(page, /^Show \d+ word/).click();
}

test('words come most common first, and one sheet sorts and filters them', async ({ page }) => {
    await openWords(page);
    await expect(rows(page)).toHaveText(['canción', 'árbol', 'nube', 'oso', 'ñu']);
    await choose(page, 'radio', 'Recent');
    await expect(rows(page)).toHaveText(['árbol', 'nube', 'ñu', 'canción', 'oso']);
    await choose(page, 'radio', 'Alphabetical');
    await expect(rows(page)).toHaveText(['árbol', 'canción', 'nube', 'ñu', 'oso']);
    await choose(page, 'checkbox', 'Learning');
    await expect(rows(page)).toHaveText(['árbol', 'nube', 'oso']);
    await choose(page, 'checkbox', '2 Shaky');

    await page.reload();
    await expect(rows(page)).toHaveText(['árbol', 'oso']);
    await expect(page.getByText('2 of 5 words')).toBeVisible();
});

test('search ignores case and accents, reads meanings, and offers a way out', async ({ page }) => {
    await openWords(page);
    await search(page).fill('CANCION');
    await expect(rows(page)).toHaveText(['canción']);
    await search(page).fill('tree');
    await expect(rows(page)).toHaveText(['árbol']);
    await search(page).fill('(');
    await button(page, 'Show all words').click();
    await expect(rows(page)).toHaveCount(5);
});

test('a row opens the Word sheet, where rating a Seen word makes a card', async ({ page }) => {
    await openWords(page);
    await row(page, 'ñu').click();
    await wordSheet(page).getByRole('radio', { name: /^3/ }).click();
    await expect(row(page, 'ñu')).toContainText('Level 3');
    await expect(page.getByRole('tab', { name: 'Review, 1 due' })).toBeVisible();

    await row(page, 'ñu').click();
    await button(page, 'Delete from vocabulary').click();
    await expect(row(page, 'ñu')).toBeHidden();
    await expect(page.getByRole('tab', { name: 'Review', exact: true })).toBeVisible();
});

test('a word rated in a song is listed, and the song filter finds it', async ({ page }) => {
    await onboard(page);
    await openTab(page, 'Vocabulary');
    await button(page, 'Find a song').click();
    await openSample(page);
    const word = await rateWord(page, 0, 1, 2);
    await button(page, 'Back').click();
    await openTab(page, 'Vocabulary');
    await button(page, 'Sort and filter').click();
    await page.getByRole('radiogroup', { name: 'Song' }).getByRole('radio').nth(1).click();
    await button(page, 'Show 1 word').click();
    await expect(rows(page)).toHaveText([word]);
});

test('a mouse drag deletes a row without opening it', async ({ page }) => {
    await openWords(page);
    const { y } = (await row(page, 'nube').boundingBox())!;
    await page.mouse.move(340, y + 30);
    await page.mouse.down();
    await page.mouse.move(120, y + 30, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByText('Deleted “nube”')).toBeVisible();
    await expect(wordSheet(page)).toBeHidden();
});

test.describe('by touch', () => {
    test.use({ hasTouch: true });

    test('a long swipe deletes the row under the finger, with undo; a short one or a scroll does not', async ({
        page,
    }) => {
        await seedLibrary(page, { words: 300 });
        await page.goto('/vocabulary');
        await swipe(row(page, sampleWord(1)), -50);
        await swipe(row(page, sampleWord(6)), 0, -300);
        await expect(row(page, sampleWord(0))).not.toBeInViewport();

        const word = sampleWord(12);
        await swipe(row(page, word), -220);
        await expect(page.getByText(`Deleted “${word}”`)).toBeVisible();
        await expect(page.getByText('299 words')).toBeVisible();
        await button(page, 'Undo').click();
        await expect(row(page, word)).toBeVisible();
        expect((await readLibrary(page)).standings.get(`es:${word}`)).toMatchObject({
            status: '1',
            due: expect.any(String),
        });
    });
});

for (const colorScheme of ['light', 'dark'] as const) {
    test(`Vocabulary and its sheet pass axe in the ${colorScheme} theme`, async ({ page }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        await openWords(page);
        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
        await button(page, 'Sort and filter').click();
        await expect(page.getByRole('dialog', { name: 'Sort and filter' })).toHaveCSS('opacity', '1');
        await page.waitForFunction(() => document.getAnimations().length === 0);
        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    });
}
