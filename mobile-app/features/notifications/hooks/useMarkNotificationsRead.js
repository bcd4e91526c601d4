import { useWhenSeen } from '../../../hooks/useWhenSeen.js';
import { useActivity } from './useActivity.js';

/** Marks the notifications that match `isShown` as read while the calling screen is visible. */
export function useMarkNotificationsRead(isShown) {
  const { unread, markRead } = useActivity();
  const notifications = unread.filter(isShown);
  useWhenSeen(notifications[0]?.id, () => markRead(notifications));
}
