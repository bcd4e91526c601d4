import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS, NUDGE_KINDS } from '@kissmile/core';
import { eventually } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import { latAfter, notificationKinds, PICKUP, pointAt, startedRide } from '../support/rides.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

const ASKS = 'Ana asks for a pick-up';

describe('a notification shows once', () => {
  const stack = stackForSuite({ inMemory: true, env: { PUSH_RELAY_URL: '' } });
  const stackWithRelay = stackForSuite({ inMemory: true });

  async function bensPhone(t, server = stack) {
    const { ana, ben } = await newCouple(server);
    const phone = await phoneOf(t, server, ben);
    server.catchers.events.on('push', phone.receivePush);
    return { ana, ben, phone, ask: () => ana.post('/tasks', PICKUP) };
  }

  async function assertOnlyBanner(phone, text) {
    await eventually(() => assert.match(phone.banners().join(), text));
    phone.set({ isAppInFront: true });
    await phone.launch();
    await phone.account().sync();
    assert.equal(phone.banners().length, 1);
  }

  it('in an open app, even if a push follows', async (t) => {
    const { phone, ask } = await bensPhone(t);
    await ask();
    await assertOnlyBanner(phone, new RegExp(ASKS));
    const { data } = phone.state.tray[0];
    await phone.receivePush({ tokens: [phone.pushToken], data: { body: data } });
    assert.deepEqual(phone.banners(), [ASKS]);
  });

  for (const [name, server] of Object.entries({
    'without a relay': stack,
    'with a relay': stackWithRelay,
  })) {
    it(`unless it is an expired "almost there", ${name}`, async (t) => {
      const couple = await newCouple(server);
      const task = await startedRide(couple);
      const phone = await phoneOf(t, server, couple.ana);
      server.catchers.events.on('push', phone.receivePush);
      phone.set({ network: 'airplane' });
      const point = { ...pointAt(0, latAfter(100)), t: new Date().toISOString() };
      await couple.ben.post(`/routes/${task.id}/points`, { points: [point] });
      assert.ok((await notificationKinds(couple.ana)).includes('pickup_almost_there'));

      clock.advance(11 * MINUTE_MS);
      phone.set({ network: 'online' });
      await phone.account().sync();
      assert.doesNotMatch(phone.banners().join(), /almost there/);
    });
  }

  it('unless it is a nudge about a moment that has passed', async (t) => {
    const { ana, ben } = await newCouple(stack);
    const phone = await phoneOf(t, stack, ben);
    phone.set({ network: 'airplane' });
    for (const kind of NUDGE_KINDS)
      await ana.post('/notify', { userId: ben.id, payload: { kind } });
    clock.advance(61 * MINUTE_MS);
    phone.set({ network: 'online' });
    await phone.account().sync();
    assert.deepEqual(phone.banners(), ['Ana is thinking of you']);
  });

  it('after being offline', async (t) => {
    const { phone, ask } = await bensPhone(t);
    phone.set({ network: 'airplane' });
    await ask();
    assert.deepEqual(phone.banners(), []);
    phone.set({ network: 'online' });
    await assertOnlyBanner(phone, new RegExp(ASKS));
  });

  it('by push to a closed app, and leads to its task', async (t) => {
    const { ben, phone, ask } = await bensPhone(t, stackWithRelay);
    await phone.account().sync();
    phone.killApp();
    const task = await ask();
    await eventually(async () => assert.ok((await ben.get('/notifications')).items[0].deliveredAt));

    await assertOnlyBanner(phone, /request/);
    assert.deepEqual(await phone.account().inbox.resolveRoute(phone.state.tray[0].data), {
      name: 'Task',
      params: { id: task.id },
    });
  });

  it('by the background task where no push comes, with its task ready offline', async (t) => {
    const { phone, ask } = await bensPhone(t);
    phone.killApp();
    const task = await ask();
    phone.set({ isAppInFront: false });
    await phone.launch();
    await phone.wakeApp();
    assert.deepEqual(phone.banners(), [ASKS]);

    phone.set({ network: 'airplane' });
    await assertOnlyBanner(phone, new RegExp(ASKS));
    assert.deepEqual(phone.tasks(), [task]);
  });

  it('for a nudge that is tapped twice, or retried after a lost reply', async (t) => {
    const { ana, phone } = await bensPhone(t);
    const nudge = () => phone.account().pushGateway.send(ana.id, { kind: 'thinking_of_you' });
    stack.faults.set({ kind: 'drop-reply', times: 1, hits: ({ url }) => url === '/notify' });
    await assert.rejects(nudge());
    clock.advance(20_000);
    await Promise.all([nudge(), nudge()]);
    assert.equal((await notificationKinds(ana)).length, 1);

    clock.advance(3000);
    await nudge();
    assert.equal((await notificationKinds(ana)).length, 2);
  });

  it('for the newest ten of a backlog', async (t) => {
    const { phone, ask } = await bensPhone(t);
    phone.killApp();
    const ids = [];
    while (ids.length < 30) ids.push((await ask()).id);
    await phone.launch();
    await phone.account().sync();
    await phone.allSent();
    await phone.account().sync();
    assert.deepEqual(
      phone.state.tray.map(({ data }) => data.taskId),
      ids.slice(-10),
    );
  });

  it('as a snackbar where notifications are not allowed', async (t) => {
    const { phone, ask } = await bensPhone(t);
    phone.set({ allowsNotifications: false });
    await ask();
    await phone.account().sync();
    assert.deepEqual([phone.state.snackbars, phone.banners()], [[ASKS], []]);
  });
});
