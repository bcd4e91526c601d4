import { background } from '@kissmile/mobile-app/device/background.js';
import { secrets } from '@kissmile/mobile-app/device/secrets.js';
import { snackbar } from '@kissmile/mobile-app/device/snackbar.js';
import { system } from '@kissmile/mobile-app/device/system.js';
import NetInfo from '@react-native-community/netinfo';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

jest.mock('expo-notifications', () => ({
  BackgroundNotificationTaskResult: {},
  registerTaskAsync: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('expo-background-task');
jest.mock('expo-task-manager');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn() } }));

test('the token stays on this phone and can be read while it is locked', async () => {
  await secrets.write('key', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'after first unlock',
  });
});

test('the network is watched with no reachability check, for real changes only', () => {
  const { network } = jest.requireActual('@kissmile/mobile-app/device/network.js');
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);

  const listener = jest.fn();
  network.onChange(listener);
  const [[report]] = NetInfo.addEventListener.mock.calls;
  for (const type of ['wifi', 'wifi', 'cellular', 'none', 'cellular'])
    report({ type, isConnected: type !== 'none', isInternetReachable: false });
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('the background task is the one registered, and reports after its work', async () => {
  const work = jest.fn();
  background.onWake(work);
  await background.registerTasks();
  const [[taskName, task]] = TaskManager.defineTask.mock.calls;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(await task()).toBe(1);
  expect(work).toHaveBeenCalledTimes(1);
});

test("a pin's label stays text in the maps URL", () => {
  system.openInMaps({ lat: 45.5, lng: 1e-7, label: 'A&B (2)' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'maps://?ll=45.500000,0.000000&q=A%26B%20%282%29',
      android: 'geo:45.500000,0.000000?q=45.500000,0.000000(A%26B%20%282%29)',
    }),
  );
});

test('a snackbar waits for a closing sheet', () => {
  jest.useFakeTimers();
  snackbar.show('Already cancelled');
  expect(Snackbar.show).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(Snackbar.show.mock.calls).toMatchObject([[{ text: 'Already cancelled' }]]);
});

test('the task that is registered for pushes runs the push handler', async () => {
  const handler = jest.fn();
  background.onPush(handler);
  await background.registerTasks();
  const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
  await runTask();
  expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
  expect(handler).toHaveBeenCalledTimes(1);
});
