import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

import { devDependencies } from '../../../package.json';

async function ask(ads: string, script: string, ...args: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`node_modules/expo/bin/${script}`, ...args, '--json'],
    { env: { ...process.env, VAULT_ADS: ads, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(stdout);
}

async function nativeProject(ads: string) {
  const config = await ask(ads, 'cli', 'config', '--type', 'introspect');
  return config._internal.modResults;
}

async function linkedPackages(ads: string, platform: string): Promise<string[]> {
  const { modules } = await ask(ads, 'autolinking', 'resolve', '-p', platform);
  const { dependencies } = await ask(ads, 'autolinking', 'react-native-config', '-p', platform);
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
}

function permissionsOfLibrary(name: string) {
  const manifest = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
  const xml = existsSync(manifest) ? readFileSync(manifest, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, id]) => id);
}

const { android, ios } = await nativeProject('yandex');
const linked = {
  android: await linkedPackages('yandex', 'android'),
  ios: await linkedPackages('yandex', 'ios'),
};
const { manifest } = android.manifest;
const [application] = manifest.application;

test("Android's permissions are these alone, with those of the linked packages", () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set(linked.android.flatMap(permissionsOfLibrary));
  for (const entry of declared) {
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
    else asked.add(entry['android:name']);
  }

  expect([...asked].sort()).toEqual(
    [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ].map((name) => `android.permission.${name}`),
  );
});

test('the ad library waits for consent, and can get neither the advertising id nor a location', () => {
  expect(application['meta-data']).toContainEqual({
    $: {
      'android:name': 'com.yandex.mobile.ads.AUTOMATIC_SDK_INITIALIZATION',
      'android:value': 'false',
    },
  });
  for (const name of [
    'com.google.android.gms.permission.AD_ID',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]) {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  }
});

test('Android neither backs the vault up nor transfers it', () => {
  const flags = Object.entries(application.$).filter(([name]) => /backup|extraction/i.test(name));
  expect(Object.fromEntries(flags)).toEqual({
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('a phone set to Arabic or Hebrew does not mirror the layout', () => {
  expect(android.strings.resources.string).toContainEqual({
    $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
    _: 'false',
  });
});

test("iOS's permissions and entitlements are these alone", () => {
  const grantsAccess =
    /UsageDescription|BackgroundModes|FileSharing|DocumentsInPlace|DocumentBrowser/;
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => grantsAccess.test(key))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    // The development client's. Its own build step takes it out of a release.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(Object.keys(ios.entitlements)).toEqual(['com.apple.security.application-groups']);
});

test.each([
  ['android', /^build\.gradle/, ['android']],
  ['ios', /\.podspec$/, ['.', 'ios']],
] as const)('autolinking finds every package with %s code', (platform, buildFile, folders) => {
  const native = Object.keys(devDependencies).filter((name) =>
    folders
      .map((folder) => `node_modules/${name}/${folder}`)
      .some((path) => existsSync(path) && readdirSync(path).some((file) => buildFile.test(file))),
  );
  expect(native).toContain('react-native-quick-crypto');
  expect(native.filter((name) => !linked[platform].includes(name))).toEqual(
    platform === 'ios' ? ['react-native'] : [],
  );
});

test('VAULT_ADS=none leaves no trace of the ad library', async () => {
  const traces = [
    await nativeProject('none'),
    await linkedPackages('none', 'android'),
    await linkedPackages('none', 'ios'),
  ];
  expect(JSON.stringify(traces)).not.toMatch(/yandex|skadnetwork/i);
});
