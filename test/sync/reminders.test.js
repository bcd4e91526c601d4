import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { processEventReminders } from '@kissmile/backend/src/modules/events/index.js';
import { DAY_MS, toInstant } from '@kissmile/core';
import { createEventAddWrite } from '@kissmile/mobile-app/features/calendar/services/index.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

const DINNER = {
  title: 'Dinner',
  startAt: '2027-03-12T19:00:00.000Z',
  timeZone: 'UTC',
  reminders: [60],
};
const DUE_AT = '2027-03-12T18:00:00.000Z';

const stack = stackForSuite({ inMemory: true });

const listPending = (phone) => [...phone.scheduledNotifications.values()];
const listDueTimes = (phone) =>
  listPending(phone)
    .map(({ dueMs }) => toInstant(dueMs))
    .sort();
const countShownReminders = (phone) =>
  phone.state.tray.filter(({ data }) => data.kind === 'event_reminder').length;

/** Ignores reminders that the server only listed, which are created as already delivered. */
async function hasServerReminder(user) {
  const { items } = await user.get('/notifications');
  return items.some(
    ({ kind, createdAt, deliveredAt }) => kind === 'event_reminder' && deliveredAt !== createdAt,
  );
}

/** Ana creates an event, and Ben's phone syncs it. */
async function createSyncedEvent(testContext, fields, phoneOptions) {
  const couple = await newCouple(stack);
  const event = await couple.ana.post('/events', { ...DINNER, ...fields });
  return { ...couple, event, phone: await phoneOf(testContext, stack, couple.ben, phoneOptions) };
}

/** Moves the clock to `time`, fires the phone's due notifications, and runs the server's job. */
function advanceTo(time, { phone, event }) {
  clock.set(time);
  phone.fireDueNotifications(Date.now());
  return stack.store.transaction((db) => processEventReminders(db, event.id));
}

describe("a phone's pending reminders", () => {
  it('name the event and its time, as of when they fire', async (t) => {
    const { phone } = await createSyncedEvent(t, { reminders: [60, 1440] });
    assert.deepEqual(
      listPending(phone).map(({ title, body }) => `${title}: ${body}`),
      ['Dinner: Tomorrow, 19:00', 'Dinner: Today, 19:00'],
    );
  });

  it('cover the next 30 days', async (t) => {
    const { phone } = await createSyncedEvent(t, {
      startAt: '2017-03-01T19:00:00Z',
      repeat: 'daily',
    });
    assert.equal(listPending(phone).length, 30);
  });

  it('are the soonest 60 for a daily event with all three reminders', async (t) => {
    const { phone } = await createSyncedEvent(t, {
      startAt: '2027-03-01T19:00:00Z',
      repeat: 'daily',
      reminders: [5, 60, 1440],
    });
    const days = Array.from({ length: 20 }, (_, index) => 10 + index);
    const expected = days.flatMap((day) =>
      ['18:00', '18:55', '19:00'].map((time) => `2027-03-${day}T${time}:00.000Z`),
    );
    assert.deepEqual(listDueTimes(phone), expected);
  });

  it("use the phone's own 09:00 for an all-day event", async (t) => {
    const fields = { startAt: '2027-03-20', reminders: [1440] };
    const { phone } = await createSyncedEvent(t, fields, { timeZone: 'Asia/Tokyo' });
    assert.deepEqual(listDueTimes(phone), [toInstant('2027-03-19T09:00+09:00')]);
  });

  it('gain none from a second sync or a restart', async (t) => {
    const { phone } = await createSyncedEvent(t);
    await phone.account().sync();
    await phone.launch();
    await phone.account().sync();
    assert.deepEqual(listDueTimes(phone), [DUE_AT]);
  });

  it("follow the partner's edit", async (t) => {
    const { ana, event, phone } = await createSyncedEvent(t);
    await ana.patch(`/events/${event.id}`, { startAt: '2027-03-13T19:00:00Z' });
    await waitUntil(() => assert.deepEqual(listDueTimes(phone), ['2027-03-13T18:00:00.000Z']));
  });

  it('are cancelled when their event is deleted', async (t) => {
    const { ana, event, phone } = await createSyncedEvent(t, { repeat: 'daily' });
    await ana.delete(`/events/${event.id}`);
    await waitUntil(() => assert.deepEqual(listPending(phone), []));
  });

  it('are cancelled on a locked phone by the push about a deletion', async (t) => {
    const { ana, event, phone } = await createSyncedEvent(t);
    await phone.account().sync();
    stack.catchers.events.on('push', phone.receivePush);
    phone.set({ isAppInFront: false });
    await ana.delete(`/events/${event.id}`);
    await waitUntil(() => assert.deepEqual(listPending(phone), []));
  });

  it('are cancelled without a banner if calendar notifications are off', async (t) => {
    const { ana, ben, event, phone } = await createSyncedEvent(t);
    await ben.patch('/me', { notificationSwitches: { calendar: false } });
    await phone.account().sync();
    stack.catchers.events.on('push', phone.receivePush);
    phone.set({ isAppInFront: false, tray: [] });
    await ana.delete(`/events/${event.id}`);
    await waitUntil(() => assert.deepEqual(listPending(phone), []));
    assert.deepEqual(phone.state.tray, []);
  });

  it("are cancelled on a locked phone when its user's other phone unpairs", async (t) => {
    const { ben, phone } = await createSyncedEvent(t);
    await phone.account().sync();
    stack.catchers.events.on('push', phone.receivePush);
    phone.set({ isAppInFront: false });
    await ben.delete('/pair');
    await waitUntil(() => assert.deepEqual(listPending(phone), []));
  });

  it("follow the partner's deletion in a background task that sends an event", async (t) => {
    const { ana, event, phone } = await createSyncedEvent(t);
    phone.set({ isAppInFront: false });
    await ana.delete(`/events/${event.id}`);
    // The write's response must arrive while a fetch of the events could be under way.
    const { list } = stack.store.events;
    t.mock.method(stack.store.events, 'list', (...values) =>
      sleep(200).then(() => list(...values)),
    );
    await phone.account().outbox.add(createEventAddWrite(phone.me(), { ...DINNER, reminders: [] }));
    await phone.wakeApp();
    assert.deepEqual(listPending(phone), []);
  });

  it('are cancelled by sign-out', async (t) => {
    const { phone } = await createSyncedEvent(t);
    await phone.app().signOut();
    assert.deepEqual(listPending(phone), []);
  });

  it('include an event that was created offline', async (t) => {
    const phone = await phoneOf(t, stack, (await newCouple(stack)).ben);
    phone.set({ network: 'airplane' });
    await phone.account().outbox.add(createEventAddWrite(phone.me(), DINNER));
    await waitUntil(() => assert.deepEqual(listDueTimes(phone), [DUE_AT]));
  });

  it('include an event whose time zone the phone does not know', async (t) => {
    const { event, phone } = await createSyncedEvent(t, { reminders: [] });
    await stack.store.events.update(event.id, {
      timeZone: 'Future/Zone',
      reminders: [60],
      version: 2,
    });
    await phone.account().sync();
    assert.deepEqual(listDueTimes(phone), [DUE_AT]);
  });

  it('are also listed as activity once they are due', async (t) => {
    const scenario = await createSyncedEvent(t);
    await advanceTo(DUE_AT, scenario);
    assert.equal((await scenario.ben.get('/notifications')).items[0].kind, 'event_reminder');
  });

  it('are topped up by the background task, even with no signal', async (t) => {
    const { phone } = await createSyncedEvent(t, { startAt: '2027-04-20T19:00:00Z' });
    assert.deepEqual(listPending(phone), []);
    phone.set({ isAppInFront: false, network: 'airplane' });
    clock.advance(20 * DAY_MS);
    await phone.wakeApp();
    assert.deepEqual(listDueTimes(phone), ['2027-04-20T18:00:00.000Z']);
  });
});

