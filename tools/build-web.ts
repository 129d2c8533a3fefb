// Exports the web app to WEB_DIR, unless the export there is newer than all of its sources.
import { execFileSync } from 'node:child_process';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { readConfig } from '../apps/server/src/config';
import { finishExport } from './web/finish-export';

const APP = 'apps/mobile';
const FOLDERS = [`${APP}/src`, `${APP}/assets`, `${APP}/public`, 'packages/core/src', 'tools/web'];
const FILES = [`${APP}/app.config.js`, `${APP}/metro.config.js`, 'package-lock.json'];

const changedAt = (path: string) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const under = (folder: string) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name));

const { webDir } = readConfig(process.env);
const page = join(webDir, 'index.html');
const sources = [...FILES, ...FOLDERS.flatMap(under)].filter((path) => !/\.test\.tsx?$/.test(path));

if (sources.some((path) => changedAt(path) > changedAt(page))) {
    console.log('Building the web app…');
    const startedAt = new Date();
    const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
    execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', webDir], {
        cwd: APP,
        stdio: ['ignore', 'ignore', 'inherit'],
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    });
    finishExport(webDir);
    // A source saved during the build makes the next one run.
    utimesSync(page, startedAt, startedAt);
}
