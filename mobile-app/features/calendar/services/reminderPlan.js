import { DAY_MS, getReminderId, listReminders, SECOND_MS } from '@kissmile/core';

// iOS keeps 64 pending notifications. The rest is headroom for those that are about to fire.
const MAX_SCHEDULED_COUNT = 60;
const HORIZON_DAYS = 30;
// A busy calendar fills the cap within days, so shorter ranges are tried first.
const SEARCH_RANGES_DAYS = [1, 7, HORIZON_DAYS];
// iOS truncates a trigger to whole seconds, and rejects one that is not in the future.
const MIN_LEAD_TIME_MS = 2 * SECOND_MS;
// Longer than the server may take to send a reminder after an outage.
const FIRED_RETENTION_MS = 3 * DAY_MS;

function listUpcomingReminders(events, afterMs, timeZone) {
  for (const dayCount of SEARCH_RANGES_DAYS) {
    const reminders = listReminders(events, {
      afterMs,
      untilMs: afterMs + dayCount * DAY_MS,
      timeZone,
    });
    if (reminders.length >= MAX_SCHEDULED_COUNT || dayCount === HORIZON_DAYS)
      return reminders.slice(0, MAX_SCHEDULED_COUNT);
  }
}

/**
 * Decides which reminders the phone shows itself. `records` are `{ id, eventId, dueMs }` for those
 * that it has scheduled so far. Returns:
 *
 * - `upcoming`: the reminders that must be pending, each with its `id`
 * - `pastRecords`: the records that have fired or are about to, and must not be scheduled again
 * - `retainedIds`: those of `pastRecords` that must not be cancelled if they are still pending
 */
export function planReminders({ events, records, userId, nowMs, timeZone }) {
  const cutoffMs = nowMs + MIN_LEAD_TIME_MS;
  const retentionStartMs = nowMs - FIRED_RETENTION_MS;
  const addId = (reminder) => ({ ...reminder, id: getReminderId(reminder, userId) });

  // A due reminder can still be pending: Android may delay an alarm, and a flight east can put an
  // all-day reminder's time in the past before it has fired.
  const recordedEventIds = new Set(records.map(({ eventId }) => eventId));
  const dueReminders = listReminders(
    events.filter(({ id }) => recordedEventIds.has(id)),
    { afterMs: retentionStartMs, untilMs: cutoffMs, timeZone },
  );
  const dueIds = new Set(dueReminders.map((reminder) => getReminderId(reminder, userId)));

  const pastRecords = records.filter(
    ({ id, dueMs }) => dueIds.has(id) || (dueMs <= nowMs && dueMs > retentionStartMs),
  );
  const pastIds = pastRecords.map(({ id }) => id);
  return {
    upcoming: listUpcomingReminders(events, cutoffMs, timeZone)
      .map(addId)
      .filter(({ id }) => !pastIds.includes(id)),
    pastRecords,
    retainedIds: pastIds.filter((id) => dueIds.has(id)),
  };
}
