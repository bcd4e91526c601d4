import { DAY_MS, millisBetween, wallClock } from '@kissmile/core';
import { i18n, t } from './index.js';

const NEAR_DAYS = { '-1': 'format.yesterday', 0: 'format.today', 1: 'format.tomorrow' };

const twoDigits = (number) => String(number).padStart(2, '0');
const coordinates = ({ lat, lng }) => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

/** Words in the app's language, with the date order and the clock of the phone. */
export function createFormat({ region, timeZone, uses24hourClock }) {
  const locale = region ? `${i18n.language}-${region}` : i18n.language;
  const dayOptions = { timeZone, weekday: 'short', day: 'numeric', month: 'short' };
  const thisYear = new Intl.DateTimeFormat(locale, dayOptions);
  const otherYear = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const calendar = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  const hours = uses24hourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };
  const clock = new Intl.DateTimeFormat(locale, { timeZone, ...hours, minute: '2-digit' });

  const time = (instant) => clock.format(new Date(instant));

  function day(instant) {
    const today = wallClock(Date.now(), timeZone).date;
    const { date } = wallClock(instant, timeZone);
    const nearDay = NEAR_DAYS[millisBetween(today, date) / DAY_MS];
    if (nearDay) return t(nearDay);
    return (date.slice(0, 4) === today.slice(0, 4) ? thisYear : otherYear).format(
      new Date(instant),
    );
  }

  return {
    time,
    day,
    coordinates,
    dayAndTime: (instant) => t('format.dayAndTime', { day: day(instant), time: time(instant) }),
    calendarDate: (date) => calendar.format(new Date(date)),
    place: (place) => place.label || coordinates(place),

    /** `amount` is a decimal string. Its cents are shown unless they are zero, in any currency. */
    money(amount, currency) {
      const digits = Number.isInteger(Number(amount)) ? 0 : 2;
      const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
      if (currency) Object.assign(options, { style: 'currency', currency });
      return new Intl.NumberFormat(locale, options).format(Number(amount));
    },

    // Rounded down, so that "3.0 km" always means three kilometres' worth of coins.
    distance: (metres) =>
      metres < 1000
        ? t('format.metres', { metres })
        : t('format.kilometres', { kilometres: Math.floor(metres / 100) / 10 }),

    duration(seconds) {
      const minutes = Math.max(1, Math.round(seconds / 60));
      return minutes < 60
        ? t('format.minutes', { minutes })
        : t('format.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },

    stopwatch(seconds) {
      const minutes = Math.floor(seconds / 60);
      const lead =
        minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
      return `${lead}:${twoDigits(seconds % 60)}`;
    },
  };
}
