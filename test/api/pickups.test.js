import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_MS, millisBetween } from '@kissmile/core';
import { assertRefused } from '../support/refusals.js';
import {
  acceptedRide,
  coinAmounts,
  completedRide,
  PICKUP,
  startedRide,
  step,
  tryStep,
} from '../support/rides.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

describe('pick-ups', () => {
  const stack = stackForSuite();

  it('pays 26 coins and First Ride for 3.4 km in the rain at 23:10', async () => {
    const couple = await newCouple(stack);
    clock.set('2027-03-10T23:10:00+01:00');
    const task = await completedRide(couple, {
      metres: 3400,
      isRain: true,
      timeZone: 'Europe/Rome',
    });
    assert.deepEqual(task.coinBreakdown, {
      base: 10,
      distance: 6,
      night: 5,
      rain: 5,
      total: 26,
      capped: false,
    });
    assert.deepEqual(task.medals, ['first_ride']);
    await assertRefused(tryStep(couple.ben, task, 'complete'), 409, /^Already completed$/);
    assert.deepEqual(await coinAmounts(couple.ben), [26, 20]);
    assert.equal((await couple.ana.get('/me')).partner.coinBalance, 46);
    assert.equal((await couple.ana.get('/coins')).balance, 0);
  });

  it('caps a ride at 100 coins, and pays its medals on top', async () => {
    const couple = await newCouple(stack);
    const task = await completedRide(couple, { metres: 100_000 });
    assert.deepEqual([task.coins, task.coinBreakdown.capped], [100, true]);
    assert.deepEqual(await coinAmounts(couple.ben), [100, 20, 50]);
  });

  it('flags a ride with no points "no route", and still counts night and rain', async () => {
    const couple = await newCouple(stack);
    const dry = await completedRide(couple);
    assert.deepEqual([dry.noRoute, dry.distanceM, dry.coins], [true, 0, 10]);
    clock.advance(11 * HOUR_MS);
    assert.equal((await completedRide(couple, { isRain: true })).coins, 20);
  });

  it('unlocks Night Owl and Rainmaker on the tenth such ride, once', async () => {
    const couple = await newCouple(stack);
    clock.advance(11 * HOUR_MS);
    const medals = [];
    for (let ride = 0; ride < 11; ride++)
      medals.push((await completedRide(couple, { isRain: true })).medals.join());
    assert.deepEqual(medals, ['first_ride', ...Array(8).fill(''), 'night_owl,rainmaker', '']);
    const { items } = await couple.ben.get('/medals');
    assert.deepEqual(
      items.map(({ progress, goal, unlockedAt }) => [progress, goal, Boolean(unlockedAt)]),
      [
        [1, 1, true],
        [0, 100_000, false],
        [10, 10, true],
        [10, 10, true],
      ],
    );
  });

  it('counts a Start tapped at 23:10 and sent at 07:00 as a night ride', async () => {
    const couple = await newCouple(stack);
    const task = await acceptedRide(couple);
    clock.set('2027-03-11T07:00:00Z');
    await step(couple.ben, task, 'start', { at: '2027-03-10T23:10:00Z' });
    const done = await step(couple.ben, task, 'complete', { at: '2027-03-11T00:35:00+01:00' });
    assert.deepEqual([done.isNight, done.durationS, done.coins], [true, 25 * 60, 15]);
  });

  it('clamps the time of a tap between the previous step and now', async () => {
    const couple = await newCouple(stack);
    const task = await startedRide(couple, { at: '1970-01-01T00:00:00Z' });
    assert.equal(task.startedAt, task.acceptedAt);
    const done = await step(couple.ben, task, 'complete', { at: '2030-01-01T00:00:00Z' });
    assert.ok(millisBetween(done.completedAt, Date.now()) >= 0);
  });

  it("judges night in the helper's zone, not the requester's", async () => {
    const couple = await newCouple(stack);
    await couple.ben.patch('/me', { timeZone: 'Pacific/Auckland' });
    assert.equal((await completedRide(couple)).isNight, true);
    assert.equal((await completedRide(couple, { timeZone: 'Europe/London' })).isNight, false);
  });

  it('keeps each step to its role and its moment', async () => {
    const { ana, ben } = await newCouple(stack);
    const task = await ana.post('/tasks', PICKUP);
    await assertRefused(tryStep(ana, task, 'accept'), 403, /was asked/);
    await assertRefused(tryStep(ben, task, 'cancel'), 403, /who asked/);
    await assertRefused(tryStep(ben, task, 'start'), 409, /Not accepted yet/);
    await step(ben, task, 'accept');
    await assertRefused(tryStep(ben, task, 'accept'), 409, /^Already accepted$/);
    await assertRefused(tryStep(ben, task, 'complete'), 409, /Not started yet/);
    await step(ben, task, 'start');
    await step(ben, task, 'arrive');
    assert.equal((await step(ana, task, 'cancel')).cancelledBy, ana.id);
    await assertRefused(tryStep(ben, task, 'complete'), 409, /^Already cancelled$/);
    assert.deepEqual(await coinAmounts(ben), []);
  });

  it('lets the helper decline mid-ride, with a reason', async () => {
    const couple = await newCouple(stack);
    const task = await step(couple.ben, await startedRide(couple), 'decline', {
      reason: 'Flat tyre',
    });
    assert.deepEqual(
      [task.state, task.cancelledBy, task.cancelReason],
      ['cancelled', couple.ben.id, 'Flat tyre'],
    );
  });

  it('lets the requester edit until it is accepted', async () => {
    const { ana, ben } = await newCouple(stack);
    const task = await ana.post('/tasks', PICKUP);
    const edited = await ana.patch(`/tasks/${task.id}`, { note: 'Side door' });
    assert.deepEqual([edited.note, edited.pickup], ['Side door', PICKUP.pickup]);
    await step(ben, task, 'accept');
    await assertRefused(
      ana.send('PATCH', `/tasks/${task.id}`, { note: 'Late' }),
      409,
      /^Already accepted$/,
    );
  });

  it('starts one ride at a time, also when two are started at once', async () => {
    const couple = await newCouple(stack);
    const tasks = [await acceptedRide(couple), await acceptedRide(couple)];
    const answers = await Promise.all(tasks.map((task) => tryStep(couple.ben, task, 'start')));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 422]);
  });

  it('marks a request seen only for the version that the helper saw', async () => {
    const { ana, ben } = await newCouple(stack);
    const { id, version } = await ana.post('/tasks', PICKUP);
    await assertRefused(ana.send('PUT', `/tasks/${id}/seen`, { version }), 403, /was asked/);
    assert.ok((await ben.put(`/tasks/${id}/seen`, { version })).seenAt);
    assert.equal((await ana.patch(`/tasks/${id}`, { note: 'Changed' })).seenAt, null);
    assert.equal((await ben.put(`/tasks/${id}/seen`, { version })).seenAt, null);
  });

  it('pages without gaps or repeats while tasks are added', async () => {
    const { ana } = await newCouple(stack);
    const made = await Promise.all(Array.from({ length: 7 }, () => ana.post('/tasks', PICKUP)));
    let page = await ana.get('/tasks?limit=3');
    const listed = [...page.items];
    while (page.nextCursor) {
      await ana.post('/tasks', PICKUP);
      page = await ana.get(`/tasks?limit=3&cursor=${page.nextCursor}`);
      listed.push(...page.items);
    }
    assert.deepEqual(listed.map(({ id }) => id).sort(), made.map(({ id }) => id).sort());
  });

  it('keeps text as it was typed', async () => {
    const { ana, ben } = await newCouple(stack);
    const note = `<b>"it's"</b> {{name}} $1 \\ '); DROP TABLE tasks; -- 👩‍❤️‍👨\nsecond line`;
    const { id } = await ana.post('/tasks', {
      ...PICKUP,
      note,
      pickup: { ...PICKUP.pickup, label: note },
    });
    const task = await ben.get(`/tasks/${id}`);
    assert.deepEqual([task.note, task.pickup.label], [note, note]);
  });
});
