import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';

const lookUp = (input) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'tools/lexicon/lookup.ts', '--lang', 'es', '--native', 'en'], {
        input,
        encoding: 'utf8',
    });

it('prints one array for each line, whatever ends it', () => {
    const { status, stdout } = lookUp('Canciones\r\n\nvoy');
    const lines = stdout.trim().split('\n');
    expect(status).toBe(0);
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
        [{ surface: 'Canciones', lemma: 'canción', pos: 'NOUN', rank: expect.any(Number), meaning: 'song' }],
        [],
        [{ surface: 'voy', lemma: 'ir' }],
    ]);
});

it('refuses a line of over 100 KB', () => {
    const { status, stdout, stderr } = lookUp('sol '.repeat(25_001));
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain('longer than 100 KB');
});
