// Creating songs with the real writer and singer: credits, the Store, failures and a bad network.
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { callAsLearner, completeSignIn } from './testing/account';
import { button, expect, openTab, rateWord, sounding, storedPackage, test } from './testing/learner';
import { readLibrary, seedLibrary } from './testing/seed-library';

const SUNG = { timeout: 60_000 };
const LYRICS = 'Sale el sol\nCanta el mar';

const mySongs = (page: Page) => page.getByTestId('my-songs');
const readySong = (page: Page) => mySongs(page).getByRole('button', { name: /% known/ });
const serverJobs = async (page: Page) => (await callAsLearner(page, 'GET', '/jobs')).json();
const storedSongs = async (page: Page) => [...(await readLibrary(page)).songs.values()];
const openCreateFromHome = (page: Page) => button(page, 'Create a song').click();

async function openCreate(page: Page, balance: number, knownWords: string[] = []) {
    const standings = knownWords.map((word) => ({ id: `es:${word}`, status: 'known' as const, due: null }));
    await seedLibrary(page, { records: { standings } });
    await page.goto('/');
    await openCreateFromHome(page);
    await button(page, 'Sign in to generate').click();
    await completeSignIn(page, balance);
    await expect(page.getByRole('slider')).toBeVisible(SUNG);
    await expect(page.getByText(`Balance: ${balance} credits`)).toBeVisible();
}

/** The description is this test's alone, so that the server's controls touch no other test's job. */
async function describeSong(page: Page, control?: 'fail' | 'hold') {
    const description = `A day at the beach ${randomUUID().slice(0, 4)}`;
    if (control) {
        await page.request.post(`/testing/${control}`, { data: { description } });
    }
    await page.getByLabel('What is the song about?').fill(description);
    await button(page, 'Generate').click();
    return description;
}

async function typeLyrics(page: Page, lyrics = LYRICS) {
    await page.getByRole('tab', { name: 'My lyrics' }).click();
    await page.getByLabel('Your lyrics').fill(lyrics);
}

test('acceptance 5: creating a song takes 150 credits to 50, and the song plays', async ({ page }) => {
    await openCreate(page, 150);
    await expect(page.getByText('100% new', { exact: true })).toBeVisible();
    await describeSong(page);
    await expect(mySongs(page).getByText('Generating…')).toBeVisible();
    await expect(readySong(page)).toContainText('100% new', SUNG);
    expect(await serverJobs(page)).toMatchObject({ balance: 50, jobs: [{ state: 'done' }] });
    await openCreateFromHome(page);
    await expect(page.getByText('Balance: 50 credits')).toBeVisible();
    await button(page, 'Back').click();

    await readySong(page).click();
    await button(page, 'Play').click();
    await expect.poll(async () => (await sounding(page))[0]).toBeGreaterThan(1000);
    await button(page, 'Pause').click();
    const { tokens } = await storedPackage(page);
    expect(tokens.filter((token: { meaning: string | null }) => !token.meaning)).toEqual([]);
    await rateWord(page, 0, 0, 2);
    expect([...(await readLibrary(page)).cards.keys()]).toEqual([tokens[0].lemmaId]);
});

test('acceptance 6: with 50 credits Generate is disabled and Buy Credits is offered', async ({ page }) => {
    await openCreate(page, 50);
    await page.getByLabel('What is the song about?').fill('A day at the beach');
    await expect(page.getByRole('radio', { name: 'Sea' })).toBeChecked();
    await expect(button(page, 'Generate')).toBeDisabled();

    await button(page, 'Buy Credits').click();
    await button(page, /^Buy for/).click();
    await expect(page.getByText('550 credits', { exact: true })).toBeVisible();
    await button(page, /a week$/).click();
    await expect(page.getByRole('group', { name: 'Weekly' })).toContainText('Active');
    await button(page, 'Restore purchases').click();
    await expect(page.getByText('Your purchases are all in your balance.')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByText('Balance: 1,050 credits')).toBeVisible();
    expect(await page.getByText('Your purchases are all in your balance.').count()).toBe(0);
    await expect(page.getByLabel('What is the song about?')).toHaveValue('A day at the beach');
    await expect(button(page, 'Generate')).toBeEnabled();
});

test('acceptance 7: a failed song leaves the credits unchanged, and Retry makes it', async ({ page }) => {
    await openCreate(page, 150);
    await describeSong(page, 'fail');
    await expect(mySongs(page)).toContainText('Your credits are back.');
    expect(await storedSongs(page)).toMatchObject([{ state: 'failed' }]);
    expect((await serverJobs(page)).balance).toBe(150);

    await button(mySongs(page), 'Retry').click();
    await expect(readySong(page)).toBeVisible(SUNG);
    expect((await serverJobs(page)).balance).toBe(50);
});

