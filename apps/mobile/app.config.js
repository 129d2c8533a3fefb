// APP_VARIANT picks the build, so that all three can sit on one phone.
const { version } = require('./package.json');

const VARIANTS = {
    development: { label: ' (Dev)', suffix: '.dev', iCloud: 'Development' },
    preview: { label: ' (Preview)', suffix: '.preview', iCloud: 'Production' },
    production: { label: '', suffix: '', iCloud: 'Production' },
};
const variant = VARIANTS[process.env.APP_VARIANT ?? 'production'];
if (!variant) {
    throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}`);
}
const appId = `com.example.songlanguagelearning${variant.suffix}`;
const BRAND = '#1572cc';

module.exports = {
    name: `Song Language Learning${variant.label}`,
    slug: 'song-language-learning',
    scheme: 'song-language-learning',
    version,
    orientation: 'portrait',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: appId,
        usesAppleSignIn: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: appId,
        // Libraries and the template declare these, and the app uses none of them.
        blockedPermissions: [
            'RECORD_AUDIO',
            'READ_EXTERNAL_STORAGE',
            'WRITE_EXTERNAL_STORAGE',
            'SYSTEM_ALERT_WINDOW',
        ].map((name) => `android.permission.${name}`),
        adaptiveIcon: {
            foregroundImage: './assets/mark.png',
            monochromeImage: './assets/mark.png',
            backgroundColor: BRAND,
        },
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    plugins: [
        ['expo-router', { sitemap: false }],
        ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND }],
        'expo-notifications',
        // It only decodes imports, so it needs no service or permission of its own.
        [
            'react-native-audio-api',
            { iosBackgroundMode: false, androidForegroundService: false, androidPermissions: [] },
        ],
        ['react-native-cloud-storage', { iCloudContainerEnvironment: variant.iCloud }],
        'expo-document-picker',
        './plugins/with-storage-size',
        'expo-apple-authentication',
    ],
    experiments: { reactCompiler: true },
};
