export { createPlaceRepository } from './repository.js';
export { placeSchema, registerPlaceRoutes } from './routes.js';
export { listPlaces } from './service.js';
