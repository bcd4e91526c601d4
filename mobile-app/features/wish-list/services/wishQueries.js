import {
  fetchAllPages,
  itemsOf,
  pagedQuery,
  prependToPages,
  removeFromPages,
} from '../../../services/pages.js';

const OPEN_KEY = ['wish-items', 'open'];
export const DONE_KEY = ['wish-items', 'done'];

export const createOpenWishQuery = (api) => ({
  queryKey: OPEN_KEY,
  meta: { isEssential: true },
  queryFn: () => fetchAllPages((page) => api.get('/wish-items', { ...page, done: 'false' })),
});

export const createDoneWishQuery = (api) =>
  pagedQuery(DONE_KEY, (page) => api.get('/wish-items', { ...page, done: 'true' }));

/** Replaces item `id` in both cached lists. An `item` of null removes it. */
function replaceCachedItem(cache, id, item) {
  function updateOpenItems(openItems) {
    const otherItems = openItems.filter((other) => other.id !== id);
    return item && !item.done ? [...otherItems, item] : otherItems;
  }
  const updateDonePages = (pages) =>
    item?.done ? prependToPages(pages, item) : removeFromPages(pages, id);

  return Promise.all([
    cache.put(OPEN_KEY, (openItems) => openItems && updateOpenItems(openItems)),
    cache.put(DONE_KEY, (pages) => pages && updateDonePages(pages)),
  ]);
}

async function cacheSavedItem(cache, item) {
  const cachedItems = [
    ...(cache.client.getQueryData(OPEN_KEY) ?? []),
    ...(itemsOf(cache.client.getQueryData(DONE_KEY)) ?? []),
  ];
  // The response to a replay is as old as the first attempt.
  const isStale = cachedItems.some(({ id, version }) => id === item.id && version > item.version);
  if (!isStale) await replaceCachedItem(cache, item.id, item);
  cache.scheduleRefresh('wish-items');
}

export const wishOutcomes = {
  'wish.add': cacheSavedItem,
  'wish.update': cacheSavedItem,
  async 'wish.delete'(cache, response, { rowId }) {
    await replaceCachedItem(cache, rowId, null);
    cache.scheduleRefresh('wish-items');
  },
};
