// AsyncStorage on Android stops at 6 MB. A large library takes about 40, and twice that while it is compacted.
const { AndroidConfig } = require('expo/config-plugins');

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '512' }],
    'withStorageSize',
);