test('acceptance 11: pasted lyrics get a level badge after the 500 ms debounce', async ({ page }) => {
    await page.clock.install();
    await seedLibrary(page);
    await page.goto('/create');
    await typeLyrics(page, 'Yo te quiero\nTú eres mi vida');
    const badge = page.getByTestId('lyrics-level');
    await expect(badge).toContainText('A1');

    // With the page's clock held, the wait is counted exactly, whatever this machine's speed.
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.getByLabel('Your lyrics').fill('Efímeras luciérnagas vislumbran recónditos acantilados inhóspitos');
    await page.clock.runFor(400);
    await expect(badge).toContainText('A1');
    await page.clock.runFor(600);
    await expect(badge).toContainText(/C[12]/);
});

test('the slider stays in reach of the known words, and the song shows the mix it reached', async ({ page }) => {
    await openCreate(page, 100, 'el yo tú de a que y no ser estar querer ver ir tener todo aquí mar'.split(' '));
    await page.getByRole('radio', { name: 'Sea' }).click();
    await expect(page.getByRole('radio', { name: 'Sea' })).toBeChecked();
    await expect(button(page, 'Generate')).toBeEnabled();
    const lowest = Number(/\d+/.exec(await page.getByText(/^With the words you know/).innerText()));
    expect(lowest).toBeGreaterThan(0);
    await page.getByRole('slider').press('End');
    await page.getByRole('slider').press('Home');
    await expect(page.getByText(`${lowest}% new`, { exact: true })).toBeVisible();

    await button(page, 'Generate').click();
    const reached = Number((await readySong(page).getByText(/% new/).innerText(SUNG)).split('%')[0]);
    expect(Math.abs(reached - lowest)).toBeLessThanOrEqual(10);
});

test('a subject that the writer lacks is named before any charge', async ({ page }) => {
    await openCreate(page, 100);
    await page.getByLabel('What is the song about?').fill('Quantum chromodynamics');
    await button(page, 'Generate').click();
    await expect(page.getByText('has no lines about that')).toBeVisible();
    expect(await serverJobs(page)).toEqual({ balance: 100, jobs: [] });
});

test('a song being made survives a restart and a spell offline', async ({ page }) => {
    await openCreate(page, 100);
    const description = await describeSong(page, 'hold');
    await expect(mySongs(page).getByText('Generating…')).toBeVisible();
    await page.route('**/jobs**', (route) => route.abort());
    await Promise.all([page.waitForEvent('requestfailed'), page.reload()]);
    await expect(mySongs(page).getByText('Generating…')).toBeVisible();
    await page.unroute('**/jobs**');
    await page.request.post('/testing/release', { data: { description } });
    await expect(readySong(page)).toBeVisible(SUNG);
});

test('a create whose request, then answer, is lost is charged once, and sings the lyrics as typed', async ({
    page,
}) => {
    await openCreate(page, 500);
    await typeLyrics(page);
    let posts = 0;
    await page.route('**/jobs', async (route) => {
        posts += route.request().method() === 'POST' ? 1 : 0;
        if (route.request().method() !== 'POST' || posts > 2) {
            return route.continue();
        }
        // The second reaches the server, and its answer never comes.
        return posts === 1 ? route.abort() : route.fetch();
    });
    await button(page, 'Generate').click();
    await expect(page.getByRole('alert')).toContainText('can’t be reached');
    await button(page, 'Retry').click();
    await expect(page.getByRole('alert')).toContainText('taking too long', { timeout: 30_000 });
    await button(page, 'Retry').click();

    await readySong(page).click(SUNG);
    await expect(button(page, 'Play')).toBeEnabled();
    expect((await storedPackage(page)).lines).toMatchObject(
        LYRICS.split('\n').map((text) => ({ text, glossed: true })),
    );
    expect(await serverJobs(page)).toMatchObject({ balance: 400, jobs: [{ state: 'done' }] });
});

test('a song whose answer was lost turns up although the learner never asks again', async ({ page }) => {
    await openCreate(page, 100);
    await typeLyrics(page);
    await page.route('**/jobs', async (route) => {
        return route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue();
    });
    await button(page, 'Generate').click();
    await expect(page.getByRole('alert')).toContainText('can’t be reached');
    await page.goto('/');
    await expect(readySong(page)).toBeVisible(SUNG);
});

test('a 401 returns to Sign-in and keeps the lyrics; Settings signs out', async ({ page }) => {
    await openCreate(page, 100);
    await typeLyrics(page);
    await callAsLearner(page, 'POST', '/auth/signout');
    await button(page, 'Generate').click();
    await expect(page).toHaveURL(/sign-in/);
    await page.getByLabel('Email').fill('not an address');
    await button(page, 'Send code').click();
    await expect(page.getByText('Enter an email address such as')).toBeVisible();
    const email = await completeSignIn(page, 100);
    await expect(page.getByLabel('Your lyrics')).toHaveValue(LYRICS);

    await page.goto('/');
    await openTab(page, 'Settings');
    await expect(page.getByText(email)).toBeVisible();
    await button(page, 'Sign out').click();
    await expect(button(page, /^Sign in/)).toBeVisible();
    expect(await page.evaluate('localStorage.session')).toBeUndefined();
});
