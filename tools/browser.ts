// Finds Chrome or Chromium for the browser tests, benchmarks and pictures, or installs Playwright's own.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type LaunchOptions } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function browserPath(): string {
    const onPath = (process.env.PATH ?? '')
        .split(delimiter)
        .flatMap((folder) => NAMES.map((name) => join(folder, name)));
    const found = process.env.CHROME_PATH ?? [...onPath, ...USUAL_PLACES, chromium.executablePath()].find(existsSync);
    if (found) {
        return found;
    }
    try {
        execFileSync('npx', ['playwright', 'install', 'chromium'], { stdio: 'inherit' });
    } catch {
        throw new Error(
            'No Chrome or Chromium was found, and none could be installed. Install one, or set CHROME_PATH.',
        );
    }
    return chromium.executablePath();
}

export function launchOptions(): LaunchOptions {
    return { executablePath: browserPath(), args: ['--disable-quic', '--disable-gpu'] };
}

export function launchBrowser() {
    return chromium.launch(launchOptions());
}
