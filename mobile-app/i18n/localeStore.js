import { resolveLanguage } from '@kissmile/core';
import { createStore } from 'zustand/vanilla';
import { i18n } from './index.js';

/**
 * Holds the phone's locale settings, with `languageTag` as the app's language in the phone's
 * region, and keeps i18next on that language. It needs no screen, because background tasks have none.
 */
export function createLocaleStore(device, preferences) {
  function applyLocale() {
    const { languageTags, ...settings } = device.readLocale();
    const chosenLanguage = preferences.store.getState().language;
    const language = chosenLanguage === 'system' ? resolveLanguage(languageTags) : chosenLanguage;
    const languageTag = settings.region ? `${language}-${settings.region}` : language;
    if (languageTag !== i18n.language) i18n.changeLanguage(languageTag);
    return { ...settings, languageTag };
  }

  const store = createStore(applyLocale);
  preferences.store.subscribe(() => store.setState(applyLocale()));
  // The user may have flown somewhere, or changed a setting, while the app was away.
  device.appState.onChange((isActive) => isActive && store.setState(applyLocale()));
  return store;
}
