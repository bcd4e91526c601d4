import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertRefused } from '../support/refusals.js';
import { notificationKinds, PICKUP, startedRide, step } from '../support/rides.js';
import { newCouple, stackForSuite } from '../support/stack.js';

describe('notifications', () => {
  const stack = stackForSuite();
  const nudge = (from, to, kind = 'thinking_of_you') =>
    from.send('POST', '/notify', { userId: to.id, payload: { kind } });

  it('stores each step for the partner, never for its author', async () => {
    const couple = await newCouple(stack);
    const { ana, ben } = couple;
    await step(ben, await step(ben, await startedRide(couple), 'arrive'), 'complete');
    await step(
      ana,
      await step(ana, await ana.post('/tasks', PICKUP), 'edit', { note: '' }),
      'cancel',
    );
    await step(ana, await ben.post('/tasks', PICKUP), 'decline');
    const heardBy = async (person) =>
      (await notificationKinds(person)).join(' ').replaceAll('pickup_', '');
    assert.equal(await heardBy(ana), 'accepted started arrived completed requested');
    assert.equal(await heardBy(ben), 'requested requested edited cancelled declined');
  });

  it('carries nudges to the partner only, and nothing but nudges', async () => {
    const { ana, ben } = await newCouple(stack);
    assert.equal((await nudge(ana, ben)).status, 202);
    await assertRefused(nudge(ana, ana), 403, /partner only/);
    await assertRefused(nudge(ana, ben, 'pickup_completed'), 400, /payload\.kind/);
    assert.deepEqual(
      [await notificationKinds(ana), await notificationKinds(ben)],
      [[], ['thinking_of_you']],
    );
  });

  it('takes 30 nudges an hour', async () => {
    const { ana, ben } = await newCouple(stack);
    await Promise.all(Array.from({ length: 40 }, () => nudge(ana, ben)));
    await assertRefused(nudge(ana, ben), 429, /30 nudges/);
    assert.equal((await notificationKinds(ben)).length, 30);
  });

  it('lets only the recipient see or mark one', async () => {
    const { ana, ben } = await newCouple(stack);
    await nudge(ana, ben);
    const [{ id }] = (await ben.get('/notifications')).items;
    await assertRefused(ana.send('GET', `/notifications/${id}`), 403, /not yours/);
    for (const [person, mark, expected] of [
      [ana, 'read', [false, false]],
      [ben, 'delivered', [true, false]],
      [ben, 'read', [true, true]],
      [ben, 'delivered', [true, true]],
    ]) {
      await person.patch('/notifications', { ids: [id], mark });
      const { deliveredAt, readAt } = await ben.get(`/notifications/${id}`);
      assert.deepEqual([deliveredAt, readAt].map(Boolean), expected);
    }
  });
});
