import {
  createOccurrence,
  EVENT_DEFAULTS,
  EVENT_REPEATS,
  EVENT_TYPES,
  findNextOccurrence,
  getFirstDate,
} from '@kissmile/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CalendarDateField,
  Choices,
  FormScreen,
  IconBubble,
  Text,
  TextField,
  TileGrid,
} from '../../../components/index.js';
import { useRefusedWrite } from '../../../context/AccountContext.jsx';
import { useLocale } from '../../../context/LocaleContext.jsx';
import { useGoBack } from '../../../hooks/useGoBack.js';
import { EventStartFields } from '../components/EventStartFields.jsx';
import { EVENT_TYPE_STYLES } from '../components/eventStyles.js';
import { MissingEvent } from '../components/MissingEvent.jsx';
import { ReminderField } from '../components/ReminderField.jsx';
import { useEventForm } from '../hooks/useEventForm.js';
import { useEvents } from '../hooks/useEvents.js';

/** Returns the day on which the calendar shows a new event: its next occurrence, else its first. */
function getDateToShow(fields, timeZone) {
  const event = { ...EVENT_DEFAULTS, ...fields };
  const occurrence =
    findNextOccurrence([event], Date.now(), timeZone) ??
    createOccurrence(event, getFirstDate(event), timeZone);
  return occurrence.localDate;
}

/** Route params: the `id` of an event to edit, a `refusedId`, or the `date` of a new event. */
export function EventFormScreen({ navigation, route }) {
  const { id, refusedId, date } = route.params ?? {};
  const { timeZone } = useLocale();
  const goBack = useGoBack();
  const refused = useRefusedWrite(refusedId);
  const { query, events } = useEvents();
  const currentEvent = events.find((candidate) => candidate.id === id);
  // If the partner deletes the event meanwhile, the form stays, and the refusal keeps the text.
  const [eventAtOpen] = useState(currentEvent);
  const event = currentEvent ?? eventAtOpen;

  function closeForm(fields) {
    // Going back first removes the form from the navigation history.
    goBack();
    if (!event) navigation.navigate('Calendar', { date: getDateToShow(fields, timeZone) });
  }

  if (id && !event) return <MissingEvent query={query} />;
  return <EventForm event={event} refused={refused} date={date} onDone={closeForm} />;
}

function EventForm(options) {
  const { t } = useTranslation();
  const form = useEventForm(options);
  const { values, errors, change } = form;

  const typeOptions = EVENT_TYPES.map((type) => ({
    value: type,
    label: t(`event.types.${type}`),
    tone: EVENT_TYPE_STYLES[type].tone,
    picture: <IconBubble size={34} {...EVENT_TYPE_STYLES[type]} />,
  }));

  return (
    <FormScreen
      form={form}
      title={t(options.event ? 'eventForm.editTitle' : 'eventForm.newTitle')}
      submitLabel={t(options.event ? 'common.save' : 'eventForm.add')}
    >
      {options.event && options.event.repeat !== 'none' && (
        <Text variant="small" tone="soft">
          {t(
            options.event.skippedDates.length > 0
              ? 'eventForm.seriesWithSkipsHint'
              : 'eventForm.seriesHint',
          )}
        </Text>
      )}
      <TextField
        label={t('eventForm.title')}
        placeholder={t(`eventForm.titlePlaceholders.${values.type}`)}
        value={values.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
      <TileGrid
        label={t('eventForm.type')}
        columnCount={3}
        options={typeOptions}
        value={values.type}
        onChange={(type) => change({ type })}
      />
      <EventStartFields form={form} />
      <Choices
        label={t('eventForm.repeat')}
        options={EVENT_REPEATS}
        labelOf={(repeat) => t(`eventForm.repeats.${repeat}`)}
        value={values.repeat}
        onChange={(repeat) => change({ repeat })}
      />
      {values.repeat !== 'none' && (
        <CalendarDateField
          icon={CalendarX}
          label={t('eventForm.repeatUntil')}
          placeholder={t('eventForm.noEnd')}
          clearLabel={t('eventForm.clearRepeatUntil')}
          value={values.repeatUntil}
          defaultDate={values.date}
          error={errors.repeatUntil}
          onChange={(repeatUntil) => change({ repeatUntil })}
        />
      )}
      <ReminderField form={form} />
      <TextField
        multiline
        label={t('eventForm.note')}
        value={values.note}
        error={errors.note}
        onChangeText={(note) => change({ note })}
      />
    </FormScreen>
  );
}
