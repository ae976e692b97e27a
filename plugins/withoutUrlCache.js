const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Expo's fetch uses `URLSessionConfiguration.default`, whose shared cache writes responses to disk. Their URLs
 * hold the hash prefixes, and Delete all data could not reach them. This replaces that cache with an empty one
 * before React Native starts. It throws when the template has no such anchor.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutUrlCache(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: [
        '    URLCache.shared.removeAllCachedResponses()',
        '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
      ].join('\n'),
      tag: 'without-url-cache',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
