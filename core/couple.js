import { countDaysBetween } from './calendar-dates.js';
import { getWallClock } from './time.js';

export const GENDERS = ['female', 'male', 'other'];
export const DEFAULT_THEME_COLOR = '#D6336C';
export const DEFAULT_CAR_EMOJIS = ['🚗', '🚙'];

/** Merges `petNames` and `carEmoji` by user id, so that concurrent changes to two keys both stay. */
export function mergeThemeChanges(couple, changes) {
  return {
    ...couple,
    ...changes,
    petNames: { ...couple.petNames, ...changes.petNames },
    carEmoji: { ...couple.carEmoji, ...changes.carEmoji },
  };
}

/** The start date is day 1. Until the couple sets one, the pairing day is. */
export function daysTogether({ startDate, pairedAt }, now, timeZone) {
  const firstDay = startDate ?? getWallClock(pairedAt, timeZone).date;
  return Math.max(1, countDaysBetween(firstDay, getWallClock(now, timeZone).date) + 1);
}
