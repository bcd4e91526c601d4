import { getEventsChecksum } from '@kissmile/core';
import { cacheSavedRow, removeCachedRow } from '../../../services/cachedRows.js';
import { fetchAllPages } from '../../../services/pages.js';

export const EVENTS_KEY = ['events'];

/** Returns `cachedEvents` with the server's updates, or null if more has changed, as by a delete. */
async function updateCachedEvents(api, cachedEvents) {
  const updatedAfter = cachedEvents
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  const { items, checksum } = await api.get('/events', { updatedAfter });
  const eventsById = new Map([...cachedEvents, ...items].map((event) => [event.id, event]));
  const events = [...eventsById.values()];
  return getEventsChecksum(events) === checksum ? events : null;
}

async function fetchEvents(api, cachedEvents = []) {
  const events = cachedEvents.length > 0 ? await updateCachedEvents(api, cachedEvents) : null;
  return events ?? fetchAllPages((page) => api.get('/events', page));
}

/** All of the couple's events, so that any month and all reminders work offline. */
export const createEventsQuery = (api) => ({
  queryKey: EVENTS_KEY,
  meta: { isEssential: true },
  queryFn: ({ client }) => fetchEvents(api, client.getQueryData(EVENTS_KEY)),
});

const cacheSavedEvent = (cache, saved) => cacheSavedRow(cache, EVENTS_KEY, saved);

export const eventOutcomes = {
  'event.add': cacheSavedEvent,
  'event.update': cacheSavedEvent,
  'event.delete': (cache, response, { rowId }) => removeCachedRow(cache, EVENTS_KEY, rowId),
};
