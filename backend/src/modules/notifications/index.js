export { pushNotification } from './push.js';
export { createNotificationRepository } from './repository.js';
export { notificationSchema, registerNotificationRoutes } from './routes.js';
export {
  deleteCoupleNotifications,
  deleteNotificationsAbout,
  listNotifications,
  notifyPartner,
  notifyUser,
} from './service.js';
