import { fetchAllPages } from '../../../services/queryCache.js';

export const EVENTS_KEY = ['events'];

/** All of the couple's events, so that any month and all reminders work offline. */
export const createEventsQuery = (api) => ({
  queryKey: EVENTS_KEY,
  meta: { isEssential: true },
  queryFn: () => fetchAllPages((page) => api.get('/events', page)),
});

async function cacheSavedEvent(cache, saved) {
  function replaceEvent(events) {
    // The response to a replay is as old as the first attempt.
    const isStale = events.some(({ id, version }) => id === saved.id && version > saved.version);
    return isStale ? events : [saved, ...events.filter(({ id }) => id !== saved.id)];
  }
  await cache.put(EVENTS_KEY, (events) => events && replaceEvent(events));
  cache.refresh('events');
}

export const eventOutcomes = {
  'event.add': cacheSavedEvent,
  'event.update': cacheSavedEvent,
  async 'event.delete'(cache, response, { rowId }) {
    await cache.put(EVENTS_KEY, (events) => events?.filter(({ id }) => id !== rowId));
    cache.refresh('events');
  },
};
