import {
  addCalendarDays,
  continuesPeriod,
  countDaysBetween,
  findSuspectedSpotting,
} from '@kissmile/core';

// For how many days after the last flow day "Still going" is offered, past the expected end too.
const MAX_CONTINUATION_GAP_DAYS = 2;
const PERIOD_LENGTH_OPTIONS = [1, 2, 3, 4, 5, 6, 7];
// The length of an older period is unlikely to be remembered.
const RECENT_PERIOD_COUNT = 3;

function getExpectedEnd({ start, end }, { periodLength }) {
  const forecastEnd = addCalendarDays(start, periodLength - 1);
  return end > forecastEnd ? end : forecastEnd;
}

/**
 * Returns `{ start, end, expectedEnd }` of the period that is under way on `today`, or null.
 * An entry with no flow after its last flow day ends it early.
 */
export function findCurrentPeriod({ days, periods, forecast, today }) {
  const period = periods.at(-1);
  if (!period) return null;
  const expectedEnd = getExpectedEnd(period, forecast);
  if (today > expectedEnd || days.some(({ date }) => date > period.end)) return null;
  return { start: period.start, end: period.end, expectedEnd };
}

/** Returns the name of the one-tap action that logs flow for `today`, or null if none fits. */
export function getQuickAction({ periods, currentPeriod, today }) {
  const lastPeriod = periods.at(-1);
  if (!lastPeriod || !continuesPeriod(lastPeriod, today)) return 'start';
  const gapDays = countDaysBetween(lastPeriod.end, today);
  const mayContinue = currentPeriod || gapDays <= MAX_CONTINUATION_GAP_DAYS;
  return gapDays > 0 && mayContinue ? 'continue' : null;
}

/** Returns the flow that a new entry on `date` starts with. */
export function getInitialFlow({ daysByDate, periods, forecast }, date) {
  // The first entry is nearly always the start of the last period.
  if (periods.length === 0) return 'medium';

  const period = periods.findLast(({ start }) => start < date);
  if (!period || date > getExpectedEnd(period, forecast)) return 'none';

  let previousDate = addCalendarDays(date, -1);
  while (!daysByDate.has(previousDate)) previousDate = addCalendarDays(previousDate, -1);
  return daysByDate.get(previousDate).flow;
}

/**
 * Returns `{ firstDay, lengthOptions }` for the latest past period of which only the first day is
 * logged, or null. No option reaches past `today`, or joins the period to the next one.
 */
export function findIncompletePeriod({ daysByDate, periods, currentPeriod, today }) {
  const suspectedSpotting = findSuspectedSpotting(periods);
  const isPast = ({ start }) =>
    start !== currentPeriod?.start && countDaysBetween(start, today) > MAX_CONTINUATION_GAP_DAYS;
  const hasUnknownEnd = ({ start, end, flowDays }) =>
    start === end && !flowDays[0].isFlowConfirmed && !daysByDate.has(addCalendarDays(end, 1));
  const period = periods
    .slice(-RECENT_PERIOD_COUNT)
    .findLast((other) => other !== suspectedSpotting && isPast(other) && hasUnknownEnd(other));
  if (!period) return null;

  const nextPeriod = periods.find(({ start }) => start > period.start);
  const lengthOptions = PERIOD_LENGTH_OPTIONS.filter((length) => {
    const end = addCalendarDays(period.start, length - 1);
    return nextPeriod ? !continuesPeriod({ end }, nextPeriod.start) : end <= today;
  });
  return lengthOptions.length > 1 ? { firstDay: period.flowDays[0], lengthOptions } : null;
}
