import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '@kissmile/core';
import { eventually } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import {
  acceptedRide,
  coinAmounts,
  fixesOver,
  notificationKinds,
  PICKUP,
  startedRide,
  step,
  storedPointCount,
} from '../support/rides.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

describe('with no signal', () => {
  const stack = stackForSuite();

  it('opens from its cache, weeks later too', async (t) => {
    const { ana, ben } = await newCouple(stack);
    const task = await ana.post('/tasks', PICKUP);
    const phone = await phoneOf(t, stack, ben);
    phone.set({ network: 'airplane' });
    clock.advance(40 * DAY_MS);
    await phone.launch();

    assert.equal(phone.me().partner.nickname, 'Ana');
    assert.deepEqual(phone.tasks(), [task]);
  });

  it('has in its history a ride that was cancelled just before', async (t) => {
    const couple = await newCouple(stack);
    const task = await acceptedRide(couple);
    const phone = await phoneOf(t, stack, couple.ben);
    const cancelled = await step(couple.ana, task, 'cancel');
    await eventually(() => assert.deepEqual(phone.tasks(), []));
    phone.set({ network: 'airplane' });
    await phone.launch();
    const { pages } = phone.account().cache.client.getQueryData(['tasks', 'ended']);
    assert.deepEqual(pages[0].items, [cancelled]);
  });

  it('accepts a request that was edited meanwhile, and leaves the edit unseen', async (t) => {
    const { ana, ben } = await newCouple(stack);
    const task = await ana.post('/tasks', PICKUP);
    const phone = await phoneOf(t, stack, ben);
    phone.set({ network: 'airplane' });
    await phone.step(task, 'accept');
    await step(ana, task, 'edit', { note: 'At the airport now' });
    phone.set({ network: 'online' });
    await phone.allSent();
    const { state, seenAt } = await ana.get(`/tasks/${task.id}`);
    assert.deepEqual([state, seenAt], ['accepted', null]);
  });

  it('keeps up by asking where only WebSockets are blocked', async (t) => {
    const { ana, ben } = await newCouple(stack);
    stack.faults.set({ kind: 'fail', hits: ({ url }) => url === '/live' });
    const phone = await phoneOf(t, stack, ben);
    for (const count of [1, 2]) {
      await ana.post('/tasks', PICKUP);
      await eventually(() => assert.equal(phone.tasks().length, count));
    }
  });

  for (const network of ['airplane', 'hanging']) {
    it(`refuses a stale Accept and delivers the request behind it (${network})`, async (t) => {
      const { ana, ben } = await newCouple(stack);
      const hers = await ana.post('/tasks', PICKUP);
      const phone = await phoneOf(t, stack, ben);
      phone.set({ network });
      await phone.step(hers, 'accept');
      const his = await phone.ask('After football');
      assert.deepEqual(
        phone.tasks().map(({ state, hasUnsentStep }) => [state, hasUnsentStep]),
        [
          ['accepted', true],
          ['requested', true],
        ],
      );
      await eventually(() => assert.ok(phone.outbox().isStalled));

      await step(ana, hers, 'cancel');
      phone.set({ network: 'online' });
      await phone.allSent();

      assert.deepEqual(phone.refusals(), ['Already cancelled']);
      const arrived = await ana.get(`/tasks/${his.id}`);
      assert.equal(arrived.note, 'After football');
      assert.deepEqual(await notificationKinds(ana), ['pickup_requested']);
      await eventually(() => assert.deepEqual(phone.tasks(), [arrived]));
    });
  }

  it('pays 16 coins once for 18 points, Arrived and Complete queued across a restart', async (t) => {
    const couple = await newCouple(stack);
    const task = await acceptedRide(couple);
    const phone = await phoneOf(t, stack, couple.ben);
    await phone.step(task, 'start');
    await phone.allSent();

    phone.set({ network: 'airplane' });
    for (const fix of fixesOver(3400, 18, Date.now())) await phone.drive([fix]);
    await phone.step(phone.tasks()[0], 'arrive');
    await phone.step(phone.tasks()[0], 'complete');
    await phone.launch();
    assert.equal(phone.tasks()[0].state, 'completed');
    phone.set({ network: 'online' });
    await phone.allSent();

    const { distanceM, coins } = await couple.ana.get(`/tasks/${task.id}`);
    assert.deepEqual([distanceM, coins], [3400, 16]);
    assert.equal(await storedPointCount(couple.ana, task), 18);
    assert.deepEqual(await coinAmounts(couple.ben), [16, 20]);
    assert.deepEqual(phone.refusals(), []);
  });

  it('counts a ride tapped at 23:10 and sent at 07:00 as a night ride', async (t) => {
    const couple = await newCouple(stack);
    const task = await acceptedRide(couple);
    const phone = await phoneOf(t, stack, couple.ben);
    phone.set({ network: 'airplane' });
    clock.set('2027-03-10T23:10Z');
    await phone.step(task, 'start', { timeZone: 'UTC' });
    clock.set('2027-03-10T23:30Z');
    await phone.step(phone.tasks()[0], 'complete');
    clock.set('2027-03-11T07:00Z');
    phone.set({ network: 'online' });
    await phone.allSent();

    const [{ isNight, durationS, coins }] = await phone.history();
    assert.deepEqual([isNight, Math.round(durationS / 60), coins], [true, 20, 15]);
  });

  it('shows success when the reply to Complete is lost, and pays and notifies once', async (t) => {
    const couple = await newCouple(stack);
    const task = await startedRide(couple);
    const phone = await phoneOf(t, stack, couple.ben);
    stack.faults.set({ kind: 'drop-reply', hits: ({ body }) => body?.action === 'complete' });
    await phone.step(task, 'complete');
    await eventually(() => assert.ok(phone.outbox().isStalled));
    assert.deepEqual(await coinAmounts(couple.ben), [10, 20]);

    stack.faults.set({ kind: null });
    await phone.allSent();
    assert.deepEqual(phone.refusals(), []);
    assert.equal((await phone.history())[0].coins, 10);
    assert.deepEqual(await coinAmounts(couple.ben), [10, 20]);
    assert.deepEqual((await notificationKinds(couple.ana)).slice(2), ['pickup_completed']);
  });
});
