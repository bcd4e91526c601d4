import { getCalendars, getLocales } from 'expo-localization';

/** Asks the system each time, because the JavaScript engine keeps the zone it started in. */
export function readLocale() {
  const locales = getLocales();
  const [{ regionCode, currencyCode }] = locales;
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    region: regionCode,
    currency: currencyCode ?? null,
    timeZone: timeZone ?? 'UTC',
    uses24hourClock,
    // The library counts from Sunday as 1, and Date from Sunday as 0.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
