import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { assertRefused } from '../support/refusals.js';
import {
  acceptedRide,
  coinAmounts,
  notificationKinds,
  PICKUP,
  startedRide,
  step,
  tryStep,
} from '../support/rides.js';
import { newCouple, stackForSuite } from '../support/stack.js';

describe('exactly once, on PostgreSQL', () => {
  const stack = stackForSuite();
  const KEY = { 'idempotency-key': 'the-key' };
  const complete = (person, task) =>
    person.send('PATCH', `/tasks/${task.id}`, { action: 'complete' }, KEY);

  it('answers a replay as the first call, also while that one is running', async () => {
    const couple = await newCouple(stack);
    const task = await startedRide(couple);
    const answers = await Promise.all(Array.from({ length: 20 }, () => complete(couple.ben, task)));
    for (const { status, body } of answers)
      assert.deepEqual([status, body], [200, answers[0].body]);
    assert.deepEqual(await coinAmounts(couple.ben), [10, 20]);
    assert.deepEqual(await notificationKinds(couple.ana), [
      'pickup_accepted',
      'pickup_started',
      'pickup_completed',
    ]);
  });

  it('keeps no receipt for a refused write', async () => {
    const couple = await newCouple(stack);
    const task = await acceptedRide(couple);
    await assertRefused(complete(couple.ben, task), 409, /Not started/);
    await step(couple.ben, task, 'start');
    assert.equal((await complete(couple.ben, task)).body.state, 'completed');
  });

  it('keeps keys apart by person, and refuses one reused for another request', async () => {
    const { ana, ben } = await newCouple(stack);
    await ana.send('POST', '/tasks', PICKUP, KEY);
    assert.equal((await ben.send('POST', '/tasks', PICKUP, KEY)).body.requesterId, ben.id);
    await assertRefused(
      ana.send('POST', '/tasks', { ...PICKUP, note: 'Other' }, KEY),
      422,
      /different request/,
    );
  });

  it('makes one task of a create repeated with its id alone', async () => {
    const { ana, ben } = await newCouple(stack);
    const request = { ...PICKUP, id: randomUUID() };
    await Promise.all([ana.post('/tasks', request), ana.post('/tasks', request)]);
    assert.equal((await ana.get('/tasks')).items.length, 1);
    assert.deepEqual(await notificationKinds(ben), ['pickup_requested']);
  });

  it('lets exactly one of Complete and Cancel win, 100 times, and pays only for Complete', async () => {
    const couple = await newCouple(stack);
    const completed = [];
    for (let round = 0; round < 100; round++) {
      const task = await startedRide(couple);
      const rivals = [
        [couple.ben, 'complete'],
        [couple.ana, 'cancel'],
      ];
      if (round % 2) rivals.reverse();
      const answers = await Promise.all(
        rivals.map(([person, action]) => tryStep(person, task, action)),
      );
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
      const { state } = answers.find(({ status }) => status === 200).body;
      assert.equal((await couple.ana.get(`/tasks/${task.id}`)).state, state);
      if (state === 'completed') completed.push(task.id);
    }
    const { items } = await couple.ben.get('/coins?limit=200');
    const paid = items.filter(({ reason }) => reason === 'pickup').map(({ refId }) => refId);
    assert.deepEqual(paid.sort(), completed.sort());
    assert.ok(completed.length > 0 && completed.length < 100, 'both outcomes occurred');
  });
});
