import { getCalendars, getLocales } from 'expo-localization';

/** Asks the system each time, because the JavaScript engine keeps the zone it started in. */
export function readLocale() {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    region: regionCode,
    currency: currencyCode ?? null,
    timeZone: timeZone ?? 'UTC',
    uses24hourClock,
  };
}
