export { openRideRecorder } from './rideRecorder.js';
export { trackQuery, withUnsentPoints } from './routeTrack.js';
export { takeStep } from './takeStep.js';
export { taskOutcomes } from './taskOutcomes.js';
export { endedTasksQuery, getOpenTaskPhotoIds, openTasksQuery, taskQuery } from './taskQueries.js';
export { createRequestWrite, seenWrite, stepWrite, applyUnsentTaskWrites } from './taskWrites.js';
