import { clampTapTime, millisBetween, SECOND_MS } from './time.js';

const UNDERWAY_STATES = ['in_progress', 'arrived'];
const OPEN_STATES = ['requested', 'accepted', ...UNDERWAY_STATES];
export const TASK_STATES = [...OPEN_STATES, 'completed', 'bought', 'cancelled'];

/** A step without `kind` applies to every kind of task. */
const STEPS = {
  edit: { by: 'requesterId', from: ['requested'] },
  accept: { by: 'helperId', from: ['requested'] },
  start: { kind: 'pickup', by: 'helperId', from: ['accepted'] },
  record: { kind: 'pickup', by: 'helperId', from: ['in_progress'] },
  arrive: { kind: 'pickup', by: 'helperId', from: ['in_progress'] },
  complete: { kind: 'pickup', by: 'helperId', from: UNDERWAY_STATES },
  buy: { kind: 'shopping', by: 'helperId', from: ['requested', 'accepted'] },
  decline: { by: 'helperId', from: OPEN_STATES },
  cancel: { by: 'requesterId', from: OPEN_STATES },
};

export const TASK_ACTIONS = Object.keys(STEPS);
export const EDITABLE_FIELDS = {
  pickup: ['pickup', 'destination', 'wantedAt', 'note'],
  shopping: ['category', 'item', 'qty', 'budget', 'currency', 'photoId'],
};

const NEW_TASK = {
  state: 'requested',
  version: 1,
  seenAt: null,
  acceptedAt: null,
  completedAt: null,
  endedAt: null,
  cancelledBy: null,
  cancelReason: '',
  coins: 0,
};

export const isOpen = (task) => OPEN_STATES.includes(task.state);
export const isUnderway = (task) => UNDERWAY_STATES.includes(task.state);

export function createPickupTask(request) {
  return {
    ...NEW_TASK,
    kind: 'pickup',
    startedAt: null,
    arrivedAt: null,
    distanceM: 0,
    durationS: 0,
    pointCount: 0,
    nextSeq: 0,
    recorderId: null,
    isNight: false,
    isRain: false,
    coinBreakdown: null,
    medals: [],
    ...request,
  };
}

export function createShoppingTask(request) {
  return { ...NEW_TASK, kind: 'shopping', budget: null, currency: null, photoId: null, ...request };
}

/** Why this person may not take this step now, as a refusal code, or null if they may. */
export function getStepRefusal(task, action, actorId) {
  const { kind, by, from } = STEPS[action];
  if (kind && kind !== task.kind) return 'wrong_task_kind';
  if (task[by] !== actorId) return by === 'helperId' ? 'helper_only' : 'requester_only';
  if (from.includes(task.state)) return null;
  const isEarly = TASK_STATES.indexOf(task.state) < TASK_STATES.indexOf(from[0]);
  if (isEarly) return action === 'start' ? 'not_accepted' : 'not_started';
  return `already_${task.state}`;
}

/** A step counts from its tap, but never from the future or from before the step it follows. */
export function getStepTime(task, tappedAt, now) {
  const previous = task.arrivedAt ?? task.startedAt ?? task.acceptedAt ?? task.createdAt;
  return clampTapTime(tappedAt, { earliest: previous, now });
}

/** The fields that an allowed step changes. The night bonus and coins are the server's to add. */
export function getStepChanges(task, step, now) {
  const at = getStepTime(task, step.at, now);
  // Answering an older version is no sign of having seen the edit that came after it.
  const seenAt = task.seenAt ?? (step.version < task.version ? null : at);
  const recorderId = step.recorderId ?? null;
  const calledOff = { state: 'cancelled', endedAt: at, cancelReason: step.reason ?? '' };
  switch (step.action) {
    case 'edit': {
      const edits = Object.entries(step).filter(([field]) =>
        EDITABLE_FIELDS[task.kind].includes(field),
      );
      return { ...Object.fromEntries(edits), seenAt: null };
    }
    case 'accept':
      return { state: 'accepted', acceptedAt: at, seenAt };
    case 'start':
      return { state: 'in_progress', startedAt: at, isRain: step.isRain ?? false, recorderId };
    case 'record':
      return { recorderId };
    case 'arrive':
      return { state: 'arrived', arrivedAt: at };
    case 'complete': {
      const durationS = Math.round(millisBetween(task.startedAt, at) / SECOND_MS);
      return { state: 'completed', completedAt: at, endedAt: at, durationS };
    }
    case 'buy':
      return { state: 'bought', completedAt: at, endedAt: at, seenAt };
    case 'decline':
      return { ...calledOff, cancelledBy: task.helperId, seenAt };
    case 'cancel':
      return { ...calledOff, cancelledBy: task.requesterId };
  }
}
