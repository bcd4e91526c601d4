import { addCalendarDays, addCalendarMonths } from './calendar-dates.js';
import { EVENT_DEFAULTS, listDerivedEvents } from './events.js';
import { iterateOccurrences } from './occurrences.js';
import { getWallClock, HOUR_MS, toInstant } from './time.js';

export const CARD_KINDS = ['thanks', 'bottle', 'holiday'];
export const BOTTLE_DELAY_MS = 6 * HOUR_MS;

const WINDOW_LEAD_DAYS = 3;

const VALENTINES_DAY = {
  ...EVENT_DEFAULTS,
  id: 'valentines',
  startAt: '1900-02-14',
  allDay: true,
  repeat: 'yearly',
};

export const getDeliveryTime = (kind, sentAt) =>
  kind === 'bottle' ? toInstant(Date.parse(sentAt) + BOTTLE_DELAY_MS) : sentAt;

/** Splits an occasion id: "valentines", "anniversary", "birthday:<user id>" or "event:<event id>". */
export function parseOccasionId(occasionId) {
  const [kind, refId] = occasionId.split(':');
  return { kind, refId };
}

/**
 * Returns the occasions whose holiday-card window is open at `time` in `timeZone`, and the next to
 * open. Each is `{ id, title, date, opensOn }`; only an occasion from an event has a `title`.
 */
export function getOccasions(account, events, time, timeZone) {
  const anniversaryEvents = events
    .filter(({ type }) => type === 'anniversary')
    .map((event) => ({ ...event, id: `event:${event.id}` }));
  const sources = [VALENTINES_DAY, ...listDerivedEvents(account), ...anniversaryEvents];
  const today = getWallClock(time, timeZone).date;
  // Thirteen months always hold a Valentine's Day whose window is still closed.
  const range = { fromDate: today, toDate: addCalendarMonths(today, 13), timeZone };

  const openOccasions = [];
  for (const { event, localDate: date } of iterateOccurrences(sources, range)) {
    const opensOn = addCalendarDays(date, -WINDOW_LEAD_DAYS);
    const occasion = { id: event.id, title: event.title ?? null, date, opensOn };
    if (opensOn > today) return { openOccasions, nextOccasion: occasion };
    if (!openOccasions.some(({ id }) => id === occasion.id)) openOccasions.push(occasion);
  }
}
