export { openInbox } from './inbox.js';
export {
  markWrite,
  newsText,
  notificationOutcomes,
  notificationsQuery,
  withUnsentMarks,
} from './notificationService.js';
