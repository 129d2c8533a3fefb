import { ACCENT_NAMES, LANGUAGE_NAMES, splitVariant, VARIANTS } from '@song/core/language';
import { packageOf } from '@song/core/song/testing/song-package';

import {
    button,
    expect,
    lyricWords,
    onboard,
    openSample,
    openTab,
    pickLanguage,
    rateWord,
    sounding,
    storedPackage,
    test,
    wordSheet,
} from './testing/learner';
import { seedLibrary } from './testing/seed-library';
import { recordOf } from './testing/store-song';

const starterRows = (page) => page.getByTestId('starter-songs').getByTestId('song-row');
const undownloaded = (page) => page.getByRole('button', { name: /not downloaded/ }).first();
function profileOf(variant) {
    const { lang, accent } = splitVariant(variant);
    const nativeLang = lang === 'fi' ? 'tr' : 'fi';
    return {
        id: 'profile',
        targetLang: lang,
        nativeLang,
        accent,
        dailyGoal: 20,
        reminderTime: null,
        updatedAt: 1,
        deletedAt: null,
    };
}
/** The server may have to sing the song first. */
const SUNG = { timeout: 90_000 };

test('acceptance 1: a fresh install onboarded in Spanish shows the sample, no songs of mine and a streak of 0', async ({
    page,
}) => {
    await onboard(page);
    await expect(page.getByRole('button', { name: /, Sample,/ })).toBeVisible();
    await expect(page.getByTestId('my-songs')).toHaveText(/Create or import your first song/);
    await expect(page.getByTestId('my-songs').getByTestId('song-row')).toHaveCount(0);
    await expect(page.getByTestId('streak')).toHaveText('0');
    await expect(page.getByText('0 of 20 cards today')).toBeVisible();
    await expect(starterRows(page)).toHaveCount(6);
});

test('acceptance 8: offline, a song that is not downloaded asks for a connection', async ({ page, context }) => {
    await onboard(page);
    await undownloaded(page).waitFor();
    await context.setOffline(true);
    await undownloaded(page).click();
    await expect(page.getByText('Connect to download this song')).toBeVisible();
    await button(page, 'Back').click();
    await expect(starterRows(page)).toHaveCount(6);
});

test('a download cut at any step leaves nothing, and a whole one plays offline until it is removed', async ({
    page,
    context,
}) => {
    await onboard(page);
    await page.route('**/songs/*/package*', (route) => route.abort());
    await undownloaded(page).click();
    for (const step of ['audio', 'clips', null]) {
        await expect(page.getByText('Connect to download this song')).toBeVisible(SUNG);
        expect(await storedPackage(page)).toBeNull();
        await page.unrouteAll();
        await page.route(`**/songs/*/${step}*`, (route) => route.abort());
        const cut = step && page.waitForEvent('requestfailed', SUNG);
        await button(page, 'Retry').click();
        await cut;
    }
    await expect(button(page, 'Play')).toBeEnabled(SUNG);
    const { title } = (await storedPackage(page)).song;
    await button(page, 'Back').click();

    await context.setOffline(true);
    await page.getByRole('button', { name: `${title}, A` }).click();
    await button(page, 'Play').click();
    await expect.poll(async () => (await sounding(page))[0]).toBeGreaterThan(300);
    await button(page, 'Back').click();

    await button(page, `More for ${title}`).click();
    await page.getByRole('button', { name: 'Remove download' }).click();
    await expect(page.getByRole('button', { name: new RegExp(`${title}.*not downloaded`) })).toBeVisible();
});

test('a download onto full storage says so and leaves nothing', async ({ page }) => {
    await onboard(page);
    await page.evaluate(() => {
        const put = IDBObjectStore.prototype.put;
        IDBObjectStore.prototype.put = function (value, key) {
            if (String(key).endsWith('clips.mp3')) {
                throw new DOMException('Full', 'QuotaExceededError');
            }
            return put.call(this, value, key);
        };
    });
    await undownloaded(page).click();
    await expect(page.getByText(/Free some storage/)).toBeVisible(SUNG);
    expect(await storedPackage(page)).toBeNull();
});

test('only a song with something to manage has a menu, and an import with no audio says so', async ({ page }) => {
    const imported = packageOf([[0, 'Sale el sol']]);
    await seedLibrary(page, { records: { songs: [recordOf(imported)] } });
    await page.goto('/');
    await expect(starterRows(page)).toHaveCount(6);
    await expect(page.getByTestId('my-songs')).toContainText('No audio');
    await button(page, /^More for/).click();
    await button(page, /^Import it again/).click();
    await expect(page).toHaveURL(/import/);
});

test('the sample plays with no API', async ({ page }) => {
    await page.route(/\/(songs|speech|lexicons?)\b/, (route) => route.abort());
    await onboard(page);
    await expect(page.getByText('Connect to see more songs.')).toBeVisible();
    await openSample(page);
    await lyricWords(page, 0).nth(2).click();
    await expect.poll(() => sounding(page), { intervals: [30] }).toHaveLength(1);
});

test('filters narrow the songs, and say when none match', async ({ page }) => {
    await onboard(page);
    await page.getByRole('checkbox', { name: 'A2' }).click();
    await expect(starterRows(page)).toHaveCount(2);
    await page.getByRole('checkbox', { name: 'Folk' }).click();
    await expect(starterRows(page)).toHaveCount(1);
    await page.getByRole('checkbox', { name: 'C2' }).click();
    await expect(page.getByText('No starter songs match this filter')).toBeVisible();
    await button(page, 'Clear filter').click();
    await expect(starterRows(page)).toHaveCount(6);
});

test('the accent picks the Portuguese songs, and a new native language retranslates a stored song', async ({
    page,
}) => {
    await onboard(page, { learning: 'Portuguese', accent: ACCENT_NAMES['pt-PT'] });
    await openSample(page);
    const english = await storedPackage(page);
    expect(english.song.accent).toBe('pt-PT');
    await rateWord(page, 0, 2, 'Known');
    await button(page, 'Back').click();
    await expect(page.getByRole('button', { name: /, Sample, [1-9]\d*% known/ })).toBeVisible();

    await openTab(page, 'Settings');
    await pickLanguage(page, 'I speak', 'Greek');
    await openTab(page, 'Home');
    await openSample(page);
    await expect(page.getByTestId('line-0')).toHaveText(/[α-ω]{3}/);
});

for (const variant of VARIANTS) {
    test(`a song opens and a word is looked up in ${variant}`, async ({ page }) => {
        const { lang, accent } = splitVariant(variant);
        await seedLibrary(page, { records: { profile: [profileOf(variant)] } });
        await page.goto('/');
        await expect(page.getByText(`Starter songs in ${LANGUAGE_NAMES[lang].english}`)).toBeVisible();
        await openSample(page);
        const { song, native, tokens, lemmas } = await storedPackage(page);
        expect([song.lang, song.accent, native]).toEqual([lang, accent, profileOf(variant).nativeLang]);
        await lyricWords(page, 0).nth(1).click();
        await expect(wordSheet(page).getByTestId('headword')).toHaveText(
            lemmas.find(({ id }) => id === tokens[1].lemmaId).text,
        );
        await expect(wordSheet(page).getByTestId('meaning')).toHaveText(tokens[1].meaning);
    });
}
