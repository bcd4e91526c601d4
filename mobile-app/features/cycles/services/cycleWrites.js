import { CYCLE_DAY_DEFAULTS, mergeCycleDayChanges } from '@kissmile/core';
import { profileWrite } from '../../profile/services/index.js';

const getLogName = (ownerId) => `cycle/${ownerId}`;

export const getCycleDraftName = (ownerId, date) => `${getLogName(ownerId)}/${date}`;

export const isCycleDraftOf = (ownerId, draftName) => draftName.startsWith(getLogName(ownerId));

const createBaseWrite = (ownerId, date) => ({ ownerId, rowId: date, lanes: [getLogName(ownerId)] });

/**
 * `seenDay` has `ownerId`, `date` and the values on which `changes` were made. A write to the user's
 * own log names no couple, so that it lands even after an unpairing.
 */
export function createLogDayWrite({ user, couple }, seenDay, changes, typed) {
  const { ownerId, date } = seenDay;
  const base = Object.fromEntries(
    Object.keys(changes).map((field) => [field, seenDay[field] ?? CYCLE_DAY_DEFAULTS[field]]),
  );
  const write = {
    ...createBaseWrite(ownerId, date),
    kind: 'cycle.log',
    actorId: user.id,
    request: { method: 'POST', url: '/cycle-days', data: { ...changes, base, ownerId, date } },
    typed,
  };
  // A proxy's write must not overtake the one that turned proxy mode on.
  return ownerId === user.id
    ? write
    : { ...write, coupleId: couple.id, lanes: [...write.lanes, 'profile'] };
}

export const createReviewWrite = (ownerId, date, review) => ({
  ...createBaseWrite(ownerId, date),
  kind: 'cycle.review',
  request: { method: 'PATCH', url: `/cycle-days/${date}/review`, data: review },
});

export const createClearDayWrite = (ownerId, date) => ({
  ...createBaseWrite(ownerId, date),
  kind: 'cycle.clear',
  request: { method: 'DELETE', url: `/cycle-days/${date}` },
});

/**
 * Shares the log's lane, so that no day logged after viewing was turned off is sent before that.
 * Turning it on names the couple, so that it cannot open the log to a later partner.
 */
export function createViewingWrite({ user, couple }, partnerCanViewCycle) {
  const write = profileWrite({ partnerCanViewCycle });
  const coupleId = partnerCanViewCycle ? couple.id : undefined;
  return { ...write, coupleId, lanes: [...write.lanes, getLogName(user.id)] };
}

/** Returns `ownerId`'s `days` as they will be once `waitingWrites` are saved. */
export function applyUnsentCycleWrites(days, ownerId, waitingWrites) {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const writes = waitingWrites.filter((write) => write.ownerId === ownerId);
  for (const { kind, rowId: date, actorId, request } of writes) {
    const day = daysByDate.get(date);
    if (kind === 'cycle.log') {
      const current = day ?? { ...CYCLE_DAY_DEFAULTS, date };
      const changes = mergeCycleDayChanges(current, request.data, actorId === ownerId);
      daysByDate.set(date, { ...current, ...changes, loggedBy: actorId, isUnsent: true });
    }
    if (kind === 'cycle.review' && day) daysByDate.set(date, { ...day, ...request.data });
    if (kind === 'cycle.clear') daysByDate.delete(date);
  }
  return [...daysByDate.values()];
}
