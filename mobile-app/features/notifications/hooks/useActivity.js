import { LIMITS } from '@kissmile/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccount, useWaitingWritesOfKind } from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/pages.js';
import { markWrite, notificationsQuery, withUnsentMarks } from '../services/index.js';

/** Notifications that fail `isIncluded` cause no render. */
export function useActivity(isIncluded = () => true) {
  const { api, outbox } = useAccount();
  const query = useInfiniteQuery({
    ...notificationsQuery(api),
    select: (paged) => itemsOf(paged).filter(isIncluded),
  });
  const items = withUnsentMarks(query.data ?? [], useWaitingWritesOfKind('notifications.read'));
  const unread = items.filter(({ readAt }) => !readAt);

  function markRead(notifications) {
    const ids = notifications.slice(0, LIMITS.maxPageSize).map(({ id }) => id);
    if (ids.length > 0) outbox.add(markWrite(ids, 'read'));
  }

  return { query, items, unread, markRead };
}
