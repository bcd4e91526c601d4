export { guardRoutes } from './guard.js';
export { createAuthRepository } from './repository.js';
export { authRoutes } from './routes.js';
export { sweepSignIns } from './service.js';
export {
  findCaller,
  forgetPushToken,
  hasLocalReminder,
  openSession,
  pushTargetsOf,
  setLocalReminderIds,
  setPushToken,
} from './sessions.js';
