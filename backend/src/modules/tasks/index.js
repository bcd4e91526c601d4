export { createTaskRepository } from './repository.js';
export { taskRoutes } from './routes.js';
export { coordinates } from './schemas.js';
export { findTask, lockTask, saveTask } from './service.js';
