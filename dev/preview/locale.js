import { phone } from './desk.js';

// Browsers do not report a currency.
const CURRENCY_BY_REGION = { US: 'USD', GB: 'GBP', JP: 'JPY', MX: 'MXN', NZ: 'NZD', TW: 'TWD' };
const SUNDAY_FIRST_REGIONS = ['US', 'JP', 'MX', 'TW'];

/** The settings of the city chosen beside the phone, or else the browser's. */
export function readLocale() {
  const { city } = phone.state;
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(city?.languageTag, {
    hour: 'numeric',
    timeZone: city?.timeZone,
  }).resolvedOptions();
  const region = new Intl.Locale(locale).region ?? null;
  return {
    languageTags: [locale],
    region,
    currency: CURRENCY_BY_REGION[region] ?? 'EUR',
    timeZone,
    uses24hourClock: !hour12,
    firstWeekday: SUNDAY_FIRST_REGIONS.includes(region) ? 0 : 1,
  };
}
