// Reads the written content that the lexicon is built from.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Language } from '@song/core/language';
import { parseSenses, type SenseTable, senseTable } from '@song/core/lexicon/senses';

import { paths } from '../paths';

export const CONTENT_FOLDER = paths.content;

/** Takes a path inside the content folder. A missing file reads as empty. */
export function readContent(path: string, folder = CONTENT_FOLDER): string {
    const file = join(folder, path);
    return existsSync(file) ? readFileSync(file, 'utf8') : '';
}

export function senseFiles(folder = CONTENT_FOLDER): string[] {
    return readdirSync(join(folder, 'lexicon/senses'))
        .filter((name) => name.endsWith('.txt'))
        .sort()
        .map((name) => `lexicon/senses/${name}`);
}

export function coreFile(lang: Language): string {
    return `lexicon/core/${lang}.txt`;
}

export function meaningsFile(lang: Language): string {
    return `lexicon/meanings/${lang}.txt`;
}

export function expressionsFile(lang: Language): string {
    return `lexicon/expressions/${lang}.txt`;
}

export function songSlugs(folder = CONTENT_FOLDER): string[] {
    return readdirSync(join(folder, 'songs'), { withFileTypes: true })
        .filter((entry) => entry.isDirectory())
        .map((entry) => entry.name)
        .sort();
}

export function loadSenses(folder = CONTENT_FOLDER): SenseTable {
    return senseTable(senseFiles(folder).flatMap((file) => parseSenses(readContent(file, folder)).senses));
}
