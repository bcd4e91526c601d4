import { t } from '../../../i18n/index.js';
import { pagedQuery } from '../../../services/queryCache.js';

export const NOTIFICATIONS_KEY = ['notifications'];

export const notificationsQuery = (api) =>
  pagedQuery(NOTIFICATIONS_KEY, (page) => api.get('/notifications', page));

/** A server that is newer than the app may send kinds that it does not know. */
export const newsText = (kind, name) => t([`news.${kind}`, 'news.unknown'], { name });

/** `mark` is 'delivered' or 'read'. */
export const markWrite = (ids, mark) => ({
  kind: `notifications.${mark}`,
  lanes: ['notifications'],
  request: { method: 'PATCH', url: '/notifications', data: { ids, mark } },
  isQuiet: true,
  isRepeatable: true,
});

export function withUnsentMarks(notifications, waiting) {
  const marks = waiting.filter(({ kind }) => kind === 'notifications.read');
  const readAt = new Map(
    marks.flatMap(({ request, queuedAt }) => request.data.ids.map((id) => [id, queuedAt])),
  );
  return notifications.map((item) =>
    readAt.has(item.id) ? { ...item, readAt: readAt.get(item.id) } : item,
  );
}

export const notificationOutcomes = {
  async 'notifications.read'(cache, answer, entry) {
    const markPage = (page) => ({ ...page, items: withUnsentMarks(page.items, [entry]) });
    await cache.put(
      NOTIFICATIONS_KEY,
      (list) => list && { ...list, pages: list.pages.map(markPage) },
    );
    cache.refresh('notifications');
  },
};
