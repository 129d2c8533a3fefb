import { packageOf } from '@song/core/song/testing/song-package';
import {
    button,
    expect,
    lyricLine,
    lyricWords,
    onboard,
    openSample,
    openTab,
    rateWord,
    sounding,
    storedPackage,
    test,
    wordSheet,
} from './testing/learner';
import { readLibrary, seedLibrary } from './testing/seed-library';
import { recordOf, storeFile, storeSongFiles } from './testing/store-song';

const WRAPPED = 'Caminamos lentamente, mirando estrellas lejanas sobre montañas azules';
const PACK = packageOf(
    [
        [2000, 'Voy sin mirar atrás'],
        [10_000, WRAPPED],
        [20_000, 'Sale el sol'],
        ...Array.from({ length: 9 }, (_, line) => [22_000 + line * 1500, 'Canta el mar']),
    ],
    { durationMs: 36_000 },
);

const currentLine = (page) => page.locator('[role=listitem][aria-current=true]');
const items = async (page) => [...(await readLibrary(page)).items.values()].filter((item) => item.deletedAt === null);
const centre = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
};

async function openTestSong(page, hertz = 440) {
    await seedLibrary(page, { records: { songs: [recordOf(PACK)] } });
    await storeSongFiles(page, PACK, hertz);
    await page.goto(`/player/${PACK.song.id}`);
    await lyricLine(page, 11).waitFor();
}

/** Plays on, and gives for each frame the audio's position and the highlighted line. */
function watchFrames(page, untilMs) {
    return page.evaluate(async (endMs) => {
        const frames = [];
        while ((frames.at(-1)?.ms ?? 0) < endMs) {
            const ms = await new Promise((resolve) =>
                requestAnimationFrame(() => resolve((window.sounding()[0]?.currentTime ?? 0) * 1000)),
            );
            const line = document
                .querySelector('[role=listitem][aria-current=true]')
                ?.dataset.testid.slice('line-'.length);
            frames.push({ ms, line: Number(line ?? -1), at: performance.now() });
        }
        return frames;
    }, untilMs);
}

/** Each line lights up between the frame before its start and the frame after, however slow frames are. */
function expectInSync(frames, lines) {
    for (const [line, { startMs }] of lines) {
        const first = frames.findIndex((frame) => frame.line === line);
        expect(frames[first - 1].line).toBe(line - 1);
        expect(frames[first].ms).toBeGreaterThan(startMs - 20);
        expect(frames[first - 2].ms).toBeLessThan(startMs);
    }
}

test('acceptance 2: with Follow on, the highlighted line changes at each line’s start', async ({ page }) => {
    await onboard(page);
    await openSample(page);
    const { lines } = await storedPackage(page);
    await expect(page.getByRole('switch', { name: 'Follow' })).toBeChecked();
    await button(page, 'Play').click();
    expectInSync(await watchFrames(page, lines[3].startMs + 300), [...lines.slice(0, 4).entries()]);
    await expect(currentLine(page)).toBeInViewport();
    await expect(currentLine(page).locator('[aria-current=true]')).toHaveCount(1);
    await page.getByRole('switch', { name: 'Follow' }).click();
    await expect(currentLine(page)).toHaveCount(0);
});

test('acceptance 3: rating a word 2 makes an item and a card, and the word appears in Vocabulary', async ({ page }) => {
    await onboard(page);
    await openSample(page);
    const headword = await rateWord(page, 0, 4, 2);
    const library = await readLibrary(page);
    expect(library.items.get(`es:${headword}`).status).toBe('2');
    expect(library.cards.get(`es:${headword}`).vocabId).toBe(`es:${headword}`);
    await expect(lyricWords(page, 0).nth(4)).toHaveAccessibleName(/rated 2/);
    await button(page, 'Back').click();
    await openTab(page, 'Vocabulary');
    await expect(page.getByText(headword, { exact: true })).toBeVisible();
});

test('acceptance 4: a long press across three words saves them as a phrase', async ({ page }) => {
    await onboard(page);
    await openSample(page);
    const { tokens } = await storedPackage(page);
    await lyricWords(page, 0).nth(1).hover();
    await page.mouse.down();
    await expect(button(page, 'Save phrase')).toBeVisible();
    await lyricWords(page, 0).nth(3).hover();
    await page.mouse.up();
    await button(page, 'Save phrase').click();
    const phraseText = tokens
        .slice(1, 4)
        .map((token) => token.surface)
        .join(' ');
    await expect.poll(() => items(page)).toMatchObject([{ phraseText, status: '1' }]);
});

