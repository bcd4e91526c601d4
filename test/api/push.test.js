import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MINUTE_MS } from '@kissmile/core';
import { queryDatabase } from '../support/database.js';
import { eventually } from '../support/eventually.js';
import { startFakeService } from '../support/fake-service.js';
import { latAfter, PICKUP, pointAt, startedRide } from '../support/rides.js';
import { clock, newCouple, newPerson, stackForSuite } from '../support/stack.js';

const relayReport = (...errors) => [
  200,
  { success: 'ok', counts: 1, logs: errors.map((error) => ({ type: 'failed-push', error })) },
];
const relay = await startFakeService();

describe('pushes through the relay', () => {
  const stack = stackForSuite({ env: { PUSH_RELAY_URL: `${relay.url}/` } });
  after(relay.close);
  beforeEach(() => Object.assign(relay, { calls: [], answer: () => relayReport() }));

  async function askBenWhoHas(platform) {
    const couple = await newCouple(stack);
    await couple.ben.put('/push-token', { token: 'bens-phone', platform });
    await couple.ana.post('/tasks', PICKUP);
    return { ...couple, id: (await couple.ben.get('/notifications')).items[0].id };
  }

  const runPushJobs = () =>
    eventually(async () => {
      clock.advance(MINUTE_MS);
      assert.deepEqual(
        await queryDatabase(
          stack,
          "SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'push'",
        ),
        [],
      );
    });

  it('sends iOS a kind, an id and generic words', async () => {
    const { ben, id } = await askBenWhoHas('ios');
    await runPushJobs();
    const push = {
      tokens: ['bens-phone'],
      platform: 1,
      topic: 'app.kissmile',
      push_type: 'alert',
      collapse_id: id,
      content_available: false,
      sound: 'default',
      title: 'Kissmile',
      message: 'You have a new request.',
      data: { body: { kind: 'pickup_requested', id } },
    };
    assert.deepEqual(relay.calls, [{ url: '/api/push', body: { notifications: [push] } }]);
    assert.ok((await ben.get(`/notifications/${id}`)).deliveredAt);
  });

  it('sends Android the same as a data-only message', async () => {
    const { id } = await askBenWhoHas('android');
    await runPushJobs();
    const body = JSON.stringify({ kind: 'pickup_requested', id });
    assert.deepEqual(relay.calls[0].body.notifications, [
      {
        tokens: ['bens-phone'],
        platform: 2,
        priority: 'high',
        data: {
          title: 'Kissmile',
          message: 'You have a new request.',
          channelId: 'partner',
          tag: id,
          body,
        },
      },
    ]);
  });

  async function getAlmostTherePush(platform) {
    const couple = await newCouple(stack);
    const task = await startedRide(couple);
    await runPushJobs();
    await couple.ana.put('/push-token', { token: 'anas-phone', platform });
    const point = { ...pointAt(0, latAfter(100)), t: new Date().toISOString() };
    await couple.ben.post(`/routes/${task.id}/points`, { points: [point] });
    clock.advance(MINUTE_MS);
    await eventually(() => assert.equal(relay.calls.length, 1));
    return relay.calls[0].body.notifications[0];
  }

  it('tells APNs to drop "almost there" after ten minutes', async () => {
    const { expiration } = await getAlmostTherePush('ios');
    assert.equal(Math.round((expiration * 1000 - Date.now()) / MINUTE_MS), 9);
  });

  it('tells FCM to drop "almost there" after ten minutes', async () => {
    assert.match((await getAlmostTherePush('android')).android.ttl, /^5[1-4]\ds$/);
  });

  async function getSilentPush(platform) {
    const { ana } = await newCouple(stack);
    await ana.put('/push-token', { token: 'anas-phone', platform });
    await ana.delete('/pair');
    await eventually(() => assert.equal(relay.calls.length, 1));
    const { data, ...push } = relay.calls[0].body.notifications[0];
    return { ...push, dataKeys: Object.keys(data) };
  }

  it('wakes iOS silently with a background push', async () => {
    assert.deepEqual(await getSilentPush('ios'), {
      tokens: ['anas-phone'],
      platform: 1,
      topic: 'app.kissmile',
      push_type: 'background',
      priority: 'normal',
      content_available: true,
      dataKeys: ['body'],
    });
  });

  it('wakes Android silently with a data message that has no text', async () => {
    assert.deepEqual(await getSilentPush('android'), {
      tokens: ['anas-phone'],
      platform: 2,
      priority: 'normal',
      dataKeys: ['body'],
    });
  });

  it('retries until the relay delivers, then stops', async () => {
    const failures = [[502, 'Bad gateway'], relayReport('ServiceUnavailable')];
    relay.answer = () => failures.shift() ?? relayReport();
    await askBenWhoHas('ios');
    await runPushJobs();
    assert.equal(relay.calls.length, 3);
  });

  for (const report of ['Unregistered', 'Requested entity was not found.']) {
    it(`forgets a token reported as "${report}", and leaves the notification waiting`, async () => {
      relay.answer = () => relayReport(report);
      const { ben, id } = await askBenWhoHas('android');
      await runPushJobs();
      assert.deepEqual(await stack.store.auth.listPushTargets(ben.id), []);
      assert.equal((await ben.get(`/notifications/${id}`)).deliveredAt, null);
    });
  }

  const reasonsNotToPush = {
    'the open app has shown it': ({ ben, id }) =>
      ben.patch('/notifications', { ids: [id], mark: 'delivered' }),
    'he has signed out': ({ ben }) => ben.post('/auth/sign-out'),
    'someone else has signed in on that phone': (couple, other) =>
      other.put('/push-token', { token: 'bens-phone', platform: 'ios' }),
  };
  for (const [reason, bringAbout] of Object.entries(reasonsNotToPush)) {
    it(`sends nothing once ${reason}`, async () => {
      const other = await newPerson(stack);
      await bringAbout(await askBenWhoHas('ios'), other);
      await runPushJobs();
      assert.deepEqual(relay.calls, []);
    });
  }
});
