// Renders the phone app's native code, as iOS and as Android.
const project = (platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
    transform: {
        '\\.m?[jt]sx?$': [
            'babel-jest',
            { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
        ],
        '\\.(lyrics|mp3)$': require.resolve('jest-expo/src/preset/assetFileTransformer'),
    },
    moduleNameMapper: {
        '\\.css$': '<rootDir>/src/testing/empty.ts',
        '^@/assets/(.*)$': '<rootDir>/assets/$1',
        '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gluestack|@legendapp|immer|@reduxjs|react-redux|nativewind|whisper.rn))',
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
    ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
