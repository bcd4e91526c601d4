import { getInstantAt, getWallClock, HOUR_MS, TEXT_RULES } from '@kissmile/core';
import { t } from '../../../i18n/index.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';

const DEFAULT_TIME = '19:00:00';

/** Returns the form values of a new event on `date`: at 19:00, or later if that has passed. */
export function createEventValues(date, nowMs, timeZone) {
  const inOneHour = getWallClock(nowMs + HOUR_MS, timeZone);
  const today = getWallClock(nowMs, timeZone);
  const start =
    date === today.date && today.time >= DEFAULT_TIME
      ? { date: inOneHour.date, time: `${inOneHour.time.slice(0, 2)}:00:00` }
      : { date, time: DEFAULT_TIME };
  return {
    title: '',
    type: 'date',
    allDay: false,
    ...start,
    timeZone,
    repeat: 'none',
    repeatUntil: null,
    reminders: [60],
    note: '',
  };
}

/** A timed event is edited in its own zone. An all-day one gets `phoneTimeZone` with its first time. */
export function getEventValues(event, phoneTimeZone) {
  const { title, type, allDay, startAt, repeat, repeatUntil, reminders, note } = event;
  const timeZone = allDay ? phoneTimeZone : event.timeZone;
  const { date, time } = allDay
    ? { date: startAt, time: DEFAULT_TIME }
    : getWallClock(startAt, timeZone);
  return { title, type, allDay, date, time, timeZone, repeat, repeatUntil, reminders, note };
}

/** Converts form values to the fields of the API request. */
export function getEventFields({ title, date, time, repeatUntil, note, ...fields }) {
  return {
    ...fields,
    title: title.trim(),
    startAt: fields.allDay ? date : getInstantAt(date, time, fields.timeZone),
    repeatUntil: fields.repeat === 'none' ? null : repeatUntil,
    note: note.trim(),
  };
}

/** Returns the fields that an edit from `initialValues` to `values` must send, or null if none. */
export function getEventChanges(initialValues, values) {
  const fields = getEventFields(values);
  const changes = getChangedFields(getEventFields(initialValues), fields);
  // The three define the start together, so a partner's concurrent edit must not mix with them.
  return changes?.startAt
    ? { ...changes, allDay: fields.allDay, timeZone: fields.timeZone }
    : changes;
}

export function validateEventValues({ title, date, repeat, repeatUntil, note }) {
  const endsBeforeStart = repeat !== 'none' && repeatUntil !== null && repeatUntil < date;
  return {
    title: textError(title, TEXT_RULES.title),
    repeatUntil: endsBeforeStart && t('eventForm.endsBeforeStart'),
    note: textError(note, TEXT_RULES.note),
  };
}
