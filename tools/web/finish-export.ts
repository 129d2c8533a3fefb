// What Expo's web export still needs: a quick start, files compressed ahead, and a service worker.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';

import { splitBundle } from './split-bundle';

const SCRIPTS = 4;
const ENTRY_TAG = /<script src="([^"]+\/entry-)(\w+\.js)" defer><\/script>/;
const COMPRESSIBLE = /\.(js|css|ttf|lyrics)$/;
/** Songs are left out: the app stores the ones that it needs. */
const KEPT_OFFLINE = /^\/(index\.html|favicon\.ico|_expo\/.*\.(js|css)|assets\/.*\.(ttf|png))$/;

function splitEntry(folder: string): void {
    const pagePath = join(folder, 'index.html');
    const page = readFileSync(pagePath, 'utf8').replace(ENTRY_TAG, (_tag, prefix: string, rest: string) => {
        const bundlePath = join(folder, prefix + rest);
        const scripts = splitBundle(readFileSync(bundlePath, 'utf8'), SCRIPTS);
        rmSync(bundlePath);
        const tags = scripts.map((script) => {
            const path = `${prefix}${createHash('md5').update(script).digest('hex')}.js`;
            writeFileSync(join(folder, path), script);
            return `<script src="${path}" defer></script>`;
        });
        return tags.join('');
    });
    writeFileSync(pagePath, page);
}

export function finishExport(folder: string): void {
    splitEntry(folder);
    const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(
        (name) => `/${name.replaceAll(sep, '/')}`,
    );
    const read = (path: string) => readFileSync(join(folder, path));

    for (const path of paths.filter((name) => COMPRESSIBLE.test(name))) {
        const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
        writeFileSync(join(folder, `${path}.br`), brotliCompressSync(read(path), { params }));
    }

    const kept = JSON.stringify(paths.filter((path) => KEPT_OFFLINE.test(path)));
    const build = createHash('sha256').update(kept).update(read('/index.html')).digest('hex').slice(0, 16);
    const worker = readFileSync(new URL('service-worker.js', import.meta.url), 'utf8');
    writeFileSync(join(folder, 'offline.js'), `const BUILD = '${build}';\nconst FILES = ${kept};\n${worker}`);
}
