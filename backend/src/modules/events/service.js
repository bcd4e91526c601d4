import { isDeepStrictEqual } from 'node:util';
import { applyEventChanges, EVENT_DEFAULTS, getFirstDate, LIMITS } from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { ownRow, requireRepeatedCreate } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { deleteNotificationsAbout, notifyPartner } from '../notifications/index.js';
import { removeReminderJobs, scheduleReminderJob, sendDueReminders } from './reminders.js';

const lockEvent = async (db, caller, id) =>
  ownRow(caller, await db.events.lock(id), 'no_such_event');

/** Checks `event` as it is after `request` has been applied. */
function assertValidEvent(event, request) {
  if (request.allDay !== undefined && request.allDay !== event.allDay)
    throw new Refusal(400, 'all_day_mismatch');
  if (event.repeatUntil && event.repeatUntil < getFirstDate(event))
    throw new Refusal(422, 'ends_before_start');
  if (request.skipDate && event.repeat === 'none') throw new Refusal(422, 'not_repeating');
  if (event.skippedDates.length > LIMITS.skippedDatesPerEvent)
    throw new Refusal(422, 'too_many_skips', { max: LIMITS.skippedDatesPerEvent });
}

async function publishEventChange(db, caller, event, notificationKind) {
  await scheduleReminderJob(db, event);
  await announceToCouple(db, caller, ['events']);
  await notifyPartner(db, caller, {
    kind: notificationKind,
    refId: event.id,
    subject: event.title,
  });
}

export async function listEvents(db, caller, query) {
  const events = await db.events.list(caller.coupleId, query);
  const page = toPage(events, query.limit, cursorBy('createdAt'));
  return query.updatedAfter ? { ...page, ...(await db.events.getChecksum(caller.coupleId)) } : page;
}

export async function createEvent(db, caller, request) {
  const createdAt = now();
  const defaults = {
    ...EVENT_DEFAULTS,
    id: createId(),
    coupleId: caller.coupleId,
    timeZone: caller.timeZone,
    createdBy: caller.id,
    createdAt,
    updatedBy: caller.id,
    updatedAt: createdAt,
    remindedUntil: createdAt,
    version: 1,
  };
  const event = applyEventChanges(defaults, request);
  assertValidEvent(event, request);
  if (!(await db.events.addIfNew(event)))
    return requireRepeatedCreate(caller, await db.events.find(event.id), 'createdBy');

  await publishEventChange(db, caller, event, 'event_created');
  return event;
}

export async function updateEvent(db, caller, id, request) {
  const event = await lockEvent(db, caller, id);
  const changed = applyEventChanges(event, request);
  assertValidEvent(changed, request);
  if (isDeepStrictEqual(changed, event)) return event;

  const updatedAt = now();
  // The edit advances `remindedUntil`, which would drop a due reminder whose job has not run yet.
  await sendDueReminders(db, event, updatedAt);
  const saved = await db.events.update(id, {
    ...changed,
    updatedBy: caller.id,
    updatedAt,
    remindedUntil: updatedAt,
    version: event.version + 1,
  });
  await publishEventChange(db, caller, saved, request.skipDate ? 'event_skipped' : 'event_updated');
  return saved;
}

export async function deleteEvent(db, caller, id) {
  const event = await lockEvent(db, caller, id);
  await db.events.delete(id);
  await removeReminderJobs(db, [event]);
  await deleteNotificationsAbout(db, caller, id);
  await announceToCouple(db, caller, ['events']);
  await notifyPartner(db, caller, { kind: 'event_deleted', subject: event.title });
}
