const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const { withIosLaunchCode } = require('./launchCode');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const everything = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

// From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
const RULES = {
  'data-extraction-rules': { 'cloud-backup': [everything], 'device-transfer': [everything] },
};

// AsyncStorage excludes itself on iOS; expo-file-system has no call for it.
const EXCLUDE_PHOTOS = `    var photos = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("photos", isDirectory: true)
    try? FileManager.default.createDirectory(at: photos, withIntermediateDirectories: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? photos.setResourceValues(noBackup)`;

module.exports = function withNoBackup(config) {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  config = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await XML.writeXMLAsync({ path: join(folder, 'data_extraction_rules.xml'), xml: RULES });
      return mod;
    },
  ]);
  return withIosLaunchCode(config, 'no-backup', EXCLUDE_PHOTOS);
};
