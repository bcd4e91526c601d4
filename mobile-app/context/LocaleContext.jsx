import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormat } from '../i18n/format.js';
import { i18n } from '../i18n/index.js';
import { useDevice } from './KissmileContext.jsx';

const LocaleContext = createContext(null);

export function LocaleProvider({ children }) {
  const device = useDevice();
  const [locale, setLocale] = useState(device.readLocale);
  // The person may have flown somewhere, or changed a setting, while the app was away.
  useEffect(
    () => device.appState.onChange((isActive) => isActive && setLocale(device.readLocale())),
    [device],
  );
  const value = useMemo(() => ({ ...locale, format: createFormat(locale) }), [locale]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={value}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export const useLocale = () => useContext(LocaleContext);

export const useFormat = () => useLocale().format;
