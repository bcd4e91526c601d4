import { createPickupTask, isNightAt } from '@kissmile/core';
import { Refusal } from '../../support/refusal.js';
import { lockUsers } from '../people/index.js';
import { rewardRide } from '../rewards/index.js';
import { cancelRideReminders, scheduleRideReminder } from './ride-reminders.js';

function serializeTask(task) {
  return {
    ...task,
    distanceM: Math.round(task.distanceM),
    noRoute: task.state === 'completed' && task.pointCount === 0,
  };
}

export const pickupKind = {
  notificationKinds: {
    request: 'pickup_requested',
    edit: 'pickup_edited',
    accept: 'pickup_accepted',
    start: 'pickup_started',
    arrive: 'pickup_arrived',
    complete: 'pickup_completed',
    decline: 'pickup_declined',
    cancel: 'pickup_cancelled',
  },
  createTask: createPickupTask,
  serializeTask,

  async applyStepEffects(db, caller, { step, task, previousTask }) {
    if (step.action === 'accept') await scheduleRideReminder(db, task);
    if (previousTask?.state === 'accepted') await cancelRideReminders(db, [task]);
    if (step.action === 'start') {
      await lockUsers(db, [caller.id]);
      if (await db.tasks.findUnderway(caller.id)) throw new Refusal(422, 'already_driving');
      return { isNight: isNightAt(task.startedAt, step.timeZone ?? caller.timeZone) };
    }
    if (step.action === 'complete') return rewardRide(db, serializeTask(task));
    return {};
  },
};
