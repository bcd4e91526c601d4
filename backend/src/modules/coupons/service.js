import { DEFAULT_COUPON_EMOJI, LIMITS } from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { ownRow, requireRepeatedCreate } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { deleteNotificationsAbout, notifyPartner } from '../notifications/index.js';

export const lockCoupon = async (db, caller, id) =>
  ownRow(caller, await db.coupons.lock(id), 'no_such_coupon');

async function lockOwnCoupon(db, caller, id) {
  const coupon = await lockCoupon(db, caller, id);
  if (coupon.giverId !== caller.id) throw new Refusal(403, 'giver_only');
  return coupon;
}

export async function listCoupons(db, caller, page) {
  return toPage(await db.coupons.list(caller.coupleId, page), page.limit, cursorBy('createdAt'));
}

export async function createCoupon(db, caller, fields) {
  const coupon = {
    id: createId(),
    emoji: DEFAULT_COUPON_EMOJI,
    ...fields,
    coupleId: caller.coupleId,
    giverId: caller.id,
    version: 1,
    createdAt: now(),
  };
  if (!(await db.coupons.addIfNew(coupon)))
    return requireRepeatedCreate(caller, await db.coupons.lock(coupon.id), 'giverId');

  const { couponCount } = await db.coupons.count(caller.coupleId, caller.id);
  if (couponCount > LIMITS.couponsPerUser)
    throw new Refusal(422, 'too_many_coupons', { max: LIMITS.couponsPerUser });
  await announceToCouple(db, caller, ['coupons']);
  await notifyPartner(db, caller, {
    kind: 'coupon_offered',
    refId: coupon.id,
    subject: coupon.title,
  });
  return coupon;
}

export async function updateCoupon(db, caller, id, changes) {
  const { version } = await lockOwnCoupon(db, caller, id);
  await announceToCouple(db, caller, ['coupons']);
  return db.coupons.update(id, { ...changes, version: version + 1 });
}

export async function deleteCoupon(db, caller, id) {
  await lockOwnCoupon(db, caller, id);
  await db.coupons.delete(id);
  await deleteNotificationsAbout(db, caller, id);
  await announceToCouple(db, caller, ['coupons']);
}
