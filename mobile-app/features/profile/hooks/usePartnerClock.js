import { getUtcOffsetMs, getWallClock, isKnownTimeZone } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useMe } from '../components/MeProvider.jsx';

/**
 * Returns a function that gives `{ text, hour }` of an instant on the partner's clock, or null if
 * that shows the same time as this phone's. `text` has the weekday if the dates differ.
 */
export function usePartnerClock() {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const { partner } = useMe();

  return function readPartnerClock(instant) {
    if (!isKnownTimeZone(partner.timeZone)) return null;
    const timeMs = new Date(instant).getTime();
    if (getUtcOffsetMs(partner.timeZone, timeMs) === getUtcOffsetMs(timeZone, timeMs)) return null;

    const { date, hour } = getWallClock(timeMs, partner.timeZone);
    const time = format.timeInZone(timeMs, partner.timeZone);
    const isSameDate = date === getWallClock(timeMs, timeZone).date;
    return {
      hour,
      text: isSameDate ? time : t('format.weekdayAndTime', { weekday: format.weekday(date), time }),
    };
  };
}