test('acceptance 12: at 0.75× the song stretches and the highlight stays in sync', async ({ page }) => {
    await onboard(page);
    await openSample(page);
    const { lines } = await storedPackage(page);
    await button(page, 'Play from line 1').click();
    await page.getByRole('radio', { name: '0.75×' }).click();
    const frames = await watchFrames(page, lines[3].startMs + 300);
    expectInSync(frames, [...lines.entries()].slice(2, 4));
    // Stalls can only stretch it further.
    expect((frames.at(-1).ms - frames[10].ms) / (frames.at(-1).at - frames[10].at)).toBeLessThan(0.78);
    expect(await page.evaluate(() => window.sounding()[0].playbackRate)).toBe(0.75);
});

test('pitch is kept at 0.5×', async ({ page }) => {
    await openTestSong(page, 440);
    await page.getByRole('radio', { name: '0.5×' }).click();
    await button(page, 'Play').click();
    const { hertz, rate } = await page.evaluate(async () => {
        const [audio] = window.sounding();
        const context = new AudioContext();
        const analyser = new AnalyserNode(context, { fftSize: 16384, smoothingTimeConstant: 0 });
        context.createMediaElementSource(audio).connect(analyser).connect(context.destination);
        const from = audio.currentTime;
        while (audio.currentTime < from + 1) {
            await new Promise(requestAnimationFrame);
        }
        const levels = new Float32Array(analyser.frequencyBinCount);
        analyser.getFloatFrequencyData(levels);
        return {
            hertz: (levels.indexOf(Math.max(...levels)) * context.sampleRate) / analyser.fftSize,
            rate: audio.playbackRate,
        };
    });
    expect(rate).toBe(0.5);
    expect(Math.abs(hertz - 440)).toBeLessThan(8);
});

