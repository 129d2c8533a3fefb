import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { chooseFile, revealOnlyCard } from './testing/import-song';
import {
    button,
    expect,
    lyricLine,
    lyricWords,
    rateWord,
    sounding,
    storedPackage,
    test,
    wordSheet,
} from './testing/learner';
import { readLibrary, seedLibrary } from './testing/seed-library';

const AUDIO = { name: 'Mi_canción.mp3', buffer: readFileSync('apps/mobile/assets/samples/es-song.mp3') };
const LRC = {
    name: 'song.lrc',
    buffer: Buffer.from(
        '\ufeff[00:02.00]<00:02.00>Sale <00:03.00>el <00:03.50>sol <00:05.00>\r\n[00:20.00]<00:20.00>Cantan <00:21.00>las <00:21.50>olas <00:23.00>\r\n',
    ),
};
const LOOKED_UP = { timeout: 60_000 };

/** A model of a few bytes, and in the worker's place a stand-in that hears fixed words. Null makes it run for ever. */
async function standIn(page, text, served = 'model') {
    const segments = text?.split(/(?= )/).map((word, at) => ({ text: word, t0: 4000 + at * 500, t1: 4500 + at * 500 }));
    const answer = text === null ? '' : `postMessage(${JSON.stringify({ transcript: { result: text, segments } })});`;
    await page.route('**/speech-model', (route) =>
        route.fulfill({ json: { bytes: 82e6, sha256: createHash('sha256').update('model').digest('hex') } }),
    );
    await page.route('**/speech-model/file', (route) => route.fulfill({ body: served }));
    await page.route('**/transcriber.js', async (route) =>
        route.fulfill({
            response: await route.fetch(),
            body: `onmessage = () => { postMessage({ percent: 40 }); ${answer} };`,
        }),
    );
}

async function expectNoSongs(page) {
    expect((await readLibrary(page)).songs.size).toBe(0);
    await page.goto('/');
    await expect(page.getByText('Create or import your first song')).toBeVisible();
}

function silence(seconds) {
    const numbers = (...values) => Buffer.from(Uint32Array.from(values).buffer);
    const samples = Buffer.alloc(seconds * 8000, 128);
    return Buffer.concat([
        Buffer.from('RIFF'),
        numbers(36 + samples.length),
        Buffer.from('WAVEfmt '),
        numbers(16, 0x10001, 8000, 8000, 0x80001),
        Buffer.from('data'),
        numbers(samples.length),
        samples,
    ]);
}

test.beforeEach(async ({ page }) => {
    await seedLibrary(page);
    await page.goto('/import');
});

test('audio with an .lrc file can be looked up, reviewed and corrected, and its card outlives it', async ({ page }) => {
    await chooseFile(page, 'Audio file', AUDIO);
    await expect(page.getByText(/Mi canción · \d:\d\d/)).toBeVisible();
    await chooseFile(page, 'Lyric file', LRC);
    await button(page, 'Import').click();
    await page.getByRole('button', { name: /^Mi canción, [ABC]/ }).click(LOOKED_UP);
    await expect(lyricLine(page, 1)).toHaveText(/Word by word: sing/);
    await lyricWords(page, 1).nth(2).click();
    await expect(wordSheet(page).getByTestId('meaning')).toHaveText(/wave/);
    await page.keyboard.press('Escape');
    await rateWord(page, 1, 2, 1);
    const { song } = await storedPackage(page);
    await button(page, 'Back').click();

    await button(page, 'More for Mi canción').click();
    await page.getByRole('button', { name: 'Edit lyrics' }).click();
    await page.getByRole('button', { name: /^Cantan/ }).click();
    await page.getByLabel('Lyrics', { exact: true }).fill('Cantan mis olas');
    await page.getByLabel('Translation').fill('My waves sing');
    await button(page, 'Save').click();
    await page.getByRole('button', { name: /^Sale/ }).click();
    await button(page, 'Delete line').click();
    await expect(page.getByText('Line deleted')).toBeVisible();
    const { lines, tokens } = await storedPackage(page, song.id);
    expect([lines.map((line) => line.translation), tokens.map((token) => token.startMs)]).toEqual([
        ['My waves sing'],
        [20_000, 21_000, 21_500],
    ]);

    await page.goto('/');
    await revealOnlyCard(page);
    await expect.poll(async () => (await sounding(page))[0], { intervals: [50] }).toBeGreaterThan(19_800);

    await page.goto('/');
    await button(page, 'More for Mi canción').click();
    await page.getByRole('button', { name: 'Delete song' }).click();
    await page.getByRole('dialog', { name: 'Delete this song?' }).getByRole('button', { name: 'Delete song' }).click();
    await expect(page.getByText('Create or import your first song')).toBeVisible();
    await revealOnlyCard(page);
    await expect(page.getByText(/wave/).first()).toBeVisible();
    await expect.poll(async () => (await sounding(page))[0], { intervals: [30] }).toBeLessThan(3000);
});

