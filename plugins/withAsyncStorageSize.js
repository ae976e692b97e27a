const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');
const { androidDatabaseSizeInMegabytes } = require('./storageLimits.json');

/**
 * Raises AsyncStorage's 6 MB limit on Android. A save stores two generations of the ciphertext at once.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(androidDatabaseSizeInMegabytes),
    );
    return gradleConfig;
  });
};
