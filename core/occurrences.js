import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
} from './calendar-dates.js';
import { getFirstDate } from './events.js';
import { getInstantAt, getWallClock } from './time.js';

const DAY_UNIT = { addUnits: addCalendarDays, countUnits: countDaysBetween };
const MONTH_UNIT = { addUnits: addCalendarMonths, countUnits: countMonthsBetween };
const REPEAT_RULES = {
  daily: { ...DAY_UNIT, interval: 1 },
  weekly: { ...DAY_UNIT, interval: 7 },
  monthly: { ...MONTH_UNIT, interval: 1 },
  yearly: { ...MONTH_UNIT, interval: 12 },
};

// UTC offsets differ by up to 26 hours, so an instant's date differs by up to 2 days between zones.
const MAX_ZONE_DIFFERENCE_DAYS = 2;

/**
 * Returns the dates from `fromDate` to `toDate`, inclusive, on which `event` occurs in its own
 * time zone. The cost depends on the range only, not on the age of the event.
 */
function listOccurrenceDates(event, fromDate, toDate) {
  const firstDate = getFirstDate(event);
  if (event.repeat === 'none')
    return firstDate >= fromDate && firstDate <= toDate ? [firstDate] : [];

  const { addUnits, countUnits, interval } = REPEAT_RULES[event.repeat];
  const lastDate = event.repeatUntil && event.repeatUntil < toDate ? event.repeatUntil : toDate;
  const firstIndex = Math.max(0, Math.floor(countUnits(firstDate, fromDate) / interval));
  const lastIndex = Math.floor(countUnits(firstDate, lastDate) / interval);
  const dates = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    // Always counted from the first date, so that 31 January leads to 28 February, then 31 March.
    const date = addUnits(firstDate, index * interval);
    if (date >= fromDate && date <= lastDate && !event.skippedDates.includes(date))
      dates.push(date);
  }
  return dates;
}

/** Tells whether `event`'s repeat rule includes `date`, skipped or not. */
export const isSeriesDate = (event, date) =>
  listOccurrenceDates({ ...event, skippedDates: [] }, date, date).length > 0;

/**
 * Returns the occurrence of `event` on `date`, a date in the event's zone. Its `startAt` is an
 * instant, or a date if the event is all-day. Its `localDate` is in `viewerTimeZone`.
 */
export const createOccurrence = (event, date, viewerTimeZone) =>
  createOccurrences(event, [date], viewerTimeZone)[0];

function createOccurrences(event, dates, viewerTimeZone) {
  const first = !event.allDay && getWallClock(event.startAt, event.timeZone);
  return dates.map((date) => {
    const id = `${event.id}/${date}`;
    if (event.allDay) return { id, event, date, startAt: date, localDate: date };

    const startAt =
      date === first.date ? event.startAt : getInstantAt(date, first.time, event.timeZone);
    return { id, event, date, startAt, localDate: getWallClock(startAt, viewerTimeZone).date };
  });
}

function compareOccurrences(a, b) {
  if (a.localDate !== b.localDate) return a.localDate < b.localDate ? -1 : 1;
  if (a.event.allDay !== b.event.allDay) return a.event.allDay ? -1 : 1;
  if (a.startAt !== b.startAt) return a.startAt < b.startAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}

/** Rules out most of a long history by comparing text, before any time zone arithmetic. */
function mayOccurBetween({ startAt, repeat, repeatUntil }, fromDate, toDate) {
  const utcStartDate = startAt.slice(0, 10);
  const lastDate = repeat === 'none' ? utcStartDate : repeatUntil;
  return utcStartDate <= toDate && (!lastDate || lastDate >= fromDate);
}

/** Returns the occurrences from `fromDate` to `toDate`, inclusive, in `timeZone`, soonest first. */
export function listOccurrences(events, { fromDate, toDate, timeZone }) {
  const searchFromDate = addCalendarDays(fromDate, -MAX_ZONE_DIFFERENCE_DAYS);
  const searchToDate = addCalendarDays(toDate, MAX_ZONE_DIFFERENCE_DAYS);
  return events
    .filter((event) => mayOccurBetween(event, searchFromDate, searchToDate))
    .flatMap((event) =>
      createOccurrences(event, listOccurrenceDates(event, searchFromDate, searchToDate), timeZone),
    )
    .filter(({ localDate }) => localDate >= fromDate && localDate <= toDate)
    .sort(compareOccurrences);
}

/** Like `listOccurrences`, but lazy: a caller that stops early does not pay for the whole range. */
export function* iterateOccurrences(events, { fromDate, toDate, timeZone }) {
  let chunkFromDate = fromDate;
  for (let dayCount = 4; chunkFromDate <= toDate; dayCount *= 2) {
    const chunkEndDate = addCalendarDays(chunkFromDate, dayCount - 1);
    const chunkToDate = chunkEndDate < toDate ? chunkEndDate : toDate;
    yield* listOccurrences(events, { fromDate: chunkFromDate, toDate: chunkToDate, timeZone });
    chunkFromDate = addCalendarDays(chunkToDate, 1);
  }
}

/** Returns the first occurrence within a year of `now` that is all-day or has not started, or null. */
export function findNextOccurrence(events, now, timeZone) {
  const fromDate = getWallClock(now, timeZone).date;
  const range = { fromDate, toDate: addCalendarMonths(fromDate, 12), timeZone };
  for (const occurrence of iterateOccurrences(events, range)) {
    if (occurrence.event.allDay || Date.parse(occurrence.startAt) > now) return occurrence;
  }
  return null;
}
