import * as Notifications from 'expo-notifications';

// The server names the same channel in its pushes.
const CHANNEL = 'partner';
const REMINDER_CHANNEL = 'reminders';

const dataOf = (notification) => notification.request.content.data;

export const notifications = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  /** `channelNames` maps each Android channel id to the name that Settings shows. */
  async askPermission(channelNames) {
    // Android 13 shows its prompt only once a channel exists.
    for (const channelId of [CHANNEL, REMINDER_CHANNEL]) {
      await Notifications.setNotificationChannelAsync(channelId, {
        name: channelNames[channelId],
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },

  /** The token goes to `onToken`, if one ever comes. Without it, the background task fetches. */
  requestToken: () => void Notifications.getDevicePushTokenAsync().catch(() => {}),

  onToken(listener) {
    const subscription = Notifications.addPushTokenListener(({ data, type }) =>
      listener({ token: data, platform: type }),
    );
    return () => subscription.remove();
  },

  show: ({ title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: data.id,
      content: { title, body, data, sound: 'default' },
      trigger: { channelId: CHANNEL },
    }),

  /** Replaces any pending notification with the same `data.id`. */
  schedule: ({ title, body, data, dueMs }) =>
    Notifications.scheduleNotificationAsync({
      identifier: data.id,
      content: { title, body, data, sound: 'default' },
      trigger: { type: 'date', date: new Date(dueMs), channelId: REMINDER_CHANNEL },
    }),

  listScheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /** Removes from the tray each local or remote notification whose `data.id` is in `ids`. */
  async dismissPresented(ids) {
    // A push's identifier need not be its `data.id`, and one from another source may have no data.
    for (const notification of await Notifications.getPresentedNotificationsAsync()) {
      if (ids.includes(dataOf(notification)?.id))
        await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  },

  /** `isNew(data)` decides whether a push that finds the app open is shown. */
  onPushWhileOpen(isNew) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const shows =
          notification.request.trigger?.type !== 'push' || (await isNew(dataOf(notification)));
        return {
          shouldShowBanner: shows,
          shouldShowList: shows,
          shouldPlaySound: shows,
          shouldSetBadge: false,
        };
      },
    });
  },

  /** Also reports the tap that launched the app, which came before any listener. */
  onTap(listener) {
    function report(response) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(dataOf(response.notification));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
