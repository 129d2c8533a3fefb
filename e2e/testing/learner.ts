// Drives the app as a learner would. Every test also fails on an uncaught error in the page.
import { test as base, expect } from '@playwright/test';

export { expect };

/** Runs in the page. The app's audio elements are in no document, so they are noted as they are made. */
function watchAudio() {
    const NativeAudio = window.Audio;
    window.audios = [];
    window.Audio = function (source) {
        const audio = new NativeAudio(source);
        window.audios.push(audio);
        return audio;
    };
    window.sounding = () => window.audios.filter((audio) => !audio.paused && audio.src);
}

export const test = base.extend({
    page: async ({ page }, run) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack));
        await page.addInitScript(watchAudio);
        await run(page);
        expect(errors).toEqual([]);
    },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function pickLanguage(page, row, language) {
    await page.getByRole('button', { name: row }).click();
    await page.getByRole('radio', { name: language, exact: true }).click();
}

export async function onboard(page, { learning = 'Spanish', speaking, accent, goal = 20 } = {}) {
    await page.goto('/');
    await pickLanguage(page, 'I’m learning', learning);
    if (speaking) {
        await pickLanguage(page, 'I speak', speaking);
    }
    if (accent) {
        await page.getByRole('radio', { name: accent }).click();
    }
    for (let shown = 20; shown > goal; shown -= 5) {
        await button(page, 'Decrease daily goal').click();
    }
    await button(page, 'Start learning').click();
    await expect(page.getByTestId('streak')).toBeVisible();
}

export async function openSample(page) {
    await page.getByRole('button', { name: /, Sample,/ }).click();
    await expect(button(page, 'Play')).toBeEnabled();
}

export const lyricLine = (page, line) => page.getByTestId(`line-${line}`);

/** A line's words, each named like `sol, not rated`. */
export const lyricWords = (page, line) =>
    lyricLine(page, line).getByRole('button', { name: /, (not rated|rated \d|known)$/ });

export const wordSheet = (page) =>
    page
        .getByRole('dialog')
        .filter({ has: page.getByTestId('headword') })
        .last();

/** Rates a word of the open song, and returns its headword. `rating` is 1 to 4, or `Known`. */
export async function rateWord(page, line, word, rating) {
    await lyricWords(page, line).nth(word).click();
    const headword = await wordSheet(page).getByTestId('headword').textContent();
    await wordSheet(page)
        .getByRole('radio', { name: new RegExp(`^${rating}`) })
        .click();
    await expect(wordSheet(page)).toBeHidden();
    return headword;
}

/** The positions, in milliseconds, of the sounds that are playing. */
export const sounding = (page) => page.evaluate(() => window.sounding().map((audio) => audio.currentTime * 1000));

/** The package of the song that is open, as the device stores it. */
export function storedPackage(page, songId = new URL(page.url()).pathname.split('/').at(-1)) {
    return page.evaluate(async (path) => {
        const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await result(indexedDB.open('song-files'));
        const blob = await result(database.transaction('files').objectStore('files').get(path));
        return blob ? JSON.parse(await blob.text()) : null;
    }, `songs/${songId}/package.json`);
}
