import { LANGUAGES, VARIANTS } from '@song/core/language';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { CONTENT_FOLDER, songSlugs } from '../../apps/server/src/lexicon/content';
import { checkContent } from './check';
import { songScores } from './levels';

it('has 126 songs, and no gap in them or in the written lexicon', () => {
    expect(songSlugs().length * VARIANTS.length).toBeGreaterThanOrEqual(126);
    expect(checkContent(LANGUAGES)).toEqual([]);
});

it.each(VARIANTS)('scores the %s songs higher at each level', (variant) => {
    const songs = songScores(variant);
    const means = ['A1', 'A2', 'B1', 'B2'].map((level) => {
        const scores = songs.filter((song) => song.level === level).map(({ score }) => score);
        return scores.reduce((sum, score) => sum + score, 0) / scores.length;
    });
    means.slice(1).forEach((mean, index) => expect(mean).toBeGreaterThan(means[index]));
});

it('names the song, line and word of a gap', () => {
    const folder = mkdtempSync(join(tmpdir(), 'song-content-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    cpSync(CONTENT_FOLDER, folder, { recursive: true, filter: (path) => !path.endsWith('packs') });
    const song = `songs/${songSlugs()[0]}/ru.txt`;
    const rows = readFileSync(join(folder, song), 'utf8').split('\n');
    const line = rows.indexOf('[verse]') + 2;
    rows[line - 1] += ' бегемот';
    writeFileSync(join(folder, song), rows.join('\n'));
    rmSync(join(folder, 'bank/ru.txt'));
    expect(checkContent(['ru'], folder)).toEqual([
        `${song}:${line}: "бегемот" has no gloss`,
        `${song}:${line}: "бегемот" needs a stress mark`,
        'bank/ru.txt: is missing',
    ]);
});
