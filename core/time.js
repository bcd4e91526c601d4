import { tzOffset } from '@date-fns/tz/tzOffset';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Instants travel as ISO 8601 strings in UTC, which sort as text the way they do in time. */
export const toInstant = (time) => new Date(time).toISOString();

export const millisBetween = (from, to) => new Date(to) - new Date(from);

/** All arithmetic in named zones starts here, because an unknown zone silently gives NaN. */
export function wallClock(time, timeZone) {
  const moment = new Date(time);
  const offsetMinutes = tzOffset(timeZone, moment);
  if (Number.isNaN(offsetMinutes)) throw new RangeError(`Unknown time zone: ${timeZone}`);
  const local = new Date(moment.getTime() + offsetMinutes * MINUTE_MS);
  return { date: local.toISOString().slice(0, 10), hour: local.getUTCHours() };
}
