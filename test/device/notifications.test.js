import { notifications } from '@kissmile/mobile-app/device/notifications.js';
import * as Notifications from 'expo-notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const arriving = (trigger) => ({ request: { trigger, content: { data: { id: 'news' } } } });

test('makes the channels, then asks, and does not wait for a token', async () => {
  const order = [];
  const noting = (step, answer) => () => order.push(step) && answer;
  Notifications.setNotificationChannelAsync.mockImplementation(noting('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(noting('ask', { granted: true }));
  Notifications.getDevicePushTokenAsync.mockImplementation(noting('token', new Promise(() => {})));
  await notifications.askPermission({ partner: 'Your partner', reminders: 'Reminders' });
  await notifications.requestToken();
  expect(order).toEqual(['channel', 'channel', 'ask', 'token']);
});

test('an open app shows its own notifications, and a push only if it is new', async () => {
  notifications.onPushWhileOpen(async ({ id }) => id !== 'news');
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  const showing = (shows) => ({
    shouldShowBanner: shows,
    shouldShowList: shows,
    shouldPlaySound: shows,
  });
  expect(await handleNotification(arriving(null))).toMatchObject(showing(true));
  expect(await handleNotification(arriving({ type: 'push' }))).toMatchObject(showing(false));
});

test("schedules a reminder with a date trigger, under the reminder's id", () => {
  notifications.schedule({ title: 'Dinner', data: { id: 'reminder' }, dueMs: 1e12 });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'reminder',
    trigger: { type: 'date', date: new Date(1e12), channelId: 'reminders' },
  });
});

test('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: arriving(null) });
  const listener = jest.fn();
  notifications.onTap(listener);
  expect(listener.mock.calls).toEqual([[{ id: 'news' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("dismisses by data.id, under the system's identifier", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'without-data', content: { data: null } } },
    { request: { identifier: 'system-id', content: { data: { id: 'read' } } } },
    { request: { identifier: 'unread', content: { data: { id: 'unread' } } } },
  ]);
  await notifications.dismissPresented(['read']);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['system-id']]);
});
