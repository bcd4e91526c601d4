import { getInstantAt, getUtcOffsetMs } from '@kissmile/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { CalendarDateField, CheckRow, ClockTimeField, Notice } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useEventText } from '../hooks/useEventText.js';

export function EventStartFields({ form: { values, change } }) {
  const { t } = useTranslation();
  return (
    <>
      <CheckRow
        icon={Sun}
        iconTone="warning"
        title={t('calendar.allDay')}
        subtitle={t('eventForm.allDayHint')}
        checked={values.allDay}
        onChange={(allDay) => change({ allDay })}
      />
      <CalendarDateField
        icon={Calendar}
        label={t(values.repeat === 'none' ? 'eventForm.day' : 'eventForm.firstDay')}
        value={values.date}
        onChange={(date) => change({ date })}
      />
      {!values.allDay && (
        <>
          <ClockTimeField
            icon={Clock}
            label={t('eventForm.time')}
            value={values.time}
            onChange={(time) => change({ time })}
          />
          <TimeZoneNotice values={values} />
        </>
      )}
    </>
  );
}

/** Shows the start on the other clock: the user's if the event has another zone, else the partner's. */
function TimeZoneNotice({ values }) {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const { formatPartnerTime } = useEventText();
  const startAt = getInstantAt(values.date, values.time, values.timeZone);
  const startMs = Date.parse(startAt);
  const isOwnClock = getUtcOffsetMs(values.timeZone, startMs) === getUtcOffsetMs(timeZone, startMs);
  const city = values.timeZone.split('/').at(-1).replaceAll('_', ' ');
  const text = isOwnClock
    ? formatPartnerTime(startAt)
    : t('eventForm.otherZone', { city, when: format.dayAndTime(startAt) });
  return text && <Notice icon={Globe} tone="info" text={text} />;
}
