import plist from '@expo/plist';
import { merged, prebuild } from './prebuild';

let project;
beforeAll(() => {
  project = prebuild();
}, 180_000);
afterAll(() => project?.remove());

describe('Android', () => {
  async function permissions(buildType) {
    const manifests = await project.manifests(buildType);
    return merged(manifests.flatMap((manifest) => manifest['uses-permission'] ?? []))
      .map(({ 'android:name': name, 'android:maxSdkVersion': last }) =>
        name.replace('android.permission.', '').concat(last ? ` up to ${last}` : ''),
      )
      .sort();
  }
  const application = async () =>
    (await project.xml('android/app/src/main/AndroidManifest.xml')).manifest.application[0].$;
  const gradleProperties = () => project.text('android/gradle.properties').split('\n');

  test("a release has exactly these permissions, the libraries' included", async () => {
    expect(await permissions('release')).toEqual([
      'CAMERA',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE up to 29',
    ]);
  });

  test('a development build still reaches Metro', async () => {
    // The second comes from expo-dev-launcher alone, which shows that libraries are merged in.
    expect(await permissions('debug')).toEqual(
      expect.arrayContaining(['INTERNET', 'CHANGE_WIFI_MULTICAST_STATE']),
    );
  });

  test('backup is off', async () => {
    expect((await application())['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s takes nothing', async (route) => {
    const resource = (await application())['android:dataExtractionRules'];
    const rules = await project.xml(`android/app/src/main/res/${resource.slice(1)}.xml`);
    expect(rules['data-extraction-rules'][route]).toEqual([
      {
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
          $: { domain, path: '.' },
        })),
      },
    ]);
  });

  test('ML Kit is not compiled in', () => {
    expect(gradleProperties()).toContain('expo.camera.barcode-scanner-enabled=false');
    // The prebuilt library ignores that property.
    expect(project.builtFromSource).toContain('expo-camera');
  });

  test('Play services is not asked to download ML Kit', async () => {
    const manifests = await project.manifests('release');
    const entries = manifests.flatMap((manifest) => manifest.application?.[0]['meta-data'] ?? []);
    const names = merged(entries).map((entry) => entry['android:name']);
    expect(names.filter((name) => name.includes('mlkit'))).toEqual([]);
  });

  test('storage holds 256 MB', () => {
    expect(gradleProperties()).toContain('AsyncStorage_db_size_in_MB=256');
  });

  test('the app switcher gets no picture', () => {
    const activity = project.text(
      'android/app/src/main/java/app/nocontact/journal/MainActivity.kt',
    );
    expect(activity).toMatch(
      /super\.onCreate.*setRecentsScreenshotEnabled\(false\).*FLAG_SECURE.*getMainComponentName/s,
    );
  });
});

describe('iOS', () => {
  const info = () => plist.parse(project.text('ios/NoContact/Info.plist'));
  const launchCode = () =>
    project.text('ios/NoContact/AppDelegate.swift').match(/didFinishLaunching.*?return super/s)[0];

  test('it can ask for these things only, each with its true reason', () => {
    const reasons = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('daily photo'),
      NSMicrophoneUsageDescription: expect.stringContaining('dictate'),
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('progress card'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('on this device'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    // The last one is for Metro, and this build phase takes it out of a release.
    expect(project.text('ios/NoContact.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('records and photos stay out of iCloud', () => {
    expect(info().RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(launchCode()).toMatch(/"photos".*isExcludedFromBackup = true.*setResourceValues/s);
  });

  test('photos are not shown in the Files app', () => {
    expect(info().UIFileSharingEnabled).toBeUndefined();
    expect(info().LSSupportsOpeningDocumentsInPlace).toBeUndefined();
  });

  test('a cover hides the app in the switcher, and comes off again', () => {
    expect(launchCode()).toMatch(
      /willResignActive.*addSubview.*didBecomeActive.*removeFromSuperview/s,
    );
  });

  test('it runs on iPad', () => {
    expect(project.text('ios/NoContact.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });
});
