import {
  ALL_DAY_REFERENCE_TIME,
  getInstantAt,
  getWallClock,
  HOUR_MS,
  MINUTE_MS,
  TEXT_RULES,
} from '@kissmile/core';
import { t } from '../../../i18n/index.js';
import { textError } from '../../../i18n/textError.js';
import { getChangedFields } from '../../../services/changedFields.js';

const DEFAULT_TIME = '19:00:00';
const LAST_TIME_OF_DAY = '23:59:00';

/** Returns 19:00, or the full hour after next if `date` is today and it is 18:00 or later. */
function getDefaultTime(date, nowMs, timeZone) {
  const now = getWallClock(nowMs, timeZone);
  if (date !== now.date || now.hour < 18) return DEFAULT_TIME;
  const later = getWallClock(nowMs + 2 * HOUR_MS, timeZone);
  return later.date === date ? `${later.hour}:00:00` : LAST_TIME_OF_DAY;
}

/** Returns those of `values.reminders` that are still to come for the first occurrence. */
export function listFutureOffsets({ allDay, date, time, timeZone, reminders }, nowMs) {
  const referenceMs = Date.parse(
    getInstantAt(date, allDay ? ALL_DAY_REFERENCE_TIME : time, timeZone),
  );
  return reminders.filter((offset) => referenceMs - offset * MINUTE_MS > nowMs);
}

/** Returns the form values of a new event: `choices`, which include a `date`, and defaults to suit. */
export function createEventValues(choices, nowMs, timeZone) {
  const isAnniversary = choices.type === 'anniversary';
  const values = {
    title: '',
    type: 'date',
    allDay: isAnniversary && !choices.time,
    time: getDefaultTime(choices.date, nowMs, timeZone),
    timeZone,
    repeat: isAnniversary ? 'yearly' : 'none',
    repeatUntil: null,
    reminders: isAnniversary ? [1440] : [60],
    note: '',
    ...choices,
  };
  if (choices.reminders || values.repeat !== 'none') return values;
  // The default reminder must still be able to fire.
  const futureOffsets = listFutureOffsets(
    { ...values, reminders: [...values.reminders, 5] },
    nowMs,
  );
  return { ...values, reminders: futureOffsets.slice(0, 1) };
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
