export { createWishItemRepository } from './repository.js';
export { registerWishItemRoutes } from './routes.js';
export { wishItemSchema } from './schemas.js';
