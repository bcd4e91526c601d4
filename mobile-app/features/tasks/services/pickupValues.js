import { MINUTE_MS, millisBetween, TEXT_RULES, toInstant } from '@kissmile/core';
import { t } from '../../../i18n/index.js';
import { textError } from '../../../i18n/textError.js';

/** Minutes from now, or 'custom' for the time in `customAt`. */
export const TIME_CHOICES = [0, 15, 60, 'custom'];

export const EMPTY_PICKUP = {
  pickup: { label: '' },
  destination: { label: '' },
  time: 0,
  customAt: null,
  note: '',
};

// Filling in the rest of the form may take the chosen minute a little into the past.
const GRACE_MS = 5 * MINUTE_MS;

export const isPinned = (place) => place.lat !== undefined;

export const toValues = ({ pickup, destination, wantedAt, note }) => ({
  pickup,
  destination,
  time: 'custom',
  customAt: wantedAt,
  note,
});

/** Returns the form values that request `task` again. A `wantedAt` before `now` becomes "Now". */
export function getPickupRepeatValues(task, now) {
  const values = toValues(task);
  return millisBetween(now, task.wantedAt) > 0 ? values : { ...values, time: 0, customAt: null };
}

export function toFields({ pickup, destination, time, customAt, note }, now) {
  const trimmed = (place) => ({ ...place, label: place.label.trim() });
  return {
    pickup: trimmed(pickup),
    destination: trimmed(destination),
    wantedAt: time === 'custom' ? customAt : toInstant(now + time * MINUTE_MS),
    note: note.trim(),
  };
}

export function pickupErrors({ pickup, destination, time, customAt, note }, task, now) {
  const placeError = (place) =>
    isPinned(place) ? textError(place.label, TEXT_RULES.label) : t('pickupForm.pinMissing');
  const isNewTime = time === 'custom' && customAt !== task?.wantedAt;
  const isSamePin = pickup.lat === destination.lat && pickup.lng === destination.lng;
  return {
    pickup: placeError(pickup),
    destination: placeError(destination) || (isSamePin && t('pickupForm.samePin')),
    time: isNewTime && millisBetween(customAt, now) > GRACE_MS && t('pickupForm.timePassed'),
    note: textError(note, TEXT_RULES.note),
  };
}
