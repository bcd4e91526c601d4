import { addCalendarDays, addCalendarMonths, countDaysBetween } from './calendar-dates.js';

/** Returns the first date of each day of `period` YYYY-MM or month of YYYY, then the date after it. */
export function listRecapBoundaries(period) {
  if (period.length === 4)
    return Array.from({ length: 13 }, (_, index) => addCalendarMonths(`${period}-01-01`, index));
  const firstDate = `${period}-01`;
  const dayCount = countDaysBetween(firstDate, addCalendarMonths(firstDate, 1));
  return Array.from({ length: dayCount + 1 }, (_, index) => addCalendarDays(firstDate, index));
}
