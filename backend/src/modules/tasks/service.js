import { isNightAt, newPickup, stepChanges, stepRefusal, stepTime } from '@kissmile/core';
import { v7 as newId } from 'uuid';
import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { ownRow } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { notifyPartner } from '../notifications/index.js';
import { lockUsers } from '../people/index.js';
import { rewardRide } from '../rewards/index.js';

const NEWS_OF_STEP = {
  edit: 'pickup_edited',
  accept: 'pickup_accepted',
  start: 'pickup_started',
  arrive: 'pickup_arrived',
  complete: 'pickup_completed',
  decline: 'pickup_declined',
  cancel: 'pickup_cancelled',
};

const present = (task) => ({
  ...task,
  distanceM: Math.round(task.distanceM),
  noRoute: task.state === 'completed' && task.pointCount === 0,
});

export const findTask = async (db, caller, id) =>
  present(ownRow(caller, await db.tasks.find(id), 'no_such_task'));

/** Returns the stored row and holds it, so that steps taken at the same moment go one by one. */
export const lockTask = async (db, caller, id) =>
  ownRow(caller, await db.tasks.lock(id), 'no_such_task');

export const saveTask = async (db, task, changes) =>
  present(await db.tasks.update(task.id, { ...changes, version: task.version + 1 }));

export async function listTasks(db, caller, { status, ...page }) {
  const list = { all: db.tasks.listAll, open: db.tasks.listOpen, ended: db.tasks.listEnded }[
    status
  ];
  const tasks = await list(caller.coupleId, page);
  return toPage(
    tasks.map(present),
    page.limit,
    cursorBy(status === 'ended' ? 'endedAt' : 'createdAt'),
  );
}

export async function requestTask(db, caller, { id = newId(), ...request }) {
  const task = newPickup({
    ...request,
    id,
    coupleId: caller.coupleId,
    requesterId: caller.id,
    helperId: caller.partnerId,
    createdAt: now(),
  });
  if (!(await db.tasks.addIfNew(task))) {
    // A repeat of one's own create is harmless even without an Idempotency-Key.
    const existing = await db.tasks.find(id);
    if (existing?.coupleId === caller.coupleId && existing.requesterId === caller.id)
      return present(existing);
    throw new Refusal(409, 'id_taken');
  }
  await announceToCouple(db, caller, ['tasks']);
  await notifyPartner(db, caller, { kind: 'pickup_requested', taskId: id });
  return present(task);
}

export async function takeStep(db, caller, id, step) {
  const task = await lockTask(db, caller, id);
  const refusal = stepRefusal(task, step.action, caller.id);
  if (refusal) throw new Refusal(refusal.endsWith('_only') ? 403 : 409, refusal);

  const changes = stepChanges(task, step, now());
  const changed = ['tasks'];
  if (step.action === 'start') {
    await lockUsers(db, [caller.id]);
    if (await db.tasks.findUnderway(caller.id)) throw new Refusal(422, 'already_driving');
    changes.isNight = isNightAt(changes.startedAt, step.timeZone ?? caller.timeZone);
  }
  if (step.action === 'complete') {
    Object.assign(changes, await rewardRide(db, present({ ...task, ...changes })));
    changed.push('me');
  }

  const saved = await saveTask(db, task, changes);
  await announceToCouple(db, caller, changed);
  const kind = NEWS_OF_STEP[step.action];
  if (kind) await notifyPartner(db, caller, { kind, taskId: id });
  return saved;
}

/** Counts only for the version that was on screen: an edit made since then is still unseen. */
export async function markSeen(db, caller, id, { version, at }) {
  const task = await lockTask(db, caller, id);
  if (task.helperId !== caller.id) throw new Refusal(403, 'helper_only');
  if (task.seenAt || task.version !== version) return present(task);
  await announceToCouple(db, caller, ['tasks']);
  return saveTask(db, task, { seenAt: stepTime(task, at, now()) });
}
