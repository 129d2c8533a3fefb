import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { daysBetween } from '@song/core/progress/calendar';

import { swipe } from './testing/gestures';
import {
    button,
    expect,
    onboard,
    openSample,
    openTab,
    rateWord,
    sounding,
    storedPackage,
    test,
    wordSheet,
} from './testing/learner';
import { readLibrary, seedLibrary, type SeedOptions } from './testing/seed-library';

const FIVE_DUE: SeedOptions = { words: 5, due: 5, statuses: ['1'], dailyGoal: 5 };

const place = (page: Page, text: string) => expect(page.getByText(`Card ${text}`, { exact: true })).toBeVisible();
const heading = (page: Page, name: string) => expect(page.getByRole('heading', { name })).toBeVisible();
const start = (page: Page) => button(page, /^Review \d+ card/).click();

async function openReview(page: Page, options: SeedOptions) {
    await seedLibrary(page, options);
    await page.goto('/review');
}

async function grade(page: Page, name: string) {
    await button(page, 'Show answer').click();
    await button(page, new RegExp(`^${name},`)).click();
}

async function liveLogs(page: Page) {
    const { logs } = await readLibrary(page);
    return [...logs.values()].flatMap((month) => [...month.values()]).filter((log) => log.deletedAt === null);
}

/** Rates a word of the sample song, and starts a round on its card. */
async function reviewSungWord(page: Page, mode = 'Read') {
    await onboard(page);
    await openSample(page);
    const word = await rateWord(page, 2, 1, 2);
    const { lines } = await storedPackage(page);
    await button(page, 'Back').click();
    await openTab(page, 'Review');
    await page.getByRole('radio', { name: mode }).click();
    await start(page);
    return { word, line: lines[2] };
}

test('acceptance 9: Review with nothing due says "No cards due"', async ({ page }) => {
    await onboard(page);
    await openTab(page, 'Review');
    await heading(page, 'No cards due');

    await openReview(page, { words: 3, due: 0, statuses: ['2'] });
    await heading(page, 'No cards due');
    await expect(page.getByText('The next one is due tomorrow.')).toBeVisible();
    await button(page, 'Practise anyway').click();
    await place(page, '1 of 3');
});

test('acceptance 10: five Goods meet a goal of 5, raise the streak and move each card later', async ({ page }) => {
    await seedLibrary(page, { ...FIVE_DUE, logs: 10, days: 2 });
    await page.goto('/');
    await expect(page.getByTestId('streak')).toHaveText('2');
    const before = await readLibrary(page);

    await openTab(page, 'Review, 5 due');
    await start(page);
    for (let card = 1; card <= 5; card++) {
        await place(page, `${card} of 5`);
        await button(page, 'Show answer').click();
        await button(page, 'Good, 10 days').click();
    }
    await heading(page, 'Round complete');
    await expect(page.getByText('Goal met · 3-day streak')).toBeVisible();

    await page.goto('/');
    await expect(page.getByTestId('streak')).toHaveText('3');
    const { cards } = await readLibrary(page);
    expect([...before.cards.values()].map(({ id, due }) => daysBetween(due, cards.get(id)!.due))).toEqual([
        10, 10, 10, 10, 10,
    ]);
});

test('a card plays its line, opens the song there while the round waits, and falls silent when left', async ({
    page,
}) => {
    const { word, line } = await reviewSungWord(page);
    await expect(page.getByTestId('card-word')).toHaveText(word);
    expect(await sounding(page)).toEqual([]);

    await page.getByText('Tap to reveal').click();
    await expect(page.getByTestId('flashcard')).toContainText(line.text);
    await expect(page.getByTestId('flashcard')).toContainText(line.translation);
    const inLine = async () => (await sounding(page)).some((ms) => ms >= line.startMs - 150 && ms <= line.endMs + 250);
    await expect.poll(inLine).toBe(true);
    await expect.poll(() => sounding(page)).toEqual([]);

    await button(page, /^Open in/).click();
    await expect(page).toHaveURL((url) => url.searchParams.get('line') === line.id);
    await button(page, 'Back').click();
    await place(page, '1 of 1');

    await button(page, 'Slowly').click();
    await expect.poll(() => page.evaluate('sounding().map((audio) => audio.playbackRate)')).toEqual([0.7]);
    await button(page, 'Good, 2 days').click();
    await heading(page, 'Round complete');
    expect(await sounding(page)).toEqual([]);
});

test('Listen plays the line with the word blanked', async ({ page }) => {
    const { word, line } = await reviewSungWord(page, 'Listen');
    await expect(page.getByTestId('flashcard')).toContainText('_____');
    await expect(page.getByTestId('flashcard')).not.toContainText(line.text);
    await expect.poll(() => sounding(page)).toHaveLength(1);
    await button(page, 'Show answer').click();
    await expect(page.getByTestId('card-word')).toHaveText(word);
});

test('a card whose song is gone speaks the word', async ({ page }) => {
    await openReview(page, FIVE_DUE);
    await start(page);
    const spoken = page.waitForRequest(/\/speech\?.*text=bababa/);
    await button(page, 'Show answer').click();
    await spoken;
    await expect(page.getByText('The song isn’t on this device')).toBeVisible();
    await expect(button(page, /^Open in/)).toBeHidden();
});

