const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * iOS backs up the Documents directory, which holds the recovery file, and expo-file-system cannot exclude a
 * file. This excludes the directory at each launch. It throws when the template has no such anchor.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutDocumentBackup(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: [
        '    let documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]',
        '    try? (documentsUrl as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)',
      ].join('\n'),
      tag: 'without-document-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
