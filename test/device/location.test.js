import { location } from '@kissmile/mobile-app/device/location.js';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

jest.mock('expo-location');
jest.mock('expo-task-manager');

test.each([
  [true, { granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [true, { granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [true, { granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [true, { granted: false }, 'denied'],
  [false, { granted: true }, 'off'],
])('services on: %s, with %j, is %s', async (isOn, permission, access) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isOn);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await location.requestAccess()).toBe(access);
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

test('updates are precise, never pause, and go to the task that hands over fixes', async () => {
  const record = jest.fn();
  location.onFixes(record);
  await location.startUpdates({ title: 'Title', body: 'Body' });
  const [[taskName, task]] = TaskManager.defineTask.mock.calls;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
    accuracy: 4,
    activityType: 2,
    timeInterval: 2000,
    distanceInterval: 0,
    deferredUpdatesInterval: 10_000,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
  });

  const coords = { latitude: 45, longitude: 10, accuracy: 7, speed: -1 };
  await task({ data: null, error: { message: 'Unknown location' } });
  await task({ data: { locations: [{ timestamp: 1000.6, coords }] } });
  expect(record.mock.calls).toEqual([[[{ t: 1001, lat: 45, lng: 10, accuracyM: 7 }]]]);
});

test.each([true, false])('updates are stopped only if registered (%s)', async (isRegistered) => {
  TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);
  await location.stopUpdates();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(isRegistered));
});
