export { createTaskRepository } from './repository.js';
export { sendRideReminder } from './ride-reminders.js';
export { taskRoutes } from './routes.js';
export { coordinates, pickupTaskSchema, taskSchema } from './schemas.js';
export { cancelOpenTasks, findTask, listTasks, lockTask, saveTask } from './service.js';
