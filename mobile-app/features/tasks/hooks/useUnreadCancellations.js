import { useInfiniteQuery } from '@tanstack/react-query';
import { useAccount } from '../../../context/AccountContext.jsx';
import { itemsOf } from '../../../services/pages.js';
import { useActivity } from '../../notifications/index.js';
import { endedTasksQuery } from '../services/index.js';

const CANCELLATION_KINDS = [
  'pickup_declined',
  'pickup_cancelled',
  'shopping_declined',
  'shopping_cancelled',
];

/** Returns the tasks that the partner declined or cancelled, while that notification is unread. */
export function useUnreadCancellations() {
  const { unread } = useActivity(({ kind }) => CANCELLATION_KINDS.includes(kind));
  const taskIds = unread.map(({ taskId }) => taskId);
  const { data } = useInfiniteQuery({
    ...endedTasksQuery(useAccount().api),
    enabled: taskIds.length > 0,
  });
  return (itemsOf(data) ?? []).filter(({ id }) => taskIds.includes(id));
}
