import { metresBetween, millisBetween, MINUTE_MS } from '@kissmile/core';
import { v5 as createNameBasedId } from 'uuid';
import { now } from '../../support/clock.js';
import { notifyPartner } from '../notifications/index.js';

const APPROACH_RADIUS_M = 500;
const MAX_POINT_AGE_MS = 2 * MINUTE_MS;

/** Tells the requester, once for each `task`, that a recent one of `points` is near its pickup. */
export async function notifyOfApproach(db, helper, task, points) {
  const isApproaching = points.some(
    (point) =>
      millisBetween(point.t, now()) <= MAX_POINT_AGE_MS &&
      metresBetween(point, task.pickup) <= APPROACH_RADIUS_M,
  );
  if (!isApproaching || task.state !== 'in_progress') return;
  const id = createNameBasedId(`approach/${task.id}`, task.coupleId);
  await notifyPartner(db, helper, { id, kind: 'pickup_almost_there', taskId: task.id });
}
