const { mkdirSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const permission = (name, attributes) => ({
  $: { 'android:name': `android.permission.${name}`, ...attributes },
});
const REMOVE = { 'tools:node': 'remove' };

// Gradle merges this over the main manifest and the libraries' for release builds only, so
// development builds still reach Metro.
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      permission('INTERNET', REMOVE),
      permission('SYSTEM_ALERT_WINDOW', REMOVE),
      // From Android 11 an app adds a picture to the library without any permission.
      permission('WRITE_EXTERNAL_STORAGE', {
        'android:maxSdkVersion': '29',
        'tools:replace': 'android:maxSdkVersion',
      }),
    ],
    application: [
      {
        // expo-camera asks Play services to download ML Kit's scanner even when it is turned off.
        'meta-data': [{ $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', ...REMOVE } }],
      },
    ],
  },
};

module.exports = function withReleasePermissions(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      mkdirSync(folder, { recursive: true });
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        join(folder, 'AndroidManifest.xml'),
        RELEASE_MANIFEST,
      );
      return mod;
    },
  ]);
};
