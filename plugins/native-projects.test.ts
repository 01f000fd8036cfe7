import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const project = join(__dirname, '..');
let copy: string;
let androidManifest: AndroidConfig.Manifest.AndroidManifest;

const read = (file: string) => readFileSync(join(copy, file), 'utf8');
const readPlist = (file: string) => read(`ios/Weekvane/${file}`).replace(/>\s+</g, '><');

const run = (tool: string, ...args: string[]) =>
  execFileSync(join(project, 'node_modules/.bin', tool), args, {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

// Prebuild rewrites package.json, so it runs on a copy.
beforeAll(async () => {
  copy = mkdtempSync(join(tmpdir(), 'weekvane-prebuild-'));
  for (const path of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
    cpSync(join(project, path), join(copy, path), { recursive: true });
  }
  symlinkSync(join(project, 'node_modules'), join(copy, 'node_modules'), 'junction');
  run('expo', 'prebuild', '--no-install');
  androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(copy, 'android/app/src/main/AndroidManifest.xml'),
  );
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('the Android project', () => {
  test('keeps records out of cloud backups', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('lets storage grow to 128 MB', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=128$/m);
  });

  test('tints system controls clay in both themes', () => {
    const resource = (file: string) => read(`android/app/src/main/res/${file}`);
    expect(resource('values/styles.xml')).toContain('<item name="colorAccent">@color/colorAccent</item>');
    expect(resource('values/colors.xml')).toContain('<color name="colorAccent">#B8441A</color>');
    expect(resource('values-night/colors.xml')).toContain('<color name="colorAccent">#F58B5C</color>');
  });

  test('stays open while a purchase visits a bank’s app', () => {
    expect(AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest).$['android:launchMode']).toBe(
      'singleTop',
    );
  });

  test('has an icon for reminders, and no way to receive a push', () => {
    const valueOf = (name) => AndroidConfig.Manifest.getMainApplicationMetaDataValue(androidManifest, name);
    expect(existsSync(join(copy, 'android/app/src/main/res/drawable-xxhdpi/notification_icon.png'))).toBe(
      true,
    );
    expect(valueOf('firebase_messaging_auto_init_enabled')).toBe('false');
    expect(androidManifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': 'com.google.android.c2dm.permission.RECEIVE', 'tools:node': 'remove' },
    });
    expect(read('android/build.gradle') + read('android/app/build.gradle')).not.toContain('google-services');
    expect(existsSync(join(copy, 'android/app/google-services.json'))).toBe(false);
  });

  test('itself asks only for the network and haptics', () => {
    const asked = androidManifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(asked?.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  test('checks no update service', () => {
    const { getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
    expect(getMainApplicationMetaDataValue(androidManifest, 'expo.modules.updates.ENABLED')).toBe('false');
  });
});

describe('the iOS project', () => {
  const declared = (pattern: RegExp) =>
    [...readPlist('PrivacyInfo.xcprivacy').matchAll(pattern)].map(([, name]) => name);

  test('declares what can be collected, and no tracking', () => {
    expect(
      declared(/<key>NSPrivacyCollectedDataType<\/key><string>NSPrivacyCollectedDataType(\w+)/g),
    ).toEqual(['ProductInteraction', 'DeviceID', 'OtherUserContent']);
    expect(declared(/Tracking<\/key><(\w+)/g)).toEqual(['false', 'false', 'false', 'false']);
  });

  test('gives reasons for the APIs that need one', () => {
    expect(declared(/NSPrivacyAccessedAPICategory(\w+)/g)).toEqual([
      'UserDefaults',
      'SystemBootTime',
      'FileTimestamp',
      'DiskSpace',
    ]);
  });

  test('adopts the scene life cycle, without which iOS 27 stops it at launch', () => {
    expect(readPlist('Info.plist')).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
    expect(read('ios/Weekvane/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('ios/Weekvane/AppDelegate.swift')).not.toContain('startReactNative');
  });

  test('keeps records out of backups, and claims neither iCloud, push nor personal data', () => {
    expect(readPlist('Info.plist')).not.toMatch(
      /RCTAsyncStorageExcludeFromBackup|UsageDescription|UIBackgroundModes/,
    );
    expect(readPlist('Weekvane.entitlements')).not.toContain('<key>');
  });

  test('checks no update service', () => {
    expect(readPlist('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
  });
});

test.each([
  ['apple', 'StoreBillingModule'],
  ['android', 'app.weekvane.storebilling.StoreBillingModule'],
])('the %s build links billing and notifications, and no update service', (platform, moduleClass) => {
  const linked = run('expo-modules-autolinking', 'resolve', '--platform', platform, '--json');
  expect(linked).toContain(`"${moduleClass}"`);
  expect(linked).toContain('"packageName":"expo-notifications"');
  expect(linked).not.toContain('"packageName":"expo-updates"');
});
