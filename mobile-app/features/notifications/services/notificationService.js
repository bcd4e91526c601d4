import { t } from '../../../i18n/index.js';
import { pagedQuery } from '../../../services/pages.js';

export const NOTIFICATIONS_KEY = ['notifications'];

export const notificationsQuery = (api) =>
  pagedQuery(NOTIFICATIONS_KEY, (page) => api.get('/notifications', page));

/** Quotes `subject` if it is given. A newer server may send a `kind` that the app does not know. */
export function formatNotification(kind, name, subject) {
  const context = subject ? 'subject' : undefined;
  return t([`news.${kind}`, 'news.unknown'], { name, subject, context });
}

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
    cache.scheduleRefresh('notifications');
  },
};
