// The period log's rules. Every date is a calendar date, and `days` may be in any order.
import { addCalendarDays, countDaysBetween } from './calendar-dates.js';
import { getInstantAt } from './time.js';

export const FLOWS = ['none', 'light', 'medium', 'heavy'];
export const SYMPTOMS = [
  'cramps',
  'headache',
  'backache',
  'bloating',
  'tender_breasts',
  'fatigue',
  'mood_swings',
  'cravings',
  'nausea',
  'acne',
  'poor_sleep',
  'spotting',
];

/** `isCycleExcluded` is null until the owner has decided whether that day's cycle counts. */
export const CYCLE_DAY_DEFAULTS = {
  flow: 'none',
  symptoms: [],
  note: '',
  isCycleExcluded: null,
  isFlowConfirmed: false,
};

const MAX_FLOW_GAP_DAYS = 7;
const MIN_CYCLE_COUNT = 2;
const MAX_CYCLE_COUNT = 6;
const DEFAULT_CYCLE_LENGTH = 28;
const DEFAULT_PERIOD_LENGTH = 5;
const OVULATION_LEAD_DAYS = 14;
const MIN_MARGIN_DAYS = 2;
const REMINDER_LEAD_DAYS = 2;
const MISSED_PERIOD_LENGTH_RATIO = 1.6;
const MAX_SPOTTING_DAY_COUNT = 2;
const MIN_USUAL_CYCLE_LENGTH = 21;

const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

const getLowerMedian = (values) =>
  [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];

function getStandardDeviation(values) {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

export const canUseProxyMode = (user) => user.gender === 'male';

/** Whether flow on `date` would belong to `period` instead of starting a new one. */
export const continuesPeriod = (period, date) =>
  countDaysBetween(period.end, date) <= MAX_FLOW_GAP_DAYS;

/** Returns `{ start, end, flowDays }` for each period, oldest first. */
export function listPeriods(days) {
  const flowDays = days.filter(({ flow }) => flow !== 'none');
  const periods = [];
  for (const day of flowDays.sort((a, b) => (a.date < b.date ? -1 : 1))) {
    const period = periods.at(-1);
    if (period && continuesPeriod(period, day.date)) {
      period.end = day.date;
      period.flowDays.push(day);
    } else {
      periods.push({ start: day.date, end: day.date, flowDays: [day] });
    }
  }
  return periods;
}

/** Returns `{ start, length, isExcluded, isReviewed }` for each complete cycle, oldest first. */
export function listCycles(periods) {
  return periods.slice(0, -1).map(({ start, flowDays }, index) => {
    // Any flow day may hold the decision, because a backdated entry can move the start.
    const reviewedDay = flowDays.find(({ isCycleExcluded }) => isCycleExcluded !== null);
    return {
      start,
      length: countDaysBetween(start, periods[index + 1].start),
      isExcluded: reviewedDay?.isCycleExcluded ?? false,
      isReviewed: Boolean(reviewedDay),
    };
  });
}

const selectCountedCycles = (periods) =>
  listCycles(periods)
    .filter(({ isExcluded }) => !isExcluded)
    .slice(-MAX_CYCLE_COUNT);

function getPeriodLength(periods, today) {
  const lengths = periods
    .filter((period) => !continuesPeriod(period, today))
    .map(({ start, end }) => countDaysBetween(start, end) + 1);
  return lengths.length > 0 ? Math.round(getMean(lengths)) : DEFAULT_PERIOD_LENGTH;
}

/**
 * `nextStart` and `ovulation` are null until a period is logged. The start is likely within
 * `marginDays` of `nextStart`. `cycleCount` is 0 while `cycleLength` is the default.
 */
export function getForecast(periods, today) {
  const countedLengths = selectCountedCycles(periods).map(({ length }) => length);
  const cycleCount = countedLengths.length >= MIN_CYCLE_COUNT ? countedLengths.length : 0;
  const lengths = cycleCount > 0 ? countedLengths : [DEFAULT_CYCLE_LENGTH];
  const cycleLength = Math.round(getMean(lengths));
  const nextStart = periods.length > 0 ? addCalendarDays(periods.at(-1).start, cycleLength) : null;
  return {
    nextStart,
    ovulation: nextStart && addCalendarDays(nextStart, -OVULATION_LEAD_DAYS),
    cycleLength,
    cycleCount,
    periodLength: getPeriodLength(periods, today),
    marginDays: Math.max(MIN_MARGIN_DAYS, Math.ceil(1.5 * getStandardDeviation(lengths))),
  };
}

export const getCycleReminderTime = (nextStart, timeZone) =>
  getInstantAt(addCalendarDays(nextStart, -REMINDER_LEAD_DAYS), '09:00:00', timeZone);

/** Returns the latest unreviewed cycle in the mean that is long enough to be two, or undefined. */
export function findSuspectedMissedPeriod(periods) {
  const cycles = selectCountedCycles(periods);
  return cycles.findLast((cycle) => {
    const otherLengths = cycles.filter((other) => other !== cycle).map(({ length }) => length);
    const usualLengths = otherLengths.filter((length) => length >= MIN_USUAL_CYCLE_LENGTH);
    const typicalLength = getLowerMedian(usualLengths) ?? DEFAULT_CYCLE_LENGTH;
    return !cycle.isReviewed && cycle.length >= MISSED_PERIOD_LENGTH_RATIO * typicalLength;
  });
}

/** Returns the latest short, light period that starts unusually near another, or undefined. */
export function findSuspectedSpotting(periods) {
  const recentPeriods = periods.slice(-(MAX_CYCLE_COUNT + 1));
  return recentPeriods.findLast(({ start, flowDays }, index) => {
    const isNearAnother = [recentPeriods[index - 1], recentPeriods[index + 1]].some(
      (other) => other && Math.abs(countDaysBetween(start, other.start)) < MIN_USUAL_CYCLE_LENGTH,
    );
    return (
      isNearAnother &&
      flowDays.length <= MAX_SPOTTING_DAY_COUNT &&
      flowDays.every(({ flow, isFlowConfirmed }) => flow === 'light' && !isFlowConfirmed)
    );
  });
}
