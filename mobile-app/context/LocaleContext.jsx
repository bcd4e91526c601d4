import { getWallClock, MINUTE_MS } from '@kissmile/core';
import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { useNow } from '../hooks/useNow.js';
import { createFormat } from '../i18n/format.js';
import { i18n } from '../i18n/index.js';
import { useKissmile } from './KissmileContext.jsx';

const LocaleContext = createContext(null);

export function LocaleProvider({ children }) {
  const locale = useStore(useKissmile().localeStore);
  const today = getWallClock(useNow(MINUTE_MS), locale.timeZone).date;
  // A new value at midnight re-renders the memoized rows that say "Today" or "Tomorrow".
  const value = useMemo(
    () => ({ ...locale, today, format: createFormat(locale) }),
    [locale, today],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={value}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export const useLocale = () => useContext(LocaleContext);

export const useFormat = () => useLocale().format;
