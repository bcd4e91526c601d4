import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { pathMetres } from '@kissmile/core';
import fc from 'fast-check';
import { assertRefused } from '../support/refusals.js';
import { acceptedRide, pointAt, startedRide, step } from '../support/rides.js';
import { newCouple, stackForSuite } from '../support/stack.js';

describe('route points', () => {
  const stack = stackForSuite();
  const FOUR = [45, 45.01, 45.02, 45.03].map((lat, seq) => pointAt(seq, lat));
  const upload = (person, task, points) =>
    person.send('POST', `/routes/${task.id}/points`, { points });

  it('gives 3,336 m and 16 coins whatever order batches land in, however often', async () => {
    const couple = await newCouple(stack);
    for (const batches of [
      [[0, 1, 2, 3]],
      [
        [2, 3],
        [0, 1],
        [2, 3],
      ],
      [[3], [0], [2, 2], [1], [0, 3]],
    ]) {
      const task = await startedRide(couple);
      for (const seqs of batches)
        await upload(
          couple.ben,
          task,
          seqs.map((seq) => FOUR[seq]),
        );
      const done = await step(couple.ben, task, 'complete');
      assert.deepEqual([done.distanceM, done.coins, done.noRoute], [3336, 16, false]);
      assert.deepEqual((await couple.ana.get(`/routes/${task.id}/points`)).items, FOUR);
    }
  });

  it('keeps the distance equal to the haversine sum of what is stored', async () => {
    const couple = await newCouple(stack);
    const point = fc
      .tuple(
        fc.nat(30),
        fc.integer({ min: -89_000, max: 89_000 }),
        fc.integer({ min: -1, max: 70 }),
      )
      .map(([seq, lat, accuracyM]) => pointAt(seq, lat / 1000, accuracyM));
    const property = fc.asyncProperty(fc.array(fc.array(point)), async (batches) => {
      const task = await startedRide(couple);
      await Promise.all(batches.map((batch) => upload(couple.ben, task, batch)));
      const { items } = await couple.ben.get(`/routes/${task.id}/points`);
      assert.equal(
        (await step(couple.ben, task, 'complete')).distanceM,
        Math.round(pathMetres(items)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  it('drops points with an accuracy over 50 m', async () => {
    const couple = await newCouple(stack);
    const task = await startedRide(couple);
    const { body } = await upload(couple.ben, task, [
      pointAt(0, 45),
      pointAt(1, 46, 50.1),
      pointAt(2, 45.01, 50),
    ]);
    assert.equal(body.distanceM, 1112);
  });

  for (const [who, action, state] of [
    ['ben', 'complete', 'completed'],
    ['ana', 'cancel', 'cancelled'],
  ]) {
    it(`drops points for a ${state} ride without an error`, async () => {
      const couple = await newCouple(stack);
      const task = await step(couple[who], await startedRide(couple), action);
      const { status, body } = await upload(couple.ben, task, FOUR);
      assert.deepEqual([status, body], [200, { distanceM: 0, recorderId: null, state }]);
      assert.deepEqual((await couple.ana.get(`/routes/${task.id}/points`)).items, []);
    });
  }

  it('takes no location before Start, or from the requester', async () => {
    const couple = await newCouple(stack);
    await assertRefused(upload(couple.ben, await acceptedRide(couple), FOUR), 409, /Not started/);
    await assertRefused(upload(couple.ana, await startedRide(couple), FOUR), 403, /was asked/);
  });

  it('lists the points after a seq, in pages', async () => {
    const couple = await newCouple(stack);
    const task = await startedRide(couple);
    await upload(couple.ben, task, FOUR);
    const first = await couple.ana.get(`/routes/${task.id}/points?after=0&limit=2`);
    const second = await couple.ana.get(
      `/routes/${task.id}/points?after=0&cursor=${first.nextCursor}`,
    );
    assert.deepEqual([...first.items, ...second.items], FOUR.slice(1));
    assert.equal(second.nextCursor, null);
  });

  it('names the limits of a batch and of a ride', async () => {
    const couple = await newCouple(stack);
    const task = await startedRide(couple);
    const batchOf = (length) => Array.from({ length }, (_, seq) => pointAt(seq, 45));
    assert.equal((await upload(couple.ben, task, batchOf(500))).status, 200);
    await assertRefused(upload(couple.ben, task, batchOf(501)), 400, /500 points a batch/);
    await assertRefused(
      upload(couple.ben, task, [pointAt(50_000, 45)]),
      400,
      /50,000 points a ride/,
    );
  });
});
