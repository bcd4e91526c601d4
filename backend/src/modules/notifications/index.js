export { pushNotification } from './push.js';
export { createNotificationRepository } from './repository.js';
export { notificationRoutes } from './routes.js';
export { deleteNotificationsAbout, notifyPartner, notifyUser } from './service.js';
