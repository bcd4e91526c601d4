import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useMe, usePartnerClock } from '../../profile/index.js';

export function useEventText() {
  const { t } = useTranslation();
  const format = useFormat();
  const readPartnerClock = usePartnerClock();
  const { user, partnerName: name } = useMe();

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
      const clock = readPartnerClock(instant);
      return clock && t('calendar.partnerTime', { time: clock.text, name });
    },
  };
}
