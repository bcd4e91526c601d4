import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { terminateConnections } from '../support/database.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { listenAs } from '../support/live.js';
import { newPerson, stackForSuite } from '../support/stack.js';

describe('a server whose database connections are terminated', () => {
  const stack = stackForSuite();

  it('closes its live connections, so that phones refetch what they missed', async () => {
    const { closeCode } = await listenAs(stack, await newPerson(stack));
    await terminateConnections(stack);
    assert.equal(await closeCode, 1012);
  });
});

describe('a server that has reconnected to its database', () => {
  const stack = stackForSuite();

  it('sends changes again', async () => {
    const pat = await newPerson(stack);
    await terminateConnections(stack);

    // The listener may first move to a pooled connection that is terminated a moment later. That
    // closes the new socket too, so this reconnects as a phone does.
    await waitUntil(async () => {
      const { socket, messages, closeCode } = await listenAs(stack, pat);
      const messageOrClose = Promise.race([once(socket, 'message'), closeCode]);
      await pat.patch('/me', { nickname: 'Patty' });
      await messageOrClose;
      assert.deepEqual(messages, [{ type: 'changed', resources: ['me'] }]);
    });
  });
});
