export { createCardRepository } from './repository.js';
export { registerCardRoutes } from './routes.js';
export { deliverCard } from './service.js';
