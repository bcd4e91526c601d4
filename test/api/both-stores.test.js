import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { completedRide, PICKUP } from '../support/rides.js';
import { DESTRUCTIVE_ROUTES, sampleCalls } from '../support/sample-calls.js';
import { newCouple, stackForSuite } from '../support/stack.js';

/** Numbers ids by first appearance and blanks instants, since those differ from run to run. */
function comparable(answers, { ana, ben }) {
  const ids = [ana.id, ben.id];
  const numberOf = (id) => (ids.includes(id) ? ids.indexOf(id) : ids.push(id) - 1);
  const text = JSON.stringify(answers)
    .replace(/[\da-f]{8}-[\da-f-]{27}/g, (id) => `id${numberOf(id)}`)
    .replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, 'instant');
  return JSON.parse(text, (key, value) =>
    key === 'memberIds' && Array.isArray(value) ? value.sort() : value,
  );
}

async function walk(stack) {
  const couple = await newCouple(stack);
  await completedRide(couple, { metres: 3400, isRain: true });
  await completedRide(couple);
  await couple.ana.post('/tasks', PICKUP);
  const calls = await sampleCalls(stack, couple);
  const destructiveCalls = calls.splice(-DESTRUCTIVE_ROUTES.length);
  const pages = [
    '/tasks?status=open&',
    '/tasks?status=ended&',
    '/coins?',
    '/wish-items?',
    '/wish-items?done=false&',
    '/item-categories?',
    '/cards?box=sent&',
    '/events?',
    `/cycle-days?ownerId=${couple.ana.id}&`,
    '/notifications?',
  ].map((list) => ({
    method: 'GET',
    url: `${list}limit=1`,
  }));

  const answers = [];
  // The second round replays each write and reads what the first one changed.
  for (const { route = 'page', method, url, body } of [
    ...calls,
    ...calls,
    ...pages,
    ...destructiveCalls,
  ]) {
    const answer = await couple.ben.send(method, url, body, {
      'idempotency-key': `${route} ${calls.findIndex((call) => call.body === body)}`,
    });
    const nextPage =
      answer.body?.nextCursor && (await couple.ben.get(`${url}&cursor=${answer.body.nextCursor}`));
    answers.push({ route, status: answer.status, body: answer.body, nextPage });
  }
  return comparable(answers, couple);
}

describe('the in-memory store and PostgreSQL', () => {
  // A push would set `deliveredAt` at a moment that depends on the machine's speed.
  const env = { PUSH_RELAY_URL: '' };
  const postgres = stackForSuite({ env });
  const memory = stackForSuite({ inMemory: true, env });

  it('answer alike on a walk through every route', async () => {
    assert.deepEqual(await walk(memory), await walk(postgres));
  });

  it('have the same repository methods', async () => {
    const methodsOf = ({ store }) =>
      store.transaction(async (db) =>
        Object.entries(db)
          .flatMap(([name, methods]) => Object.keys(methods).map((method) => `${name}.${method}`))
          .sort(),
      );
    assert.deepEqual(await methodsOf(memory), await methodsOf(postgres));
  });

  it('undo the whole of a transaction that fails', async () => {
    for (const stack of [postgres, memory]) {
      const { ana } = await newCouple(stack);
      const failing = stack.store.transaction(async (db) => {
        await db.people.updateUser(ana.id, { nickname: 'Half done' });
        throw new Error('Stopped');
      });
      await assert.rejects(failing, /Stopped/);
      assert.equal((await ana.get('/me')).user.nickname, 'Ana');
    }
  });
});
