import { SECOND_MS } from '@kissmile/core';
import { hashKey, QueryClient } from '@tanstack/react-query';
import { keepFirstPage } from './pages.js';
import { openStoredQueries } from './storedQueries.js';

const RETRY_EVERY_MS = 10 * SECOND_MS;
// The live message about a write reaches its author at about the same time as the response.
const REFRESH_DELAY_MS = 100;

export function createQueryClient() {
  // The phone's idea of being online is often wrong, so every call is simply tried.
  const always = { networkMode: 'always', retry: false, gcTime: Infinity };
  return new QueryClient({
    defaultOptions: {
      mutations: { ...always, gcTime: 0 },
      queries: {
        ...always,
        staleTime: 30 * SECOND_MS,
        refetchInterval: ({ state: { error } }) =>
          Boolean(error) && !error.isFinal && RETRY_EVERY_MS,
      },
    },
  });
}

/** The server's rows as last seen. A query's key starts with the resource that live messages name. */
export async function openQueryCache(storage) {
  const client = createQueryClient();
  const refreshTimersByResource = new Map();
  const stored = await openStoredQueries(storage);
  for (const { queryKey, data, updatedAt } of stored.queries)
    client.setQueryData(queryKey, data, { updatedAt });

  const stopStoring = client.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && !query.meta?.isTransient) stored.save(query);
  });

  function refetch(keyStart) {
    const invalidate = (queryKey) =>
      client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    // A fetch under way may predate the change. It is left to finish, because restarting it at
    // every route point would starve a slow connection, and another one follows.
    const running = client.getQueryCache().findAll({ queryKey: keyStart, fetchStatus: 'fetching' });
    const followUps = running.map(({ promise, queryKey }) =>
      Promise.allSettled([promise]).then(() => invalidate(queryKey)),
    );
    return Promise.all([invalidate(keyStart), ...followUps]);
  }

  return {
    client,

    /** Sets data that is newer than any fetch under way, and resolves once it is stored. */
    async put(queryKey, update) {
      await client.getQueryCache().get(hashKey(queryKey))?.cancel({ revert: true });
      client.setQueryData(queryKey, update);
      await stored.settled();
    },

    /** Erases the queries whose key matches from memory at once, and then from storage. */
    async removeWhere(matchesKey) {
      const queryCache = client.getQueryCache();
      const queries = queryCache.findAll({ predicate: ({ queryKey }) => matchesKey(queryKey) });
      for (const query of queries) {
        // Removing an observed query would detach its observers from later data.
        if (query.getObserversCount() > 0) query.reset();
        else queryCache.remove(query);
      }
      await Promise.all(queries.map(stored.removeQuery));
    },

    dropLaterPages(queryKey) {
      client.setQueryData(queryKey, keepFirstPage);
      // `setQueryData` marks the query as fresh, although a refresh may be waiting for an observer.
      client.invalidateQueries({ queryKey, refetchType: 'none' });
    },

    refresh: (resource) => refetch([resource]),
    refreshAll: () => refetch([]),

    /** Refreshes `resource` after a short delay, once for a write and the live message about it. */
    scheduleRefresh(resource) {
      // A background task may end before the timer fires, and fetches only what is stale.
      client.invalidateQueries({ queryKey: [resource], refetchType: 'none' });
      if (refreshTimersByResource.has(resource)) return;
      const timer = setTimeout(() => {
        refreshTimersByResource.delete(resource);
        refetch([resource]);
      }, REFRESH_DELAY_MS);
      refreshTimersByResource.set(resource, timer);
    },

    refreshUnlessScheduled(resource) {
      if (!refreshTimersByResource.has(resource)) refetch([resource]);
    },

    close() {
      refreshTimersByResource.forEach((timer) => clearTimeout(timer));
      stopStoring();
      client.clear();
    },
  };
}
