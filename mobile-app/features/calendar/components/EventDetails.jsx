import { createOccurrence } from '@kissmile/core';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, IconBubble, MediaRow, Text } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useMe } from '../../profile/index.js';
import { useEventText } from '../hooks/useEventText.js';
import { EVENT_TYPE_STYLES } from './eventStyles.js';

export function EventDetails({ occurrence }) {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const { user, partnerName: name } = useMe();
  const { formatTitle, formatTime, formatPartnerTime } = useEventText();
  const { event, localDate, startAt } = occurrence;
  const partnerTime = !event.allDay && formatPartnerTime(startAt);

  function formatRepeat() {
    const repeat = t(`event.repeats.${event.repeat}`);
    if (!event.repeatUntil) return repeat;
    const lastLocalDate = createOccurrence(event, event.repeatUntil, timeZone).localDate;
    return t('event.repeatUntil', { repeat, date: format.calendarDate(lastLocalDate) });
  }

  function formatOrigin() {
    if (event.isDerived) return t(`event.derivedFrom.${event.type}`);
    const key = event.updatedBy === user.id ? 'event.savedBySelf' : 'event.savedByPartner';
    return t(key, { name, when: format.dayAndTime(event.updatedAt) });
  }

  return (
    <>
      <MediaRow leading={<IconBubble size={52} {...EVENT_TYPE_STYLES[event.type]} />}>
        <Text variant="title" role="heading" selectable>
          {formatTitle(occurrence)}
        </Text>
      </MediaRow>
      <Card>
        <DetailRow icon={Calendar} label={t('eventForm.day')}>
          {t('format.weekdayAndDate', {
            weekday: format.weekday(localDate),
            date: format.calendarDate(localDate),
          })}
        </DetailRow>
        <DetailRow icon={Clock} label={t('eventForm.time')}>
          {formatTime(occurrence)}
        </DetailRow>
        {partnerTime && (
          <DetailRow icon={Globe} label={t('event.otherTimeZone')}>
            {partnerTime}
          </DetailRow>
        )}
        {event.repeat !== 'none' && (
          <DetailRow icon={Repeat} label={t('eventForm.repeat')}>
            {formatRepeat()}
          </DetailRow>
        )}
        {event.reminders.length > 0 && (
          <DetailRow icon={Bell} label={t('eventForm.reminders')}>
            {t('event.remindersBefore', {
              offsets: format.list(
                event.reminders.map((offset) => t(`eventForm.offsets.${offset}`)),
              ),
            })}
          </DetailRow>
        )}
        {event.note !== '' && (
          <DetailRow icon={MessageSquareText} label={t('event.note')} selectable>
            {event.note}
          </DetailRow>
        )}
      </Card>
      <Text variant="caption" tone="soft" centred>
        {formatOrigin()}
      </Text>
    </>
  );
}
