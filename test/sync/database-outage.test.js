import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendDueBottle, waitForBottles } from '../support/bottles.js';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { terminateConnections } from '../support/database.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { startFakeService } from '../support/fake-service.js';
import { assertRefused } from '../support/refusals.js';
import { createDeployment } from '../support/server-process.js';
import { newCouple } from '../support/stack.js';
import { lockTable } from '../support/table-lock.js';
import { assertWritesSurvive } from '../support/write-load.js';

async function startServerBehindProxy(t, env) {
  const { databaseUrl, startServer } = await createDeployment(t);
  const proxy = await startDatabaseProxy(t, databaseUrl);
  return { proxy, server: await startServer({ DATABASE_URL: proxy.url, ...env }) };
}

/** A pool cannot end while a client is checked out, so a leak makes the shutdown time out. */
async function assertNoLeakedClients(server) {
  assert.equal(await server.kill('SIGTERM'), 0);
}

describe('a server process that loses its database', () => {
  it('stores each write once when its connections are terminated under load', async (t) => {
    const server = await (await createDeployment(t)).startServer();
    await assertWritesSurvive(t, server, () => terminateConnections(server));
    await assertNoLeakedClients(server);
  });

  it('stores each write once, and runs jobs again, when its connections go silent', async (t) => {
    const { proxy, server } = await startServerBehindProxy(t);
    const { ana, ben } = await newCouple(server);
    await assertWritesSurvive(t, server, proxy.freezeConnections);
    await waitForBottles(ben, [await sendDueBottle(ana)]);
    await assertNoLeakedClients(server);
  });

  it('runs jobs again after it failed to record the results of several', async (t) => {
    const responders = [];
    const relay = await startFakeService(() => new Promise((resolve) => responders.push(resolve)));
    t.after(relay.close);
    const { proxy, server } = await startServerBehindProxy(t, { PUSH_RELAY_URL: relay.url });
    const { ana, ben } = await newCouple(server);
    await ben.put('/push-token', { token: 'bens-phone', platform: 'ios' });
    for (const body of ['One', 'Two', 'Three', 'Four', 'Five'])
      await ana.post('/cards', { kind: 'thanks', body });
    await waitUntil(() => assert.equal(responders.length, 5));

    proxy.refuseConnections();
    for (const respond of responders) {
      respond([200, {}]);
      // Puts each result in a batch of its own.
      await sleep(200);
    }
    await proxy.acceptConnections();
    await waitForBottles(ben, [await sendDueBottle(ana)]);
  });

  it('delivers, after the outage, the bottle that it was delivering', async (t) => {
    const { proxy, server } = await startServerBehindProxy(t);
    const { ana, ben } = await newCouple(server);
    const lock = await lockTable(server, 'notifications');
    const bottle = await sendDueBottle(ana);
    await lock.waitForBlockedWrite();
    proxy.refuseConnections();
    await lock.release();
    await assertRefused(ana.send('GET', '/me'), 503, /cannot reach its database/);
    await proxy.acceptConnections();
    await waitForBottles(ben, [bottle]);
    await assertNoLeakedClients(server);
  });
});
