export { pushAccountChange, pushNotification, scheduleAccountChangePush } from './push.js';
export { createNotificationRepository } from './repository.js';
export { notificationSchema, registerNotificationRoutes } from './routes.js';
export {
  cancelPushesTo,
  deleteCoupleNotifications,
  deleteNotificationsAbout,
  listNotifications,
  notifyPartner,
  notifyUser,
} from './service.js';
