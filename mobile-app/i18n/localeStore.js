import { resolveLanguage } from '@kissmile/core';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { i18n } from './index.js';

// Hermes on Android replaces a tag that it lacks, such as fr-US, with the phone's own locale.
function getLanguageTag(language, region) {
  if (!region) return language;
  return Intl.DateTimeFormat.supportedLocalesOf(`${language}-${region}`)[0] ?? language;
}

/**
 * Holds the phone's locale settings, with `languageTag` as the app's language in the phone's
 * region, and keeps i18next on that language. It needs no screen, because background tasks have none.
 */
export function createLocaleStore(device, preferences) {
  function applyLocale() {
    const { languageTags, ...settings } = device.readLocale();
    const chosenLanguage = preferences.store.getState().language;
    const language = chosenLanguage === 'system' ? resolveLanguage(languageTags) : chosenLanguage;
    const languageTag = getLanguageTag(language, settings.region);
    if (languageTag !== i18n.language) i18n.changeLanguage(languageTag);
    return { ...settings, languageTag };
  }

  const store = createStore(applyLocale);

  function refreshLocale() {
    const locale = applyLocale();
    if (!shallow(locale, store.getState())) store.setState(locale);
  }

  preferences.store.subscribe(refreshLocale);
  // The user may have flown somewhere, or changed a setting, while the app was away.
  device.appState.onChange((isActive) => isActive && refreshLocale());
  return store;
}
