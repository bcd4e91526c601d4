export { createPhotoRepository } from './repository.js';
export { registerPhotoRoutes } from './routes.js';
export { deleteExpiredPhotos, replaceAttachedPhoto } from './service.js';
