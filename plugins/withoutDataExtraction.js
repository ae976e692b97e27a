const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        projectConfig.modRequest.projectRoot,
      );
      await cp(
        require.resolve('./dataExtractionRules.xml'),
        path.join(resourceDirectory, 'xml', `${RESOURCE_NAME}.xml`),
      );
      return projectConfig;
    },
  ]);
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withRulesAttribute(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return manifestConfig;
  });
}

/**
 * From Android 12, `allowBackup="false"` does not stop a device-to-device transfer. That would copy the
 * ciphertext without its device-only key, so these rules exclude the app's data from it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutDataExtraction(config) {
  return withPlugins(config, [withRulesResource, withRulesAttribute]);
};
