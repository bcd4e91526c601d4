import { findNextOccurrence } from '@kissmile/core';

/**
 * Returns the occurrence that Home counts down to, or null. On one day, a timed occurrence wins
 * over an all-day one. A daily all-day event is ignored, because it would always be next.
 */
export function findHomeOccurrence(events, nowMs, timeZone) {
  const candidates = events.filter(({ allDay, repeat }) => !(allDay && repeat === 'daily'));
  const next = findNextOccurrence(candidates, nowMs, timeZone);
  if (!next?.event.allDay) return next;

  const timedEvents = events.filter(({ allDay }) => !allDay);
  const nextTimed = findNextOccurrence(timedEvents, nowMs, timeZone);
  return nextTimed?.localDate === next.localDate ? nextTimed : next;
}
