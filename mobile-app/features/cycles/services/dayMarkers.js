import { countDaysBetween } from '@kissmile/core';

const PREDICTED_CYCLE_COUNT = 3;

/** Whether `date` is within `dayCount` days from `firstDate`, or from one of its later repeats. */
function isInPredictedRange(date, firstDate, dayCount, cycleLength) {
  const offset = countDaysBetween(firstDate, date);
  return (
    offset >= 0 && offset < PREDICTED_CYCLE_COUNT * cycleLength && offset % cycleLength < dayCount
  );
}

/** Returns which of 'flow', 'logged', 'predicted' and 'ovulation' apply to `date`. */
export function listDayMarkers(date, { daysByDate, forecast, currentPeriod }) {
  const day = daysByDate.get(date);
  if (day && day.flow !== 'none') return ['flow'];

  const { nextStart, ovulation, periodLength, cycleLength } = forecast;
  const markers = day ? ['logged'] : [];
  if (!nextStart) return markers;
  const isRemainingDay =
    currentPeriod && date > currentPeriod.end && date <= currentPeriod.expectedEnd;
  if (isRemainingDay || isInPredictedRange(date, nextStart, periodLength, cycleLength))
    markers.push('predicted');
  else if (isInPredictedRange(date, ovulation, 1, cycleLength)) markers.push('ovulation');
  return markers;
}
