import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createCycleLogQuery,
  createLogDayWrite,
  createViewingWrite,
} from '@kissmile/mobile-app/features/cycles/services/index.js';
import fc from 'fast-check';
import { pairUp } from '../../dev/server/api-user.js';
import { createProxyCouple, getCycleLog, logFlow } from '../support/cycles.js';
import { eventually as waitUntil } from '../support/eventually.js';
import { phoneOf } from '../support/headless-phone.js';
import { newPerson, stackForSuite } from '../support/stack.js';

const DATE = '2027-03-09';

function fetchLog(phone, owner) {
  const { api, cache } = phone.account();
  return cache.client.fetchQuery({ ...createCycleLogQuery(api, owner.id), staleTime: 0 });
}

const readStoredText = (phone) => [...phone.disk.values()].join();

describe('the period log on a phone', () => {
  const stack = stackForSuite({ inMemory: true });

  it('equals the server’s after any mix of edits, clears and refreshes', async (t) => {
    const owner = await newPerson(stack);
    const phone = await phoneOf(t, stack, owner);
    const change = fc.record({
      date: fc.constantFrom('2027-03-01', '2027-03-02', '2027-03-03'),
      flow: fc.constantFrom('light', 'heavy', null),
    });
    const listFlows = (days) => days.map(({ date, flow }) => `${date} ${flow}`).sort();

    await fc.assert(
      fc.asyncProperty(fc.array(change, { maxLength: 4 }), async (changes) => {
        for (const { date, flow } of changes) {
          if (flow) await owner.post('/cycle-days', { date, flow });
          else await owner.send('DELETE', `/cycle-days/${date}`);
        }
        const { days } = await fetchLog(phone, owner);
        assert.deepEqual(listFlows(days), listFlows((await getCycleLog(owner)).items));
      }),
      { seed: 6, numRuns: 60 },
    );
  });

  it("erases the partner's copy at the next contact after viewing is turned off", async (t) => {
    const { ana, ben } = await createProxyCouple(stack);
    await logFlow(ana, [DATE]);
    const phone = await phoneOf(t, stack, ben);
    await fetchLog(phone, ana);
    await waitUntil(() => assert.ok(readStoredText(phone).includes(DATE)));

    phone.set({ isAppInFront: false });
    await ana.patch('/me', { partnerCanViewCycle: false });
    await phone.launch();
    await phone.wakeApp();
    await waitUntil(() => assert.ok(!readStoredText(phone).includes(DATE)));
  });

  it("erases the proxy's unsent edit of the owner's note when viewing is turned off", async (t) => {
    const { ana, ben } = await createProxyCouple(stack);
    const day = await ana.post('/cycle-days', { date: DATE, note: 'Her note' });
    const phone = await phoneOf(t, stack, ben);
    phone.set({ network: 'airplane' });
    const note = 'Her note, and his';
    await phone.account().outbox.add(createLogDayWrite(phone.me(), day, { note }, { text: note }));
    await ana.patch('/me', { partnerCanViewCycle: false });
    phone.set({ network: 'online' });
    await phone.allSent();
    await waitUntil(() => assert.ok(!readStoredText(phone).includes('Her note')));
  });

  it("merges a proxy's late entry into the owner's instead of replacing it", async (t) => {
    const { ana, ben } = await createProxyCouple(stack);
    const phone = await phoneOf(t, stack, ben);
    phone.set({ network: 'airplane' });
    const changes = { flow: 'medium', symptoms: ['cramps'], note: 'His' };
    await phone
      .account()
      .outbox.add(createLogDayWrite(phone.me(), { ownerId: ana.id, date: DATE }, changes));
    await ana.post('/cycle-days', {
      date: DATE,
      flow: 'heavy',
      symptoms: ['nausea'],
      note: 'Hers',
    });
    phone.set({ network: 'online' });
    await phone.allSent();
    const [{ flow, symptoms, note }] = (await getCycleLog(ana)).items;
    assert.deepEqual([flow, symptoms, note], ['heavy', ['cramps', 'nausea'], 'Hers\nHis']);
  });

  it("sends a queued write to the user's own log after an unpairing", async (t) => {
    const { ana, ben } = await createProxyCouple(stack);
    const phone = await phoneOf(t, stack, ana);
    phone.set({ network: 'airplane' });
    await phone
      .account()
      .outbox.add(
        createLogDayWrite(phone.me(), { ownerId: ana.id, date: DATE }, { flow: 'light' }),
      );
    await ben.delete('/pair');
    phone.set({ network: 'online' });
    await phone.allSent();
    assert.equal((await getCycleLog(ana)).dayCount, 1);
  });

  it('does not open the log to a later partner through a queued switch', async (t) => {
    const { ana } = await createProxyCouple(stack);
    const phone = await phoneOf(t, stack, ana);
    phone.set({ network: 'airplane' });
    await phone.account().outbox.add(createViewingWrite(phone.me(), true));
    await ana.delete('/pair');
    await pairUp(ana, await newPerson(stack));
    phone.set({ network: 'online' });
    await phone.allSent();
    assert.equal((await ana.get('/me')).user.partnerCanViewCycle, false);
  });
});
