import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { expoEnv } from '../expoEnv';

/** With every plugin applied to the native projects' files, as `expo prebuild` would. */
function resolvedConfig(build) {
  const command = ['expo', 'config', '--type', 'introspect', '--json'];
  return JSON.parse(execFileSync('npx', command, { env: { ...process.env, ...expoEnv(build) } }));
}

// Gradle merges each library's own manifest into the app's.
const ASKED_BY_LIBRARIES = Object.keys(dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((file) => existsSync(file))
  .flatMap((file) => [
    ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s[^>]*?name="(.+?)"/g),
  ])
  .map(([, name]) => name);

function androidPermissions(manifest) {
  const entries = manifest['uses-permission'].map(({ $ }) => $);
  const merged = new Set([...ASKED_BY_LIBRARIES, ...entries.map((entry) => entry['android:name'])]);
  for (const entry of entries)
    if (entry['tools:node'] === 'remove') merged.delete(entry['android:name']);
  return [...merged].map((name) => name.replace('android.permission.', '')).sort();
}

describe.each([
  {
    build: 'keeper',
    name: 'Kittiwake',
    scheme: 'kittiwake',
    onAndroid: ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
    onIos: ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  },
  {
    build: 'crew',
    name: 'Kittiwake Crew',
    scheme: 'kittiwake-crew',
    onAndroid: ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'],
    onIos: [],
  },
])('$name', ({ build, name, scheme, onAndroid, onIos }) => {
  let config, infoPlist, manifest;
  beforeAll(() => {
    config = resolvedConfig(build);
    infoPlist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test('has its own name, ids, scheme and routes', () => {
    const id = `app.kittiwake.${build}`;
    expect(config).toMatchObject({
      name,
      scheme,
      ios: { bundleIdentifier: id },
      android: { package: id },
    });
    expect(config.extra.router.root).toBe(`app/${build}`);
  });

  test('has its own pictures', () => {
    const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
    const [, splash] = config.plugins.find(([plugin]) => plugin === 'expo-splash-screen');
    for (const file of [
      config.icon,
      foregroundImage,
      monochromeImage,
      splash.image,
      config.web.favicon,
    ]) {
      expect(file).toContain(`assets/${build}/`);
      expect(existsSync(file)).toBe(true);
    }
  });

  test('asks only for the permissions that it uses, and says why', () => {
    expect(androidPermissions(manifest)).toEqual(onAndroid);
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(onIos);
    for (const key of onIos) expect(infoPlist[key]).toContain('receipt');
  });

  test('is left out of Android’s cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('runs on tablets and in landscape', () => {
    expect(config.ios.supportsTablet).toBe(true);
    expect(infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  });
});
