import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';
import { LANGUAGES } from '@kissmile/core';
import { ROOT, runExpo } from '../../dev/server/expo.js';

const SETTINGS = {
  EXPO_NO_DOTENV: '1',
  KISSMILE_API_URL: ' https://kissmile.example/ ',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

const introspect = (env) =>
  runExpo('mobile-app', ['config', '--type', 'introspect', '--json'], { env });

/** Gradle merges each library's manifest into the app's. */
function listLibraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync(`${ROOT}mobile-app/package.json`, 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `${ROOT}node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*?name="(.*?)"/g),
    ])
    .map(([, permission]) => permission);
}

describe('the native config', () => {
  let config;
  before(async () => {
    config = JSON.parse((await introspect(SETTINGS)).stdout);
  });

  it("carries the server's address", () => {
    assert.equal(config.extra.apiUrl, 'https://kissmile.example');
  });

  it('gives iOS our own reasons for what the libraries link, and keeps to HTTPS', () => {
    const { infoPlist } = config._internal.modResults.ios;
    const reasons = Object.keys(infoPlist).filter((key) =>
      /(?<!LocalNetwork)UsageDescription$/.test(key),
    );
    assert.deepEqual(reasons.sort(), [
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of reasons) assert.match(infoPlist[key], /^Kissmile /);
    assert.ok(infoPlist.UIBackgroundModes.includes('location'));
    assert.ok(infoPlist.UIBackgroundModes.includes('remote-notification'));
    assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  it("has iOS's permission reasons in every language of the app", () => {
    assert.deepEqual(Object.keys(config.locales), LANGUAGES);
    for (const { ios } of Object.values(config.locales))
      assert.deepEqual(Object.keys(ios), Object.keys(config.locales.en.ios));
  });

  it('gives Android the map key and a location service, with no backup or spare permission', () => {
    const { manifest } = config._internal.modResults.android;
    const [application] = manifest.manifest.application;
    const permissions = manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissions.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.ok(application['meta-data'].some(({ $ }) => $['android:value'] === 'android-key'));
  });

  it('takes from the Android libraries only permissions that the app uses', () => {
    const entries = config._internal.modResults.android.manifest.manifest['uses-permission'];
    const declaredOrBlocked = entries.map(({ $ }) => $['android:name']);
    const added = listLibraryPermissions()
      .filter((permission) => !declaredOrBlocked.includes(permission))
      .map((permission) => permission.replace('android.permission.', ''));
    assert.deepEqual(added.sort(), [
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      // expo-screen-capture registers for this when it loads, and would crash without it.
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  it('stops with a plain sentence when the map key is missing', async () => {
    await assert.rejects(
      introspect({ ...SETTINGS, GOOGLE_MAPS_ANDROID_KEY: '' }),
      /Set GOOGLE_MAPS_ANDROID_KEY to a Google Maps key/,
    );
  });
});
