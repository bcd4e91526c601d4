import { HOUR_MS, millisBetween, MINUTE_MS, toInstant } from '@kissmile/core';
import { v5 as createNameBasedId } from 'uuid';
import { now } from '../../support/clock.js';
import { notifyUser } from '../notifications/index.js';

const LEAD_TIMES_MS = [15 * MINUTE_MS, 5 * MINUTE_MS];
// After an outage, the reminder is still sent until this long after `wantedAt`.
const GRACE_PERIOD_MS = HOUR_MS;

const getJobKey = (task) => `ride-reminder/${task.id}`;

/** Schedules one reminder, at the longest of `LEAD_TIMES_MS` before `wantedAt` that has not passed. */
export async function scheduleRideReminder(db, task) {
  const instants = LEAD_TIMES_MS.map((leadMs) => toInstant(Date.parse(task.wantedAt) - leadMs));
  const runAt = instants.find((instant) => instant > now());
  if (runAt)
    await db.jobs.add('sendRideReminder', { taskId: task.id }, { runAt, key: getJobKey(task) });
}

export const cancelRideReminders = (db, tasks) => db.jobs.remove(tasks.map(getJobKey));

export async function sendRideReminder(db, taskId) {
  const task = await db.tasks.find(taskId);
  if (task?.state !== 'accepted' || millisBetween(task.wantedAt, now()) > GRACE_PERIOD_MS) return;
  const helper = { id: task.helperId, coupleId: task.coupleId };
  await notifyUser(db, helper, {
    id: createNameBasedId(`due/${taskId}`, task.coupleId),
    kind: 'pickup_due',
    taskId,
  });
}
