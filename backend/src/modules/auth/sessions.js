import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, LIVE_SIGNED_OUT } from '@kissmile/core';
import { v7 as newId } from 'uuid';
import { fromNow, now } from '../../support/clock.js';
import { digest } from '../../support/secrets.js';

const UNUSED_LIFE_MS = 90 * DAY_MS;

export async function openSession(db, userId) {
  const token = randomBytes(32).toString('base64url');
  await db.auth.addSession({ id: newId(), tokenHash: digest(token), userId, lastUsedAt: now() });
  return token;
}

/** The token's user, with `sessionId`, or null. */
export async function findCaller(db, token) {
  const caller = await db.auth.findSessionUser(digest(token), fromNow(-UNUSED_LIFE_MS));
  // Noting every use would turn each read into a write.
  if (caller && caller.lastUsedAt < fromNow(-HOUR_MS)) {
    await db.auth.updateSession(caller.sessionId, { lastUsedAt: now() });
  }
  return caller;
}

export async function closeSession(db, caller) {
  await db.auth.deleteSession(caller.sessionId);
  await db.live.publish({ to: [caller.id], endedSessionId: caller.sessionId });
}

export async function closeAllSessions(db, userId, closeCode = LIVE_SIGNED_OUT) {
  await db.auth.deleteSessionsOf(userId);
  await db.live.publish({ to: [userId], closeCode });
}

/** A phone's push token belongs to whoever signed in on it last. */
export async function setPushToken(db, caller, { token, platform }) {
  await forgetPushToken(db, token);
  await db.auth.updateSession(caller.sessionId, { pushToken: token, pushPlatform: platform });
}

export const forgetPushToken = (db, token) => db.auth.clearPushToken(token);

export const pushTargetsOf = (db, userId) => db.auth.listPushTargets(userId);

/** Stored on the session, so that after a sign-out the server sends these reminders again. */
export async function setLocalReminderIds(db, caller, localReminderIds) {
  await db.auth.updateSession(caller.sessionId, { localReminderIds });
}

export const hasLocalReminder = async (db, userId, reminderId) =>
  Boolean(await db.auth.findSessionWithReminder(userId, reminderId));

export const sweepSessions = (db) => db.auth.deleteSessionsBefore(fromNow(-UNUSED_LIFE_MS));
