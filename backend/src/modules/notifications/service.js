import { isNotificationEnabled } from '@kissmile/core';
import { v7 as newId } from 'uuid';
import { announce, announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { ownRow } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { spend } from '../../support/rate-limits.js';
import { Refusal } from '../../support/refusal.js';
import { cancelPushes, schedulePush, WAKING_KINDS } from './push.js';

/**
 * Call this inside the transaction that makes the change, so that both happen or neither. `fields`
 * has `kind`, and may have `taskId`, `refId`, `subject`, and an `id` that makes the call idempotent.
 * With `deliveredAt`, or if the user has switched `kind` off, it is listed without a banner.
 */
export async function notifyUser(db, user, fields) {
  const recipient = await db.people.findUser(user.id);
  // A job may run just after the couple has ended.
  if (user.coupleId && user.coupleId !== recipient?.coupleId) return;
  const notification = {
    id: newId(),
    userId: user.id,
    coupleId: user.coupleId,
    taskId: null,
    refId: null,
    subject: null,
    createdAt: now(),
    deliveredAt: null,
    readAt: null,
    ...fields,
  };
  if (!isNotificationEnabled(recipient, fields.kind))
    notification.deliveredAt = notification.createdAt;
  if (!(await db.notifications.addIfNew(notification))) return;
  if (notification.deliveredAt) await announce(db, [user.id], ['notifications']);
  else await db.live.publish({ to: [user.id], message: { type: 'notification', notification } });
  if (!notification.deliveredAt || WAKING_KINDS.includes(fields.kind))
    await schedulePush(db, notification);
}

export const notifyPartner = (db, author, fields) =>
  notifyUser(db, { id: author.partnerId, coupleId: author.coupleId }, fields);

/** Deletes the couple's notifications about row `refId`, which also cancels their pending pushes. */
export async function deleteNotificationsAbout(db, member, refId) {
  await db.notifications.deleteByRefId(member.coupleId, refId);
  await announceToCouple(db, member, ['notifications']);
}

export async function deleteCoupleNotifications(db, coupleId) {
  await cancelPushes(db, await db.notifications.deleteByCouple(coupleId));
}

export async function cancelPushesTo(db, user) {
  await cancelPushes(db, [user, ...(await db.notifications.listUndelivered(user.id))]);
}

export async function sendNudge(db, limits, caller, { userId, payload }) {
  if (userId !== caller.partnerId) throw new Refusal(403, 'partner_only');
  if (payload.taskId) ownRow(caller, await db.tasks.find(payload.taskId), 'no_such_task');
  await spend(limits.nudgesPerPerson(caller.id));
  await notifyPartner(db, caller, payload);
  return {};
}

export async function listNotifications(db, caller, page) {
  const notifications = await db.notifications.list(caller.id, caller.coupleId, page);
  return toPage(notifications, page.limit, cursorBy('createdAt'));
}

export async function findNotification(db, caller, id) {
  const notification = await db.notifications.find(id);
  if (!notification) throw new Refusal(404, 'no_such_notification');
  if (notification.userId !== caller.id) throw new Refusal(403, 'not_yours');
  return notification;
}

export async function markNotifications(db, caller, { ids, mark }) {
  const isRead = mark === 'read';
  await db.notifications.stamp(caller.id, ids, {
    deliveredAt: now(),
    readAt: isRead ? now() : null,
  });
  if (isRead) await announce(db, [caller.id], ['notifications']);
}
