// Sings each language's sample song into the app's assets. Run it after a change to that song or to the singer.
import { LANGUAGES, VARIANTS, type Variant } from '@song/core/language';
import { foldSample } from '@song/core/song/sample';
import { writeFile } from 'node:fs/promises';

import { createCatalogue } from '../apps/server/src/catalogue/catalogue';
import { readConfig } from '../apps/server/src/config';

const FOLDER = 'apps/mobile/assets/samples';
const catalogue = createCatalogue({ dataDir: readConfig(process.env).dataDir });

/** Returns the sample's entry in the index. */
async function buildSample(variant: Variant): Promise<string[]> {
    const listed = (await catalogue.list(variant)).find((song) => song.sample);
    if (!listed) {
        return [];
    }
    const packages = [];
    for (const native of LANGUAGES.filter((lang) => lang !== listed.lang)) {
        packages.push(await catalogue.package(listed.id, native));
    }
    await writeFile(`${FOLDER}/${variant}.lyrics`, JSON.stringify(foldSample(packages)));
    await writeFile(`${FOLDER}/${variant}-song.mp3`, await catalogue.track(listed.id, 'audio'));
    await writeFile(`${FOLDER}/${variant}-words.mp3`, await catalogue.track(listed.id, 'clips'));
    console.log(`${variant}: ${listed.title}`);
    const assets = `lyrics: require('./${variant}.lyrics'), audio: require('./${variant}-song.mp3'), clips: require('./${variant}-words.mp3')`;
    return [
        `    {\n        song: ${JSON.stringify(packages[0].song)},\n        assets: () => ({ ${assets} }),\n    },\n`,
    ];
}

const entries = [];
for (const variant of VARIANTS) {
    entries.push(...(await buildSample(variant)));
}
await writeFile(
    `${FOLDER}/index.ts`,
    `// Written by \`npm run samples\`.\nimport type { BundledSample } from '@/services/songs/samples';\n\nexport const SAMPLES: BundledSample[] = [\n${entries.join('')}];\n`,
);
await catalogue.close();
