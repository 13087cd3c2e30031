const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_STATEMENTS = `    var documentsDirectory = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsDirectory.setResourceValues(resourceValues)`;

/**
 * Exclude the Documents directory, which holds the database and the files, from iOS backups.
 * expo-file-system has no API for this attribute, so the app delegate sets it at each launch.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_STATEMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
