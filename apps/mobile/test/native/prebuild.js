import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';

const APP = join(__dirname, '../..');
const MODULES = join(APP, '../../node_modules');
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };

/** Generates both native projects in a temporary copy of the app. It needs no SDK or network. */
export function prebuild() {
  const root = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(root, name), { recursive: true });
  }
  symlinkSync(MODULES, join(root, 'node_modules'), 'junction');

  const run = (script, ...args) =>
    execFileSync(process.execPath, [join(MODULES, script), ...args], {
      cwd: root,
      env: { ...process.env, ...OFFLINE },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  const autolinking = (command) =>
    JSON.parse(run('expo/bin/autolinking', command, '--platform', 'android', '--json'));

  run('expo/bin/cli', 'prebuild', '--no-install');
  const expoModules = autolinking('resolve');
  const libraries = [
    ...expoModules.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(autolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];

  const text = (path) => readFileSync(join(root, path), 'utf8');
  const manifestsAt = (folders) =>
    Promise.all(
      folders
        .map((folder) => join(folder, 'AndroidManifest.xml'))
        .filter(existsSync)
        .map(async (path) => (await XML.readXMLAsync({ path })).manifest),
    );

  return {
    text,
    xml: (path) => XML.parseXMLAsync(text(path)),
    builtFromSource: expoModules.configuration?.buildFromSource ?? [],
    /** The manifests that Gradle merges for a build type, highest priority first. */
    manifests: (buildType) =>
      manifestsAt(
        [join(root, 'android/app'), ...libraries].flatMap((project) => [
          join(project, 'src', buildType),
          join(project, 'src/main'),
        ]),
      ),
    remove: () => rmSync(root, { recursive: true }),
  };
}

/** Merges elements by name as Gradle does: the first one wins, and may be a removal. */
export function merged(elements) {
  const winners = new Map();
  for (const { $ } of elements) {
    if (!winners.has($['android:name'])) winners.set($['android:name'], $);
  }
  return [...winners.values()].filter((attributes) => attributes['tools:node'] !== 'remove');
}
