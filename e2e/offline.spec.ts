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
} from './testing/learner';

test.use({ serviceWorkers: 'allow' });

test('once loaded, the web app opens offline, plays the sample and keeps a rating', async ({ page, context }) => {
    await onboard(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect.poll(() => storedPackage(page, 'your-morning-my-night-es')).not.toBeNull();
    // Unlike `setOffline`, a route also cuts the service worker's own requests.
    await context.route('**/*', (route) => route.abort());
    await context.setOffline(true);

    await page.reload();
    await expect(page.getByTestId('song-row')).toHaveCount(6);
    await openSample(page);
    await button(page, 'Play').click();
    await expect.poll(async () => (await sounding(page))[0]).toBeGreaterThan(300);
    const headword = await rateWord(page, 0, 4, 1);

    await page.goto('/');
    await openTab(page, 'Vocabulary');
    await expect(page.getByText(headword, { exact: true })).toBeVisible();
});
