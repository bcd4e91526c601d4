export { createRoutePointRepository } from './repository.js';
export { routePointRoutes } from './routes.js';
