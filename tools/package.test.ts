import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

const dependenciesOf = (folder) => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')).dependencies;

it('the installable package depends on exactly what its bundled workspaces do', () => {
    const needed = ['packages/core', 'packages/singer', 'apps/server'].flatMap((folder) =>
        Object.entries(dependenciesOf(folder)),
    );
    expect(dependenciesOf('.')).toEqual(Object.fromEntries(needed.filter(([name]) => !name.startsWith('@song/'))));
});
