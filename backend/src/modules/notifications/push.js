import { isNotificationEnabled, resolveLanguage, SECOND_MS } from '@kissmile/core';
import { getTranslator } from '../../i18n/index.js';
import { fromNow, now } from '../../support/clock.js';
import { forgetPushToken, pushTargetsOf } from '../auth/index.js';

// Time for an open app to show the notification and say so, which spares it the push.
const HEAD_START_MS = 2 * SECOND_MS;
// The queue's back-off spreads these over about three and a half hours.
const MAX_ATTEMPTS = 10;
const CALENDAR_CHANGE_KINDS = ['event_updated', 'event_skipped', 'event_deleted'];

const getJobKey = (notification) => `push/${notification.id}`;

export const schedulePush = (db, notification) =>
  db.jobs.add(
    'push',
    { notificationId: notification.id },
    { runAt: fromNow(HEAD_START_MS), key: getJobKey(notification), maxAttempts: MAX_ATTEMPTS },
  );

export const cancelPushes = (db, notifications) => db.jobs.remove(notifications.map(getJobKey));

// The relay, Apple and Google can read a push, so a cycle reminder looks like any other reminder.
const getPushKind = (kind) => (kind === 'cycle_reminder' ? 'event_reminder' : kind);

/** The 'push' job. It throws, and so is retried, only while no phone has been reached. */
export async function pushNotification({ store, push }, { notificationId }) {
  const notification = push && (await store.notifications.find(notificationId));
  if (!notification || notification.deliveredAt) return;

  const { id, userId } = notification;
  const user = await store.people.findUser(userId);
  // The switch may have been turned off while the push waited for a retry.
  if (!user || !isNotificationEnabled(user, notification.kind)) return;

  const t = getTranslator(resolveLanguage([user.locale]));
  const kind = getPushKind(notification.kind);
  const content = {
    title: t('push.title'),
    message: t(`push.${kind}`),
    data: { kind, id },
    // So that a closed app can cancel the reminders of an event that was moved or deleted.
    shouldWakeApp: CALENDAR_CHANGE_KINDS.includes(kind),
  };
  let isDelivered = false;
  let failure;
  for (const target of await pushTargetsOf(store, userId)) {
    try {
      await push.send(target, content);
      isDelivered = true;
    } catch (error) {
      if (error.isRecipientRefused) await forgetPushToken(store, target.token);
      else failure = error;
    }
  }
  if (isDelivered)
    await store.notifications.stamp(userId, [id], { deliveredAt: now(), readAt: null });
  else if (failure) throw failure;
}
