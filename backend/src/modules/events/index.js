export { processAllDayReminders, processEventReminders } from './reminders.js';
export { createEventRepository } from './repository.js';
export { registerEventRoutes } from './routes.js';
