import { itemsOf, pagedQuery, prependToPages } from '../../../services/pages.js';

const getListKey = (box) => ['cards', box];
const getCardKey = (id) => ['cards', 'one', id];

/** `box` is 'inbox' or 'sent'. */
export const createCardListQuery = (api, box) =>
  pagedQuery(getListKey(box), (page) => api.get('/cards', { ...page, box }));

const findListedCard = (client, id) =>
  ['inbox', 'sent']
    .flatMap((box) => itemsOf(client.getQueryData(getListKey(box))) ?? [])
    .find((card) => card.id === id);

export const createCardQuery = (api, client, id) => ({
  queryKey: getCardKey(id),
  queryFn: () => api.get(`/cards/${id}`),
  initialData: () => findListedCard(client, id),
  initialDataUpdatedAt: 0,
  // The lists are the offline copy. A second stored copy could be older than they are.
  meta: { isTransient: true },
  gcTime: 0,
});

function markReadInPages({ pages, pageParams }, readCard) {
  const wasUnread = pages.some(({ items }) =>
    items.some(({ id, readAt }) => id === readCard.id && !readAt),
  );
  const updatePage = (page) => ({
    ...page,
    items: page.items.map((card) => (card.id === readCard.id ? readCard : card)),
    unreadCount: page.unreadCount - Number(wasUnread),
  });
  return { pages: pages.map(updatePage), pageParams };
}

export const cardOutcomes = {
  async 'card.send'(cache, card) {
    if (!findListedCard(cache.client, card.id))
      await cache.put(getListKey('sent'), (paged) => paged && prependToPages(paged, card));
    cache.scheduleRefresh('cards');
  },

  async 'card.read'(cache, card) {
    await cache.put(getListKey('inbox'), (paged) => paged && markReadInPages(paged, card));
    await cache.put(getCardKey(card.id), (cached) => cached && card);
    cache.scheduleRefresh('cards');
  },
};
