import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { processEventReminders } from '@kissmile/backend/src/modules/events/index.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { assertRefused } from '../support/refusals.js';
import { notificationKinds } from '../support/rides.js';
import { clock, newCouple, stackForSuite } from '../support/stack.js';

const WEEKLY_CALL = { title: 'Call', startAt: '2027-03-05T20:00:00.000Z', repeat: 'weekly' };

const stack = stackForSuite();

async function createCoupleWithEvent(fields) {
  const couple = await newCouple(stack);
  const event = await couple.ana.post('/events', { ...WEEKLY_CALL, ...fields });
  return { ...couple, event, path: `/events/${event.id}` };
}

describe('an event', () => {
  it('notifies the partner of a create, an edit and a delete, but not the author', async () => {
    const { ana, ben, path } = await createCoupleWithEvent();
    await ben.patch(path, { title: 'Long call' });
    assert.deepEqual(await Promise.all([ana, ben].map(notificationKinds)), [
      ['event_updated'],
      ['event_created'],
    ]);
    await ben.delete(path);
    assert.deepEqual(await Promise.all([ana, ben].map(notificationKinds)), [['event_deleted'], []]);
  });

  it('notifies no one of an edit that changes nothing', async () => {
    const { ana, ben, path } = await createCoupleWithEvent();
    await ben.patch(path, WEEKLY_CALL);
    assert.deepEqual(await notificationKinds(ana), []);
  });

  it('keeps two concurrent edits to different fields', async () => {
    const { ana, ben, path } = await createCoupleWithEvent();
    await Promise.all([
      ana.patch(path, { title: 'Long call' }),
      ben.patch(path, { note: 'Video' }),
    ]);
    const [{ title, note }] = (await ana.get('/events')).items;
    assert.deepEqual([title, note], ['Long call', 'Video']);
  });

  it('keeps its start after a rename', async () => {
    const { ben, path } = await createCoupleWithEvent();
    assert.equal((await ben.patch(path, { title: 'Long call' })).startAt, WEEKLY_CALL.startAt);
  });

  it('keeps a skipped occurrence after a rename', async () => {
    const { ana, ben, path } = await createCoupleWithEvent();
    await ana.patch(path, { skipDate: '2027-03-19' });
    assert.deepEqual((await ben.patch(path, { title: 'Long call' })).skippedDates, ['2027-03-19']);
  });

  it("keeps both partners' concurrent skips", async () => {
    const { ana, ben, path } = await createCoupleWithEvent();
    await Promise.all([
      ana.patch(path, { skipDate: '2027-03-26' }),
      ben.patch(path, { skipDate: '2027-03-19' }),
    ]);
    assert.deepEqual((await ana.get('/events')).items[0].skippedDates, [
      '2027-03-19',
      '2027-03-26',
    ]);
  });

  it('refuses a repeat that ends before the start', async () => {
    const { ana, path } = await createCoupleWithEvent();
    await assertRefused(
      ana.send('PATCH', path, { repeatUntil: '2027-03-04' }),
      422,
      /cannot end before/,
    );
  });

  it('refuses allDay with an instant as its start', async () => {
    const { ana, path } = await createCoupleWithEvent();
    await assertRefused(ana.send('PATCH', path, { allDay: true }), 400, /must be a date/);
  });
});

describe("the server's reminders", () => {
  const countReminders = async (user) =>
    (await notificationKinds(user)).filter((kind) => kind === 'event_reminder').length;

  const waitForReminderCount = (user, expectedCount) =>
    waitUntil(async () => assert.equal(await countReminders(user), expectedCount));

  /** Runs the job directly, so that a test can assert that it sent nothing. */
  function runJobAt(time, event) {
    clock.set(time);
    return stack.store.transaction((db) => processEventReminders(db, event.id));
  }

  it('reach each partner at their own 09:00 for an all-day event', async () => {
    clock.set('2027-06-01T00:00Z');
    const { ana, ben } = await newCouple(stack);
    await ana.patch('/me', { timeZone: 'Asia/Tokyo' });
    await ben.patch('/me', { timeZone: 'America/Los_Angeles' });
    const event = await ana.post('/events', {
      title: 'Trip',
      startAt: '2027-06-12',
      reminders: [1440],
    });

    clock.set('2027-06-11T09:00+09:00');
    await waitForReminderCount(ana, 1);
    await runJobAt('2027-06-11T08:58-07:00', event);
    assert.equal(await countReminders(ben), 0);
    clock.set('2027-06-11T09:00-07:00');
    await waitForReminderCount(ben, 1);
  });

  it('follow a partner into another time zone', async () => {
    const { ben } = await createCoupleWithEvent({
      startAt: '2027-03-20',
      repeat: 'none',
      reminders: [1440],
    });
    await ben.patch('/me', { timeZone: 'Asia/Tokyo' });
    clock.set('2027-03-19T09:00+09:00');
    await waitForReminderCount(ben, 1);
  });

  it('continue from one occurrence to the next', async () => {
    const { ben } = await createCoupleWithEvent({ reminders: [60] });
    clock.set('2027-03-12T19:00Z');
    await waitForReminderCount(ben, 1);
    clock.set('2027-03-19T19:00Z');
    await waitForReminderCount(ben, 2);
  });

  it('are reduced to the latest after an outage', async () => {
    const { ben, event } = await createCoupleWithEvent({ reminders: [5, 60, 1440] });
    await runJobAt('2027-03-12T19:58Z', event);
    assert.equal(await countReminders(ben), 1);
  });

  it('are dropped for an occurrence that is long over', async () => {
    const { ben, event } = await createCoupleWithEvent({ reminders: [5] });
    await runJobAt('2027-03-13T08:00Z', event);
    assert.equal(await countReminders(ben), 0);
  });

  it('exclude one that was already in the past when it was added', async () => {
    const { ben, event, path } = await createCoupleWithEvent();
    clock.set('2027-03-12T17:00Z');
    await ben.patch(path, { reminders: [1440] });
    await runJobAt('2027-03-12T17:01Z', event);
    assert.equal(await countReminders(ben), 0);
  });
});
