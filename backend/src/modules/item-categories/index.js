export { createItemCategoryRepository } from './repository.js';
export { registerItemCategoryRoutes } from './routes.js';
export { findItemCategory, saveItemCategory } from './service.js';
