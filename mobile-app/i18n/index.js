// Hermes has no Intl.PluralRules, and i18next looks for it as it loads.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './locales/en/index.js';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing here becomes HTML.
  interpolation: { escapeValue: false },
});

/** For code that runs with no screen. Components call `useTranslation`. */
export const t = i18n.t;