test.describe('by touch', () => {
    test.use({ hasTouch: true });

    async function touchDrag(page, from, to) {
        const client = await page.context().newCDPSession(page);
        const touch = (type, ...touchPoints) => client.send('Input.dispatchTouchEvent', { type, touchPoints });
        await touch('touchStart', from);
        await expect(page.getByTestId('phrase')).toBeVisible();
        for (const share of [0.3, 0.6, 1]) {
            await touch('touchMove', { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
        }
        await touch('touchEnd');
    }

    test('holding and dragging back while playing offers the phrase, stops scrolling and opens no sheet', async ({
        page,
    }) => {
        await openTestSong(page);
        await button(page, 'Play').tap();
        await touchDrag(page, await centre(lyricWords(page, 0).nth(3)), await centre(lyricWords(page, 0).nth(1)));
        await expect(page.getByTestId('phrase')).toHaveText('sin mirar atrás');
        await expect(wordSheet(page)).toBeHidden();
        await page.evaluate(() => (window.sounding()[0].currentTime = 30));
        await expect(currentLine(page)).toHaveText(/Canta/);
        await page.waitForTimeout(300);
        expect(await page.getByTestId('lyrics').evaluate((lyrics) => lyrics.scrollTop)).toBe(0);
    });

    test('a drag crosses a wrapped line and keeps its inner punctuation, and saving twice gives one item', async ({
        page,
    }) => {
        await openTestSong(page);
        const [from, to] = [await centre(lyricWords(page, 1).nth(1)), await centre(lyricWords(page, 1).nth(5))];
        expect(to.y).toBeGreaterThan(from.y);
        await touchDrag(page, from, to);
        await button(page, 'Save phrase').tap();
        await expect(page.getByTestId('phrase')).toBeHidden();
        await touchDrag(page, to, to);
        await lyricWords(page, 1).nth(1).tap();
        await button(page, 'Save phrase').tap();
        await button(page, 'Add meaning').tap();
        await expect(wordSheet(page).getByText('Whole line: Translation 2')).toBeVisible();
        expect(await items(page)).toMatchObject([{ phraseText: 'lentamente, mirando estrellas lejanas sobre' }]);
    });
});

test('only words that were played are added as Seen, and the place and speed are remembered', async ({ page }) => {
    await openTestSong(page);
    await button(page, 'Play from line 1').click();
    await expect.poll(async () => (await sounding(page))[0], { intervals: [50] }).toBeGreaterThan(4100);
    await button(page, 'Pause').click();
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('ArrowDown');
    await expect(currentLine(page)).toHaveText(/Sale/);
    await page.getByRole('radio', { name: '0.5×' }).click();
    await expect
        .poll(async () => (await readLibrary(page)).preferences)
        .toMatchObject({ speed: 0.5, resumeMs: { [PACK.song.id]: 20_000 } });
    expect((await items(page)).map(({ text, status }) => `${text} ${status}`).sort()).toEqual([
        'atrás seen',
        'mirar seen',
        'sin seen',
        'voy seen',
    ]);
    expect((await readLibrary(page)).cards.size).toBe(0);

    await page.reload();
    await expect(currentLine(page)).toHaveText(/Sale/);
    await expect(page.getByRole('radio', { name: '0.5×' })).toBeChecked();
});

test('a lookup pauses and resumes the song; keys rate; a rating shows on every form and can be undone', async ({
    page,
}) => {
    await openTestSong(page);
    await expect(button(page, 'Play')).toBeEnabled();
    await page.keyboard.press('Space');
    await lyricWords(page, 2).nth(1).click();
    await expect(wordSheet(page).getByTestId('meaning')).toHaveText('meaning of el');
    expect(await page.evaluate(() => window.audios[0].paused)).toBe(true);
    await page.keyboard.press('Escape');
    await expect(button(page, 'Pause')).toBeVisible();
    await page.keyboard.press('Space');
    await expect(button(page, 'Play')).toBeVisible();

    await lyricWords(page, 2).nth(1).click();
    await expect(wordSheet(page)).toBeVisible();
    await page.keyboard.press('k');
    await expect(button(page, 'el, known')).toHaveCount(10);
    await button(page, 'Undo').click();
    await expect(button(page, 'el, not rated')).toHaveCount(10);
});

test('a meaning can be edited, and is kept when the sheet is closed mid-edit', async ({ page }) => {
    await openTestSong(page);
    await lyricWords(page, 0).nth(2).click();
    await button(page, 'Edit meaning').click();
    await page.getByLabel('Your meaning').fill('<b>to look</b> 4 k');
    await page.keyboard.press('Escape');
    await expect(wordSheet(page)).toBeHidden();
    await lyricWords(page, 0).nth(2).click();
    await expect(wordSheet(page).getByTestId('meaning')).toHaveText('<b>to look</b> 4 k');
});

test('Follow yields to scrolling, and a button brings it back', async ({ page }) => {
    await openTestSong(page);
    await button(page, 'Play from line 1').click();
    await page.mouse.wheel(0, 700);
    await expect(lyricLine(page, 0)).not.toBeInViewport();
    await page.evaluate(() => (window.sounding()[0].currentTime = 10));
    await expect(currentLine(page)).toHaveText(/Caminamos/);
    await expect(currentLine(page)).not.toBeInViewport();
    await button(page, 'Back to current line').click();
    await expect(currentLine(page)).toBeInViewport();
});

test('the scrubber seeks, and translations can be hidden or revealed line by line', async ({ page }) => {
    await openTestSong(page);
    await expect(button(page, 'Play')).toBeEnabled();
    const { x, y, width, height } = await page
        .getByRole('group', { name: 'Position in the song' })
        .first()
        .boundingBox();
    await page.mouse.click(x + width / 2, y + height / 2);
    await expect(page.getByTestId('elapsed')).toHaveText('0:18');
    await expect(currentLine(page)).toHaveText(/Caminamos/);

    await button(page, 'Player options').click();
    await page.getByRole('radio', { name: 'Hidden' }).click();
    await expect(page.getByTestId('lyrics').getByText(/Translation \d/)).toHaveCount(0);
    await page.getByRole('radio', { name: 'Line by line' }).click();
    await page.keyboard.press('Escape');
    await button(lyricLine(page, 1), 'Show translation').click();
    await expect(page.getByTestId('lyrics').getByText(/Translation \d/)).toHaveText(['Translation 2']);
});

test('the song’s end lists the new words, which can be rated, marked Known together, and reviewed', async ({
    page,
}) => {
    await openTestSong(page);
    await button(page, 'Play from line 12').click();
    await expect(page.getByText('3 new words heard')).toBeVisible();
    await page.getByRole('group', { name: 'Rate mar' }).getByRole('radio', { name: /^1/ }).click();
    await expect(button(page, 'Review 1')).toBeVisible();
    const statuses = async () => Object.fromEntries((await items(page)).map(({ text, status }) => [text, status]));
    await button(page, 'Know the rest').click();
    await expect.poll(statuses).toEqual({ canta: 'known', el: 'known', mar: '1' });
    await button(page, 'Undo').click();
    await expect.poll(statuses).toEqual({ canta: 'seen', el: 'seen', mar: '1' });
    await button(page, 'Review 1').click();
    await expect(page.getByRole('tab', { name: /Review/ })).toHaveAttribute('aria-selected', 'true');
});

test('audio that won’t load gives a message, and Retry fetches it again', async ({ page }) => {
    await onboard(page);
    await openSample(page);
    await storeFile(page, `songs/${(await storedPackage(page)).song.id}/audio.mp3`, `new Blob(['not audio'])`);
    await page.reload();
    await expect(page.getByText('This song’s audio won’t load.')).toBeVisible();
    await button(page, 'Retry').click();
    await expect(button(page, 'Play')).toBeEnabled();
});

test('the Word sheet gives a Turkish verb’s stem under its headword', async ({ page }) => {
    await onboard(page, { learning: 'Turkish' });
    await openSample(page);
    await button(lyricLine(page, 0), /^uyuyor,/).click();
    await expect(wordSheet(page).getByTestId('headword')).toHaveText('uyumak');
    await expect(wordSheet(page).getByText('Stem: uyu-')).toBeVisible();
});
