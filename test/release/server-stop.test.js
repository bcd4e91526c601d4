import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { queryDatabase } from '../support/database.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { listenAs } from '../support/live.js';
import { createDeployment } from '../support/server-process.js';
import { SHOPPING_REQUEST, uploadPhoto } from '../support/shopping.js';
import { newCouple } from '../support/stack.js';
import { lockTable } from '../support/table-lock.js';
import { assertWritesSurvive } from '../support/write-load.js';

async function startServerWithCouple(t) {
  const server = await (await createDeployment(t)).startServer();
  return { server, ...(await newCouple(server)) };
}

const waitUntilNotListening = (server) =>
  waitUntil(() => assert.rejects(fetch(`${server.url}/health`)));

/** Returns the unread response to an export that is too large for the sockets' buffers. */
async function startLargeExport(server, user) {
  await user.post('/tasks', { ...SHOPPING_REQUEST, photoId: await uploadPhoto(user) });
  await queryDatabase(server, "UPDATE photos SET jpeg = repeat('x', 10000000)::bytea");
  return fetch(`${server.url}/export`, { headers: { authorization: `Bearer ${user.token}` } });
}

describe('a server process that gets SIGTERM', () => {
  it('finishes a write that is in flight', async (t) => {
    const { server, ana } = await startServerWithCouple(t);
    const lock = await lockTable(server, 'cards');
    const response = ana.send('POST', '/cards', { kind: 'thanks', body: 'Thank you' });
    await lock.waitForBlockedWrite();
    const exitCode = server.kill('SIGTERM');
    await waitUntilNotListening(server);
    await lock.release();
    assert.equal((await response).status, 201);
    assert.equal(await exitCode, 0);
  });

  it('loses no write under load, and phones reconnect after its restart', async (t) => {
    const server = await (await createDeployment(t)).startServer();
    await assertWritesSurvive(t, server, async () => {
      assert.equal(await server.kill('SIGTERM'), 0);
      await server.restart();
    });
  });

  it('finishes an export that is streaming', async (t) => {
    const { server, ana } = await startServerWithCouple(t);
    const response = await startLargeExport(server, ana);
    const exitCode = server.kill('SIGTERM');
    await waitUntilNotListening(server);
    assert.equal((await response.json()).isComplete, true);
    assert.equal(await exitCode, 0);
  });

  it('disconnects a phone that has stopped reading its export and its live connection', async (t) => {
    const { server, ana } = await startServerWithCouple(t);
    const response = await startLargeExport(server, ana);
    (await listenAs(server, ana)).socket.pause();
    assert.equal(await server.kill('SIGTERM'), 0);
    await assert.rejects(response.text(), /terminated/);
  });
});
