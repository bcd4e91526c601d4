import { LIMITS } from '@kissmile/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccount, useWaitingWrites } from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/queryCache.js';
import { markWrite, notificationsQuery, withUnsentMarks } from '../services/index.js';

export function useActivity() {
  const { api, outbox } = useAccount();
  const query = useInfiniteQuery(notificationsQuery(api));
  const items = withUnsentMarks(itemsOf(query.data) ?? [], useWaitingWrites());
  const unread = items.filter(({ readAt }) => !readAt);

  function markRead(notifications) {
    const ids = notifications.slice(0, LIMITS.maxPageSize).map(({ id }) => id);
    if (ids.length > 0) outbox.add(markWrite(ids, 'read'));
  }

  return { query, items, unread, markRead };
}
