export { createTaskRepository } from './repository.js';
export { taskRoutes } from './routes.js';
export { coordinates, pickupTaskSchema } from './schemas.js';
export { findTask, lockTask, saveTask } from './service.js';
