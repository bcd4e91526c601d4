import { applyEventChanges, EVENT_DEFAULTS, isKnownTimeZone } from '@kissmile/core';
import { v4 as createId } from 'uuid';

const createBaseWrite = ({ user, couple }, eventId) => ({
  rowId: eventId,
  coupleId: couple.id,
  actorId: user.id,
  lanes: [`event/${eventId}`],
});

export function createEventAddWrite(me, fields, typed) {
  const id = createId();
  const request = { method: 'POST', url: '/events', data: { ...fields, id } };
  return { ...createBaseWrite(me, id), kind: 'event.add', request, typed };
}

export function createEventUpdateWrite(me, eventId, changes, typed) {
  const request = { method: 'PATCH', url: `/events/${eventId}`, data: changes };
  return { ...createBaseWrite(me, eventId), kind: 'event.update', request, typed };
}

export function createEventDeleteWrite(me, eventId) {
  const request = { method: 'DELETE', url: `/events/${eventId}` };
  return { ...createBaseWrite(me, eventId), kind: 'event.delete', request };
}

/** In UTC, the event keeps its start, and its repeats miss only their zone's clock changes. */
const replaceUnknownZone = (event) =>
  isKnownTimeZone(event.timeZone) ? event : { ...event, timeZone: 'UTC' };

/** Returns the server's `events` as they will be once `waitingWrites` are saved. */
export function applyUnsentEventWrites(events, waitingWrites) {
  const eventsById = new Map(events.map((event) => [event.id, replaceUnknownZone(event)]));
  for (const { kind, rowId, actorId, queuedAt, request } of waitingWrites) {
    const event = eventsById.get(rowId);
    const changes = { ...request.data, updatedBy: actorId, updatedAt: queuedAt, isUnsent: true };
    if (kind === 'event.add' && !event)
      eventsById.set(rowId, applyEventChanges(EVENT_DEFAULTS, changes));
    if (kind === 'event.update' && event) eventsById.set(rowId, applyEventChanges(event, changes));
    if (kind === 'event.delete') eventsById.delete(rowId);
  }
  return [...eventsById.values()];
}
