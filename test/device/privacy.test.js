import { exportFiles } from '@kissmile/mobile-app/device/exportFiles.js';
import { screenLock } from '@kissmile/mobile-app/device/screenLock.js';
import { File } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    static downloadFileAsync = jest.fn();
    create = jest.fn();
    exists = true;
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

test('an export downloads into the cache directory with its headers', async () => {
  const request = { url: 'https://kissmile.test/export', headers: { Authorization: 'Bearer t' } };
  await exportFiles.downloadFile('a.json', request);
  expect(File.downloadFileAsync.mock.calls).toMatchObject([
    [request.url, { uri: 'file:///cache/exports/a.json' }, { headers: request.headers }],
  ]);
});

test('an export is shared as a JSON file', async () => {
  await exportFiles.shareFile('a.json');
  expect(shareAsync.mock.calls).toMatchObject([
    ['file:///cache/exports/a.json', { mimeType: 'application/json' }],
  ]);
});

test('a passcode alone counts as a screen lock', async () => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    LocalAuthentication.SecurityLevel.SECRET,
  );
  expect(await screenLock.isSetUp()).toBe(true);
});

test('a cancelled prompt does not authenticate', async () => {
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await screenLock.authenticateOwner('Confirm')).toBe(false);
});

test("the app's preview is hidden by the call that the platform supports", () => {
  screenLock.hideAppPreview();
  const { enableAppSwitcherProtectionAsync: ios, preventScreenCaptureAsync: android } =
    ScreenCapture;
  expect(Platform.select({ ios, android })).toHaveBeenCalledTimes(1);
});
