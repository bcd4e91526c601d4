import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createCoupleWithCoupon, getBalance } from '../support/coupons.js';
import { assertRefused } from '../support/refusals.js';
import { notificationKinds } from '../support/rides.js';
import { stackForSuite } from '../support/stack.js';

const sendRedemption = (user, { id, price }, fields) =>
  user.send('POST', `/coupons/${id}/redemptions`, { price, ...fields });

const sendAction = (user, { id }, action) => user.send('PATCH', `/redemptions/${id}`, { action });

describe('coupons', () => {
  const stack = stackForSuite();

  async function createOwedRedemption() {
    const couple = await createCoupleWithCoupon(stack);
    return { ...couple, redemption: (await sendRedemption(couple.ben, couple.coupon)).body };
  }

  it('cost the redeemer their price, and pay the giver nothing', async () => {
    const { ana, ben } = await createOwedRedemption();
    assert.deepEqual([await getBalance(ben), await getBalance(ana)], [20, 0]);
  });

  it('notify the partner when offered', async () => {
    const { ben } = await createCoupleWithCoupon(stack);
    assert.deepEqual(await notificationKinds(ben), ['pickup_requested', 'coupon_offered']);
  });

  it('lose that notification when deleted', async () => {
    const { ana, ben, coupon } = await createCoupleWithCoupon(stack);
    await ana.delete(`/coupons/${coupon.id}`);
    assert.deepEqual(await notificationKinds(ben), ['pickup_requested']);
  });

  it('notify the giver when redeemed', async () => {
    const { ana } = await createOwedRedemption();
    assert.equal((await notificationKinds(ana)).at(-1), 'coupon_redeemed');
  });

  it('allow one of twenty simultaneous redemptions', async () => {
    const { ben, coupon } = await createCoupleWithCoupon(stack);
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => sendRedemption(ben, coupon)),
    );
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, ...Array(19).fill(422)]);
    assert.equal(await getBalance(ben), 20);
  });

  it('cannot overdraw through different coupons at once', async () => {
    const { ana, ben } = await createCoupleWithCoupon(stack);
    const coupons = await Promise.all(
      Array.from({ length: 8 }, () => ana.post('/coupons', { title: 'Tea', price: 30 })),
    );
    await Promise.all(coupons.map((coupon) => sendRedemption(ben, coupon)));
    assert.equal(await getBalance(ben), 10);
  });

  it('charge once for a redemption that is sent twice with its id', async () => {
    const { ben, coupon } = await createCoupleWithCoupon(stack);
    const id = randomUUID();
    const responses = await Promise.all([1, 2].map(() => sendRedemption(ben, coupon, { id })));
    assert.deepEqual(
      responses.map(({ status }) => status),
      [201, 201],
    );
    assert.equal(await getBalance(ben), 20);
  });

  it('charge a price that has been lowered since it was seen', async () => {
    const { ana, ben, coupon } = await createCoupleWithCoupon(stack);
    await ana.patch(`/coupons/${coupon.id}`, { price: 50 });
    await sendRedemption(ben, coupon);
    assert.equal(await getBalance(ben), 50);
  });

  it('refuse a redemption whose title has changed since it was seen', async () => {
    const { ana, ben, coupon } = await createCoupleWithCoupon(stack);
    await ana.patch(`/coupons/${coupon.id}`, { title: 'A glass of water' });
    await assertRefused(sendRedemption(ben, coupon, { title: coupon.title }), 409, /reworded/);
  });

  it('cannot be redeemed by their giver', async () => {
    const { ana, coupon } = await createCoupleWithCoupon(stack);
    await assertRefused(sendRedemption(ana, coupon), 403, /your own/);
  });

  it('cannot be repriced by the partner', async () => {
    const { ben, coupon } = await createCoupleWithCoupon(stack);
    await assertRefused(
      ben.send('PATCH', `/coupons/${coupon.id}`, { price: 1 }),
      403,
      /who offers/,
    );
  });

  it('stay owed after they are withdrawn', async () => {
    const { ana, coupon } = await createOwedRedemption();
    await ana.delete(`/coupons/${coupon.id}`);
    assert.equal((await ana.get('/redemptions?status=owed')).items[0].title, coupon.title);
  });

  it('cannot be called off once given', async () => {
    const { ana, ben, redemption } = await createOwedRedemption();
    await sendAction(ana, redemption, 'give');
    await assertRefused(sendAction(ben, redemption, 'cancel'), 409, /Already given/);
  });

  it('show the charge and one refund in the coin history when both call it off', async () => {
    const { ana, ben, coupon, redemption } = await createOwedRedemption();
    await Promise.all([ana, ben].map((user) => sendAction(user, redemption, 'cancel')));
    const entries = (await ben.get('/coins')).items.filter(({ refId }) => refId === redemption.id);
    assert.deepEqual(
      entries.map(({ reason, amount, couponTitle }) => [reason, amount, couponTitle]),
      [
        ['refund', 80, coupon.title],
        ['coupon', -80, coupon.title],
      ],
    );
  });

  for (const url of ['/pair', '/account']) {
    it(`are refunded if they are owed when the giver calls DELETE ${url}`, async () => {
      const { ana, ben } = await createOwedRedemption();
      await ana.delete(url);
      assert.equal(await getBalance(ben), 100);
    });
  }

  it('are not refunded by unpairing once given', async () => {
    const { ana, ben, redemption } = await createOwedRedemption();
    await sendAction(ana, redemption, 'give');
    await ana.delete('/pair');
    assert.equal(await getBalance(ben), 20);
  });
});
