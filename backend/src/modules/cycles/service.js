import {
  CYCLE_DAY_DEFAULTS,
  listPeriods,
  mergeCycleDayChanges,
  TEXT_RULES,
  textProblem,
} from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announce } from '../../support/announce.js';
import { getToday } from '../../support/clock.js';
import { toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { lockUsers } from '../people/index.js';
import { assertCanLog, assertCanView, listViewerIds } from './access.js';
import { loadForecast } from './forecast.js';
import { scheduleCycleReminder } from './reminders.js';

const MAX_DATE = '9999-12-31';

function serializeDay(day, owner, viewer) {
  // A partner must not learn the id of the owner's earlier partner.
  const isAuthorVisible = viewer.id === owner.id || [owner.id, viewer.id].includes(day.loggedBy);
  return { ...day, coupleId: owner.coupleId, loggedBy: isAuthorVisible ? day.loggedBy : null };
}

/** The caller must have checked that `viewer` may see `owner`'s log. */
export async function listCycleDays(db, viewer, owner, { cursor, changedAfter = 0, limit }) {
  const beforeDate = cursor ?? MAX_DATE;
  const days = await db.cycleDays.list(owner.id, { beforeDate, changedAfter, limit });
  const items = days.map((day) => serializeDay(day, owner, viewer));
  return toPage(items, limit, ({ date }) => date);
}

export async function getCycleLog(db, caller, { ownerId, withForecast, ...page }) {
  // Read first, so that the days are at least as new as the `version` returned with them.
  const owner = await db.people.findUser(ownerId);
  assertCanView(caller, owner);
  return {
    ...(await listCycleDays(db, caller, owner, page)),
    ...(await db.cycleDays.count(ownerId)),
    version: owner.cycleLogVersion,
    forecast: withForecast ? await loadForecast(db, owner) : undefined,
  };
}

/** The owner's row lock orders writes to the log, and orders them with the viewing switch. */
async function lockOwner(db, caller, ownerId) {
  const [owner] = await lockUsers(db, [ownerId]);
  assertCanLog(caller, owner);
  return owner;
}

function assertIsOwner(caller, ownerId) {
  if (ownerId !== caller.id) throw new Refusal(403, 'cycle_owner_only');
}

async function requireDay(db, owner, date) {
  const day = await db.cycleDays.find(owner.id, date);
  if (!day) throw new Refusal(404, 'no_such_cycle_day');
  return day;
}

const getNextVersion = (owner) => owner.cycleLogVersion + 1;

async function publishLogChange(db, owner) {
  await db.people.updateUser(owner.id, { cycleLogVersion: getNextVersion(owner) });
  await scheduleCycleReminder(db, owner);
  await announce(db, listViewerIds(owner), ['cycle-days']);
}

async function saveDayChanges(db, owner, day, changes) {
  const saved = await db.cycleDays.update(day.id, { ...changes, version: getNextVersion(owner) });
  await publishLogChange(db, owner);
  return saved;
}

async function addDay(db, owner, fields) {
  if (fields.date > getToday(owner.timeZone)) throw new Refusal(422, 'future_cycle_day');
  const day = {
    ...CYCLE_DAY_DEFAULTS,
    ...fields,
    ownerId: owner.id,
    version: getNextVersion(owner),
  };
  if (!(await db.cycleDays.addIfNew(day))) throw new Refusal(409, 'id_taken');
  await publishLogChange(db, owner);
  return day;
}

function resolveChanges(caller, owner, day, fields) {
  const changes = mergeCycleDayChanges(day, fields, caller.id === owner.id);
  if (textProblem(changes.note, TEXT_RULES.note)) throw new Refusal(409, 'note_conflict');
  return { ...changes, loggedBy: caller.id };
}

export async function upsertCycleDay(db, caller, { id = createId(), ownerId, date, ...fields }) {
  const owner = await lockOwner(db, caller, ownerId);
  const day = await db.cycleDays.find(ownerId, date);
  const changes = resolveChanges(caller, owner, day ?? CYCLE_DAY_DEFAULTS, fields);
  const saved = day
    ? await saveDayChanges(db, owner, day, changes)
    : await addDay(db, owner, { ...changes, id, date });
  return serializeDay(saved, owner, caller);
}

export async function updateCycleDay(db, caller, { ownerId, date, ...fields }) {
  const owner = await lockOwner(db, caller, ownerId);
  const day = await requireDay(db, owner, date);
  const saved = await saveDayChanges(db, owner, day, resolveChanges(caller, owner, day, fields));
  return serializeDay(saved, owner, caller);
}

/** Stores the decision on every flow day of `date`'s period, so that clearing one does not lose it. */
async function saveCycleExclusion(db, owner, date, isCycleExcluded) {
  const periods = listPeriods(await db.cycleDays.listFlowDays(owner.id));
  const period = periods.find(({ start, end }) => start <= date && date <= end);
  for (const flowDay of period?.flowDays ?? []) {
    const { id } = await db.cycleDays.find(owner.id, flowDay.date);
    await db.cycleDays.update(id, { isCycleExcluded, version: getNextVersion(owner) });
  }
}

export async function reviewCycleDay(db, caller, { ownerId, date, ...review }) {
  assertIsOwner(caller, ownerId);
  const owner = await lockOwner(db, caller, ownerId);
  const day = await requireDay(db, owner, date);
  if (review.isCycleExcluded !== undefined)
    await saveCycleExclusion(db, owner, date, review.isCycleExcluded);
  await saveDayChanges(db, owner, day, review);
}

export async function clearCycleDay(db, caller, { ownerId, date }) {
  assertIsOwner(caller, ownerId);
  const owner = await lockOwner(db, caller, ownerId);
  const day = await requireDay(db, owner, date);
  await db.cycleDays.delete(day.id);
  await publishLogChange(db, owner);
}
