const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A sample's lyrics are JSON, kept out of the bundle and read when the song is opened.
config.resolver.assetExts.push('lyrics');

// A module runs when it is first used, not at start-up.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativewind(config, { inlineRem: 16 });
