import {
  addCalendarMonths,
  createOccurrence,
  getFirstDate,
  isSeriesDate,
  iterateOccurrences,
} from '@kissmile/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { IconButton, Notice, QueryStatus, Screen, TopBar } from '../../../components/index.js';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useIsDelayed } from '../../../hooks/useQueueing.js';
import { useToday } from '../../../hooks/useToday.js';
import { NotificationReadMarker } from '../../notifications/index.js';
import { EventActions } from '../components/EventActions.jsx';
import { EventDetails } from '../components/EventDetails.jsx';
import { MissingEvent } from '../components/MissingEvent.jsx';
import { SkippedDates } from '../components/SkippedDates.jsx';
import { useEvents } from '../hooks/useEvents.js';

/** Returns the occurrence on `date` if the series has one, else the next, else the first. */
function selectOccurrence(event, date, today, timeZone) {
  if (date && isSeriesDate(event, date)) return createOccurrence(event, date, timeZone);
  const range = { fromDate: today, toDate: addCalendarMonths(today, 12), timeZone };
  const [nextOccurrence] = iterateOccurrences([event], range);
  return nextOccurrence ?? createOccurrence(event, getFirstDate(event), timeZone);
}

/** Route params: the event's `id`, and optionally the `date` of an occurrence in the event's zone. */
export function EventScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { timeZone } = useLocale();
  const today = useToday();
  const isDelayed = useIsDelayed();
  const { id, date } = route.params;
  const { query, allEvents } = useEvents();
  const event = allEvents.find((candidate) => candidate.id === id);
  if (!event) return <MissingEvent query={query} />;

  const occurrence = selectOccurrence(event, date, today, timeZone);
  const header = (
    <TopBar goesBack title={t(`event.types.${event.type}`)}>
      {!event.isDerived && (
        <IconButton
          icon={Pencil}
          label={t('eventForm.editTitle')}
          onPress={() => navigation.navigate('EventForm', { id })}
        />
      )}
    </TopBar>
  );
  return (
    <Screen header={header} footer={!event.isDerived && <EventActions occurrence={occurrence} />}>
      {event.isUnsent && isDelayed ? (
        <Notice icon={CloudOff} tone="warning" text={t('sync.willSend')} />
      ) : (
        <QueryStatus query={query} />
      )}
      <EventDetails occurrence={occurrence} />
      <SkippedDates event={event} shownDate={occurrence.date} />
      <NotificationReadMarker isShown={({ refId }) => refId === id} />
    </Screen>
  );
}
