export { createItemCategoryRepository } from './repository.js';
export { itemCategorySchema, registerItemCategoryRoutes } from './routes.js';
export { findItemCategory, listItemCategories, saveItemCategory } from './service.js';
