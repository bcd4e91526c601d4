import { useWhenSeen } from '../../../hooks/useWhenSeen.js';
import { useActivity } from '../hooks/useActivity.js';

/**
 * Marks the notifications that match `isShown` as read while its screen is visible. As a hook, it
 * would render that whole screen for each notification and each mark.
 */
export function NotificationReadMarker({ isShown }) {
  const { unread, markRead } = useActivity(isShown);
  useWhenSeen(unread[0]?.id, () => markRead(unread));
  return null;
}
