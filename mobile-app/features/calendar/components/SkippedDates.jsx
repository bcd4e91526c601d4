import { createOccurrence, isSeriesDate } from '@kissmile/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Button, ListRow } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useQueueWrite } from '../../../hooks/useQueueWrite.js';
import { useToday } from '../../../hooks/useToday.js';
import { useMe } from '../../profile/index.js';
import { createEventUpdateWrite } from '../services/index.js';

/** Offers to restore each skipped occurrence that is still to come, and the one on `shownDate`. */
export function SkippedDates({ event, shownDate }) {
  const { t } = useTranslation();
  const { format, timeZone } = useLocale();
  const me = useMe();
  const queueWrite = useQueueWrite();
  const today = useToday();

  // After a series is moved, some skipped dates no longer match any occurrence.
  const skippedOccurrences = event.skippedDates
    .filter((date) => isSeriesDate(event, date))
    .map((date) => createOccurrence(event, date, timeZone))
    .filter(({ date, localDate }) => localDate >= today || date === shownDate);

  const restoreOccurrence = (restoreDate) =>
    queueWrite(createEventUpdateWrite(me, event.id, { restoreDate }));

  return skippedOccurrences.map(({ date, localDate }) => (
    <ListRow
      key={date}
      icon={CalendarX}
      iconTone="neutral"
      title={format.relativeDate(localDate)}
      subtitle={t('event.skipped')}
    >
      <Button
        small
        variant="soft"
        title={t('event.restore')}
        onPress={() => restoreOccurrence(date)}
      />
    </ListRow>
  ));
}
