import { useWhenSeen } from '../../../hooks/useWhenSeen.js';
import { useActivity } from './useActivity.js';

/** Marks the notifications that match `isShown` as read while the calling screen is visible. */
export function useMarkNotificationsRead(isShown) {
  const { unread, markRead } = useActivity(isShown);
  useWhenSeen(unread[0]?.id, () => markRead(unread));
}
