import {
  getNotificationExpiryMs,
  isNotificationEnabled,
  resolveLanguage,
  SECOND_MS,
} from '@kissmile/core';
import { v4 as createId } from 'uuid';
import { getTranslator } from '../../i18n/index.js';
import { fromNow, now } from '../../support/clock.js';
import { forgetPushToken, pushTargetsOf } from '../auth/index.js';

// Time for an open app to show the notification and say so, which spares it the push.
const HEAD_START_MS = 2 * SECOND_MS;
// The queue's back-off spreads these over about three and a half hours.
const MAX_ATTEMPTS = 10;
// After these, a closed app must run to cancel reminders that no longer apply.
export const WAKING_KINDS = ['event_updated', 'event_skipped', 'event_deleted', 'account_changed'];

const getJobKey = ({ id }) => `push/${id}`;

export const schedulePush = (db, notification) =>
  db.jobs.add(
    'push',
    { notificationId: notification.id },
    { runAt: fromNow(HEAD_START_MS), key: getJobKey(notification), maxAttempts: MAX_ATTEMPTS },
  );

/** This push has no notification row, which a later couple's activity list would show. */
export const scheduleAccountChangePush = (db, user, { isSilent }) =>
  db.jobs.add(
    'pushAccountChange',
    { userId: user.id, isSilent },
    { runAt: now(), key: getJobKey(user), maxAttempts: MAX_ATTEMPTS },
  );

/** Each of `subjects` is a notification, or a user for `scheduleAccountChangePush`. */
export const cancelPushes = (db, subjects) => db.jobs.remove(subjects.map(getJobKey));

/** Returns whether a phone was reached. Throws, so that the job is retried, if none was but may be. */
async function pushToPhones({ store, push }, user, { kind, id, isSilent, expiryMs = Infinity }) {
  const t = getTranslator(resolveLanguage([user.locale]));
  const content = {
    title: t('push.title'),
    message: t(`push.${kind}`),
    data: { kind, id },
    expiryMs,
    isSilent,
    shouldWakeApp: WAKING_KINDS.includes(kind),
  };
  let isDelivered = false;
  let failure;
  async function sendToTarget(target) {
    try {
      await push.send(target, content);
      isDelivered = true;
    } catch (error) {
      if (error.isRecipientRefused) await forgetPushToken(store, target.token);
      else failure = error;
    }
  }
  // In parallel, so that a shutdown waits for one relay timeout, not for one a phone.
  await Promise.all((await pushTargetsOf(store, user.id)).map(sendToTarget));
  if (failure && !isDelivered) throw failure;
  return isDelivered;
}

export async function pushNotification({ store, push }, { notificationId }) {
  const notification = push && (await store.notifications.find(notificationId));
  const user = notification && (await store.people.findUser(notification.userId));
  if (!user) return;

  const { id, userId } = notification;
  // The relay, Apple and Google can read a push, so a cycle reminder looks like any other reminder.
  const kind = notification.kind === 'cycle_reminder' ? 'event_reminder' : notification.kind;
  if (!isNotificationEnabled(user, notification.kind)) {
    if (WAKING_KINDS.includes(kind))
      await pushToPhones({ store, push }, user, { kind, id, isSilent: true });
    return;
  }

  const expiryMs = getNotificationExpiryMs(notification);
  if (notification.deliveredAt || expiryMs <= Date.now()) return;
  if (await pushToPhones({ store, push }, user, { kind, id, expiryMs }))
    await store.notifications.stamp(userId, [id], { deliveredAt: now(), readAt: null });
}

export async function pushAccountChange({ store, push }, { userId, isSilent }) {
  const user = push && (await store.people.findUser(userId));
  if (!user) return;
  await pushToPhones({ store, push }, user, { kind: 'account_changed', id: createId(), isSilent });
}
