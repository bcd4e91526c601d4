export { createEventsQuery, eventOutcomes } from './eventQueries.js';
export {
  applyUnsentEventWrites,
  createEventAddWrite,
  createEventDeleteWrite,
  createEventUpdateWrite,
} from './eventWrites.js';
export { openReminderScheduler } from './reminderScheduler.js';
