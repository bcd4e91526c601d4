import { EDITABLE_FIELDS, getStepChanges, getStepRefusal, getStepTime } from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { ownRow, requireRepeatedCreate } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { notifyPartner } from '../notifications/index.js';
import { pickupKind } from './pickup.js';
import { cancelRideReminders } from './ride-reminders.js';
import { shoppingKind } from './shopping.js';

/**
 * The behaviour that differs by `task.kind`. `applyStepEffects` receives the task as it is after
 * the step, writes to other tables, and returns further changes to the task.
 */
const TASK_KINDS = { pickup: pickupKind, shopping: shoppingKind };

const STATUS_BY_REFUSAL = { helper_only: 403, requester_only: 403, wrong_task_kind: 422 };

const serializeTask = (task) => TASK_KINDS[task.kind].serializeTask(task);

function notifyOfStep(db, caller, task, action) {
  const kind = TASK_KINDS[task.kind].notificationKinds[action];
  if (kind) return notifyPartner(db, caller, { kind, taskId: task.id, subject: task.item ?? null });
}

function assertStepAllowed(task, step, caller) {
  const hasFieldOfOtherKind = Object.entries(EDITABLE_FIELDS).some(
    ([kind, fields]) => kind !== task.kind && fields.some((field) => field in step),
  );
  const refusal = hasFieldOfOtherKind
    ? 'wrong_task_kind'
    : getStepRefusal(task, step.action, caller.id);
  if (refusal) throw new Refusal(STATUS_BY_REFUSAL[refusal] ?? 409, refusal, { kind: task.kind });
}

export const findTask = async (db, caller, id) =>
  serializeTask(ownRow(caller, await db.tasks.find(id), 'no_such_task'));

/** Returns the stored row and holds it, so that steps taken at the same moment go one by one. */
export const lockTask = async (db, caller, id) =>
  ownRow(caller, await db.tasks.lock(id), 'no_such_task');

export const saveTask = async (db, task, changes) =>
  serializeTask(await db.tasks.update(task.id, { ...changes, version: task.version + 1 }));

export async function listTasks(db, caller, { status, ...page }) {
  const list = { all: db.tasks.listAll, open: db.tasks.listOpen, ended: db.tasks.listEnded }[
    status
  ];
  const tasks = await list(caller.coupleId, page);
  return toPage(
    tasks.map(serializeTask),
    page.limit,
    cursorBy(status === 'ended' ? 'endedAt' : 'createdAt'),
  );
}

export async function requestTask(db, caller, { id = createId(), ...request }) {
  const { createTask, applyStepEffects } = TASK_KINDS[request.kind];
  const task = createTask({
    ...request,
    id,
    coupleId: caller.coupleId,
    requesterId: caller.id,
    helperId: caller.partnerId,
    createdAt: now(),
  });
  if (!(await db.tasks.addIfNew(task)))
    return serializeTask(requireRepeatedCreate(caller, await db.tasks.find(id), 'requesterId'));

  await applyStepEffects(db, caller, { step: { action: 'request' }, task });
  await announceToCouple(db, caller, ['tasks']);
  await notifyOfStep(db, caller, task, 'request');
  return serializeTask(task);
}

export async function takeStep(db, caller, id, step) {
  const task = await lockTask(db, caller, id);
  assertStepAllowed(task, step, caller);

  const changes = getStepChanges(task, step, now());
  const effectChanges = await TASK_KINDS[task.kind].applyStepEffects(db, caller, {
    step,
    task: { ...task, ...changes },
    previousTask: task,
  });
  const saved = await saveTask(db, task, { ...changes, ...effectChanges });
  await announceToCouple(db, caller, saved.coins > 0 ? ['tasks', 'me', 'rewards'] : ['tasks']);
  await notifyOfStep(db, caller, saved, step.action);
  return saved;
}

export async function cancelOpenTasks(db, member) {
  await cancelRideReminders(db, await db.tasks.cancelOpen(member.coupleId, member.id, now()));
}

/** Counts only for the version that was on screen: an edit made since then is still unseen. */
export async function markSeen(db, caller, id, { version, at }) {
  const task = await lockTask(db, caller, id);
  if (task.helperId !== caller.id) throw new Refusal(403, 'helper_only');
  if (task.seenAt || task.version !== version) return serializeTask(task);
  await announceToCouple(db, caller, ['tasks']);
  return saveTask(db, task, { seenAt: getStepTime(task, at, now()) });
}
