export { createInviteRepository } from './repository.js';
export { registerPairingRoutes } from './routes.js';
export { sweepInvites } from './service.js';
export { deleteCouple, deleteCoupleEarly, endCouple } from './unpairing.js';
