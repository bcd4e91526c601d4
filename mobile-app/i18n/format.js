import {
  countDaysBetween,
  getWallClock,
  millisBetween,
  MINUTE_MS,
  SECOND_MS,
} from '@kissmile/core';
import { i18n, t } from './index.js';
import { formatNumber } from './numberFormat.js';

const NEAR_DAYS = { '-1': 'format.yesterday', 0: 'format.today', 1: 'format.tomorrow' };

const twoDigits = (number) => String(number).padStart(2, '0');
const coordinates = ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
const formatPlace = (place) => place.label || coordinates(place);
// French and Spanish write months and weekdays in lower case, except at the start of a heading.
const capitalizeText = (text) => text[0].toUpperCase() + text.slice(1);

function formatMinutes(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t('format.minutes', { minutes });
  return t(minutes === 0 ? 'format.hours' : 'format.hoursAndMinutes', { hours, minutes });
}

/** Words in the app's language, with the date order and the clock of the phone. */
export function createFormat({ timeZone, uses24hourClock }) {
  const locale = i18n.language;
  // All formatters run in UTC on wall-clock values, so that one serves every time zone.
  function createFormatter(options) {
    let formatter;
    function formatValue(utcValue) {
      // Creating a formatter is slow, and a launch needs only a few of them.
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
      return formatter.format(new Date(utcValue));
    }
    // French writes "1er mars", for which Intl has no option.
    const hasOrdinalFirst = options.day && locale.startsWith('fr');
    if (hasOrdinalFirst) return (date) => formatValue(date).replace(/\b1(?=\s)/, '1er');
    return formatValue;
  }
  const shortDateOptions = { weekday: 'short', day: 'numeric', month: 'short' };
  const formatShortDate = createFormatter(shortDateOptions);
  const formatShortDateWithYear = createFormatter({ ...shortDateOptions, year: 'numeric' });
  const formatMonth = createFormatter({ month: 'long', year: 'numeric' });
  const hours = uses24hourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const formatClock = createFormatter({ ...hours, minute: '2-digit' });

  function formatTimeInZone(instant, zone) {
    const { date, time } = getWallClock(instant, zone);
    return formatClock(`${date}T${time}Z`);
  }

  function formatRelativeDate(date, now = Date.now()) {
    const today = getWallClock(now, timeZone).date;
    const nearDay = NEAR_DAYS[countDaysBetween(today, date)];
    if (nearDay) return t(nearDay);
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? formatShortDate(date) : formatShortDateWithYear(date);
  }

  /** Returns a formatter that adds the year to a date outside the current one. */
  function createDayAndMonthFormatter(month) {
    const formatWithoutYear = createFormatter({ day: 'numeric', month });
    const formatWithYear = createFormatter({ day: 'numeric', month, year: 'numeric' });
    const getCurrentYear = () => getWallClock(Date.now(), timeZone).date.slice(0, 4);
    return (date) =>
      date.startsWith(getCurrentYear()) ? formatWithoutYear(date) : formatWithYear(date);
  }

  const formatTime = (instant) => formatTimeInZone(instant, timeZone);
  const formatDay = (instant, now) => formatRelativeDate(getWallClock(instant, timeZone).date, now);

  return {
    time: formatTime,
    timeInZone: formatTimeInZone,
    day: formatDay,
    relativeDate: formatRelativeDate,
    dayAndTime: (instant, now) =>
      t('format.dayAndTime', { day: formatDay(instant, now), time: formatTime(instant) }),
    calendarDate: createFormatter({ day: 'numeric', month: 'long', year: 'numeric' }),
    dayAndMonth: createDayAndMonthFormatter('long'),
    shortDayAndMonth: createFormatter({ day: 'numeric', month: 'short' }),
    month: (date) => capitalizeText(formatMonth(date)),
    monthName: createFormatter({ month: 'long' }),
    year: createFormatter({ year: 'numeric' }),
    weekday: createFormatter({ weekday: 'short' }),
    list: (texts) => texts.join(t('format.listSeparator')),
    coordinates,
    place: formatPlace,
    trip: ({ pickup, destination }) => `${formatPlace(pickup)} → ${formatPlace(destination)}`,

    /** `amount` is a decimal string. Its cents are shown unless they are zero, in any currency. */
    money(amount, currency) {
      const digits = Number.isInteger(Number(amount)) ? 0 : 2;
      const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
      if (currency) Object.assign(options, { style: 'currency', currency });
      return formatNumber(Number(amount), locale, options);
    },

    // Rounded down, so that "3.0 km" always means three kilometres' worth of coins.
    distance: (metres) =>
      metres < 1000
        ? t('format.metres', { metres })
        : t('format.kilometres', { kilometres: Math.floor(metres / 100) / 10 }),

    fileSize: (byteCount) =>
      byteCount < 1e6
        ? t('format.kilobytes', { size: Math.ceil(byteCount / 1e3) })
        : t('format.megabytes', { size: Math.round(byteCount / 1e5) / 10 }),

    age: (ageMs) =>
      ageMs < MINUTE_MS
        ? t('format.seconds', { seconds: Math.max(1, Math.floor(ageMs / SECOND_MS)) })
        : formatMinutes(Math.floor(ageMs / MINUTE_MS)),
    duration: (seconds) => formatMinutes(Math.max(1, Math.round(seconds / 60))),
    timeUntil: (instant, now) => formatMinutes(Math.ceil(millisBetween(now, instant) / MINUTE_MS)),

    stopwatch(seconds) {
      const minutes = Math.floor(seconds / 60);
      const lead =
        minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
      return `${lead}:${twoDigits(seconds % 60)}`;
    },
  };
}
