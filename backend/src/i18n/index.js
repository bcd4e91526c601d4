import { resolveLanguage } from '@kissmile/core';
import { createInstance } from 'i18next';
import Negotiator from 'negotiator';
import { en } from './en.js';
import { es } from './es.js';
import { fr } from './fr.js';
import { zhHant } from './zh-Hant.js';

export const CATALOGS = { en, es, fr, 'zh-Hant': zhHant };

const i18n = createInstance();
await i18n.init({
  fallbackLng: 'en',
  // The cache would keep one formatter for each distinct value.
  cacheInBuiltFormats: false,
  // Everything made here is plain text, never HTML.
  interpolation: { escapeValue: false },
});
for (const [language, catalog] of Object.entries(CATALOGS))
  i18n.addResourceBundle(language, 'translation', catalog);

export const getTranslator = (language) => i18n.getFixedT(language);

/** Follows Accept-Language, and otherwise the caller's stored locale. */
export const getRequestLanguage = (request) =>
  resolveLanguage([...new Negotiator(request).languages(), request.caller?.locale ?? 'en']);
