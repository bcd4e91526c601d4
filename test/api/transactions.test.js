import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { newPerson, stackForSuite } from '../support/stack.js';

// PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. `publish` does not wait for that.
const OVERSIZED_EVENT = { to: [], message: 'x'.repeat(8000) };

describe('a transaction in which a statement without a result fails', () => {
  const stack = stackForSuite();

  it("rejects with that statement's error, not with the next one's", async () => {
    const { id } = await newPerson(stack);
    const transaction = stack.store.transaction(async (db) => {
      await db.live.publish(OVERSIZED_EVENT);
      await db.people.findUser(id);
    });
    await assert.rejects(transaction, /payload string too long/);
  });

  it('rolls back, even if that statement was the last', async () => {
    const { id } = await newPerson(stack, 'Pat');
    const transaction = stack.store.transaction(async (db) => {
      await db.people.updateUser(id, { nickname: 'Changed' });
      await db.live.publish(OVERSIZED_EVENT);
    });
    await assert.rejects(transaction, /payload string too long/);
    assert.equal((await stack.store.people.findUser(id)).nickname, 'Pat');
  });
});
