// Draws the app's icons, and cuts its fonts down to the scripts of the 20 languages. The results are committed.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { launchBrowser } from './browser';

const require = createRequire(import.meta.url);
const subsetFont: (
    font: Buffer,
    text: string,
    options: { targetFormat: string },
) => Promise<Buffer> = require('subset-font');

const ASSETS = 'apps/mobile/assets';
const FONTS = {
    'NotoSerif-Regular.ttf': '400Regular/NotoSerif_400Regular.ttf',
    'NotoSerif-SemiBold.ttf': '600SemiBold/NotoSerif_600SemiBold.ttf',
};
/** Latin and its extensions, apostrophes and accents, Greek, Cyrillic, punctuation. */
const RANGES = [
    [0x20, 0x17f],
    [0x218, 0x21b],
    [0x2bc, 0x2bc],
    [0x300, 0x308],
    [0x370, 0x3ce],
    [0x400, 0x45f],
    [0x490, 0x491],
    [0x2010, 0x203a],
    [0x20ac, 0x20ac],
];

/** A note whose flag is two lines of lyrics, inside Android's safe circle. */
const MARK = `<g fill="#fff">
    <ellipse cx="40" cy="62" rx="10" ry="8" transform="rotate(-20 40 62)"/>
    <rect x="44.8" y="30" width="5" height="31" rx="2.5"/>
    <rect x="44.8" y="30" width="26" height="6" rx="3"/>
    <rect x="53.5" y="41" width="13" height="6" rx="3" opacity=".7"/>
</g>`;
const PICTURES = {
    'icon.png': {
        size: 1024,
        svg: `<svg viewBox="16 16 68 68"><rect width="100" height="100" fill="#1572cc"/>${MARK}</svg>`,
    },
    'mark.png': { size: 1024, svg: `<svg viewBox="0 0 100 100">${MARK}</svg>` },
};

const characters = RANGES.map(([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i)),
).join('');
for (const [name, source] of Object.entries(FONTS)) {
    const font = await readFile(require.resolve(`@expo-google-fonts/noto-serif/${source}`));
    await writeFile(`${ASSETS}/fonts/${name}`, await subsetFont(font, characters, { targetFormat: 'truetype' }));
}

const browser = await launchBrowser();
for (const [name, { size, svg }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `${ASSETS}/${name}`, omitBackground: true });
}
await browser.close();
