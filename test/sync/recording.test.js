import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS } from '@kissmile/core';
import { eventually } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import { acceptedRide, fixesOver, latAfter, step, storedPointCount } from '../support/rides.js';
import { newCouple, stackForSuite } from '../support/stack.js';

describe('recording a ride', () => {
  const stack = stackForSuite({ env: { PUSH_RELAY_URL: '' } });

  async function setOff(t, settings = {}) {
    const couple = await newCouple(stack);
    const accepted = await acceptedRide(couple);
    const phone = await phoneOf(t, stack, couple.ben);
    phone.set(settings);
    assert.equal(phone.state.isRecording, false);
    await phone.step(accepted, 'start');
    await phone.allSent();
    return { ...couple, phone, task: await couple.ana.get(`/tasks/${accepted.id}`) };
  }

  for (const action of ['arrive', 'complete', 'decline']) {
    it(`stops at ${action}, with no signal too`, async (t) => {
      const { phone, task } = await setOff(t);
      assert.equal(phone.state.isRecording, true);
      phone.set({ network: 'airplane' });
      await phone.step(task, action);
      assert.equal(phone.state.isRecording, false);
    });
  }

  it('stops at sign-out', async (t) => {
    const { phone } = await setOff(t);
    await phone.app().signOut();
    assert.equal(phone.state.isRecording, false);
  });

  for (const isAppInFront of [true, false]) {
    it(`stops when the partner cancels, ${isAppInFront ? 'in front' : 'locked'}`, async (t) => {
      const { ana, phone, task } = await setOff(t);
      phone.set({ isAppInFront });
      await step(ana, task, 'cancel');
      if (!isAppInFront) await phone.drive(fixesOver(200, 2, Date.now()));
      await eventually(() => assert.equal(phone.state.isRecording, false));
      await eventually(() => assert.equal(phone.banners().at(-1), 'Ana cancelled a pick-up'));
      assert.deepEqual(phone.refusals(), []);
    });
  }

  for (const action of ['start', 'record']) {
    it(`counts one phone's points when a second one tries to ${action} too`, async (t) => {
      const couple = await newCouple(stack);
      const task = await acceptedRide(couple);
      const [first, second] = [
        await phoneOf(t, stack, couple.ben),
        await phoneOf(t, stack, couple.ben),
      ];
      second.set({ network: action === 'start' ? 'airplane' : 'online' });
      await first.step(task, 'start');
      await first.allSent();
      first.set({ isAppInFront: false });
      await second.account().sync();
      await second.step(second.tasks()[0], action);

      const [inCar, atHome] = action === 'start' ? [first, second] : [second, first];
      if (inCar === second) await second.allSent();
      for (const [index, fix] of fixesOver(3400, 18, Date.now()).entries()) {
        if (index === 9) second.set({ network: 'online' });
        const moves = [
          [inCar, fix],
          [atHome, { ...fix, lat: 45 }],
        ];
        for (const [phone, at] of index % 2 ? moves : moves.reverse()) await phone.drive([at]);
      }
      await Promise.all([first.allSent(), second.allSent()]);
      assert.equal((await couple.ana.get(`/tasks/${task.id}`)).distanceM, 3400);
      await eventually(() =>
        assert.deepEqual([inCar.state.isRecording, atHome.state.isRecording], [true, false]),
      );
    });
  }

  it("goes on when the phone's clock is put back", async (t) => {
    const { ana, phone, task } = await setOff(t);
    for (const [index, fix] of fixesOver(3400, 18, Date.now()).entries())
      await phone.drive([{ ...fix, t: index < 3 ? fix.t : fix.t - 300_000 }]);
    await phone.allSent();
    assert.equal((await ana.get(`/tasks/${task.id}`)).distanceM, 3400);
  });

  it('resumes with the next seq when the app is reopened', async (t) => {
    const { ana, phone, task } = await setOff(t);
    const fixes = fixesOver(900, 10, Date.now());
    await phone.drive(fixes.slice(0, 5));
    await phone.launch();
    await eventually(() => assert.ok(phone.state.isRecording));
    await phone.drive(fixes.slice(3));
    await phone.allSent();

    const { nextSeq, distanceM } = await ana.get(`/tasks/${task.id}`);
    assert.deepEqual([await storedPointCount(ana, task), nextSeq, distanceM], [10, 10, 900]);
  });

  it('begins when location is allowed in Settings mid-ride', async (t) => {
    const { phone } = await setOff(t, { locationAccess: 'denied' });
    assert.equal(phone.state.isRecording, false);
    phone.set({ isAppInFront: false, locationAccess: 'precise' });
    phone.set({ isAppInFront: true });
    await eventually(() => assert.ok(phone.state.isRecording));
  });

  it("fits six hours with no signal into Android's storage, then stops", async (t) => {
    const { ana, phone, task } = await setOff(t);
    phone.set({ network: 'airplane' });
    const startMs = Date.parse(task.startedAt) + 60_000;
    const motorway = Array.from({ length: (7 * HOUR_MS) / 1000 }, (_, second) => ({
      t: startMs + second * 1000,
      lat: latAfter(second * 33),
      lng: -110.1234567,
      accuracyM: 12.345,
    }));
    while (motorway.length > 0) await phone.drive(motorway.splice(0, 15));
    assert.equal(phone.state.isRecording, false);

    const rowBytes = [...phone.disk].map((row) => Buffer.byteLength(row.join()));
    const CACHE_BUDGET = 1.5e6;
    assert.ok(rowBytes.reduce((sum, bytes) => sum + bytes) + CACHE_BUDGET < 6e6);
    assert.ok(Math.max(...rowBytes) < 2e6);

    await phone.launch();
    phone.set({ network: 'online' });
    await phone.account().outbox.retryNow();
    assert.equal(await storedPointCount(ana, task), 6 * 3600 - 60 + 1);
  });
});
