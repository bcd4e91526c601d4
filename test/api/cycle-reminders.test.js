import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createProxyCouple, logFlow } from '../support/cycles.js';
import { runJobsDueAt } from '../support/jobs.js';
import { stackForSuite } from '../support/stack.js';

// Two days before the predicted start, 29 March.
const DUE_AT = '2027-03-27T09:00:00+09:00';

async function listRemindedStarts(user) {
  const { items } = await user.get('/notifications');
  return items.filter(({ kind }) => kind === 'cycle_reminder').map(({ subject }) => subject);
}

describe('the cycle reminder', () => {
  const stack = stackForSuite();

  async function createCoupleWithForecast() {
    const couple = await createProxyCouple(stack, { anaTimeZone: 'Asia/Tokyo' });
    await logFlow(couple.ana, ['2027-03-01']);
    return couple;
  }

  it("goes to the owner at 09:00 in the owner's zone", async () => {
    const { ana } = await createCoupleWithForecast();
    await runJobsDueAt(stack, '2027-03-27T08:58:00+09:00');
    assert.deepEqual(await listRemindedStarts(ana), []);
    await runJobsDueAt(stack, DUE_AT);
    assert.deepEqual(await listRemindedStarts(ana), ['2027-03-29']);
  });

  it('goes to a partner in proxy mode', async () => {
    const { ben } = await createCoupleWithForecast();
    await runJobsDueAt(stack, DUE_AT);
    assert.deepEqual(await listRemindedStarts(ben), ['2027-03-29']);
  });

  it('skips a partner whose proxy mode is off', async () => {
    const { ben } = await createCoupleWithForecast();
    await ben.patch('/me', { proxyMode: false });
    await runJobsDueAt(stack, DUE_AT);
    assert.deepEqual(await listRemindedStarts(ben), []);
  });

  it('skips the proxy while viewing is off', async () => {
    const { ana, ben } = await createCoupleWithForecast();
    await ana.patch('/me', { partnerCanViewCycle: false });
    await runJobsDueAt(stack, DUE_AT);
    assert.deepEqual(await listRemindedStarts(ben), []);
  });

  it('is deleted for the proxy alone when viewing is turned off', async () => {
    const { ana, ben } = await createCoupleWithForecast();
    await runJobsDueAt(stack, DUE_AT);
    await ana.patch('/me', { partnerCanViewCycle: false });
    assert.deepEqual(await listRemindedStarts(ben), []);
    assert.deepEqual(await listRemindedStarts(ana), ['2027-03-29']);
  });

  it('moves with the forecast', async () => {
    const { ana } = await createCoupleWithForecast();
    await logFlow(ana, ['2027-03-10']);
    await runJobsDueAt(stack, DUE_AT);
    await runJobsDueAt(stack, '2027-04-05T09:00:00+09:00');
    assert.deepEqual(await listRemindedStarts(ana), ['2027-04-07']);
  });

  it('is not sent once the period is cleared', async () => {
    const { ana } = await createCoupleWithForecast();
    await ana.delete('/cycle-days/2027-03-01');
    await runJobsDueAt(stack, DUE_AT);
    assert.deepEqual(await listRemindedStarts(ana), []);
  });

  it('is not repeated when a flight west brings 09:00 again', async () => {
    const { ana } = await createCoupleWithForecast();
    await runJobsDueAt(stack, DUE_AT);
    await ana.patch('/me', { timeZone: 'Europe/London' });
    await runJobsDueAt(stack, '2027-03-27T09:00:00Z');
    assert.deepEqual(await listRemindedStarts(ana), ['2027-03-29']);
  });

  it('is pushed in the same form as a calendar reminder', async () => {
    const { ana } = await createCoupleWithForecast();
    await ana.put('/push-token', { token: 'anas-phone', platform: 'ios' });
    await runJobsDueAt(stack, DUE_AT);
    await runJobsDueAt(stack, '2027-03-27T09:01:00+09:00');
    const [{ message, data }] = stack.catchers.pushes;
    assert.deepEqual([message, data.body.kind], ['You have a reminder.', 'event_reminder']);
  });
});
