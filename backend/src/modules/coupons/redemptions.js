import { REDEMPTION_STATE_BY_ACTION } from '@kissmile/core';
import { v7 as createId } from 'uuid';
import { announceToCouple } from '../../support/announce.js';
import { now } from '../../support/clock.js';
import { ownRow, requireRepeatedCreate } from '../../support/membership.js';
import { cursorBy, toPage } from '../../support/paging.js';
import { Refusal } from '../../support/refusal.js';
import { notifyPartner } from '../notifications/index.js';
import { lockUsers } from '../people/index.js';
import { chargeRedemption, refundRedemption } from '../rewards/index.js';
import { lockCoupon } from './service.js';

const NOTIFICATION_KIND_BY_STATE = {
  owed: 'coupon_redeemed',
  given: 'coupon_given',
  cancelled: 'coupon_cancelled',
};

async function publishRedemption(db, caller, { id, state, title }) {
  await announceToCouple(db, caller, ['coupons', 'me', 'rewards']);
  await notifyPartner(db, caller, {
    kind: NOTIFICATION_KIND_BY_STATE[state],
    refId: id,
    subject: title,
  });
}

export async function listRedemptions(db, caller, { status, ...page }) {
  const listRows = status === 'owed' ? db.redemptions.listOwed : db.redemptions.listAll;
  return toPage(await listRows(caller.coupleId, page), page.limit, cursorBy('redeemedAt'));
}

/** `seenOffer` is the coupon as the caller's phone showed it, which may have been hours ago. */
function assertOfferStands({ title, price }, seenOffer) {
  if (price > seenOffer.price) throw new Refusal(409, 'price_raised', { price });
  if (seenOffer.title && seenOffer.title !== title) throw new Refusal(409, 'coupon_changed');
}

export async function redeemCoupon(db, caller, couponId, { id = createId(), ...seenOffer }) {
  // Orders the caller's redemptions, so that two cannot spend the same coins.
  await lockUsers(db, [caller.id]);
  const existing = await db.redemptions.find(id);
  if (existing) return requireRepeatedCreate(caller, existing, 'redeemerId');

  const coupon = await lockCoupon(db, caller, couponId);
  if (coupon.giverId === caller.id) throw new Refusal(403, 'own_coupon');
  assertOfferStands(coupon, seenOffer);

  const { coupleId, giverId, title, emoji, price } = coupon;
  const redemption = {
    id,
    coupleId,
    couponId,
    giverId,
    redeemerId: caller.id,
    title,
    emoji,
    price,
    state: 'owed',
    redeemedAt: now(),
    endedAt: null,
  };
  if (!(await db.redemptions.addIfNew(redemption))) throw new Refusal(409, 'id_taken');
  await chargeRedemption(db, redemption);
  await publishRedemption(db, caller, redemption);
  return redemption;
}

export async function endRedemption(db, caller, id, action) {
  const redemption = ownRow(caller, await db.redemptions.lock(id), 'no_such_redemption');
  const state = REDEMPTION_STATE_BY_ACTION[action];
  // Both partners may well mark the same redemption as given.
  if (redemption.state === state) return redemption;
  if (redemption.state !== 'owed') throw new Refusal(409, `already_${redemption.state}`);

  const saved = await db.redemptions.update(id, { state, endedAt: now() });
  if (state === 'cancelled') await refundRedemption(db, saved);
  await publishRedemption(db, caller, saved);
  return saved;
}

export async function cancelOwedRedemptions(db, coupleId) {
  for (const redemption of await db.redemptions.cancelOwed(coupleId, now()))
    await refundRedemption(db, redemption);
}
