import { tzOffset } from '@date-fns/tz/tzOffset';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Instants travel as ISO 8601 strings in UTC, which sort as text the way they do in time. */
export const toInstant = (time) => new Date(time).toISOString();

export const millisBetween = (from, to) => new Date(to) - new Date(from);

/** Limits a phone's `tappedAt` to `now` and, if given, to `earliest`. It defaults to `now`. */
export function clampTapTime(tappedAt, { earliest, now }) {
  const instant = tappedAt && tappedAt < now ? tappedAt : now;
  return earliest && earliest > instant ? earliest : instant;
}

const MAX_CACHED_OFFSETS = 5000;
const offsetsByZoneAndDay = new Map();

// An older phone knows these zones only by their former ids, which every system still accepts.
const FORMER_ZONE_IDS = new Map([
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
]);

/** Returns NaN if `timeZone` is unknown. */
const readOffsetMs = (timeZone, timeMs) =>
  tzOffset(FORMER_ZONE_IDS.get(timeZone) ?? timeZone, new Date(timeMs)) * MINUTE_MS;

/** Cached, because a month of events needs thousands of offsets and each is an Intl call. */
function getOffsetAtUtcMidnightMs(timeZone, dayIndex) {
  const key = `${timeZone}/${dayIndex}`;
  if (!offsetsByZoneAndDay.has(key)) {
    if (offsetsByZoneAndDay.size >= MAX_CACHED_OFFSETS) offsetsByZoneAndDay.clear();
    offsetsByZoneAndDay.set(key, readOffsetMs(timeZone, dayIndex * DAY_MS));
  }
  return offsetsByZoneAndDay.get(key);
}

/** The partner's phone may be in a zone that is newer than this system's time zone data. */
export const isKnownTimeZone = (timeZone) => !Number.isNaN(getOffsetAtUtcMidnightMs(timeZone, 0));

/** All arithmetic in named zones starts here. Throws a RangeError if `timeZone` is unknown. */
export function getUtcOffsetMs(timeZone, timeMs) {
  const dayIndex = Math.floor(timeMs / DAY_MS);
  const offsetMs = getOffsetAtUtcMidnightMs(timeZone, dayIndex);
  if (Number.isNaN(offsetMs)) throw new RangeError(`Unknown time zone: ${timeZone}`);
  const isTransitionDay = offsetMs !== getOffsetAtUtcMidnightMs(timeZone, dayIndex + 1);
  return isTransitionDay ? readOffsetMs(timeZone, timeMs) : offsetMs;
}

/** Returns `{ date, time, hour }` in `timeZone`, with `time` as HH:mm:ss. */
export function getWallClock(instant, timeZone) {
  const timeMs = new Date(instant).getTime();
  const local = new Date(timeMs + getUtcOffsetMs(timeZone, timeMs));
  const text = local.toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 19), hour: local.getUTCHours() };
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. As in iCalendar, a time
 * that occurs twice means the first, and one that is skipped moves forward by the gap.
 */
export function getInstantAt(date, time, timeZone) {
  const wallMs = Date.parse(`${date}T${time}Z`);
  const offsetBeforeMs = getUtcOffsetMs(timeZone, wallMs - DAY_MS);
  const offsetAfterMs = getUtcOffsetMs(timeZone, wallMs + DAY_MS);
  const offsetMs = [offsetBeforeMs, offsetAfterMs].find(
    (candidateMs) => getUtcOffsetMs(timeZone, wallMs - candidateMs) === candidateMs,
  );
  return toInstant(wallMs - (offsetMs ?? offsetBeforeMs));
}
