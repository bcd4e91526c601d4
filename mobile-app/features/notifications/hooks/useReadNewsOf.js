import { useWhenSeen } from '../../../hooks/useWhenSeen.js';
import { useActivity } from './useActivity.js';

/** Looking at a task is as good as reading the notifications about it. */
export function useReadNewsOf(taskId) {
  const { unread, markRead } = useActivity();
  const news = unread.filter((item) => item.taskId === taskId);
  useWhenSeen(news[0]?.id, () => markRead(news));
}
