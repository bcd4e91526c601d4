import { isCalendarDate } from './calendar-dates.js';
import { getWallClock } from './time.js';

export const EVENT_TYPES = ['date', 'anniversary', 'reminder'];
export const EVENT_REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'];
export const REMINDER_OFFSETS_MINUTES = [5, 60, 1440];

export const EVENT_DEFAULTS = {
  type: 'date',
  repeat: 'none',
  repeatUntil: null,
  skippedDates: [],
  reminders: [],
  note: '',
};

/** Returns the date of `event`'s first occurrence, in the event's own time zone. */
export const getFirstDate = (event) =>
  event.allDay ? event.startAt : getWallClock(event.startAt, event.timeZone).date;

/**
 * Returns `event` after a create or an edit. `skipDate` and `restoreDate` each change one element
 * of `skippedDates`, so that both partners' skips stay.
 */
export function applyEventChanges(event, { skipDate, restoreDate, ...fields }) {
  const changed = { ...event, ...fields };
  const allDay = isCalendarDate(changed.startAt);
  if (changed.repeat === 'none') return { ...changed, allDay, repeatUntil: null, skippedDates: [] };

  const skippedDates = new Set(event.skippedDates);
  if (skipDate) skippedDates.add(skipDate);
  skippedDates.delete(restoreDate);
  return { ...changed, allDay, skippedDates: [...skippedDates].sort() };
}

/** Changes with every create, edit and delete. The server computes the same sum in SQL. */
export const getEventsChecksum = (events) =>
  events.reduce((sum, { id, version }) => sum + (parseInt(id.slice(-7), 16) + 1) * version, 0);

/** Returns the birthdays and the couple's anniversary, as yearly events that are not stored. */
export function listDerivedEvents({ user, partner, couple }) {
  const birthdays = [user, partner].map(({ id, birthday }) => ({
    id: `birthday:${id}`,
    type: 'birthday',
    userId: id,
    startAt: birthday,
  }));
  const anniversary = { id: 'anniversary', type: 'anniversary', startAt: couple.startDate };
  return [...birthdays, anniversary]
    .filter(({ startAt }) => startAt)
    .map((fields) => ({
      ...EVENT_DEFAULTS,
      allDay: true,
      repeat: 'yearly',
      isDerived: true,
      ...fields,
    }));
}
