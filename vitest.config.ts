import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here, in Node. `*.test.tsx` renders the phone app under jest-expo.
export default defineConfig({
    resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
    test: {
        include: ['{apps,packages}/*/src/**/*.test.ts', 'tools/**/*.test.ts'],
        setupFiles: ['tools/testing/seed.ts'],
        testTimeout: 60_000,
        hookTimeout: 120_000,
    },
});
