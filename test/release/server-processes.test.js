import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { apiUser } from '../../dev/server/api-user.js';
import { sendDueBottle, waitForBottles } from '../support/bottles.js';
import { queryDatabase } from '../support/database.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { neverAnswer, startFakeService } from '../support/fake-service.js';
import { phoneOf } from '../support/headless-phone.js';
import { PICKUP } from '../support/rides.js';
import { createDeployment } from '../support/server-process.js';
import { newCouple, newEmail } from '../support/stack.js';
import { lockTable } from '../support/table-lock.js';
import { assertWritesSurvive } from '../support/write-load.js';

it('two server processes on one database', async (suite) => {
  const { startServer } = await createDeployment(suite);
  const servers = await Promise.all([startServer(), startServer()]);
  const [first, second] = servers;
  const callBothServers = (callCount, call) =>
    Promise.all(Array.from({ length: callCount }, (_, index) => call(servers[index % 2])));

  await suite.test('pass live updates in both directions', async (t) => {
    const { ana, ben } = await newCouple(first);
    const requesterPhone = await phoneOf(t, first, ana);
    const helperPhone = await phoneOf(t, second, ben);
    await requesterPhone.ask();
    await waitUntil(() => assert.equal(helperPhone.tasks().length, 1));
    await helperPhone.step(helperPhone.tasks()[0], 'accept');
    await waitUntil(() => assert.equal(requesterPhone.tasks()[0].state, 'accepted'));
  });

  await suite.test('share a rate limit', async () => {
    const email = newEmail();
    const responses = await callBothServers(8, (server) =>
      apiUser(server).send('POST', '/auth/code', { email }),
    );
    assert.deepEqual(
      responses.map(({ status }) => status).sort(),
      [202, 202, 202, 202, 202, 429, 429, 429],
    );
  });

  await suite.test('deliver and push each bottle once', async () => {
    const { ana, ben } = await newCouple(first);
    await ben.put('/push-token', { token: 'bens-phone', platform: 'ios' });
    const bottles = await callBothServers(20, (server) =>
      sendDueBottle(apiUser(server, ana.token)),
    );
    const jobsQuery =
      "SELECT id FROM graphile_worker.jobs WHERE task_identifier IN ('deliverCard', 'push')";
    await waitUntil(async () => assert.deepEqual(await queryDatabase(first, jobsQuery), []));
    await waitForBottles(ben, bottles);
    assert.equal(first.catchers.pushes.length, bottles.length);
  });
});

describe('a server process that gets SIGKILL', () => {
  it('loses no acknowledged write under load, and repeats none', async (t) => {
    const server = await (await createDeployment(t)).startServer();
    await assertWritesSurvive(t, server, async () => {
      await server.kill('SIGKILL');
      await server.restart();
    });
  });

  it('delivers, after its restart, the bottle that it was delivering', async (t) => {
    const server = await (await createDeployment(t)).startServer();
    const { ana, ben } = await newCouple(server);
    const lock = await lockTable(server, 'notifications');
    const bottle = await sendDueBottle(ana);
    await lock.waitForBlockedWrite();
    await server.kill('SIGKILL');
    await lock.release();
    await server.restart();
    await waitForBottles(ben, [bottle]);
  });

  it('leaves the push that it was sending to a surviving process', async (t) => {
    const relay = await startFakeService(neverAnswer);
    t.after(relay.close);
    const { startServer } = await createDeployment(t);
    const server = await startServer({ PUSH_RELAY_URL: relay.url });
    const { ana, ben } = await newCouple(server);
    await ben.put('/push-token', { token: 'bens-phone', platform: 'ios' });
    await ana.post('/tasks', PICKUP);
    await waitUntil(() => assert.equal(relay.calls.length, 1));
    const survivor = await startServer();
    await server.kill('SIGKILL');
    await waitUntil(() => assert.equal(survivor.catchers.pushes.length, 1));
  });
});