describe('a reminder is shown once', () => {
  it('by push, if the app was closed from before the event was created', async (t) => {
    const { ana, ben } = await newCouple(stack);
    const phone = await phoneOf(t, stack, ben);
    await phone.account().sync();
    stack.catchers.events.on('push', phone.receivePush);
    phone.killApp();

    await ana.post('/events', DINNER);
    clock.set(DUE_AT);
    await waitUntil(async () => {
      const [{ kind, deliveredAt }] = (await ben.get('/notifications')).items;
      assert.ok(kind === 'event_reminder' && deliveredAt);
    });
    await phone.launch();
    await phone.account().sync();
    assert.equal(countShownReminders(phone), 1);
  });

  it('by the phone, if it has reported its schedule', async (t) => {
    const scenario = await createSyncedEvent(t);
    scenario.phone.killApp();
    await advanceTo(DUE_AT, scenario);
    assert.deepEqual(
      [countShownReminders(scenario.phone), await hasServerReminder(scenario.ben)],
      [1, false],
    );
  });

  it('if the event is renamed while the app is closed', async (t) => {
    const scenario = await createSyncedEvent(t);
    scenario.phone.killApp();
    await scenario.ana.patch(`/events/${scenario.event.id}`, { title: 'Supper' });
    await advanceTo(DUE_AT, scenario);
    assert.deepEqual(
      [countShownReminders(scenario.phone), await hasServerReminder(scenario.ben)],
      [1, false],
    );
  });

  it('in an open app whose report did not reach the server', async (t) => {
    stack.faults.set({ kind: 'fail', hits: ({ url }) => url === '/local-reminders' });
    const scenario = await createSyncedEvent(t);
    await advanceTo(DUE_AT, scenario);
    await scenario.phone.account().sync();
    assert.deepEqual(
      [countShownReminders(scenario.phone), await hasServerReminder(scenario.ben)],
      [1, true],
    );
  });

  it('if a flight west brings its 09:00 round again', async (t) => {
    const fields = { startAt: '2027-03-20', reminders: [1440] };
    const scenario = await createSyncedEvent(t, fields, { timeZone: 'Asia/Tokyo' });
    await advanceTo('2027-03-19T09:00+09:00', scenario);
    scenario.phone.locale.timeZone = 'UTC';
    await scenario.phone.account().sync();
    await advanceTo('2027-03-19T09:00Z', scenario);
    assert.deepEqual(
      [countShownReminders(scenario.phone), await hasServerReminder(scenario.ben)],
      [1, false],
    );
  });
});

describe('the server sends a reminder', () => {
  it("that lies beyond a closed phone's schedule", async (t) => {
    const scenario = await createSyncedEvent(t, { repeat: 'weekly' });
    scenario.phone.killApp();
    await advanceTo('2027-04-16T18:00Z', scenario);
    assert.equal(await hasServerReminder(scenario.ben), true);
  });

  it('after the phone has lost its notification permission', async (t) => {
    const scenario = await createSyncedEvent(t);
    scenario.phone.set({ allowsNotifications: false });
    await scenario.phone.account().sync();
    await advanceTo(DUE_AT, scenario);
    assert.equal(await hasServerReminder(scenario.ben), true);
  });
});
