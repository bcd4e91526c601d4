import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { pairUp } from '../../dev/server/api-user.js';
import { createProxyCouple, getCycleLog, logFlow } from '../support/cycles.js';
import { findRowReferences } from '../support/database.js';
import { runJobsDueAt } from '../support/jobs.js';
import { addMarkedRows } from '../support/marked-rows.js';
import { assertRefused } from '../support/refusals.js';
import { coinAmounts, completedRide, PICKUP, startedRide } from '../support/rides.js';
import { newCouple, newPerson, stackForSuite } from '../support/stack.js';

const BEFORE_DELETION = '2027-04-09T11:55:00Z';
const AFTER_DELETION = '2027-04-09T12:05:00Z';

describe('unpairing', () => {
  const stack = stackForSuite();

  it('leaves both unpaired, and says until when they can export', async () => {
    const { ana, ben } = await newCouple(stack);
    for (const account of [await ana.delete('/pair'), await ben.get('/me')]) {
      assert.deepEqual([account.partner, account.couple], [null, null]);
      assert.match(account.formerCouples[0].exportableUntil, /^2027-04-09T12:00/);
    }
  });

  it('is refused to an unpaired user', async () => {
    await assertRefused((await newPerson(stack)).send('DELETE', '/pair'), 403, /Pair with/);
  });

  it('does not end a later couple when it is replayed', async () => {
    const { ana, ben } = await newCouple(stack);
    const sendUnpair = () => ana.send('DELETE', '/pair', undefined, { 'idempotency-key': 'a' });
    await sendUnpair();
    const couple = await pairUp(ana, ben);
    assert.equal((await sendUnpair()).status, 200);
    assert.equal((await ana.get('/me')).couple.id, couple.id);
  });

  it('happens once when both ask at the same moment', async () => {
    const { ana, ben } = await newCouple(stack);
    const responses = await Promise.all([ana, ben].map((user) => user.send('DELETE', '/pair')));
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 403]);
  });

  it('cancels open tasks', async () => {
    const couple = await newCouple(stack);
    await startedRide(couple);
    await couple.ana.delete('/pair');
    assert.equal((await couple.ben.get('/export')).tasks[0].state, 'cancelled');
  });

  it('leaves no task open that was requested at the same moment', async () => {
    const { ana, ben } = await newCouple(stack);
    const sendRequests = () => Array.from({ length: 15 }, () => ben.send('POST', '/tasks', PICKUP));
    await Promise.all([...sendRequests(), ana.delete('/pair'), ...sendRequests()]);
    const { tasks } = await ben.get('/export');
    assert.deepEqual(
      tasks.filter(({ state }) => state !== 'cancelled'),
      [],
    );
  });

  it('keeps a bottle in flight for its sender alone', async () => {
    const { ana, ben } = await newCouple(stack);
    await ana.post('/cards', { kind: 'bottle', body: 'Too late' });
    await ana.delete('/pair');
    await runJobsDueAt(stack, '2027-03-10T19:00:00Z');
    assert.deepEqual((await ben.get('/export')).cards, []);
    assert.equal((await ana.get('/export')).cards[0].body, 'Too late');
  });

  it('leaves each their coins, medals and period log', async () => {
    const couple = await newCouple(stack);
    const { ben } = couple;
    await completedRide(couple);
    await logFlow(ben, ['2027-03-01']);
    const medals = await ben.get('/medals');
    await ben.delete('/pair');
    await runJobsDueAt(stack, AFTER_DELETION);
    assert.deepEqual(await coinAmounts(ben), [10, 20]);
    assert.deepEqual(await ben.get('/medals'), medals);
    assert.equal((await getCycleLog(ben)).dayCount, 1);
  });

  it('turns proxy mode and partner viewing off', async () => {
    const { ana, ben } = await createProxyCouple(stack);
    await ana.delete('/pair');
    for (const { user } of [await ana.get('/me'), await ben.get('/me')])
      assert.deepEqual([user.proxyMode, user.partnerCanViewCycle], [false, false]);
  });

  it('shows a later partner nothing of the earlier couple', async () => {
    const { ana, ben } = await createProxyCouple(stack);
    await addMarkedRows(ben, ana, 'earlier-marker');
    await ben.post('/cycle-days', { ownerId: ana.id, date: '2027-03-01', flow: 'light' });
    await ana.delete('/pair');
    const laterPartner = await newPerson(stack);
    await pairUp(ana, laterPartner);
    await ana.patch('/me', { partnerCanViewCycle: true });
    const archive = await laterPartner.get('/export');
    assert.equal(archive.cycleDays.length, 1);
    assert.doesNotMatch(JSON.stringify(archive), new RegExp(`earlier-marker|${ben.id}`));
  });

  it('refuses a queued switch to viewing that names the earlier couple', async () => {
    const { ana, couple } = await newCouple(stack);
    await ana.delete('/pair');
    const headers = { 'x-couple-id': couple.id };
    const response = ana.send('PATCH', '/me', { partnerCanViewCycle: true }, headers);
    await assertRefused(response, 403, /earlier pairing/);
  });

  it('keeps the shared rows in both exports for 30 days', async () => {
    const { ana, ben } = await newCouple(stack);
    await ana.post('/wish-items', { text: 'Tea' });
    await ana.delete('/pair');
    await runJobsDueAt(stack, BEFORE_DELETION);
    for (const user of [ana, ben]) assert.equal((await user.get('/export')).wishItems.length, 1);
  });

  it('leaves no shared row in any table after 30 days', async () => {
    const { ana, ben, couple } = await newCouple(stack);
    const { cycleDay, place, ...sharedRows } = await addMarkedRows(ana, ben, 'shared-marker');
    const rows = [couple, ...Object.values(sharedRows)];
    await ben.delete('/pair');
    assert.notDeepEqual(await findRowReferences(stack, rows), []);
    await runJobsDueAt(stack, AFTER_DELETION);
    assert.deepEqual(await findRowReferences(stack, rows), []);
  });
});
