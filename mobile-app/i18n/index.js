// Hermes has no Intl.PluralRules, and i18next looks for it as it loads.
import 'intl-pluralrules';
import { getItemKey, LANGUAGES } from '@kissmile/core';
import { createInstance } from 'i18next';
import { CATALOGS } from './locales/index.js';
import { formatNumber } from './numberFormat.js';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries(CATALOGS).map(([language, translation]) => [language, { translation }]),
  ),
  initAsync: false,
  // Nothing here becomes HTML.
  interpolation: { escapeValue: false },
});

// The built-in `number` format creates and keeps one formatter for each distinct value.
i18n.services.formatter.add('number', (value, locale, { minimumFractionDigits }) =>
  formatNumber(value, locale, { minimumFractionDigits }),
);

/** For code that runs with no screen. Components call `useTranslation`. */
export const t = i18n.t;

/** Tells whether a user's `text` is the message `key` in any language, ignoring case and spacing. */
export const isTranslationOf = (text, key) =>
  LANGUAGES.some(
    (language) => getItemKey(i18n.getResource(language, 'translation', key)) === getItemKey(text),
  );
