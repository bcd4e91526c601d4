export { guardRoutes } from './guard.js';
export { createAuthRepository } from './repository.js';
export { authRoutes } from './routes.js';
export { sweepSignIns } from './service.js';
export {
  findCaller,
  forgetPushToken,
  openSession,
  pushTargetsOf,
  setPushToken,
} from './sessions.js';
