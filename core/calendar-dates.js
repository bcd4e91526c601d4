// Arithmetic on calendar dates in the form YYYY-MM-DD. No time zone is involved.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { DAY_MS, toInstant } from './time.js';

const formatUtcDate = (time) => toInstant(time).slice(0, 10);

/** Tells a calendar date from an ISO 8601 instant. */
export const isCalendarDate = (text) => !text.includes('T');

export const addCalendarDays = (date, count) => formatUtcDate(Date.parse(date) + count * DAY_MS);

/** In a shorter month, the result is its last day. */
export const addCalendarMonths = (date, count) =>
  formatUtcDate(addMonths(new UTCDateMini(date), count).getTime());

export const countDaysBetween = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

/** Counts month boundaries, so that 31 January to 1 February is 1. */
export const countMonthsBetween = (fromDate, toDate) =>
  differenceInCalendarMonths(new UTCDateMini(toDate), new UTCDateMini(fromDate));

export function getMonthRange(date) {
  const fromDate = `${date.slice(0, 7)}-01`;
  return { fromDate, toDate: addCalendarDays(addCalendarMonths(fromDate, 1), -1) };
}
