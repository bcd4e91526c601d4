import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createRedeemWrite,
  createRedemptionEndWrite,
} from '@kissmile/mobile-app/features/coupons/services/index.js';
import { createCoupleWithCoupon, getBalance } from '../support/coupons.js';
import { phoneOf } from '../support/headless-phone.js';
import { stackForSuite } from '../support/stack.js';

describe('a redemption that waits offline', () => {
  const stack = stackForSuite({ inMemory: true });

  async function queueRedemption(t) {
    const couple = await createCoupleWithCoupon(stack);
    const phone = await phoneOf(t, stack, couple.ben);
    phone.set({ network: 'airplane' });
    const write = createRedeemWrite(phone.me(), couple.coupon);
    await phone.account().outbox.add(write);
    return { ...couple, phone, redemptionId: write.rowId };
  }

  it('is not charged a price that was raised meanwhile', async (t) => {
    const { ana, ben, coupon, phone } = await queueRedemption(t);
    await ana.patch(`/coupons/${coupon.id}`, { price: 90 });
    phone.set({ network: 'online' });
    await phone.allSent();
    assert.equal(await getBalance(ben), 100);
    assert.deepEqual(phone.refusals(), ['The price has gone up to 90, so nothing was charged.']);
  });

  it('keeps the lower balance if the signal drops right after the response', async (t) => {
    const { phone } = await queueRedemption(t);
    t.mock.method(phone.account().api, 'get', () => Promise.reject(new Error('offline')));
    phone.set({ network: 'online' });
    await phone.allSent();
    assert.equal(phone.me().user.coinBalance, 20);
  });

  it('can be called off and redeemed again with the same coins', async (t) => {
    const { ben, coupon, phone, redemptionId } = await queueRedemption(t);
    await phone.account().outbox.add(createRedemptionEndWrite(phone.me(), redemptionId, 'cancel'));
    await phone.account().outbox.add(createRedeemWrite(phone.me(), coupon));
    phone.set({ network: 'online' });
    await phone.allSent();
    assert.deepEqual([await getBalance(ben), phone.refusals()], [20, []]);
  });
});
