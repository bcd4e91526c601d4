import { findNextOccurrence, getWallClock, HOUR_MS, listOccurrences } from '@kissmile/core';

const CELEBRATION_TYPES = ['birthday', 'anniversary'];
const DAILY_EVENT_LEAD_MS = HOUR_MS;

const isTimed = ({ allDay }) => !allDay;

function findCelebration(events, date, timeZone) {
  const celebrations = events.filter(({ type }) => CELEBRATION_TYPES.includes(type));
  return listOccurrences(celebrations, { fromDate: date, toDate: date, timeZone })[0];
}

/** Of the next day with an occurrence, returns its celebration, else a timed one, else any. */
function findNextHighlight(events, nowMs, timeZone) {
  const next = findNextOccurrence(events, nowMs, timeZone);
  if (!next) return null;

  const celebration = findCelebration(events, next.localDate, timeZone);
  if (celebration) return celebration;
  if (isTimed(next.event)) return next;

  const nextTimed = findNextOccurrence(events.filter(isTimed), nowMs, timeZone);
  return nextTimed?.localDate === next.localDate ? nextTimed : next;
}

/**
 * Returns the occurrence that Home counts down to, or null. Today's birthday or anniversary wins
 * all day. A daily event would always be next, so it is returned only if it is timed, and either
 * starts within `DAILY_EVENT_LEAD_MS` or has no other event to hide.
 */
export function findHomeOccurrence(events, nowMs, timeZone) {
  const nonDailyEvents = events.filter(({ repeat }) => repeat !== 'daily');
  const celebration = findCelebration(nonDailyEvents, getWallClock(nowMs, timeZone).date, timeZone);
  if (celebration) return celebration;

  const nextTimed = findNextOccurrence(events.filter(isTimed), nowMs, timeZone);
  if (nextTimed && Date.parse(nextTimed.startAt) - nowMs <= DAILY_EVENT_LEAD_MS) return nextTimed;
  return findNextHighlight(nonDailyEvents, nowMs, timeZone) ?? nextTimed;
}
