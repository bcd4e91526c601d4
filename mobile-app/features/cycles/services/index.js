export { createCycleLogQuery, cycleOutcomes, getCycleLogKey } from './cycleQueries.js';
export {
  applyUnsentCycleWrites,
  createClearDayWrite,
  createLogDayWrite,
  createReviewWrite,
  createViewingWrite,
  getCycleDraftName,
  isCycleDraftOf,
} from './cycleWrites.js';
