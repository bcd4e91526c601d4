import { v4 as createId } from 'uuid';

// One lane for all, because a redemption may need the refund that was queued before it.
const createBaseWrite = ({ user, couple }, rowId) => ({
  rowId,
  coupleId: couple.id,
  actorId: user.id,
  lanes: ['coupons'],
});

export function createCouponAddWrite(me, fields) {
  const id = createId();
  const request = { method: 'POST', url: '/coupons', data: { ...fields, id } };
  return { ...createBaseWrite(me, id), kind: 'coupon.add', request, typed: { text: fields.title } };
}

export function createCouponUpdateWrite(me, couponId, changes) {
  const request = { method: 'PATCH', url: `/coupons/${couponId}`, data: changes };
  const typed = changes.title && { text: changes.title };
  return { ...createBaseWrite(me, couponId), kind: 'coupon.update', request, typed };
}

export function createCouponDeleteWrite(me, couponId) {
  const request = { method: 'DELETE', url: `/coupons/${couponId}` };
  return { ...createBaseWrite(me, couponId), kind: 'coupon.delete', request };
}

/** Repeats the `price` and `title` on screen, so that the server refuses a coupon that has changed. */
export function createRedeemWrite(me, { id: couponId, title, price, emoji }) {
  const id = createId();
  const request = {
    method: 'POST',
    url: `/coupons/${couponId}/redemptions`,
    data: { id, title, price },
  };
  return {
    ...createBaseWrite(me, id),
    kind: 'redemption.add',
    request,
    emoji,
    typed: { text: title },
  };
}

/** `action` is 'give' or 'cancel'. */
export function createRedemptionEndWrite(me, redemptionId, action) {
  const request = { method: 'PATCH', url: `/redemptions/${redemptionId}`, data: { action } };
  return { ...createBaseWrite(me, redemptionId), kind: 'redemption.end', request };
}

/** Returns `coupons` as they will be once `waitingWrites` are saved, cheapest first. */
export function applyUnsentCouponWrites(coupons, waitingWrites) {
  const couponsById = new Map(coupons.map((coupon) => [coupon.id, coupon]));
  for (const { kind, rowId, actorId, request } of waitingWrites) {
    const coupon = couponsById.get(rowId);
    const changes = { ...request.data, giverId: actorId, isUnsent: true };
    if (kind === 'coupon.add' && !coupon) couponsById.set(rowId, changes);
    if (kind === 'coupon.update' && coupon) couponsById.set(rowId, { ...coupon, ...changes });
    if (kind === 'coupon.delete') couponsById.delete(rowId);
  }
  return [...couponsById.values()].sort((a, b) => a.price - b.price || (a.id < b.id ? -1 : 1));
}

/** Returns what is `owed`, and `user`'s `balance`, as they will be once `waitingWrites` are saved. */
export function applyUnsentRedemptionWrites(redemptions, user, waitingWrites) {
  const owedById = new Map(redemptions.map((redemption) => [redemption.id, redemption]));
  let balance = user.coinBalance;
  for (const { kind, rowId, emoji, queuedAt, request } of waitingWrites) {
    const redemption = owedById.get(rowId);
    if (kind === 'redemption.add' && !redemption) {
      owedById.set(rowId, {
        ...request.data,
        emoji,
        redeemerId: user.id,
        redeemedAt: queuedAt,
        isUnsent: true,
      });
      balance -= request.data.price;
    }
    if (kind === 'redemption.end' && redemption) {
      owedById.delete(rowId);
      if (request.data.action === 'cancel' && redemption.redeemerId === user.id)
        balance += redemption.price;
    }
  }
  const owed = [...owedById.values()].sort(
    (a, b) => Date.parse(b.redeemedAt) - Date.parse(a.redeemedAt),
  );
  return { owed, balance: Math.max(0, balance) };
}