test.describe('by touch', () => {
    test.use({ hasTouch: true });

    test('a swipe skips a card for nothing, and a swipe back reaches any grade to undo it', async ({ page }) => {
        await openReview(page, FIVE_DUE);
        await start(page);
        const card = page.getByTestId('flashcard');
        await grade(page, 'Easy');
        await place(page, '2 of 5');
        await swipe(card, -200);
        await place(page, '3 of 5');
        await grade(page, 'Hard');
        await place(page, '4 of 5');
        expect(await liveLogs(page)).toHaveLength(2);

        for (const back of [3, 2, 1]) {
            await swipe(card, 200);
            await place(page, `${back} of 5`);
        }
        await button(page, 'Undo Easy').click();
        await expect(button(page, 'Easy, 13 days')).toBeVisible();
        expect(await liveLogs(page)).toMatchObject([{ grade: 2 }]);
    });
});

test('a mouse drag skips a card without revealing the next', async ({ page }) => {
    await openReview(page, FIVE_DUE);
    await start(page);
    await place(page, '1 of 5');
    await page.mouse.move(320, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 8 });
    await page.mouse.up();
    await place(page, '2 of 5');
    await expect(button(page, 'Show answer')).toBeVisible();
    await page.waitForTimeout(300);
    expect(await sounding(page)).toEqual([]);
});

test('keys play a round, in which Again brings the card back', async ({ page }) => {
    await openReview(page, { ...FIVE_DUE, words: 2 });
    await heading(page, '2 cards due');
    await page.keyboard.press('Enter');
    const first = await page.getByTestId('card-word').textContent();
    for (const [key, next] of [
        ['1', '2 of 3'],
        ['4', '3 of 3'],
    ]) {
        await page.keyboard.press('Space');
        await expect(button(page, /^Good,/)).toBeVisible();
        await page.keyboard.press(key);
        await place(page, next);
    }
    await expect(page.getByTestId('card-word')).toHaveText(first!);
    await page.keyboard.press('z');
    await place(page, '2 of 3');
    expect(await liveLogs(page)).toMatchObject([{ grade: 1 }]);
});

test('the summary tells of a relearned card, and a passed goal is not "6 of 5"', async ({ page }) => {
    await openReview(page, { ...FIVE_DUE, words: 6, due: 6 });
    await expect(page.getByText('5 more to start a streak')).toBeVisible();
    await start(page);
    for (const name of ['Again', ...Array<string>(6).fill('Good')]) {
        await grade(page, name);
    }
    await expect(page.getByText('Relearned, and back in 2 days')).toBeVisible();
    await button(page, 'Done').click();
    await openTab(page, 'Home');
    await expect(page.getByText('6 cards today', { exact: true })).toBeVisible();
});

test('the set-up is remembered, and says when unticked levels hide due cards', async ({ page }) => {
    await openReview(page, { words: 30, due: 30, statuses: ['1', '2', 'known'] });
    await expect(page.getByRole('checkbox', { name: 'Known, 10 due' })).not.toBeChecked();
    await page.getByRole('radio', { name: '5', exact: true }).click();
    await button(page, 'Increase card count').click();
    await page.getByRole('checkbox', { name: 'Level 1' }).click();
    await page.getByRole('checkbox', { name: 'Level 2' }).click();
    await expect.poll(async () => (await readLibrary(page)).preferences.reviewLevels).toEqual(['3', '4']);

    await page.reload();
    await heading(page, 'No cards due');
    await expect(page.getByText('Unticked levels hide 20 due cards.')).toBeVisible();
    await button(page, 'Include').click();
    await start(page);
    await place(page, '1 of 6');
});

test('the meaning and rating can be changed on the card, and the summary offers to raise a word', async ({ page }) => {
    await openReview(page, { ...FIVE_DUE, words: 1 });
    await start(page);
    await button(page, 'Show answer').click();
    await button(page, 'Level 1 · Edit').click();
    await button(page, 'Edit meaning').click();
    await page.getByLabel('Your meaning').fill('1 <b>cloud</b>');
    await wordSheet(page).getByRole('radio', { name: /^2/ }).click();
    await expect(page.getByTestId('card-meaning')).toHaveText('1 <b>cloud</b>');
    await expect(button(page, 'Level 2 · Edit')).toBeVisible();

    await button(page, /^Good,/).click();
    await button(page, 'Raise to 3').click();
    await expect.poll(async () => (await readLibrary(page)).items.get('es:bababa')?.status).toBe('3');
});

test('a new day brings its cards, and a missed one ends the streak', async ({ page }) => {
    await page.clock.setFixedTime('2027-03-01T12:00');
    await openReview(page, { ...FIVE_DUE, due: 0, logs: 5, days: 1 });
    await expect(page.getByText('1-day streak')).toBeVisible();
    await page.clock.setFixedTime('2027-03-03T00:05');
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await heading(page, '2 cards due');
    await expect(page.getByText('day streak')).toBeHidden();
});

for (const colorScheme of ['light', 'dark'] as const) {
    test(`each phase of Review passes axe in the ${colorScheme} theme`, async ({ page }) => {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        await openReview(page, { ...FIVE_DUE, songs: 1 });
        for (const action of [/^Review 5/, 'Show answer', /^Good,/, 'Exit', 'Done']) {
            await expect(button(page, action)).toBeVisible();
            await page.mouse.move(0, 0);
            expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
            await button(page, action).click();
        }
    });
}
