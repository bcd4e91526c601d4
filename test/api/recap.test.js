import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@kissmile/core';
import fc from 'fast-check';
import { pairUp } from '../../dev/server/api-user.js';
import { createCoupleWithCoupon } from '../support/coupons.js';
import { completedRide, pointAt, startedRide, step } from '../support/rides.js';
import { requestPurchase } from '../support/shopping.js';
import { clock, newCouple, newPerson, stackForSuite } from '../support/stack.js';

const ACTIVITIES = {
  ride: (couple, metres) => completedRide(couple, { metres }),
  errand: async ({ ana, ben }) => step(ana, await requestPurchase(ben), 'buy'),
  card: ({ ana }) => ana.post('/cards', { kind: 'thanks', body: 'Thanks' }),
  async wish({ ana, ben }) {
    const { id } = await ana.post('/wish-items', { text: 'Tea' });
    await ben.patch(`/wish-items/${id}`, { done: true });
  },
  async cancelledRide(couple) {
    const task = await startedRide(couple);
    await couple.ben.post(`/routes/${task.id}/points`, {
      points: [pointAt(0, 45), pointAt(1, 46)],
    });
    await step(couple.ana, task, 'cancel');
  },
};

/** Adds seeded activities within 15 hours of the ends of December and of January. */
async function addActivitiesAroundMonthEnds(couple) {
  const activity = fc.record({
    name: fc.constantFrom(...Object.keys(ACTIVITIES)),
    metres: fc.integer({ min: 1000, max: 90_000 }).map((decimetres) => decimetres / 10),
  });
  const activities = fc.sample(activity, { seed: 7, numRuns: 60 });
  for (const [index, { name, metres }] of activities.entries()) {
    const monthEndMs = Date.parse(index < 30 ? '2028-01-01' : '2028-02-01');
    clock.set(monthEndMs + ((index % 30) - 15) * HOUR_MS);
    await ACTIVITIES[name](couple, metres);
  }
}

/** Adds up the lists that the app shows, using Intl instead of the server's own zone arithmetic. */
async function sumHistory({ ana, ben }, period, timeZone) {
  async function listInPeriod(user, path, field) {
    const { items } = await user.get(`${path}?limit=200`);
    const formatDate = (row) => new Date(row[field]).toLocaleDateString('sv', { timeZone });
    return items.filter((row) => row[field] && formatDate(row).startsWith(period));
  }
  const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
  const tasks = await listInPeriod(ana, '/tasks', 'completedAt');
  const rides = tasks.filter(({ kind }) => kind === 'pickup');
  const coinEntries = await Promise.all(
    [ana, ben].map((user) => listInPeriod(user, '/coins', 'at')),
  );
  return {
    rides: rides.length,
    distanceM: sumField(rides, 'distanceM'),
    errands: tasks.length - rides.length,
    wishes: (await listInPeriod(ana, '/wish-items', 'doneAt')).length,
    cards: (await listInPeriod(ben, '/cards', 'deliverAt')).length,
    coins: sumField(coinEntries.flat(), 'amount'),
  };
}

describe('the recap', () => {
  const stack = stackForSuite();

  it("equals the history across month and year ends, in the viewer's zone", async () => {
    clock.set('2027-12-20T12:00:00Z');
    const couple = await newCouple(stack);
    await addActivitiesAroundMonthEnds(couple);

    for (const timeZone of ['UTC', 'Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kathmandu']) {
      await couple.ana.patch('/me', { timeZone });
      for (const period of ['2027-12', '2028-01', '2028-02', '2027', '2028']) {
        const { totals } = await couple.ana.get(`/recap?period=${period}`);
        assert.deepEqual(
          totals,
          await sumHistory(couple, period, timeZone),
          `${period} in ${timeZone}`,
        );
      }
    }
  });

  it('puts an errand on its local day after the clocks have changed', async () => {
    const couple = await newCouple(stack);
    clock.set('2027-03-29T00:30:00+02:00');
    await ACTIVITIES.errand(couple);
    const { buckets } = await couple.ana.get('/recap?period=2027-03&timeZone=Europe/Berlin');
    assert.equal(buckets.find(({ errands }) => errands === 1).date, '2027-03-29');
  });

  it('counts coins that were earned, whatever was spent or refunded', async () => {
    const { ben, coupon } = await createCoupleWithCoupon(stack);
    const { id } = await ben.post(`/coupons/${coupon.id}/redemptions`, { price: 80 });
    await ben.patch(`/redemptions/${id}`, { action: 'cancel' });
    await ben.post(`/coupons/${coupon.id}/redemptions`, { price: 80 });
    assert.equal((await ben.get('/recap')).totals.coins, 100);
  });

  it('does not count a wish item that its own author ticked', async () => {
    const { ana } = await newCouple(stack);
    const { id } = await ana.post('/wish-items', { text: 'Tea' });
    await ana.patch(`/wish-items/${id}`, { done: true });
    assert.equal((await ana.get('/recap')).totals.wishes, 0);
  });

  it('holds nothing from an earlier couple', async () => {
    const { ben } = await createCoupleWithCoupon(stack);
    await ben.delete('/pair');
    await pairUp(ben, await newPerson(stack));
    assert.deepEqual(new Set(Object.values((await ben.get('/recap')).totals)), new Set([0]));
  });
});
