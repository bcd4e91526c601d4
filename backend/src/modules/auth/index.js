export { guardRoutes } from './guard.js';
export { createAuthRepository } from './repository.js';
export { registerAuthRoutes } from './routes.js';
export { sweepSignIns } from './service.js';
export {
  closeAllSessions,
  findCaller,
  forgetPushToken,
  hasLocalReminder,
  pushTargetsOf,
  setLocalReminderIds,
  setPushToken,
} from './sessions.js';
