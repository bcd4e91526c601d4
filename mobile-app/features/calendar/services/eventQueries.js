import { cacheSavedRow, removeCachedRow } from '../../../services/cachedRows.js';
import { fetchAllPages } from '../../../services/queryCache.js';

export const EVENTS_KEY = ['events'];

/** All of the couple's events, so that any month and all reminders work offline. */
export const createEventsQuery = (api) => ({
  queryKey: EVENTS_KEY,
  meta: { isEssential: true },
  queryFn: () => fetchAllPages((page) => api.get('/events', page)),
});

const cacheSavedEvent = (cache, saved) => cacheSavedRow(cache, EVENTS_KEY, saved);

export const eventOutcomes = {
  'event.add': cacheSavedEvent,
  'event.update': cacheSavedEvent,
  'event.delete': (cache, response, { rowId }) => removeCachedRow(cache, EVENTS_KEY, rowId),
};
