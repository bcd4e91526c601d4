import { getUtcOffsetMs, getWallClock, isKnownTimeZone } from '@kissmile/core';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';

export function useEventText() {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const { user, partner, partnerName: name } = useMe();

  return {
    formatTitle({ event, date }) {
      if (!event.isDerived) return event.title;
      if (event.type === 'birthday')
        return t(event.userId === user.id ? 'occasions.ownBirthday' : 'occasions.partnerBirthday', {
          name,
        });
      const yearCount = Number(date.slice(0, 4)) - Number(event.startAt.slice(0, 4));
      return t('calendar.anniversary', { count: yearCount });
    },

    formatTime: ({ event, startAt }) =>
      event.allDay ? t('calendar.allDay') : format.time(startAt),

    /** Returns `instant` on the partner's clock, or null if that shows the same time as this one. */
    formatPartnerTime(instant) {
      if (!isKnownTimeZone(partner.timeZone)) return null;
      const timeMs = Date.parse(instant);
      if (getUtcOffsetMs(partner.timeZone, timeMs) === getUtcOffsetMs(timeZone, timeMs))
        return null;
      const time = format.timeInZone(instant, partner.timeZone);
      const partnerDate = getWallClock(instant, partner.timeZone).date;
      return partnerDate === getWallClock(instant, timeZone).date
        ? t('calendar.partnerTime', { time, name })
        : t('calendar.partnerDayAndTime', { weekday: format.weekday(partnerDate), time, name });
    },
  };
}
