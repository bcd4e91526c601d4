import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS, toInstant } from '@kissmile/core';
import { runJobsDueAt } from '../support/jobs.js';
import {
  acceptedRide,
  latAfter,
  notificationKinds,
  PICKUP,
  pointAt,
  startedRide,
  step,
} from '../support/rides.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

const countNotifications = async (user, expectedKind) =>
  (await notificationKinds(user)).filter((kind) => kind === expectedKind).length;

describe('ride notifications', () => {
  const stack = stackForSuite();

  describe('"almost there"', () => {
    /** Uploads one batch for each of `distancesM` from the pickup point, and returns the count. */
    async function countAfterPoints(distancesM, ageMs = 0) {
      const couple = await newCouple(stack);
      const task = await startedRide(couple);
      for (const [seq, distanceM] of distancesM.entries()) {
        const point = { ...pointAt(seq, latAfter(distanceM)), t: toInstant(Date.now()) };
        clock.advance(ageMs);
        await couple.ben.post(`/routes/${task.id}/points`, { points: [point] });
      }
      return countNotifications(couple.ana, 'pickup_almost_there');
    }

    it('is not sent at 501 m', async () => {
      assert.equal(await countAfterPoints([900, 501]), 0);
    });

    it('is sent at 499 m', async () => {
      assert.equal(await countAfterPoints([900, 499]), 1);
    });

    it('is sent once if the helper leaves and returns', async () => {
      assert.equal(await countAfterPoints([400, 100, 900, 300]), 1);
    });

    it('is not sent for points that were uploaded minutes after they were recorded', async () => {
      assert.equal(await countAfterPoints([900, 400, 0], 3 * MINUTE_MS), 0);
    });
  });

  it('are sent for a ride whose id has no UUID version', async () => {
    const { ana, ben } = await newCouple(stack);
    const task = await ana.post('/tasks', {
      ...PICKUP,
      id: '11111111-1111-0111-1111-111111111111',
    });
    await step(ben, task, 'accept');
    await runJobsDueAt(stack, '2027-03-10T12:15:00Z');
    await step(ben, task, 'start');
    const point = { ...pointAt(0, latAfter(100)), t: toInstant(Date.now()) };
    await ben.post(`/routes/${task.id}/points`, { points: [point] });
    assert.equal(await countNotifications(ben, 'pickup_due'), 1);
    assert.equal(await countNotifications(ana, 'pickup_almost_there'), 1);
  });

  describe('the reminder of a ride that is due at 12:30', () => {
    it('reaches the helper at 12:15', async () => {
      const couple = await newCouple(stack);
      await acceptedRide(couple);
      await runJobsDueAt(stack, '2027-03-10T12:14:00Z');
      assert.equal(await countNotifications(couple.ben, 'pickup_due'), 0);
      await runJobsDueAt(stack, '2027-03-10T12:15:00Z');
      assert.equal(await countNotifications(couple.ben, 'pickup_due'), 1);
    });

    it('reaches a helper who accepted at 12:16 at 12:25', async () => {
      const couple = await newCouple(stack);
      clock.set('2027-03-10T12:16:00Z');
      await acceptedRide(couple);
      await runJobsDueAt(stack, '2027-03-10T12:25:00Z');
      assert.equal(await countNotifications(couple.ben, 'pickup_due'), 1);
    });

    for (const action of ['start', 'decline']) {
      it(`is not sent after the step "${action}"`, async () => {
        const couple = await newCouple(stack);
        await step(couple.ben, await acceptedRide(couple), action);
        await runJobsDueAt(stack, '2027-03-10T12:15:00Z');
        assert.equal(await countNotifications(couple.ben, 'pickup_due'), 0);
      });
    }
  });
});
