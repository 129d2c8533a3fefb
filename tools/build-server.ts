// Bundles the server for the installable package, which holds no workspaces and no TypeScript loader.
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

const { dependencies }: { dependencies: Record<string, string> } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
    entryPoints: { main: 'apps/server/src/main.ts', 'worker-entry': 'apps/server/src/worker-tasks.ts' },
    outdir: 'apps/server/dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
    logLevel: 'warning',
});
