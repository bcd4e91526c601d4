export { openRideRecorder } from './rideRecorder.js';
export { trackQuery, withUnsentPoints } from './routeTrack.js';
export { takeStep } from './takeStep.js';
export { taskOutcomes } from './taskOutcomes.js';
export { endedTasksQuery, openTasksQuery, taskQuery } from './taskQueries.js';
export { requestWrite, seenWrite, stepWrite, withUnsentWrites } from './taskWrites.js';
