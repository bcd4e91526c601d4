export { createRecapRepository } from './repository.js';
export { registerRecapRoutes } from './routes.js';
