// Accounts for browser tests, through the test server's controls and the real Sign-in screen.
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { button, expect } from './learner';

/** Fills in the Sign-in screen that is showing, and returns the new account's address. */
export async function completeSignIn(page: Page, balance: number): Promise<string> {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    await page.request.post('/testing/balance', { data: { email, balance } });
    await page.getByLabel('Email').fill(email);
    await button(page, 'Send code').click();
    await expect(page.getByText('The code is printed in the terminal')).toBeVisible();
    const { code } = await (await page.request.get('/testing/code', { params: { email } })).json();
    await page.getByRole('textbox', { name: 'Code' }).fill(code);
    await page.getByRole('textbox', { name: 'Code' }).press('Enter');
    await expect(page).not.toHaveURL(/sign-in/);
    return email;
}

/** Calls the API as the learner who is signed in on the page. */
export async function callAsLearner(page: Page, method: string, path: string) {
    const { token } = JSON.parse(await page.evaluate<string>('localStorage.session'));
    return page.request.fetch(path, { method, headers: { authorization: `Bearer ${token}` } });
}
