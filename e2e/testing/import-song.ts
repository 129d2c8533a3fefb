import { openTab } from './learner';

/** `file` is a path, or a name with a buffer. */
export async function chooseFile(page, row, file) {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: row }).click(),
    ]);
    await chooser.setFiles(typeof file === 'string' ? file : { mimeType: 'application/octet-stream', ...file });
}

/** Starts a round of one card, and turns it over. */
export async function revealOnlyCard(page) {
    await openTab(page, 'Review');
    await page.getByRole('button', { name: 'Review 1 card' }).click();
    await page.getByRole('button', { name: 'Show answer' }).click();
}
