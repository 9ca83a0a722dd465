const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    do {
      try documents.setResourceValues(notBackedUp)
    } catch {
      NSLog("%@", "Documents could not be kept out of backups: \\(error)")
    }`;

/**
 * The Documents folder holds the district's cached records and unsent photos, which must not go to
 * someone's own iCloud. expo-file-system has no way to say so.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT,
      tag: 'keep-out-of-icloud',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
