const formattersByKey = new Map();

/** Reuses formatters, because on Android each new one searches all of the system's locales. */
export function formatNumber(value, locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formattersByKey.has(key)) formattersByKey.set(key, new Intl.NumberFormat(locale, options));
  return formattersByKey.get(key).format(value);
}
