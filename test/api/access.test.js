import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { apiUser } from '../../dev/server/api-user.js';
import { assertRefused } from '../support/refusals.js';
import { PICKUP, startedRide } from '../support/rides.js';
import { sampleCalls } from '../support/sample-calls.js';
import { newCouple, newPerson, stackForSuite } from '../support/stack.js';

describe('access', () => {
  const stack = stackForSuite();

  it('answers 401 without a good token, everywhere but the public routes', async () => {
    const calls = await sampleCalls(stack, await newCouple(stack));
    const open = [];
    for (const { route, method, url, body } of calls) {
      if ((await apiUser(stack, 'made-up').send(method, url, body)).status !== 401)
        open.push(route);
    }
    assert.deepEqual(open.sort(), [
      'GET /auth/channels',
      'GET /health',
      'GET /live',
      'GET /openapi.json',
      'POST /auth/code',
      'POST /auth/verify',
    ]);
  });

  it('answers 403 to another couple and to an unpaired person wherever a row is named', async () => {
    const couple = await newCouple(stack);
    const calls = (await sampleCalls(stack, couple)).filter(({ route }) => /\{|notify/.test(route));
    const before = await couple.ana.get('/tasks');
    for (const outsider of [(await newCouple(stack)).ben, await newPerson(stack)]) {
      for (const { route, method, url, body } of calls) {
        assert.equal((await outsider.send(method, url, body)).status, 403, route);
      }
    }
    assert.deepEqual(await couple.ana.get('/tasks'), before);
  });

  it("neither reveals nor overwrites another couple's task through its id", async () => {
    const couple = await newCouple(stack);
    const task = await startedRide(couple);
    const { ana: stranger, ben: herPartner } = await newCouple(stack);
    await assertRefused(
      stranger.send('POST', '/tasks', { ...PICKUP, id: task.id }),
      409,
      /already exists/,
    );
    const nudge = { userId: herPartner.id, payload: { kind: 'outside', taskId: task.id } };
    await assertRefused(stranger.send('POST', '/notify', nudge), 403, /not yours/);
    assert.deepEqual((await stranger.get('/tasks')).items, []);
    assert.deepEqual(await couple.ana.get(`/tasks/${task.id}`), task);
  });

  it('keeps a write that names one couple out of another', async () => {
    const { ana, couple } = await newCouple(stack);
    await assertRefused(
      ana.send('POST', '/tasks', PICKUP, { 'x-couple-id': randomUUID() }),
      403,
      /earlier pairing/,
    );
    assert.equal(
      (await ana.send('POST', '/tasks', PICKUP, { 'x-couple-id': couple.id })).status,
      201,
    );
  });
});