test('a transcription states the model’s size, sends no audio, and gives timed lines', async ({ page }) => {
    const sent = [];
    page.on('request', (request) => request.method() !== 'GET' && sent.push(request.url()));
    await standIn(page, ' Sale el sol. Cantan las olas del mar azul.');
    await chooseFile(page, 'Audio file', AUDIO);
    await expect(page.getByText('downloads a speech model of 82 MB')).toBeVisible();
    await button(page, 'Transcribe').click();
    await page.getByRole('button', { name: /^Mi canción, [ABC]/ }).click(LOOKED_UP);
    await button(page, 'Play from line 2').click();
    await expect(lyricLine(page, 1)).toHaveAttribute('aria-current', 'true');
    expect([(await storedPackage(page)).lines.map((line) => line.startMs), sent]).toEqual([[4000, 5500], []]);
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
});

test('a damaged model, an instrumental, Cancel and closing the app each leave no song', async ({ page }) => {
    await standIn(page, '', 'damaged');
    await chooseFile(page, 'Audio file', AUDIO);
    await button(page, 'Transcribe').click();
    await expect(page.getByText('The speech model arrived damaged.').last()).toBeVisible(LOOKED_UP);

    await standIn(page, ' [Música] Subtítulos por la comunidad de Amara.org');
    await button(page, 'Transcribe').click();
    await expect(page.getByText('No lyrics found').last()).toBeVisible();

    await standIn(page, null);
    await button(page, 'Transcribe').click();
    await expect(page.getByText('Transcribing on this device · 40%').last()).toBeVisible();
    await button(page, 'Cancel').click();
    await expect.poll(() => page.workers()).toEqual([]);
    await button(page, 'Transcribe').click();
    await button(page, 'Cancel').waitFor();
    await expectNoSongs(page);
});

test('a file that can’t be imported is refused with its cause', async ({ page }) => {
    for (const [name, buffer, cause] of [
        ['notes.mp3', Buffer.from('These are only words.'.repeat(99)), 'is not MP3, M4A, WAV, FLAC or Ogg audio'],
        ['long.wav', silence(602), 'is longer than 10 minutes'],
        ['bought.m4p', AUDIO.buffer, 'is copy-protected'],
        ['cut.wav', silence(5).subarray(0, 44), 'is damaged'],
    ]) {
        await chooseFile(page, 'Audio file', { name, buffer });
        await expect(page.getByRole('alert')).toHaveText(new RegExp(`“${name}”.*${cause}`));
    }
    await chooseFile(page, 'Audio file', { name: 'short.wav', buffer: silence(30) });
    await expect(page.getByText('short · 0:30')).toBeVisible();
    await chooseFile(page, 'Lyric file', { name: 'huge.lrc', buffer: Buffer.alloc(30e6, '[00:01]la\n') });
    await button(page, 'Import').click();
    await expect(page.getByRole('alert')).toHaveText(/“huge.lrc” is larger than 200 KB/);
    await expectNoSongs(page);
});
