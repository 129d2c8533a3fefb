import { readFileSync } from 'node:fs';

import {
    button,
    expect,
    onboard,
    openSample,
    openTab,
    pickLanguage,
    rateWord,
    storedPackage,
    test,
} from './testing/learner';
import { readLibrary, seedLibrary } from './testing/seed-library';

const row = (page, name) => page.getByRole('button', { name });

async function download(page, name) {
    const [file] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), row(page, name).click()]);
    return file.path();
}

async function restore(page, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), row(page, 'Restore a backup').click()]);
    await chooser.setFiles(file);
}

async function deleteEverything(page) {
    await row(page, 'Delete account').click();
    await button(page, 'Delete everything').click();
    await expect(button(page, 'Start learning')).toBeVisible();
}

/** As text, since comparing 100,000 objects takes far longer. */
async function records(page) {
    const { profile, songs, items, cards, standings, days, logs } = await readLibrary(page);
    const all = [songs, items, cards, standings, days, ...logs.values()].flatMap((table) => [...table.values()]);
    return [profile, ...all].map((record) => JSON.stringify(record)).sort();
}

for (const size of [
    { words: 30, logs: 50, songs: 2 },
    { words: 20_000, logs: 100_000, songs: 200 },
]) {
    test(`export, wipe and restore bring back ${size.words} words and ${size.logs} logs`, async ({ page }) => {
        test.slow();
        await seedLibrary(page, size);
        await page.goto('/settings');
        const before = await records(page);
        const backup = await download(page, 'Export a backup');
        await deleteEverything(page);
        expect(await records(page)).toEqual(['null']);

        await restore(page, backup);
        await expect(page.getByText(/^Restored [\d,]+ words/)).toBeVisible({ timeout: 120_000 });
        await expect(page.getByTestId('streak')).toBeVisible();
        // The restore itself opens today's record, if there was none.
        const after = new Set(await records(page));
        expect(before.filter((record) => !after.has(record))).toEqual([]);
        expect(after.size - before.length).toBeLessThanOrEqual(1);
    });
}

test('a damaged backup is refused by name and changes nothing, and the word table holds every word', async ({
    page,
}) => {
    await seedLibrary(page, { words: 30, logs: 10 });
    await page.goto('/settings');
    await expect(page.getByText('Your words are on this device only.')).toBeVisible();
    const before = await records(page);
    const buffer = readFileSync(await download(page, 'Export a backup')).subarray(0, 5000);
    await restore(page, { name: 'half.json', mimeType: 'application/json', buffer });
    await expect(page.getByText('“half.json” is damaged or incomplete. Nothing was changed.')).toBeVisible();
    expect(await records(page)).toEqual(before);
    expect(readFileSync(await download(page, 'Export words'), 'utf8').split('\r\n')).toHaveLength(31);
});

test('changing the language loses no words, and Delete account removes songs too', async ({ page }) => {
    await onboard(page);
    await openSample(page);
    const { song } = await storedPackage(page);
    const headword = await rateWord(page, 0, 2, 'Known');
    await button(page, 'Back').click();
    for (const [language, count] of [
        ['Finnish', 0],
        ['Spanish', 1],
    ]) {
        await openTab(page, 'Settings');
        await pickLanguage(page, 'I’m learning', language);
        await openTab(page, 'Stats');
        await expect(page.getByRole('img', { name: `Known words: ${count}` })).toBeVisible();
        await openTab(page, 'Vocabulary');
        await expect(page.getByText(headword, { exact: true })).toHaveCount(count);
    }
    await openTab(page, 'Settings');
    await deleteEverything(page);
    expect(await storedPackage(page, song.id)).toBeNull();
});

test('Stats agree with a known history, and each chart has an empty state', async ({ page }) => {
    await page.clock.setFixedTime(new Date(2027, 2, 3, 12));
    await seedLibrary(page);
    await page.goto('/stats');
    await expect(page.getByText(/^(Mark a word Known|Meet your daily goal|No cards were reviewed)/)).toHaveCount(3);

    const day = ([date, cardsReviewed, known]) => {
        const goalMet = cardsReviewed >= 5;
        return {
            id: date,
            date,
            cardsReviewed,
            goalMet,
            goal: 5,
            metGoal: goalMet ? 5 : null,
            knownCount: known,
            knownByLang: { es: known },
            updatedAt: 1,
            deletedAt: null,
        };
    };
    const days = [
        ['2027-02-24', 5, 2],
        ['2027-02-25', 6, 2],
        ['2027-02-26', 7, 5],
        ['2027-02-27', 2, 5],
        ['2027-03-01', 5, 9],
        ['2027-03-02', 8, 9],
    ];
    await seedLibrary(page, { records: { days: days.map(day) } });
    await page.goto('/stats');
    for (const name of [
        'Known words: 9',
        'Cards reviewed: 33',
        'Day streak: 2',
        'Longest streak: 3',
        'from 0 on 23 Feb 2027 to 9 on 3 Mar 2027',
        'Goal met in March 2027 on: 1, 2',
        'Goal met on 5 of 14 days. 24 Feb: 5 of 5.',
    ]) {
        await expect(page.getByRole('img', { name })).toBeVisible();
    }
    await button(page, 'Previous month').click();
    await expect(page.getByRole('img', { name: 'Goal met in February 2027 on: 24, 25, 26' })).toBeVisible();
});
