import {
  createPickupTask,
  createShoppingTask,
  isUnderway,
  getStepChanges,
  getStepRefusal,
  toInstant,
} from '@kissmile/core';
import { v4 as newId } from 'uuid';

// Small enough to store again at every new point, large enough to upload a long ride quickly.
const POINTS_PER_ENTRY = 100;

const about = ({ id, coupleId }) => ({ rowId: id, coupleId, lanes: [`task/${id}`] });

export function createRequestWrite({ user, partner, couple }, fields, typed) {
  const id = newId();
  return {
    ...about({ id, coupleId: couple.id }),
    kind: 'task.request',
    request: { method: 'POST', url: '/tasks', data: { ...fields, id } },
    people: { requesterId: user.id, helperId: partner.id },
    photoId: fields.photoId,
    typed,
  };
}

export function stepWrite(task, actorId, step, typed) {
  const write = {
    ...about(task),
    kind: 'task.step',
    request: {
      method: 'PATCH',
      url: `/tasks/${task.id}`,
      data: { ...step, version: task.version, at: toInstant(Date.now()) },
    },
    actorId,
    photoId: step.photoId,
    typed,
  };
  // The server refuses a second ride until the first has ended, so Start must not overtake that.
  const takesOrFreesTheCar =
    actorId === task.helperId && (step.action === 'start' || isUnderway(task));
  if (takesOrFreesTheCar) write.lanes.push('driving');
  return write;
}

export const seenWrite = (task) => ({
  ...about(task),
  kind: 'task.seen',
  request: {
    method: 'PUT',
    url: `/tasks/${task.id}/seen`,
    data: { version: task.version, at: toInstant(Date.now()) },
  },
  isQuiet: true,
  isRepeatable: true,
});

const pointsWrite = (task, points) => ({
  ...about(task),
  kind: 'route.points',
  request: {
    method: 'POST',
    url: `/routes/${task.id}/points`,
    data: { recorderId: task.recorderId, points },
  },
  isRepeatable: true,
  mergeWith({ kind, rowId, request }) {
    const hasRoom =
      kind === 'route.points' && rowId === task.id && request.data.points.length < POINTS_PER_ENTRY;
    return hasRoom && { ...request.data, points: [...request.data.points, ...points] };
  },
});

export function* pointsWrites(task, points) {
  for (let from = 0; from < points.length; from += POINTS_PER_ENTRY) {
    yield pointsWrite(task, points.slice(from, from + POINTS_PER_ENTRY));
  }
}

/**
 * The server's tasks as they will be once the waiting writes arrive. A step that the server's
 * state rules out is not shown, since it is either saved already or about to be refused.
 */
export function applyUnsentTaskWrites(tasks, waiting) {
  const byId = new Map(tasks.map((task) => [task.id, task]));
  for (const { kind, rowId, coupleId, people, actorId, queuedAt, request } of waiting) {
    const task = byId.get(rowId);
    if (kind === 'task.request' && !task) {
      const createTask = request.data.kind === 'pickup' ? createPickupTask : createShoppingTask;
      byId.set(
        rowId,
        createTask({
          ...request.data,
          ...people,
          coupleId,
          createdAt: queuedAt,
          hasUnsentStep: true,
        }),
      );
    }
    if (kind === 'task.step' && task && !getStepRefusal(task, request.data.action, actorId)) {
      byId.set(rowId, {
        ...task,
        ...getStepChanges(task, request.data, queuedAt),
        hasUnsentStep: true,
      });
    }
    if (kind === 'route.points' && task) byId.set(rowId, { ...task, hasUnsentPoints: true });
  }
  return [...byId.values()];
}
