import { useLocale } from '../context/LocaleContext.jsx';

/** Returns the current date in the phone's time zone, as YYYY-MM-DD. */
export const useToday = () => useLocale().today;
