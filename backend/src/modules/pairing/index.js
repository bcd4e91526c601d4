export { createInviteRepository } from './repository.js';
export { pairingRoutes } from './routes.js';
export { sweepInvites } from './service.js';
