export { canViewCycleLog } from './access.js';
export { cancelCycleReminder, scheduleCycleReminder, sendCycleReminder } from './reminders.js';
export { createCycleDayRepository } from './repository.js';
export { registerCycleRoutes } from './routes.js';
export { cycleDaySchema } from './schemas.js';
export { listCycleDays } from './service.js';
