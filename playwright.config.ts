// The browser tests: the production web export, against the real server.
import { defineConfig } from '@playwright/test';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { launchOptions } from './tools/browser';

const port = process.env.E2E_PORT ?? '4310';
// The workers read this file again, and inherit the folder's name.
const dataDir = (process.env.E2E_DATA_DIR ??= join(tmpdir(), `song-e2e-${process.pid}`));

export default defineConfig({
    testDir: 'e2e',
    outputDir: `test-results/${port}`,
    fullyParallel: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    globalTeardown: './e2e/testing/remove-data.ts',
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        viewport: { width: 390, height: 844 },
        launchOptions: launchOptions(),
        screenshot: 'only-on-failure',
        serviceWorkers: 'block',
    },
    webServer: {
        command: 'npx tsx apps/server/src/testing/serve.ts',
        url: `http://127.0.0.1:${port}/songs?lang=es`,
        env: { PORT: port, DATA_DIR: dataDir, RENDER_AHEAD: '0' },
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
});
