export {
  cancelEventReminders,
  processAllDayReminders,
  processEventReminders,
} from './reminders.js';
export { createEventRepository } from './repository.js';
export { registerEventRoutes } from './routes.js';
export { eventSchema } from './schemas.js';
export { listEvents } from './service.js';
