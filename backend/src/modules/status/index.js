export { describeRoutes, statusRoutes } from './routes.js';
