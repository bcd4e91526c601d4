import { v5 as createNameBasedId } from 'uuid';
import { REMINDER_OFFSETS_MINUTES } from './events.js';
import { listOccurrences } from './occurrences.js';
import { getInstantAt, getWallClock, MINUTE_MS } from './time.js';

export const ALL_DAY_REFERENCE_TIME = '09:00';
const MAX_OFFSET_MS = Math.max(...REMINDER_OFFSETS_MINUTES) * MINUTE_MS;
// Never change this: phones and servers of different releases must derive the same reminder ids.
const REMINDER_ID_NAMESPACE = '6f0c1d52-8a3e-4b57-9c41-2d7e5b9a60f3';

/**
 * Returns the reminders that are due after `afterMs` and up to `untilMs` for a user in `timeZone`,
 * soonest first. Each is `{ occurrence, offsetMinutes, dueMs }`. Times are epoch milliseconds.
 */
export function listReminders(events, { afterMs, untilMs, timeZone }) {
  const occurrences = listOccurrences(
    events.filter(({ reminders }) => reminders.length > 0),
    {
      fromDate: getWallClock(afterMs, timeZone).date,
      toDate: getWallClock(untilMs + MAX_OFFSET_MS, timeZone).date,
      timeZone,
    },
  );
  return occurrences
    .flatMap((occurrence) => listOccurrenceReminders(occurrence, timeZone))
    .filter(({ dueMs }) => dueMs > afterMs && dueMs <= untilMs)
    .sort((a, b) => a.dueMs - b.dueMs);
}

function listOccurrenceReminders(occurrence, timeZone) {
  const { event, date, startAt } = occurrence;
  const referenceAt = event.allDay ? getInstantAt(date, ALL_DAY_REFERENCE_TIME, timeZone) : startAt;
  return event.reminders.map((offsetMinutes) => ({
    occurrence,
    offsetMinutes,
    dueMs: Date.parse(referenceAt) - offsetMinutes * MINUTE_MS,
  }));
}

/**
 * Returns the notification id of `userId`'s reminder. The phone and the server derive the same id,
 * and it changes only if the occurrence's start does, so either can tell that the other has it.
 */
export function getReminderId({ occurrence, offsetMinutes }, userId) {
  const name = [userId, occurrence.event.id, occurrence.startAt, offsetMinutes].join('/');
  return createNameBasedId(name, REMINDER_ID_NAMESPACE);
}
