import { getWallClock, MINUTE_MS } from '@kissmile/core';
import { useLocale } from '../context/LocaleContext.jsx';
import { useNow } from './useNow.js';

/** Returns the current date in the phone's time zone, as YYYY-MM-DD. */
export const useToday = () => getWallClock(useNow(MINUTE_MS), useLocale().timeZone).date;
