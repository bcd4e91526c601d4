export { registerAccountDeletionRoutes } from './routes.js';
