import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import pg from 'pg';
import { createProxyCouple, logFlow } from '../support/cycles.js';
import { queryDatabase } from '../support/database.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { clock, newPerson, stackForSuite } from '../support/stack.js';

const ROUND_COUNT = 8;

const sendKeyed = (user, method, url, body) =>
  user.send(method, url, body, { 'idempotency-key': randomUUID() });

describe('simultaneous transactions', () => {
  const stack = stackForSuite();

  const waitForBlockedCount = (expectedCount) =>
    waitUntil(async () => {
      const blocked = await queryDatabase(
        stack,
        "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      assert.equal(blocked.length, expectedCount);
    });

  it('unpair while a reminder job runs', async () => {
    const { ana, ben } = await createProxyCouple(stack);
    await logFlow(ana, ['2027-03-01']);
    // Holding the owner's row stops the job midway, until the unpairing has begun too.
    const blocker = new pg.Client(stack.options.databaseUrl);
    await blocker.connect();
    await blocker.query('BEGIN');
    await blocker.query('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [ana.id]);
    clock.set('2027-03-27T09:00:00Z');
    await waitForBlockedCount(1);
    const unpairing = ben.send('DELETE', '/pair');
    await waitForBlockedCount(2);
    await blocker.end();

    assert.equal((await unpairing).status, 200);
    assert.equal((await ana.get('/notifications')).items.length, 1);
  });

  it("delete an unpaired account during the user's own write", async () => {
    for (let round = 0; round < ROUND_COUNT; round++) {
      const user = await newPerson(stack);
      const [deletion, update] = await Promise.all([
        user.send('DELETE', '/account'),
        sendKeyed(user, 'PATCH', '/me', { nickname: 'Late' }),
      ]);
      assert.equal(deletion.status, 204);
      assert.ok([200, 401].includes(update.status), `PATCH /me answered ${update.status}`);
    }
  });

  it("pair two users who enter each other's codes with idempotency keys", async () => {
    for (let round = 0; round < ROUND_COUNT; round++) {
      const users = await Promise.all([newPerson(stack), newPerson(stack)]);
      const invites = await Promise.all(
        users.toReversed().map((user) => user.post('/pair/invite')),
      );
      const responses = await Promise.all(
        users.map((user, index) =>
          sendKeyed(user, 'POST', '/pair', { code: invites[index].inviteCode }),
        ),
      );
      assert.deepEqual(
        responses.map(({ status }) => status),
        [200, 200],
      );
    }
  });
});
