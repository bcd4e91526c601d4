export { openInbox } from './inbox.js';
export { getNotificationRoute } from './notificationRoutes.js';
export {
  markWrite,
  formatNotification,
  notificationOutcomes,
  notificationsQuery,
  withUnsentMarks,
} from './notificationService.js';
