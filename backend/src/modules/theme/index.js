export { registerThemeRoutes } from './routes.js';
