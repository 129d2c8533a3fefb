// Lints all code, tests too, and keeps the borders between core, the two apps and the singer.
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

function border(files, patterns, ignores = []) {
    return { files, ignores: [...TESTS, ...ignores], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NO_SERVER = {
    regex: '^(@song/(server|singer)|node:)|/server/src/',
    message: 'The app runs on a phone, without the server’s code.',
};

export default defineConfig(
    globalIgnores([
        '**/dist',
        '**/.expo',
        '.data',
        '.cache',
        'test-results',
        'apps/mobile/{ios,android}',
        'apps/mobile/assets',
    ]),
    expo,
    {
        settings: {
            'import/resolver': {
                typescript: { project: ['tsconfig.json', 'apps/mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
            },
        },
        linterOptions: { reportUnusedDisableDirectives: 'error' },
        rules: {
            curly: 'error',
            // The compiler checks these, and far faster.
            'import/namespace': 'off',
            'import/no-unresolved': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        plugins: { typed: typescript.plugin },
        rules: { 'typed/no-explicit-any': 'error' },
    },
    {
        ignores: ['apps/mobile/src/**'],
        rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
    },
    { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
    { files: ['apps/mobile/jest.*.js'], languageOptions: { globals: globals.jest } },
    border(
        ['packages/core/**'],
        [
            {
                regex: '^(node:|react|expo|@song/(server|singer|mobile))|/apps/',
                message: 'Core holds rules only: no React, Node or I/O.',
            },
        ],
    ),
    {
        files: ['packages/core/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-globals': ['error', 'fetch', 'process', 'window', 'performance', 'setTimeout'],
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
                    message: 'Core takes the time as an argument.',
                },
            ],
        },
    },
    border(
        ['apps/server/**', 'packages/singer/**'],
        [{ regex: '^(@/|@song/mobile|react|expo)|/mobile/src/', message: 'The server never imports the app.' }],
    ),
    border(
        ['apps/mobile/src/**'],
        [NO_SERVER, { regex: '^@gluestack', message: 'Use the parts in components/ui.' }],
        ['apps/mobile/src/components/ui/**'],
    ),
    border(['apps/mobile/src/components/ui/**'], [NO_SERVER]),
);
