import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { apiUser, pairUp } from '../../dev/server/api-user.js';
import { searchDatabase } from '../support/database.js';
import { addMarkedRows } from '../support/marked-rows.js';
import { assertRefused } from '../support/refusals.js';
import { PICKUP, startedRide } from '../support/rides.js';
import { sampleCalls } from '../support/sample-calls.js';
import { newCouple, newPerson, stackForSuite } from '../support/stack.js';

const MARKER = 'private-marker';

// A saved place is left out: it answers 404 to everyone but its owner, who keeps it after unpairing.
const namesRow = ({ route }) => /\{|notify|cycle-days/.test(route) && !route.includes('/places');

describe('access', () => {
  const stack = stackForSuite();

  it('answers 401 without a good token, everywhere but the public routes', async () => {
    const calls = await sampleCalls(stack, await newCouple(stack));
    for (const token of [undefined, 'made-up']) {
      const openRoutes = [];
      for (const { route, method, url, body } of calls) {
        const { status } = await apiUser(stack, token).send(method, url, body);
        if (status !== 401) openRoutes.push(route);
      }
      assert.deepEqual(openRoutes.sort(), [
        'GET /auth/channels',
        'GET /health',
        'GET /live',
        'GET /openapi.json',
        'POST /auth/code',
        'POST /auth/verify',
      ]);
    }
  });

  async function createExPartner(user) {
    const exPartner = await newPerson(stack);
    await pairUp(user, exPartner);
    await user.delete('/pair');
    await user.patch('/me', { partnerCanViewCycle: true });
    await exPartner.patch('/me', { gender: 'male', proxyMode: true });
    return exPartner;
  }

  /** Each receives Ana before she pairs with Ben. */
  const outsiderFactories = {
    nobody: () => apiUser(stack),
    'a stranger': async () => (await newCouple(stack)).ben,
    'an unpaired user': () => newPerson(stack),
    'an ex-partner': createExPartner,
  };

  for (const [outsiderName, createOutsider] of Object.entries(outsiderFactories)) {
    it(`lets ${outsiderName} read and change no row, on any route`, async () => {
      const [ana, ben] = [await newPerson(stack), await newPerson(stack)];
      const outsider = await createOutsider(ana);
      const couple = await pairUp(ana, ben);
      const { ride } = await addMarkedRows(ana, ben, MARKER);
      const calls = await sampleCalls(stack, { ana, ben });
      const secrets = [MARKER, couple.id, ben.id, ride.id];
      // Push jobs may mark notifications as delivered at any time.
      const readRows = async () =>
        (await searchDatabase(stack, [...secrets, ana.id])).map((line) =>
          line.replace(/"delivered_at":[^,]+/, ''),
        );
      const rowsBefore = await readRows();

      for (const call of calls) {
        const { status, body } = await outsider.send(call.method, call.url, call.body);
        if (namesRow(call)) assert.equal(status, outsider.token ? 403 : 401, call.route);
        assert.doesNotMatch(JSON.stringify(body), new RegExp(secrets.join('|')), call.route);
      }
      assert.deepEqual(await readRows(), rowsBefore);
    });
  }

  it("refuses an ended couple's rows to its own members, also after they pair again", async () => {
    const couple = await newCouple(stack);
    const calls = (await sampleCalls(stack, couple)).filter(namesRow);
    async function assertAllRefused() {
      for (const { route, method, url, body } of calls) {
        const { status } = await couple.ben.send(method, url, body);
        assert.ok([403, 404].includes(status), `${route} answered ${status}`);
      }
    }
    await couple.ana.delete('/pair');
    await assertAllRefused();
    await pairUp(couple.ana, couple.ben);
    await assertAllRefused();
  });

  it("neither reveals nor overwrites another couple's row when a create reuses its id", async () => {
    const couple = await newCouple(stack);
    const { ana: stranger } = await newCouple(stack);
    const { paths } = stack.app.swagger();
    const creates = (await sampleCalls(stack, couple)).filter(
      ({ method, route, body }) =>
        method === 'POST' && body && paths[route.slice(5)].post.responses[201],
    );
    const firstCallByRoute = new Map(creates.reverse().map((call) => [call.route, call]));

    for (const { route, url, body } of firstCallByRoute.values()) {
      const { id } = await couple.ben.post(url, body);
      const readRow = () => searchDatabase(stack, [`"id":"${id}"`]);
      const rowBefore = await readRow();
      const response = await stranger.send('POST', url.split('?')[0], { ...body, id });
      assert.ok(!JSON.stringify(response.body).includes(id), route);
      assert.deepEqual(await readRow(), rowBefore, route);
    }
    assert.ok(firstCallByRoute.has('POST /cycle-days'));
  });

  it("refuses a nudge about another couple's task", async () => {
    const task = await startedRide(await newCouple(stack));
    const { ana, ben } = await newCouple(stack);
    const nudge = { userId: ben.id, payload: { kind: 'outside', taskId: task.id } };
    await assertRefused(ana.send('POST', '/notify', nudge), 403, /not yours/);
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
