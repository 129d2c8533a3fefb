import AxeBuilder from '@axe-core/playwright';
import { packageOf } from '@song/core/song/testing/song-package';

import { button, expect, lyricWords, openSample, rateWord, test, wordSheet } from './testing/learner';
import { seedLibrary } from './testing/seed-library';
import { recordOf, storeSongFiles } from './testing/store-song';

const IMPORTED = packageOf([[0, 'Sale el sol']]);
const EDITOR = `/edit/${IMPORTED.song.id}`;

const ROUTES = [
    '/',
    '/vocabulary',
    '/review',
    '/stats',
    '/settings',
    '/create',
    '/import',
    '/store',
    '/sign-in',
    '/licences',
    EDITOR,
    '/nowhere',
];

/** The button that opens a route's sheet. */
const OPENERS = {
    '/': 'More for Voy',
    '/vocabulary': 'Sort and filter',
    '/settings': /^I’m learning/,
    [EDITOR]: /^Sale el sol/,
};

async function expectSound(page, name) {
    await page.waitForLoadState('networkidle');
    await page.evaluate(() =>
        Promise.allSettled(
            document
                .getAnimations()
                .filter((each) => each.effect.getTiming().iterations === 1)
                .map((each) => each.finished),
        ),
    );
    // The app has no frames, so axe needs no second page to gather their results.
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    expect
        .soft(
            violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`)),
            name,
        )
        .toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
    test.describe(`in the ${colorScheme} theme`, () => {
        test.use({ colorScheme, viewport: { width: colorScheme === 'light' ? 390 : 320, height: 700 } });
        let errors;

        test.beforeEach(({ page }) => {
            errors = [];
            page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
        });
        test.afterEach(() => expect(errors).toEqual([]));

        test('every route opens with no console error and no axe violation', async ({ page }) => {
            test.slow();
            await page.goto('/');
            await button(page, 'Start learning').waitFor();
            await expectSound(page, 'onboarding');
            await seedLibrary(page, {
                words: 40,
                logs: 200,
                days: 20,
                songs: 1,
                records: { songs: [recordOf(IMPORTED)] },
            });
            await storeSongFiles(page, IMPORTED);
            for (const route of ROUTES) {
                await page.goto(route);
                await page.getByRole('heading', { level: 1 }).waitFor();
                await expectSound(page, route);
                if (route in OPENERS) {
                    await button(page, OPENERS[route]).click();
                    await page.getByRole('dialog').waitFor();
                    await expectSound(page, `the sheet of ${route}`);
                }
            }
        });

        test('so do the Player, its sheets and a round of Review', async ({ page }) => {
            await seedLibrary(page);
            await page.goto('/');
            await openSample(page);
            await rateWord(page, 0, 2, 1);
            await button(page, 'Next line').click();
            await expectSound(page, 'Player');
            await lyricWords(page, 0).nth(2).click();
            await expectSound(page, 'Word sheet');
            await button(wordSheet(page), 'Close').click();
            await button(page, 'Player options').click();
            await expectSound(page, 'Player options');

            await page.goto('/review');
            await button(page, 'Review 1 card').click();
            await expectSound(page, 'card');
            await page.keyboard.press('Space');
            await button(page, /^Good/).waitFor();
            await expectSound(page, 'answer');
            await button(page, /^Good/).click();
            await expectSound(page, 'summary');
        });
    });
}

test('a screen that throws shows a way back', async ({ page }) => {
    await seedLibrary(page);
    await page.goto('/');
    await page.getByTestId('streak').waitFor();
    await page.evaluate(() => {
        const { slice } = String.prototype;
        // eslint-disable-next-line no-extend-native -- a fault for the lyrics to run into
        String.prototype.slice = function (...range) {
            return this.startsWith('Aquí la') ? null.text : slice.apply(this, range);
        };
    });
    await page.getByRole('button', { name: /, Sample,/ }).click();
    await expect(page.getByText('This screen ran into a problem')).toBeVisible();
    await button(page, 'Back to Home').click();
    await expect(page.getByTestId('streak')).toBeVisible();
});
