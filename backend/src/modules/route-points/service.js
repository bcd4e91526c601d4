import { isAccurate, isOpen, isUnderway, pathMetres } from '@kissmile/core';
import { announceToCouple } from '../../support/announce.js';
import { toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { findTask, lockTask, saveTask } from '../tasks/index.js';
import { notifyOfApproach } from './approach.js';

const bySeq = (a, b) => a.seq - b.seq;

// This tells a phone in the background when the ride is called off or recorded elsewhere.
const progressOf = ({ distanceM, state, recorderId }) => ({
  distanceM: Math.round(distanceM),
  state,
  recorderId,
});

function requirePickup(task) {
  if (task.kind !== 'pickup') throw new Refusal(422, 'wrong_task_kind', { kind: task.kind });
  return task;
}

export async function addPoints(db, caller, taskId, { points, recorderId }) {
  const task = requirePickup(await lockTask(db, caller, taskId));
  if (task.helperId !== caller.id) throw new Refusal(403, 'helper_only');
  if (!isOpen(task)) return progressOf(task);
  if (!isUnderway(task)) throw new Refusal(409, 'not_started');

  // Points from two phones in different places would zigzag between them.
  if (recorderId && recorderId !== task.recorderId) return progressOf(task);

  const batch = points.filter(isAccurate).sort(bySeq);
  if (batch.length === 0) return progressOf(task);

  // Only the stretch that the batch touches is measured again, wherever in the ride it lands.
  const stretch = await db.routePoints.listAround(taskId, batch[0].seq, batch.at(-1).seq);
  const stored = new Set(stretch.map(({ seq }) => seq));
  const fresh = batch.filter(({ seq }, index) => !stored.has(seq) && seq !== batch[index - 1]?.seq);
  if (fresh.length === 0) return progressOf(task);

  await db.routePoints.add(taskId, fresh);
  await announceToCouple(db, caller, ['routes']);
  await notifyOfApproach(db, caller, task, fresh);
  const saved = await saveTask(db, task, {
    distanceM:
      task.distanceM + pathMetres([...stretch, ...fresh].sort(bySeq)) - pathMetres(stretch),
    pointCount: task.pointCount + fresh.length,
    nextSeq: Math.max(task.nextSeq, fresh.at(-1).seq + 1),
  });
  return progressOf(saved);
}

export async function listPoints(db, caller, taskId, { after, cursor, limit }) {
  const { pointCount } = requirePickup(await findTask(db, caller, taskId));
  const points = await db.routePoints.listAfter(taskId, cursor ?? after ?? -1, limit);
  return { ...toPage(points, limit, ({ seq }) => String(seq)), pointCount };
}
