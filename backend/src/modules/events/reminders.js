import {
  DAY_MS,
  getReminderId,
  getWallClock,
  HOUR_MS,
  listReminders,
  toInstant,
} from '@kissmile/core';
import { now } from '../../support/clock.js';
import { hasLocalReminder } from '../auth/index.js';
import { notifyUser } from '../notifications/index.js';

// After an outage, a reminder is still sent until this long after a timed occurrence has started.
const GRACE_PERIOD_MS = HOUR_MS;
// No reminder is useful for longer: the largest offset plus the length of an all-day occurrence.
const MAX_REMINDER_AGE_MS = 2 * DAY_MS;
// If no reminder is due within this interval, the job runs at its end and searches again.
const LOOKAHEAD_MS = 35 * DAY_MS;

const getJobKey = (event) => `reminders/${event.id}`;

function isOccurrenceOver({ event, date, startAt }, nowMs, timeZone) {
  if (event.allDay) return date < getWallClock(nowMs, timeZone).date;
  return Date.parse(startAt) + GRACE_PERIOD_MS < nowMs;
}

/** Returns the latest due reminder of each occurrence, so that an outage causes no burst. */
function listDueReminders(event, nowMs, timeZone) {
  const afterMs = Math.max(Date.parse(event.remindedUntil), nowMs - MAX_REMINDER_AGE_MS);
  const reminders = listReminders([event], { afterMs, untilMs: nowMs, timeZone }).filter(
    ({ occurrence }) => !isOccurrenceOver(occurrence, nowMs, timeZone),
  );
  const latestByOccurrence = new Map(
    reminders.map((reminder) => [reminder.occurrence.id, reminder]),
  );
  return [...latestByOccurrence.values()];
}

/**
 * Sends each partner the reminders due up to `instant`. One that a phone has scheduled itself is
 * only added to the activity list, because Android discards alarms that pass while it is off.
 */
export async function sendDueReminders(db, event, instant) {
  for (const member of await db.people.listMembers(event.coupleId)) {
    for (const reminder of listDueReminders(event, Date.parse(instant), member.timeZone)) {
      const id = getReminderId(reminder, member.id);
      const isLocal = await hasLocalReminder(db, member.id, id);
      await notifyUser(db, member, {
        id,
        kind: 'event_reminder',
        refId: event.id,
        subject: event.title,
        createdAt: instant,
        deliveredAt: isLocal ? instant : null,
      });
    }
  }
}

function mayOccurAfter({ repeat, repeatUntil, startAt }, timeMs) {
  const lastStart = repeat === 'none' ? startAt : repeatUntil;
  // A date parses as midnight UTC, and lasts up to 36 hours longer in other zones.
  return lastStart === null || Date.parse(lastStart) + 2 * DAY_MS > timeMs;
}

/** Schedules or moves the one job of `event`, to when either partner's next reminder is due. */
export async function scheduleReminderJob(db, event) {
  const afterMs = Date.parse(event.remindedUntil);
  if (event.reminders.length === 0 || !mayOccurAfter(event, afterMs)) return;

  const untilMs = afterMs + LOOKAHEAD_MS;
  const members = await db.people.listMembers(event.coupleId);
  const dueTimes = members
    .flatMap(({ timeZone }) => listReminders([event], { afterMs, untilMs, timeZone }))
    .map(({ dueMs }) => dueMs);
  await db.jobs.add(
    'processEventReminders',
    { eventId: event.id },
    { runAt: toInstant(Math.min(untilMs, ...dueTimes)), key: getJobKey(event) },
  );
}

export const removeReminderJobs = (db, events) => db.jobs.remove(events.map(getJobKey));

export async function cancelEventReminders(db, coupleId) {
  await removeReminderJobs(db, await db.events.listIds(coupleId));
}

export async function processEventReminders(db, eventId) {
  const event = await db.events.lock(eventId);
  if (!event) return;
  const remindedUntil = now();
  await sendDueReminders(db, event, remindedUntil);
  await scheduleReminderJob(db, await db.events.update(eventId, { remindedUntil }));
}

/** Runs after a partner's time zone has changed, which moves their all-day reminders. */
export async function processAllDayReminders(db, coupleId) {
  for (const { id } of await db.events.listAllDayWithReminders(coupleId))
    await processEventReminders(db, id);
}
